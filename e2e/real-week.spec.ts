import type { Page } from '@playwright/test';
import { button, goBack, onboard, openTab, text } from './app';
import { expectAccessible } from './axe';
import { expect, test } from './fixtures';
import { calendarDay, MONDAY, setChecked, shelve, slotCard } from './routine';
import { checkIn, checkInDaily, goToDay, heading } from './tracking';

const SHELF = [
  'Retinol serum',
  'Glycolic acid toner',
  'Salicylic acid cleanser',
  'Barrier moisturiser',
  'Sunscreen SPF 50',
];
const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

/** Reads each day of the week on show, and expects that many retinol nights with no acid and no warning. */
async function expectSafeWeek(page: Page, retinolNights: number) {
  await openTab(page, 'Routine');
  const evenings = [];
  for (const weekday of WEEKDAYS) {
    await calendarDay(page, weekday).click();
    await expect(page.getByRole('heading', { name: new RegExp(`^${weekday},`) })).toBeVisible();
    await expect(slotCard(page, 'Morning')).toContainText('Sunscreen SPF 50');
    await expect(text(page, /Blocking conflict|Sunscreen needed/)).toHaveCount(0);
    evenings.push(await slotCard(page, 'Evening').innerText());
  }
  const withRetinol = evenings.filter((evening) => evening.includes('Retinol serum'));
  expect(withRetinol).toHaveLength(retinolNights);
  expect(withRetinol.filter((evening) => /acid (toner|cleanser)/.test(evening))).toEqual([]);
  await calendarDay(page, 'Monday').click();
}

const openTitration = (page: Page) => button(page, /^Retinoid titration/).click();

test('a free user plans a real week, and titrates its retinol from 2 nights to 7', async ({ page }) => {
  test.slow();
  await page.clock.install({ time: MONDAY });
  await onboard(page);
  for (const name of SHELF) await shelve(page, name);
  await openTab(page, 'Routine');
  await button(page, /^Plan my cycle/).click();
  await button(page, 'Use this plan').click();
  await expectSafeWeek(page, 2);

  await openTitration(page);
  await expect(button(page, 'Start at 2 nights a week')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Start at 2 nights a week').click();
  await expect(text(page, 'In purge window')).toBeVisible();

  // The first evening is lived in full: its steps are ticked, and the check-in follows.
  await goBack(page);
  await openTab(page, 'Home');
  for (const step of await slotCard(page, 'Evening').getByRole('checkbox').all()) await setChecked(step);
  await checkIn(page, { Irritation: 2, Breakouts: 1, note: 'First night' });
  await expect(text(page, '1-day streak')).toBeVisible();
  await openTitration(page);

  for (const [period, nights] of [3, 5, 7].entries()) {
    await checkInDaily(page, period * 14 + 1, 7, { Irritation: 1, Breakouts: 2 });
    await expect(text(page, `On course to step up to ${nights} nights.`)).toBeVisible();
    await goToDay(page, (period + 1) * 14);
    await expect(heading(page, `${nights} nights a week`)).toBeVisible();

    await expect(text(page, 'Little room to recover')).toHaveCount(nights === 5 ? 1 : 0);
    if (nights === 7) {
      await expect(text(page, 'Titration is skipping some nights')).toBeVisible();
      await expectAccessible(page);
      await button(page, 'Take Glycolic acid toner off those nights').click();
    }
    await expect(text(page, 'Titration is skipping some nights')).toHaveCount(0);
    await goBack(page);
    await expectSafeWeek(page, nights);
    await openTitration(page);
  }

  await checkInDaily(page, 42, 7, { Irritation: 1 });
  await goToDay(page, 56);
  await page.reload();
  await expect(text(page, 'Plan complete')).toBeVisible();
  await expect(text(page, 'Purge window over')).toBeVisible();
  await expect(
    page.getByRole('img', { name: /^Irritation over 29 check-ins/ }).getByTestId('score-line'),
  ).toBeVisible();
});
