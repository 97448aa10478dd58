import { priceText, printedBarcode } from '@skingrade/core';
import { stringify } from 'csv-stringify/sync';
import type { Knex } from 'knex';
import { PUBLIC_COLUMNS, type PublicRow } from '../catalog/product';
import { selectRows } from '../database/rows';
import { asPlainCell, COLUMNS, percentsCell, type Column } from './file/curator';

const PAGE_ROWS = 1000;

type Row = PublicRow & { size: string; matchKey: string };

const CELLS: Record<Column, (row: Row) => string | null> = {
  brand: (row) => row.brand,
  name: (row) => row.name,
  category: (row) => row.category,
  price: ({ priceMinor, currency }) => (priceMinor && currency ? priceText(priceMinor, currency) : null),
  currency: (row) => row.currency,
  size: (row) => row.size,
  ingredients: (row) => row.inciText,
  barcode: ({ barcode }) => barcode && printedBarcode(barcode),
  price_date: (row) => row.priceDate,
  label_percents: (row) => percentsCell(row.labelPercents),
  source: (row) => row.source,
  licence: (row) => row.licence,
};

const pageAfter = (db: Knex, last?: Row) =>
  selectRows<Row>(
    db,
    `select ${PUBLIC_COLUMNS}, size, match_key as "matchKey" from catalog_products
    where (match_key, coalesce(barcode, '')) > (?, ?) order by match_key, coalesce(barcode, '') limit ${PAGE_ROWS}`,
    [last?.matchKey ?? '', last?.barcode ?? ''],
  );

/** The catalog as a curator's sheet. The byte order mark makes Excel read it as UTF-8. */
export async function* exportCatalog(db: Knex): AsyncIterable<string> {
  yield stringify([COLUMNS], { bom: true, record_delimiter: 'windows' });
  for (let page = await pageAfter(db); page.length > 0; page = await pageAfter(db, page.at(-1))) {
    const records = page.map((row) => COLUMNS.map((column) => asPlainCell(CELLS[column](row) ?? '')));
    yield stringify(records, { quoted: true, record_delimiter: 'windows' });
  }
}
