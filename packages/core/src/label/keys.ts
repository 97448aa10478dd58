const NON_ASCII = /[^ -~\n]/;

/** In lower case, without accents, ligatures or invisible characters. */
export function fold(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|[\u00ad\u200b-\u200f\u2060\ufeff]/g, '')
    .toLowerCase()
    .replace(/ß/g, 'ss');
}

/**
 * A name's letters and digits alone, so that case, spacing, hyphens and line breaks never decide a match.
 * A slash between digits stays, as `PEG/PPG-1/25` is not `PEG/PPG-12/5`.
 */
export function keyOf(text: string): string {
  const key = fold(text).replace(/[^a-z0-9/\u00c0-\u1fff\u3040-\ud7af]+/g, '');
  return key.includes('/') ? key.replace(/\/(?!\d)|(?<!\d)\//g, '') : key;
}

/** A key with the characters that a camera confuses made the same. */
export function shapeOf(key: string): string {
  const letters = key.replace(/i/g, 'l').replace(/rn/g, 'm');
  return /[0158]|vv/.test(key)
    ? letters.replace(/1/g, 'l').replace(/0/g, 'o').replace(/5/g, 's').replace(/8/g, 'b').replace(/vv/g, 'w')
    : letters;
}

/** A misread letter parts no word: `Ect0in` does not end in `in`. */
export const wordsOf = (text: string): string[] => fold(text).match(/[a-z]+(?:[\d@!$][a-z]+)*/g) ?? [];

export const firstWord = (name: string): string => /^[^ /]*/.exec(name)?.[0] ?? '';

export const lastWord = (name: string): string => name.slice(name.lastIndexOf(' ') + 1);

export const hasLetters = (text: string): boolean =>
  /[A-Za-z\u00c0-\u1fff\u3040-\ud7af\ufb00-\ufeff]/.test(text);

const ACRONYM = /^(?:peg|ppg|edta|pca|bh[at]|ci|[mdt]ea|vp|dmdm|hcl|np|ap|ns|ng|as|eo[ps]|usp|dl|pg)$/;

/** A lower-case name as a label would print it. */
export const displayName = (name: string): string =>
  name.replace(/[a-z]+/g, (word) =>
    ACRONYM.test(word) ? word.toUpperCase() : word.charAt(0).toUpperCase() + word.slice(1),
  );
