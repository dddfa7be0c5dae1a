import { Command } from 'commander';

import { addOperatorCommands } from './operator/commands';
import { explain } from './operator/explain';
import { serve } from './operator/serve';
import { VERSION } from './version';

const program = new Command('beehive-scale')
  .description(
    'Server and web portal for beehives on GSM scales. Settings come from the environment, such as PORT, HOST, DATA_DIR, DATABASE_URL and SMTP_URL.',
  )
  .version(VERSION)
  .enablePositionalOptions();

program
  .command('serve', { isDefault: true })
  .description('run the server and the portal (the default), or with --stand-in an empty one')
  .showHelpAfterError('beehive-scale --help lists the commands.')
  .option('--stand-in', 'empty and in memory; any e-mail signs in with the code 000000', false)
  .action(serve);
addOperatorCommands(program);

await program.parseAsync().catch((error: unknown) => program.error(explain(error)));
