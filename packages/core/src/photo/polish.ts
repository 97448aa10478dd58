import { readLabel } from '../label';
import { findHeading } from '../label/headings';
import type { Reference } from '../reference';
import { secondGuess } from './tidy';
import { knownWords, wordsIn } from './words';

/** What recognisers make of small print, and what was printed. */
const CONFUSIONS = 'h>li n>ri m>rn rn>m i>l l>i t>i e>c c>e o>e e>o d>cl h>b d>ct'
  .split(' ')
  .map((pair) => pair.split('>') as [string, string]);

/** The known word that one confusion turns into this one, if there is exactly one. */
function mended(word: string, isKnown: (word: string) => boolean): string | null {
  const candidates = CONFUSIONS.flatMap(([seen, printed]) =>
    [...word.matchAll(new RegExp(seen, 'g'))].map(
      ({ index }) => word.slice(0, index) + printed + word.slice(index + seen.length),
    ),
  );
  const [only, other] = new Set(candidates.filter(isKnown));
  return only !== undefined && other === undefined ? only : null;
}

/** The reader takes any word before "Extract" for a plant, and so never repairs "Angustifoha". */
function withPlantsSpelt(rows: readonly string[], reference: Reference): string[] {
  const read = readLabel(rows.join('\n'), reference);
  if (!read.ok) return [...rows];
  const known = knownWords(reference);
  const names = read.label.ingredients.map(({ name }) => name ?? '');
  const unknown = new Set(wordsIn(names.join(' ')).filter((word) => !known.has(word)));
  return rows.map((row) =>
    row.replace(/\p{L}{6,}/gu, (word) => {
      const spelt = unknown.has(word.toLowerCase()) ? mended(word.toLowerCase(), known.has) : null;
      if (spelt === null) return word;
      return word === word.toUpperCase()
        ? spelt.toUpperCase()
        : spelt.charAt(0).toUpperCase() + spelt.slice(1);
    }),
  );
}

/** A speck that is read as a full stop or a stray letter can make one list look like two. Two real ones repeat a name. */
function asOneList(rows: readonly string[], reference: Reference): readonly string[] {
  const read = readLabel(rows.join('\n'), reference);
  if (read.ok || read.error.code !== 'severalLists') return rows;
  const unstopped = rows.map((row) => {
    const start = findHeading(row)?.end ?? 0;
    return row.slice(0, start) + secondGuess(row.slice(start).replace(/:|\.(?!\d)/g, ''));
  });
  const again = readLabel(unstopped.join('\n'), reference);
  if (!again.ok) return rows;
  const names = again.label.ingredients.flatMap(({ name }) => name ?? []);
  return new Set(names).size === names.length ? unstopped : rows;
}

/** Undoes the misreads that show only in the list as a whole. */
export const polish = (rows: readonly string[], reference: Reference): string[] =>
  withPlantsSpelt(asOneList(rows, reference), reference);
