import type { Command } from 'commander';

export function addGradeCommand(program: Command): void {
  program.command('grade').description('grade an ingredient list');
}
