import { startPostgres } from './postgres';
import { run } from './shell';

// Runs a command with TEST_DATABASE_URL set to a throwaway Postgres.
const [command, ...args] = process.argv.slice(2);
if (!command) throw new Error('Usage: tsx scripts/with-postgres.ts COMMAND [ARGUMENT]...');

// Ctrl-C ends the command, and the cluster must still be removed.
process.on('SIGINT', () => undefined);
const postgres = await startPostgres({ fsync: 'off', max_connections: '300' });
const { failed } = await run(command, args, { env: { TEST_DATABASE_URL: postgres.url }, reject: false });
await postgres.stop();
if (failed) process.exitCode = 1;
