import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createAdminClient } from '@skingrade/contract/admin';
import { execa } from 'execa';
import { expect, it, onTestFinished } from 'vitest';

const skingrade = (args, env = {}) =>
  execa(process.execPath, ['--import', 'tsx', 'apps/cli/src/main.ts', ...args], {
    env: { DATABASE_URL: '', PUBLIC_URL: '', ...env },
    reject: false,
  });

async function serveDemo(dataDir) {
  const child = skingrade(['serve', '--demo', '--port', '0', '--data-dir', dataDir]);
  onTestFinished(() => void child.kill('SIGKILL'));
  const output = String((await once(child.stdout, 'data'))[0]);
  const [url, port] = /http:\/\/127\.0\.0\.1:(\d+)/.exec(output);
  const stop = (signal) => child.kill(signal) && child;
  return { output, port, stop, api: createAdminClient({ baseUrl: url, csrfToken: () => undefined }) };
}

const setUp = ({ api }, printed, email) =>
  api.setUpCurator({
    body: { token: /token=([\w-]+)/.exec(printed)[1], email, password: 'a long test password' },
  });

it(
  'lets commands into a running demo but no second server, and keeps its data through a kill',
  { timeout: 180_000 },
  async () => {
    const dataDir = await mkdtemp(join(tmpdir(), 'skingrade-serve-'));
    onTestFinished(() => rm(dataDir, { recursive: true, force: true }));
    const curator = (...args) => skingrade(['curator', ...args, '--data-dir', dataDir]);

    const first = await serveDemo(dataDir);
    expect((await setUp(first, first.output, 'first@example.com')).ok).toBe(true);
    const [listed, sameFolder, samePort] = await Promise.all([
      curator('list'),
      skingrade(['serve', '--demo', '--port', '0', '--data-dir', dataDir]),
      skingrade(['serve', '--demo', '--port', first.port, '--data-dir', dataDir]),
    ]);
    expect(listed.stdout).toBe('first@example.com');
    expect(sameFolder).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('Another skingrade process'),
    });
    expect(samePort).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(`Port ${first.port} is in use`),
    });
    await first.stop('SIGKILL');

    const invited = await curator('add', 'Second@Example.com');
    const second = await serveDemo(dataDir);
    expect(second.output).not.toContain('token=');
    expect((await setUp(second, invited.stdout, 'second@example.com')).ok).toBe(true);
    expect(await second.stop('SIGTERM')).toMatchObject({ exitCode: 0, stderr: '' });
    expect((await curator('list')).stdout).toBe('first@example.com\nsecond@example.com');
  },
);

it.each([
  [['serve'], {}, 1, 'Set DATABASE_URL'],
  [['serve', '--port', '70000'], {}, 2, 'from 0 to 65535'],
  [
    ['serve', '--port', '0'],
    { DATABASE_URL: `postgres:///skingrade?host=${tmpdir()}/none` },
    1,
    'Cannot use the database',
  ],
  [['curator', 'add', 'nobody'], {}, 1, 'Enter an email address'],
])('explains why %j cannot run', async (args, env, exitCode, message) => {
  expect(await skingrade(args, env)).toMatchObject({ exitCode, stderr: expect.stringContaining(message) });
});
