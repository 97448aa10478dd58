import { oncePer } from '../once-per';
import type { Reference } from '../reference';
import { vocabulary } from '../vocabulary';

export const wordsIn = (text: string): string[] => text.toLowerCase().match(/[\p{L}\d]+/gu) ?? [];

const endsOf = (word: string) => [`${word.slice(0, 6)}-`, `-${word.slice(-6)}`];

/** The words that ingredients' names are made of. */
export interface KnownWords {
  has: (word: string) => boolean;
  /** Whether a word starts or ends as a known one does, as misread and broken ones do. */
  resembles: (word: string) => boolean;
}

export const knownWords = oncePer((reference: Reference): KnownWords => {
  const names = [
    ...vocabulary().flatMap(({ name, synonyms }) => [name, ...synonyms]),
    ...reference.actives.flatMap((active) => active.inciAliases),
  ];
  const words = new Set(wordsIn(names.join(' ')));
  const ends = new Set([...words].flatMap(endsOf));
  return { has: (word) => words.has(word), resembles: (word) => endsOf(word).some((end) => ends.has(end)) };
});
