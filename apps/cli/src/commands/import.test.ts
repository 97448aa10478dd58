import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { readConfig, startServer, withServices } from '@skingrade/server';
import { execa } from 'execa';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';

const LIST = '"Aqua, Niacinamide, Phenoxyethanol"';
const FILE = `name,price,size,colour,ingredients\nSerum,9.50,30 ml,red,${LIST}\nNo list,5,30 ml,red,\nNor here,,,,\n`;
let folder, origin;

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'skingrade-import-'));
  const mock = createServer((request, response) => {
    if (request.url === '/latest') response.writeHead(302, { Location: '/products.csv.gz' }).end();
    else if (request.url === '/products.csv.gz') response.end(gzipSync(FILE));
    else if (request.url === '/cut') response.write(FILE, () => response.destroy());
    else response.writeHead(404).end();
  });
  await once(mock.listen(0, '127.0.0.1'), 'listening');
  origin = `http://127.0.0.1:${mock.address().port}`;
  return () => rm(folder, { recursive: true }).finally(() => mock.close());
});

const skingradeImport = (...args) =>
  execa(
    process.execPath,
    ['--import', 'tsx', 'apps/cli/src/main.ts', 'import', '--data-dir', join(folder, 'data'), ...args],
    { reject: false },
  );

describe('skingrade import', { timeout: 180_000 }, () => {
  it('takes a URL and a file alike, and names each rejected row', async () => {
    const first = await skingradeImport(`${origin}/latest`, '--currency', 'usd');
    expect(first.exitCode, first.stderr).toBe(0);
    expect(first.stdout.split('\n')).toEqual([
      'Rejected row 3 (No list): A product needs an ingredient list.',
      'Rejected row 4 (Nor here): A product needs an ingredient list.',
      'Rejected 2 times: A product needs an ingredient list.',
      'Ignored columns: colour.',
      '3 rows: 1 added, 0 updated, 0 unchanged, 2 rejected.',
    ]);

    await writeFile(join(folder, 'a.csv'), FILE);
    const second = await skingradeImport(join(folder, 'a.csv'), '--currency', 'USD');
    expect(second.stdout).toContain('0 added, 0 updated, 1 unchanged');
  });

  it.each([
    [() => [`${origin}/gone?key=secret`], 1, /answered 404 for \/gone\.$/],
    [() => [`${origin}/cut`], 1, /broke off/],
    [() => ['http://'], 1, /URL is not valid/],
    [() => [join(folder, 'missing.csv')], 1, /There is no file/],
    [() => [folder, '--price-date', 'March'], 2, /year-month-day/],
  ])('says why it cannot start (%#)', async (args, exitCode, message) => {
    expect(await skingradeImport(...args())).toMatchObject({
      exitCode,
      stderr: expect.stringMatching(message),
    });
  });

  it('fills a demo while it runs', async () => {
    const config = readConfig({ demo: true, dataDir: join(folder, 'data') });
    const { url, stop } = await startServer(config, { host: '127.0.0.1', port: 0, distDir: folder });
    onTestFinished(stop);
    await writeFile(join(folder, 'b.csv'), `name,barcode,ingredients\nLate,96385074,${LIST}`);
    expect((await skingradeImport(join(folder, 'b.csv'))).stdout).toContain('1 added');
    expect(await (await fetch(`${url}/api/barcode/96385074`)).json()).toMatchObject({ name: 'Late' });
  });

  it('says so when another command holds the folder', async () => {
    const { exitCode, stderr } = await withServices({ dataDir: join(folder, 'data') }, () =>
      skingradeImport(`${origin}/latest`),
    );
    expect(exitCode).toBe(1);
    expect(stderr).toContain('Stop it first');
  });
});
