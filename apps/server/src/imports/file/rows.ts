import { productFormSchema, type ImportDefaults } from '@skingrade/contract/admin';
import { parseSize } from '@skingrade/core';
import * as v from 'valibot';
import { factsOf, productTitle, type Facts } from '../../catalog/product';
import { UnreadableFile, type Draft } from './layout';
import type { Table } from './table';

const MAX_ROWS = 5_000_000;

/** Facts that have a default, which gives way to what the catalog already holds. */
const DEFAULTED = ['category', 'priceDate', 'source'] as const;

export interface ProductRow {
  /** As a spreadsheet numbers it. */
  row: number;
  facts: Facts;
  unstated: (typeof DEFAULTED)[number][];
  notes: string[];
}

export type FileRow = ProductRow | { row: number; product: string; cause: string };

/** Postgres stores neither a NUL nor half a surrogate pair. */
const storable = (text: string) => text.replace(/[\p{Cc}\p{Cs}]/gu, ' ');

function checkRow(row: number, { fields, problem, notes = [] }: Draft): FileRow {
  const refuse = (cause: string) => ({
    row,
    product: storable(productTitle(fields)),
    cause: storable(cause),
  });
  if (problem) return refuse(problem);

  const checked = v.safeParse(productFormSchema, fields);
  if (!checked.success) return refuse([...new Set(checked.issues.map(({ message }) => message))].join(' '));

  const facts = factsOf(checked.output);
  const size = facts.priceMinor && !facts.sizeMl ? parseSize(facts.size) : null;
  if (size?.ok === false)
    notes.push(`It has no price per ml. ${facts.size ? size.message : 'It states no size.'}`);
  return { row, facts, unstated: DEFAULTED.filter((field) => !checked.output[field]), notes };
}

/** Each row beneath the header that holds anything, as a product or as the cause of its rejection. */
export async function* readRows(table: Table, defaults: ImportDefaults): AsyncIterable<FileRow> {
  const { layout, header, headerIndex, width } = table;
  const filled = (cell: string) => cell.trim() !== '';
  let row = 0;
  for await (const cells of table.rows) {
    if (++row > MAX_ROWS) throw new UnreadableFile(`A file may have ${MAX_ROWS.toLocaleString('en')} rows.`);
    const isHeader = header.every((heading, index) => heading === cells[index]);
    if (row <= headerIndex + 1 || isHeader || !cells.some(filled)) continue;

    const draft = layout.read(cells, defaults);
    if (cells.slice(width).some(filled)) {
      draft.problem =
        `It has ${cells.length} cells where the header has ${width}. ` +
        'A cell that holds the separator needs quotation marks around it.';
    }
    yield checkRow(row, draft);
  }
}
