import type { Knex } from 'knex';

/** A moment by the database's clock, which all processes share. */
export const secondsFromNow = (db: Knex, seconds: number): Knex.Raw =>
  db.raw('now() + make_interval(secs => ?)', [seconds]);
