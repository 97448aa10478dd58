import { afterEach, expect, test, vi } from 'vitest';
import { reminderTimes } from '.';

afterEach(() => vi.unstubAllEnvs());

function timesIn(zone, time, now, count = 2) {
  vi.stubEnv('TZ', zone);
  return reminderTimes(time, new Date(now), count).map((instant) => instant.toISOString().slice(0, 16));
}

test('a reminder keeps its local time across a clock change', () => {
  expect(timesIn('Europe/Berlin', '21:00', '2027-10-30T12:00+02:00')).toEqual([
    '2027-10-30T19:00',
    '2027-10-31T20:00',
  ]);
});

test('a reminder missed while the phone was off does not move the later ones', () => {
  expect(timesIn('UTC', '21:00', '2027-02-10T22:10Z')).toEqual(['2027-02-11T21:00', '2027-02-12T21:00']);
});

test('a time that the spring change skips still comes once that day', () => {
  expect(timesIn('Europe/Berlin', '02:30', '2027-03-27T12:00Z')).toEqual([
    '2027-03-28T01:30',
    '2027-03-29T00:30',
  ]);
});

test('a time that is none is refused', () => {
  expect(() => reminderTimes('25:00', new Date(), 1)).toThrow('HH:MM');
});
