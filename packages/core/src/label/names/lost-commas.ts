import { findAmounts } from '../text/amounts';
import type { Gap } from '../text/cut';
import { standApart, type Segment } from './boundaries';
import { readName, withoutUndone } from './name';
import { shiftPart, type Part, type Reading } from './parts';
import { divide, LINK, wordsIn, type Stretch, type Word } from './run-on';

/** With this many known names covering most of it, text is a list that has lost all its commas. */
const BARE_LIST = { names: 4, share: 0.6 };
/** Fused peptides and mixed ferments string many known names into one. */
const CHAIN = /peptide-\d+ \S*peptide|\/.*(?:ferment|filtrate|lysate|polymer)(?: \w+)?$/i;
const MIXED_FERMENT = /(?:\/[^/]{1,80}){3}ferment(?:\s[a-z]+){0,3}[^a-z]*$/i;
/** Some makers space every slash: `Lactic Acid / Glycolic Acid Copolymer`. A list parted by slashes has its water. */
const SPACED_COMPOUND =
  /^(?!.*\b(?:aqua|water)\b).* \/ [^/]*(?:polymer|polypeptides?|ferment|filtrate)[^a-z]*$/is;
const LONGEST_CHAIN = 400;
const LONGEST_UNKNOWN = 100;
const LEADING_LINK = new RegExp(String.raw`^\s*(?:(?:${LINK})\s+)?`, 'i');
const TRAILING_LINK = new RegExp(String.raw`\s(?:${LINK})$`, 'i');

const isOneCompound = (text: string): boolean =>
  MIXED_FERMENT.test(text.slice(-LONGEST_CHAIN)) ||
  (text.length < LONGEST_CHAIN && SPACED_COMPOUND.test(text));

function isBare(text: string, stretches: Stretch[], wordCount: number): boolean {
  const known = stretches.filter((stretch) => stretch.known);
  const covered = known.reduce((sum, { first, last }) => sum + last.index - first.index + 1, 0);
  const isChain = text.length < LONGEST_CHAIN && CHAIN.test(text);
  return known.length >= BARE_LIST.names && covered >= BARE_LIST.share * wordCount && !isChain;
}

function segmentReader(text: string, words: Word[], reading: Reading): (first: Word, last: Word) => Segment {
  // An amount belongs to the name before it, unless the text opens with one.
  const amountsLead = findAmounts(text.slice(0, words[0]?.start)).length > 0;
  const border = (left?: Word, right?: Word): number =>
    left && right ? (amountsLead ? left.end : right.start) : left ? text.length : 0;
  return (first, last) => {
    const [from, to] = [border(words[first.index - 1], first), border(last, words[last.index + 1])];
    const lead = text.slice(from, first.start).replace(LEADING_LINK, '');
    const tail = text.slice(last.end, to).trimEnd().replace(TRAILING_LINK, '').trimEnd();
    const start = first.start - lead.length;
    const part = readName(text.slice(start, last.end + tail.length), reading);
    return { first, last, part: shiftPart(part, start) };
  };
}

function segmentsOf(text: string, reading: Reading): Segment[] {
  const words = wordsIn(text, reading.lexicon);
  const stretches = words.length > 1 ? divide(words, reading.lexicon) : [];
  if (stretches.length < 2) return [];
  const bare = isBare(text, stretches, words.length);
  const read = segmentReader(text, words, reading);

  const segments: Segment[] = [];
  for (const { first, last } of stretches) {
    let current = read(first, last);
    for (let left = segments.at(-1); left; left = segments.at(-1)) {
      if (standApart(left, current, segments.length === 1, bare)) break;
      segments.pop();
      if (segments.length === 0 && last === words.at(-1)) return [];
      const { start } = left.part;
      const { end } = current.part;
      // Prose stays prose whatever joins it, as does a run of unknown words, so neither is read again.
      current =
        left.part.kind === 'prose' || (!left.part.identity && left.part.text.length > LONGEST_UNKNOWN)
          ? { first: left.first, last, part: { ...left.part, end, text: text.slice(start, end) } }
          : read(left.first, last);
    }
    segments.push(current);
  }
  return segments;
}

function gapBefore({ after }: Word, between: string): Gap {
  if (after === 'amount') return between.includes('\n') ? 'line' : 'comma';
  if (after === 'link') return 'comma';
  return after === 'line' ? 'line' : 'space';
}

/** Reads text that is no single name as several, or gives null if it cannot safely be divided. */
export function restoreCommas(text: string, reading: Reading): Part[] | null {
  if (text.includes('/') && isOneCompound(text)) return null;
  // Undoing a name's spelling leaves the comma beside it, so the text is divided as if nothing were undone.
  const segments = segmentsOf(text, { ...reading, keepAsTyped: [] });
  if (segments.length < 2) return null;

  const parts: Part[] = [];
  for (const { part, first } of segments) {
    const left = parts.at(-1);
    parts.push(part);
    part.isRemark = part.kind === 'prose';
    if (!left) continue;
    const between = text.slice(left.end, part.start);
    const isParted = first.after === 'amount' || first.after === 'link';
    part.gap = gapBefore(first, between);
    if (!left.identity) continue;
    // `Niacinamide - evens tone`
    const describes = between.includes('-') && /^\W*[A-Z]/.test(left.text) && /^[a-z]/.test(part.text);
    if (describes && !part.identity) part.isRemark = true;
    if (part.kind === 'prose') left.opensProse = first.after === 'space';
    if (!part.identity || isParted) continue;

    const from = `${left.text} ${part.text}`;
    if (reading.keepAsTyped.includes(from)) {
      parts.splice(-2, 2, { ...left, end: part.end, text: from, identity: null, percent: null, repairs: [] });
    } else {
      const to = `${left.text}, ${part.text}`;
      part.repairs = [{ kind: 'separator', from, to, span: [left.end, part.start] }, ...part.repairs];
    }
  }
  return parts.map((part) => withoutUndone(part, reading));
}
