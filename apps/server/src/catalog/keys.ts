import type { Facts } from './product';

/** Most names have nothing to lose but their case, and normalising is slow. */
const PLAIN = /^[ -&(-_a-~]*$/;

/** Text without its letter case, accents and apostrophes. Names are ordered and matched by this. */
export function folded(text: string): string {
  const lower = text.toLowerCase();
  if (PLAIN.test(lower)) return lower;
  return lower
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’‘`´®™]/g, '')
    .normalize();
}

/** Products that share this are one product, unless each has a barcode of its own. */
export const matchKey = ({ brand, name, size, sizeMl }: Facts): string =>
  [folded(brand), folded(name), sizeMl ?? folded(size)].join('\t');

/** Tells a product from every other. */
export const identityOf = (facts: Facts): string => facts.barcode ?? matchKey(facts);

/** Letters and digits alone, and the point of a number, so that each is safe in a text search query. */
export const wordsOf = (text: string): string[] =>
  folded(text)
    .replace(/(?<=\d),(?=\d)/g, '.')
    .match(/\d{1,20}(?:\.\d{1,20})?|[\p{L}\p{M}]{1,40}/gu) ?? [];

/** The brand also counts as one word, for those who type "larocheposay". */
export const searchWords = ({ brand, name }: Facts): string[] => [
  ...new Set(wordsOf(`${brand} ${wordsOf(brand).join('')} ${name}`)),
];
