import { findHeading } from '../label/headings';
import type { Reference } from '../reference';
import { knownWords, wordsIn, type KnownWords } from './words';

const AFTER_DRUG_FACTS = /^\W*(?:uses?|warnings?|directions)\b/i;
const OTHER_TEXT =
  /^\W*(?:directions|how to use|usage|caution|warnings?|made in|distributed|manufactured)\b/i;

/** Above 0 for a row that is made of ingredients' words, and below it for prose. */
function listLikeness(row: string, known: KnownWords): number {
  const separators = row.match(/[,•;()]/g)?.length ?? 0;
  return wordsIn(row)
    .filter((word) => /\p{L}{3}/u.test(word))
    .reduce(
      (sum, word) =>
        sum + (word.length > 3 && known.resembles(word) ? word.length : -Math.min(word.length, 6)),
      separators * 2,
    );
}

/** The run of rows with the highest total. */
function bestRun(scores: readonly number[]): [first: number, last: number] | null {
  let best: [number, number] | null = null;
  let [highest, total, first] = [0, 0, 0];
  scores.forEach((score, index) => {
    if (total <= 0) [total, first] = [0, index];
    total += score;
    if (total > highest) [highest, best] = [total, [first, index]];
  });
  return best;
}

/** The indices of the rows that hold the ingredients, out of all that a label says. */
export function findListRows(rows: readonly string[], reference: Reference): number[] {
  const known = knownWords(reference);
  const row = (index: number) => rows[index] ?? '';
  const scores = rows.map((text) => listLikeness(text, known));
  const run = bestRun(scores);
  if (!run) return [];
  let [first, last] = run;

  // A claim above the heading ("With retinol and peptides") is no part of the list.
  const headings = rows.map((text) => findHeading(text)?.kind ?? findHeading(fromHeading(text))?.kind);
  const heading = headings.findIndex(
    (kind, index) =>
      (kind === 'main' || kind === 'active') && index >= first - 2 && index <= (first + last) / 2,
  );
  if (heading >= 0) first = heading;
  // Unknown names at the end still belong, since leaving them out would hide them from the user.
  const goesOn = (text: string, next: string) =>
    !text.endsWith('.') &&
    !OTHER_TEXT.test(next) &&
    (/[,•-]$/.test(text) || /[,•]|^\S+( \S+)?\.$/.test(next));
  while (last + 1 < rows.length && goesOn(row(last), row(last + 1))) last++;

  const panel = headings.indexOf('active');
  const panelEnd = rows.findIndex((text, index) => index > panel && AFTER_DRUG_FACTS.test(text));
  return [...rows.keys()].filter(
    (index) => (index >= first && index <= last) || (panel >= 0 && index >= panel && index < panelEnd),
  );
}

/** A list's first row with its heading spelt right, and without a batch code before it. */
export function fromHeading(row: string): string {
  return /active|other|natural/i.test(row)
    ? row
    : row.replace(/^[^,•:]{0,20}?\S{0,4}gred[il1]?ent\S?(?: ?:)?(?= (?!list|\())/i, 'Ingredients:');
}
