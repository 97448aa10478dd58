import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { execa } from 'execa';
import { glob } from 'tinyglobby';
import which from 'which';

export interface Postgres {
  /** Its `postgres` database, as the superuser. */
  url: string;
  /** The folder of `pg_dump` and the other programs. */
  bin: string;
  /** Stops it at once, with no checkpoint, as a crash does. */
  crash: () => Promise<void>;
  start: () => Promise<void>;
  /** Stops it and deletes its files. */
  stop: () => Promise<void>;
}

async function findPrograms(): Promise<string> {
  const [debian] = await glob('*/bin/initdb', { cwd: '/usr/lib/postgresql', absolute: true });
  const initdb = debian ?? (await which('initdb', { nothrow: true }));
  if (!initdb) throw new Error('Postgres is not installed. On Debian: apt-get install postgresql');
  return dirname(initdb);
}

async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Postgres refuses to run as root. */
async function unprivilegedUser(): Promise<{ uid: number; gid: number } | undefined> {
  if (process.getuid?.() !== 0) return undefined;
  const id = async (flag: string) => Number((await execa('id', [flag, 'nobody'])).stdout);
  return { uid: await id('-u'), gid: await id('-g') };
}

/** Starts a throwaway cluster on a free loopback port. `settings` are as in postgresql.conf. */
export async function startPostgres(settings: Record<string, string> = {}): Promise<Postgres> {
  const [bin, port, user] = await Promise.all([findPrograms(), freePort(), unprivilegedUser()]);
  const folder = await mkdtemp(join(tmpdir(), 'skingrade-postgres-'));
  if (user) await chown(folder, user.uid, user.gid);
  const run = async (program: string, ...args: string[]) => {
    await execa(join(bin, program), ['--pgdata', join(folder, 'data'), ...args], { cwd: folder, ...user });
  };

  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    ...settings,
  })
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' ');
  const start = () => run('pg_ctl', 'start', '--log', 'log', '--options', options);
  const crash = () => run('pg_ctl', 'stop', '--mode', 'immediate');

  await run(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--locale=C.UTF-8',
    '--no-sync',
  );
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    bin,
    crash,
    start,
    stop: () => crash().finally(() => rm(folder, { recursive: true, force: true })),
  };
}
