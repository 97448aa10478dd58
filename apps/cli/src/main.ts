#!/usr/bin/env node
import { Command, CommanderError } from 'commander';
import manifest from '../../../package.json';
import { addCuratorCommand } from './commands/curator';
import { addGradeCommand } from './commands/grade';
import { addImportCommand } from './commands/import';
import { addServeCommand } from './commands/serve';
import { EXIT, printable } from './terminal';

const program = new Command('skingrade')
  .description(manifest.description)
  .version(manifest.version)
  .configureOutput({ outputError: (text, write) => write(text.split('\n').map(printable).join('\n')) })
  .showHelpAfterError('Add --help to see the options.')
  .exitOverride();

addGradeCommand(program);
addImportCommand(program);
addServeCommand(program);
addCuratorCommand(program);

// A reader that has had enough, such as `head`, closes the pipe. That is no failure.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') console.error(`error: ${error.message}`);
  process.exit(error.code === 'EPIPE' ? EXIT.done : EXIT.failed);
});

try {
  await program.parseAsync();
} catch (error) {
  if (error instanceof CommanderError) {
    process.exitCode = error.exitCode === 0 ? EXIT.done : EXIT.usage;
  } else {
    console.error(`error: ${printable(error instanceof Error ? error.message : String(error))}`);
    process.exitCode = EXIT.failed;
  }
}
