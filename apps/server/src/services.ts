import type { Knex } from 'knex';
import type PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Config } from './config';

/** What handlers and jobs work with. There is one for each running server or command. */
export interface Services {
  config: Config;
  /** Embedded Postgres has one connection: inside a transaction, a query on `db` waits for ever. */
  db: Knex;
  jobs: Jobs;
  log: Logger;
  /** Sends a fault to the log and to Sentry, without the text that it may quote. */
  report: (error: unknown, where: string) => void;
  /** Writes a line for the person at the terminal. */
  print: (line: string) => void;
}

export interface Job<Data extends object = object> {
  /** Its pg-boss queue. A run that outlasts `expireInSeconds` (60 by default) counts as crashed. */
  queue: PgBoss.Queue;
  /** Runs by itself at this interval, in one process. */
  everyMinutes?: number;
  /** May run more than once for the same data, after a crash or a failure. */
  run(data: Data, services: Services): Promise<void>;
}

export interface SendOptions extends Pick<PgBoss.SendOptions, 'singletonKey' | 'startAfter'> {
  /** The job then exists only if this transaction commits. */
  trx?: Knex.Transaction;
}

export interface Jobs {
  send<Data extends object>(job: Job<Data>, data: Data, options?: SendOptions): Promise<void>;
  /** Runs due jobs in this process until none is left, and rejects with the first failure. */
  drain(): Promise<void>;
}
