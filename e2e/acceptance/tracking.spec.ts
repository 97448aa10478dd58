import { button, onboard, text } from '../app';
import { expect, test } from '../fixtures';
import { MONDAY, shelve } from '../routine';
import { checkIn, checkInDaily, fact, goToDay, heading, startPlan } from '../tracking';

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: MONDAY });
  await onboard(page);
});

test('Check 8: 14 check-ins at irritation 1 step a plan up to 3 nights, with a new date', async ({
  page,
}) => {
  await shelve(page, 'Retinol serum');
  await startPlan(page);
  await expect(fact(page, 'Next step-up')).toContainText('Monday, Jan 18');
  await checkInDaily(page, 0, 14, { Irritation: 1 });
  await expect(heading(page, '2 nights a week')).toBeVisible();

  await page.goto('/');
  await goToDay(page, 14);
  await button(page, /^Retinoid titration/).click();
  await expect(heading(page, '3 nights a week')).toBeVisible();
  await expect(fact(page, 'Next step-up')).toContainText('Monday, Feb 1');
  await expect(text(page, 'Stepped up today')).toBeVisible();
  await expect(text(page, 'Irritation averaged 1 over 14 check-ins').first()).toBeVisible();
});

test('Check 9: after a missed day, a streak of 5 starts again at 1', async ({ page }) => {
  await checkInDaily(page, 0, 5);
  await expect(text(page, '5-day streak')).toBeVisible();
  await goToDay(page, 6);
  await expect(text(page, 'No streak yet')).toBeVisible();
  await checkIn(page, { done: true });
  await expect(text(page, '1-day streak')).toBeVisible();
});
