import type { Command } from 'commander';

export function addCuratorCommand(program: Command): void {
  program.command('curator').description('manage curators');
}
