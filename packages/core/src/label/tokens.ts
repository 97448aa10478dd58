import { cut, type Piece } from './cut';
import { findHeading } from './headings';
import { oncePer, type Lexicon } from './lexicon';
import type { Part, Reading, Token } from './parts';
import { readPiece } from './piece';
import { tidy } from './tidy';

/** Different products print the same few thousand names, so a name's reading is kept, within these bounds. */
const REMEMBERED = { names: 20_000, length: 200 };

const rememberedBy = oncePer<Lexicon, Map<string, readonly Part[]>>(() => new Map());

function pieceReader(reading: Reading): (text: string) => readonly Part[] {
  if (reading.keepAsTyped.length > 0) return (text) => readPiece(text, reading);
  const remembered = rememberedBy(reading.lexicon);
  return (text) => {
    let parts = remembered.get(text);
    if (parts) return parts;
    parts = readPiece(text, reading);
    if (remembered.size >= REMEMBERED.names) remembered.clear();
    if (text.length <= REMEMBERED.length) remembered.set(text, parts);
    return parts;
  };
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
    if (next === 'comma') lead--;
    else if (next === 'line' && gap !== 'comma') lead++;
  });
  return lead > 0 || lines.every(({ gap }) => gap !== 'comma');
}

const DESCRIBED = /^([^:\n]{2,80}?)(?::| -) +(?![\d.(]).+$/gm;

/** In a glossary, each line is a name and then what it does, which may mention others. */
function withoutDescriptions(text: string, lexicon: Lexicon): string {
  const known = Array.from(text.matchAll(DESCRIBED)).filter(([, name = '']) => lexicon.find(name));
  const otherLines = text.replace(DESCRIBED, '').match(/\S.*/g) ?? [];
  const isGlossary =
    known.length > Math.max(2, otherLines.length) && !/,.+,|Aqua|Water/i.test(otherLines.join('\n'));
  return isGlossary
    ? text.replace(DESCRIBED, (line, name: string) => (findHeading(name) ? line : name.padEnd(line.length)))
    : text;
}

function piecesOf(text: string, lexicon: Lexicon): Piece[] {
  if (!text.includes('\n')) return cut(text, false);
  const lines = cut(text, true);
  return linesSeparate(text, lines, lexicon) ? lines : cut(text, false);
}

/** Chemistry's ways to say where on a molecule a group sits, which it lists with commas. */
const LOCANT = String.raw`(?:\d{1,2}(?:[ab]|alpha|beta)?'?|alpha|beta|gamma|cis|trans|[np])`;
const LOCANT_END = new RegExp(`(?:^|[ ,-])${LOCANT}$`, 'i');
const LOCANT_START = new RegExp(`^${LOCANT}(?:[,-]|$)`, 'i');

/** Whether a separator cut one name in two: `Caprylic, Capric Triglyceride`, `Methyl 2,4-Dihydroxybenzoate`. */
function areHalves(left: Part, right: Part, lexicon: Lexicon): boolean {
  if ((left.identity && right.identity) || left.kind !== 'name' || right.kind !== 'name') return false;
  if (lexicon.spellings.has(left.key + right.key)) return true;
  return !left.identity && !right.identity && LOCANT_END.test(left.text) && LOCANT_START.test(right.text);
}

/** Everything that the text holds, in order, or null if it falls into more pieces than `most`. */
export function tokenise(printed: string, reading: Reading, most: number): Token[] | null {
  let text = tidy(printed);
  if (text.includes('\n')) text = withoutDescriptions(text, reading.lexicon);
  const pieces = piecesOf(text, reading.lexicon);
  if (pieces.length > most) return null;

  const read = pieceReader(reading);
  const tokens: Token[] = [];
  let last: Token | undefined;
  for (const { start, end, gap } of pieces) {
    for (const part of read(text.slice(start, end))) {
      if (part.kind === 'amount') {
        // `Retinol, 0.3%`, but not a footnote's figure after the list has ended.
        if (last && gap !== 'stop') last.part = { ...last.part, percent: last.part.percent ?? part.percent };
        continue;
      }
      if (last && areHalves(last.part, part, reading.lexicon)) {
        const from = last.offset + last.part.start;
        const [whole, another] = read(text.slice(from, start + part.end));
        if (whole && !another) {
          [last.offset, last.part] = [from, whole];
          continue;
        }
      }
      tokens.push((last = { part, offset: start, gap: part.gap ?? gap }));
    }
  }
  return tokens;
}
