import type { Job } from '../services';

/** An hourly job that deletes the rows of these tables whose `expires_at` has passed. */
export const expiryJob = (name: string, tables: string[]): Job => ({
  queue: { name },
  everyMinutes: 60,
  async run(_, { db }) {
    for (const table of tables) await db(table).where('expires_at', '<=', db.fn.now()).delete();
  },
});
