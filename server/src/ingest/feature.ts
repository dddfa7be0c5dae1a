import type { FastifyRequest } from 'fastify';

import { backfillSchema, reportReplySchema, reportSchema, storeResultSchema } from '@beehive/core/api/ingest';
import { MAX_READINGS_PER_REQUEST } from '@beehive/core/limits';
import { checkReadings } from '@beehive/core/reading';
import { SECOND_MS } from '@beehive/core/time';

import { isoTime } from '../clock';
import { asOwner } from '../database/asUser';
import { mayBeOneRowsFault } from '../database/rowFault';
import { inTransaction } from '../database/transaction';
import type { Feature } from '../feature';
import { bearerToken } from '../http/callers';
import { ApiError } from '../http/errors';
import { idParams } from '../http/params';
import { hashSecret } from '../secrets';
import { groupCommit } from './groupCommit';
import { ingestGroup } from './pipeline';
import type { Receipt, Upload } from './upload';

/** Shorter than the minute after which a silent connection is closed, so that the caller hears why. */
const MAX_WAIT_S = 50;

async function requireKey(request: FastifyRequest): Promise<void> {
  if (bearerToken(request)) return;
  throw new ApiError(401, 'missing_device_key', 'Send the device key as "Authorization: Bearer <key>"');
}

export const ingest: Feature = (app, { database, clock, settings }) => {
  const submit = groupCommit<Upload, Receipt>({
    concurrency: database.concurrency,
    maxSize: MAX_READINGS_PER_REQUEST,
    sizeOf: ({ checked }) => checked.accepted.length + 10,
    maxWaitMs: MAX_WAIT_S * SECOND_MS,
    tooLate: new ApiError(
      503,
      'server_busy',
      `The report waited ${MAX_WAIT_S} seconds and was not stored; try again later`,
    ),
    keyOf: ({ imei }) => imei,
    commit: (uploads) =>
      inTransaction(database.db, (db) => ingestGroup(db, uploads, clock.now(), !settings.standIn)),
    mayBeOneItemsFault: mayBeOneRowsFault,
  });

  app.post(
    '/ingest',
    {
      config: { caller: 'anyone' },
      onRequest: requireKey,
      schema: {
        summary: "A scale's report, with its device key as the bearer token",
        body: reportSchema,
        response: { 200: reportReplySchema },
      },
    },
    async (request) => {
      const report = request.body;
      const { result, ...forDevice } = await submit({
        source: 'gsm',
        imei: report.imei,
        keyHash: hashSecret(bearerToken(request)),
        report,
        checked: checkReadings(report.readings, clock.now()),
      });
      return { ...result, serverTime: isoTime(clock.now()), ...forDevice };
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
      const scaleId = request.params.id;
      const { imei } = await asOwner(database, request, (db) =>
        db.selectFrom('scales').select('imei').where('id', '=', scaleId).executeTakeFirstOrThrow(),
      );
      const { readings, more } = request.body;
      const checked = checkReadings(readings, clock.now());
      return (await submit({ source: 'ble_backfill', imei, scaleId, more, checked })).result;
    },
  );
};
