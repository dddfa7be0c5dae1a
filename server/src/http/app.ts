import Fastify, { LogController } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';

import { MAX_BODY_BYTES } from '@beehive/core/limits';

import type { App } from '../feature';
import { ApiError, fromSchemaError, replyWithError } from './errors';

export function createApp(logLevel: string): App {
  const app = Fastify({
    logger: { level: logLevel },
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: replyWithError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler<ZodType>(({ schema, httpPart = 'body' }) => (input) => {
    const parsed = schema.safeParse(input);
    return parsed.success ? { value: parsed.data } : { error: fromSchemaError(parsed.error, httpPart) };
  });
  // Reply schemas are checked by the compiler and the tests, not on every request.
  app.setSerializerCompiler(() => JSON.stringify);

  // Modems and curl label JSON in many ways, and clients send an empty body with actions that need none.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, undefined) : parseJson(request, text, done),
  );

  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw new ApiError(404, 'not_found', 'No such route');
  });
  return app;
}
