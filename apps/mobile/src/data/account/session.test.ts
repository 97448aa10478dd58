import { isPremium } from '@skingrade/core';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { openFreshDatabase } from '../../testing/database';
import { seedPremium, TEST_ACCOUNT } from '../../testing/premium';
import { refusal, serve } from '../../testing/server';
import { api } from '../api';
import { checkEntitlement, purchase } from './billing';
import { entitlement } from './entitlement';
import { layout } from '../layout';
import { account, forgetAccount } from './session';

// The native module under expo-secure-store, whose own checks of keys and values still run.
const mockKeychain = { items: new Map(), locked: false };
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const unlocked =
    (act) =>
    async (...args) => {
      if (mockKeychain.locked) throw new Error('User interaction is not allowed.');
      return act(...args);
    };
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: unlocked((key) => mockKeychain.items.get(key)?.value ?? null),
    setValueWithKeyAsync: unlocked(
      (value, key, options) => void mockKeychain.items.set(key, { value, ...options }),
    ),
    deleteValueWithKeyAsync: unlocked((key) => void mockKeychain.items.delete(key)),
  };
});

const FREE = { premium: false, plan: null, expiresAt: null };
const PAID = { premium: true, plan: 'annual', expiresAt: '2099-01-01T00:00:00.000Z' };
const RENEWED = {
  token: 'token-2',
  expiresInSeconds: 900,
  refreshToken: 'refresh-2',
  account: TEST_ACCOUNT,
  entitlement: PAID,
};

const kept = () => [...mockKeychain.items.values()].map(({ value }) => value);
const state = async () => ({
  account: await account.read(),
  premium: isPremium(await entitlement.read(), new Date()),
  kept: kept(),
});
const SIGNED_IN = { account: TEST_ACCOUNT, premium: true, kept: ['refresh-1'] };
const SIGNED_OUT = { account: null, premium: false, kept: [] };

/** A server for which the first session token has expired. */
const expired = (refresh) =>
  serve({
    account: ({ headers }) =>
      headers.Authorization === 'Bearer token-2' ? TEST_ACCOUNT : refusal(401, 'signed_out'),
    'auth/refresh': refresh,
  });
const sentTo = (calls, to) => calls.filter(({ path }) => path === to).map(({ body }) => body);

beforeEach(async () => {
  Object.assign(mockKeychain, { items: new Map(), locked: false });
  await openFreshDatabase();
  await seedPremium();
});

it('keeps the refresh token in the keychain, for this device only, and no token in the database', async () => {
  expect([...mockKeychain.items.values()]).toEqual([{ value: 'refresh-1', keychainAccessible: 1 }]);
  const stored = JSON.stringify(await Promise.all(layout.tables.map((table) => table.where())));
  expect(stored).toContain(TEST_ACCOUNT.email);
  expect(stored).not.toMatch(/token-1|refresh-1/);
});

it('renews once for calls that meet an expired token, and keeps the new refresh token', async () => {
  const calls = expired(() => RENEWED);
  expect(await Promise.all([api.getAccount(), api.getAccount()])).toMatchObject([{ ok: true }, { ok: true }]);
  expect(sentTo(calls, 'auth/refresh')).toEqual([{ refreshToken: 'refresh-1' }]);
  expect(kept()).toEqual(['refresh-2']);
});

it.each([
  ['no network', undefined],
  ["the server's fault", () => refusal(500, 'internal')],
  ['a throttle', () => refusal(429, 'too_many_attempts')],
  ["a proxy's 401", () => new Response('Sign in to this Wi-Fi', { status: 401 })],
])('stays signed in when renewal meets %s', async (_, refresh) => {
  expired(refresh);
  expect((await api.getAccount()).ok).toBe(false);
  expect(await state()).toEqual(SIGNED_IN);
});

it('stays signed in while the keychain is locked', async () => {
  expired(() => RENEWED);
  mockKeychain.locked = true;
  expect((await api.getAccount()).failure.message).toMatch(/secure storage/);
  expect(await state()).toEqual(SIGNED_IN);
});

it('signs out, and ends the plan, when the server refuses the refresh token', async () => {
  expired(() => refusal(401, 'signed_out'));
  expect((await api.getAccount()).failure.status).toBe(401);
  expect(await state()).toEqual(SIGNED_OUT);
});

it('does not use a token that the keychain kept through an uninstall', async () => {
  await openFreshDatabase();
  const calls = expired(() => RENEWED);
  expect((await api.getAccount()).failure.status).toBe(401);
  expect(sentTo(calls, 'auth/refresh')).toEqual([]);
});

it('refuses a sign-in whose token cannot be kept', async () => {
  await openFreshDatabase();
  mockKeychain.locked = true;
  await expect(seedPremium()).rejects.toThrow(/secure storage/);
  expect(await account.read()).toBeNull();
});

it('signs out offline, and tells the server on reconnecting', async () => {
  onlineManager.setOnline(false);
  await forgetAccount();
  expect(await state()).toEqual(SIGNED_OUT);

  const calls = serve({ 'auth/sign-out': () => ({}) });
  onlineManager.setOnline(true);
  await waitFor(() => expect(sentTo(calls, 'auth/sign-out')).toEqual([{ refreshToken: 'refresh-1' }]));
});

it('drops a renewal that returns after signing out', async () => {
  expired(() => forgetAccount().then(() => RENEWED));
  expect((await api.getAccount()).ok).toBe(false);
  expect(await state()).toEqual(SIGNED_OUT);
});

it('drops a plan that is confirmed after signing out', async () => {
  serve({ 'billing/entitlement': () => forgetAccount().then(() => PAID) });
  await checkEntitlement();
  expect(await state()).toEqual(SIGNED_OUT);
});

it.each(['purchase', 'check'])(
  'keeps a purchase that crosses a check, when the %s is the slow one',
  async (slow) => {
    let plan = FREE;
    const travel = (call) => new Promise((arrive) => setTimeout(arrive, call === slow ? 20 : 0));
    serve({
      'billing/purchase': () => travel('purchase').then(() => (plan = PAID)),
      'billing/entitlement': async () => (await Promise.all([plan, travel('check')]))[0],
    });
    await Promise.all([purchase('annual'), checkEntitlement()]);
    expect(await state()).toEqual(SIGNED_IN);
  },
);
