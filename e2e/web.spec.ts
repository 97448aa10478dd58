import { onboard } from './app';
import { expect, test } from './fixtures';

test('the first visit takes at most 900 kB, with no photo or barcode code', async ({ page, context }) => {
  const responses = [];
  context.on('response', (response) => responses.push(response));
  await onboard(page);
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);

  // The service worker takes the page's own files from the browser's cache, so each address counts once.
  const urls = [...new Set(responses.map((response) => response.url()))];
  const files = await Promise.all(
    urls.map(async (url) => {
      const response = await page.request.get(url, { headers: { 'Accept-Encoding': 'br' } });
      const text = await response.text();
      return { url, text, bytes: Number(response.headers()['content-length'] ?? text.length) };
    }),
  );
  const total = files.reduce((sum, { bytes }) => sum + bytes, 0);
  expect(total).toBeGreaterThan(300_000);
  expect(total).toBeLessThanOrEqual(900_000);
  const readers = files.filter(({ text }) => /tessedit_|ZXingModule\w*=|readBarcodesFromPixmap/.test(text));
  expect(readers.map(({ url }) => url)).toEqual([]);
});

test('the browser would install the app', async ({ page, context }) => {
  await page.goto('/');
  const session = await context.newCDPSession(page);
  const { errors, data } = await session.send('Page.getAppManifest');
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');

  expect(JSON.parse(data)).toMatchObject({ name: 'SkinGrade', display: 'standalone' });
  expect(errors).toEqual([]);
  // A test's profile is always a private one.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});
