import fc from 'fast-check';
import { expect, test } from 'vitest';
import { daysFrom } from '../days';
import {
  ALL_WEEKDAYS,
  coversDay,
  describeWeekdays,
  intersect,
  schedulesOf,
  shifted,
  subtract,
} from './schedule';
import { day, MONDAY } from './testing/fixtures';

const DAYS = daysFrom(MONDAY, 70);
const anyDay = fc.integer({ min: 0, max: 50 }).map(day);
const schedule = fc.record({ from: anyDay, until: fc.option(anyDay), weekdays: fc.subarray(ALL_WEEKDAYS) });
const daysOf = (schedules) =>
  DAYS.flatMap((date) => schedules.filter((one) => coversDay(one, date)).map(() => date));

test('intersecting, subtracting and shifting agree with doing it day by day', () => {
  fc.assert(
    fc.property(schedule, schedule, (a, b) => {
      const shared = intersect(a, b);
      const both = daysOf([a]).filter((date) => coversDay(b, date));
      expect(daysOf(shared ? [shared] : [])).toEqual(both);
      expect(shared?.from).toBe(both[0]);
      expect(daysOf(subtract(a, [b]))).toEqual(daysOf([a]).filter((date) => !coversDay(b, date)));
      expect(DAYS.map((_, offset) => coversDay(shifted(a, -1), day(offset - 1)))).toEqual(
        DAYS.map((date) => coversDay(a, date)),
      );
    }),
    { seed: 1, numRuns: 400 },
  );
});

test('single days pack into schedules that cover just those days', () => {
  fc.assert(
    fc.property(fc.subarray(DAYS), (days) => {
      expect(daysOf(schedulesOf(days))).toEqual(days);
    }),
    { seed: 2 },
  );
  expect(schedulesOf(DAYS)).toHaveLength(1);
});

test('weekdays read as words', () => {
  expect([[0], [0, 3, 5], ALL_WEEKDAYS].map(describeWeekdays)).toEqual([
    'Mondays',
    'Mon, Thu and Sat',
    'every day',
  ]);
});
