import { join } from 'node:path';
import { build } from 'esbuild';
import { glob } from 'tinyglobby';
import { expo } from './shell';
import { copyVendorFiles } from './vendor';

/** Code that is fetched, and then kept, only when its feature is first used. Metro names it after its first file. */
const ON_DEMAND = /\/(?:photo-reader|barcode-decoder|sentry)[^/]*\.js$/i;

async function buildServiceWorker(folder: string, revision: string) {
  const files = await glob(['index.html', 'icon.svg', '_expo/**/*.js', 'assets/**'], { cwd: folder });
  const kept = files.filter((file) => !ON_DEMAND.test(file));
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
