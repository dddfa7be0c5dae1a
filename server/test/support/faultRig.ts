import { onTestFinished } from 'vitest';

import { createPostgresDatabase } from './databases';
import { createFleet } from './fleet';
import { startLoad } from './load';
import { type ServerProcessOptions, startServerProcess } from './serverProcess';

export const ENGINES = ['embedded', 'PostgreSQL'] as const;

export async function settingsFor(engine: (typeof ENGINES)[number]): Promise<Record<string, string>> {
  return engine === 'embedded' ? {} : { DATABASE_URL: await createPostgresDatabase() };
}

/** A server process that lasts until the test ends. */
export async function startForTest(options?: ServerProcessOptions) {
  const server = await startServerProcess(options);
  onTestFinished(server.remove, 60_000);
  return server;
}

/** The same, with 32 scales that have begun to report. */
export async function startUnderLoad(env: Record<string, string> = {}) {
  const fleet = createFleet(8, 4);
  const server = await startForTest({ env, seed: fleet.seed });
  const load = startLoad(fleet, server.url);
  onTestFinished(load.stop);
  await load.progress();
  return { server, load, fleet };
}
