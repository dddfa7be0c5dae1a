import { firmwareSchema, releaseSchema, updateRequestSchema } from '@beehive/core/api/firmware';

import { asOwner, asReader } from '../database/asUser';
import type { Feature } from '../feature';
import { idParams } from '../http/params';
import { publishRelease } from './releases';
import { readFirmware, startUpdate } from './updates';

export const firmware: Feature = (app, { database, clock }) => {
  app.get(
    '/scales/:id/firmware',
    {
      schema: {
        summary: 'Current and available versions, and the latest update',
        params: idParams,
        response: { 200: firmwareSchema },
      },
    },
    (request) => asReader(database, request, (db) => readFirmware(db, request.params.id, clock.now())),
  );

  app.post(
    '/scales/:id/firmware',
    {
      schema: {
        summary: "Start or retry an update, which goes out with the reply to the scale's next report",
        params: idParams,
        body: updateRequestSchema,
        response: { 200: firmwareSchema },
      },
    },
    (request) =>
      asOwner(database, request, async (db) => {
        await startUpdate(db, request.params.id, request.body?.version, clock.now());
        return readFirmware(db, request.params.id, clock.now());
      }),
  );

  app.post(
    '/admin/firmware',
    {
      config: { caller: 'operator' },
      schema: { summary: 'Publish a release', body: releaseSchema, response: { 201: releaseSchema } },
    },
    async ({ body }, reply) => reply.code(201).send(await publishRelease(database.db, body)),
  );
};
