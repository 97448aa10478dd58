import { button, field, goBack, grade, NIACINAMIDE_SERUM, onboard, openTab, submit, text } from './app';
import { expectAccessible } from './axe';
import { expect, test } from './fixtures';

test('the way from a first visit to the receipts is accessible', async ({ page }) => {
  await page.goto('/');
  for (const name of [
    'Next',
    'Next',
    'Next',
    'I understand and accept',
    'Get started',
    'Grade your first product',
    'Try an example',
    'Submit',
    /See the receipts/,
  ]) {
    await button(page, name).waitFor();
    await expectAccessible(page);
    await button(page, name).click();
  }
  await expect(text(page, 'How the score adds up')).toBeVisible();
  await expectAccessible(page);
});

test('a first grade can be made by keyboard alone', async ({ page }) => {
  const reach = async (target, key = 'Enter') => {
    await target.waitFor();
    for (
      let presses = 0;
      presses < 40 && !(await target.evaluate((node) => node === document.activeElement));
      presses++
    ) {
      await page.keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
    await page.keyboard.press(key);
  };
  await page.goto('/');
  await reach(button(page, 'Skip'));
  await reach(button(page, 'I understand and accept'));
  await reach(page.getByRole('radio', { name: 'Oily' }), 'Space');
  await expect(page.getByRole('radio', { name: 'Oily' })).toBeChecked();
  await reach(button(page, 'Get started'));
  await reach(button(page, 'Grade your first product'));
  await reach(button(page, 'Try an example'));
  await expect(field(page, 'Brand')).toHaveValue('Sample Co');
  await reach(button(page, 'Submit'));
  await expect(text(page, 'out of 100')).toBeVisible();
});

test("the browser's back, forward and reload follow the screens", async ({ page }) => {
  await onboard(page);
  await grade(page, NIACINAMIDE_SERUM);
  await button(page, /^Niacinamide/).click();
  await expect(text(page, 'Basis: position')).toBeVisible();
  await page.goBack();
  await expect(button(page, 'Find dupes')).toBeVisible();
  await page.goForward();
  await page.reload();
  await expect(text(page, 'Basis: position')).toBeVisible();
  await goBack(page);
  await openTab(page, 'Home');

  await page.goto('/report/no-such-report');
  await expect(text(page, 'This report is not here')).toBeVisible();
});

test("a refused price's error is in view on a small phone", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await onboard(page);
  await submit(page, NIACINAMIDE_SERUM, { 'Price (USD)': 'abc' });
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 0.9 });
});
