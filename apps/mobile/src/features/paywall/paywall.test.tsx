import { PLANS } from '@skingrade/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { entitlement } from '../../data/account/entitlement';
import { renderApp } from '../../testing/app';
import { seedAccount, seedPremium, TEST_ACCOUNT } from '../../testing/premium';
import { refusal, serve } from '../../testing/server';

const FREE = { premium: false, plan: null, expiresAt: null };
const PAID = { premium: true, plan: 'monthly', expiresAt: '2099-01-01T00:00:00.000Z' };
const session = (plan) => () => ({
  token: 't',
  expiresInSeconds: 900,
  refreshToken: 'r',
  account: TEST_ACCOUNT,
  entitlement: plan,
});
const offering = (purchases) => ({ 'billing/offerings': () => ({ items: Object.values(PLANS), purchases }) });

async function fillLogin() {
  fireEvent.changeText(await screen.findByLabelText('Email'), ' Someone@Example.com ');
  fireEvent.changeText(screen.getByLabelText('Password'), 'a long test password');
}

it('asks for an account at purchase, and then buys the plan that was chosen', async () => {
  const calls = serve({
    ...offering('sandbox'),
    'auth/register': session(FREE),
    'billing/purchase': () => PAID,
  });
  const { press } = await renderApp({ path: 'premium' });
  expect(await screen.findByText('Save 49%')).toBeOnTheScreen();
  await press(/Monthly/, 'radio');
  await press('Start Premium');
  await fillLogin();
  await press('Create account');

  expect(await screen.findByText('You have Monthly Premium')).toBeOnTheScreen();
  expect(calls.filter(({ body }) => body)).toMatchObject([
    { path: 'auth/register', body: { email: TEST_ACCOUNT.email, useCookie: false } },
    { path: 'billing/purchase', body: { productId: 'monthly' }, headers: { Authorization: 'Bearer t' } },
  ]);
});

it('buys nothing for an account that already has a plan', async () => {
  const calls = serve({ ...offering('sandbox'), 'auth/sign-in': session(PAID) });
  const { press } = await renderApp({ path: 'premium' });
  await press('Start Premium');
  await press('I already have an account');
  await fillLogin();
  await press('Sign in');

  expect(await screen.findByText('This account already has Premium')).toBeOnTheScreen();
  expect(calls.map(({ path }) => path)).not.toContain('billing/purchase');
});

it('offers no purchase where the server takes none, and restores a plan that a curator granted', async () => {
  serve({ ...offering('unavailable'), 'billing/restore': () => PAID });
  const { press } = await renderApp({ path: 'premium', seed: seedAccount });
  expect(await screen.findByText('Purchases are not available on this server')).toBeOnTheScreen();
  expect(screen.queryByText('Start Premium')).toBeNull();

  await press('Restore purchases');
  expect(await screen.findByText('You have Monthly Premium')).toBeOnTheScreen();
});

it('grants nothing when the server refuses, and says why', async () => {
  serve({
    ...offering('sandbox'),
    'billing/purchase': () => refusal(403, 'purchases_unavailable', 'Nothing was charged.'),
  });
  const { press } = await renderApp({ path: 'premium', seed: seedAccount });
  await press('Start Premium');

  expect(await screen.findByText('Nothing was charged.')).toBeOnTheScreen();
  expect((await entitlement.read()).premium).toBe(false);
});

it('ends a plan that was revoked while the app was in the background', async () => {
  const listening = jest.mocked(AppState.addEventListener).mockClear();
  await renderApp({ path: 'premium', seed: seedPremium });
  await screen.findByText('You have Annual Premium');

  serve({ ...offering('sandbox'), 'billing/entitlement': () => FREE });
  for (const state of ['background', 'active']) {
    await act(async () => listening.mock.calls.forEach(([, listener]) => listener(state)));
  }
  expect(await screen.findByText('Start Premium')).toBeOnTheScreen();
});
