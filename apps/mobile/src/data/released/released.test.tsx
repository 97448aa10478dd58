import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { screen } from '@testing-library/react-native';
import Sqlite from 'better-sqlite3';
import * as v from 'valibot';
import { renderApp } from '../../testing/app';
import { newDatabaseName, openFreshDatabase } from '../../testing/database';
import { readEverything, seedEverything } from '../../testing/everything';
import { day, setToday } from '../../testing/routine';
import { exportedTables } from '../backup/backup';
import { exportText, readExport } from '../backup/format';
import { importData, takeBackup } from '../backup/transfer';
import { transact } from '../database';
import { openDatabase } from '../database/open';
import { layout } from '../layout';

const releases = readdirSync(__dirname).filter((name) => /^\d/.test(name));
const fileOf = (release: string, name: string) => readFileSync(join(__dirname, release, name), 'utf8');

function dump(database) {
  const objects = database.prepare('select type, name, sql from sqlite_master where sql is not null').all();
  const inserts = objects
    .filter(({ type }) => type === 'table')
    .flatMap(({ name }) => {
      const values = database.pragma(`table_info("${name}")`).map((column) => `quote("${column.name}")`);
      const rows = database.prepare(`select ${values.join()} from "${name}"`).raw().all();
      return rows.map((row) => `INSERT INTO "${name}" VALUES (${row.join(', ')})`);
    });
  const version = `PRAGMA user_version = ${database.pragma('user_version', { simple: true })}`;
  return [version, ...objects.map(({ sql }) => sql), ...inserts, ''].join(';\n');
}

/** Makes a release's database file, and gives its name and the rows in it, read without the app. */
function restore(release: string) {
  const name = newDatabaseName();
  const database = new Sqlite(`${name}.db`).exec(fileOf(release, 'database.sql'));
  const tables = database
    .prepare(`select name from sqlite_master where type = 'table' and name != 'local_storage'`)
    .pluck()
    .all();
  const rowsOf = (table) =>
    database
      .prepare(`select json from "${table}" order by id`)
      .pluck()
      .all()
      .map((json) => JSON.parse(json));
  const rows = Object.fromEntries(tables.map((table) => [table, rowsOf(table)]));
  database.close();
  return { name, rows };
}

afterEach(() => jest.useRealTimers());

if (process.env.RECORD_RELEASE) {
  test('records the data of a new release', async () => {
    const name = await openFreshDatabase();
    await seedEverything();
    const folder = join(__dirname, process.env.RECORD_RELEASE);
    mkdirSync(folder);
    writeFileSync(join(folder, 'database.sql'), dump(new Sqlite(`${name}.db`)));
    writeFileSync(join(folder, 'export.json'), exportText(await takeBackup()));
    expect(restore(process.env.RECORD_RELEASE).rows).toEqual(await readEverything());
  });
}

test('the latest release has rows in every table', () => {
  const { rows } = restore(releases.toSorted((a, b) => a.localeCompare(b, 'en', { numeric: true })).at(-1));
  expect(layout.tables.map(({ name }) => name).filter((name) => !rows[name]?.length)).toEqual([]);
});

for (const release of releases) {
  test(`the database of ${release} opens with every row whole and valid, and takes writes`, async () => {
    const { name, rows } = restore(release);
    await openDatabase(name, layout);
    const opened = await readEverything();
    expect(opened).toMatchObject(rows);
    for (const { name: table, schema } of layout.tables) {
      expect(v.parse(v.array(schema), opened[table])).toEqual(opened[table]);
    }

    // A write fails if the layout has an indexed column that no migration adds.
    await transact(({ put }) =>
      layout.tables.forEach((table) => opened[table.name].forEach((row) => put(table, row))),
    );
    expect(await readEverything()).toEqual(opened);
  });

  test(`the export of ${release} is imported whole, and shows on screen`, async () => {
    setToday(day(1));
    const text = fileOf(release, 'export.json');
    const { press } = await renderApp({
      seed: async () => importData(await readExport({ size: text.length, text: async () => text })),
    });
    expect(await readEverything(exportedTables)).toMatchObject(JSON.parse(text).tables);
    await screen.findByText(/2-day streak/);
    await press(/Sérum “Éclat” 美白/);
    expect(await screen.findByText('Even tone')).toBeOnTheScreen();
  });
}
