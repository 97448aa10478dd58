import { once } from 'node:events';
import { request } from 'node:http';
import { createConnection } from 'node:net';
import { json } from 'node:stream/consumers';
import { unwrap } from '@skingrade/contract';
import { expect, it, onTestFinished, vi } from 'vitest';
import { readConfig } from './config';
import { connect } from './database/connect';
import { createTestDatabase } from './testing/databases';
import { PASSWORD as password, startTestServer } from './testing/harness';

async function newDatabase() {
  const { location, drop } = await createTestDatabase();
  onTestFinished(drop);
  return location;
}

it('finishes a request that is under way when it stops, and still has its data after a restart', async () => {
  const database = await newDatabase();
  const first = await startTestServer({ database, workers: true });
  const body = { email: 'late@example.com', password };
  const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
  const late = request(`${first.url}/api/auth/register`, { method: 'POST', headers });
  await once(late, 'continue');

  const spare = createConnection(new URL(first.url).port, '127.0.0.1');
  await once(spare, 'connect');
  await unwrap(first.api.getHealth());

  const stopped = first.stop();
  await once(spare, 'close');
  expect((await first.api.getHealth()).failure.kind).toBe('offline');
  const [response] = await once(late.end(JSON.stringify(body)), 'response');
  const { account } = await json(response);
  await stopped;

  const second = await startTestServer({ database });
  const signedIn = await unwrap(second.api.signIn({ body })).finally(second.stop);
  expect(signedIn.account).toEqual(account);
});

it('refuses a database from a newer version, and changes nothing in it', async () => {
  const database = await newDatabase();
  const { services, stop } = await startTestServer({ database });
  await services.db.raw(`
    drop table curator_invitations;
    update knex_migrations set name = '999-from-the-future' where name = '002-curator-invitations'
  `);
  await stop();

  await expect(startTestServer({ database })).rejects.toThrow(/newer version.*999-from-the-future/);
  const { db, close } = await connect(database, services.log);
  expect(await db.schema.hasTable('curator_invitations').finally(close)).toBe(false);
});

it.runIf(process.env.TEST_DATABASE_URL)('says why a database will not do', async () => {
  const database = await newDatabase();
  const { db, close } = await connect(database, console);
  onTestFinished(close);
  const name = `${new URL(database.url).pathname.slice(1)}_other`;
  await db.raw(`create role ${name} login`);
  await db.raw(`create database ${name} encoding 'SQL_ASCII' locale 'C' template template0`);
  onTestFinished(() => db.raw(`drop database ${name}`).then(() => db.raw(`drop role ${name}`)));
  const open = (parts) =>
    connect({ ...database, url: Object.assign(new URL(database.url), parts).href }, console);
  await expect(open({ pathname: name })).rejects.toThrow('not in UTF-8');
  await expect(open({ username: name })).rejects.toThrow('Make that user its owner');
});

it('runs sent and hourly jobs by itself, but none whose transaction was rolled back', async () => {
  const server = await startTestServer({ demo: true, workers: true });
  onTestFinished(server.stop);
  const { db, jobs } = server.services;
  const [kept, undone] = [await server.signIn('free'), await server.signIn('free')];
  const mailTo = ({ email }, trx) => jobs.send({ queue: { name: 'reset-mail' } }, { email }, { trx });

  await expect(
    db.transaction((trx) => mailTo(undone, trx).then(() => trx.rollback(new Error('no')))),
  ).rejects.toThrow();
  await db.transaction((trx) => mailTo(kept, trx));
  await vi.waitFor(
    async () => {
      const done = await db('pgboss.job').where({ state: 'completed' }).pluck('name');
      expect(done).toEqual(expect.arrayContaining(['reset-mail', 'expire-sessions']));
    },
    { timeout: 30_000 },
  );
  expect(server.printed).toEqual([expect.stringContaining(kept.email)]);
  expect(server.printed[0]).toContain(`${server.url}/reset-password?token=`);
});

it('insists on HTTPS where its public address has it, and starts with no built pages', async () => {
  const server = await startTestServer({ publicUrl: 'https://skingrade.example' });
  onTestFinished(server.stop);
  const response = await fetch(server.url);
  expect(response.headers.get('Strict-Transport-Security')).toBe('max-age=31536000');
  expect((await response.json()).error.message).toContain('npm run build');
});

it("lets pages reach the app's Sentry, and only where there is one", async () => {
  const connectSrc = async (env) => {
    const server = await startTestServer({ appSentryOrigin: readConfig({}, env).appSentryOrigin });
    const { headers } = await fetch(`${server.url}/api/health`).finally(server.stop);
    return /connect-src ([^;]*)/.exec(headers.get('Content-Security-Policy'))[1];
  };
  expect(await connectSrc({})).toBe("'self' blob: data:");
  expect(await connectSrc({ EXPO_PUBLIC_SENTRY_DSN: 'https://key@sentry.example/7' })).toBe(
    "'self' blob: data: https://sentry.example",
  );
});
