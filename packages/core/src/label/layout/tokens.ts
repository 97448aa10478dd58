import { oncePer } from '../../once-per';
import { continuesList } from '../headings';
import { keyOf } from '../keys';
import { isWater, type Lexicon } from '../lexicon';
import { makePart, type Part, type Reading, type Token } from '../names/parts';
import { readPiece } from '../names/piece';
import { startsSentence, type Gap } from '../text/cut';
import { tidy } from '../text/tidy';
import { piecesOf } from './lines';

/** Different products print the same few thousand names, so a name's reading is kept, within these bounds. */
const REMEMBERED = { names: 20_000, length: 200 };

const rememberedBy = oncePer<Lexicon, Map<string, readonly Part[]>>(() => new Map());

function pieceReader(reading: Reading): (text: string) => readonly Part[] {
  if (reading.keepAsTyped.length > 0) return (text) => readPiece(text, reading);
  const remembered = rememberedBy(reading.lexicon);
  return (text) => {
    let parts = remembered.get(text);
    if (parts) return parts;
    // The common names come first, and making room for rare ones would only fill the heap with garbage.
    if (remembered.size >= REMEMBERED.names || text.length > REMEMBERED.length)
      return readPiece(text, reading);
    // A slice of a string keeps the whole of it alive and is slow to compare, so a copy is what is kept.
    const copy = text.split('').join('');
    // So are the parts: V8 would otherwise learn that every part lives long, and make them all in the old heap.
    parts = readPiece(copy, reading).map((part) => ({ ...part }));
    remembered.set(copy, parts);
    return parts;
  };
}

/** Chemistry's ways to say where on a molecule a group sits, which it lists with commas. */
const LOCANT = String.raw`(?:\d{1,2}(?:[ab]|alpha|beta)?'?|alpha|beta|gamma|cis|trans|[np])`;
const LOCANT_END = new RegExp(`(?:^|[ ,-])${LOCANT}$`, 'i');
const LOCANT_START = new RegExp(`^${LOCANT}(?:[,-]|$)`, 'i');

const typedKey = ({ key, text, repairs }: Part): string => (repairs.length > 0 ? keyOf(text) : key);

/** Whether a separator cut one name in two: `Caprylic, Capric Triglyceride`, `Methyl 2,4-Dihydroxybenzoate`. */
function areHalves(left: Part, right: Part, lexicon: Lexicon): boolean {
  if ((left.identity && right.identity) || left.kind !== 'name' || right.kind !== 'name') return false;
  if (lexicon.spellings.has(typedKey(left) + typedKey(right))) return true;
  return !left.identity && !right.identity && LOCANT_END.test(left.text) && LOCANT_START.test(right.text);
}

const OPEN_A_LIST = new Set<Part['kind']>(['main', 'active', 'highlights', 'trace']);

/** Whether a piece such as `Natural Ingredients` is a heading by its word alone, with no colon and no name to head. */
const isBareHeading = (piece: string, parts: readonly Part[]): boolean =>
  !parts.at(-1)?.identity &&
  parts.some(({ kind, text }) => OPEN_A_LIST.has(kind) && !continuesList(text)) &&
  parts.every(({ kind }) => kind !== 'prose') &&
  !/[:\n]/.test(piece);

/** The known names of such a piece, as in `Fragrance Ingredients`, or else all of it as one unknown name. */
function withoutHeading(piece: string, parts: readonly Part[]): Part[] {
  const known = parts.filter(({ identity }) => identity);
  return known.length > 0 ? known : [{ ...makePart('name', piece, 0, piece.length), key: keyOf(piece) }];
}

/** Room for the commas and full stops of any prose around a list at the limit, and for the names that it mentions. */
const ROOM = { pieces: 3, names: 1.2 };

/** Long stretches with no separator are slow to divide. There is room for 200 names in them, and the rest is prose. */
const RUN_ON = { length: 200, total: 4000 };

/** Everything that the text holds, in order, or null as soon as that is clearly more than `most` ingredients. */
export function tokenise(printed: string, reading: Reading, most: number): Token[] | null {
  const { text, pieces } = piecesOf(tidy(printed), reading.lexicon);
  if (pieces.length > ROOM.pieces * most) return null;

  const read = pieceReader(reading);
  const tokens: Token[] = [];
  let last: Token | undefined;
  let [names, runOn] = [0, 0];
  /** Between the commas of a list that has begun, and that does not begin again. */
  const isAmidList = (gap: Gap, next: (typeof pieces)[number] | undefined): boolean =>
    gap === 'comma' &&
    next?.gap === 'comma' &&
    Boolean(last?.part.identity) &&
    !isWater(read(text.slice(next.start, next.end).slice(0, RUN_ON.length))[0]?.identity ?? null);
  for (const [index, { start, end, gap }] of pieces.entries()) {
    const piece = text.slice(start, end);
    if (piece.length > RUN_ON.length) runOn += piece.length;
    const isRead = piece.length <= RUN_ON.length || runOn <= RUN_ON.total;
    let parts = isRead ? read(piece) : [makePart('prose', piece, 0, piece.length)];
    if (isBareHeading(piece, parts) && isAmidList(gap, pieces[index + 1]))
      parts = withoutHeading(piece, parts);
    for (const part of parts) {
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
      if (part.kind === 'name' && ++names > ROOM.names * most) return null;
      tokens.push((last = { part, offset: start, gap: part.gap ?? gap }));
    }
  }
  return tokens;
}
