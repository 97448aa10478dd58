import { readLabel } from '../label';
import type { Reference } from '../reference';

const lettersIn = (text: string) => text.replace(/[^\p{L}\d]/gu, '').length;

/** How many letters of the rows are in recognised names and in unrecognised ones, and how many repairs that took. */
function tally(rows: readonly string[], reference: Reference) {
  const read = readLabel(rows.join('\n'), reference);
  if (!read.ok) {
    const letters = lettersIn(rows.join(''));
    const several = read.error.code === 'severalLists';
    return { known: several ? letters : 0, unknown: several ? 0 : letters, repairs: 0 };
  }
  let [known, unknown] = [0, 0];
  for (const { name, text } of read.label.ingredients) {
    if (name === null) unknown += lettersIn(text);
    else known += lettersIn(text);
  }
  return { known, unknown, repairs: read.label.repairs.length };
}

/** Ranks readings of one text. Leaving out an unreadable name gains nothing, and a repair costs a little. */
export function readingScore(rows: readonly string[], reference: Reference): number {
  const { known, repairs } = tally(rows, reference);
  return known - repairs * 3;
}

/** Whether the rows are a list, and not what is made of print that is upside down or out of focus. */
export function isLegible(rows: readonly string[], reference: Reference): boolean {
  const { known, unknown } = tally(rows, reference);
  return known >= 20 && known > unknown;
}

/** The indices of the rows that hold an unrecognised name or a repair. */
export function doubtfulRows(rows: readonly string[], reference: Reference): number[] {
  const read = readLabel(rows.join('\n'), reference);
  if (!read.ok) return [...rows.keys()];
  const { ingredients, repairs } = read.label;
  const doubts = [...ingredients.filter(({ name }) => name === null), ...repairs];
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
