import DataLoader from 'dataloader';
import { memoize } from 'es-toolkit';
import type { Knex } from 'knex';
import { selectRows } from '../database/rows';
import { PUBLIC_COLUMNS, type PublicRow } from './product';

/** Look-ups that arrive in one turn of the event loop share a query, since the round trip is most of the cost. */
const loaderFor = memoize((db: Knex) => {
  async function findAll(gtins: readonly string[]) {
    const sql = `select ${PUBLIC_COLUMNS} from catalog_products where barcode = any(?)`;
    const rows = await selectRows<PublicRow>(db, sql, [[...gtins]]);
    return gtins.map((gtin) => rows.find(({ barcode }) => barcode === gtin));
  }
  return new DataLoader(findAll, { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate });
});

export async function findByBarcode(
  db: Knex,
  { gtin, alternative }: { gtin: string; alternative: string | null },
): Promise<PublicRow | undefined> {
  const found = await loaderFor(db).load(gtin);
  return !found && alternative ? loaderFor(db).load(alternative) : found;
}
