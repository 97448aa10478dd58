import { COACH_LIMITS, coachContext, type CoachContext, type Day } from '@skingrade/core';
import { useToday } from '../clock';
import { Q, useStored } from '../database';
import { grades } from '../grades';
import { products } from '../products';
import { profile } from '../profile';
import { downloadedReference } from '../reference';
import { readShelfProducts } from '../routine/shelf';
import { readRoutine } from '../routine/store';
import { checkIns, routineTables } from '../routine/tables';

/** What the coach is told. The screen shows this same value before anything is sent. */
export async function readSummary(today: Day): Promise<CoachContext> {
  const [{ skinType, goals }, view, shelf, latest] = await Promise.all([
    profile.read(),
    readRoutine(today),
    readShelfProducts(today),
    checkIns.where(Q.sortBy('id', Q.desc), Q.take(COACH_LIMITS.checkIns)),
  ]);
  const stored = await grades.where(Q.where('productId', Q.oneOf(shelf.map(({ id }) => id))));
  const gradeOf = new Map(stored.map(({ productId, grade }) => [productId, grade]));
  return coachContext({
    today,
    skinType,
    goals,
    shelf: shelf.map((one) => ({ ...one, brand: one.product.brand, grade: gradeOf.get(one.id) ?? null })),
    routine: view.routine,
    // Both end with the last check-in, so the longer holds the other.
    checkIns: view.checkIns.length > latest.length ? view.checkIns : latest.reverse(),
  });
}

const READ_TABLES = [profile.table, products, grades, downloadedReference.table, ...routineTables];

export function useSummary(): CoachContext | undefined {
  const today = useToday();
  return useStored(['coach-summary', today], READ_TABLES, () => readSummary(today));
}
