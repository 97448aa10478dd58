import * as v from 'valibot';

/**
 * A local calendar date, `YYYY-MM-DD`. It is read from the clock once and never recomputed, so clock
 * changes and travel cannot move it. Days compare and sort as strings.
 */
export type Day = string;

const MS_PER_DAY = 86_400_000;

/** Days since 1 January 1970. */
export const dayNumber = (day: Day): number =>
  Date.UTC(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10))) / MS_PER_DAY;

const pad = (value: number, width = 2): string => String(value).padStart(width, '0');
const format = (year: number, monthIndex: number, date: number): Day =>
  `${pad(year, 4)}-${pad(monthIndex + 1)}-${pad(date)}`;

function fromNumber(days: number): Day {
  const date = new Date(days * MS_PER_DAY);
  return format(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate());
}

export const daySchema = v.pipe(
  v.string(),
  v.isoDate('Write the date as YYYY-MM-DD.'),
  v.check((day) => fromNumber(dayNumber(day)) === day, 'That date does not exist.'),
);

/** The date on the device's own calendar at that instant. */
export const localDay = (date: Date): Day => format(date.getFullYear(), date.getMonth(), date.getDate());

/** The instant at which the device's clock shows that time on that day. Noon suits display and pickers. */
export const localDate = (day: Day, hour = 12, minute = 0): Date =>
  new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10)), hour, minute);

export const addDays = (day: Day, count: number): Day => fromNumber(dayNumber(day) + count);

/** Negative when `to` is the earlier day. */
export const daysBetween = (from: Day, to: Day): number => dayNumber(to) - dayNumber(from);

/** The same date of a later month, or that month's last day where it has no such date. */
export function addMonths(day: Day, count: number): Day {
  const year = Number(day.slice(0, 4));
  const monthIndex = Number(day.slice(5, 7)) - 1 + count;
  const sameDate = Date.UTC(year, monthIndex, Number(day.slice(8, 10)));
  return fromNumber(Math.min(sameDate, Date.UTC(year, monthIndex + 1, 0)) / MS_PER_DAY);
}

/** `count` days in a row, beginning with `first`. */
export const daysFrom = (first: Day, count: number): Day[] =>
  Array.from({ length: count }, (_, offset) => addDays(first, offset));

export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
] as const;

/** 0 for Monday to 6 for Sunday. */
export const weekday = (day: Day): number => (((dayNumber(day) + 3) % 7) + 7) % 7;

export const weekdayName = (day: Day): string => WEEKDAY_NAMES[weekday(day)] ?? '';

/** The Monday on or before that day. */
export const startOfWeek = (day: Day): Day => addDays(day, -weekday(day));
