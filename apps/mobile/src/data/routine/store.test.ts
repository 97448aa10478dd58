import {
  addStep,
  ALL_WEEKDAYS,
  bundledReference,
  currentStreak,
  dailyFrom,
  gradeProduct,
  onceOn,
  productsOn,
  PROTOCOLS,
  removeStep,
  routineFlags,
  setTick,
  startTitration,
} from '@skingrade/core';
import { openFreshDatabase } from '../../testing/database';
import { checkIn, day, MONDAY, setToday, shelve } from '../../testing/routine';
import { connection } from '../database/connection';
import { saveProduct, storeGrade } from '../grades';
import { layout } from '../layout';
import { usage } from '../usage';
import { saveCheckIn } from './check-ins';
import { beginProtocol } from './protocols';
import { deleteProduct } from './shelf';
import { changeRoutine, readRoutine, unlessBlocked } from './store';
import { productStarts } from './tables';

beforeEach(async () => {
  setToday(MONDAY);
  await openFreshDatabase();
});

const everything = async () => JSON.stringify(await Promise.all(layout.tables.map((table) => table.where())));
const tick = (productId, date) =>
  changeRoutine((routine) => setTick(routine, { productId, slot: 'PM', date }, true));

async function retinolInEverything() {
  const retinol = await shelve('Retinol serum', {
    inciText: 'Aqua, Retinol, Phenoxyethanol',
    item: { openedAt: MONDAY, monthsAfterOpening: 6 },
  });
  const toner = await shelve('Glycolic Acid Toner');
  await storeGrade(retinol.product, gradeProduct(retinol.product, bundledReference).grade);
  await changeRoutine((routine, today) => startTitration(routine, retinol, today));
  await changeRoutine((routine, today) =>
    unlessBlocked(addStep(routine, { product: toner, slot: 'PM', schedule: onceOn(today) }, today, 'once')),
  );
  await beginProtocol(
    PROTOCOLS.find(({ id }) => id === 'skin-cycling'),
    {},
    false,
  );
  await tick('retinol', MONDAY);
  await tick('glycolic', MONDAY);
  setToday(day(40));
  await saveCheckIn(checkIn());
}

test('deleting a product clears shelf, routine, titration and grades, past days too, and nothing else', async () => {
  await retinolInEverything();
  await deleteProduct('retinol');
  expect(await everything()).not.toContain('retinol"');
  const { routine } = await readRoutine(day(40), { from: MONDAY, until: MONDAY });
  expect(routine.ticks).toEqual([{ productId: 'glycolic', slot: 'PM', date: MONDAY }]);
});

test('a delete that fails removes nothing', async () => {
  await retinolInEverything();
  const before = await everything();
  jest.spyOn(connection(), 'flush').mockRejectedValueOnce(new Error('Disk full'));
  await expect(deleteProduct('retinol')).rejects.toThrow('not saved');
  expect([...(await everything())].sort()).toEqual([...before].sort());
});

test('the shelf uses no quota, and a blocked repeat saves nothing', async () => {
  const unused = await usage.read();
  await shelve('Retinol serum', { PM: [0], inciText: 'Aqua, Retinol' });
  await expect(shelve('Glycolic Acid Toner', { PM: ALL_WEEKDAYS })).rejects.toThrow(
    'Retinol serum has a retinoid',
  );
  expect(await everything()).not.toContain('Glycolic');
  expect(await usage.read()).toEqual(unused);
});

test('a change to a product from its report flags the block that it causes', async () => {
  await shelve('Retinol serum', { PM: [0] });
  const { product } = await shelve('Night cream', { PM: ALL_WEEKDAYS });
  await saveProduct({ ...product, name: 'Night cream with AHA' });
  expect(routineFlags((await readRoutine(MONDAY)).routine, MONDAY)).toMatchObject([
    { rule: 'retinoidWithAcid' },
  ]);
});

test('a product that has been deleted cannot be added from a screen left open', async () => {
  const product = await shelve('Night cream');
  await deleteProduct(product.id);
  const adding = changeRoutine((routine, today) =>
    unlessBlocked(addStep(routine, { product, slot: 'PM', schedule: dailyFrom(today) }, today)),
  );
  await expect(adding).rejects.toThrow('no longer on your shelf');
});

test('what has ended is read only for the week that asks for it', async () => {
  const product = await shelve('Night cream', { PM: [2, 3] });
  await shelve('Eye cream', { PM: [2] });
  await changeRoutine((routine, today) =>
    removeStep(
      routine,
      { product: { ...product, id: 'eye' }, slot: 'PM', schedule: dailyFrom(today) },
      today,
    ),
  );
  setToday(day(10));
  await changeRoutine((routine, today) =>
    removeStep(routine, { product, slot: 'PM', schedule: dailyFrom(today) }, today),
  );
  expect((await readRoutine(day(10))).routine).toMatchObject({ assignments: [], products: [] });
  const { routine } = await readRoutine(day(10), { from: MONDAY, until: day(6) });
  expect(productsOn(routine, day(2), 'PM')).toHaveLength(1);
  expect(await productStarts.where()).toEqual([{ id: 'night', date: day(2) }]);
});

test('check-ins keep the streak, and an absence is judged on reading as it is later stored', async () => {
  const retinol = await shelve('Retinol serum');
  await changeRoutine((routine, today) => startTitration(routine, retinol, today));
  for (let offset = 0; offset < 24; offset++) {
    setToday(day(offset));
    await saveCheckIn(checkIn());
  }
  expect(currentStreak((await readRoutine(day(24))).checkIns, day(24))).toBe(24);

  setToday(day(60));
  const read = await readRoutine(day(60), { from: MONDAY, until: day(60) });
  expect(read.routine.titration.steps.map(({ nightsAfter }) => nightsAfter)).toEqual([3, 5, 5, 5]);
  await saveCheckIn(checkIn());
  const stored = await readRoutine(day(60), { from: MONDAY, until: day(60) });
  expect(stored.routine.titration).toEqual(read.routine.titration);
  expect(new Set(stored.routine.assignments)).toEqual(new Set(read.routine.assignments));
  expect(currentStreak(stored.checkIns, day(60))).toBe(1);
});
