import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../testing/harness';
import { bearer, visitor } from '../testing/visitor';

it('keeps what users send out of the log and out of Sentry, even when an error quotes it', async () => {
  const envelopes = [];
  const sentry = createServer(async (request, response) => {
    envelopes.push(await text(request));
    response.end('{}');
  }).listen(0, '127.0.0.1');
  await once(sentry, 'listening');
  onTestFinished(() => sentry.close());

  const sentryDsn = `http://key@127.0.0.1:${sentry.address().port}/1`;
  const server = await startTestServer({ demo: true, logLevel: 'info', sentryDsn });
  const call = visitor(server.url);
  const [email, password] = ['private.person@example.com', 'correct-horse-battery'];
  const [list, message] = ['Aqua, Bakuchiol', 'my skin\n    at night peels /cheek:1:2'];

  const { body: session } = await call('/api/auth/register', { email, password, useCookie: false });
  await call('/api/billing/purchase', { productId: 'monthly' }, bearer(session.token));
  await call('/api/coach', { message }, bearer(session.token));
  await call('/api/auth/refresh', { refreshToken: session.refreshToken });
  await call(`/reset-password?token=${session.token}`);
  await call('/api/barcode/2000000000008');
  // Postgres quotes the whole row that breaks a constraint.
  await server.services.db.raw('alter table accounts add constraint broken check (curator) not valid');
  const failed = await call('/api/auth/register', { email: `x${email}`, password });
  server.services.report(new SyntaxError(`Cannot read ${list} or ${message}`, { cause: password }), 'a job');
  server.services.report(list, 'a job');
  await server.stop();

  expect(failed).toMatchObject({ status: 500, body: { error: { code: 'internal' } } });
  expect(server.logs.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ method: 'POST', endpoint: 'purchase', status: 200 }),
  );
  const secrets = [
    email,
    password,
    session.token,
    session.refreshToken,
    'argon2',
    'Bakuchiol',
    'peels',
    'cheek',
  ];
  for (const output of [server.logs.join(), envelopes.join()]) {
    expect(output).toContain('23514 broken');
    expect(output).toContain('reporter.test.ts');
    for (const secret of [...secrets, '2000000000008']) expect(output).not.toContain(secret);
  }
});
