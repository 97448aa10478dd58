import * as v from 'valibot';

export const reminderTimeSchema = v.pipe(v.string(), v.isoTime('Write the time as HH:MM.'));

const DAY_MS = 86_400_000;

/**
 * What a clock in that zone shows at an instant, to the minute and written as if it were UTC. `Date` cannot
 * be asked: on Hermes it keeps the zone in which the app was started.
 */
function clockIn(timeZone: string | undefined): (instant: number) => number {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  return (instant) => {
    const [month = 0, day, year = 0, hour = 0, minute] = format.format(instant).split(/\D+/).map(Number);
    return Date.UTC(year, month - 1, day, hour % 24, minute);
  };
}

export interface ReminderTime {
  at: Date;
  /** The spring change skips the time on that day, so the reminder comes as much later by the clock. */
  shifted: boolean;
}

/**
 * The next `count` instants at which a clock in the zone shows `time` (HH:MM), one a day. Each is worked
 * out from its own date, since adding 24 hours drifts at a clock change.
 */
export function reminderTimes(time: string, now: Date, count: number, timeZone?: string): ReminderTime[] {
  const clock = clockIn(timeZone);
  const today = new Date(clock(now.getTime())).toISOString().slice(0, 10);
  const first = Date.parse(`${today}T${v.parse(reminderTimeSchema, time)}Z`);
  const offsetAt = (instant: number) => clock(instant) - instant;
  return Array.from({ length: count + 1 }, (_, day) => {
    const wanted = first + day * DAY_MS;
    const beforeChange = wanted - offsetAt(wanted - DAY_MS);
    const exact = [beforeChange, wanted - offsetAt(wanted + DAY_MS)].find((at) => clock(at) === wanted);
    return { at: new Date(exact ?? beforeChange), shifted: exact === undefined };
  })
    .filter(({ at }) => at > now)
    .slice(0, count);
}
