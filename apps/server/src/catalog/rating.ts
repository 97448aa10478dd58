import { createHash } from 'node:crypto';
import {
  gradeProduct,
  profileOf,
  rulesetVersion,
  type ActiveProfile,
  type Category,
  type GradeError,
  type LabelPercent,
  type Letter,
  type Reference,
} from '@skingrade/core';

/** All that a product's grade depends on. */
export interface Label {
  name: string;
  inciText: string;
  labelPercents: LabelPercent[];
  category: Category;
}

/** What the catalog keeps of a grade. */
export interface Rating {
  letter: Letter;
  score: number;
  profile: ActiveProfile;
  ruleset: string;
}

export type Rated = { ok: true; rating: Rating } | { ok: false; error: GradeError };

const rulesets = new WeakMap<Reference, string>();

/** Names the engine and the reference's content, less its rates, so that a new rate re-grades nothing. */
export function rulesetOf(reference: Reference): string {
  let ruleset = rulesets.get(reference);
  if (!ruleset) {
    const content = JSON.stringify({ ...reference, version: undefined, exchangeRates: undefined });
    const version = createHash('sha256').update(content).digest('base64url').slice(0, 16);
    rulesets.set(reference, (ruleset = rulesetVersion({ ...reference, version })));
  }
  return ruleset;
}

export const labelOf = ({ name, inciText, labelPercents, category }: Label): Label => ({
  name,
  inciText,
  labelPercents,
  category,
});

export function rate(product: Label, reference: Reference): Rated {
  const result = gradeProduct(labelOf(product), reference);
  if (!result.ok) return result;
  const { letter, score } = result.grade;
  const rating = { letter, score, profile: profileOf(result.grade), ruleset: rulesetOf(reference) };
  return { ok: true, rating };
}
