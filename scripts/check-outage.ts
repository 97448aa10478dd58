// The built command on one Postgres. An import is killed, then one of two servers under load while it
// re-grades, and then Postgres crashes and comes back.
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { unwrap } from '@skingrade/contract';
import { becomeCurator, curatorClient, draftStricterNiacinamide, inviteCurator } from './curating';
import { printFigures } from './figures';
import { checkSharedThrottle, startLoad } from './outage/accounts';
import {
  checkImportResumes,
  checkRegradeResumes,
  countProducts,
  killAnImport,
  PRODUCTS,
} from './outage/catalog';
import { until } from './outage/until';
import { startPostgres } from './postgres';
import { serveProcess } from './serve-process';
import { run } from './shell';

const WRITES_PER_PHASE = 300;

await run('tsx', ['scripts/build.ts', 'cli']);
const postgres = await startPostgres();
const cleanUps: (() => Promise<unknown>)[] = [postgres.stop];
try {
  // Both commands start at once on the empty database, so they also race to migrate it.
  const invitation = inviteCurator(postgres.url);
  const imported = await killAnImport(postgres.url, invitation);

  const start = async () => {
    const server = await serveProcess({ DATABASE_URL: postgres.url });
    cleanUps.unshift(server.stop);
    return server;
  };
  const [victim, survivor] = await Promise.all([start(), start()]);
  const headers = await becomeCurator(victim.url, await invitation);
  const [victimApi, api] = [curatorClient(victim.url, headers), curatorClient(survivor.url, headers)];
  await checkImportResumes(api, postgres.url);
  await checkSharedThrottle([victimApi, api]);

  const load = startLoad([victimApi, api]);
  cleanUps.unshift(() => load.finish());
  await load.more(WRITES_PER_PHASE);
  const fingerprint = await draftStricterNiacinamide(victimApi);
  await unwrap(victimApi.publishDraft({ body: { fingerprint, note: 'For the outage check' } }));
  await until('re-grading to start', async () => (await countProducts(postgres.url, 'D')) > 0);
  await victim.stop('SIGKILL');
  const regraded = await countProducts(postgres.url, 'D');
  assert(regraded < PRODUCTS, 'The server must be killed before re-grading ends.');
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
    if (!(await api.refresh({ body: { refreshToken } })).ok) lost++;
  }
  await checkRegradeResumes(api, postgres.url);

  const { acknowledged, unanswered, refused } = load.counts;
  printFigures([
    { what: 'Import', measured: `killed at ${imported} of ${PRODUCTS} rows, and finished by the servers` },
    {
      what: 'Re-grading',
      measured: `killed at ${regraded} of ${PRODUCTS} rows, and finished by the survivor`,
    },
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
