import { stringify } from 'csv-stringify/sync';
import type { Knex } from 'knex';
import { forCurators } from '../catalog/editing';
import { matchKey } from '../catalog/keys';
import type { StoredProduct } from '../catalog/product';
import { selectProducts } from '../catalog/store';
import { asPlainCell, COLUMNS, percentsCell, type Column } from './file/curator';

const PAGE_ROWS = 1000;

function cellsOf(stored: StoredProduct): string[] {
  const product = forCurators(stored);
  const cells: Record<Column, string | null> = {
    ...product,
    ingredients: product.inciText,
    price_date: product.priceDate,
    label_percents: percentsCell(product.labelPercents),
  };
  return COLUMNS.map((column) => asPlainCell(cells[column] ?? ''));
}

/** The catalog as a curator's sheet. The byte order mark makes Excel read it as UTF-8. */
export async function* exportCatalog(db: Knex): AsyncIterable<string> {
  yield stringify([COLUMNS], { bom: true, record_delimiter: 'windows' });
  for (let last: StoredProduct | undefined; ;) {
    const page = await selectProducts(
      db,
      `where (match_key, coalesce(barcode, '')) > (?, ?) order by match_key, coalesce(barcode, '') limit ${PAGE_ROWS}`,
      [last ? matchKey(last) : '', last?.barcode ?? ''],
    );
    if (page.length === 0) return;
    yield stringify(page.map(cellsOf), { quoted: true, record_delimiter: 'windows' });
    last = page.at(-1);
  }
}
