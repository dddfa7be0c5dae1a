import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { startServer } from '@beehive/server/server';
import { readSettings } from '@beehive/server/settings';
import { callServer } from '@beehive/simulator/client';
import { keepReporting } from '@beehive/simulator/gsm/keepReporting';

import { setUpApiary, SILENT_FOR_MS } from './apiary';
import { startOutsideWorld } from './outsideWorld';

/** The portal's build whose Bluetooth link leads to a simulated scale. */
const PORTAL_DIR = path.join(import.meta.dirname, '../mobile/web/dist-demo');

export interface DemoOptions {
  /** Only the address is taken from it, so that the demo never uses a real database or mail server. */
  environment: NodeJS.ProcessEnv;
  swarmAt: number;
  reportEveryMs: number;
}

export interface Demo {
  url: string;
  mailDir: string;
  close(): Promise<void>;
}

export async function startDemo({ environment, swarmAt, reportEveryMs }: DemoOptions): Promise<Demo> {
  const world = await startOutsideWorld();
  const { PORT, HOST } = environment;
  const settings = readSettings(
    { PORT, HOST, ADMIN_TOKEN: randomUUID(), WEATHER_URL: world.weatherUrl },
    true,
  );
  let behindMs = SILENT_FOR_MS;
  const now = (): number => Date.now() - behindMs;
  const server = await startServer({ settings, clock: { now }, portalDir: PORTAL_DIR, logLevel: 'warn' });

  const stations = await setUpApiary(server.url, now, swarmAt);
  await callServer(server.url, {
    method: 'POST',
    path: '/admin/firmware',
    bearer: settings.adminToken,
    body: world.release,
  });
  behindMs = 0;
  for (const { modem } of stations) await modem.report();
  server.context.scheduler.start();

  const stop = new AbortController();
  const reporting = stations.map(({ scale, modem }) =>
    keepReporting(scale, modem, { everyMs: reportEveryMs, signal: stop.signal }),
  );
  return {
    url: server.url,
    mailDir: settings.mailDir,
    async close() {
      stop.abort();
      await Promise.all(reporting);
      await server.close();
      world.close();
      await rm(settings.mailDir, { recursive: true, force: true });
    },
  };
}
