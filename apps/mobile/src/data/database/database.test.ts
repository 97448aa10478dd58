import { createTable, schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import * as v from 'valibot';
import { defineTable, Q, transact } from '.';
import { newDatabaseName } from '../../testing/database';
import { connection } from './connection';
import { openDatabase } from './open';

const row = v.object({ id: v.string(), day: v.string(), score: v.pipe(v.number(), v.maxValue(5)) });
const notes = defineTable('notes', row, { indexes: ['day'] });
const later = defineTable('later', row);

const first = { tables: [notes], migrations: schemaMigrations({ migrations: [] }) };
const second = {
  tables: [notes, later],
  migrations: schemaMigrations({
    migrations: [
      { toVersion: 2, steps: [createTable({ name: 'later', columns: [{ name: 'json', type: 'string' }] })] },
    ],
  }),
};

const a = { id: 'a', day: '2027-01-01', score: 1 };
const b = { id: 'b', day: '2027-01-02', score: 2 };
let name;

beforeEach(async () => {
  name = newDatabaseName();
  await openDatabase(name, first);
  await transact(({ put }) => [a, b].forEach((note) => put(notes, note)));
});

it('finds a replaced row by its new indexed value', async () => {
  await transact(({ put }) => put(notes, { ...a, day: "o'clock" }));
  expect(await notes.where(Q.where('day', "o'clock"))).toEqual([{ ...a, day: "o'clock" }]);
  expect(await notes.count(Q.where('day', a.day))).toBe(0);
});

it('writes nothing of a transaction that holds an invalid row', async () => {
  const work = transact(({ put, remove }) => {
    remove(notes, 'a');
    put(notes, { ...b, score: 6 });
  });
  await expect(work).rejects.toThrow();
  expect(await notes.where()).toEqual([a, b]);
});

it('shows the stored values after a failed write, and takes the next one', async () => {
  jest.spyOn(connection().database.adapter, 'batch').mockRejectedValueOnce(new Error('disk is full'));
  const failing = transact(({ put, remove }) => {
    remove(notes, 'a');
    put(notes, { ...b, score: 5 });
  });
  await expect(failing).rejects.toThrow('not saved');
  expect(await notes.where()).toEqual([a, b]);

  await transact(({ put }) => put(notes, { ...a, score: 3 }));
  expect(await notes.where()).toEqual([{ ...a, score: 3 }, b]);
});

it('keeps every row through an upgrade, and through an older app trying to open it', async () => {
  await openDatabase(name, second);
  await expect(openDatabase(name, first)).rejects.toThrow('newer SkinGrade');

  await openDatabase(name, second);
  expect(await notes.where()).toEqual([a, b]);
});
