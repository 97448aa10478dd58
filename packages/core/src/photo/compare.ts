import { readLabel } from '../label';
import type { Reference } from '../reference';
import { knownWords, wordsIn } from './words';

const lettersIn = (text: string) => wordsIn(text).join('').length;
const NAME_WORTH = 4;
const REPAIR_COST = 3;

/**
 * Ranks readings of one text by the names in them. Leaving out an unreadable name gains nothing. A family rule
 * accepts any word before "Extract", so a word that no entry has counts for little, and a speck counts against.
 */
export function readingScore(rows: readonly string[], reference: Reference): number {
  const read = readLabel(rows.join('\n'), reference);
  if (!read.ok) return read.error.code === 'severalLists' ? lettersIn(rows.join('')) : 0;
  const known = knownWords(reference);
  const worth = (word: string) => (word.length < 3 ? -1 : known.has(word) ? word.length : 3);
  const names = read.label.ingredients.flatMap(({ name }) => name ?? []);
  const words = wordsIn(names.join(' ')).reduce((sum, word) => sum + worth(word), 0);
  return names.length * NAME_WORTH + words - read.label.repairs.length * REPAIR_COST;
}

/** Whether the rows are a list, and not what is made of print that is upside down or out of focus. */
export function isLegible(rows: readonly string[], reference: Reference): boolean {
  const read = readLabel(rows.join('\n'), reference);
  if (!read.ok) return read.error.code === 'severalLists';
  const { ingredients } = read.label;
  const recognised = ingredients.filter(({ name }) => name !== null).length;
  return recognised >= 2 && recognised * 2 > ingredients.length;
}

/** The indices of the rows that hold an unrecognised name, an unknown word or a repair. */
export function doubtfulRows(rows: readonly string[], reference: Reference): number[] {
  const read = readLabel(rows.join('\n'), reference);
  if (!read.ok) return [...rows.keys()];
  const { ingredients, repairs } = read.label;
  const known = knownWords(reference);
  const doubts = [
    ...ingredients.filter(({ name }) => name === null || !wordsIn(name).every(known.has)),
    ...repairs,
  ];
  let end = -1;
  return rows.flatMap((row, index) => {
    const start = end + 1;
    end = start + row.length;
    const touches = ({ span }: { span: readonly [number, number] }) => span[0] <= end && span[1] >= start;
    return doubts.some(touches) || !ingredients.some(touches) ? [index] : [];
  });
}

/** Two readings of a row in step, as pairs of stretches that are cut at the words which they agree on. */
function inStep(ours: string[], theirs: string[]): [ours: string, theirs: string][] {
  const once = (words: string[], word: string) => words.indexOf(word) === words.lastIndexOf(word);
  const shared = ours.find(
    (word) => word.length > 2 && theirs.includes(word) && once(ours, word) && once(theirs, word),
  );
  if (shared === undefined) return [[ours.join(' '), theirs.join(' ')]];
  const [here, there] = [ours.indexOf(shared), theirs.indexOf(shared)];
  return [
    ...inStep(ours.slice(0, here), theirs.slice(0, there)),
    [shared, shared],
    ...inStep(ours.slice(here + 1), theirs.slice(there + 1)),
  ];
}

/** A row with each stretch taken from whichever of its two readings gives more recognised names. */
export function betterRow(
  rows: readonly string[],
  index: number,
  other: string,
  reference: Reference,
): string {
  const pairs = inStep((rows[index] ?? '').split(' '), other.split(' '));
  const textOf = (stretches: string[]) => stretches.filter(Boolean).join(' ');
  // Names run over from row to row, so a row is judged between its neighbours.
  const scoreOf = (stretches: string[]) =>
    readingScore(
      [...rows.slice(Math.max(0, index - 1), index), textOf(stretches), ...rows.slice(index + 1, index + 2)],
      reference,
    );

  let best = pairs.map(([ours]) => ours);
  let highest = scoreOf(best);
  const consider = (stretches: string[]) => {
    const score = scoreOf(stretches);
    if (score > highest) [best, highest] = [stretches, score];
  };
  pairs.forEach(([ours, theirs], at) => {
    if (ours !== theirs) consider(best.map((stretch, place) => (place === at ? theirs : stretch)));
  });
  consider(pairs.map(([, theirs]) => theirs));
  return textOf(best);
}
