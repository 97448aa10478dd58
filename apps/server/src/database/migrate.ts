import type { Knex } from 'knex';

export interface Migration {
  /** Such as `001-accounts`. The migrations of all features run in the order of their names. */
  name: string;
  up: (db: Knex) => Promise<unknown>;
}

const tableName = 'knex_migrations';

async function refuseNewer(db: Knex, migrations: Migration[]): Promise<void> {
  if (!(await db.schema.hasTable(tableName))) return;
  const known = migrations.map(({ name }) => name);
  const unknown = await db<{ name: string }>(tableName).whereNotIn('name', known).pluck('name');
  if (unknown.length > 0) {
    throw new Error(
      `This database was written by a newer version of SkinGrade (migration ${unknown.join(', ')}), and was left as it is. Run that version.`,
    );
  }
}

/** Applies all pending migrations in one transaction. */
export async function migrate(db: Knex, migrations: Migration[]): Promise<void> {
  await refuseNewer(db, migrations);
  const migrationSource: Knex.MigrationSource<Migration> = {
    getMigrations: () => Promise.resolve(migrations.toSorted((a, b) => a.name.localeCompare(b.name, 'en'))),
    getMigrationName: ({ name }) => name,
    getMigration: ({ up }) =>
      Promise.resolve({ up, down: () => Promise.reject(new Error('Migrations only run forward.')) }),
  };
  await db.migrate.latest({ tableName, migrationSource });
}
