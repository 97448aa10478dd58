import { addDays, daysFrom, weekday, WEEKDAY_NAMES, type Day } from '../days';
import { listOf } from '../grade/words';
import type { Schedule } from './schema';

export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export const onceOn = (day: Day): Schedule => ({ from: day, until: day, weekdays: [weekday(day)] });

export const weeklyFrom = (from: Day, weekdays: readonly number[]): Schedule => ({
  from,
  until: null,
  weekdays: ALL_WEEKDAYS.filter((day) => weekdays.includes(day)),
});

export const dailyFrom = (from: Day, until: Day | null = null): Schedule => ({
  from,
  until,
  weekdays: ALL_WEEKDAYS,
});

export const coversDay = ({ from, until, weekdays }: Schedule, day: Day): boolean =>
  from <= day && (until === null || day <= until) && weekdays.includes(weekday(day));

/** The same days, beginning on the first of them; null when there are none. */
function tightened<T extends Schedule>(schedule: T): T | null {
  const { from, until, weekdays } = schedule;
  if (weekdays.length === 0 || (until !== null && until < from)) return null;
  const start = weekday(from);
  const wait = Math.min(...weekdays.map((day) => (day - start + 7) % 7));
  const first = wait === 0 ? from : addDays(from, wait);
  return until !== null && until < first ? null : { ...schedule, from: first };
}

/** The days of `a` that are also in `b`. Its `from` is the first of them. */
export function intersect<T extends Schedule>(a: T, b: Schedule): T | null {
  return tightened({
    ...a,
    from: a.from > b.from ? a.from : b.from,
    until: a.until === null || (b.until !== null && b.until < a.until) ? b.until : a.until,
    weekdays: a.weekdays.filter((day) => b.weekdays.includes(day)),
  });
}

function subtractOne<T extends Schedule>(a: T, b: Schedule): T[] {
  const shared = intersect(a, b);
  if (!shared) return [a];
  const pieces = [
    { ...a, until: addDays(shared.from, -1) },
    { ...shared, weekdays: a.weekdays.filter((day) => !b.weekdays.includes(day)) },
    ...(shared.until === null ? [] : [{ ...a, from: addDays(shared.until, 1) }]),
  ];
  return pieces.flatMap((piece) => tightened(piece) ?? []);
}

/** The days of `schedule` that are in none of `others`. */
export function subtract<T extends Schedule>(schedule: T, others: readonly Schedule[]): T[] {
  const whole = tightened(schedule);
  return others.reduce(
    (left, other) => left.flatMap((piece) => subtractOne(piece, other)),
    whole ? [whole] : [],
  );
}

/** The parts of `schedules` that fall within `window`. */
export const within = <T extends Schedule>(schedules: readonly T[], window: Schedule): T[] =>
  schedules.flatMap((schedule) => intersect(schedule, window) ?? []);

export const shifted = ({ from, until, weekdays }: Schedule, days: number): Schedule => ({
  from: addDays(from, days),
  until: until && addDays(until, days),
  weekdays: ALL_WEEKDAYS.filter((day) => weekdays.includes((((day - days) % 7) + 7) % 7)),
});

/** The weekdays on which any of them goes on without end. */
export const standingWeekdays = (schedules: readonly Schedule[]): number[] =>
  ALL_WEEKDAYS.filter((day) =>
    schedules.some(({ until, weekdays }) => until === null && weekdays.includes(day)),
  );

/** Packs single days, in order, into as few schedules as their weekly rhythm allows. */
export function schedulesOf(days: readonly Day[]): Schedule[] {
  const [from] = days;
  if (from === undefined) return [];
  const firstWeek = daysFrom(from, 7).filter((day) => days.includes(day));
  const pattern = weeklyFrom(from, firstWeek.map(weekday));
  let until = from;
  let taken = 1;
  while (
    days[taken] !== undefined &&
    days[taken] === intersect(pattern, dailyFrom(addDays(until, 1)))?.from
  ) {
    until = days[taken++] ?? until;
  }
  return [{ ...pattern, until }, ...schedulesOf(days.slice(taken))];
}

/** "every day", "Mondays", "Mon, Thu and Sat". */
export function describeWeekdays(weekdays: readonly number[]): string {
  if (weekdays.length === 7) return 'every day';
  const names = WEEKDAY_NAMES.filter((_, day) => weekdays.includes(day));
  if (names.length === 1) return `${names.join()}s`;
  return listOf(names.map((name) => name.slice(0, 3)));
}

const gaps = (weekdays: readonly number[]) =>
  weekdays.map((day, index) => (weekdays[index + 1] ?? (weekdays[0] ?? 0) + 7) - day);

/** Lowest when the nights are evenly spaced round the week. */
export const unevenness = (weekdays: readonly number[]): number =>
  gaps(weekdays).reduce((sum, gap) => sum + gap * gap, 0);

const WEEK_PATTERNS = Array.from({ length: 128 }, (_, bits) =>
  ALL_WEEKDAYS.filter((day) => bits & (1 << day)),
);

/** The `count` weekdays whose costs are lowest, an earlier cost outweighing all later ones. */
export function bestWeekdays(count: number, costs: (weekdays: number[]) => number[]): number[] {
  const ranked = WEEK_PATTERNS.filter((weekdays) => weekdays.length === count)
    .map((weekdays) => ({ weekdays, costs: costs(weekdays) }))
    .sort((a, b) => a.costs.map((cost, index) => cost - (b.costs[index] ?? 0)).find((gap) => gap !== 0) ?? 0);
  return ranked[0]?.weekdays ?? [];
}

export const countShared = (a: readonly number[], b: readonly number[]): number =>
  a.filter((day) => b.includes(day)).length;
