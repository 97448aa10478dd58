import { setImmediate as settle } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { MAX_WAITING, turnsByNetwork } from './turns';

function crowd(count) {
  const inTurn = turnsByNetwork({ database: { url: '', poolSize: 4 } });
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const work = vi.fn(() => held);
  const callers = Array.from({ length: count }, () => ({ ip: '192.0.2.1', writable: true }));
  const replies = Promise.allSettled(callers.map((ctx) => inTurn(ctx, work)));
  return { inTurn, work, callers, finish: () => (release('found'), replies) };
}

it('keeps a busy network to half the pool, answers all of it, and lets others pass', async () => {
  const { inTurn, work, finish } = crowd(50);
  await settle();
  expect(work).toHaveBeenCalledTimes(2);
  expect(await inTurn({ ip: '192.0.2.2', writable: true }, () => 'at once')).toBe('at once');
  expect((await finish()).map(({ value }) => value)).toEqual(Array(50).fill('found'));
});

it('does no work for a caller who has left', async () => {
  const { work, callers, finish } = crowd(4);
  await settle();
  callers[2].writable = false;
  await finish();
  expect(work).toHaveBeenCalledTimes(3);
});

it('refuses a network whose line is full, until it has cleared', async () => {
  const { inTurn, callers, finish } = crowd(2 + MAX_WAITING);
  await expect(inTurn(callers[0], () => 'found')).rejects.toMatchObject({ status: 429 });
  await finish();
  expect(await inTurn(callers[0], () => 'found')).toBe('found');
});
