import { expect, test } from 'vitest';
import {
  dailyFrom,
  forgetProduct,
  onceOn,
  postponeStep,
  removeStep,
  repeatDays,
  routineEntry,
  setTick,
  startTitration,
  weeklyFrom,
} from '.';
import {
  added,
  cleanser,
  cream,
  day,
  MONDAY,
  namesOn,
  retinol,
  routineOf,
  sunscreen,
  toner,
  tretinoin,
  vitaminC,
  weekOf,
} from './testing/fixtures';

const creamTick = (date) => ({ productId: cream.id, slot: 'PM', date });
const removeCream = (routine, schedule, today) =>
  removeStep(routine, { product: cream, slot: 'PM', schedule }, today);

test('one assignment fills every day ahead', () => {
  const routine = routineOf([cleanser, 'AM']);
  expect(routine.assignments).toHaveLength(1);
  expect(namesOn(routine, day(3000), 'AM')).toEqual(['Cleanser']);
  expect(namesOn(routine, day(-1), 'AM')).toEqual([]);
});

test('steps come in order of application, each once', () => {
  const routine = routineOf(
    [sunscreen, 'AM'],
    [cream, 'AM'],
    [vitaminC, 'AM'],
    [toner, 'AM'],
    [cleanser, 'AM'],
    [cream, 'AM'],
  );
  expect(namesOn(routine, MONDAY, 'AM')).toEqual(['Cleanser', 'Toner', 'Ascorbic', 'Cream', 'Sunscreen']);
});

test('a change to one night leaves the repeat alone', () => {
  const routine = removeCream(routineOf([cream, 'PM']), onceOn(day(2)), MONDAY);
  expect(weekOf(routine, cream, MONDAY)).toEqual([0, 1, 3, 4, 5, 6]);
  expect(repeatDays(routine, cream.id, 'PM')).toHaveLength(7);
});

test('a change never reaches back before today', () => {
  const routine = removeCream(routineOf([cream, 'PM']), dailyFrom(MONDAY), day(3));
  expect(weekOf(routine, cream, MONDAY)).toEqual([0, 1, 2]);
});

test('a step that was ticked stays when its repeat ends', () => {
  const routine = removeCream(
    setTick(routineOf([cream, 'PM']), creamTick(MONDAY), true),
    dailyFrom(MONDAY),
    MONDAY,
  );
  expect(routineEntry(routine, MONDAY, 'PM')).toMatchObject({ done: true, steps: [{ product: cream }] });
  expect(namesOn(setTick(routine, creamTick(MONDAY), false), MONDAY, 'PM')).toEqual([]);
});

test('only a planned step can be ticked, and only once', () => {
  const routine = routineOf([cream, 'PM', onceOn(MONDAY)]);
  expect(setTick(routine, creamTick(day(1)), true).ticks).toEqual([]);
  expect(setTick(setTick(routine, creamTick(MONDAY), true), creamTick(MONDAY), true).ticks).toHaveLength(1);
});

test('a night is named after its strongest step', () => {
  const routine = routineOf(
    [toner, 'PM', weeklyFrom(MONDAY, [0])],
    [retinol, 'PM', weeklyFrom(MONDAY, [1])],
    [cream, 'PM'],
  );
  expect([0, 1, 2].map((offset) => routineEntry(routine, day(offset), 'PM').cycleType)).toEqual([
    'exfoliation',
    'retinoid',
    'recovery',
  ]);
});

test('a deleted product leaves no trace', () => {
  let routine = added(startTitration(routineOf(), retinol, MONDAY), toner, 'PM', dailyFrom(MONDAY), 'always');
  routine = setTick(routine, { productId: retinol.id, slot: 'PM', date: MONDAY }, true);
  expect(JSON.stringify(forgetProduct(routine, retinol.id))).not.toContain('retinol');
});

test('a daily step, a prescription and a step already taken cannot be put off', () => {
  const mondays = weeklyFrom(MONDAY, [0]);
  const postpone = (routine, product) =>
    postponeStep(routine, { product, slot: 'PM', schedule: onceOn(MONDAY) }, MONDAY);
  const weekly = routineOf([cream, 'PM', mondays]);
  expect(weekOf(postpone(weekly, cream).routine, cream, MONDAY)).toEqual([1]);
  expect(postpone(setTick(weekly, creamTick(MONDAY), true), cream)).toBeNull();
  expect(postpone(routineOf([cream, 'PM']), cream)).toBeNull();
  expect(postpone(routineOf([tretinoin, 'PM', mondays]), tretinoin)).toBeNull();
});
