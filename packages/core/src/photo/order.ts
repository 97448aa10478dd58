/** A run of text found in a photo, placed by its top left corner. */
export interface PlacedText {
  text: string;
  left: number;
  top: number;
  width: number;
  height: number;
}

type Extent = (piece: PlacedText) => readonly [from: number, to: number];

const across: Extent = ({ left, width }) => [left, left + width];
/** Lines less than a line's height apart belong to one paragraph. */
const down: Extent = ({ top, height }) => [top - height / 2, top + height * 1.5];
const middle = ({ top, height }: PlacedText) => top + height / 2;

/** Splits the pieces wherever none of them covers a stretch of the axis. */
function splitAtGaps<Piece extends PlacedText>(pieces: readonly Piece[], extent: Extent): Piece[][] {
  const groups: Piece[][] = [];
  let reach = -Infinity;
  for (const piece of [...pieces].sort((a, b) => extent(a)[0] - extent(b)[0])) {
    const [from, to] = extent(piece);
    if (from > reach) groups.push([]);
    groups.at(-1)?.push(piece);
    reach = Math.max(reach, to);
  }
  return groups;
}

function sharesRow(a: PlacedText, b: PlacedText): boolean {
  const overlap = Math.min(across(a)[1], across(b)[1]) - Math.max(a.left, b.left);
  return (
    overlap < Math.min(a.width, b.width) / 2 &&
    Math.abs(middle(a) - middle(b)) < Math.max(a.height, b.height) * 0.6
  );
}

function rowsOf<Piece extends PlacedText>(pieces: readonly Piece[]): Piece[][] {
  const rows: Piece[][] = [];
  for (const piece of [...pieces].sort((a, b) => middle(a) - middle(b))) {
    const row = rows.at(-1);
    if (row?.every((other) => sharesRow(piece, other))) row.push(piece);
    else rows.push([piece]);
  }
  return rows.map((row) => row.sort((a, b) => a.left - b.left));
}

/**
 * The pieces as rows, in the order that a person reads them: column by column, paragraph by paragraph, top to
 * bottom and left to right. Order is what the dose estimate rests on, and recognisers do not promise it.
 */
export function inReadingOrder<Piece extends PlacedText>(pieces: readonly Piece[]): Piece[][] {
  const rows = rowsOf(pieces);
  if (rows.length < 2) return rows;
  const columns = splitAtGaps(pieces, across);
  const parts = columns.length > 1 ? columns : splitAtGaps(pieces, down);
  return parts.length > 1 ? parts.flatMap((part) => inReadingOrder(part)) : rows;
}
