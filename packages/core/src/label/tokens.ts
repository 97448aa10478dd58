import { startsSentence } from './cut';
import { oncePer, type Lexicon } from './lexicon';
import { piecesOf } from './lines';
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
    // A slice of a string keeps the whole of it alive and is slow to compare, so a copy is what is kept.
    const copy = text.split('').join('');
    parts = readPiece(copy, reading);
    if (remembered.size >= REMEMBERED.names) remembered.clear();
    if (text.length <= REMEMBERED.length) remembered.set(copy, parts);
    return parts;
  };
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
  const { text, pieces } = piecesOf(tidy(printed), reading.lexicon);
  if (pieces.length > most) return null;

  const read = pieceReader(reading);
  const tokens: Token[] = [];
  let last: Token | undefined;
  for (const { start, end, gap } of pieces) {
    for (const part of read(text.slice(start, end))) {
      if (part.kind === 'amount') {
        // `Retinol, 0.3%`, but not a footnote's figure after the list has ended.
        if (last && !startsSentence(gap))
          last.part = { ...last.part, percent: last.part.percent ?? part.percent };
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
