import { Command } from 'commander';

import { ServerError } from './client';
import { replayCommand } from './commands/replay';
import { runCommand } from './commands/run';
import { InputError } from './inputError';

const program = new Command('simulate')
  .description('A hive scale in software, which reports to a server as a real one does')
  .addCommand(runCommand)
  .addCommand(replayCommand);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof InputError || error instanceof ServerError)) throw error;
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
