import { cut, type Piece } from './cut';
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

function piecesOf(text: string, lexicon: Lexicon): Piece[] {
  if (!text.includes('\n')) return cut(text, false);
  const lines = cut(text, true);
  return linesSeparate(text, lines, lexicon) ? lines : cut(text, false);
}

/** Whether a stray separator cut one known name in two: `Caprylic, Capric Triglyceride`. */
const areHalves = (left: Part, right: Part, lexicon: Lexicon): boolean =>
  !(left.identity && right.identity) &&
  left.kind === 'name' &&
  right.kind === 'name' &&
  lexicon.spellings.has(left.key + right.key);

/** Everything that the text holds, in order, or null if it falls into more pieces than `most`. */
export function tokenise(printed: string, reading: Reading, most: number): Token[] | null {
  const text = tidy(printed);
  const pieces = piecesOf(text, reading.lexicon);
  if (pieces.length > most) return null;

  const read = pieceReader(reading);
  const tokens: Token[] = [];
  let last: Token | undefined;
  for (const { start, end, gap } of pieces) {
    for (const part of read(text.slice(start, end))) {
      if (last && part.kind === 'amount') {
        last.part = { ...last.part, percent: last.part.percent ?? part.percent };
      } else if (last && areHalves(last.part, part, reading.lexicon)) {
        last.offset += last.part.start;
        last.part = read(text.slice(last.offset, start + part.end))[0] ?? last.part;
      } else if (part.kind !== 'amount') {
        tokens.push((last = { part, offset: start, gap: part.gap ?? gap }));
      }
    }
  }
  return tokens;
}
