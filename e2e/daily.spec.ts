import { button, goBack, grade, NIACINAMIDE_SERUM, onboard, openTab, text } from './app';
import { expect, test } from './fixtures';
import { checkIn } from './tracking';

test.beforeEach(({ page }) => onboard(page));

test('a check-in starts the streak, and survives a reload', async ({ page }) => {
  await checkIn(page);
  await expect(text(page, '1-day streak')).toBeVisible();
  await page.reload();
  await expect(text(page, '1-day streak')).toBeVisible();
});

test('a graded product goes on the shelf, and "Delete all data" leaves nothing', async ({ page }) => {
  await grade(page, NIACINAMIDE_SERUM, { 'Product name': 'Shelved serum' });
  await button(page, 'Add to shelf').click();
  await button(page, 'On shelf').click();
  await button(page, /Shelved serum/).click();
  await goBack(page);

  await openTab(page, 'Home');
  for (const name of ['Settings', 'Delete all data', 'Delete everything', 'Skip'])
    await button(page, name).click();
  await onboard(page);
  await expect(button(page, 'Grade your first product')).toBeVisible();
  await expect(page.getByText('Shelved serum')).toHaveCount(0);
});
