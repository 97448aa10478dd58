import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { AppClient, Result, Session } from '@skingrade/contract';
import { until } from './until';

const WRITERS = 4;
/** Registrations from one network are limited, so most of the load is rotations. */
const ROTATIONS = 200;
const password = 'a long test password';

export async function checkSharedThrottle(clients: AppClient[]): Promise<void> {
  const body = { email: 'nobody@example.com', password };
  const guesses = await Promise.all(
    clients.flatMap((api) => Array.from({ length: 10 }, () => api.signIn({ body }))),
  );
  const checked = guesses.filter(
    (guess) => !guess.ok && 'status' in guess.failure && guess.failure.status === 401,
  );
  assert.equal(checked.length, 10, 'The processes must share one count of guesses.');
}

/** Registers accounts and rotates their tokens, each call on either process, until `finish`. */
export function startLoad(clients: AppClient[]) {
  const latest = new Map<string, Session>();
  const counts = { acknowledged: 0, unanswered: 0, refused: 0 };
  const finishing = new AbortController();
  const running = () => !finishing.signal.aborted;
  let turn = 0;

  async function write(call: (api: AppClient) => Promise<Result<Session>>): Promise<Session | undefined> {
    const api = clients[turn++ % clients.length];
    assert(api);
    const result = await call(api);
    if (!result.ok) {
      counts[result.failure.kind === 'refused' ? 'refused' : 'unanswered']++;
      return sleep(10, undefined);
    }
    counts.acknowledged++;
    latest.set(result.value.account.id, result.value);
    return result.value;
  }

  const writers = Array.from({ length: WRITERS }, async () => {
    while (running()) {
      const body = { email: `${randomUUID()}@example.com`, password };
      let session = await write((api) => api.register({ body }));
      // A refresh that gets no answer is sent again with the same token, as the app does.
      for (let n = 0; running() && session && n < ROTATIONS; n++) {
        const { refreshToken }: Session = session;
        session = (await write((api) => api.refresh({ body: { refreshToken } }))) ?? session;
      }
    }
  });

  return {
    counts,
    more(writes: number) {
      const goal = counts.acknowledged + writes;
      return until('acknowledged writes', () => counts.acknowledged >= goal);
    },
    async finish() {
      finishing.abort();
      await Promise.all(writers);
      return [...latest.values()];
    },
  };
}
