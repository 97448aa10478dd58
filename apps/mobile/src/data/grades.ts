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
import { defineTable, newId, Q, transact, useStored, type Transaction } from './database';
import { clearDraft } from './draft';
import { entitlement } from './entitlement';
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

/**
 * Stores a product with its grade and uses quota, in one step. Resolves to the grade's id, or to null,
 * with nothing stored, when the month's free grades are used up.
 */
export const storeGrade = (fields: NewProduct | Product, grade: Grade): Promise<string | null> =>
  transact(async (transaction) => {
    const date = new Date();
    const used = await usage.read();
    if (gradesLeft(used, localDay(date)) === 0 && !isPremium(await entitlement.read(), date)) return null;

    const spent = spendGrade(used, grade.letter, localDay(date));
    const product = { id: newId(), createdAt: now(), ...fields };
    const id = newId();
    transaction.put(products, product);
    transaction.put(grades, { id, productId: product.id, createdAt: now(), sample: spent.sample, grade });
    usage.put(transaction, spent.usage);
    if (!('id' in fields)) clearDraft(transaction);
    return id;
  });

/** Grades a stored product again with the current reference, if it has a grade. This uses no quota. */
async function putNewGrade(transaction: Transaction, product: Product): Promise<void> {
  for (const stored of await grades.where(Q.where('productId', product.id))) {
    const result = gradeProduct(gradeInputOf(product), await readReference());
    if (!result.ok) throw new Error(result.error.message);
    transaction.put(grades, { ...stored, grade: result.grade });
  }
}

export const regrade = (product: Product) => transact((transaction) => putNewGrade(transaction, product));

/** Writes a product's changes. Its grade is worked out again only if they bear on it. */
export async function putProduct(transaction: Transaction, product: Product): Promise<void> {
  const before = await products.find(product.id);
  transaction.put(products, product);
  if (before && !dequal(gradeInputOf(before), gradeInputOf(product))) await putNewGrade(transaction, product);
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

export const useReport = (gradeId: string): Report | null | undefined =>
  useStored(
    ['report', gradeId],
    [grades, products],
    async () => (await readReports(Q.where('id', gradeId)))[0] ?? null,
  );

export const useRecentReports = (count: number): Report[] | undefined =>
  useStored(['reports', count], [grades, products], () =>
    readReports(Q.sortBy('createdAt', Q.desc), Q.take(count)),
  );

/** A locked report shows only its letter, its actives' names and its cautions. */
export const isLocked = ({ sample, grade }: StoredGrade, premium: boolean): boolean =>
  !premium && !sample && grade.letter !== 'none';
