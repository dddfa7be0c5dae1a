import { access, constants, mkdir } from 'node:fs/promises';
import path from 'node:path';

import { startServer } from '../server';
import { readSettings, type Settings, StartupError } from '../settings';
import { closeOnSignal } from '../shutdown';
import { openControlPort } from './controlPort';

function welcome(url: string, { standIn, databaseUrl, dataDir, smtpUrl, mailDir }: Settings): string {
  const mail = smtpUrl
    ? 'Mail is sent through SMTP_URL.'
    : `No SMTP_URL is set, so mail is not sent but written to ${mailDir}`;
  const signIn = standIn
    ? 'Sign in with any e-mail address and the code 000000.'
    : `Sign in with your e-mail address. The code comes by mail${smtpUrl ? '' : ': open the file that is then named here'}.`;
  const place = databaseUrl ? 'PostgreSQL' : dataDir;
  const data = standIn ? 'This is the stand-in: it keeps nothing when it ends.' : `Data is kept in ${place}`;
  return [`The portal is at ${url}/app/`, signIn, mail, data, 'Ctrl-C stops the server.'].join('\n');
}

/** Sign-in codes are written there, so with a folder that can't be used nobody could sign in. */
async function checkMailDir({ mailDir, dataDir }: Settings): Promise<void> {
  try {
    await mkdir(mailDir, { recursive: true, mode: 0o700 });
    await access(mailDir, constants.W_OK);
  } catch (error) {
    const setting = path.dirname(mailDir) === dataDir ? 'DATA_DIR' : 'MAIL_DIR';
    throw new StartupError(`${setting}: cannot use ${mailDir} for mail: ${(error as Error).message}`);
  }
}

export async function serve({ standIn }: { standIn: boolean }): Promise<void> {
  const settings = readSettings(process.env, standIn);
  if (!standIn && !settings.smtpUrl) await checkMailDir(settings);
  const server = await startServer({ settings });
  const holdsDataDir = !standIn && !settings.databaseUrl;
  const closeControlPort = holdsDataDir ? await openControlPort(server.context) : undefined;
  closeOnSignal(async () => {
    await closeControlPort?.();
    await server.close();
  });
  console.log(welcome(server.url, settings));
}
