import { findHeading } from '../headings';
import { fold } from '../keys';
import { isWater, type Identity, type Lexicon } from '../lexicon';
import { readName } from '../names/name';
import { cut, PARAGRAPH, type Piece } from '../text/cut';
import { isProse, namesProduct } from '../text/prose';

const DESCRIBED = /^([^:\n]{2,80}?)(?::| -) +(?![\d.(]).+$/gm;

/** In a glossary, each line is a name and then what it does, which may mention others. */
function withoutDescriptions(text: string, lexicon: Lexicon): string {
  const known = Array.from(text.matchAll(DESCRIBED)).filter(([, name = '']) => lexicon.find(name));
  if (known.length < 3) return text;
  const otherLines = text.replace(DESCRIBED, '').match(/\S.*/g) ?? [];
  if (otherLines.length >= known.length || /,[^,]+,|aqua|water/i.test(otherLines.join('\n'))) return text;
  return text.replace(DESCRIBED, (line, name: string) =>
    findHeading(name) ? line : name.padEnd(line.length),
  );
}

/**
 * A line break separates names in a list with a name on each line, and is only a space in a wrapped
 * one. Whichever more known names are followed by, a line break or a separator, decides.
 */
function linesSeparate(text: string, lines: readonly Piece[], lexicon: Lexicon): boolean {
  let lead = 0;
  lines.forEach(({ start, end, gap }, index) => {
    const next = lines[index + 1]?.gap;
    if (!next || !lexicon.find(text.slice(start, end).replace(/\s(?:[(\d-].*)|:.*/, ''))) return;
    if (next === 'comma' || next === 'stop') lead--;
    else if (next === 'line' && gap !== 'comma' && (gap !== 'stop' || index === 0)) lead++;
  });
  return lead > 0 || (lead === 0 && lines.every(({ gap }) => gap !== 'comma'));
}

const LONGEST_TITLE = 120;
/** No pack or editor wraps lines this long. */
const UNWRAPPED = 150;
const SEPARATOR = /[,;](?![^()]*\))(?<!\d,(?=\d))/;

const FOOTNOTE = /^ *(?:\*+|0 ?% )[a-z]/i;
const LONGEST_NAME = 80;

const identityOf = (text: string, lexicon: Lexicon): Identity | null =>
  text.length > LONGEST_NAME ? null : readName(text.trim(), { lexicon, keepAsTyped: [] }).identity;

/** Whether a line that opens a paragraph, and that a list follows, is a product's name and no part of the list. */
function isTitle(line: string, next: string, lexicon: Lexicon): boolean {
  if (line.length > LONGEST_TITLE || !/[\w)%+] *$/.test(line) || line.includes(':')) return false;
  const [opening = '', ...others] = line.split(SEPARATOR);
  const [first = '', second] = next.slice(0, UNWRAPPED).split(SEPARATOR);
  if (second === undefined || findHeading(line) || isWater(lexicon.find(/\w+/.exec(line)?.[0] ?? '')))
    return false;
  // A wrapped line would have had room for the next name.
  const endsEarly = line.length + first.length < 0.8 * next.length;
  const isKnown = (text: string): boolean => identityOf(text, lexicon) !== null;
  if (isProse(fold(opening))) return others.length < 3 && (endsEarly || isKnown(first));
  if (!endsEarly || !isKnown(first) || isKnown(opening)) return false;
  return others.length === 0
    ? !isKnown(`${line}\n${first}`)
    : namesProduct(others.at(-1) ?? null) && !others.some(isKnown);
}

/** What ends a line that was never wrapped: a paragraph after a full stop, and a stop between two whole names. */
function endOfLongLine(line: string, next: string, lexicon: Lexicon): string {
  if (/(?<!denat)\. *$/i.test(line)) return PARAGRAPH;
  const last = line.slice(-UNWRAPPED).split(SEPARATOR).at(-1) ?? '';
  const [first = ''] = next.slice(0, UNWRAPPED).split(SEPARATOR);
  const opening = /\w/.test(last) ? identityOf(first, lexicon) : null;
  // A plain `Water` may end the name before it, but `Aqua` never does.
  if (isWater(opening) && !/^\s*water\s*$/i.test(first)) return '.';
  return opening && identityOf(last, lexicon) && !identityOf(`${last}\n${first}`, lexicon) ? '.' : '\n';
}

/** Writes a colon after each title line, and a stop for each break that is not just a wrapped line's. */
function withMeantBreaks(text: string, lexicon: Lexicon): string {
  const lines = text.split('\n');
  let opensParagraph = true;
  return lines
    .map((line, index) => {
      const next = lines[index + 1];
      if (next === undefined) return line;
      if (opensParagraph && isTitle(line, next, lexicon)) {
        opensParagraph = false;
        return `${line.replace(/[,;!?]|\.(?!\d)/g, ' ')}:`;
      }
      opensParagraph =
        /^ *$|\. *$/.test(line) || line.length >= UNWRAPPED || (opensParagraph && !/[,;:]/.test(line));
      if (FOOTNOTE.test(next) && /[\w*)] *$/.test(line)) return `${line}.`;
      return line + (line.length >= UNWRAPPED && /\S/.test(next) ? endOfLongLine(line, next, lexicon) : '\n');
    })
    .join('');
}

/** Works out what the line breaks of tidied text mean, and cuts it. The text keeps its length. */
export function piecesOf(tidied: string, lexicon: Lexicon): { text: string; pieces: Piece[] } {
  if (!tidied.includes('\n')) return { text: tidied, pieces: cut(tidied, false) };
  const listed = withoutDescriptions(tidied, lexicon);
  const lines = cut(listed, true);
  if (linesSeparate(listed, lines, lexicon)) return { text: listed, pieces: lines };
  const text = withMeantBreaks(listed, lexicon);
  return { text, pieces: cut(text, false) };
}
