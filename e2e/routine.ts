import type { Locator, Page } from '@playwright/test';
import { button, field, openTab } from './app';
import { expect } from './fixtures';

/** Noon on Monday 4 January 2027, for `page.clock`. */
export const MONDAY = new Date(2027, 0, 4, 12);

type Slot = 'Morning' | 'Evening';

export const checkbox = (page: Page, name: string | RegExp) => page.getByRole('checkbox', { name });

/** Playwright's own `check` wants the new state at once, and the app shows it a frame later. */
export async function setChecked(box: Locator, checked = true) {
  if ((await box.isChecked()) !== checked) await box.click();
  await expect(box).toBeChecked({ checked });
}

/** The steps of one slot, on Home or under the calendar's selected day. */
export const slotCard = (page: Page, slot: Slot) => page.getByRole('group', { name: slot, exact: true });

/** A day of the week on show in the calendar. Its name says what the day holds. */
export const calendarDay = (page: Page, weekday: string) =>
  page.getByRole('radio', { name: new RegExp(`^${weekday},`) });

/** From any tab, shelves a product by its name. A slot repeats daily, or on two nights for a retinoid or an acid. */
export async function shelve(page: Page, name: string, ...slots: Slot[]) {
  await openTab(page, 'Shelf');
  await button(page, 'Add a product').click();
  await field(page, 'Product name').fill(name);
  for (const slot of slots) await checkbox(page, slot).click();
  await button(page, 'Add to shelf').click();
  await expect(field(page, 'Product name')).toBeHidden();
  await expect(page).toHaveURL(/shelf$/);
}

/** From any tab, picks a shelf product for a slot of this week, and stays on the form that checks it. */
export async function chooseStep(page: Page, name: string, weekday: string, slot: Slot) {
  await openTab(page, 'Routine');
  await calendarDay(page, weekday).click();
  await button(page, `Add to the ${slot.toLowerCase()}`).click();
  await page.getByRole('button', { name }).click();
}

/** From any tab, adds a step that nothing blocks. */
export async function addStep(
  page: Page,
  name: string,
  weekday: string,
  slot: Slot,
  repeat: 'Just once' | 'Weekly' | 'Every day' = 'Just once',
) {
  await chooseStep(page, name, weekday, slot);
  await page.getByRole('radio', { name: repeat }).click();
  await button(page, 'Add to routine').click();
  await expect(slotCard(page, slot)).toContainText(name);
  await expect(page).toHaveURL(/routine$/);
}
