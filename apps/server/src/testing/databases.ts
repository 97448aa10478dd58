import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import manifest from '../../package.json';
import type { DatabaseLocation } from '../config';

export interface TestDatabase {
  location: DatabaseLocation;
  drop: () => Promise<void>;
}

const scratchFolder = () => mkdtemp(join(tmpdir(), 'skingrade-test-'));
const remove = (folder: string) => rm(folder, { recursive: true, force: true });

/** An empty cluster to copy, since making one takes seconds. It is kept between runs. */
async function emptyCluster(): Promise<string> {
  const version = manifest.dependencies['@electric-sql/pglite'];
  const template = join(tmpdir(), `skingrade-pglite-${version}-${process.getuid?.() ?? 0}`);
  if (!existsSync(template)) {
    const { startEmbedded } = await import('../database/embedded');
    const folder = await scratchFolder();
    await (await startEmbedded(folder)).stop();
    // Another test file may have got there first.
    await rename(folder, template).catch(() => remove(folder));
  }
  return join(template, 'postgres');
}

export async function embeddedDatabase() {
  const dataDir = await scratchFolder();
  await cp(await emptyCluster(), join(dataDir, 'postgres'), { recursive: true });
  return { location: { dataDir }, drop: () => remove(dataDir) };
}

/** A new, empty database on the Postgres server that `serverUrl` names. */
async function realDatabase(serverUrl: string) {
  async function run(sql: string) {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(sql).finally(() => client.end());
  }
  const name = `skingrade_test_${randomUUID().replaceAll('-', '')}`;
  await run(`create database ${name}`);
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
  return { location: { url, poolSize: 10 }, drop: () => run(`drop database ${name} with (force)`) };
}

export function createTestDatabase(): Promise<TestDatabase> {
  const { TEST_DATABASE_URL } = process.env;
  return TEST_DATABASE_URL ? realDatabase(TEST_DATABASE_URL) : embeddedDatabase();
}
