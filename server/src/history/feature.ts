import { Readable } from 'node:stream';

import { z } from 'zod';

import { seriesQuerySchema, seriesSchema } from '@beehive/core/api/series';
import { dayYieldSchema, yieldQuerySchema } from '@beehive/core/api/yield';
import { safeFileName } from '@beehive/core/fileName';

import { asReader } from '../database/asUser';
import type { Feature } from '../feature';
import { idParams } from '../http/params';
import { csvPages } from './csv';
import { readDailyLog } from './dailyLog';
import { readScaleContext } from './scaleContext';
import { readSeries } from './series';

function attachment(fileName: string): string {
  const ascii = fileName.replace(/[^\w.-]/g, '_');
  return `attachment; filename="${ascii}"; filename*=UTF-8''${encodeURIComponent(fileName)}`;
}

export const history: Feature = (app, { database, clock }) => {
  app.get(
    '/scales/:id/yield',
    {
      schema: {
        summary: 'Daily yields, oldest first',
        params: idParams,
        querystring: yieldQuerySchema,
        response: { 200: z.array(dayYieldSchema) },
      },
    },
    (request) => readDailyLog(database, request, request.query, clock.now()),
  );

  app.get(
    '/scales/:id/measurements',
    {
      schema: {
        summary: 'Readings by minute, hour or day',
        params: idParams,
        querystring: seriesQuerySchema,
        response: { 200: seriesSchema },
      },
    },
    (request) =>
      asReader(database, request, (db) => readSeries(db, request.params.id, request.query, clock.now())),
  );

  app.get(
    '/scales/:id/export.csv',
    { schema: { summary: 'Every reading as CSV, oldest first', params: idParams } },
    async (request, reply) => {
      const scale = await asReader(database, request, (db) =>
        readScaleContext(db, request.params.id, clock.now()),
      );
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', attachment(safeFileName([scale.name, scale.today], 'csv')))
        .send(Readable.from(csvPages(database, request, scale.tareG), { objectMode: false }));
    },
  );
};
