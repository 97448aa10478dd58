import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { glob } from 'tinyglobby';
import app from '../apps/mobile/package.json';
import { expo } from './shell';

const APP = 'apps/mobile';

async function checkBundles(folder: string) {
  // Hermes' compiler ships for macOS, Windows and x64 Linux.
  const bytecode = process.platform !== 'linux' || process.arch === 'x64';
  await expo(
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--output-dir',
    folder,
    ...(bytecode ? [] : ['--no-bytecode']),
  );
  for (const platform of ['ios', 'android']) {
    const bundles = await glob(`_expo/static/js/${platform}/*.${bytecode ? 'hbc' : 'js'}`, { cwd: folder });
    assert.equal(bundles.length, 1, `One ${platform} bundle was expected.`);
  }
}

/** What the build would merge from the app's manifest and those that its libraries ship as source. */
async function androidPermissions(): Promise<string[]> {
  const libraries = Object.keys(app.dependencies).map((name) => `node_modules/${name}/android`);
  const files = await glob(
    [`${APP}/android/app`, ...libraries].map((at) => `${at}/src/main/AndroidManifest.xml`),
  );
  const text = (await Promise.all(files.map((file) => readFile(file, 'utf8')))).join('');
  const tags = [...text.matchAll(/<uses-permission\s[^>]*?android\.permission\.(\w+)[^>]*>/g)];
  const named = (found: RegExpExecArray[]) => new Set(found.map(([, name = '']) => name));
  const removed = named(tags.filter(([tag]) => tag.includes('tools:node="remove"')));
  return [...named(tags)].filter((name) => !removed.has(name)).sort();
}

async function checkPrebuild() {
  await expo('prebuild', '--no-install', '--clean');
  const manifest = await readFile(`${APP}/android/app/src/main/AndroidManifest.xml`, 'utf8');
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  assert.deepEqual(await androidPermissions(), [
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  assert.match(await readFile(`${APP}/android/app/src/main/res/drawable/ic_reminder.xml`, 'utf8'), /<vector/);
  const plist = await readFile(`${APP}/ios/SkinGrade/Info.plist`, 'utf8');
  assert.match(plist, /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  const asked = [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>/g)].map(
    ([, permission]) => permission,
  );
  assert.deepEqual(asked.sort(), ['Camera', 'PhotoLibrary']);
}

/** What can be proved of the phone builds without their SDKs: both bundles compile, and both projects generate. */
export async function checkNative(): Promise<void> {
  const folder = await mkdtemp(join(tmpdir(), 'skingrade-native-'));
  try {
    await checkBundles(folder);
    await checkPrebuild();
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
