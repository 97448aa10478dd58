import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { glob } from 'tinyglobby';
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

async function checkPrebuild() {
  await expo('prebuild', '--no-install', '--clean');
  const manifest = await readFile(`${APP}/android/app/src/main/AndroidManifest.xml`, 'utf8');
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android\.permission\.CAMERA/);
  const plist = await readFile(`${APP}/ios/SkinGrade/Info.plist`, 'utf8');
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
