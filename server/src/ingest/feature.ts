import { backfillSchema, reportReplySchema, reportSchema, storeResultSchema } from '@beehive/core/api/ingest';
import { MAX_READINGS_PER_REQUEST } from '@beehive/core/limits';
import { checkReadings } from '@beehive/core/reading';

import { isoTime } from '../clock';
import { asOwner } from '../database/asUser';
import type { Feature } from '../feature';
import { bearerToken } from '../http/callers';
import { idParams } from '../http/params';
import { hashSecret } from '../secrets';
import { groupCommit } from './groupCommit';
import { type Receipt, storeUploads, type Upload } from './storeUploads';

export const ingest: Feature = (app, { database, clock }) => {
  const submit = groupCommit<Upload, Receipt>({
    concurrency: 1,
    maxSize: MAX_READINGS_PER_REQUEST,
    sizeOf: ({ readings }) => readings.length + 1,
    commit: (uploads) => database.db.transaction().execute((db) => storeUploads(db, uploads, clock.now())),
  });

  app.post(
    '/ingest',
    {
      config: { caller: 'anyone' },
      schema: {
        summary: "A scale's report, with its device key as the bearer token",
        body: reportSchema,
        response: { 200: reportReplySchema },
      },
    },
    async (request) => {
      const report = request.body;
      const { accepted, rejected } = checkReadings(report.readings, clock.now());
      const device = { keyHash: hashSecret(bearerToken(request)), report };
      const { stored, settings } = await submit({ imei: report.imei, readings: accepted, device });
      return {
        stored,
        duplicates: accepted.length - stored,
        rejected,
        serverTime: isoTime(clock.now()),
        settings,
        commands: [],
      };
    },
  );

  app.post(
    '/scales/:id/backfill',
    {
      schema: {
        summary: 'Readings that came over Bluetooth',
        params: idParams,
        body: backfillSchema,
        response: { 200: storeResultSchema },
      },
    },
    async (request) => {
      const { imei } = await asOwner(database, request, (db) =>
        db.selectFrom('scales').select('imei').where('id', '=', request.params.id).executeTakeFirstOrThrow(),
      );
      const { accepted, rejected } = checkReadings(request.body.readings, clock.now());
      const { stored } = await submit({ imei, readings: accepted });
      return { stored, duplicates: accepted.length - stored, rejected };
    },
  );
};
