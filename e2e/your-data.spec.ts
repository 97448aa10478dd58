import type { Page } from '@playwright/test';
import { subscribe } from './account';
import { button, field, goBack, grade, NIACINAMIDE_SERUM, onboard, openTab, text } from './app';
import { expectAccessible } from './axe';
import { expect, test } from './fixtures';
import { checkbox, shelve, slotCard } from './routine';
import { chooseFile, exportFile, importFile, openSettings } from './your-data';

test.use({ timezoneId: 'Pacific/Auckland' });

const NOTE = 'tingly, "mild"\nsecond line';

async function checkIn(page: Page) {
  await openTab(page, 'Home');
  await button(page, 'Check in').click();
  await checkbox(page, 'I did my routine').check();
  await field(page, 'Note').fill(NOTE);
  await button(page, 'Save').click();
  await expect(text(page, '1-day streak')).toBeVisible();
}

/** From Settings. It ends on Home again, with no reload. */
async function deleteAll(page: Page) {
  for (const name of [
    'Delete all data',
    'Delete everything',
    'Skip',
    'I understand and accept',
    'Get started',
  ]) {
    await button(page, name).click();
  }
  await expect(button(page, 'Grade your first product')).toBeVisible();
}

test('export, deletion and import give the data back unchanged', async ({ page }) => {
  await page.clock.setFixedTime(new Date('2027-02-01T08:00+13:00'));
  await onboard(page);
  await grade(page, NIACINAMIDE_SERUM, {
    'Product name': 'Sérum “Éclat”',
    'Price (USD)': '19,99',
    'Size (ml)': '7,5',
  });
  await button(page, 'Add to shelf').click();
  await button(page, 'On shelf').click();
  await shelve(page, 'Daily Moisturiser', 'Morning');
  await openTab(page, 'Home');
  await slotCard(page, 'Morning').getByRole('checkbox', { name: 'Daily Moisturiser' }).click();
  await checkIn(page);
  await openSettings(page);
  await expectAccessible(page);
  await button(page, /^Skin profile/).click();
  await checkbox(page, 'Even tone').click();
  await expectAccessible(page);
  await goBack(page);

  const exported = await exportFile(page);
  const { version, tables } = JSON.parse(exported);
  expect(version).toBe(1);
  expect(tables).toMatchObject({
    grades: [{ createdAt: '2027-01-31T19:00:00.000Z' }],
    check_ins: [{ date: '2027-02-01', note: NOTE }],
    shelf_items: [{}, {}],
    assignments: [{ slot: 'AM' }],
    ticked_days: [{ id: '2027-02-01' }],
    profile: [{ value: { goals: ['tone'] } }],
  });

  await deleteAll(page);
  await openSettings(page);
  await importFile(page, exported);
  await expect(text(page, '1-day streak')).toBeVisible();
  await page.reload();
  await expect(slotCard(page, 'Morning').getByRole('checkbox', { name: 'Daily Moisturiser' })).toBeChecked();
  await expect(button(page, /Sérum “Éclat”/).first()).toBeVisible();
  await openSettings(page);
  expect(await exportFile(page)).toBe(exported);

  await chooseFile(page, exported.slice(0, -20));
  await expect(text(page, /cut short/)).toBeVisible();
  await expectAccessible(page);
});

test('deleting all data leaves nothing on screen or in the browser, with no restart', async ({
  page,
  context,
}) => {
  const stored = async () => JSON.stringify(await context.storageState({ indexedDB: true }));
  await onboard(page);
  const { email } = await subscribe(page);
  await checkIn(page);
  await grade(page, NIACINAMIDE_SERUM, { 'Product name': 'Secret Serum' });
  await goBack(page);
  const traces = ['Secret Serum', 'tingly', email];
  for (const trace of traces) expect(await stored()).toContain(trace);
  expect(await context.cookies()).not.toEqual([]);

  await openSettings(page);
  await deleteAll(page);
  await expect(page.getByText(/Secret Serum|1-day streak/)).toHaveCount(0);
  for (const trace of traces) expect(await stored()).not.toContain(trace);
  await expect.poll(() => context.cookies()).toEqual([]);

  await grade(page, 'aqua, glycerin');
  await goBack(page);
  await openSettings(page);
  await expect(button(page, /Not signed in/)).toBeVisible();
  const { profile, usage, ...rest } = JSON.parse(await exportFile(page)).tables;
  expect(Object.values(rest).flat()).toMatchObject([
    { inciText: 'aqua, glycerin' },
    { grade: { letter: 'none' } },
  ]);
});
