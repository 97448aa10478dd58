import { expect, test } from '@playwright/test';
import { build } from 'esbuild';

// The app is built without a DSN, so its crash reporting is bundled here alone, on a page that the test serves.
const ORIGIN = 'http://skingrade.test';
const SCRIPT = '/_expo/static/js/web/index.js';
const APP = `
  import { crashes } from './apps/mobile/src/platform/crashes.web';
  crashes.watch('http://key@skingrade.test/1');
  console.log('Tingly');
  history.pushState(null, '', '/search?q=Retinol');
  function showReport() { throw new TypeError('No Retinol in Night Drops'); }
  try { showReport(); } catch (error) { crashes.report(error); }
  document.querySelector('button').onclick = () => {
    Promise.reject({ 'Night Drops': 'Am I safe while pregnant?' });
    JSON.parse('Tingly cheeks');
  };
`;

test("a browser's crash reports hold the place of a fault, and nothing that the user typed", async ({
  page,
}) => {
  const { outputFiles } = await build({
    stdin: { contents: APP, resolveDir: '.' },
    bundle: true,
    write: false,
  });
  const sent: string[] = [];
  await page.route('**', (route) => {
    const body = route.request().postData();
    if (body) sent.push(body);
    return route.request().url().endsWith(SCRIPT)
      ? route.fulfill({ contentType: 'text/javascript', body: outputFiles[0].text })
      : route.fulfill({
          contentType: 'text/html',
          body: `<button aria-label="Night Drops">Go</button><script src="${SCRIPT}"></script>`,
        });
  });

  await page.goto(`${ORIGIN}/reset-password?token=Secret`);
  await expect.poll(() => sent.length).toBe(1);
  await page.getByRole('button').click();
  await expect.poll(() => sent.length).toBe(3);

  expect(sent.join()).not.toMatch(/Retinol|Night Drops|Tingly|pregnant|Secret|reset-password/);
  const faults = sent.map((envelope) => JSON.parse(envelope.split('\n')[2]).exception.values[0]);
  expect(faults.map(({ type }) => type).sort()).toEqual(['Error', 'SyntaxError', 'TypeError']);
  expect(faults[0].stacktrace.frames.at(-1)).toMatchObject({
    filename: ORIGIN + SCRIPT,
    function: 'showReport',
  });
});
