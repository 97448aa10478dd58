import type { Reference } from '../reference';
import { vocabulary } from '../vocabulary';

const HEADING =
  /(?:\b(?:in)?active\s+|\bother\s+)?\S{0,3}gr[eé]d[il1]?[eé]nt|\binci\b|zutaten|inhaltsstoffe|sk[lł]adniki/i;
const DRUG_FACTS = /\bactive\s+ingredient/i;
const AFTER_DRUG_FACTS = /^\W*(?:uses?|warnings?|directions)\b/i;
const OTHER_TEXT =
  /^\W*(?:directions|how to use|usage|caution|warnings?|made in|distributed|manufactured)\b/i;

const wordsOf = (text: string) => text.toLowerCase().match(/\p{L}{3,}/gu) ?? [];
/** A word is known by either end, so that misread and broken ones count too. */
const endsOf = (word: string) => [`${word.slice(0, 6)}-`, `-${word.slice(-6)}`];

const knownEnds = new WeakMap<Reference, ReadonlySet<string>>();

function endsKnownTo(reference: Reference): ReadonlySet<string> {
  let ends = knownEnds.get(reference);
  if (!ends) {
    const names = [
      ...vocabulary().flatMap(({ name, synonyms }) => [name, ...synonyms]),
      ...reference.actives.flatMap((active) => active.inciAliases),
    ];
    ends = new Set([...new Set(wordsOf(names.join(' ')))].flatMap(endsOf));
    knownEnds.set(reference, ends);
  }
  return ends;
}

/** Above 0 for a row that is made of ingredients' words, and below it for prose. */
function listLikeness(row: string, known: ReadonlySet<string>): number {
  const separators = row.match(/[,•;()]/g)?.length ?? 0;
  return wordsOf(row).reduce((sum, word) => {
    const isKnown = word.length > 3 && endsOf(word).some((end) => known.has(end));
    return sum + (isKnown ? word.length : -Math.min(word.length, 6));
  }, separators * 2);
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
  const known = endsKnownTo(reference);
  const row = (index: number) => rows[index] ?? '';
  const scores = rows.map((text) => listLikeness(text, known));
  const run = bestRun(scores);
  if (!run) return [];
  let [first, last] = run;

  // A claim above the heading ("With retinol and peptides") is no part of the list.
  const headings = rows.flatMap((text, index) =>
    HEADING.test(text) && index >= first - 2 && index <= (first + last) / 2 ? [index] : [],
  );
  first =
    headings.find((index) => !/key|hero|star|natural/i.test(row(index).split(HEADING)[0] ?? '')) ?? first;
  // Unknown names at the end still belong, since leaving them out would hide them from the user.
  const goesOn = (text: string, next: string) =>
    !text.endsWith('.') &&
    !OTHER_TEXT.test(next) &&
    (/[,•-]$/.test(text) || /[,•]|^\S+( \S+)?\.$/.test(next));
  while (last + 1 < rows.length && goesOn(row(last), row(last + 1))) last++;

  const panel = rows.findIndex((text) => DRUG_FACTS.test(text));
  const panelEnd = rows.findIndex((text, index) => index > panel && AFTER_DRUG_FACTS.test(text));
  return [...rows.keys()].filter(
    (index) => (index >= first && index <= last) || (panel >= 0 && index >= panel && index < panelEnd),
  );
}

/** A list's first row with its heading spelt right, and without a batch code before it. */
export function fromHeading(row: string): string {
  return /active|other/i.test(row)
    ? row
    : row.replace(/^[^,•:]{0,20}?\S{0,4}gred[il1]?ent\S?(?: ?:)?(?= (?!list|\())/i, 'Ingredients:');
}
