import { button, field, goBack, grade, NIACINAMIDE_SERUM, onboard, openTab, submit, text } from '../app';
import { expect, test } from '../fixtures';

test.beforeEach(({ page }) => onboard(page));

test('Check 1: a pasted list is graded from its positions', async ({ page }) => {
  await grade(page, NIACINAMIDE_SERUM);

  await expect(page.getByRole('img', { name: 'Grade A' })).toBeVisible();
  await expect(button(page, /^Niacinamide working about [\d.]+%, by position/)).toBeVisible();
});

test('Check 2: a label percentage far under the range is decorative, with receipts', async ({ page }) => {
  await openTab(page, 'Grade');
  await button(page, 'Add a percentage').click();
  await button(page, 'Retinol Retinoid').click();
  await field(page, 'Retinol (%)').fill('0,01');
  await button(page, 'Submit').click();

  await button(page, /^Retinol decorative 0.01%, by label/).click();
  await expect(text(page, /^0.075% to 1%$/)).toBeVisible();
  await expect(text(page, 'Tier 1')).toBeVisible();
});

test('Check 3: a list without actives gets no grade', async ({ page }) => {
  await grade(page, 'aqua, glycerin');

  await expect(page.getByRole('img', { name: 'No grade' })).toBeVisible();
  await expect(text(page, 'No graded actives')).toBeVisible();
  await goBack(page);
  await expect(text(page, '3 of 3 free grades left')).toBeVisible();
});

test('Check 4: a fourth grade in a month opens the Paywall and is not stored', async ({ page }) => {
  for (const name of ['First', 'Second', 'Third']) {
    await grade(page, NIACINAMIDE_SERUM, { 'Product name': `${name} serum` });
    await goBack(page);
  }
  await submit(page, NIACINAMIDE_SERUM, { 'Product name': 'Fourth serum' });
  await expect(page).toHaveURL(/\/premium/);

  await goBack(page);
  await expect(field(page, 'Product name')).toHaveValue('Fourth serum');
  await page.goto('/grades');
  await expect(button(page, /serum/)).toHaveText([/Third/, /Second/, /First/]);
});
