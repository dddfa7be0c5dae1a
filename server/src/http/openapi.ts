import fastifySwagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { errorSchema } from '@beehive/core/api/error';

import type { App } from '../feature';
import { VERSION } from '../version';

const bearer = (description: string) => ({ type: 'http', scheme: 'bearer', description }) as const;

/** Describes every route added after it, from the schemas that check the requests. */
export async function describeRoutes(app: App): Promise<void> {
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Beehive Scale', version: VERSION },
      components: {
        securitySchemes: {
          user: bearer('The token from POST /auth/verify'),
          device: bearer("The scale's device key"),
          operator: bearer('ADMIN_TOKEN'),
        },
      },
    },
    transform(described) {
      const { url, route, schema = {} } = described;
      const caller = url === '/ingest' ? 'device' : (route.config?.caller ?? 'user');
      const response = {
        ...(schema.response ?? { '2xx': z.unknown().describe('Success') }),
        default: errorSchema.describe('A refusal or a failure'),
      };
      const security = caller === 'anyone' ? [] : [{ [caller]: [] }];
      return jsonSchemaTransform({ ...described, schema: { ...schema, security, response } });
    },
  });
  app.get('/openapi.json', { config: { caller: 'anyone' }, schema: { hide: true } }, () => app.swagger());
}
