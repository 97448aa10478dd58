import { beforeEach, describe, expect, it } from 'vitest';
import { PASSWORD, useTestServer } from '../testing/harness';
import { visitor } from '../testing/visitor';
import { countAttempt, networkOf } from './throttle';

const signIn = (device, email, password = PASSWORD) => device('/api/auth/sign-in', { email, password });
const guess = async (times, attempt) =>
  (await Promise.all(Array.from({ length: times }, (_, n) => attempt(n)))).map(({ status }) => status).sort();
const TEN_THEN_REFUSED = [...Array(10).fill(401), 429, 429];

describe('behind one proxy', () => {
  const server = useTestServer({ trustedProxies: 1, demo: true });
  const from = (address) => visitor(server.url, { 'X-Forwarded-For': address });
  beforeEach(() => server.services.db('throttles').delete());

  it('checks ten of a burst of guesses, and lets the owner in from elsewhere', async () => {
    const { email } = await server.signIn('free');
    const attempt = (n) => signIn(from(`192.0.2.${n}, 203.0.113.1`), email, 'a guess');
    expect(await guess(12, attempt)).toEqual(TEN_THEN_REFUSED);

    const refused = await signIn(from('203.0.113.1'), email);
    expect(refused.body.error.message).toBe('Too many attempts. Try again in 15 minutes.');
    expect(Number(refused.headers.get('Retry-After'))).toBeGreaterThan(0);
    expect((await signIn(from('203.0.113.2'), email)).status).toBe(200);

    await server.services.db('throttles').update({ expires_at: new Date(0) });
    expect((await signIn(from('203.0.113.1'), email)).status).toBe(200);
  });

  it('does not count successes', async () => {
    const { email } = await server.signIn('free');
    for (let n = 0; n < 12; n++) expect((await signIn(from('203.0.113.1'), email)).status).toBe(200);
  });

  it('stops guesses from many addresses, yet not a known device or a reset', async () => {
    const { email } = await server.signIn('free');
    const [phone, newPhone, stranger] = [from('203.0.113.1'), from('203.0.113.2'), from('203.0.113.3')];
    await signIn(phone, email);
    await signIn(stranger, (await server.signIn('free')).email);
    for (let n = 0; n < 100; n++) await countAttempt(server.services.db, ['passwordByEmail', email]);

    expect((await signIn(stranger, email)).status).toBe(429);
    expect((await signIn(phone, email)).status).toBe(200);

    await newPhone('/api/auth/request-reset', { email });
    await server.services.jobs.drain();
    const [, token] = /token=(\S+)/.exec(server.printed.at(-1));
    expect((await newPhone('/api/auth/reset-password', { token, password: PASSWORD })).status).toBe(200);
    expect((await signIn(newPhone, email)).status).toBe(200);
  });

  it('knows a device after a sign-out, unless it asked to be forgotten', async () => {
    const { email } = await server.signIn('free');
    const phone = from('203.0.113.1');
    await signIn(phone, email);
    for (let n = 0; n < 100; n++) await countAttempt(server.services.db, ['passwordByEmail', email]);

    await phone('/api/auth/sign-out', {});
    expect((await signIn(phone, email)).status).toBe(200);
    await phone('/api/auth/sign-out', { forgetDevice: true });
    expect((await signIn(phone, email)).status).toBe(429);
  });

  it('limits guesses from a known device, and with a stolen session', async () => {
    const { email, headers } = await server.signIn('free');
    const phone = from('203.0.113.1');
    await signIn(phone, email);
    expect(await guess(12, () => signIn(phone, email, 'a guess'))).toEqual(TEN_THEN_REFUSED);
    const statuses = await guess(11, () => phone('/api/account/delete', { password: 'a guess' }, headers));
    expect(statuses).toEqual([...Array(10).fill(403), 429]);
  });
});

describe('with no proxy', () => {
  const server = useTestServer();

  it('ignores a forwarded address, and throttles an unknown email like a known one', async () => {
    const attempt = (n) =>
      signIn(visitor(server.url, { 'X-Forwarded-For': `192.0.2.${n}` }), 'nobody@example.com');
    expect(await guess(12, attempt)).toEqual(TEN_THEN_REFUSED);
  });
});

it.each([
  ['2001:db8:0:1::1', '2001:DB8:0:1:ffff::2', true],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', false],
  ['::ffff:192.0.2.1', '192.0.2.1', true],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', false],
  ['192.0.2.1:50001', '192.0.2.1:50002', true],
  ['[2001:db8::1]:50001', '2001:db8::2', true],
])('counts %s and %s as one network: %s', (a, b, same) => {
  expect(networkOf({ ip: a }) === networkOf({ ip: b })).toBe(same);
});
