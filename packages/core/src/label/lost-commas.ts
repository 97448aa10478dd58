import { findAmounts } from './amounts';
import type { Gap } from './cut';
import { hasLetters } from './keys';
import { isDecisive, isWater } from './lexicon';
import { readName } from './name';
import { shiftParts, type Part, type Reading } from './parts';
import { isGrammar } from './prose';
import { divide, wordsIn, type Word } from './run-on';

/** A word that makes the name after it into another substance: `Hydroxyethyl Urea`. */
const PREFIX = /(?:yl|ium|o|ed|poly|bis|tris|zinc|copper|silver|ferric|ferrous|-|\/)$/;
/** A word that does so to the name before it: `Kojic Acid Dipalmitate`, `Retinol Free`. */
const SUFFIX =
  /(?:ates?|ides?|amine|polymer|esters?|ether|ferment|filtrate|extract|acids?|complex|conjugate|dimer|hcl|yl)(?:-\d+)?$|^(?:free|frei|alternative|like|derivative|bacteria|[mdt]ea|pca|pg-.*|betaine)$|\//;

/** With this many known names in a row, the text is a list that has lost all its commas. */
const BARE_LIST = 4;

interface Segment {
  first: Word;
  last: Word;
  words: number;
  part: Part;
}

/** Whether a known name really ends where the unknown words after it begin. */
function endsBefore(name: Segment, rest: Segment, isFirst: boolean, bare: boolean): boolean {
  const { after, plain } = rest.first;
  if (after === 'amount') return true;
  if (SUFFIX.test(plain) && after !== 'link') return false;
  if (after !== 'space' || !hasLetters(rest.part.text)) return true;
  if (rest.part.kind === 'prose') return isFirst || bare;
  return (
    bare ||
    (rest.words > 1 &&
      name.part.identity !== null &&
      isDecisive(name.part.identity) &&
      !SUFFIX.test(rest.last.plain))
  );
}

/** Whether a known name really begins where the unknown words before it end. */
function beginsAfter(rest: Segment, name: Segment, bare: boolean): boolean {
  const { after } = name.first;
  const { identity, percent } = name.part;
  if (isGrammar(rest.last.plain)) return false;
  if (rest.part.kind === 'prose') {
    return after === 'line' || (after !== 'link' && (percent !== null || isWater(identity)));
  }
  if (after === 'link' || after === 'amount' || /\d{3}/.test(rest.last.plain)) return true;
  if (PREFIX.test(rest.last.plain)) return false;
  return after === 'line' || bare || (rest.words > 1 && identity !== null && isDecisive(identity));
}

/** Two known names side by side can still be one: `Arginine PCA`, `Lauryl Betaine`. */
const fuses = (name: Segment): boolean =>
  name.first.after !== 'link' &&
  name.words === 1 &&
  /^(?:pca|[mdt]ea|betaine|edta|dna|rna|acid)$/.test(name.first.plain);

function standApart(left: Segment, right: Segment, isFirst: boolean, bare: boolean): boolean {
  if (left.part.identity && right.part.identity) return bare || !fuses(right);
  if (left.part.identity) return endsBefore(left, right, isFirst, bare);
  return right.part.identity ? beginsAfter(left, right, bare) : false;
}

function segment(text: string, words: Word[], reading: Reading): Segment[] {
  // An amount belongs to the name before it, unless the text opens with one.
  const amountsLead = findAmounts(text.slice(0, words[0]?.start)).length > 0;
  const next = new Map(words.map((word, index) => [word, words[index + 1]]));
  const previous = new Map(words.map((word, index) => [word, words[index - 1]]));
  const read = (first: Word, last: Word, count: number): Segment => {
    const before = previous.get(first);
    const from = before ? (amountsLead ? before.end : first.start) : 0;
    const to = next.get(last) ? (amountsLead ? last.end : next.get(last)?.start) : text.length;
    const slice = text.slice(from, to);
    const start = from + Math.max(0, slice.search(/[^\s&+/-]/));
    const name = text
      .slice(start, to)
      .trimEnd()
      .replace(/\s(?:and|et|und|[&+/\\-])$/i, '')
      .trimEnd();
    const [part] = shiftParts([readName(name, reading)], start) as [Part];
    return { first, last, words: count, part };
  };

  const stretches = divide(words, reading.lexicon);
  if (stretches.length < 2) return [];
  const knownWords = stretches.reduce((sum, { known, words }) => sum + (known ? words.length : 0), 0);
  const bare = stretches.filter(({ known }) => known).length >= BARE_LIST && knownWords >= 0.6 * words.length;

  const segments: Segment[] = [];
  for (const stretch of stretches) {
    const [first, last] = [stretch.words[0], stretch.words.at(-1)];
    if (!first || !last) continue;
    let current = read(first, last, stretch.words.length);
    for (
      let left = segments.at(-1);
      left && !standApart(left, current, segments.length === 1, bare);
      left = segments.at(-1)
    ) {
      segments.pop();
      const count = left.words + current.words;
      // Prose stays prose however much joins it, and need not be read again.
      current =
        left.part.kind === 'prose'
          ? {
              ...left,
              last,
              words: count,
              part: {
                ...left.part,
                end: current.part.end,
                text: text.slice(left.part.start, current.part.end),
              },
            }
          : read(left.first, last, count);
    }
    segments.push(current);
  }
  return segments;
}

const GAPS: Record<Word['after'], Gap> = {
  space: 'space',
  line: 'line',
  mark: 'space',
  amount: 'comma',
  link: 'comma',
};

/** Reads text that is no single name as several, or gives null if it cannot safely be divided. */
export function restoreCommas(text: string, reading: Reading): Part[] | null {
  const words = wordsIn(text);
  const segments = words.length > 1 ? segment(text, words, reading) : [];
  if (segments.length < 2) return null;

  const parts: Part[] = [];
  for (const { part, first } of segments) {
    const left = parts.at(-1);
    parts.push(part);
    if (!left) continue;
    part.gap = GAPS[first.after];
    if (part.kind === 'prose') left.opensProse = first.after === 'space';
    else if (left.identity && part.gap !== 'comma' && part.identity) {
      const from = `${left.text} ${part.text}`;
      if (reading.keepAsTyped.includes(from)) {
        parts.splice(-2, 2, {
          ...left,
          end: part.end,
          text: from,
          identity: null,
          percent: null,
          repairs: [],
        });
        continue;
      }
      const to = `${left.text}, ${part.text}`;
      part.repairs = [{ kind: 'separator', from, to, span: [left.end, part.start] }, ...part.repairs];
    }
  }
  return parts;
}
