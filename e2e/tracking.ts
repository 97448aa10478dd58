import type { Page } from '@playwright/test';
import { button, field } from './app';
import { expect } from './fixtures';
import { checkbox, MONDAY, setChecked } from './routine';

const DAY_MS = 86_400_000;

/** Sets the clock to noon, that many days after `MONDAY`, and returns to the app as from another one. */
export async function goToDay(page: Page, offset: number) {
  await page.clock.setSystemTime(MONDAY.getTime() + offset * DAY_MS);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

export const slider = (page: Page, name: string) => page.getByRole('slider', { name });

/** A label on the titration screen, with its value: "Next step-up", "Average irritation". */
export const fact = (page: Page, label: string) => page.getByRole('group', { name: label });

export const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

/** Makes the day's first check-in, from Home or the titration screen, and comes back there. */
export async function checkIn(page: Page, { note = '', done = true, ...scores } = {}) {
  await button(page, /^Check in/).click();
  for (const [name, score] of Object.entries(scores)) await slider(page, name).fill(String(score));
  await setChecked(checkbox(page, 'I did my routine'), done);
  if (note) await field(page, 'Note').fill(note);
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
  // The address follows a moment after the screen, and a reload before then would open the form again.
  await expect(page).not.toHaveURL(/check-in/);
}

/** Checks in on `count` days in a row, from day `first`. */
export async function checkInDaily(page: Page, first: number, count: number, scores = {}) {
  for (let offset = first; offset < first + count; offset++) {
    await goToDay(page, offset);
    await checkIn(page, scores);
  }
}

/** Starts a plan for the shelf's retinoid, and stays on its screen. */
export async function startPlan(page: Page) {
  await page.goto('/titration');
  await button(page, 'Start at 2 nights a week').click();
  await expect(heading(page, '2 nights a week')).toBeVisible();
}
