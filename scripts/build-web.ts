import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { glob } from 'tinyglobby';
import { expo } from './shell';
import { copyVendorFiles } from './vendor';

/** Libraries whose chunks are fetched, and then kept, only when their feature is first used. */
const ON_DEMAND = /tesseract|zxing|sentry/i;

async function buildServiceWorker(folder: string, revision: string) {
  const files = await glob(['index.html', 'icon.svg', '_expo/**/*.js', 'assets/**'], { cwd: folder });
  const read = (file: string) => readFileSync(join(folder, file), 'utf8');
  const page = read('index.html');
  const kept = files.filter(
    (file) => !file.endsWith('.js') || page.includes(file) || !ON_DEMAND.test(read(file)),
  );
  // A name that holds its content's hash needs no revision, and is then taken from the browser's own cache.
  const manifest = kept.map((file) => ({ url: `/${file}`, revision: file.includes('/') ? null : revision }));
  await build({
    entryPoints: ['apps/mobile/service-worker.ts'],
    outfile: join(folder, 'sw.js'),
    bundle: true,
    minify: true,
    define: { PRECACHE: JSON.stringify(manifest), 'process.env.NODE_ENV': '"production"' },
  });
}

export async function buildWeb(folder: string, revision: string): Promise<void> {
  await expo('export', '--platform', 'web', '--output-dir', `../../${folder}`);
  await buildServiceWorker(folder, revision);
  await copyVendorFiles(folder);
}
