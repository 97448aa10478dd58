import { test as base, expect, type Page } from '@playwright/test';
import { serveDemo, type Demo } from '../scripts/serve-demo';

export { expect };
export { expectAccessible } from './axe';

export const CURATOR = { email: 'curator@example.com', password: 'a long test password' };

export const setupLink = (demo: Demo) => /\/admin\/setup\?\S+/.exec(demo.output())?.[0] ?? '';

/** These tests change the catalog and the reference, so each has a server of its own. */
export const test = base.extend<{ demo: Demo; admin: Page; colleague: Page }>({
  viewport: { width: 1280, height: 900 },
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  demo: async ({}, use) => {
    const demo = await serveDemo();
    await expect.poll(() => setupLink(demo)).not.toBe('');
    await use(demo);
    await demo.stop();
  },
  baseURL: ({ demo }, use) => use(demo.url),
  page: async ({ page, demo }, use) => {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('console', (line) => /Content Security Policy/.test(line.text()) && faults.push(line.text()));
    page.on('request', (request) => request.url().startsWith(demo.url) || faults.push(request.url()));
    await use(page);
    expect(faults).toEqual([]);
  },
  /** The first curator's page, signed in. */
  admin: async ({ page, demo }, use) => {
    const token = new URL(setupLink(demo), demo.url).searchParams.get('token');
    await expect(await page.request.post('/api/admin/setup', { data: { token, ...CURATOR } })).toBeOK();
    await page.goto('/admin/');
    await use(page);
  },
  /** A second window, for edits that meet. */
  colleague: async ({ admin }, use) => use(await admin.context().newPage()),
});

export const button = (page, name: string) => page.getByRole('button', { name, exact: true });
export const field = (page, label: string) => page.getByLabel(label, { exact: true });
export const link = (page, name: string) => page.getByRole('main').getByRole('link', { name, exact: true });
export const heading = (page, name: string | RegExp) => page.getByRole('heading', { name, exact: true });

export async function open(page: Page, name: string) {
  await page.getByRole('navigation', { name: 'Pages' }).getByRole('link', { name }).click();
}

export async function confirm(page: Page, answer: string) {
  await button(page.getByRole('dialog'), answer).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
