import { blank, bracketPairs, inside } from './brackets';
import { cut, type Gap } from './cut';
import { findHeading } from './headings';
import { splitBrackets } from './identify';
import { hasLetters, wordsOf } from './keys';
import { isDecisive, oncePer, type Lexicon } from './lexicon';
import { restoreCommas } from './lost-commas';
import { isByFamily, readName } from './name';
import { makePart, shiftParts, type Part, type Reading } from './parts';

type Reader = (text: string, reading: Reading) => Part[];

/** Reads part of a text, and gives offsets into the whole of it. */
function readSlice(
  read: Reader,
  text: string,
  from: number,
  to: number,
  reading: Reading,
  gap: Gap | null,
): Part[] {
  const slice = text.slice(from, to);
  const trimmed = slice.trim();
  return trimmed === '' ? [] : shiftParts(read(trimmed, reading), from + slice.indexOf(trimmed), gap);
}

/** `Repair Complex (Water, Niacinamide, Zinc PCA)`: the names in the brackets, which share a position. */
function readBlend(text: string, whole: Part, reading: Reading): Part[] | null {
  if (!/[,;]|[([]\s?and\s?[)\]]/i.test(text)) return null;
  for (const pair of bracketPairs(text)) {
    const content = inside(text, pair);
    const pieces = cut(content, false);
    if (pieces.length < 2) continue;
    const names = pieces.flatMap(({ start, end }) =>
      shiftParts([readName(content.slice(start, end), reading)], pair[0] + 1 + start, 'comma'),
    );
    const known = names.flatMap(({ identity }) => identity ?? []);
    // After a known name, brackets translate or describe it, unless they hold an active of their own.
    const addsActive = known.some(
      ({ activeId }) => activeId !== null && activeId !== whole.identity?.activeId,
    );
    if (whole.identity ? !addsActive : known.length === 0) continue;
    const head = readSlice(readNames, text, 0, pair[0], reading, null).filter(({ identity }) => identity);
    const tail = readSlice(readNames, text, pair[1], text.length, reading, 'comma').filter(
      ({ identity }) => identity,
    );
    const blend = [...head, ...names.filter(({ kind }) => kind === 'name')];
    return [
      ...blend.map((part, index) => ({ ...part, inBlend: index > 0, gap: index > 0 ? part.gap : null })),
      ...tail,
    ];
  }
  return null;
}

/** `Retinol/Tocopherol`: known names that are not translations of each other. */
function readSlashed(text: string, reading: Reading): Part[] | null {
  if (!text.includes('/')) return null;
  const names = Array.from(text.matchAll(/[^/\s][^/]*/g)).flatMap(({ 0: name, index }) =>
    shiftParts([readName(name.trim(), reading)], index, index > 0 ? 'comma' : null),
  );
  const allEntries = names.every(
    (name) => name.identity && name.repairs.length === 0 && !isByFamily(name, reading.lexicon),
  );
  return names.length > 1 && allEntries ? names : null;
}

const decisiveWordsOf = oncePer(
  ({ spellings }: Lexicon) =>
    new Set(
      [...spellings.values()]
        .filter(({ identity }) => isDecisive(identity))
        .map(({ text }) =>
          wordsOf(text).reduce((longest, word) => (word.length > longest.length ? word : longest), ''),
        ),
    ),
);

/** A family rule can take in a neighbour that lost its comma: `Panthenol Rosa Canina Seed Oil`. */
function mayHideAnother(part: Part, lexicon: Lexicon): boolean {
  const decisiveWords = decisiveWordsOf(lexicon);
  const words = wordsOf(part.identity?.name ?? '');
  return (
    words.length > 2 &&
    words.some((word, index) => decisiveWords.has(word) || (index < words.length - 2 && word === 'extract'))
  );
}

function readNames(text: string, reading: Reading): Part[] {
  const whole = readName(text, reading);
  const blend = readBlend(text, whole, reading);
  if (blend) return blend;
  if (whole.kind === 'amount' || (whole.identity && !isByFamily(whole, reading.lexicon))) return [whole];
  if (whole.identity) {
    const divided =
      text.includes('\n') || mayHideAnother(whole, reading.lexicon) ? restoreCommas(text, reading) : null;
    return divided?.every(({ identity }) => identity) ? divided : [whole];
  }
  // What is left of a list's numbering, or a batch code in brackets.
  if (!hasLetters(splitBrackets(text).outer)) return [];
  return readSlashed(text, reading) ?? restoreCommas(text, reading) ?? [whole];
}

/** Words before a colon are a title (`Step 1:`), unless they are a name that a remark follows. */
function readTitled(text: string, reading: Reading): Part[] {
  if (!text.includes(':')) return readNames(text, reading);
  const parts: Part[] = [];
  let from = 0;
  for (const { index } of blank(text, bracketPairs(text)).matchAll(/:(?!\s*[\d.,]+\s?(?:%|pp[mb])|\/\/)/g)) {
    const before = readSlice(readNames, text, from, index, reading, from > 0 ? 'comma' : null);
    const last = before.at(-1);
    if (last?.identity) last.opensProse = true;
    else if (last) last.kind = 'title';
    parts.push(...before);
    from = index + 1;
  }
  return [...parts, ...readSlice(readNames, text, from, text.length, reading, from > 0 ? 'comma' : null)];
}

/** Reads the text between two separators: nearly always one name, but at times a heading, prose or several names. */
export function readPiece(text: string, reading: Reading): Part[] {
  let heading = findHeading(text);
  if (!heading) return readTitled(text, reading);
  const parts: Part[] = [];
  let from = 0;
  for (; heading; heading = findHeading(text.slice(from))) {
    const [start, end] = [from + heading.start, from + heading.end];
    const before = text.slice(0, start).replace(/[([]\s?$/, '').length;
    parts.push(...readSlice(readTitled, text, from, before, reading, null));
    parts.push(makePart(heading.kind, text.slice(start, end), start, end));
    from = end;
  }
  return [...parts, ...readSlice(readTitled, text, from, text.length, reading, 'comma')];
}
