import ipaddr from 'ipaddr.js';
import type { Knex } from 'knex';
import type { Context } from 'koa';
import { secondsFromNow } from '../database/time';
import { HttpError } from '../http/errors';
import { hashToken } from './tokens';

const LIMITS = {
  passwordByDevice: { attempts: 10, minutes: 15 },
  passwordBySession: { attempts: 10, minutes: 15 },
  passwordByEmailAndNetwork: { attempts: 10, minutes: 15 },
  passwordByNetwork: { attempts: 200, minutes: 15 },
  passwordByEmail: { attempts: 100, minutes: 60 },
  registrationByNetwork: { attempts: 300, minutes: 60 },
  resetByNetwork: { attempts: 30, minutes: 60 },
  resetByEmail: { attempts: 3, minutes: 30 },
};

/** A limit, and whom it is counted for. */
export type Counter = [limit: keyof typeof LIMITS, ...subject: string[]];

const keyOf = (counter: Counter) => hashToken(JSON.stringify(counter));

/** The caller's address, or for IPv6 its /64, all of which one subscriber holds. */
export function networkOf({ ip }: Context): string {
  // Some proxies add the caller's port.
  const address = ip.replace(/^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2');
  return ipaddr.isValid(address) ? ipaddr.process(address).toByteArray().slice(0, 8).join('.') : address;
}

/** Counts an attempt in one atomic statement. Gives the seconds to wait, or 0 while within the limit. */
export async function countAttempt(db: Knex, counter: Counter): Promise<number> {
  const { attempts, minutes } = LIMITS[counter[0]];
  const { rows } = await db.raw<{ rows: [{ count: number; wait: number }] }>(
    `insert into throttles as t (key_hash, count, expires_at) values (?, 1, ?)
     on conflict (key_hash) do update set
       count = case when t.expires_at > now() then t.count + 1 else 1 end,
       expires_at = case when t.expires_at > now() then t.expires_at else excluded.expires_at end
     returning count, ceil(extract(epoch from expires_at - now()))::integer as wait`,
    [keyOf(counter), secondsFromNow(db, minutes * 60)],
  );
  return rows[0].count > attempts ? rows[0].wait : 0;
}

/** Counts in order and stops at the first limit passed, so a refused attempt uses up no wider one. */
export async function throttle(db: Knex, ...counters: Counter[]): Promise<void> {
  for (const counter of counters) {
    const retryAfterSeconds = await countAttempt(db, counter);
    if (retryAfterSeconds === 0) continue;
    const minutes = Math.ceil(retryAfterSeconds / 60);
    const message = `Too many attempts. Try again in ${minutes === 1 ? 'a minute' : `${minutes} minutes`}.`;
    throw new HttpError(429, 'too_many_attempts', message, { retryAfterSeconds });
  }
}

/** Takes back an attempt that succeeded. Counting first is what stops a burst of parallel guesses. */
export async function forgive(db: Knex, ...counters: Counter[]): Promise<void> {
  // Locked in one order, since two sign-ins can share several counters.
  const held = db('throttles')
    .select('key_hash')
    .whereIn('key_hash', counters.map(keyOf))
    .orderBy('key_hash')
    .forUpdate();
  await db('throttles').whereIn('key_hash', held).where('count', '>', 0).decrement('count');
}
