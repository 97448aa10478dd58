import { findHeading } from '../headings';
import { fold, hasLetters } from '../keys';
import { findAmounts } from '../text/amounts';
import { blank, bracketPairs, inside, splitBrackets } from '../text/brackets';
import { cut, type Gap } from '../text/cut';
import { isProse } from '../text/prose';
import { hiddenNames } from './hidden-names';
import { restoreCommas } from './lost-commas';
import { readName } from './name';
import { makePart, shiftPart, type Part, type Reading } from './parts';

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
  if (trimmed === '') return [];
  const start = from + slice.indexOf(trimmed);
  return read(trimmed, reading).map((part) => shiftPart(part, start, part.gap ?? gap));
}

/** `Repair Complex (Water, Niacinamide, Zinc PCA)`: the names in the brackets, which share a position. */
function readBlend(text: string, whole: Part, reading: Reading): Part[] | null {
  if (!/[,;]|[([]\s?and\s?[)\]]/i.test(text)) return null;
  for (const pair of bracketPairs(text)) {
    const content = inside(text, pair);
    const pieces = cut(content, false);
    if (pieces.length < 2) continue;
    const names = pieces.map(({ start, end }) =>
      shiftPart(readName(content.slice(start, end), reading), pair[0] + 1 + start, 'comma'),
    );
    const known = names.flatMap(({ identity }) => identity ?? []);
    // After a known name, brackets translate or describe it, unless they hold an active of their own.
    const addsActive = known.some(
      ({ activeId }) => activeId !== null && activeId !== whole.identity?.activeId,
    );
    const translates = known.length === names.length && known.every(({ name }) => name === known[0]?.name);
    if (whole.identity ? !addsActive : known.length === 0) continue;
    if (translates && !whole.identity && pair[1] === text.length)
      return [{ ...whole, kind: 'name', identity: known[0] ?? null }];
    if (translates && restoreCommas(text, reading)) continue;
    const head = readSlice(readNames, text, 0, pair[0], reading, null).filter(({ identity }) => identity);
    const tail = readSlice(readNames, text, pair[1], text.length, reading, 'comma').filter(
      ({ identity }) => identity,
    );
    const blend = [...head, ...names.filter(({ kind }) => kind === 'name')];
    // The blend's own amount is no member's, but that of a supplier's blend can be converted or explained.
    const amount = findAmounts(blank(text, [pair]))[0]?.percent ?? 0;
    const sold = blend.find(({ identity }) => identity && amount > reading.lexicon.blendFloor(identity));
    if (sold) sold.percent ??= amount;
    return [
      ...blend.map((part, index) => ({ ...part, inBlend: index > 0, gap: index > 0 ? part.gap : null })),
      ...tail,
    ];
  }
  return null;
}

/** `Retinol/Tocopherol`: known names that are not translations of each other. */
function readSlashed(text: string, reading: Reading): Part[] | null {
  if (!text.includes('/') || /polymer|polypeptide|ferment/i.test(text)) return null;
  const names: Part[] = [];
  for (const { 0: name, index } of text.matchAll(/[^/\s][^/]*/g)) {
    const part = readName(name.trim(), reading);
    if (part.identity?.byFamily !== false || part.repairs.length > 0) return null;
    names.push(shiftPart(part, index, index > 0 ? 'comma' : null));
  }
  return names.length > 1 ? names : null;
}

function readNames(text: string, reading: Reading): Part[] {
  const whole = readName(text, reading);
  const blend = readBlend(text, whole, reading);
  if (blend) return blend;
  if (whole.kind === 'amount' || whole.repairs.length > 0) return [whole];
  if (whole.identity) return hiddenNames(text, whole, reading) ?? [whole];
  // What is left of a list's numbering, or a batch code in brackets.
  if (!hasLetters(splitBrackets(text).outer)) return [];
  return readSlashed(text, reading) ?? restoreCommas(text, reading) ?? [whole];
}

/** Words that introduce more of the same list: `and less than 2% of:`, `Preservatives:`. */
const CARRIES_ON =
  /(?:less\sthan|under|below|<)\s?\d|%\sor\sless|^(?:preservatives?|allergens?|colou?r(?:ant)?s?)$/i;

const isKnown = (text: string, reading: Reading): boolean =>
  !text.includes(':') && readName(text.trim(), reading).identity !== null;

/** Words before a colon are a title (`Step 1:`), unless they are a name that a remark follows. */
function readTitled(text: string, reading: Reading): Part[] {
  if (!text.includes(':')) return readNames(text, reading);
  const parts: Part[] = [];
  let from = 0;
  for (const { index } of blank(text, bracketPairs(text)).matchAll(
    /:(?!\s*[\d.,]+\s?(?:%|pp[mb])|(?<=\d:)\d)/g,
  )) {
    const before = readSlice(readNames, text, from, index, reading, from > 0 ? 'comma' : null);
    const last = before.at(-1);
    parts.push(...before);
    if (last && (!last.identity || isProse(fold(splitBrackets(last.text).outer)))) {
      [last.kind, last.identity] = ['title', null];
      if (CARRIES_ON.test(last.text)) parts.pop();
    } else if (
      before.some(({ kind }) => kind === 'prose') ||
      (before.length > 1 && isKnown(text.slice(index + 1), reading))
    ) {
      parts.push({ ...makePart('title', '', index, index), gap: 'space' });
    }
    from = index + 1;
  }
  const rest = readSlice(readNames, text, from, text.length, reading, from > 0 ? 'comma' : null);
  if (rest[0] && !rest[0].identity && parts.at(-1)?.identity) {
    rest[0] = { ...rest[0], kind: 'prose', isRemark: true, describes: true };
  }
  return [...parts, ...rest];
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
