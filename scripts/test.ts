import { existsSync } from 'node:fs';
import { ExecaError } from 'execa';
import { glob } from 'tinyglobby';
import { ensureBrowser } from './browser';
import { checkImports } from './check-imports';
import { checkNative } from './check-native';
import { run, step } from './shell';

async function types() {
  for (const project of await glob(['tsconfig.json', '{apps,packages}/*/tsconfig.json'])) {
    await run('tsc', ['--project', project]);
  }
}

async function components() {
  if (!existsSync('node_modules/better-sqlite3/build/Release/better_sqlite3.node')) {
    await step('Setting up SQLite (up to two minutes, once)', () =>
      run('npm', ['rebuild', 'better-sqlite3']),
    );
  }
  await run('jest', [], { cwd: 'apps/mobile' });
}

async function browser(...filters: string[]) {
  await ensureBrowser();
  await run('tsx', ['scripts/build.ts']);
  await run('playwright', ['test', ...filters]);
}

const stages = {
  format: () => run('prettier', ['--check', '--log-level', 'warn', '.']),
  lint: () => run('eslint', ['--max-warnings', '0', '.']),
  types,
  imports: checkImports,
  unused: () => run('knip', ['--no-progress']),
  unit: () => run('vitest', ['run']),
  components,
  browser,
};

const onRequest = {
  acceptance: () => browser('e2e/acceptance'),
  native: checkNative,
  postgres: () => run('tsx', ['scripts/with-postgres.ts', 'npx', 'vitest', 'run', 'apps/server']),
  outage: () => run('tsx', ['scripts/check-outage.ts']),
  package: () => run('tsx', ['scripts/check-package.ts', 'tarball']),
};

const all = new Map<string, () => Promise<unknown>>(Object.entries({ ...stages, ...onRequest }));
const wanted = process.argv.slice(2);
const failed: string[] = [];
for (const name of wanted.length > 0 ? wanted : Object.keys(stages)) {
  const stage = all.get(name);
  if (!stage) throw new Error(`No stage "${name}". There are: ${[...all.keys()].join(', ')}.`);
  await step(`Checking: ${name}`, stage).catch((error: unknown) => {
    console.error(error instanceof ExecaError ? error.shortMessage : error);
    failed.push(name);
  });
}
if (failed.length > 0) {
  console.error(`✗ Failed: ${failed.join(', ')}. Run one again with: npm test -- STAGE`);
  process.exitCode = 1;
}
