import { subscribe } from './account';
import { button, goBack, onboard, openTab, text } from './app';
import { expectAccessible } from './axe';
import { expect, test } from './fixtures';
import { calendarDay, checkbox, chooseStep, MONDAY, shelve, slotCard } from './routine';

test('Home rolls over at midnight, and yesterday keeps its ticks', async ({ page }) => {
  await page.clock.install({ time: new Date(2027, 0, 4, 23, 30) });
  await onboard(page);
  await shelve(page, 'Retinol Serum', 'Evening');
  await shelve(page, 'Barrier Cream', 'Evening');
  await openTab(page, 'Home');
  await button(page, 'Tick all evening steps').click();
  await expect(slotCard(page, 'Evening')).toContainText('Done');
  await expectAccessible(page);

  await page.clock.fastForward('31:00');
  await expect(text(page, 'Recovery night')).toBeVisible();
  await expect(checkbox(page, 'Barrier Cream')).not.toBeChecked();
  await openTab(page, 'Routine');
  await expect(calendarDay(page, 'Tuesday')).toBeChecked();
  await expect(calendarDay(page, 'Monday')).toHaveAccessibleName(/all done/);
});

test('an edit that causes a block is flagged, and resolved from the calendar', async ({ page }) => {
  await page.clock.setFixedTime(MONDAY);
  await onboard(page);
  await shelve(page, 'Retinol Serum', 'Evening');
  await shelve(page, 'Glow Toner', 'Evening');
  await shelve(page, 'Salicylic Acid Gel');
  await expectAccessible(page);
  await button(page, /^Glow Toner/).click();
  await checkbox(page, /^AHA$/).click();
  await expect(text(page, 'Blocking conflict')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();

  await openTab(page, 'Home');
  await button(page, /1 conflict to resolve/).click();
  await expectAccessible(page);
  await button(page, 'Resolve').click();
  await button(page, /Take Glow Toner out/).click();
  await expect(button(page, 'Resolve')).toBeHidden();
  await expect(calendarDay(page, 'Thursday')).toHaveAccessibleName(/Retinoid night, has a warning/);

  await chooseStep(page, 'Salicylic Acid Gel', 'Thursday', 'Evening');
  await expectAccessible(page);
  await button(page, 'Add to Friday evening instead').click();
  await calendarDay(page, 'Friday').click();
  await expect(slotCard(page, 'Evening')).toContainText('Two acids at once');
  await button(page, /^Plan my cycle/).click();
  await expectAccessible(page);
});

test('the flagship protocol runs from the library to its last day', async ({ page }) => {
  await page.clock.install();
  await onboard(page);
  await subscribe(page);
  await button(page, /Follow a protocol/).click();
  await expectAccessible(page);
  await button(page, /Glass Skin Protocol/).click();
  await expectAccessible(page);
  await button(page, 'Start').click();
  await expectAccessible(page);
  await button(page, 'I own these: add to my shelf').click();
  await button(page, 'Start today').click();
  await expect(text(page, /Take a photo by a window/)).toBeVisible();
  for (const slot of ['morning', 'evening']) await button(page, `Tick all ${slot} steps`).click();
  await button(page, /Day 1 of 28/).click();
  await expect(text(page, /Every step ticked on 1 day/)).toBeVisible();
  await goBack(page);

  const skipDays = async (days: number) => {
    await page.clock.setSystemTime(Date.now() + days * 86_400_000);
    await page.reload();
  };
  await skipDays(14);
  await expect(text(page, /Your first retinoid night/)).toBeVisible();
  await skipDays(28);
  await button(page, /You finished Glass Skin Protocol/).click();
  await expect(button(page, /Retinoid titration/)).toBeVisible();
});
