import { onboard, text } from './app';
import { expectAccessible } from './axe';
import { expect, test } from './fixtures';

test('how grading works opens from a link, and is accessible', async ({ page }) => {
  await onboard(page);
  await page.goto('/how-grading-works');
  await expect(text(page, 'How often we are right')).toBeVisible();
  await expectAccessible(page);
});
