import type { Reference } from '../reference';
import { betterRow, doubtfulRows } from './compare';
import { findListRows, fromHeading } from './find';
import { inReadingOrder, type PlacedText } from './order';
import { polish } from './polish';
import { tidyRow, usesBullets, secondGuess } from './tidy';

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
  for (const index of doubtfulRows(rows, reference)) {
    rows[index] = betterRow(rows, index, secondGuess(rows[index] ?? ''), reference);
  }
  return { rows: polish(rows, reference), pieces: pieces.filter((_, index) => kept.includes(index)) };
}

/**
 * Has the doubtful rows read again in each of several ways, and keeps whatever a new reading gets right. A row
 * that reads the same twice is settled.
 */
export async function rereadDoubts<Piece>(
  { rows: firstReading, pieces }: PhotoList<Piece>,
  ways: readonly ((row: Piece[]) => Promise<string>)[],
  reference: Reference,
  onProgress: (share: number) => void,
): Promise<string[]> {
  const rows = [...firstReading];
  const bullets = usesBullets(rows.join(' '));
  const settled = new Set<number>();
  for (const [done, readAgain] of ways.entries()) {
    for (const index of doubtfulRows(rows, reference)) {
      if (settled.has(index)) continue;
      const text = await readAgain(pieces[index] ?? []);
      const other = tidyRow(index === 0 ? fromHeading(text) : text, bullets);
      if (other === rows[index]) settled.add(index);
      else
        for (const candidate of new Set([other, secondGuess(other)]))
          rows[index] = betterRow(rows, index, candidate, reference);
      onProgress((done + (index + 1) / rows.length) / ways.length);
    }
  }
  return polish(rows, reference);
}
