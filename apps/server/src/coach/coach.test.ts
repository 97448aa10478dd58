import { COACH_LIMITS, EMPTY_COACH_CONTEXT } from '@skingrade/core';
import { describe, expect, it, onTestFinished } from 'vitest';
import { revokePlan } from '../billing/plans';
import { createTestDatabase } from '../testing/databases';
import { startTestServer, useTestServer } from '../testing/harness';
import { visitor } from '../testing/visitor';
import { consult } from './consult';
import { cannedModel } from './model';

const server = useTestServer();
const CAP = COACH_LIMITS.messagesPerDay;
const QUESTION = { message: 'What does niacinamide do?' };
const RED_FLAG = { message: 'My chin is bleeding' };

async function caller(role = 'premium') {
  const user = await server.signIn(role);
  const { db } = server.services;
  return {
    ...user,
    ask: (body) => visitor(server.url, user.headers)('/api/coach', body),
    hasUsed: (messages, daysAgo = 0) =>
      db.raw(`insert into coach_usage values (?, (now() at time zone 'utc')::date - ?::integer, ?)`, [
        user.id,
        daysAgo,
        messages,
      ]),
    askModel: (model) => consult(db, model, user.id, { ...QUESTION, context: EMPTY_COACH_CONTEXT }),
  };
}

it('asks for an account, then for a plan, before it reads even a red flag', async () => {
  expect((await visitor(server.url)('/api/coach', RED_FLAG)).status).toBe(401);
  expect((await (await caller('free')).ask(RED_FLAG)).status).toBe(402);
});

it('reads the plan afresh for each message', async () => {
  const user = await caller();
  expect((await user.ask(QUESTION)).body).toMatchObject({ kind: 'answer', remaining: CAP - 1 });
  await revokePlan(server.services.db, user.id);
  expect((await user.ask(QUESTION)).status).toBe(402);
});

it('refuses an empty or overlong message, and does not count it', async () => {
  const user = await caller();
  for (const message of [' \n', 'x'.repeat(COACH_LIMITS.messageLength + 1)]) {
    expect((await user.ask({ message })).body.error.fields).toHaveProperty('message');
  }
  expect((await user.ask(QUESTION)).body.remaining).toBe(CAP - 1);
});

it.each([
  [null],
  ['oily skin'],
  [[1, 2]],
  [{ shelf: 'retinol', routine: { am: [] }, checkIns: [{ irritation: 9 }], skinType: 'Greasy' }],
  [{ shelf: [{ name: 'Serum', traits: 7, grade: 'A' }], days: [{ PM: ['gone'] }], titration: {} }],
])('answers in spite of the context %j', async (context) => {
  const { status, body } = await (await caller()).ask({ ...QUESTION, context });
  expect([status, body.kind]).toEqual([200, 'answer']);
});

it('stores and logs neither message nor context', async () => {
  const user = await caller();
  await user.ask({ message: 'Is bakuchiol any good?', context: { shelf: [{ name: 'Moonlit Drops' }] } });
  expect(server.logs.join()).not.toMatch(/bakuchiol|moonlit/i);
  const rows = await server.services.db('coach_usage').where({ account_id: user.id });
  expect(rows).toEqual([{ account_id: user.id, day: expect.anything(), messages: 1 }]);
});

describe('the daily cap', () => {
  it('stops the message after the last, but never a referral', async () => {
    const user = await caller();
    await user.hasUsed(CAP - 1);
    expect((await user.ask(RED_FLAG)).body.kind).toBe('referral');
    expect((await user.ask(QUESTION)).body.remaining).toBe(0);
    const refused = await user.ask(QUESTION);
    expect([refused.status, refused.body.error.code]).toEqual([429, 'daily_cap']);
    expect(Number(refused.headers.get('Retry-After'))).toBeGreaterThan(0);
    expect((await user.ask(RED_FLAG)).body.kind).toBe('referral');
  });

  it('starts again with each UTC day', async () => {
    const user = await caller();
    await user.hasUsed(CAP, 1);
    expect((await user.ask(QUESTION)).body.remaining).toBe(CAP - 1);
  });

  it('is not reset by a request from just before midnight', async () => {
    const user = await caller();
    await user.hasUsed(CAP, -1);
    expect((await user.ask(QUESTION)).status).toBe(429);
  });

  it('does not count a call that failed', async () => {
    const user = await caller();
    await expect(user.askModel({ reply: () => Promise.reject(new Error('down')) })).rejects.toThrow('down');
    expect((await user.askModel(cannedModel())).remaining).toBe(CAP - 1);
  });

  // Embedded Postgres serves one server. On real Postgres three share the database.
  it('holds under concurrent requests to every server on the database', async () => {
    const { location: database, drop } = await createTestDatabase();
    const servers = await Promise.all(
      Array.from({ length: 'url' in database ? 3 : 1 }, () => startTestServer({ database })),
    );
    onTestFinished(() => Promise.all(servers.map(({ stop }) => stop())).then(drop));
    const { headers } = await servers[0].signIn('premium');
    const replies = await Promise.all(
      Array.from({ length: 120 }, (_, index) =>
        visitor(servers[index % servers.length].url, headers)('/api/coach', QUESTION),
      ),
    );
    const remaining = replies.filter(({ status }) => status === 200).map(({ body }) => body.remaining);
    expect(remaining.sort((a, b) => a - b)).toEqual(Array.from({ length: CAP }, (_, index) => index));
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(120 - CAP);
  });
});

describe('the last check, whichever model wrote the reply', () => {
  it.each([
    'That sounds like rosacea.',
    'You have perioral Dermatitis, I think.',
    'It is probably infected.',
    'You are probably allergic to it.',
    'Use tretinoin. Start with 0.025%.',
    'Go for Retin-A 0,05 at first.',
    'Take 100mg with food.',
    'Apply hydroquinone twice a day.',
    'Differin comes in 0.3 per cent.',
    'Ask for azelaic acid at 15%.',
    'Try AcneFree tonight.',
    'Use Tretinoin0.05% tonight.',
    'Start tret at .025 and see.',
    'That looks like an allergic reaction.',
  ])('withholds "%s"', async (text) => {
    expect(await (await caller()).askModel(cannedModel(text))).toMatchObject({ topic: 'withheld' });
  });

  it.each(['Retinol works from 0.1%.', 'Use tretinoin as your prescriber told you. Wear sunscreen daily.'])(
    'passes "%s"',
    async (text) => expect((await (await caller()).askModel(cannedModel(text))).text).toBe(text),
  );
});
