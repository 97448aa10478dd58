import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { build } from 'esbuild';
import { launchBrowser } from '../../scripts/browser';
import { copyVendorFiles } from '../../scripts/vendor';

/** Lends `use` a Chromium page that holds the app's own photo reader, as `window.tools`. */
export async function withReaderPage(use: (page: Page) => Promise<void>): Promise<void> {
  const folder = await mkdtemp(join(tmpdir(), 'skingrade-photos-'));
  await copyVendorFiles(folder);
  await build({ entryPoints: ['eval/photos/browser.ts'], outdir: folder, bundle: true, target: 'es2022' });
  const browser = await launchBrowser();
  try {
    const context = await browser.newContext();
    await context.route('http://localhost/**', (route) => {
      const { pathname } = new URL(route.request().url());
      return pathname === '/'
        ? route.fulfill({
            contentType: 'text/html',
            body: '<meta charset="utf-8"><script src="/browser.js"></script>',
          })
        : route.fulfill({ path: join(folder, pathname) });
    });
    const page = await context.newPage();
    await page.goto('http://localhost/');
    await use(page);
  } finally {
    await browser.close();
    await rm(folder, { recursive: true });
  }
}
