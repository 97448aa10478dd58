import { serveDemo } from '../scripts/serve-demo';
import { button, field, grade, NIACINAMIDE_SERUM, onboard, openTab, submit, text } from './app';
import { expect, test } from './fixtures';

test('a grade survives a reload straight after Submit', async ({ page }) => {
  await onboard(page);
  await submit(page, NIACINAMIDE_SERUM, { 'Product name': 'Kept serum' });
  await page.waitForURL(/\/report\//);
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Kept serum' })).toBeVisible();
});

test('the app opens and grades with the server stopped', async ({ page }) => {
  const own = await serveDemo();
  await onboard(page, own.url);
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await own.stop();

  await page.goto(`${own.url}/grade`);
  await grade(page, NIACINAMIDE_SERUM);
  await expect(page.getByRole('img', { name: 'Grade A' })).toBeVisible();
});

test('a second tab waits, and takes over with all that the first one saved', async ({ page, context }) => {
  await onboard(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(text(second, 'SkinGrade is open in another tab')).toBeVisible();

  await grade(page, NIACINAMIDE_SERUM, { 'Product name': 'From the first tab' });
  await button(second, 'Use it here').click();

  await expect(button(second, /From the first tab/)).toBeVisible();
  await expect(text(page, 'SkinGrade is open in another tab')).toBeVisible();
});

test('a write that the disk refuses is shown, uses no quota, and can be tried again', async ({ page }) => {
  await onboard(page);
  await openTab(page, 'Grade');
  await field(page, 'Ingredient list').fill(NIACINAMIDE_SERUM);
  const mend = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
    return () => (IDBObjectStore.prototype.put = put);
  });
  await button(page, 'Submit').click();
  await expect(text(page, 'That was not saved')).toBeVisible();

  await mend.evaluate((restore) => void restore());
  await button(page, 'Submit').click();
  await page.waitForURL(/\/report\//);
  await page.goto('/grade');
  await expect(text(page, '2 of 3 free grades left')).toBeVisible();
});
