import { buy } from './account';
import { button, field, grade, NIACINAMIDE_SERUM, onboard, openTab, text } from './app';
import { expectAccessible } from './axe';
import { expect, test } from './fixtures';
import { openSettings } from './your-data';

const cards = (page) => page.getByRole('listitem');

test('a price turns similar products into cheaper ones, and too low a one leaves a way on', async ({
  page,
}) => {
  await onboard(page);
  await grade(page, NIACINAMIDE_SERUM, { 'Product name': 'Plain Serum' });
  await button(page, 'Find dupes').click();
  await expect(text(page, /^\d+ similar products$/)).toBeVisible();
  await expect(text(page, /cheaper$/)).toHaveCount(0);

  await button(page, 'Add a price').click();
  await field(page, 'Price (USD)').fill('1');
  await field(page, 'Size (ml)').fill('100');
  await button(page, 'Save').click();
  await expect(text(page, 'Yours is the best value')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Show them anyway').click();
  await expect(cards(page).first()).toContainText('per ml');
});

test('one tap widens the search to other categories, and a reload keeps it so', async ({ page }) => {
  await onboard(page);
  await grade(page, NIACINAMIDE_SERUM, {
    'Product name': 'Eye Cream',
    'Price (USD)': '90',
    'Size (ml)': '15',
  });
  await button(page, 'Find dupes').click();
  await button(page, 'Look in other categories').click();
  await expect(cards(page).first()).toBeVisible();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'All leave-on' })).toBeChecked();
  await expect(cards(page).first()).toContainText('Fictional sample');
});

test('a currency that has no exchange rate still gets matches, at their own prices', async ({ page }) => {
  await onboard(page);
  await openSettings(page);
  await button(page, /^Currency/).click();
  await field(page, 'Search').fill('ringgit');
  await button(page, /^MYR/).click();
  await expect(button(page, /^Currency MYR/)).toBeVisible();
  await page.goto('/');
  await grade(page, NIACINAMIDE_SERUM, { 'Price (MYR)': '90', 'Size (ml)': '30' });
  await button(page, 'Find dupes').click();
  await expect(text(page, 'Prices in MYR cannot be compared yet')).toBeVisible();
  await expect(cards(page).first()).toContainText(/\$[\d.]+\sper ml/);
});

test('a dupe is compared, unlocked by a plan and shelved, with no grade used', async ({ page }) => {
  await onboard(page);
  await grade(page, NIACINAMIDE_SERUM, {
    'Product name': 'Costly Serum',
    'Price (USD)': '90',
    'Size (ml)': '30',
  });
  await button(page, 'Find dupes').click();
  const name = await cards(page).first().getByRole('heading').innerText();
  await button(page, /^Compare: /)
    .first()
    .click();
  await page.reload();

  const bars = page.getByRole('img', { name: /^Dose bar/ });
  await expect(page.getByRole('group', { name: `Niacinamide: ${name}` })).toContainText('dose locked');
  await expect(page.getByRole('group', { name: `Price per ml: ${name}` })).toContainText('% less');
  await expect(bars).toHaveCount(1);
  await expectAccessible(page);

  await button(page, 'Add to shelf').click();
  await expect(button(page, 'On shelf')).toBeVisible();
  const comparing = page.url();
  await page.goto('/grade');
  await expect(text(page, '2 of 3 free grades left')).toBeVisible();
  await openTab(page, 'Shelf');
  await expect(text(page, name)).toBeVisible();

  await page.goto(comparing);
  await button(page, 'Upgrade to compare doses').click();
  await buy(page);
  await expect(text(page, 'Their actives are a 100% match.')).toBeVisible();
  await expect(bars).toHaveCount(2);
  await expectAccessible(page);
});
