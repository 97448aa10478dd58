const numbers = new Intl.NumberFormat('en');
const moments = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeStyle: 'short' });
const days = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });

export const count = (number: number): string => numbers.format(number);

/** An instant, in the curator's time zone. */
export const formatMoment = (iso: string): string => moments.format(new Date(iso));

/** A calendar date, which has no time zone. */
export const formatDay = (day: string): string => days.format(new Date(day));
