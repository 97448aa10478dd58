import { expect, test } from 'vitest';
import {
  canTitrate,
  describeTitrationStep,
  moveAside,
  offersToStay,
  pauseTitration,
  purgeStatus,
  resumeTitration,
  setTitrationCeiling,
  settleRoutine,
  skinReferral,
  startTitration,
  stayAtLevel,
  titrationObstacles,
  weeklyFrom,
  withProduct,
} from '.';
import { day, MONDAY, retinol, routineOf, scores, times, toner, tretinoin, weekOf } from './testing/fixtures';

const started = (routine = routineOf()) => startTitration(routine, retinol, MONDAY);
const after = (irritations, days = irritations.length, routine = started()) =>
  settleRoutine(routine, scores(MONDAY, irritations), day(days)).routine;
const story = ({ titration }) =>
  titration.steps.map((step) => `${step.outcome} ${step.nightsAfter} ${step.cause}`);

test('a plan starts tonight at two evenly spaced nights, in place of a nightly repeat', () => {
  const routine = started(routineOf([retinol, 'PM']));
  expect(weekOf(routine, retinol, MONDAY)).toEqual([0, 3]);
  expect(routine.titration.nextStepAt).toBe(day(14));
});

test('calm skin goes 2, 3, 5, 7 and finishes, each period in its turn', () => {
  expect(story(after(times(13, 1)))).toEqual([]);
  const routine = after(times(56, 1), 200);
  expect(story(routine)).toEqual(['up 3 calm', 'up 5 calm', 'up 7 calm', 'complete 7 calm']);
  expect([0, 14, 28, 42, 196].map((from) => weekOf(routine, retinol, day(from)).length)).toEqual([
    2, 3, 5, 7, 7,
  ]);
});

test.each([
  ['exactly 2', times(14, 2), 'up 5 calm'],
  ['just over 2', [3, ...times(13, 2)], 'hold 3 unsettled'],
  ['exactly 3', times(14, 3), 'hold 3 unsettled'],
  ['just over 3', [4, ...times(13, 3)], 'down 2 irritated'],
  ['seven calm check-ins', times(7, 0), 'up 5 calm'],
  ['six calm check-ins', times(6, 0), 'hold 3 fewCheckIns'],
  ['one sore check-in', [4], 'down 2 irritated'],
  ['no check-in', [], 'hold 3 fewCheckIns'],
  ['one day of 5', [...times(13, 0), 5], 'hold 3 referral'],
])('a period of %s', (_, period, expected) => {
  expect(story(after([...times(14, 0), ...period], 28)).at(-1)).toBe(expected);
});

test('at two nights a step down stays and suggests a pause', () => {
  const [step] = after(times(14, 4)).titration.steps;
  expect(describeTitrationStep(step)).toEqual({
    title: 'Held at 2 nights a week',
    reason: expect.stringContaining('pause'),
  });
});

test('paused days hold no nights and do not count', () => {
  const routine = resumeTitration(pauseTitration(started(), day(7)), day(17));
  expect(weekOf(routine, retinol, day(8))).toEqual([]);
  expect(routine.titration.nextStepAt).toBe(day(24));
  const judged = after([...times(7, 1), ...times(10, 4), ...times(7, 1)], 24, routine);
  expect(judged.titration.steps).toMatchObject([{ outcome: 'up', checkIns: 14, meanIrritation: 1 }]);
});

test('a ceiling stops the climb, and a lower one takes effect at once', () => {
  const routine = after(times(28, 0), 28, setTitrationCeiling(started(), 3, MONDAY));
  expect(story(routine)).toEqual(['up 3 calm', 'hold 3 ceiling']);
  expect(weekOf(setTitrationCeiling(routine, 2, day(28)), retinol, day(28))).toHaveLength(2);
});

test('a step up after a day of 4 can be declined, which brings back the same nights', () => {
  expect(offersToStay(after(times(14, 1)).titration)).toBe(false);
  const stayed = stayAtLevel(after([4, ...times(13, 1)]), day(14));
  expect(story(stayed)).toEqual(['hold 2 stayed']);
  expect(weekOf(stayed, retinol, day(14))).toEqual([0, 3]);
});

test('irritation 5 on the day of a step up takes it back', () => {
  const routine = after([...times(14, 0), 5], 14, after(times(14, 0)));
  expect(story(routine)).toEqual(['hold 2 referral']);
  expect(weekOf(routine, retinol, day(14))).toEqual([0, 3]);
});

test('nights go where they are free, skip what is blocked, and fill in once it moves', () => {
  const routine = after(times(42, 0), 42, started(routineOf([toner, 'PM', weeklyFrom(MONDAY, [0, 3])])));
  expect(weekOf(routine, retinol, day(28))).toEqual([1, 2, 4, 5, 6]);
  expect(weekOf(routine, retinol, day(42))).toEqual([1, 2, 4, 5, 6]);
  const [obstacle] = titrationObstacles(routine, day(42));
  expect(obstacle).toMatchObject({ inTheWay: toner, firstDate: day(42) });
  const moved = after(
    times(42, 0),
    42,
    moveAside(routine, obstacle, { productId: toner.id, to: 'otherSlot' }, day(42)),
  );
  expect(weekOf(moved, retinol, day(42))).toHaveLength(7);
  expect(weekOf(moved, toner, day(42), 'AM')).toEqual([0, 3]);
  expect(titrationObstacles(moved, day(42))).toEqual([]);
});

test('a prescription retinoid gets no plan, and ends one', () => {
  expect(canTitrate(tretinoin)).toBe(false);
  expect(() => startTitration(routineOf(), tretinoin, MONDAY)).toThrow('Follow your prescriber');
  expect(after([], 1, withProduct(started(), { ...retinol, traits: tretinoin.traits })).titration).toBeNull();
});

test('the purge window is 42 days', () => {
  expect([41, 42].map((offset) => purgeStatus([], { startedAt: MONDAY }, day(offset)))).toEqual([
    'inWindow',
    'windowOver',
  ]);
});

test('irritation 5 refers at once and for 14 days, with or without a plan', () => {
  const checkIns = scores(MONDAY, [5]);
  expect([-1, 0, 13, 14].map((offset) => skinReferral(checkIns, null, day(offset)) !== null)).toEqual([
    false,
    true,
    true,
    false,
  ]);
  expect(purgeStatus(checkIns, { startedAt: MONDAY }, MONDAY)).toBe('referral');
});

test('breakouts refer on the fifth day in a row outside the window', () => {
  const checkIns = scores(day(38), times(9, 0), 4);
  const status = (list, offset) => purgeStatus(list, { startedAt: MONDAY }, day(offset));
  expect([status(checkIns, 45), status(checkIns, 46)]).toEqual(['windowOver', 'referral']);
  expect(
    status(
      checkIns.filter(({ date }) => date !== day(44)),
      46,
    ),
  ).toBe('windowOver');
});
