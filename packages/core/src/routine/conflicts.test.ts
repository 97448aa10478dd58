import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addStep,
  checkStep,
  conflictsBetween,
  dailyFrom,
  moveToFreeSlot,
  onceOn,
  overrideBlock,
  routineEntry,
  routineFlags,
  setTick,
  removeStep,
  weeklyFrom,
  withdrawOverride,
  withProduct,
} from '.';
import {
  acidWash,
  added,
  cream,
  day,
  MONDAY,
  peroxide,
  product,
  retinal,
  retinol,
  routineOf,
  sunscreen,
  toner,
  tretinoin,
  weekOf,
  vitaminC,
} from './testing/fixtures';

const MONDAYS = weeklyFrom(MONDAY, [0]);
const tonerOn = (schedule) => ({ product: toner, slot: 'PM', schedule });
const rulesOn = (routine, date, slot) => routineEntry(routine, date, slot).conflicts.map(({ rule }) => rule);

test.each([
  [retinol, toner, 'block', 'retinoidWithAcid'],
  [acidWash, retinol, 'block', 'retinoidWithAcid'],
  [peroxide, retinol, 'block', 'retinoidWithPeroxide'],
  [retinol, retinal, 'block', 'twoRetinoids'],
  [toner, acidWash, 'warning', 'twoAcids'],
  [toner, vitaminC, 'warning', 'vitaminCWithAcid'],
])('$name meets its rule with the other, in either order, naming both', (a, b, severity, rule) => {
  const conflicts = conflictsBetween(a, b);
  expect(conflicts).toMatchObject([{ severity, rule }]);
  expect(conflicts[0].message).toContain(a.name);
  expect(conflicts[0].message).toContain(b.name);
  expect(conflictsBetween(b, a)).toEqual(conflicts);
});

test('one product, a vitamin C derivative and a PHA beside a retinoid raise nothing', () => {
  const both = product('Both', 'serum', ['retinoid', 'aha']);
  expect(rulesOn(routineOf([both, 'PM'], [sunscreen, 'AM']), MONDAY, 'PM')).toEqual([]);
  expect(conflictsBetween(product('Ester', 'serum', ['vitaminC']), toner)).toEqual([]);
  expect(conflictsBetween(product('Gluconolactone', 'toner', ['pha']), retinol)).toEqual([]);
});

test('adapalene is not said to break down', () => {
  const adapalene = product('Adapalene', 'other', ['retinoid'], { retinoid: 'adapalene' });
  expect(conflictsBetween(adapalene, peroxide)[0].message).not.toContain('break');
});

test('the sun warning looks at the next morning, or at the same one', () => {
  const routine = routineOf(
    [retinol, 'PM', onceOn(MONDAY)],
    [toner, 'PM', onceOn(day(1))],
    [retinal, 'AM', onceOn(day(1))],
    [sunscreen, 'AM', onceOn(day(1))],
  );
  expect(rulesOn(routine, MONDAY, 'PM')).toEqual([]);
  expect(rulesOn(routine, day(1), 'AM')).toEqual([]);
  expect(rulesOn(routine, day(1), 'PM')).toEqual(['noSunscreen']);
});

test('a block refuses the step until "Use anyway", which covers one date or all', () => {
  const routine = routineOf([retinol, 'PM', MONDAYS], [sunscreen, 'AM']);
  expect(addStep(routine, tonerOn(onceOn(MONDAY)), MONDAY).ok).toBe(false);
  const once = added(routine, toner, 'PM', onceOn(MONDAY), 'once');
  expect(once.overrides).toEqual([
    { rule: 'retinoidWithAcid', productIds: ['retinol', 'toner'], date: MONDAY },
  ]);
  expect(routineEntry(once, MONDAY, 'PM').conflicts).toMatchObject([{ overridden: 'once' }]);
  expect(addStep(once, tonerOn(onceOn(day(7))), MONDAY).ok).toBe(false);
  expect(addStep(routine, tonerOn(MONDAYS), MONDAY, 'once').ok).toBe(false);
  const always = added(routine, toner, 'PM', onceOn(MONDAY), 'always');
  expect(addStep(always, tonerOn(onceOn(day(7))), MONDAY).ok).toBe(true);
  expect(addStep(always, { ...tonerOn(MONDAYS), product: acidWash }, MONDAY).ok).toBe(false);
});

test('a repeat is blocked by a single night a year away', () => {
  const check = checkStep(routineOf([retinol, 'PM', onceOn(day(364))]), tonerOn(dailyFrom(MONDAY)), MONDAY);
  expect(check.blocks).toMatchObject([{ firstDate: day(364) }]);
});

test('what is already on the skin still blocks after it leaves the plan', () => {
  let routine = setTick(
    routineOf([retinol, 'PM']),
    { productId: retinol.id, slot: 'PM', date: MONDAY },
    true,
  );
  routine = removeStep(routine, { product: retinol, slot: 'PM', schedule: dailyFrom(MONDAY) }, MONDAY);
  expect(checkStep(routine, tonerOn(onceOn(MONDAY)), MONDAY).blocks).toHaveLength(1);
});

test('the nearest free slot is another night, never a past one, and then the morning', () => {
  const nearest = (routine, placement, today = MONDAY) => checkStep(routine, placement, today).nearestFree;
  const early = routineOf([retinol, 'PM', weeklyFrom(MONDAY, [1, 2, 3])]);
  expect(nearest(early, tonerOn(onceOn(day(1))))).toEqual(tonerOn(onceOn(MONDAY)));
  expect(nearest(early, tonerOn(onceOn(day(1))), day(1))).toEqual(tonerOn(onceOn(day(4))));
  expect(nearest(early, tonerOn(weeklyFrom(MONDAY, [3, 6]))).schedule.weekdays).toEqual([4, 6]);
  expect(nearest(routineOf([retinol, 'PM']), tonerOn(onceOn(MONDAY))).slot).toBe('AM');
  expect(nearest(routineOf([toner, 'PM']), { ...tonerOn(onceOn(MONDAY)), product: retinol })).toBeNull();
});

test('a block that an edit causes is flagged until it is resolved', () => {
  const edited = withProduct(
    routineOf([retinol, 'PM', MONDAYS], [cream, 'PM']),
    product('Cream', 'moisturiser', ['aha']),
  );
  const [flag, ...others] = routineFlags(edited, day(1));
  expect([flag.firstDate, others]).toEqual([day(7), []]);
  const accepted = overrideBlock(edited, flag, null);
  expect(routineFlags(accepted, day(1))).toEqual([]);
  expect(routineFlags(withdrawOverride(accepted, flag, day(7)), day(1))).toEqual([flag]);
});

test('a flagged block moves the acid to the nearest free night, and never a prescription', () => {
  const flagged = (first, edit) =>
    withProduct(
      routineOf([first, 'PM', MONDAYS], [cream, 'PM', MONDAYS]),
      product('Cream', 'moisturiser', edit),
    );
  const moved = (routine) => moveToFreeSlot(routine, routineFlags(routine, MONDAY)[0], MONDAY);
  for (const { routine, to } of [moved(flagged(retinol, ['aha'])), moved(flagged(tretinoin, ['retinoid']))]) {
    expect(to).toMatchObject({ product: { id: cream.id }, slot: 'PM' });
    expect([weekOf(routine, cream, day(7)), routineFlags(routine, MONDAY)]).toEqual([[1], []]);
  }
});

test('moving any flagged block to a free slot clears it, and raises no other', () => {
  const weekdays = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });
  const schedule = fc.oneof(
    fc.nat(13).map((offset) => onceOn(day(offset))),
    weekdays.map((days) => weeklyFrom(MONDAY, days)),
  );
  const edit = fc.subarray(['aha', 'retinoid', 'benzoylPeroxide'], { minLength: 1, maxLength: 1 });
  let moves = 0;
  fc.assert(
    fc.property(schedule, schedule, edit, (nights, creamNights, classes) => {
      const planned = routineOf([retinol, 'PM', nights], [cream, 'PM', creamNights]);
      const routine = withProduct(planned, product('Cream', 'moisturiser', classes));
      const [flag] = routineFlags(routine, MONDAY);
      const moved = flag && moveToFreeSlot(routine, flag, MONDAY);
      if (!moved) return;
      moves++;
      expect(routineFlags(moved.routine, MONDAY)).toEqual([]);
    }),
    { seed: 7, numRuns: 300 },
  );
  expect(moves).toBeGreaterThan(50);
});
