import fc from 'fast-check';
import { expect, test } from 'vitest';
import { daysFrom } from '../days';
import {
  planCycle,
  routineEntry,
  routineFlags,
  settleRoutine,
  SLOTS,
  startingWeekdays,
  startTitration,
  suggestForCycle,
  weeklyFrom,
} from '.';
import {
  acidWash,
  cleanser,
  cream,
  day,
  MONDAY,
  product,
  retinal,
  retinol,
  routineOf,
  scores,
  SHELF,
  sunscreen,
  times,
  toner,
  tretinoin,
  vitaminC,
  weekOf,
} from './testing/fixtures';

const FIVE = [retinol, toner, acidWash, cream, sunscreen];
const conflictsOf = (routine) =>
  daysFrom(MONDAY, 7).flatMap((date) => SLOTS.flatMap((slot) => routineEntry(routine, date, slot).conflicts));

test('a usual shelf becomes a week with no conflict and no warning', () => {
  const { routine, leftOut, missing } = planCycle(routineOf(), FIVE, 'normal', MONDAY);
  expect(daysFrom(MONDAY, 7).map((date) => routineEntry(routine, date, 'PM').cycleType)).toEqual([
    'retinoid',
    'recovery',
    'exfoliation',
    'retinoid',
    'recovery',
    'recovery',
    'exfoliation',
  ]);
  expect(weekOf(routine, acidWash, MONDAY, 'AM')).toHaveLength(7);
  expect([conflictsOf(routine), leftOut, missing]).toEqual([[], [], ['cleanser']]);
});

test.each([
  ['sensitive', 1],
  ['dry', 1],
  ['combination', 2],
  ['oily', 3],
  [null, 2],
])('%s skin gets %i acid nights', (skinType, nights) => {
  expect(weekOf(planCycle(routineOf(), FIVE, skinType, MONDAY).routine, toner, MONDAY)).toHaveLength(nights);
});

test('vitamin C and an acid cleanser take turns', () => {
  const { routine } = planCycle(routineOf(), [vitaminC, acidWash, cleanser], 'oily', MONDAY);
  expect(weekOf(routine, vitaminC, MONDAY, 'AM')).toHaveLength(4);
  expect(conflictsOf(routine)).toEqual([]);
});

test('the titration level sets the retinoid nights, and the acid gives way', () => {
  const at = (days) => {
    const { routine } = settleRoutine(
      startTitration(routineOf(), retinol, MONDAY),
      scores(MONDAY, times(days, 0)),
      day(days),
    );
    const plan = planCycle(routine, FIVE, 'normal', day(days));
    return [
      weekOf(plan.routine, retinol, day(days)).length,
      weekOf(plan.routine, toner, day(days)).length,
      plan.leftOut.length,
    ];
  };
  expect([14, 28, 42].map(at)).toEqual([
    [3, 2, 0],
    [5, 1, 0],
    [7, 0, 1],
  ]);
});

test('a prescription is planned around and never moved', () => {
  const plan = planCycle(
    routineOf([tretinoin, 'PM', weeklyFrom(MONDAY, [0, 2, 4])]),
    [tretinoin, ...FIVE],
    'normal',
    MONDAY,
  );
  expect(weekOf(plan.routine, tretinoin, MONDAY)).toEqual([0, 2, 4]);
  expect(plan.leftOut.map(({ product }) => product)).toEqual([retinol]);
  expect(planCycle(routineOf(), [tretinoin], null, MONDAY).routine.assignments).toEqual([]);
});

test('the suggestion prefers what is in use and takes one of each kind', () => {
  expect(suggestForCycle(routineOf([retinal, 'PM']), [retinol, retinal, cream], MONDAY)).toEqual([
    retinal,
    cream,
  ]);
});

test('any shelf plans with no block, and each product is placed or explained', () => {
  const skinType = fc.constantFrom('dry', 'oily', 'combination', 'normal', 'sensitive');
  fc.assert(
    fc.property(fc.shuffledSubarray(SHELF), skinType, fc.nat(6), (shelf, skin, offset) => {
      const { routine, leftOut } = planCycle(routineOf(), shelf, skin, day(offset));
      expect(routineFlags(routine, MONDAY)).toEqual([]);
      for (const product of shelf) {
        const placed = routine.assignments.some(({ productId }) => productId === product.id);
        expect(placed).toBe(!leftOut.some((one) => one.product === product));
      }
    }),
    { seed: 3, numRuns: 200 },
  );
});

test('a strong product starts on a few free nights, and a mild one on all', () => {
  const routine = routineOf([retinol, 'PM', weeklyFrom(MONDAY, [0, 3])]);
  const starts = (one) => startingWeekdays(routine, one, MONDAY);
  const peel = product('Peel', 'peel', ['aha']);
  expect([toner, peel, acidWash, cream].map((one) => starts(one).length)).toEqual([2, 1, 7, 7]);
  expect([...starts(toner), ...starts(peel)].filter((night) => night === 0 || night === 3)).toEqual([]);
});

test('a retinol serum is suggested before a newer retinol eye cream', () => {
  const eyeCream = product('Eye', 'eye', ['retinoid']);
  expect(suggestForCycle(routineOf(), [eyeCream, retinol], MONDAY)).toEqual([retinol]);
  expect(suggestForCycle(routineOf(), [eyeCream], MONDAY)).toEqual([eyeCream]);
});

test('a sunscreen with a retinoid is never planned for the night', () => {
  const dayCream = product('Day', 'moisturiser', ['retinoid'], { sunscreen: 'yes' });
  const { routine, leftOut } = planCycle(routineOf(), [dayCream], 'normal', MONDAY);
  expect(routine.assignments).toEqual([]);
  expect(leftOut).toEqual([{ product: dayCream, reason: expect.stringContaining('where its label says') }]);
  expect(suggestForCycle(routineOf(), [dayCream, retinol], MONDAY)).toEqual([retinol]);
});
