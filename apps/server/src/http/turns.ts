import { Semaphore } from 'es-toolkit';
import type { Context } from 'koa';
import { networkOf } from '../accounts/throttle';
import type { Config } from '../config';
import { HttpError } from './errors';

export const MAX_WAITING = 1000;

/**
 * Gives one network half of the database connections for its costly requests, and makes the rest of them wait.
 * Unlike a rate, this needs no guess at how many shoppers share an address.
 */
export function turnsByNetwork({ database }: Pick<Config, 'database'>) {
  const atOnce = 'poolSize' in database ? Math.floor(database.poolSize / 2) : 1;
  const lines = new Map<string, { turns: Semaphore; length: number }>();

  return async <T>(ctx: Context, work: () => Promise<T> | T): Promise<T> => {
    const network = networkOf(ctx);
    const line = lines.get(network) ?? { turns: new Semaphore(atOnce), length: 0 };
    if (line.length >= atOnce + MAX_WAITING) {
      const message = 'Too many requests from your network. Try again.';
      throw new HttpError(429, 'too_many_requests', message, { retryAfterSeconds: 1 });
    }
    lines.set(network, line);
    line.length++;
    await line.turns.acquire();
    try {
      if (!ctx.writable) throw new HttpError(408, 'gave_up', 'The caller left while the request waited.');
      return await work();
    } finally {
      line.turns.release();
      if (--line.length === 0) lines.delete(network);
    }
  };
}
