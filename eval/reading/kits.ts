import { bundledReference, readLabel } from '@skingrade/core';
import { catalogRows, type CatalogRow } from '@skingrade/core/testing';
import type { Tally } from './measures';

/** The ways in which a shop prints two products' lists together. */
const JOININGS: Record<string, (rows: CatalogRow[]) => string> = {
  'a heading each': (rows) => rows.map(({ ingredients }) => `Ingredients: ${ingredients}`).join('\n'),
  'a name and a colon each': (rows) =>
    rows.map(({ name, ingredients }) => `${name}: ${ingredients}`).join(' '),
  'a title line each': (rows) => rows.map(({ name, ingredients }) => `${name}\n${ingredients}`).join('\n\n'),
  'only a blank line': (rows) => rows.map(({ ingredients }) => ingredients).join('\n\n'),
  'only a line break': (rows) => rows.map(({ ingredients }) => ingredients).join('\n'),
  'only a space': (rows) => rows.map(({ ingredients }) => ingredients).join(' '),
};

/** Pairs unrelated catalog products, and counts the pairs that are not refused as several lists. */
export function kitsSeen(): Record<string, Tally> {
  const rows = catalogRows().filter(({ ingredients }) => readLabel(ingredients, bundledReference).ok);
  const half = Math.floor(rows.length / 2);
  const pairs = rows.slice(0, half).map((row, index) => [row, ...rows.slice(half + index, half + index + 1)]);
  const isSeen = (text: string): boolean => {
    const result = readLabel(text, bundledReference);
    return !result.ok && result.error.code === 'severalLists';
  };
  return Object.fromEntries(
    Object.entries(JOININGS).map(([way, join]) => [
      way,
      { total: pairs.length, misses: pairs.map(join).filter((text) => !isSeen(text)) },
    ]),
  );
}
