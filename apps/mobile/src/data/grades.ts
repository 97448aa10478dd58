import { gradeProduct, gradeSchema, gradesLeft, isPremium, localDay, spendGrade, type Grade } from '@skingrade/core';
import * as v from 'valibot';
import { defineTable, newId, Q, transact, useStored } from './database';
import { clearDraft } from './draft';
import { entitlement, usePremium } from './entitlement';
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

/** Saves a product's changes and grades it again with the current reference, which uses no quota. */
export const regrade = (product: Product): Promise<void> =>
  transact(async (transaction) => {
    transaction.put(products, product);
    for (const stored of await grades.where(Q.where('productId', product.id))) {
      const result = gradeProduct(gradeInputOf(product), await readReference());
      if (!result.ok) throw new Error(result.error.message);
      transaction.put(grades, { ...stored, grade: result.grade });
    }
  });

async function readReports(...clauses: Q.Clause[]): Promise<Report[]> {
  const found = await grades.where(...clauses);
  const byId = new Map((await products.findMany(found.map(({ productId }) => productId))).map((product) => [product.id, product]));
  return found.flatMap((stored) => {
    const product = byId.get(stored.productId);
    return product ? { ...stored, product } : [];
  });
}

export const useReport = (gradeId: string): Report | null | undefined =>
  useStored(['report', gradeId], [grades, products], async () => (await readReports(Q.where('id', gradeId)))[0] ?? null);

export const useRecentReports = (count: number): Report[] | undefined =>
  useStored(['reports', count], [grades, products], () => readReports(Q.sortBy('createdAt', Q.desc), Q.take(count)));

/** Whether a report shows only its letter and its actives' names. Undefined until that is known. */
export function useLocked(stored: Pick<StoredGrade, 'sample' | 'grade'>): boolean | undefined {
  const premium = usePremium();
  if (stored.sample || stored.grade.letter === 'none') return false;
  return premium === undefined ? undefined : !premium;
}
