import { MINUTE_MS, SECOND_MS } from '@beehive/core/time';
import { StartupError } from '@beehive/server/settings';
import { closeOnSignal } from '@beehive/server/shutdown';

import { SCALE_NAMES, SIGN_IN } from './apiary';
import { startDemo } from './demo';

console.log('Setting up an apiary with a month of history…');
const demo = await startDemo({
  environment: process.env,
  swarmAt: Date.now() + MINUTE_MS,
  reportEveryMs: 10 * SECOND_MS,
}).catch((error: unknown) => {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exit(1);
});
closeOnSignal(demo.close);

console.log(`
Open ${demo.url}/app/
Sign in as ${SIGN_IN.email} with the code ${SIGN_IN.code}

  ${SCALE_NAMES.main} is the main scale. Its Settings offer a firmware update.
  ${SCALE_NAMES.swarming} was inspected three days ago, and swarms in about a minute.
  ${SCALE_NAMES.withGap} has a gap in its chart. Fill it with Bluetooth, History 30 d.
  ${SCALE_NAMES.silent} has lost its coverage. Bluetooth still reads it.
  ${SCALE_NAMES.shared} is shared by another account, so it is view-only.

Mail is written to ${demo.mailDir}. The readings and the forecast are made up. Ctrl-C ends the demo.`);
