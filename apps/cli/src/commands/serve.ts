import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { InvalidArgumentError, type Command } from 'commander';

interface Options {
  demo?: boolean;
  port: number;
  host: string;
  dataDir?: string;
}

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65535)
    throw new InvalidArgumentError('Give a number from 0 to 65535.');
  return Number(text);
}

/** The bundle lies in dist/cli, and this source file four folders below dist's parent. */
const distDir = fileURLToPath(
  new URL(import.meta.url.endsWith('.ts') ? '../../../../dist' : '..', import.meta.url),
);

async function serve({ demo, port, host, dataDir }: Options): Promise<void> {
  const { inviteFirstCurator, readConfig, startServer } = await import('@skingrade/server');
  const config = readConfig(demo ? { demo, dataDir } : {});
  if (!demo && 'dataDir' in config.database) {
    throw new Error('Set DATABASE_URL to a Postgres database, or add --demo to use the embedded one.');
  }

  const { url, services, stop } = await startServer(config, { host, port, distDir });
  const signals = new AbortController();
  const stopAsked = Promise.race(['SIGINT', 'SIGTERM'].map((name) => once(process, name, signals)));

  const setup = demo && (await inviteFirstCurator(services.db));
  const lines = [
    `SkinGrade is ready at ${url}`,
    setup
      ? `Become its first curator with this one-time link: ${url}${setup}`
      : `The admin is at ${url}/admin`,
    demo && 'Demo mode: purchases are free, and mail is printed here. Ctrl-C stops it.',
  ];
  console.log(lines.filter(Boolean).join('\n'));

  await stopAsked;
  // With no listener left, a second signal ends the process at once.
  signals.abort();
  await stop();
}

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('serve the app at /, the admin at /admin and the API at /api')
    .option('--demo', 'use embedded Postgres, sandbox purchases and the sample catalog, not DATABASE_URL')
    .option('--port <number>', 'the port, or 0 for a free one', parsePort, 3000)
    .option('--host <address>', 'the address to listen on', '127.0.0.1')
    .option('--data-dir <folder>', "the demo's data folder (default: ./.skingrade)")
    .action(serve);
}
