import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openDatabase } from '../data/database/open';
import { layout } from '../data/layout';
import { queryClient } from '../data/query-client';

const folder = mkdtempSync(join(tmpdir(), 'skingrade-app-'));
afterAll(() => rmSync(folder, { recursive: true }));

export const newDatabaseName = () => join(folder, randomUUID());

/** Opens an empty database through WatermelonDB's SQLite adapter, and gives its name. */
export async function openFreshDatabase() {
  const name = newDatabaseName();
  queryClient.clear();
  await openDatabase(name, layout);
  return name;
}
