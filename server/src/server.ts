import { type Clock, systemClock } from './clock';
import type { Database } from './database/database';
import { openDatabase } from './database/open';
import type { App, Context } from './feature';
import { FEATURES } from './features';
import { createApp, drain, listen } from './http/app';
import { requireCallers } from './http/callers';
import { compressReplies } from './http/compression';
import { describeRoutes } from './http/openapi';
import { servePortal } from './http/portal';
import { createMailer } from './mail/mailer';
import { Scheduler } from './scheduler';
import type { Settings } from './settings';

export interface ServerOptions {
  settings: Settings;
  /** With a clock of its own, the caller also runs the jobs, through `context.scheduler.runAll()`. */
  clock?: Clock;
  /** An open, migrated database in place of the one that the settings name. The server closes it. */
  database?: Database;
  portalDir?: string;
  logLevel?: string;
}

export interface RunningServer {
  url: string;
  app: App;
  context: Context;
  /** Finishes the requests and jobs under way, then closes the database. */
  close(): Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, clock = systemClock } = options;
  const app = createApp(settings, options.logLevel ?? 'info');
  const { log } = app;
  const database = options.database ?? (await openDatabase(settings));
  const scheduler = new Scheduler(log);
  const context: Context = { settings, clock, database, scheduler, log, mailer: createMailer(settings, log) };
  const close = async (): Promise<void> => {
    await Promise.all([drain(app), scheduler.stop()]);
    await database.close();
  };

  try {
    requireCallers(app, context);
    await compressReplies(app);
    await describeRoutes(app);
    await servePortal(app, settings, options.portalDir);
    for (const feature of FEATURES) await feature(app, context);
    if (database.upkeep) scheduler.add(database.upkeep);
    const url = await listen(app, settings);
    if (!options.clock) scheduler.start();
    return { url, app, context, close };
  } catch (error) {
    await close();
    throw error;
  }
}
