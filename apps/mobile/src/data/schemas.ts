import * as v from 'valibot';

export const idSchema = v.pipe(v.string(), v.regex(/^[\w.-]{1,100}$/));

/** An instant in UTC, as `Date.toISOString` writes it. Instants sort as strings. */
export const instantSchema = v.pipe(v.string(), v.isoTimestamp());

export const currencySchema = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/));

export const now = (): string => new Date().toISOString();
