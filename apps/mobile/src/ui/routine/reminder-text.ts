/** It can show on a locked screen or in a shared calendar, so it names no product and no score. */
export const REMINDER_TEXT = {
  title: 'Time for your skin check-in',
  body: 'Tick off your routine and rate how your skin feels today.',
};

/** A time of day (HH:MM) as a date in UTC, where no zone or clock change can shift it. */
export const clockAt = (time: string): Date => new Date(`2000-01-01T${time}:00Z`);

export const formatTime = (time: string): string =>
  clockAt(time).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' });
