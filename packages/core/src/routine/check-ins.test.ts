import { afterEach, expect, test, vi } from 'vitest';
import { localDay } from '../days';
import { currentStreak, jarUseBy, recordCheckIn } from '.';
import { day } from './testing/fixtures';

afterEach(() => vi.unstubAllEnvs());

const DONE = { irritation: 0, breakouts: 0, dryness: 0, routineDone: true, note: '' };
const doneOn = (days) => days.reduce((checkIns, date) => recordCheckIn(checkIns, DONE, date), []);
const dayIn = (zone, instant) => {
  vi.stubEnv('TZ', zone);
  return localDay(new Date(instant));
};

test('a streak stands until the day after it ends, and a missed day starts it again', () => {
  const five = doneOn([0, 1, 2, 3, 4].map(day));
  expect([4, 5, 6].map((offset) => currentStreak(five, day(offset)))).toEqual([5, 5, 0]);
  expect(currentStreak(recordCheckIn(five, DONE, day(6)), day(6))).toBe(1);
});

test('saving today again replaces it, and an unfinished routine counts only once the day is over', () => {
  const checkIns = recordCheckIn(doneOn([0, 1, 2].map(day)), { ...DONE, routineDone: false }, day(2));
  expect([checkIns.length, currentStreak(checkIns, day(2)), currentStreak(checkIns, day(3))]).toEqual([
    3, 2, 0,
  ]);
});

test('the long day of an autumn clock change is one day', () => {
  const days = ['2027-11-06T22:00-04:00', '2027-11-07T23:30-05:00', '2027-11-08T21:00-05:00'].map((at) =>
    dayIn('America/New_York', at),
  );
  expect(days).toEqual(['2027-11-06', '2027-11-07', '2027-11-08']);
  expect(currentStreak(doneOn(days), days[2])).toBe(3);
});

test('flying west keeps the dates and the streak', () => {
  const days = [
    dayIn('Europe/London', '2027-05-03T22:00+01:00'),
    dayIn('America/Los_Angeles', '2027-05-04T22:00-07:00'),
  ];
  expect(days).toEqual(['2027-05-03', '2027-05-04']);
  expect(currentStreak(doneOn(days), days[1])).toBe(2);
});

test("the day ends at the user's midnight", () => {
  const today = dayIn('America/Chicago', '2027-01-31T22:15-06:00');
  expect([today, currentStreak(doneOn(['2027-01-30', '2027-01-31']), today)]).toEqual(['2027-01-31', 2]);
});

test('a day lived again over the date line mends the streak after it', () => {
  expect(currentStreak(doneOn([0, 2, 1].map(day)), day(2))).toBe(3);
});

test('a jar is due its months after opening, with a month of notice', () => {
  const status = (today) => jarUseBy({ openedAt: '2027-01-15', monthsAfterOpening: 6 }, today).status;
  expect(['2027-06-14', '2027-06-15', '2027-07-15', '2027-07-16'].map(status)).toEqual([
    'fresh',
    'soon',
    'soon',
    'past',
  ]);
  expect(jarUseBy({ openedAt: null, monthsAfterOpening: 6 }, '2027-01-15')).toBeNull();
});
