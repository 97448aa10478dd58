import { NativeModules } from 'react-native';
import { openFreshDatabase } from '../../testing/database';
import { readEverything, seedEverything } from '../../testing/everything';
import { seedGrade } from '../../testing/products';
import { connection } from '../database/connection';
import { deleteProduct } from '../routine/shelf';
import { usage } from '../usage';
import { exportedTables } from './backup';
import { exportText, readExport } from './format';
import { importData, takeBackup } from './transfer';

const fileOf = (text: string) => ({ size: text.length, text: async () => text });
const importText = async (text: string) => importData(await readExport(fileOf(text)));

let text;
let saved;
beforeAll(async () => {
  await openFreshDatabase();
  await seedEverything();
  text = exportText(await takeBackup());
  saved = await readEverything(exportedTables);
});
afterAll(() => jest.useRealTimers());

function edited(change) {
  const file = JSON.parse(text);
  change(file.tables, file);
  return JSON.stringify(file);
}

test('an export holds no token, account or plan', () => {
  expect(text).not.toMatch(/token-1|refresh-1|example\.com|annual|premium/i);
});

test.each([
  ['as it was saved', () => text],
  ['with a byte order mark and CRLF', () => `\uFEFF${text.replaceAll('\n', '\r\n')}\r\n`],
])('a file %s replaces what is there, and sets its reminder', async (_, file) => {
  await openFreshDatabase();
  await seedGrade({ name: 'From before' });
  NativeModules.NotifeeApiModule.reset();
  await importText(file());
  expect(await readEverything(exportedTables)).toEqual(saved);
  expect(NativeModules.NotifeeApiModule.triggers.size).toBeGreaterThan(0);
});

test.each(['daily', 'retinol', 'glycolic'])(
  'an export made after deleting %s can be imported',
  async (id) => {
    await openFreshDatabase();
    await importText(text);
    await deleteProduct(id);
    await expect(importText(exportText(await takeBackup()))).resolves.toBeUndefined();
  },
);

test('an import gives no grade back, and no second sample report', async () => {
  await openFreshDatabase();
  for (let count = 0; count < 3; count++) await seedGrade();
  await importText(edited((tables) => (tables.usage = [])));
  expect(await usage.read()).toMatchObject({ gradesUsedMonth: 3, sampleUsed: true });
  await importText(text);
  expect(await seedGrade()).toBeNull();
});

test('an import that the disk refuses leaves everything as it was', async () => {
  await openFreshDatabase();
  await seedGrade({ name: 'From before' });
  const before = await readEverything();
  jest.spyOn(connection().database.adapter, 'batch').mockRejectedValueOnce(new Error('disk is full'));
  await expect(importText(text)).rejects.toThrow('not saved');
  expect(await readEverything()).toEqual(before);
});

test.each([
  [/is empty/, () => ' \n'],
  [/not a SkinGrade export/, () => 'name,price\nSerum,9'],
  [/not a SkinGrade export/, () => '{"name": "skingrade"}'],
  [/not a SkinGrade export/, () => 'null'],
  [/cut short/, () => text.slice(0, text.length / 2)],
  [/newer SkinGrade/, () => edited((_, file) => Object.assign(file, { version: 2, tables: 'changed' }))],
  [/“check_ins” is missing/, () => edited((tables) => delete tables.check_ins)],
  [/“entitlement” is not something/, () => edited((tables) => (tables.entitlement = []))],
  [
    /“irritation” in row 2 of “check_ins” is not valid/,
    () => edited((tables) => (tables.check_ins[1].irritation = 6)),
  ],
  [/“date” in row 1 of “check_ins”/, () => edited((tables) => (tables.check_ins[0].date = '2027-02-30'))],
  [/“createdAt” in row 1 of “grades”/, () => edited((tables) => (tables.grades[0].createdAt = 'yesterday'))],
  [/row 1 of “check_ins” contradicts/, () => edited((tables) => (tables.check_ins[0].date = '2026-01-01'))],
  [/same id/, () => edited((tables) => tables.products.push(tables.products[0]))],
  [/two grades/, () => edited((tables) => tables.grades.push({ ...tables.grades[0], id: 'again' }))],
  [/more than one sample/, () => edited((tables) => tables.grades.forEach((row) => (row.sample = true)))],
  [
    /“grades” refers to something that “products”/,
    () => edited((tables) => (tables.grades[0].productId = 'gone')),
  ],
  [
    /“assignments” refers to something that “shelf_items”/,
    () => edited((tables) => (tables.shelf_items = [])),
  ],
  [
    /“assignments” refers to something that “protocol_runs”/,
    () => edited((tables) => (tables.assignments[0].source = 'gone')),
  ],
])('a file is refused with %s', async (cause, file) => {
  await expect(readExport(fileOf(file()))).rejects.toThrow(cause);
});

test('a file over the limit is refused unread', async () => {
  const read = jest.fn();
  await expect(readExport({ size: 101e6, text: read })).rejects.toThrow('over 100 MB');
  expect(read).not.toHaveBeenCalled();
});
