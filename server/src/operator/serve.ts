import { startServer } from '../server';
import { readSettings, type Settings } from '../settings';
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

export async function serve({ standIn }: { standIn: boolean }): Promise<void> {
  const settings = readSettings(process.env, standIn);
  const server = await startServer({ settings });
  const holdsDataDir = !standIn && !settings.databaseUrl;
  const closeControlPort = holdsDataDir ? await openControlPort(server.context) : undefined;
  closeOnSignal(async () => {
    await closeControlPort?.();
    await server.close();
  });
  console.log(welcome(server.url, settings));
}
