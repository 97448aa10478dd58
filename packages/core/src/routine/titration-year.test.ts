import fc from 'fast-check';
import { expect, test } from 'vitest';
import { currentStreak, recordCheckIn, settleRoutine, startTitration } from '.';
import { day, MONDAY, retinol, routineOf, weekOf } from './testing/fixtures';

const YEAR = 364;

/** A fortnight of one mood, with some days missed. */
const fortnight = fc
  .record({ mood: fc.constantFrom(0, 1, 1, 2, 3, 4), missed: fc.constantFrom(2, 8, 8) })
  .chain(({ mood, missed }) =>
    fc.array(
      fc.option(
        fc.record({
          irritation: fc.oneof(
            { weight: 40, arbitrary: fc.constantFrom(mood, mood, Math.max(0, mood - 1)) },
            fc.nat(5),
          ),
          breakouts: fc.constantFrom(...(mood === 2 ? [4] : [0, 4])),
          routineDone: fc.constantFrom(true, true, true, true, false),
        }),
        { freq: missed },
      ),
      { minLength: 14, maxLength: 14 },
    ),
  );
const year = fc.array(fortnight, { minLength: YEAR / 14, maxLength: YEAR / 14 }).map((all) => all.flat());

/** The level from each review on, worked out on day numbers with none of the product's code. */
function modelLevels(days) {
  const ladder = [2, 3, 5, 7];
  const raises = (at) =>
    days[at]?.irritation === 5 ||
    (at - 4 >= 42 && [0, 1, 2, 3, 4].every((back) => days[at - back]?.breakouts >= 4));
  const levels = [];
  let rung = 0;
  for (let review = 14; review <= YEAR; review += 14) {
    const scores = days.slice(review - 14, review).flatMap((one) => one?.irritation ?? []);
    const sum = scores.reduce((total, score) => total + score, 0);
    const mayMoveOn =
      scores.length >= 7 && !Array.from({ length: 14 }, (_, back) => review - back).some(raises);
    if (sum > 3 * scores.length) rung = Math.max(0, rung - 1);
    else if (mayMoveOn && rung === 3) return [...levels, 'complete'];
    else if (mayMoveOn && sum <= 2 * scores.length) rung++;
    levels.push(ladder[rung]);
  }
  return levels;
}

test('a year of check-ins gives the model’s levels and streaks, opened daily or once at the end', () => {
  const outcomes = new Set();
  fc.assert(
    fc.property(year, (days) => {
      const started = startTitration(routineOf(), retinol, MONDAY);
      const checkIns = [];
      let routine = started;
      let streak = 0;
      const streaks = { shown: [], modelled: [] };
      days.forEach((form, offset) => {
        const today = day(offset);
        routine = settleRoutine(routine, checkIns.slice(-40), today).routine;
        if (form) checkIns.push(recordCheckIn(checkIns.slice(-1), form, today).at(-1));
        routine = settleRoutine(routine, checkIns.slice(-40), today).routine;
        streaks.shown.push(currentStreak(checkIns.slice(-2), today));
        streaks.modelled.push(form?.routineDone ? streak + 1 : streak);
        streak = form?.routineDone ? streak + 1 : 0;
      });
      expect(streaks.shown).toEqual(streaks.modelled);

      const daily = settleRoutine(routine, checkIns, day(YEAR)).routine;
      const once = settleRoutine(started, checkIns, day(YEAR)).routine;
      const { steps } = once.titration;
      expect(steps.map((step) => (step.outcome === 'complete' ? step.outcome : step.nightsAfter))).toEqual(
        modelLevels(days),
      );
      expect(daily.titration.steps).toEqual(steps);
      expect(settleRoutine(once, checkIns, day(YEAR))).toEqual({ routine: once, steps: [] });
      for (const { date, nightsAfter, outcome } of steps) {
        expect(weekOf(once, retinol, date)).toHaveLength(nightsAfter);
        expect(weekOf(daily, retinol, date)).toEqual(weekOf(once, retinol, date));
        outcomes.add(outcome);
      }
    }),
    { seed: 6, numRuns: 60, endOnFailure: true },
  );
  expect([...outcomes].sort()).toEqual(['complete', 'down', 'hold', 'up']);
});
