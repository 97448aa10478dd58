import { test as base } from '@playwright/test';
import { serveDemo, type Demo } from '../scripts/serve-demo';

export { expect } from '@playwright/test';

/** Each worker has a demo server of its own, and each test a fresh browser profile. */
export const test = base.extend<object, { demo: Demo }>({
  demo: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const demo = await serveDemo();
      await use(demo);
      await demo.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ demo }, use) => use(demo.url),
});
