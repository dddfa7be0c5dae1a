import Fastify, { LogController } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';

import { MAX_BODY_BYTES } from '@beehive/core/limits';
import { MINUTE_MS, SECOND_MS } from '@beehive/core/time';

import { RequestWithPushUpgrade } from '../delivery/upgrades';
import type { App } from '../feature';
import { logOptions } from '../log';
import { type Settings, StartupError } from '../settings';
import { ApiError, fromSchemaError, replyToUnreadable, replyWithError } from './errors';
import { readBodiesAsJson } from './json';

/** Long enough for a month of readings over 2G. */
const WHOLE_REQUEST_MS = 5 * MINUTE_MS;
const SILENT_CONNECTION_MS = MINUTE_MS;
/** A fleet connects on the hour, and a connection that finds no room costs its modem seconds. The system may allow fewer. */
const WAITING_CONNECTIONS = 65_535;
const DRAIN_MS = 20 * SECOND_MS;

export function createApp({ trustedProxies }: Settings, logLevel: string): App {
  const app = Fastify({
    logger: logOptions(logLevel),
    logController: new LogController({ disableRequestLogging: true }),
    http: { IncomingMessage: RequestWithPushUpgrade },
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: WHOLE_REQUEST_MS,
    connectionTimeout: SILENT_CONNECTION_MS,
    trustProxy: trustedProxies,
    // A request that arrives while the server drains is served, and then its connection is closed.
    return503OnClosing: false,
    forceCloseConnections: false,
    frameworkErrors: replyWithError,
    clientErrorHandler: replyToUnreadable,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler<ZodType>(({ schema, httpPart = 'body' }) => (input) => {
    const parsed = schema.safeParse(input);
    return parsed.success ? { value: parsed.data } : { error: fromSchemaError(parsed.error, httpPart) };
  });
  // Reply schemas are checked by the compiler and the tests, not on every request.
  app.setSerializerCompiler(() => JSON.stringify);
  readBodiesAsJson(app);

  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('x-content-type-options', 'nosniff').header('cache-control', 'no-store');
    done();
  });
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw new ApiError(404, 'not_found', 'No such route');
  });
  return app;
}

const LISTEN_FAULTS: Record<string, string> = {
  EADDRINUSE: 'PORT: another program is using this port. Stop it, or choose another, as in PORT=3001',
  EACCES: 'PORT: this account may not listen on this port. Choose one from 1024 up',
};

/** Gives the address that it listens on. */
export function listen(app: App, { host, port }: Settings): Promise<string> {
  return app
    .listen({ host, port, backlog: WAITING_CONNECTIONS, listenTextResolver: () => '' })
    .catch((error: NodeJS.ErrnoException) => {
      if (error.syscall !== 'listen' && error.syscall !== 'getaddrinfo') throw error;
      const fault = LISTEN_FAULTS[error.code ?? ''] ?? 'HOST: this is not an address of this machine';
      throw new StartupError(`${fault} (tried ${host}:${port})`);
    });
}

/** Stops listening and lets the requests under way finish, but does not wait for ever on a stalled caller. */
export async function drain(app: App): Promise<void> {
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
  await app.close().finally(() => [sweep, deadline].forEach(clearTimeout));
}
