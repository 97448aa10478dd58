import { buy } from '../account';
import { button, goBack, grade, NIACINAMIDE_SERUM, onboard, text } from '../app';
import { expect, test } from '../fixtures';

test('Check 5: a sandbox purchase opens a report that was locked', async ({ page }) => {
  await onboard(page);
  await grade(page, NIACINAMIDE_SERUM);
  await goBack(page);
  await grade(page, 'Aqua, Glycerin, Retinol 0.37%, Tocopherol, Phenoxyethanol');
  const report = page.url();
  await expect(text(page, /^Retinol$/)).toBeVisible();
  await expect(page.getByText(/0\.37%|working|out of 100/).filter({ visible: true })).toHaveCount(0);

  await button(page, 'Upgrade to see the full report').click();
  await buy(page);

  const item = button(page, /^Retinol working 0.37%, by label/);
  await expect(item).toBeVisible();
  await expect(page).toHaveURL(report);
  await page.reload();
  await item.click();
  await expect(text(page, 'Tier 1')).toBeVisible();
});
