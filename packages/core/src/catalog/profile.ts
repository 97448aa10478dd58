import * as v from 'valibot';
import type { GradeItem } from '../grade/schema';
import { activeClassSchema } from '../reference/schema';

/** A product's highest subscore in each class of active. A class that is left out counts as 0. */
export const activeProfileSchema = v.pipe(
  v.record(activeClassSchema, v.pipe(v.number(), v.minValue(0), v.maxValue(100))),
  v.maxEntries(100),
);
export type ActiveProfile = v.InferOutput<typeof activeProfileSchema>;

export function profileOf(grade: { items: readonly Pick<GradeItem, 'class' | 'subscore'>[] }): ActiveProfile {
  const best = new Map<string, number>();
  for (const item of grade.items) best.set(item.class, Math.max(best.get(item.class) ?? 0, item.subscore));
  return Object.fromEntries(best);
}

/** Weighted Jaccard overlap: the sum of each class's lower subscore over the sum of its higher one. */
export function similarity(a: ActiveProfile, b: ActiveProfile): number {
  const others = new Map(Object.entries(b));
  let shared = 0;
  for (const [name, subscore] of Object.entries(a)) shared += Math.min(subscore, others.get(name) ?? 0);
  return shared === 0 ? 0 : shared / (profileWeight(a) + profileWeight(b) - shared);
}

export const profileWeight = (profile: ActiveProfile): number =>
  Object.values(profile).reduce((sum, subscore) => sum + subscore, 0);
