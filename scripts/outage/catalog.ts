import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { unwrap } from '@skingrade/contract';
import type { AdminClient } from '@skingrade/contract/admin';
import { stringify } from 'csv-stringify/sync';
import pg from 'pg';
import { skingrade } from '../serve-process';
import { until } from './until';

export const PRODUCTS = 10_000;

/** Counts on a connection of its own each time, which no crash of Postgres can leave broken. */
export async function countProducts(databaseUrl: string, letter = '%'): Promise<number> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  const counting = client.query<{ count: number }>(
    'select count(*)::int from catalog_products where letter like $1',
    [letter],
  );
  return (await counting.finally(() => client.end())).rows[0]?.count ?? 0;
}

/**
 * Starts `skingrade import` on serums that grade A, or D once niacinamide needs 4.5%, and kills it after its
 * first batch. `ready` settles when the tables exist. Gives the number of products that it had saved.
 */
export async function killAnImport(databaseUrl: string, ready: Promise<unknown>): Promise<number> {
  const folder = await mkdtemp(join(tmpdir(), 'skingrade-outage-'));
  const file = join(folder, 'serums.csv');
  const rows = Array.from({ length: PRODUCTS }, (_, index) => ({
    name: `Serum ${index}`,
    ingredients: 'Aqua, Niacinamide 3%, Glycerin, Phenoxyethanol',
  }));
  await writeFile(file, stringify(rows, { header: true }));

  const command = skingrade(['import', file], { DATABASE_URL: databaseUrl });
  const ended = command.catch(() => undefined);
  try {
    await ready;
    await until('the first batch', async () => (await countProducts(databaseUrl)) > 0);
  } finally {
    command.kill('SIGKILL');
    await ended;
    await rm(folder, { recursive: true });
  }
  const saved = await countProducts(databaseUrl);
  assert(saved < PRODUCTS, 'The import must be killed before its end.');
  return saved;
}

export async function checkImportResumes(api: AdminClient, databaseUrl: string): Promise<void> {
  const record = () => unwrap(api.getImport({ params: { id: 1 } }));
  await until('the import to end', async () => (await record()).state !== 'running');
  const { state, added, updated, unchanged, rejected } = await record();
  assert.deepEqual(
    { state, added, others: updated + unchanged + rejected, saved: await countProducts(databaseUrl, 'A') },
    { state: 'done', added: PRODUCTS, others: 0, saved: PRODUCTS },
  );
}

export async function checkRegradeResumes(api: AdminClient, databaseUrl: string): Promise<void> {
  await until('re-grading to end', async () => (await countProducts(databaseUrl, 'A')) === 0);
  assert.equal(await countProducts(databaseUrl, 'D'), PRODUCTS);
  assert.deepEqual(await unwrap(api.getCatalogStatus()), { products: PRODUCTS, samples: 0, outdated: 0 });
  const dupes = async (niacinamide: number) =>
    (await unwrap(api.findDupes({ body: { profile: { niacinamide }, letter: 'F' } }))).items.length;
  assert.deepEqual([await dupes(100), await dupes(40)], [0, 10], 'Dupes must follow the new grades.');
}
