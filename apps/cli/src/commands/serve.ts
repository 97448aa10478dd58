import type { Command } from 'commander';

export function addServeCommand(program: Command): void {
  program.command('serve').description('serve the app, the admin and the API');
}
