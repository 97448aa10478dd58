import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, expect, it } from 'vitest';
import { useTestServer } from '../testing/harness';

const BUNDLE = '/_expo/static/js/web/index-0123456789abcdef0123456789abcdef.js';
const SCRIPT = 'console.log(1);'.repeat(1000);

const distDir = await mkdtemp(join(tmpdir(), 'skingrade-dist-'));
for (const [path, content] of Object.entries({
  'web/index.html': 'the app',
  [`web${BUNDLE}`]: SCRIPT,
  'web/sw.js': 'the worker',
  'web/sw.js.br': brotliCompressSync('the worker, packed'),
  'web/vendor/reader.wasm': 'wasm',
  'web/vendor/eng.traineddata.gz': 'packed data',
  'web/assets/node_modules/@scope/font.ttf': 'a font',
  'admin/index.html': 'the admin',
  'admin/assets/index-B1x_9aZk.js': 'its script',
  'cli/skingrade.js': 'not public',
})) {
  await mkdir(dirname(join(distDir, path)), { recursive: true });
  await writeFile(join(distDir, path), content);
}
afterAll(() => rm(distDir, { recursive: true }));

const server = useTestServer({ distDir });
const get = (path, headers = {}) =>
  fetch(server.url + path, { headers: { 'Accept-Encoding': 'gzip', ...headers } });

const FOR_EVER = 'public, max-age=31536000, immutable';
it.each([
  ['/', 'the app', 'text/html', 'no-cache'],
  ['/reset-password?token=a.b', 'the app', 'text/html', 'no-cache'],
  ['/administer', 'the app', 'text/html', 'no-cache'],
  ['/admin', 'the admin', 'text/html', 'no-cache'],
  ['/admin/products/7', 'the admin', 'text/html', 'no-cache'],
  ['/sw.js', 'the worker', 'javascript', 'no-cache'],
  ['/vendor/reader.wasm', 'wasm', 'application/wasm', 'no-cache'],
  ['/vendor/eng.traineddata.gz', 'packed data', 'application/gzip', 'no-cache'],
  ['/assets/node_modules/%40scope/font.ttf', 'a font', 'font/ttf', 'no-cache'],
  ['/admin/assets/index-B1x_9aZk.js', 'its script', 'javascript', FOR_EVER],
])('serves %s', async (path, content, type, caching) => {
  const response = await get(path);
  expect(await response.text()).toBe(content);
  expect(response.headers.get('Content-Type')).toContain(type);
  expect(response.headers.get('Cache-Control')).toBe(caching);
});

it.each(['/vendor/gone.js', '/admin/assets/gone.js', '/..%2Fcli/skingrade.js', '/%00.js', '/%E0%A4%A.js'])(
  'has nothing at %s',
  async (path) => {
    const { status, headers } = await get(path);
    expect([status, headers.get('Cache-Control')]).toEqual([404, 'no-store']);
  },
);

it('compresses a bundle, and prefers a copy that the build compressed', async () => {
  const bundle = await get(BUNDLE);
  expect([bundle.headers.get('Content-Encoding'), bundle.headers.get('Cache-Control')]).toEqual([
    'gzip',
    FOR_EVER,
  ]);
  expect(await bundle.text()).toBe(SCRIPT);
  expect(await (await get('/sw.js', { 'Accept-Encoding': 'br' })).text()).toBe('the worker, packed');
});

it('answers 304 for a file that the browser holds', async () => {
  const etag = (await get('/')).headers.get('ETag');
  const revalidate = (path) => get(path, { 'If-None-Match': etag, 'Cache-Control': 'max-age=0' });
  expect([(await revalidate('/')).status, (await revalidate('/admin')).status]).toEqual([304, 200]);
});

it.each(['/', '/api/health', '/api/account'])(
  'sends security headers that suit plain http with %s',
  async (path) => {
    const headers = Object.fromEntries((await get(path)).headers);
    expect(headers).toMatchObject({
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'DENY',
      'referrer-policy': 'no-referrer',
    });
    expect(headers['content-security-policy']).toContain(
      "default-src 'self';script-src 'self' 'wasm-unsafe-eval';",
    );
    expect(headers['content-security-policy']).not.toMatch(/https?:|\*|upgrade-insecure/);
    expect(headers).not.toHaveProperty('strict-transport-security');
    expect(headers).not.toHaveProperty('access-control-allow-origin');
  },
);
