// Opens every screen by its address, as a subscriber with a month of use. SCREENSHOTS names a folder for pictures.
import { readFileSync } from 'node:fs';
import { localDay } from '@skingrade/core';
import { globSync } from 'tinyglobby';
import { ONE_MONTH, withHistory } from '../bench/routine/history';
import { subscribe } from './account';
import { onboard, text } from './app';
import { expectAccessible } from './axe';
import { expect, test } from './fixtures';
import { exportFile, importFile, openSettings } from './your-data';

const today = localDay(new Date());
const params = {
  gradeId: 'grade-retinol',
  productId: 'retinol',
  protocolId: 'glass-skin',
  date: today,
  slot: 'PM',
};
const paths = globSync('apps/mobile/src/features/*/routes.ts')
  .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(/path: '(.*?)'/g)])
  .map(([, path]) => `/${path.replace(/:(\w+)/g, (_, name) => params[name])}`)
  .sort();

test.describe.configure({ timeout: 600_000 });

test.beforeEach(async ({ page }) => {
  await onboard(page);
  await subscribe(page);
  await openSettings(page);
  await importFile(page, withHistory(await exportFile(page), ONE_MONTH, today));
});

async function visit(page, path, size) {
  await page.goto(path);
  await page.getByRole('heading').first().waitFor();
  await page.waitForLoadState('networkidle');
  await expect(text(page, /Something went wrong|is not here/)).toHaveCount(0);
  expect(new URL(page.url()).pathname).toBe(path);
  if (process.env.SCREENSHOTS) {
    await page.screenshot({ path: `${process.env.SCREENSHOTS}/${size}${path.replaceAll('/', '_')}.png` });
  }
}

/** Words that are split across two lines, or that run off the side of the window. */
const cutWords = (page) =>
  page.evaluate(() => {
    const cut = [];
    const texts = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const node = texts.currentNode;
      // An email address is one long word, which has to break somewhere.
      if (node.parentElement.closest('[aria-hidden=true]') || node.data.includes('@')) continue;
      for (const { 0: word, index } of node.data.matchAll(/\p{L}{2,12}(?!\p{L})(?<!\p{L}{13})/gu)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const boxes = [...range.getClientRects()];
        const split = new Set(boxes.map(({ top }) => top)).size > 1;
        if (split || boxes.some(({ left, right }) => left < innerWidth && right > innerWidth + 1))
          cut.push(word);
      }
    }
    return cut;
  });

test('every screen opens from a link, passes axe and has all its controls in the tab order', async ({
  page,
}) => {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  expect(paths.length).toBeGreaterThan(30);
  for (const path of paths) {
    await visit(page, path, '390');
    await expectAccessible(page);
    for (const role of ['button', 'checkbox', 'switch', 'link', 'slider'] as const) {
      const controls = page.getByRole(role, { disabled: false });
      const skipped = await controls.evaluateAll((nodes) =>
        nodes.filter((node) => node.tabIndex < 0).map((node) => node.outerHTML),
      );
      expect.soft(skipped, path).toEqual([]);
    }
  }
  expect(errors).toEqual([]);
});

test('no word is cut at 320 points with text at 200%', async ({ page, context }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.emulateMedia({ colorScheme: 'dark' });
  const session = await context.newCDPSession(page);
  await session.send('Page.enable');
  await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  for (const path of paths) {
    await visit(page, path, '320');
    await expect(page.locator('html')).toHaveCSS('font-size', '32px');
    expect.soft(await cutWords(page), path).toEqual([]);
  }
});
