import { button, field, NIACINAMIDE_SERUM, onboard, openTab, text } from '../app';
import { expectAccessible } from '../axe';
import { expect, test } from '../fixtures';

test('Check 10: with the camera denied, Scan explains and offers paste', async ({ page, context }) => {
  const crashes = [];
  page.on('pageerror', (error) => crashes.push(error));
  // Granting none denies every permission.
  await context.grantPermissions([]);
  await onboard(page);
  await openTab(page, 'Grade');
  await button(page, 'Scan a barcode').click();

  await expect(text(page, 'Camera access is off')).toBeVisible();
  await expect(text(page, /site settings/)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Paste the ingredients').click();
  await field(page, 'Ingredient list').fill(NIACINAMIDE_SERUM);
  await button(page, 'Submit').click();
  await expect(page.getByRole('img', { name: 'Grade A' })).toBeVisible();
  expect(crashes).toEqual([]);
});
