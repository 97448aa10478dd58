import type { Services } from '@skingrade/server';
import type { Command } from 'commander';

interface Options {
  dataDir?: string;
}

type Server = typeof import('@skingrade/server');

async function onDatabase(options: Options, work: (server: Server, services: Services) => Promise<string>) {
  const server = await import('@skingrade/server');
  console.log(await server.withServices(options, (services) => work(server, services)));
}

async function readEmail(text: string): Promise<string> {
  const [{ parse }, { emailSchema }] = await Promise.all([import('valibot'), import('@skingrade/contract')]);
  return parse(emailSchema, text);
}

async function add(text: string, options: Options): Promise<void> {
  const email = await readEmail(text);
  await onDatabase(options, async ({ inviteCurator }, { db, config }) => {
    const link = `${config.publicUrl ?? ''}${await inviteCurator(db, email)}`;
    const where = config.publicUrl ? 'this link' : "this path on the server's address";
    return `${email} becomes a curator by opening ${where}. It works once, within 24 hours.\n${link}`;
  });
}

async function remove(text: string, options: Options): Promise<void> {
  const email = await readEmail(text);
  await onDatabase(options, async ({ removeCurator }, { db }) => {
    if (!(await removeCurator(db, email))) throw new Error(`${email} is not a curator.`);
    return `${email} is no longer a curator.`;
  });
}

const list = (options: Options) =>
  onDatabase(
    options,
    async ({ listCurators }, { db }) => (await listCurators(db)).join('\n') || 'There is no curator yet.',
  );

export function addCuratorCommand(program: Command): void {
  const curator = program.command('curator').description('manage who may use the admin');
  const subcommand = (usage: string, description: string) =>
    curator
      .command(usage)
      .description(description)
      .option('--data-dir <folder>', "a demo's data folder (default: DATABASE_URL, or else ./.skingrade)");

  subcommand('add <email>', 'print a one-time link at which a new curator chooses a password').action(add);
  subcommand('remove <email>', "take away a curator's role").action(remove);
  subcommand('list', 'list the curators').action(list);
}
