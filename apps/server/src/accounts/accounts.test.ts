import { randomUUID } from 'node:crypto';
import { createAppClient, unwrap } from '@skingrade/contract';
import { describe, expect, it } from 'vitest';
import { PASSWORD as password, useTestServer } from '../testing/harness';
import { bearer, visitor } from '../testing/visitor';

const server = useTestServer({ publicUrl: 'https://skingrade.example' });

const newEmail = () => `${randomUUID()}@example.com`;
const register = (email = newEmail()) => unwrap(server.api.register({ body: { email, password } }));
const signIn = (email, tried = password) => server.api.signIn({ body: { email, password: tried } });
const refresh = ({ refreshToken }) => server.api.refresh({ body: { refreshToken } });
const clientOf = ({ token }) => createAppClient({ baseUrl: server.url, token: () => token });
const works = async (session) => (await clientOf(session).getAccount()).ok;
const age = ({ account }, column) =>
  server.services
    .db('sessions')
    .where({ account_id: account.id })
    .update({ [column]: new Date(0) });

describe('registering and signing in', () => {
  it('takes an email in any case and with stray spaces, and a password in either Unicode form', async () => {
    const body = { email: ' Mixed.Case+tag@Example.COM ', password: 'crème brûlée'.normalize('NFC') };
    const { account } = await unwrap(server.api.register({ body }));
    expect(account).toEqual({ id: expect.any(String), email: 'mixed.case+tag@example.com' });
    const session = await unwrap(signIn('MIXED.case+tag@example.com', body.password.normalize('NFD')));
    expect(await unwrap(clientOf(session).getAccount())).toEqual(account);
  });

  it('names each refused field, and does not quote the password', async () => {
    const { failure } = await server.api.register({ body: { email: 'name@example', password: 'shrt' } });
    expect(failure).toMatchObject({ status: 400, fields: { password: 'Use at least 8 characters.' } });
    expect(failure.fields.email).toMatch(/email address/);
    expect(JSON.stringify(failure)).not.toContain('shrt');
  });

  it('makes one account of simultaneous registrations', async () => {
    const body = { email: newEmail(), password };
    const results = await Promise.all([1, 2, 3].map(() => server.api.register({ body })));
    expect(results.map((result) => result.failure?.status ?? 200).sort()).toEqual([200, 409, 409]);
  });

  it('answers a wrong password and an unknown email alike', async () => {
    const { account } = await register();
    const wrong = await signIn(account.email, 'not the password');
    expect(wrong.failure.status).toBe(401);
    expect(await signIn(newEmail())).toEqual(wrong);
  });

  it("stores Argon2id at OWASP's settings, and no token", async () => {
    const first = await register();
    const second = await unwrap(refresh(first));
    const { db } = server.services;
    const account = await db('accounts').where({ id: first.account.id }).first();
    expect(account.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
    const stored = Object.values(await db('sessions').where({ account_id: account.id }).first()).join();
    for (const secret of [first, second].flatMap((held) => [held.token, ...held.refreshToken.split('.')])) {
      expect(stored).not.toContain(secret);
    }
  });
});

describe('refreshing', () => {
  it('replaces an expired session token', async () => {
    const first = await register();
    await age(first, 'token_expires_at');
    expect(await works(first)).toBe(false);
    const second = await unwrap(refresh(first));
    expect(second.refreshToken).not.toBe(first.refreshToken);
    expect([await works(first), await works(second)]).toEqual([false, true]);
  });

  it('gives racing refreshes the same tokens', async () => {
    const first = await register();
    const [a, b, c] = await Promise.all([1, 2, 3].map(() => unwrap(refresh(first))));
    expect([b, c]).toEqual([a, a]);
    expect(await works(await unwrap(refresh(b)))).toBe(true);
  });

  it('survives a lost reply, however much later the retry comes', async () => {
    const first = await register();
    await refresh(first);
    await age(first, 'rotated_at');
    const retried = await unwrap(refresh(first));
    expect(await works(await unwrap(refresh(retried)))).toBe(true);
  });

  it('ends the session when an older token is used again', async () => {
    const first = await register();
    const third = await unwrap(refresh(await unwrap(refresh(first))));
    expect((await refresh(first)).failure.status).toBe(401);
    expect([await works(third), (await refresh(third)).ok]).toEqual([false, false]);
  });

  it("ends a thief's session when the owner next refreshes", async () => {
    const first = await register();
    const owner = await unwrap(refresh(first));
    await age(first, 'rotated_at');
    const thief = await unwrap(refresh(first));
    expect((await refresh(owner)).ok).toBe(false);
    expect(await works(thief)).toBe(false);
  });

  it('refuses an expired session, which the hourly job then deletes', async () => {
    const [old, live] = [await register(), await register()];
    await age(old, 'expires_at');
    expect((await refresh(old)).failure.status).toBe(401);
    await server.services.jobs.send({ queue: { name: 'expire-sessions' } }, {});
    await server.services.jobs.drain();
    const left = await server.services.db('sessions').pluck('account_id');
    expect(left).toContain(live.account.id);
    expect(left).not.toContain(old.account.id);
  });

  it("keeps a browser's refresh token in a cookie that scripts cannot read", async () => {
    const browser = visitor(server.url);
    const registered = await browser('/api/auth/register', { email: newEmail(), password, useCookie: true });
    const refreshed = await browser('/api/auth/refresh', {});
    for (const { body, setCookies } of [registered, refreshed]) {
      expect(body).not.toHaveProperty('refreshToken');
      const cookie = setCookies.find((line) => line.startsWith('skingrade_refresh='));
      expect(cookie.split('; ')).toEqual(
        expect.arrayContaining(['path=/api/auth', 'samesite=strict', 'secure', 'httponly']),
      );
    }
    expect(await works(refreshed.body)).toBe(true);
    await browser('/api/auth/sign-out', {});
    expect(await works(refreshed.body)).toBe(false);
    expect((await browser('/api/auth/refresh', {})).status).toBe(401);
  });
});

describe('ending sessions', () => {
  it('signs out one device by either of its tokens', async () => {
    const phone = await register();
    const [tablet, kept] = [
      await unwrap(signIn(phone.account.email)),
      await unwrap(signIn(phone.account.email)),
    ];
    await unwrap(server.api.signOut({ body: { refreshToken: phone.refreshToken } }));
    await visitor(server.url)('/api/auth/sign-out', {}, bearer(tablet.token));
    expect(await Promise.all([phone, tablet, kept].map(works))).toEqual([false, false, true]);
    expect((await refresh(tablet)).ok).toBe(false);
  });

  it('changes the password only with the current one, and signs out the other devices', async () => {
    const here = await register();
    const { email } = here.account;
    const elsewhere = await unwrap(signIn(email));
    const change = (currentPassword) =>
      clientOf(here).changePassword({ body: { currentPassword, newPassword: 'another password' } });
    expect((await change('a guess')).failure).toMatchObject({ status: 403, code: 'wrong_password' });
    expect(await works(elsewhere)).toBe(true);

    await unwrap(change(password));
    expect([await works(here), await works(elsewhere)]).toEqual([true, false]);
    expect([(await signIn(email)).ok, (await signIn(email, 'another password')).ok]).toEqual([false, true]);
  });

  it('deletes an account only with its password, leaving nothing of it', async () => {
    const session = await register();
    const { id, email } = session.account;
    const remove = (tried) => clientOf(session).deleteAccount({ body: { password: tried } });
    expect((await remove('a guess')).failure.status).toBe(403);
    await unwrap(remove(password));
    for (const table of ['sessions', 'known_devices']) {
      expect(await server.services.db(table).where({ account_id: id })).toEqual([]);
    }
    expect((await register(email)).account.id).not.toBe(id);
  });
});
