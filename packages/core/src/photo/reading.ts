import type { Reference } from '../reference';
import { betterRow, doubtfulRows } from './compare';
import { findListRows, fromHeading } from './find';
import { inReadingOrder, type PlacedText } from './order';
import { tidyRow, usesBullets, withoutMargins } from './tidy';

/** The ingredient list in a photo: its rows, and the pieces that each was made of. */
export interface PhotoList<Piece> {
  rows: string[];
  pieces: Piece[][];
}

/** Puts a recogniser's pieces of text in reading order, and keeps those of the ingredient list. */
export function listInPhoto<Piece extends PlacedText>(
  found: readonly Piece[],
  reference: Reference,
): PhotoList<Piece> {
  const pieces = inReadingOrder(found.filter(({ text }) => /[\p{L}\d]{2}/u.test(text)));
  const printed = pieces.map((row) => row.map(({ text }) => text).join(' '));
  const kept = findListRows(
    printed.map((row) => tidyRow(row, usesBullets(printed.join(' ')))),
    reference,
  );
  const list = printed.filter((_, index) => kept.includes(index));
  const bullets = usesBullets(list.join(' '));
  const rows = list.map((row, index) => tidyRow(index === 0 ? fromHeading(row) : row, bullets));
  // A speck in the margin is read as a letter or two, but so is the end of a broken word: the names decide.
  for (const index of doubtfulRows(rows, reference)) {
    rows[index] = betterRow(rows, index, withoutMargins(rows[index] ?? ''), reference);
  }
  return { rows, pieces: pieces.filter((_, index) => kept.includes(index)) };
}

/** Has each doubtful row read again, and keeps whatever the new reading gets right. */
export async function rereadDoubts<Piece>(
  list: PhotoList<Piece>,
  readAgain: (pieces: Piece[]) => Promise<string>,
  reference: Reference,
): Promise<PhotoList<Piece>> {
  const rows = [...list.rows];
  const bullets = usesBullets(rows.join(' '));
  for (const index of doubtfulRows(rows, reference)) {
    const text = await readAgain(list.pieces[index] ?? []);
    rows[index] = betterRow(rows, index, tidyRow(index === 0 ? fromHeading(text) : text, bullets), reference);
  }
  return { ...list, rows };
}
