import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buy } from './account';
import { button, field, onboard, openTab, text } from './app';
import { expect, test } from './fixtures';
import { exportFile, importFile, openSettings } from './your-data';

const FOLDER = 'apps/mobile/src/data/released';
const SECOND_DAY = new Date('2027-01-05T12:00Z');
const DRAFT = 'Aqua, Urea';

const fileOf = (release: string, name: string) => readFileSync(join(FOLDER, release, name), 'utf8');

test.use({ timezoneId: 'UTC' });

const recording = process.env.RECORD_RELEASE;
if (recording) {
  test('records the browser’s data of a new release', async ({ page, context }) => {
    await page.clock.setFixedTime(SECOND_DAY);
    // One active keeps the cached reference small, and an old version keeps it out of use.
    await context.route('**/api/reference', async (route) => {
      const reference = await (await route.fetch({ headers: {} })).json();
      const actives = reference.actives.filter(({ id }) => id === 'niacinamide');
      await route.fulfill({
        json: { ...reference, version: '2026.1', actives, markers: [] },
      });
    });
    await onboard(page);
    await openTab(page, 'Grade');
    await field(page, 'Ingredient list').fill(DRAFT);
    await openSettings(page);
    await importFile(page, fileOf(recording, 'export.json'));
    await page.goto('/premium');
    await buy(page);
    const [{ indexedDB }] = (await context.storageState({ indexedDB: true })).origins;
    writeFileSync(join(FOLDER, recording, 'indexeddb.json'), JSON.stringify(indexedDB), { flag: 'wx' });
  });
}

for (const release of readdirSync(FOLDER).filter((name) => /^\d/.test(name))) {
  test(`the browser’s data of ${release} opens whole`, async ({ browser, demo, viewport, timezoneId }) => {
    const indexedDB = JSON.parse(fileOf(release, 'indexeddb.json'));
    const context = await browser.newContext({
      viewport,
      timezoneId,
      storageState: { cookies: [], origins: [{ origin: demo.url, localStorage: [], indexedDB }] },
    });
    // The server never knew the stored account, and would sign it out.
    await context.route('**/api/**', (route) => route.abort());
    const page = await context.newPage();
    await page.clock.setFixedTime(SECOND_DAY);
    await page.goto(demo.url);

    await expect(text(page, '2-day streak')).toBeVisible();
    await openTab(page, 'Grade');
    await expect(field(page, 'Ingredient list')).toHaveValue(DRAFT);
    await openSettings(page);
    await expect(button(page, /@example\.com/)).toBeVisible();
    await expect(button(page, /^Annual Premium/)).toBeVisible();
    expect(JSON.parse(await exportFile(page)).tables).toMatchObject(
      JSON.parse(fileOf(release, 'export.json')).tables,
    );
    await context.close();
  });
}
