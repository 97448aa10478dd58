import { button, grade, openTab, onboard, text } from '../app';
import { expect, test } from '../fixtures';
import { addStep, calendarDay, checkbox, chooseStep, MONDAY, shelve, slotCard } from '../routine';

test.beforeEach(async ({ page }) => {
  await page.clock.setFixedTime(MONDAY);
  await onboard(page);
});

test('Check 7: an acid on a retinoid night is blocked, and "Use anyway" is recorded', async ({ page }) => {
  await shelve(page, 'Retinol Serum');
  await shelve(page, 'Glycolic Acid Toner');
  await addStep(page, 'Retinol Serum', 'Monday', 'Evening', 'Weekly');

  await chooseStep(page, 'Glycolic Acid Toner', 'Monday', 'Evening');
  await expect(page.getByRole('alert')).toContainText(
    'Retinol Serum has a retinoid and Glycolic Acid Toner has an AHA',
  );
  await expect(button(page, 'Add to routine')).toBeHidden();
  await expect(button(page, 'Add to Tuesday evening instead')).toBeVisible();
  await button(page, 'Use anyway').click();
  await expect(slotCard(page, 'Evening')).toContainText('You chose to use these anyway');

  await expect(page).toHaveURL(/routine$/);
  await page.reload();
  await expect(slotCard(page, 'Evening').getByRole('button', { name: 'Glycolic Acid Toner' })).toBeVisible();
  await expect(slotCard(page, 'Evening')).toContainText('You chose to use these anyway');

  // The override was for that one date.
  await button(page, 'Next week').click();
  await expect(calendarDay(page, 'Monday')).toHaveAccessibleName(/11/);
  await chooseStep(page, 'Glycolic Acid Toner', 'Monday', 'Evening');
  await expect(text(page, 'Blocking conflict')).toBeVisible();
});

test('Check 11: a deleted product leaves the shelf and the routine', async ({ page }) => {
  await grade(page, 'Aqua, Niacinamide, Glycerin, Phenoxyethanol', { 'Product name': 'Clear Serum' });
  await button(page, 'Add to shelf').click();
  await button(page, 'On shelf').click();
  await shelve(page, 'Barrier Cream', 'Evening');
  await addStep(page, 'Clear Serum', 'Monday', 'Evening', 'Every day');
  await openTab(page, 'Home');
  await checkbox(page, 'Clear Serum').click();

  await openTab(page, 'Shelf');
  await button(page, /^Clear Serum/).click();
  await button(page, 'Delete').click();
  await button(page, 'Delete product').click();
  await expect(text(page, '1 product')).toBeVisible();

  await expect(page).toHaveURL(/shelf$/);
  await page.reload();
  for (const tab of ['Shelf', 'Home', 'Routine']) {
    await openTab(page, tab);
    await expect(text(page, 'Barrier Cream').last()).toBeVisible();
    await expect(page.getByText('Clear Serum')).toHaveCount(0);
  }
  await calendarDay(page, 'Friday').click();
  await expect(slotCard(page, 'Evening').getByRole('button')).toHaveText([
    /Barrier Cream/,
    /Add to the evening/,
  ]);
});
