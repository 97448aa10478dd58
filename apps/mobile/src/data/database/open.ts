import { appSchema, Database, Model } from '@nozbe/watermelondb';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import { storage } from '../../platform/storage';
import { connection, setConnection } from './connection';
import { refreshStored } from './stored';
import { columnsOf, type Table } from './table';

export interface Layout {
  tables: readonly Table[];
  /** The last one's `toVersion` is the schema's version. */
  migrations: SchemaMigrations;
}

export async function openDatabase(dbName: string, { tables, migrations }: Layout): Promise<void> {
  const version = migrations.maxVersion;
  await guardVersion(dbName, version);
  const { adapter, flush } = await storage.open({
    dbName,
    schema: appSchema({ version, tables: tables.map(columnsOf) }),
    migrations,
  });
  const modelClasses = tables.map(
    ({ name }) =>
      class extends Model {
        static override table = name;
      },
  );
  setConnection({ database: new Database({ adapter, modelClasses }), flush });
}

/**
 * WatermelonDB erases a database that is newer than its schema, and gives no chance to look first. So the
 * highest version that has opened it is kept in a second database, whose own version never changes.
 */
async function guardVersion(dbName: string, version: number): Promise<void> {
  const { adapter, flush } = await storage.open({
    dbName: `${dbName}-version`,
    schema: appSchema({ version: 1, tables: [] }),
  });
  const { localStorage } = new Database({ adapter, modelClasses: [] });
  const highest = (await localStorage.get<number>('highest')) ?? 0;
  if (highest > version) {
    throw new Error('Your data was saved by a newer SkinGrade, and is untouched. Update the app to open it.');
  }
  if (highest < version) {
    await localStorage.set('highest', version);
    await flush();
  }
}

/** Erases the database itself, so that no removed row lingers in its files. */
export async function eraseDatabase({ tables }: Layout): Promise<void> {
  const { database, flush } = connection();
  await database.write(async () => {
    await database.unsafeResetDatabase();
    await flush();
  });
  await refreshStored(tables);
}
