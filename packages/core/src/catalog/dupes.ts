import { isRinseOff } from '../grade';
import { letterSchema, type Category, type Letter } from '../grade/schema';
import { profileWeight, type ActiveProfile } from './profile';

export const MIN_DUPE_SIMILARITY = 0.7;
export const MAX_DUPES = 10;

export interface DupeSource {
  profile: ActiveProfile;
  letter: Letter;
  /** A product of unknown category counts as leave-on. */
  category?: Category;
  sameCategory?: boolean;
}

/** Whether a product of this letter and category may stand in for the source, if it is similar enough. */
export function canReplace(source: DupeSource, candidate: { letter: Letter; category: Category }): boolean {
  if (letterSchema.options.indexOf(candidate.letter) > letterSchema.options.indexOf(source.letter))
    return false;
  if (source.sameCategory && source.category) return candidate.category === source.category;
  return isRinseOff(candidate.category) === isRinseOff(source.category ?? 'other');
}

export const NO_DUPES_MESSAGES = {
  noActives: 'This product has no graded actives, so there is nothing to match.',
  onlyDecorative: 'Its actives are all at decorative doses, so there is nothing worth matching.',
  emptyCatalog: 'The catalog holds no products yet.',
  otherCategories: 'Nothing in this category matches, but products in other categories do.',
  noExchangeRate: 'Similar products exist, but there is no exchange rate to compare their prices with yours.',
  noneCheaper: 'Similar products exist, but none is known to cost less per ml.',
  noneSimilar: 'No product in the catalog has similar actives at a grade as good as this one.',
} as const;
export type NoDupesReason = keyof typeof NO_DUPES_MESSAGES;

/** The reason, if any, that no catalog could hold a dupe. The app needs no connection to give it. */
export function whyUnmatchable({ letter, profile }: DupeSource): NoDupesReason | null {
  if (letter === 'none') return 'noActives';
  return profileWeight(profile) === 0 ? 'onlyDecorative' : null;
}

/** In whole percent, from two prices per ml in one currency. */
export const savingsPercent = (sourcePerMl: number, dupePerMl: number): number =>
  Math.round((1 - dupePerMl / sourcePerMl) * 100);
