import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import type { Clock } from './clock';
import type { Database } from './database/database';
import type { Mailer } from './mail/mailer';
import type { Scheduler } from './scheduler';
import type { Settings } from './settings';

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** What one running server shares among its features. */
export interface Context {
  settings: Settings;
  clock: Clock;
  database: Database;
  mailer: Mailer;
  scheduler: Scheduler;
  log: FastifyBaseLogger;
}

/** Adds a feature's routes and jobs. A route needs a session unless its `config.caller` says otherwise. */
export type Feature = (app: App, context: Context) => void | Promise<void>;
