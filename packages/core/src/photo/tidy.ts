/** What recognisers make of a bullet. */
const BULLET = /\s*[•·«»©®¢°=]+[+*]?\s*|\s*[+*]+(?!\/)(?:\s+|$)|(?:^|\s+)[+*]\s*(?!\/)|\s+[-e]\s+/g;
/** `CI` before a five-digit colour index, whose narrow letters pass for digits and brackets. */
const COLOUR_INDEX =
  /(?<![\p{L}\d])(?:[C(][1Il|!]?|[0OQGa]|1)[ '’]?((?:1\d|4[2-7]|6[01]|7[3-7])\d{3})(?![\d\p{L}]| ?(?:pp[mb]|PP[MB]|IU))/gu;

export const usesBullets = (text: string) =>
  (text.match(BULLET)?.length ?? 0) > Math.max(2, text.split(',').length);

/** Undoes the misreads that need no dictionary. `bullets` says that the label parts its names with them. */
export function tidyRow(row: string, bullets: boolean): string {
  const tidied = row
    .replace(/(?<=\p{Ll}y)[!|\]]/gu, 'l')
    .replace(/(?<!\S)[|\\_~—‘’“”"'`!{}[\]¥§]+(?!\S)/g, ' ')
    .replace(/\{(?=\p{L})/gu, '(')
    .replace(/(?<=\p{L})\}/gu, ')')
    .replace(/\b[Q0](?=il\b|IL\b)/g, 'O')
    .replace(COLOUR_INDEX, 'CI $1');
  return (bullets ? tidied.replace(BULLET, ' • ').replace(/•(?:\s+•)+/g, '•') : tidied)
    .replace(/^[\s.,:;©®‘’“”"'`|]+/, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/**
 * The row as it would be if a character or two at either end were specks in the margin, and each bracket that
 * never closes were a C. They may as well be parts of names that run on, so this is only a guess to try.
 */
export const secondGuess = (row: string) =>
  row
    .replace(/^(?:[^\s•]{1,2}\W? ){1,2}|(?: [^\s•]{1,2}){1,2}$|\.$/g, '')
    .replace(/\((?=\p{L}[^)]*(?:[,•(]|$))(?![^(,•]*\))/gu, 'C');
