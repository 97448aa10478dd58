import { basename } from 'node:path';
import { glob } from 'tinyglobby';
import { run } from './shell';

// Runs every `FOLDER/*.FOLDER.ts`, or those named, each in a process of its own and one at a time.
const [folder = '', ...wanted] = process.argv.slice(2);
const suites = new Map(
  (await glob(`${folder}/*.${folder}.ts`)).sort().map((file) => [basename(file, `.${folder}.ts`), file]),
);

await run('tsx', ['scripts/build.ts']);
for (const name of wanted.length > 0 ? wanted : suites.keys()) {
  const file = suites.get(name);
  if (!file) throw new Error(`No suite "${name}". There are: ${[...suites.keys()].join(', ')}.`);
  console.log(`\n## ${name}`);
  const { failed } = await run('tsx', [file], { reject: false });
  if (failed) process.exitCode = 1;
}
