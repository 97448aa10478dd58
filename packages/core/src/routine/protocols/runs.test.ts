import { expect, test } from 'vitest';
import {
  abandonRun,
  dailyFrom,
  matchProtocol,
  planCycle,
  removeStep,
  weeklyFrom,
  routineFlags,
  runDay,
  settleRoutine,
  startProtocol,
  startTitration,
} from '..';
import {
  acidWash,
  cleanser,
  cream,
  day,
  MONDAY,
  namesOn,
  product,
  retinol,
  routineOf,
  toner,
  tretinoin,
  weekOf,
} from '../testing/fixtures';

const step = (number, activeClass) => ({ day: number, slot: 'PM', activeClass, instruction: 'Apply.' });
const protocol = {
  id: 'short',
  days: 6,
  needs: [
    { activeClass: 'retinoid', optional: false },
    { activeClass: 'cleanser', optional: true },
    { activeClass: 'moisturiser', optional: false },
  ],
  steps: [
    step(1, 'retinoid'),
    step(4, 'retinoid'),
    ...[1, 2, 3, 4, 5, 6].flatMap((n) => [step(n, 'cleanser'), step(n, 'moisturiser')]),
  ],
};
const start = (routine, shelf, makeRoom = false, choices = {}) =>
  startProtocol(
    routine,
    protocol,
    { runId: 'run', matches: matchProtocol(routine, shelf, protocol, MONDAY, choices), makeRoom },
    MONDAY,
  );

test('steps match shelf products and fill the days of the run', () => {
  const { routine, missing } = start(routineOf(), [acidWash, cleanser, retinol, cream]);
  expect(namesOn(routine, MONDAY, 'PM')).toEqual(['Cleanser', 'Retinol', 'Cream']);
  expect([weekOf(routine, retinol, MONDAY), weekOf(routine, cream, MONDAY).length, missing]).toEqual([
    [0, 3],
    6,
    [],
  ]);
});

test('a prescription or an acid cleanser is not taken for a step, and what is needed is missing', () => {
  const { routine, missing } = start(routineOf(), [acidWash, tretinoin]);
  expect(routine.assignments).toEqual([]);
  expect(missing).toMatchObject([{ activeClass: 'retinoid' }, { activeClass: 'moisturiser' }]);
});

test('a retinol cream is no moisturiser, and a retinol mask or eye cream no retinoid step', () => {
  const shelf = ['moisturiser', 'mask', 'eye'].map((category) => product(category, category, ['retinoid']));
  const matches = matchProtocol(routineOf(), shelf, protocol, MONDAY);
  expect(matches.map(({ candidates }) => candidates.map(({ id }) => id))).toEqual([['moisturiser'], [], []]);
});

test('a sunscreen with vitamin C in it is neither set aside nor passed over', () => {
  const fluid = product('Fluid', 'sunscreen', ['vitaminC'], { acidVitaminC: true });
  expect(start(routineOf([fluid, 'AM']), [fluid], true).ownActives).toEqual([]);
  const [match] = matchProtocol(routineOf(), [fluid], { needs: [{ activeClass: 'sunscreen' }] }, MONDAY);
  expect(match.product).toBe(fluid);
});

test('no second retinoid is put forward beside a prescription', () => {
  const { routine } = start(routineOf([tretinoin, 'PM', weeklyFrom(MONDAY, [1])]), [retinol], true);
  expect([weekOf(routine, retinol, MONDAY), weekOf(routine, tretinoin, MONDAY)]).toEqual([[], [1]]);
});

test('a step that is removed while set aside does not come back', () => {
  const { routine } = start(routineOf([toner, 'PM']), [retinol], true);
  const removed = removeStep(routine, { product: toner, slot: 'PM', schedule: dailyFrom(MONDAY) }, MONDAY);
  expect(weekOf(abandonRun(removed, 'run', day(1)), toner, MONDAY)).toEqual([]);
});

test('a cycle planned during a run begins after it', () => {
  const { routine } = start(routineOf(), [retinol]);
  const plan = planCycle(routine, [retinol, toner], 'oily', MONDAY);
  expect(plan.from).toBe(day(6));
  expect(weekOf(plan.routine, toner, day(-1))).toEqual([]);
  expect(weekOf(plan.routine, toner, day(6))).toHaveLength(3);
});

test('an acid cleanser that the user picks gives way on retinoid nights', () => {
  const { routine } = start(routineOf(), [acidWash, retinol], false, { cleanser: acidWash.id });
  expect(weekOf(routine, acidWash, MONDAY)).toEqual([1, 2, 4, 5]);
});

test('blocked steps are skipped and reported', () => {
  const { routine, skipped, ownActives } = start(routineOf([toner, 'PM']), [retinol]);
  expect([weekOf(routine, retinol, MONDAY), routineFlags(routine, MONDAY), ownActives]).toEqual([
    [],
    [],
    [toner],
  ]);
  expect(skipped).toMatchObject([{ rule: 'retinoidWithAcid', firstDate: MONDAY }]);
});

test('abandoning removes only its own steps ahead, and gives back what made room', () => {
  const { routine } = start(routineOf([toner, 'PM'], [cream, 'PM']), [retinol, cream], true);
  expect(weekOf(routine, toner, MONDAY)).toEqual([6]);
  const abandoned = abandonRun(routine, 'run', day(2));
  expect(weekOf(abandoned, retinol, MONDAY)).toEqual([0]);
  expect(weekOf(abandoned, toner, MONDAY)).toEqual([2, 3, 4, 5, 6]);
  expect(weekOf(abandoned, cream, MONDAY)).toHaveLength(7);
});

test('a retinoid under titration keeps the nights of its plan', () => {
  const titrating = startTitration(routineOf(), retinol, day(1));
  expect(start(titrating, [retinol]).routine.assignments).toEqual(titrating.assignments);
});

test('a run finishes after its last day', () => {
  const runOn = (offset) =>
    settleRoutine(start(routineOf(), [cream]).routine, [], day(offset)).routine.runs[0];
  expect([runOn(5).state, runOn(6).state, runDay(runOn(2), day(2)), runDay(runOn(9), day(9))]).toEqual([
    'active',
    'finished',
    3,
    6,
  ]);
});
