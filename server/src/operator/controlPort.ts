import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { type IncomingMessage, request } from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';

import type { ErrorBody } from '@beehive/core/api/error';

import type { Context } from '../feature';
import { createApp, drain } from '../http/app';
import { requireCallers } from '../http/callers';
import { createSecret } from '../secrets';
import { StartupError } from '../settings';
import { explain } from './explain';
import { type TaskName, TASKS } from './tasks';

// Only one process can open the embedded database, so commands hand their task to the server that has it. Its
// loopback port and token are in a file that only the owner of DATA_DIR can read.

const LARGEST_TASK_BYTES = 256 * 2 ** 20;

function addressFile(dataDir: string): string {
  return path.join(dataDir, 'control.json');
}

/** Returns how to close it. */
export async function openControlPort(context: Context): Promise<() => Promise<void>> {
  const { settings, database } = context;
  const token = createSecret();
  const app = createApp(settings, 'error');
  // A backup is silent for as long as it takes.
  app.server.timeout = 0;
  requireCallers(app, { ...context, settings: { ...settings, adminToken: token } });
  for (const [name, run] of Object.entries(TASKS)) {
    app.post(
      `/${name}`,
      { config: { caller: 'operator' }, bodyLimit: LARGEST_TASK_BYTES },
      ({ body }, reply) =>
        run(database.db, body).then(
          (message) => ({ message }),
          (error: unknown) => reply.code(400).send({ message: explain(error) }),
        ),
    );
  }
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const file = addressFile(settings.dataDir);
  await writeFile(file, JSON.stringify({ url, token }), { mode: 0o600 });
  return async () => {
    await rm(file, { force: true });
    await drain(app);
  };
}

/** Not by `fetch`, which gives up after five minutes: a large backup takes longer. */
async function post(dataDir: string, name: TaskName, input: unknown): Promise<IncomingMessage> {
  const { url, token } = JSON.parse(await readFile(addressFile(dataDir), 'utf8')) as Record<string, string>;
  const asking = request(`${url}/${name}`, { method: 'POST', headers: { authorization: `Bearer ${token}` } });
  const [response] = (await once(asking.end(JSON.stringify(input)), 'response')) as [IncomingMessage];
  return response;
}

export async function askServer(dataDir: string, name: TaskName, input: unknown): Promise<string> {
  const response = await post(dataDir, name, input).catch(() => {
    throw new StartupError(`Another beehive-scale process is using ${dataDir} and did not answer.`);
  });
  const { message } = (await json(response)) as Pick<ErrorBody, 'message'>;
  if (response.statusCode !== 200) throw new StartupError(message);
  return message;
}
