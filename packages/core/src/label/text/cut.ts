import { opensMayContain } from '../headings';

/** What stands before a piece of text: a comma or its like, a line break, a full stop, a blank line, or only a space. */
export type Gap = 'comma' | 'line' | 'stop' | 'paragraph' | 'space';

/** Stands for a break between paragraphs where there is room for only one character. */
export const PARAGRAPH = '\f';

export const startsSentence = (gap: Gap): boolean => gap === 'stop' || gap === 'paragraph';

export interface Piece {
  start: number;
  end: number;
  gap: Gap;
}

/** A bracket with more names than this in it was never closed, or holds the whole list. */
const MOST_NAMES_IN_BRACKETS = 14;

const INNER_COMMA = new RegExp(
  [
    String.raw`(?<=(?:^|[^\w-])\d)(?<!\w \d|-\n\d),(?= ?\n?\d{1,2}'?\s{0,2}[-,a-z])`, // 1,2-Hexanediol
    String.raw`(?<= 1),(?=\n?[2-9][- ])`, // Glycerin 1,2-Hexanediol
    String.raw`(?<=[a-z]-\d),(?=\d-(?:di|[a-z]*(?:diol|dien|dione|diyl|triol)))`, // Nitropropane-1,3-Diol
    String.raw`(?<=(?:^|[^\w-]|[\d%]-)\d{1,3}\n?|[a-z-]0)(?<!(?:sorbate|oxamer)\s\d+),(?=\n?(?:\d{1,9}|\d{3}(?:[,.]\d{1,3}){1,2})\s{0,2}(?:%|pp[mb]|iu\b))`, // 20,000 ppm
    String.raw`(?<=(?:^|[^\w-])n),(?=n'?-)`, // N,N-Dimethyl
  ].join('|'),
  'iy',
);

const INNER_STOP = new RegExp(
  [
    String.raw`(?<=(?:^|[^\w-]|[\d%]-)\d{1,3}\n?|[ (]|[a-z-]0)\.(?=\d)|(?<=\d)\.(?=\n\d{1,3}\s?%)|(?<=\b0)\.(?=\n\d)`, // 0.5%
    String.raw`(?<=\b(?:st|ext|no|var|ssp|subsp|spp?|vit|wt|dr|co|c|c\.\s?i|f|f\.i|f\.i\.l))\.(?!\s*\n\s*\n)`,
    String.raw`(?<=denat)\.(?=\s*(?:[(/]|sd\s))`,
    String.raw`\.(?=(?:com|org|net)\b)`,
  ].join('|'),
  'iy',
);

/** `Vitamin C.` ends a sentence, where `C.I. 77491` does not. */
const VITAMIN_STOP = /(?<=vitamine?\s[cf])\./iy;
const AND = /[([]\s?(?:and|et|und|&)\s?[)\]]/iy;
const BLANK_LINE = /(?<![a-z]- ?)\n *\n/iy;

export function matchesAt(pattern: RegExp, text: string, at: number): boolean {
  pattern.lastIndex = at;
  return pattern.test(text);
}

const isSpace = (code: number): boolean => code === 32 || code === 10;
const isDigit = (code: number): boolean => code >= 48 && code <= 57;

interface Cut {
  at: number;
  length: number;
  gap: Gap;
}

function findCuts(text: string, linesSeparate: boolean): Cut[] {
  const cuts: Cut[] = [];
  const open: { at: number; cutsBefore: number }[] = [];
  const marks = /[,;.!?\n\f()[\]{}]/g;
  while (marks.test(text)) {
    const at = marks.lastIndex - 1;
    switch (text[at]) {
      case ',': {
        const mayBeInner = isDigit(text.charCodeAt(at - 1)) || !isSpace(text.charCodeAt(at + 1));
        if (!mayBeInner || !matchesAt(INNER_COMMA, text, at)) cuts.push({ at, length: 1, gap: 'comma' });
        break;
      }
      case ';':
        cuts.push({ at, length: 1, gap: 'comma' });
        break;
      case '.':
        if (!matchesAt(INNER_STOP, text, at) || matchesAt(VITAMIN_STOP, text, at)) {
          cuts.push({ at, length: 1, gap: 'stop' });
        }
        break;
      case '!':
      case '?':
        if (isSpace(text.charCodeAt(at + 1))) cuts.push({ at, length: 1, gap: 'stop' });
        break;
      case PARAGRAPH:
      case '\n':
        if (text[at] === PARAGRAPH || matchesAt(BLANK_LINE, text, at))
          cuts.push({ at, length: 1, gap: 'paragraph' });
        else if (linesSeparate) cuts.push({ at, length: 1, gap: 'line' });
        else break;
        open.length = 0;
        break;
      case '(':
      case '[':
      case '{':
        if (matchesAt(AND, text, at)) {
          cuts.push({ at, length: AND.lastIndex - at, gap: 'comma' });
          marks.lastIndex = AND.lastIndex;
        } else open.push({ at, cutsBefore: cuts.length });
        break;
      default: {
        const bracket = open.pop();
        if (!bracket || cuts.length === bracket.cutsBefore) break;
        const holdsOneThing =
          cuts.length - bracket.cutsBefore < MOST_NAMES_IN_BRACKETS &&
          !(bracket.at === 0 && at >= text.trimEnd().length - 1) &&
          !opensMayContain(text.slice(bracket.at, bracket.at + 30));
        if (holdsOneThing) cuts.length = bracket.cutsBefore;
      }
    }
  }
  cuts.push({ at: text.length, length: 0, gap: 'stop' });
  return cuts;
}

/** Of several marks in a row, as in `Alcohol Denat., Glycerin`, the heaviest counts. */
const WEIGHTS: Record<Gap, number> = { space: 0, line: 1, stop: 2, paragraph: 3, comma: 4 };

/** Cuts tidied text at its separators, but not inside a name, a number or a pair of brackets. */
export function cut(text: string, linesSeparate: boolean): Piece[] {
  const pieces: Piece[] = [];
  let start = 0;
  let gap: Gap = 'stop';
  for (const next of findCuts(text, linesSeparate)) {
    let end = next.at;
    while (start < end && isSpace(text.charCodeAt(start))) start++;
    while (start < end && isSpace(text.charCodeAt(end - 1))) end--;
    if (start < end) pieces.push({ start, end, gap });
    if (start < end || (pieces.length > 0 && WEIGHTS[next.gap] > WEIGHTS[gap])) gap = next.gap;
    start = next.at + next.length;
  }
  return pieces;
}
