import {
  gradeProduct,
  gradeSchema,
  gradesLeft,
  isPremium,
  localDay,
  spendGrade,
  type Grade,
} from '@skingrade/core';
import { dequal } from 'dequal';
import * as v from 'valibot';
import { defineTable, newId, Q, readAhead, transact, useStored, type Transaction } from './database';
import { clearDraft } from './draft';
import { entitlement } from './account/entitlement';
import { gradeInputOf, products, type NewProduct, type Product } from './products';
import { readReference } from './reference';
import { idSchema, instantSchema, now } from './schemas';
import { usage } from './usage';

const storedGradeSchema = v.object({
  id: idSchema,
  productId: idSchema,
  createdAt: instantSchema,
  /** The install's first report, which stays open without a plan. */
  sample: v.boolean(),
  grade: gradeSchema,
});
export type StoredGrade = v.InferOutput<typeof storedGradeSchema>;

/** A product has at most one grade. */
export const grades = defineTable('grades', storedGradeSchema, { indexes: ['productId', 'createdAt'] });

export interface Report extends StoredGrade {
  product: Product;
}

/** Counts a grade against the month's quota, and says whether it is the sample report. */
async function spend(transaction: Transaction, { letter }: Grade): Promise<boolean> {
  const spent = spendGrade(await usage.read(), letter, localDay(new Date()));
  usage.put(transaction, spent.usage);
  return spent.sample;
}

/**
 * Stores a product with its grade and uses quota, in one step. Resolves to the grade's id, or to null,
 * with nothing stored, when the month's free grades are used up.
 */
export const storeGrade = (
  fields: NewProduct | Product,
  grade: Grade,
  showFirst?: (gradeId: string | null) => Promise<void>,
): Promise<string | null> =>
  transact(async (transaction) => {
    const date = new Date();
    const left = gradesLeft(await usage.read(), localDay(date));
    if (left === 0 && !isPremium(await entitlement.read(), date)) return null;

    const sample = await spend(transaction, grade);
    const product = { id: newId(), createdAt: now(), ...fields };
    const id = newId();
    transaction.put(products, product);
    transaction.put(grades, { id, productId: product.id, createdAt: now(), sample, grade });
    if (!('id' in fields)) clearDraft(transaction);
    return id;
  }, showFirst);

/** A product's stored grade, if it has one, and the grade that the current reference gives it. */
async function gradeAgain(product: Product): Promise<[StoredGrade, Grade] | null> {
  const [stored] = await grades.where(Q.where('productId', product.id));
  if (!stored) return null;
  const result = gradeProduct(gradeInputOf(product), await readReference());
  if (!result.ok) throw new Error(result.error.message);
  return [stored, result.grade];
}

export const regrade = (product: Product) =>
  transact(async (transaction) => {
    const again = await gradeAgain(product);
    if (again) transaction.put(grades, { ...again[0], grade: again[1] });
  });

/**
 * Writes a product's changes, and works its grade out again if they bear on it. That is free, unless it gives
 * a report its first letter: this counts as a grade and may be the sample, but is never refused.
 */
export async function putProduct(transaction: Transaction, product: Product): Promise<void> {
  const before = await products.find(product.id);
  transaction.put(products, product);
  const again = before && !dequal(gradeInputOf(before), gradeInputOf(product)) && (await gradeAgain(product));
  if (!again) return;

  const [stored, grade] = again;
  const isFirstLetter = stored.grade.letter === 'none' && !stored.sample;
  const sample = isFirstLetter ? await spend(transaction, grade) : stored.sample;
  transaction.put(grades, { ...stored, sample, grade });
}

export const saveProduct = (product: Product) => transact((transaction) => putProduct(transaction, product));

async function readReports(...clauses: Q.Clause[]): Promise<Report[]> {
  const found = await grades.where(...clauses);
  const byId = new Map(
    (await products.findMany(found.map(({ productId }) => productId))).map((product) => [
      product.id,
      product,
    ]),
  );
  return found.flatMap((stored) => {
    const product = byId.get(stored.productId);
    return product ? { ...stored, product } : [];
  });
}

const reportQuery = (gradeId: string) =>
  [
    ['report', gradeId],
    [grades, products],
    async () => (await readReports(Q.where('id', gradeId)))[0] ?? null,
  ] as const;

export const useReport = (gradeId: string): Report | null | undefined => useStored(...reportQuery(gradeId));

export const readReportAhead = (gradeId: string) => readAhead(...reportQuery(gradeId));

export const useRecentReports = (count: number): Report[] | undefined =>
  useStored(['reports', count], [grades, products], () =>
    readReports(Q.sortBy('createdAt', Q.desc), Q.take(count)),
  );

/** A locked report shows only its letter, its actives' names and its cautions. */
export const isLocked = ({ sample, grade }: StoredGrade, premium: boolean): boolean =>
  !premium && !sample && grade.letter !== 'none';
