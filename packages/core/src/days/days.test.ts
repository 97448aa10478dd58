import fc from 'fast-check';
import * as v from 'valibot';
import { afterEach, expect, test, vi } from 'vitest';
import { addDays, addMonths, daySchema, daysBetween, localDate, localDay, startOfWeek, weekdayName } from '.';

afterEach(() => vi.unstubAllEnvs());

test('adding days crosses months, years and leap days', () => {
  expect(addDays('2027-12-31', 1)).toBe('2028-01-01');
  expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
  expect(daysBetween('2027-11-08', '2027-11-06')).toBe(-2);
});

test('adding months stops at the end of a shorter month', () => {
  expect(addMonths('2027-08-31', 6)).toBe('2028-02-29');
  expect(addMonths('2027-01-15', 12)).toBe('2028-01-15');
});

test('weeks begin on Monday', () => {
  expect(weekdayName('2027-01-10')).toBe('Sunday');
  expect(startOfWeek('2027-01-10')).toBe('2027-01-04');
});

test('a date that does not exist is refused', () => {
  expect(v.is(daySchema, '2027-02-29')).toBe(false);
  expect(v.is(daySchema, '2028-02-29')).toBe(true);
});

test('a day survives the trip through a local time in any zone', () => {
  const zone = fc.constantFrom(
    'America/Santiago',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
    'Europe/London',
  );
  fc.assert(
    fc.property(zone, fc.integer({ min: 0, max: 3000 }), (timeZone, offset) => {
      vi.stubEnv('TZ', timeZone);
      const day = addDays('2026-01-01', offset);
      expect(localDay(localDate(day))).toBe(day);
      expect(daysBetween('2026-01-01', day)).toBe(offset);
    }),
    { seed: 1 },
  );
});
