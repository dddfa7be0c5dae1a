import { Command } from 'commander';

import { startServer } from './server';
import { readSettings, StartupError } from './settings';
import { closeOnSignal } from './shutdown';

const program = new Command('beehive-scale')
  .description('Server and web portal for beehives on GSM scales')
  .option('--stand-in', 'empty and in memory; any e-mail signs in with the code 000000')
  .action(async ({ standIn = false }: { standIn?: boolean }) => {
    const server = await startServer({ settings: readSettings(process.env, standIn) });
    console.log(`The portal is at ${server.url}/app/`);
    closeOnSignal(server.close);
  });

await program.parseAsync().catch((error: unknown) => {
  if (error instanceof StartupError) program.error(error.message);
  throw error;
});
