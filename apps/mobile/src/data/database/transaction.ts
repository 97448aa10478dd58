import { Q, type Model } from '@nozbe/watermelondb';
import { sanitizedRaw } from '@nozbe/watermelondb/RawRecord';
import * as v from 'valibot';
import { connection } from './connection';
import { refreshStored } from './stored';
import type { Identified, Table } from './table';

export interface Transaction {
  /** Adds the row, or replaces the one with its id. */
  put: <Row extends Identified>(table: Table<Row>, row: Row) => void;
  remove: (table: Table, id: string) => void;
}

/** The rows to write in each table, by id, with null for one to remove. */
type Changes = Map<Table, Map<string, Identified | null>>;

/**
 * Runs `work` with no other writer, then commits all that it put and removed, or none of it. Reads inside
 * see the data as it was before. Resolves when the change is on disk and on screen. Do not nest it.
 * `showFirst` runs between the two, for a screen that should not wait while those behind it read again.
 */
export async function transact<Result>(
  work: (transaction: Transaction) => Result | Promise<Result>,
  showFirst?: (result: Result) => Promise<void>,
): Promise<Result> {
  const changes: Changes = new Map();
  const record = (table: Table, id: string, row: Identified | null) => {
    changes.set(table, (changes.get(table) ?? new Map<string, Identified | null>()).set(id, row));
  };
  const result = await connection().database.write(async () => {
    const outcome = await work({
      put: (table, row) => record(table, row.id, v.parse(table.schema, row)),
      remove: (table, id) => record(table, id, null),
    });
    if (changes.size > 0) await commit(changes);
    return outcome;
  });
  try {
    await showFirst?.(result);
  } finally {
    await refreshStored([...changes.keys()]);
  }
  return result;
}

async function commit(changes: Changes): Promise<void> {
  const before: Changes = new Map();
  for (const [table, rows] of changes) {
    const old = new Map<string, Identified | null>([...rows.keys()].map((id) => [id, null]));
    for (const row of await table.findMany([...rows.keys()])) old.set(row.id, row);
    before.set(table, old);
  }
  try {
    await apply(changes);
    // On the web a write reaches memory first. If the disk then refuses it, memory must forget it too.
    await connection()
      .flush()
      .catch(async (error: unknown) => {
        await apply(before);
        throw error;
      });
  } catch (cause) {
    throw new Error('That was not saved. Your device may be out of space: free some and try again.', {
      cause,
    });
  }
}

async function apply(changes: Changes): Promise<void> {
  const { database } = connection();
  const stored = new Map<Table, Map<string, Model>>();
  for (const [table, rows] of changes) {
    const records = await database
      .get(table.name)
      .query(Q.where('id', Q.oneOf([...rows.keys()])))
      .fetch();
    stored.set(table, new Map(records.map((record) => [record.id, record])));
  }
  // WatermelonDB wants no await between preparing a change and committing it.
  const prepared = [...changes].flatMap(([table, rows]) => {
    const collection = database.get(table.name);
    return [...rows].flatMap(([id, row]) => {
      const existing = stored.get(table)?.get(id);
      if (!row) return existing?.prepareDestroyPermanently() ?? [];
      const raw = { ...row, json: JSON.stringify(row) };
      if (!existing) return collection.prepareCreateFromDirtyRaw(raw);
      return existing.prepareUpdate(() => {
        existing._raw = sanitizedRaw(raw, collection.schema);
      });
    });
  });
  await database.batch(prepared);
}
