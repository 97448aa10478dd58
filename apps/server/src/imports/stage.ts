import { Readable } from 'node:stream';
import type { ImportDefaults } from '@skingrade/contract/admin';
import type { Knex } from 'knex';
import { identityOf } from '../catalog/keys';
import { productTitle } from '../catalog/product';
import { selectRows } from '../database/rows';
import type { Services } from '../services';
import { UnreadableFile } from './file/layout';
import { readRows, type FileRow } from './file/rows';
import { openTable } from './file/table';
import { INTERRUPTED, queueImport } from './queue';

export const BATCH_ROWS = 500;

export interface ImportRequest {
  bytes: AsyncIterable<Buffer>;
  fileName: string;
  dryRun: boolean;
  defaults: ImportDefaults;
  /** A curator's email, or null for the command. */
  actor: string | null;
}

/** Rejects rows whose product came earlier in the file. The batches can then be written in any order. */
async function withoutRepeats(db: Knex, id: number, rows: FileRow[]): Promise<FileRow[]> {
  const keyed = rows.flatMap((entry) =>
    'facts' in entry ? [{ row: entry.row, identity: identityOf(entry.facts) }] : [],
  );
  const firsts = await selectRows<{ identity: string; row: number }>(
    db,
    `insert into import_identities
    select distinct on (identity) ?::int, identity, row from json_to_recordset(?) as fresh (identity text, row int)
    order by identity, row
    on conflict (import_id, identity) do update set row = import_identities.row
    returning identity, row`,
    [id, JSON.stringify(keyed)],
  );
  const firstOf = new Map(firsts.map(({ identity, row }) => [identity, row]));
  const earlier = new Map(keyed.map(({ identity, row }) => [row, firstOf.get(identity) ?? row]));

  return rows.map((entry) => {
    const { row } = entry;
    const first = earlier.get(row);
    if (!('facts' in entry) || first === row) return entry;
    const what = entry.facts.barcode ? 'barcode' : 'brand, name and size';
    return {
      row,
      product: productTitle(entry.facts),
      cause: `It repeats the ${what} of row ${String(first)}.`,
    };
  });
}

async function stageBatch(db: Knex, id: number, rows: FileRow[]): Promise<void> {
  const checked = JSON.stringify(await withoutRepeats(db, id, rows));
  await db.raw(
    `with batch as (insert into import_batches (import_id, first_row, rows) values (:id, :first, :checked))
    update imports set total = total + :count, touched_at = now() where id = :id`,
    { id, first: rows[0]?.row ?? 0, checked, count: rows.length },
  );
}

async function stageRows(
  db: Knex,
  id: number,
  rows: AsyncIterable<FileRow>,
  onProgress?: (rows: number) => void,
) {
  async function* batches() {
    const batch: FileRow[] = [];
    for await (const row of rows) if (batch.push(row) === BATCH_ROWS) yield batch.splice(0);
    if (batch.length > 0) yield batch;
  }
  let count = 0;
  // A stream reads one batch ahead while Postgres takes the last.
  for await (const batch of Readable.from(batches(), { highWaterMark: 1 }) as AsyncIterable<FileRow[]>) {
    await stageBatch(db, id, batch);
    count += batch.length;
    onProgress?.(count);
  }
  if (count === 0) throw new UnreadableFile('The file has a header, but no rows beneath it.');
}

/**
 * Reads a file into Postgres, where any process can finish the import, and queues it. The catalog is
 * untouched until the file has been read to its end.
 */
export async function stageImport(
  services: Services,
  request: ImportRequest,
  onProgress?: (rows: number) => void,
) {
  const { db } = services;
  const table = await openTable(request.bytes);
  const [{ id }] = (await db('imports')
    .insert({
      file_name: request.fileName,
      format: table.layout.format,
      ignored_columns: table.layout.ignoredColumns,
      dry_run: request.dryRun,
      started_by: request.actor,
    })
    .returning('id')) as [{ id: number }];

  try {
    await stageRows(db, id, readRows(table, request.defaults), onProgress);
  } catch (error) {
    const message = error instanceof UnreadableFile ? error.message : INTERRUPTED;
    await db('imports').where({ id }).update({ state: 'failed', error: message });
    throw error;
  }
  await db.transaction((trx) => queueImport(services, trx, id, request.actor));
  return id;
}
