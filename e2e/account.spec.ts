import { buy, enter, newLogin, subscribe } from './account';
import { button, field, goBack, grade, NIACINAMIDE_SERUM, onboard, submit, text } from './app';
import { expectAccessible } from './axe';
import { expect, test } from './fixtures';

const DAY_MS = 86_400_000;
const UNLIMITED = 'Premium: unlimited grades';
const LIMITED = /free grades left/;

test.beforeEach(({ page }) => onboard(page));

test('a form that met the Paywall is still there after the purchase, and is then graded', async ({
  page,
}) => {
  for (let used = 0; used < 3; used++) {
    await grade(page, NIACINAMIDE_SERUM);
    await goBack(page);
  }
  await submit(page, NIACINAMIDE_SERUM, { 'Product name': 'Fourth serum' });
  await expect(text(page, /used this month’s 3 free grades/)).toBeVisible();
  await expect(page.getByRole('radio', { name: /Annual Save 49%/ })).toBeChecked();
  await expectAccessible(page);
  await buy(page);

  await expect(field(page, 'Product name')).toHaveValue('Fourth serum');
  await expect(page).toHaveURL('/grade');
  await button(page, 'Submit').click();
  await expect(text(page, 'out of 100')).toBeVisible();
});

test('a refusal says why, and giving up buys nothing', async ({ page, request }) => {
  const login = newLogin();
  await request.post('/api/auth/register', { data: login });
  await page.goto('/premium');
  await button(page, 'Start Premium').click();
  await enter(page, 'Create account', { email: 'nobody', password: 'short' });
  await expect(page.getByRole('alert')).toHaveText([/Enter an email address/, /at least 8 characters/]);
  await enter(page, 'Create account', login);
  await expect(page.getByRole('alert')).toHaveText(/sign in or reset/);
  await button(page, 'I already have an account').click();
  await enter(page, 'Sign in', { ...login, password: 'not the password' });
  await expect(page.getByRole('alert')).toHaveText('The email or password is wrong.');
  await expectAccessible(page);

  await goBack(page);
  await button(page, 'Restore purchases').click();
  await enter(page, 'Sign in', login);
  await expect(text(page, 'no running plan to restore')).toBeVisible();
  await expect(button(page, 'Start Premium')).toBeVisible();
});

test('the session outlives a reload in an HttpOnly cookie, and a plan follows its account', async ({
  page,
  context,
}) => {
  const cookie = async () => (await context.cookies()).find(({ name }) => name === 'skingrade_refresh');
  const login = await subscribe(page);
  const checked = page.waitForResponse((reply) => reply.url().endsWith('/entitlement') && reply.ok());
  await page.goto('/account');
  await checked;
  expect(await cookie()).toMatchObject({ httpOnly: true, sameSite: 'Strict' });
  await expect(button(page, /^Annual Premium Runs until/)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Sign out').click();
  await button(page, 'Sign out here').click();
  await expect.poll(cookie).toBeUndefined();
  await goBack(page);
  await grade(page, NIACINAMIDE_SERUM);
  await goBack(page);
  await grade(page, NIACINAMIDE_SERUM);
  const report = page.url();

  await button(page, 'Upgrade to see the full report').click();
  await button(page, 'Restore purchases').click();
  await enter(page, 'Sign in', login);
  await expect(text(page, 'out of 100')).toBeVisible();
  await expect(page).toHaveURL(report);
});

test('a password is changed, and the account deleted', async ({ page, request }) => {
  const login = await subscribe(page);
  const changed = { ...login, password: 'another long password' };
  const signIn = async (data) => (await request.post('/api/auth/sign-in', { data })).status();
  await page.goto('/account');
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('not the password');
  await field(page, 'New password').fill(changed.password);
  await button(page, 'Save password').click();
  await expect(page.getByRole('alert')).toHaveText('The password is wrong.');
  await field(page, 'Current password').fill(login.password);
  await button(page, 'Save password').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect([await signIn(login), await signIn(changed)]).toEqual([401, 200]);

  await button(page, 'Delete account').click();
  await field(page, 'Password').fill(changed.password);
  await button(page, 'Delete for good').click();
  await expect(text(page, 'You are not signed in')).toBeVisible();
  expect(await signIn(changed)).toBe(401);
  await page.goto('/grade');
  await expect(text(page, LIMITED)).toBeVisible();
});

test('a mailed link sets a password in a new browser, works once, and ends the old session', async ({
  page,
  browser,
  demo,
}) => {
  const { email } = await subscribe(page);
  await page.goto('/sign-in');
  await button(page, 'Forgot your password?').click();
  await field(page, 'Email').fill(email);
  await button(page, 'Send the link').click();
  await expect(text(page, 'Check your mail')).toBeVisible();
  const link = () => /\/reset-password\?\S+/.exec(demo.output().split(email)[1] ?? '')?.[0];
  await expect.poll(link).toBeDefined();

  const elsewhere = await browser.newPage();
  for (const outcome of ['Password changed', 'This link no longer works']) {
    await elsewhere.goto(demo.url + link());
    await field(elsewhere, 'New password').fill('a password from a link');
    await button(elsewhere, 'Save password').click();
    await expect(text(elsewhere, outcome)).toBeVisible();
  }
  await elsewhere.close();

  await page.goto('/account');
  await expect(text(page, 'Your session has ended')).toBeVisible();
  await button(page, 'Sign in').click();
  await enter(page, 'Sign in', { email, password: 'a password from a link' });
  await expect(button(page, /^Annual Premium/)).toBeVisible();
});

test('a plan lasts 7 days without the server, and a clock set back does not bring it back', async ({
  page,
}) => {
  const { email } = await subscribe(page);
  await page.waitForLoadState('networkidle');
  await page.route('/api/**', (route) => route.abort());
  const bought = Date.now();
  for (const [days, shown] of [
    [6.9, UNLIMITED],
    [1, LIMITED],
    [6.95, UNLIMITED],
    [7.1, LIMITED],
    [6.95, LIMITED],
  ] as const) {
    await page.clock.setSystemTime(bought + days * DAY_MS);
    await page.goto('/grade');
    await expect(text(page, shown), `after ${days} days`).toBeVisible();
  }
  await page.goto('/account');
  await expect(text(page, email)).toBeVisible();
  await expect(text(page, 'Premium needs a check')).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  await expect(button(page, /^Annual Premium/)).toBeVisible();
});

test('the Paywall says when it is offline, and recovers by itself', async ({ page, context }) => {
  await grade(page, NIACINAMIDE_SERUM);
  await goBack(page);
  await context.setOffline(true);
  await grade(page, NIACINAMIDE_SERUM);
  await button(page, 'Upgrade to see the full report').click();
  await expect(text(page, 'Plans need a connection')).toBeVisible();
  await button(page, 'Terms').click();
  await expect(text(page, /It does not renew/)).toBeVisible();
  await button(page, 'Done').click();

  await context.setOffline(false);
  await expect(button(page, 'Start Premium')).toBeVisible();
});
