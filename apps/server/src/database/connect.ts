import knex, { type Knex } from 'knex';
import type { Client } from 'pg';
import type { Logger } from 'pino';
import type { DatabaseLocation, EmbeddedLocation } from '../config';
import { shareAddress, sharedAddress } from './folder-lock';
import { selectRows } from './rows';

export interface Database {
  db: Knex;
  /** Runs `work` while no other process does so on this database. */
  exclusively: (work: () => Promise<void>) => Promise<void>;
  /** Lets commands use the embedded database, which this process holds. */
  share?: () => Promise<void>;
  close: () => Promise<void>;
}

/** Compiling a search costs more than running it, and a broad search's bitmap outgrows the usual 4 MB. */
const configureSession = (connection: Client, done: (error?: Error) => void) =>
  connection.query(`set jit = off; set work_mem = '32MB'`, (error) => done(error));

function createPool(url: string, size: number, waitMs: number, log: Logger): Knex {
  // Knex's own notes repeat errors that reach their callers anyway.
  const note = (message: unknown) => log.debug(message);
  return knex({
    client: 'pg',
    connection: { connectionString: url, keepAlive: true, connectionTimeoutMillis: waitMs },
    pool: { min: 1, max: size, afterCreate: configureSession },
    acquireConnectionTimeout: waitMs,
    compileSqlOnError: false,
    log: { warn: note, error: note, deprecate: note, debug: note },
  });
}

async function connectEmbedded({ dataDir, guest }: EmbeddedLocation, log: Logger): Promise<Database> {
  const shared = guest && (await sharedAddress(dataDir));
  const { url, stop } = shared
    ? { url: shared, stop: undefined }
    : await (await import('./embedded')).startEmbedded(dataDir);
  const db = createPool(url, 1, 60_000, log);
  return {
    db,
    exclusively: (work) => work(),
    share: () => shareAddress(dataDir, url),
    close: () => db.destroy().then(stop),
  };
}

async function problemWith(db: Knex): Promise<string | undefined> {
  try {
    const [facts] = await selectRows<{ encoding: string; mayCreate: boolean }>(
      db,
      `select getdatabaseencoding() as encoding, has_database_privilege(current_database(), 'create') as "mayCreate"`,
    );
    if (facts?.encoding !== 'UTF8') return "it is not in UTF-8. Create it with encoding 'UTF8'.";
    return facts.mayCreate ? undefined : 'its user may not create tables there. Make that user its owner.';
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    return message || String(code);
  }
}

export async function connect(location: DatabaseLocation, log: Logger): Promise<Database> {
  if ('dataDir' in location) return connectEmbedded(location, log);

  const db = createPool(location.url, location.poolSize, 7_000, log);
  const problem = await problemWith(db);
  if (problem) {
    await db.destroy();
    throw new Error(`Cannot use the database that DATABASE_URL names: ${problem}`);
  }
  return {
    db,
    exclusively: (work) =>
      db.transaction(async (trx) => {
        await trx.raw(`select pg_advisory_xact_lock(hashtext('skingrade start'))`);
        await work();
      }),
    close: () => db.destroy(),
  };
}
