import fc from 'fast-check';
import { expect, test } from 'vitest';
import { reminderTimes } from '.';

const timesIn = (zone, time, now, count = 2) =>
  reminderTimes(time, new Date(now), count, zone).map(({ at }) => at.toISOString().slice(0, 16));

test('a reminder keeps its local time across a clock change', () => {
  expect(timesIn('Europe/Berlin', '21:00', '2027-10-30T12:00+02:00')).toEqual([
    '2027-10-30T19:00',
    '2027-10-31T20:00',
  ]);
});

test('a reminder missed while the phone was off does not move the later ones', () => {
  expect(timesIn('UTC', '21:00', '2027-02-10T22:10Z')).toEqual(['2027-02-11T21:00', '2027-02-12T21:00']);
});

test('a time that the spring change skips, or the autumn change repeats, comes once that day', () => {
  expect(reminderTimes('02:30', new Date('2027-03-27T12:00Z'), 2, 'Europe/Berlin')).toEqual([
    { at: new Date('2027-03-28T01:30Z'), shifted: true },
    { at: new Date('2027-03-29T00:30Z'), shifted: false },
  ]);
  expect(timesIn('Europe/Berlin', '02:30', '2027-10-30T12:00Z')).toEqual([
    '2027-10-31T00:30',
    '2027-11-01T01:30',
  ]);
});

test('a time that is none is refused', () => {
  expect(() => reminderTimes('25:00', new Date(), 1)).toThrow('HH:MM');
});

test('in every zone, each reminder is ahead, on the next date and at the chosen time', () => {
  const pad = (value) => String(value).padStart(2, '0');
  fc.assert(
    fc.property(
      fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
      fc.date({ min: new Date('2027-01-01'), max: new Date('2030-01-01'), noInvalidDate: true }),
      fc.tuple(fc.nat(23), fc.nat(59)).map((parts) => parts.map(pad).join(':')),
      (timeZone, now, time) => {
        const times = reminderTimes(time, now, 21, timeZone);
        const clock = new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'short' });
        const hours = times.map(({ at }, index) => (at - (times[index - 1]?.at ?? now)) / 3_600_000);
        expect(times).toHaveLength(21);
        expect(times.filter(({ at, shifted }) => !shifted && clock.format(at) !== time)).toEqual([]);
        expect(hours.filter((gap, index) => gap > 26 || gap <= (index === 0 ? 0 : 21))).toEqual([]);
      },
    ),
    { seed: 6, numRuns: 300 },
  );
});
