import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress } from 'node:zlib';
import { glob } from 'tinyglobby';
import manifest from '../package.json';
import { run, step } from './shell';

interface Target {
  title: string;
  sources: string[];
  build: (folder: string, revision: string) => Promise<unknown>;
}

const targets: Record<string, Target> = {
  cli: {
    title: 'Building the command and the server',
    sources: ['apps/cli', 'apps/server'],
    build: async (outdir) =>
      (await import('esbuild')).build({
        entryPoints: {
          skingrade: 'apps/cli/src/main.ts',
          'rating-thread': 'apps/server/src/catalog/rating-thread.ts',
        },
        outdir,
        bundle: true,
        splitting: true,
        platform: 'node',
        format: 'esm',
        target: 'node20',
        // A library's malformed manifest is nothing that a user can act on.
        logOverride: { 'package.json': 'silent' },
        // What cannot be bundled (native code, wasm, dynamic requires) is a dependency of the root package.
        external: Object.keys(manifest.dependencies),
        banner: {
          js: "import { createRequire as makeRequire } from 'node:module'; const require = makeRequire(import.meta.url);",
        },
      }),
  },
  admin: {
    title: 'Building the admin',
    sources: ['apps/admin'],
    build: (folder) =>
      run('vite', ['build', '--outDir', `../../${folder}`, '--logLevel', 'warn'], { cwd: 'apps/admin' }),
  },
  web: {
    title: 'Building the web app (about a minute the first time)',
    sources: ['apps/mobile'],
    build: async (folder, revision) => (await import('./build-web')).buildWeb(folder, revision),
  },
};

async function fingerprint(sources: string[]): Promise<string> {
  const files = await glob([...sources, 'packages', 'scripts', 'package-lock.json'], {
    ignore: ['**/node_modules', '**/*.test.*', '**/*.tsbuildinfo', 'apps/mobile/{ios,android,dist}'],
  });
  // Expo writes these settings into the app's code.
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const hash = createHash('sha256').update(JSON.stringify(settings.sort()));
  for (const file of files.sort()) hash.update(file).update(await readFile(file));
  return hash.digest('hex');
}

/** The server sends FILE.br where there is one, and that can be squeezed harder than a reply on the fly. */
async function precompress(folder: string): Promise<void> {
  const files = await glob('**/*.{js,css,ttf}', { cwd: folder, absolute: true, ignore: 'vendor' });
  const compress = promisify(brotliCompress);
  await Promise.all(files.map(async (file) => writeFile(`${file}.br`, await compress(await readFile(file)))));
}

const wanted = process.argv.slice(2);
for (const [name, target] of Object.entries(targets)) {
  if (wanted.length > 0 && !wanted.includes(name)) continue;
  const folder = `dist/${name}`;
  const stamp = `dist/.${name}.sha256`;
  const current = await fingerprint(target.sources);
  if (existsSync(folder) && existsSync(stamp) && (await readFile(stamp, 'utf8')) === current) continue;

  await Promise.all([rm(stamp, { force: true }), rm(folder, { recursive: true, force: true })]);
  await mkdir(folder, { recursive: true });
  await step(target.title, async () => {
    await target.build(folder, current);
    if (name !== 'cli') await precompress(folder);
  });
  await writeFile(stamp, current);
}
