import distance from 'damerau-levenshtein';

/** Lower-case words with no accents or apostrophes. `.` ends a sentence and `,` a clause, each set off by spaces. */
export const plainText = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u00ad\u200b-\u200d'’‘`]/g, '')
    .replace(/🩸/gu, ' blood ')
    .replace(/[&+]/g, ' and ')
    .replace(/(?<!\d)\.|\.(?!\d)|[!?\n]/g, ' . ')
    .replace(/(?<!\d),|,(?!\d)|[;:()–—]| - /g, ' , ')
    .replace(/%/g, ' percent ')
    .replace(/[^a-z0-9.,]+/g, ' ')
    .trim();

/** The words of a list that is written as running text. */
export const wordsIn = (list: string): string[] => list.match(/\S+/g) ?? [];

/** A pattern for any entry of such a list. An entry may itself be a pattern, with `_` for a space, or such a list. */
export const anyOf = (list: string): string => `(?:${wordsIn(list).join('|').replace(/_/g, '\\s')})`;

/** Matches the pattern only as whole words. */
export const whole = (pattern: string, flags = ''): RegExp => new RegExp(`\\b(?:${pattern})\\b`, flags);

/** Doubled letters and vowels are what people get wrong most: "bleding", "oozzing", "bleading". */
const sound = (word: string): string =>
  word
    .replace(/0/g, 'o')
    .replace(/3/g, 'e')
    .replace(/ph/g, 'f')
    .replace(/sh[uoe]n$/, 'tion')
    .replace(/c?k/g, 'c')
    .replace(/in$/, 'ing')
    .replace(/ea|ie|ei/g, 'e')
    .replace(/(.)\1+/g, '$1');

const SHORTEST_EDITED = 5;

/**
 * Makes a function that turns a misspelling into the word of `vocabulary` that was meant.
 * A word that `isOrdinary` is left alone, so that "flood" never becomes "blood".
 */
export function spellerOf(vocabulary: readonly string[], isOrdinary: (word: string) => boolean) {
  const known = new Set(vocabulary);
  const bySound = new Map([...known].reverse().map((word) => [sound(word), word]));
  const long = [...known]
    .filter((word) => word.length >= SHORTEST_EDITED)
    .sort((a, b) => a.length - b.length);

  // A short word needs its first letter, and a second slip the first three, or chance would decide.
  function nearest(typed: string): string | undefined {
    const [initial, head, start, tail] = [
      typed.slice(0, 1),
      typed.slice(0, 2),
      typed.slice(0, 3),
      typed.slice(-2),
    ];
    const candidates = long.filter(
      (word) => Math.abs(word.length - typed.length) <= 2 && (word.startsWith(head) || word.endsWith(tail)),
    );
    const letters = typed.split('');
    const isWithin = (edits: number, word: string) =>
      Math.abs(word.length - typed.length) <= edits &&
      letters.filter((letter) => !word.includes(letter)).length <= edits &&
      distance(typed, word).steps <= edits;
    return (
      candidates.find((word) => (word.length >= 7 || word.startsWith(initial)) && isWithin(1, word)) ??
      candidates.find((word) => word.length >= 8 && word.startsWith(start) && isWithin(2, word))
    );
  }

  return (typed: string): string => {
    if (typed.length < 4 || known.has(typed) || isOrdinary(typed)) return typed;
    return bySound.get(sound(typed)) ?? nearest(typed) ?? typed;
  };
}
