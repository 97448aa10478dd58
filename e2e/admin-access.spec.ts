import {
  button,
  confirm,
  CURATOR,
  expect,
  expectAccessible,
  field,
  heading,
  link,
  open,
  setupLink,
  test,
} from './admin-fixtures';

async function submitCredentials(page, { email, password }) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await page.keyboard.press('Enter');
}

test('the printed link makes the first curator, once', async ({ page, demo }) => {
  await page.goto(setupLink(demo));
  await submitCredentials(page, { ...CURATOR, password: 'short' });
  await expect(field(page, 'Password')).toHaveAccessibleDescription(/Use at least 8 characters/);
  await expectAccessible(page);
  await submitCredentials(page, CURATOR);
  await expect(heading(page, 'Actives')).toBeVisible();

  await button(page, 'Sign out').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  await page.goto(setupLink(demo));
  await submitCredentials(page, { ...CURATOR, email: 'second@example.com' });
  await expect(page.getByRole('alert')).toContainText('already used');

  await page.goto('/admin/markers');
  await submitCredentials(page, { ...CURATOR, password: 'not the password' });
  await expect(page.getByRole('alert')).toBeVisible();
  await expectAccessible(page);
  await submitCredentials(page, CURATOR);
  await expect(heading(page, 'Markers')).toBeVisible();
});

test('typing outlasts a stray click, a lost connection and an ended session', async ({ admin }) => {
  await link(admin, 'Retinol').click();
  await field(admin, 'Stability notes').fill('Keep it dark.');

  await open(admin, 'Products');
  await expect(heading(admin, 'Leave without saving?')).toBeVisible();
  await expectAccessible(admin);
  await confirm(admin, 'Keep editing');
  await admin.goBack();
  await confirm(admin, 'Keep editing');

  await admin.context().setOffline(true);
  await button(admin, 'Save to draft').click();
  await expect(admin.getByText('Not saved. The server could not be reached.')).toBeVisible();
  await admin.context().setOffline(false);

  await admin.context().clearCookies();
  await button(admin, 'Save to draft').click();
  await submitCredentials(admin, CURATOR);
  await expect(admin.getByRole('dialog')).toHaveCount(0);
  await button(admin, 'Save to draft').click();
  await expect(heading(admin, 'Actives')).toBeVisible();

  await admin.context().setOffline(true);
  await open(admin, 'Audit log');
  await expect(heading(admin, 'This could not be loaded')).toBeVisible();
  await expectAccessible(admin);
  await admin.context().setOffline(false);
  await button(admin, 'Try again').click();
  await expect(admin.getByRole('row', { name: /Edited active Retinol Stability notes/ })).toBeVisible();
});

test('a plan is granted and revoked, and the log says so', async ({ admin, request }) => {
  const user = { email: 'reader@example.com', password: CURATOR.password };
  const { token } = await (await request.post('/api/auth/register', { data: user })).json();
  const entitlement = async () =>
    (await request.get('/api/billing/entitlement', { headers: { Authorization: `Bearer ${token}` } })).json();

  await open(admin, 'Plans');
  await expect(heading(admin, 'Nobody has a plan yet')).toBeVisible();
  await admin.getByRole('searchbox').fill('Reader@');
  await button(admin, `Grant premium for ${user.email}`).click();
  await field(admin, 'Plan').selectOption('Annual');
  await expect(field(admin, 'Months')).toHaveValue('12');
  await expectAccessible(admin);
  await confirm(admin, 'Grant premium');
  await expect(admin.getByText('Premium, annual')).toBeVisible();
  expect(await entitlement()).toMatchObject({ premium: true, plan: 'annual' });

  await button(admin, `Revoke premium for ${user.email}`).click();
  await confirm(admin, 'Revoke');
  expect(await entitlement()).toMatchObject({ premium: false });

  await open(admin, 'Audit log');
  await expect(heading(admin, 'Audit log')).toBeVisible();
  await expect(admin.getByRole('row', { name: user.email })).toHaveText([/Revoked plan/, /Granted plan/]);
});

test('every page passes axe, and fits a window 320 wide', async ({ admin }) => {
  const { items } = await (await admin.request.get('/api/admin/products')).json();
  const pages = `actives actives/retinol/edit markers markers/new groups groups/water/edit rates publish versions
    versions/1 products products/${items[0].id} imports plans audit nowhere`;
  for (const path of pages.split(/\s+/)) {
    await admin.setViewportSize({ width: 1280, height: 900 });
    await admin.goto(`/admin/${path}`);
    await expect(admin.getByRole('heading', { level: 1 })).toBeVisible();
    await expect(admin.getByText('Loading', { exact: true })).toHaveCount(0);
    await expectAccessible(admin);

    await admin.setViewportSize({ width: 320, height: 640 });
    await expect.poll(() => admin.evaluate(() => document.documentElement.scrollWidth), path).toBe(320);
    for (const table of await admin.getByRole('table').all())
      expect((await table.boundingBox()).width, path).toBeLessThan(290);
  }
  await button(admin, 'Menu').click();
  await expectAccessible(admin);
  await open(admin, 'Plans');
  await expect(heading(admin, 'Plans')).toBeVisible();
});
