import { COACH_LIMITS } from '@skingrade/core';
import type { Knex } from 'knex';
import type { Migration } from '../database/migrate';
import { selectRows } from '../database/rows';
import { HttpError } from '../http/errors';

export const migration: Migration = {
  name: '030-coach',
  up: (db) =>
    db.raw(`
      create table coach_usage (
        account_id uuid primary key references accounts on delete cascade,
        day date not null,
        messages integer not null
      );
    `),
};

const DAY_SECONDS = 86_400;

/**
 * Takes one of the account's messages for the UTC day, in a single statement, so that no number of requests
 * or processes can pass the cap. A request that began before midnight never turns the day back.
 */
export async function takeMessage(db: Knex, accountId: string) {
  const cap = COACH_LIMITS.messagesPerDay;
  const [taken] = await selectRows<{ day: string; messages: number }>(
    db,
    `insert into coach_usage as used values (?, (now() at time zone 'utc')::date, 1)
     on conflict (account_id) do update set
       day = greatest(used.day, excluded.day),
       messages = case when used.day < excluded.day then 1 else used.messages + 1 end
     where used.day < excluded.day or used.messages < ?
     returning day::text, messages`,
    [accountId, cap],
  );
  if (!taken) {
    const message = `You have used today’s ${cap} coach messages. They renew at midnight UTC.`;
    const retryAfterSeconds = DAY_SECONDS - (Math.floor(Date.now() / 1000) % DAY_SECONDS);
    throw new HttpError(429, 'daily_cap', message, { retryAfterSeconds });
  }
  return {
    remaining: cap - taken.messages,
    giveBack: () => db('coach_usage').where({ account_id: accountId, day: taken.day }).decrement('messages'),
  };
}
