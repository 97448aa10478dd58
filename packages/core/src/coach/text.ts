import distance from 'damerau-levenshtein';

/** Lower-case words with no accents or apostrophes. `.` ends a sentence and `,` a clause, each set off by spaces. */
export const plainText = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u00ad\u200b-\u200d'’‘`]/g, '')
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

/**
 * Makes a function that turns a misspelling into the word of `vocabulary` that was meant.
 * A word that `isOrdinary` is left alone, so that "flood" never becomes "blood".
 */
export function spellerOf(vocabulary: readonly string[], isOrdinary: (word: string) => boolean) {
  const known = new Set(vocabulary);
  const bySound = new Map([...known].reverse().map((word) => [sound(word), word]));
  const byLength = Array.from({ length: 30 }, (_, length) =>
    [...known].filter((word) => word.length === length),
  );

  function nearest(typed: string, edits: 1 | 2): string | undefined {
    const letters = typed.split('');
    const lengths = byLength.slice(
      Math.max(typed.length - edits, edits === 1 ? 5 : 8),
      typed.length + edits + 1,
    );
    // A short word needs its first letter, and a second slip the first three, or chance would decide.
    const start = (word: string) => typed.slice(0, edits === 2 ? 3 : Number(word.length < 7));
    for (const words of lengths) {
      const found = words.find(
        (word) =>
          word.startsWith(start(word)) &&
          letters.filter((letter) => !word.includes(letter)).length <= edits &&
          distance(typed, word).steps <= edits,
      );
      if (found) return found;
    }
    return undefined;
  }

  return (typed: string): string => {
    if (typed.length < 4 || known.has(typed) || isOrdinary(typed)) return typed;
    return bySound.get(sound(typed)) ?? nearest(typed, 1) ?? nearest(typed, 2) ?? typed;
  };
}
