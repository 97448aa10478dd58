import type { Knex } from 'knex';
import type { Client } from 'pg';
import PgBoss from 'pg-boss';

interface Pool {
  acquireConnection(): Promise<Client>;
  releaseConnection(connection: Client): Promise<void>;
}

/** Lets pg-boss use knex's connections, since its own pool cannot share the embedded database's one. */
export function sqlThrough(db: Knex): PgBoss.Db {
  const pool = db.client as Pool;
  return {
    async executeSql(text, values) {
      const connection = await pool.acquireConnection();
      try {
        return await connection.query(text, values);
      } catch (error) {
        // Some of its statements open a transaction, which must not go back to the pool aborted.
        if (!db.isTransaction) await connection.query('rollback').catch(() => undefined);
        throw error;
      } finally {
        await pool.releaseConnection(connection);
      }
    },
  };
}

export const createBoss = (db: Knex): PgBoss =>
  new PgBoss({
    db: sqlThrough(db),
    schedule: false,
    maintenanceIntervalSeconds: 5,
    archiveCompletedAfterSeconds: 2 * 60 * 60,
    deleteAfterHours: 1,
  });

export const QUEUE_DEFAULTS = { expireInSeconds: 60, retryLimit: 10, retryDelay: 1, retryBackoff: true };
