import * as v from 'valibot';
import { daysFrom, localDate, localDay } from '../days';

export const reminderTimeSchema = v.pipe(v.string(), v.isoTime('Write the time as HH:MM.'));

/**
 * The next `count` instants at which the device's clock shows `time` (HH:MM), one a day. Each is worked
 * out from its own date, since adding 24 hours drifts at a clock change.
 */
export function reminderTimes(time: string, now: Date, count: number): Date[] {
  const [hour, minute] = v.parse(reminderTimeSchema, time).split(':').map(Number);
  return daysFrom(localDay(now), count + 1)
    .map((day) => localDate(day, hour, minute))
    .filter((instant) => instant > now)
    .slice(0, count);
}
