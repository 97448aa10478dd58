import { describe, expect, test } from 'vitest';
import {
  ALL_WEEKDAYS,
  canTitrate,
  describeOutlook,
  describeTitrationStep,
  moveAside,
  offersToStay,
  pauseTitration,
  periodProgress,
  purgeStatus,
  resumeTitration,
  setTitrationCeiling,
  settleRoutine,
  skinReferral,
  startTitration,
  stayAtLevel,
  titrationLadder,
  earliestStepUp,
  acidsCrowdTitration,
  planCycle,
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

test('correcting a mistaken 5 on the same day gives the step up back', () => {
  const routine = after([...times(14, 0), 1], 14, after([...times(14, 0), 5], 14, after(times(14, 0))));
  expect(story(routine)).toEqual(['up 3 calm']);
  expect(weekOf(routine, retinol, day(14))).toHaveLength(3);
});

test('a referral holds the plan on its fourteenth day, and not on the day after', () => {
  expect(story(after([0, 5, ...times(12, 0)]))).toEqual(['hold 2 referral']);
  expect(story(after([5, ...times(13, 0)]))).toEqual(['up 3 calm']);
});

test('resuming goes back to the same weekdays, so that a pause never puts two nights together', () => {
  const routine = resumeTitration(pauseTitration(started(), day(1)), day(1));
  expect(weekOf(routine, retinol, MONDAY)).toEqual([0, 3]);
  expect(routine.titration).toMatchObject({ pauses: [], nextStepAt: day(14) });
});

describe('nights that conflicts take', () => {
  const withToner = (weekdays) => started(routineOf([toner, 'PM', weeklyFrom(MONDAY, weekdays)]));

  test('a retinoid that never got a night does not climb', () => {
    const routine = after(times(56, 0), 56, withToner(ALL_WEEKDAYS));
    expect(story(routine)).toEqual(times(4, 'hold 2 skipped'));
    expect(describeTitrationStep(routine.titration.steps[0]).reason).toContain('4 of the period’s 4 nights');
  });

  test('five nights a week are not a finished plan of seven', () => {
    expect(story(after(times(56, 0), 56, withToner([0, 3]))).at(-1)).toBe('hold 7 skipped');
  });

  test('a plan that finishes with a few nights skipped says how many', () => {
    expect(describeTitrationStep(after(times(56, 0), 56, withToner([0])).titration.steps[3])).toEqual({
      title: 'Plan complete',
      reason:
        'Irritation averaged 0 over 14 check-ins in 14 days at 7 nights a week. ' +
        'Conflicts kept the retinoid from 2 of the period’s 14 nights.',
    });
  });

  test('those that have passed still count after the obstacle has moved', () => {
    const blocked = after(times(7, 0), 7, withToner(ALL_WEEKDAYS));
    const [obstacle] = titrationObstacles(blocked, day(7));
    const moved = after([], 7, moveAside(blocked, obstacle, { productId: toner.id, to: 'off' }, day(7)));
    expect(after(times(14, 0), 14, moved).titration.steps).toMatchObject([
      { outcome: 'up', skippedNights: 2 },
    ]);
  });
});

test('the ladder dates the levels behind, and those ahead up to the ceiling', () => {
  const { titration } = setTitrationCeiling(after(times(14, 0)), 5, day(14));
  expect(titrationLadder(titration).map(({ standing, date }) => [standing, date])).toEqual([
    ['passed', MONDAY],
    ['current', day(14)],
    ['ahead', day(28)],
    ['capped', null],
  ]);
});

test.each([
  ['nothing stands in the way', [], 0, 14],
  ['calm days can still bring the average down', [4, 4, 4], 3, 14],
  ['too few days are left to check in', [], 8, 28],
  ['a referral outlasts the review', [0, 5], 2, 28],
  ['a referral ends the day before the review', [5], 1, 14],
  ['the average cannot come down in time', times(10, 3), 10, 28],
])('the earliest step up, when %s', (_, irritations, offset, expected) => {
  expect(earliestStepUp(started().titration, scores(MONDAY, irritations), day(offset))).toBe(day(expected));
});

test('acids that leave no night to recover are noticed, and planning again thins them', () => {
  const planned = started(planCycle(routineOf(), [retinol, toner], 'normal', MONDAY).routine);
  expect(acidsCrowdTitration(after(times(14, 0), 14, planned), day(14))).toBe(false);
  const crowded = after(times(28, 0), 28, planned);
  expect(acidsCrowdTitration(crowded, day(28))).toBe(true);
  const { routine } = planCycle(crowded, [retinol, toner], 'normal', day(28));
  expect(acidsCrowdTitration(routine, day(28))).toBe(false);
  expect(weekOf(routine, retinol, day(28))).toHaveLength(5);
});

test.each([
  [times(6, 1), 6, '1 more check-in before the plan can move on.'],
  [[], 7, '7 more check-ins before the plan can move on.'],
  [[], 8, 'Too few days are left for 7 check-ins, so the plan will hold at 2 nights.'],
  [times(7, 1), 7, 'On course to step up to 3 nights.'],
  [times(7, 3), 7, 'At this average the plan will hold at 2 nights.'],
  [[4], 1, 'Irritation is high, and this is the lowest level. Consider a pause.'],
])('the outlook after %j, on day %i', (irritations, offset, expected) => {
  expect(describeOutlook(periodProgress(started().titration, scores(MONDAY, irritations), day(offset)))).toBe(
    expected,
  );
});

test('five nights are never four in a row', () => {
  const nights = weekOf(after(times(28, 0)), retinol, day(28));
  const [first, second] = ALL_WEEKDAYS.filter((night) => !nights.includes(night));
  expect([3, 4]).toContain(second - first);
});
