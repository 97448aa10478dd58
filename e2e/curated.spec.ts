import type { Page } from '@playwright/test';
import { subscribe } from './account';
import * as curator from './admin-fixtures';
import { button, goBack, grade, onboard, text } from './app';
import { expectAccessible } from './axe';

const { expect } = curator;

/** Someone with the app, beside the curator's `admin` page. */
const test = curator.test.extend<{ app: Page }>({
  app: async ({ browser, demo }, use) => {
    const context = await browser.newContext({ baseURL: demo.url, viewport: { width: 390, height: 844 } });
    const app = await context.newPage();
    await onboard(app);
    await use(app);
    await context.close();
  },
});

const comeBack = (page: Page) =>
  page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    }
  });

test('a publication reaches the app, and older reports are graded again for free', async ({ admin, app }) => {
  const list = 'Aqua, Niacinamide 3%, Glycerin, Phenoxyethanol';
  await grade(app, list);
  const sample = app.url();
  await goBack(app);
  await grade(app, list);
  await expect(button(app, 'Re-grade')).toBeHidden();

  await admin.goto('/admin/actives/niacinamide/edit');
  await curator.field(admin, 'Effective minimum (%)').fill('4');
  await curator.button(admin, 'Save to draft').click();
  await expect(curator.heading(admin, 'Actives')).toBeVisible();
  await curator.open(admin, 'Publish');
  await curator.field(admin, 'What changed, and why').fill('A newer trial.');
  await admin.getByRole('button', { name: /^Publish \d/ }).click();
  await expect(admin.getByText('The app is using this version')).toBeVisible();

  await comeBack(app);
  await expect(app.getByRole('img', { name: 'Grade A' })).toBeVisible();
  await button(app, 'Re-grade').click();
  const changes = app.getByRole('dialog');
  await expect(changes).toContainText('Letter: was A, now D');
  await expect(changes).not.toContainText(/40|under-dosed|%/);
  await button(app, 'Done').click();
  await expect(button(app, 'Re-grade')).toBeHidden();

  const unchanged = app.waitForResponse('/api/reference');
  await app.goto(sample);
  expect((await unchanged).status()).toBe(304);
  await app.context().setOffline(true);
  await expect(text(app, /^Works at 2%/)).toBeVisible();
  await button(app, 'Re-grade').click();
  await expect(changes).toContainText(/Score: was 100, now 40.*Status: was working, now under-dosed/s);
  await expectAccessible(app);
  await button(app, 'Done').click();
  await expect(text(app, /^Works at 4%/)).toBeVisible();

  await goBack(app);
  await grade(app, list);
  await expect(app.getByRole('img', { name: 'Grade D' })).toBeVisible();
});

test('a plan that a curator revokes ends on returning to the app', async ({ admin, app }) => {
  const { email } = await subscribe(app);
  await app.goto('/grade');
  await app.waitForLoadState('networkidle');
  await expect(text(app, 'Premium: unlimited grades')).toBeVisible();

  await curator.open(admin, 'Plans');
  await curator.button(admin, `Revoke premium for ${email}`).click();
  await curator.confirm(admin, 'Revoke');
  await comeBack(app);
  await expect(text(app, '3 of 3 free grades left')).toBeVisible();
});
