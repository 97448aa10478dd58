import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { unwrap } from '@skingrade/contract';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { PASSWORD, useTestServer } from '../testing/harness';
import { visitor } from '../testing/visitor';

let inbox = [];
let refuseMail = false;
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  allowInsecureAuth: true,
  onAuth: ({ username, password }, _, done) =>
    password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
  async onData(stream, { envelope }, done) {
    const unfolded = (await text(stream)).replaceAll('=\r\n', '').replaceAll('=3D', '=');
    if (refuseMail) return done(new Error('Try later'));
    inbox.push({
      from: envelope.mailFrom.address,
      to: envelope.rcptTo.map(({ address }) => address),
      unfolded,
    });
    done();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
afterAll(() => smtp.close());

const server = useTestServer({
  publicUrl: 'https://skingrade.example',
  mail: {
    smtpUrl: `smtp://mailer:p%40ss@127.0.0.1:${smtp.server.address().port}`,
    from: 'SkinGrade <hello@skingrade.example>',
  },
});
const withoutMail = useTestServer();
beforeEach(() => {
  inbox = [];
  refuseMail = false;
});

async function askForLink(email) {
  await unwrap(server.api.requestPasswordReset({ body: { email } }));
  await server.services.jobs.drain();
  return /token=(\S+)/.exec(inbox.at(-1)?.unfolded)?.[1];
}
const reset = (token) => server.api.resetPassword({ body: { token, password: 'a new password' } });
const canSignIn = async (email, password) => (await server.api.signIn({ body: { email, password } })).ok;

it('mails a link to the configured address, whatever host the request names', async () => {
  const { email } = await server.signIn('free');
  await visitor(server.url, { 'X-Forwarded-Host': 'elsewhere.example' })('/api/auth/request-reset', {
    email,
  });
  await server.services.jobs.drain();
  expect(inbox).toMatchObject([{ from: 'hello@skingrade.example', to: [email] }]);
  expect(inbox[0].unfolded).toMatch(/^https:\/\/skingrade\.example\/reset-password\?token=[\w-]{43}\r$/m);
  expect(server.printed).toEqual([]);
});

it('sets the password, keeps the plan and ends the old sessions', async () => {
  const { email, api } = await server.signIn('premium');
  const token = await askForLink(email);
  expect(await canSignIn(email, PASSWORD)).toBe(true);
  expect(await unwrap(reset(token))).toMatchObject({ account: { email }, entitlement: { premium: true } });
  expect((await api.getAccount()).failure.status).toBe(401);
  expect([await canSignIn(email, PASSWORD), await canSignIn(email, 'a new password')]).toEqual([false, true]);
});

it('lets one use of one link succeed, even at the same moment', async () => {
  const { email } = await server.signIn('free');
  const [first, second] = [await askForLink(email), await askForLink(email)];
  const results = await Promise.all([first, first, second].map(reset));
  expect(results.map((result) => result.failure?.code).sort()).toEqual([
    'link_expired',
    'link_expired',
    undefined,
  ]);
});

it('refuses an expired link', async () => {
  const token = await askForLink((await server.signIn('free')).email);
  await server.services.db('password_resets').update({ expires_at: new Date(0) });
  expect((await reset(token)).failure).toMatchObject({ status: 400, code: 'link_expired' });
});

it('answers an unknown email as it does a known one, and mails nothing', async () => {
  await askForLink('nobody@example.com');
  expect(inbox).toEqual([]);
});

it('sends three mails of a flood, whose links still work', async () => {
  const { email } = await server.signIn('free');
  const first = await askForLink(email);
  for (let n = 0; n < 4; n++) await askForLink(email);
  expect(inbox).toHaveLength(3);
  expect((await reset(first)).ok).toBe(true);
});

it('sends again after the mail server refused', async () => {
  refuseMail = true;
  await expect(askForLink((await server.signIn('free')).email)).rejects.toThrow('Try later');
  refuseMail = false;
  await server.services.db('pgboss.job').update({ start_after: new Date(0) });
  await server.services.jobs.drain();
  expect(inbox).toHaveLength(1);
});

it('says so when the server has no mail settings', async () => {
  const { failure } = await withoutMail.api.requestPasswordReset({ body: { email: 'someone@example.com' } });
  expect(failure.code).toBe('mail_not_set_up');
});
