// Two built servers share one Postgres under load. One is killed, and Postgres crashes and comes back.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createAppClient, type AppClient, type Result, type Session } from '@skingrade/contract';
import { printFigures } from './figures';
import { startPostgres } from './postgres';
import { serveProcess } from './serve-process';

const WRITERS = 8;
const WRITES_PER_PHASE = 300;
const password = 'a long test password';

async function until(what: string, reached: () => boolean): Promise<void> {
  const deadline = Date.now() + 60_000;
  while (!reached()) {
    assert(Date.now() < deadline, `Gave up waiting for ${what}.`);
    await sleep(10);
  }
}

async function checkSharedThrottle(clients: AppClient[]): Promise<void> {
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
function startLoad(clients: AppClient[]) {
  const latest = new Map<string, Session>();
  const counts = { acknowledged: 0, unanswered: 0, refused: 0 };
  let running = true;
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
    while (running) {
      const body = { email: `${randomUUID()}@example.com`, password };
      let session = await write((api) => api.register({ body }));
      // A refresh that gets no answer is sent again with the same token, as the app does.
      for (let n = 0; session && n < 20; n++) {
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
      running = false;
      await Promise.all(writers);
      return [...latest.values()];
    },
  };
}

const postgres = await startPostgres();
const cleanUps: (() => Promise<unknown>)[] = [postgres.stop];
try {
  // Both start at once on the empty database, so they also race to migrate it.
  const start = async () => {
    const server = await serveProcess({ DATABASE_URL: postgres.url });
    cleanUps.unshift(server.stop);
    return { ...server, api: createAppClient({ baseUrl: server.url }) };
  };
  const [victim, survivor] = await Promise.all([start(), start()]);
  await checkSharedThrottle([victim.api, survivor.api]);

  const load = startLoad([victim.api, survivor.api]);
  cleanUps.unshift(() => load.finish());
  await load.more(WRITES_PER_PHASE);
  await victim.stop('SIGKILL');
  await load.more(WRITES_PER_PHASE);

  await postgres.crash();
  assert.equal((await fetch(`${survivor.url}/api/health`)).status, 503);
  // Long enough for the job workers and their maintenance to meet the outage too.
  await sleep(6_000);
  await postgres.start();
  const back = performance.now();
  await load.more(1);
  const recoveryMs = performance.now() - back;
  await load.more(WRITES_PER_PHASE);

  // A lost registration or rotation leaves its last acknowledged refresh token unknown to the database.
  const sessions = await load.finish();
  let lost = 0;
  for (const { refreshToken } of sessions) {
    if (!(await survivor.api.refresh({ body: { refreshToken } })).ok) lost++;
  }

  const { acknowledged, unanswered, refused } = load.counts;
  printFigures([
    {
      what: 'Writes',
      measured: `${acknowledged} acknowledged, ${unanswered} unanswered, ${refused} refused`,
    },
    { what: 'Accounts that lost a write', measured: `${lost} of ${sessions.length}` },
    { what: 'First write after Postgres was back', measured: `${recoveryMs.toFixed(0)} ms` },
  ]);
  assert.deepEqual({ lost, refused }, { lost: 0, refused: 0 });
  assert.equal(await survivor.stop(), 0, 'The surviving process must shut down cleanly.');
} finally {
  for (const cleanUp of cleanUps) await cleanUp();
}
