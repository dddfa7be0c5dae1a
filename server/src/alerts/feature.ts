import { z } from 'zod';

import { alertQuerySchema, alertSchema } from '@beehive/core/api/alert';
import { scaleSchema } from '@beehive/core/api/scale';
import { SECOND_MS } from '@beehive/core/time';

import { asOwner, asReader, asUser } from '../database/asUser';
import type { Feature } from '../feature';
import { toApiError } from '../http/errors';
import { idParams } from '../http/params';
import { readScale } from '../scales/listScales';
import { listAlerts } from './listAlerts';
import { endWorkPause, lockPosition, type OwnerAction, silenceAlarm, startWorkPause } from './ownerActions';
import { startReviewer } from './review';

export const alerts: Feature = async (app, context) => {
  const { database, clock, scheduler } = context;
  const reviewer = await startReviewer(context);
  scheduler.add({ name: 'timed alert rules', everyMs: 2 * SECOND_MS, run: reviewer.reviewDue });
  app.addHook('onError', async (request, _reply, error) => {
    if (request.routeOptions.url === '/ingest' && toApiError(error).status === 503)
      reviewer.noteRefusal(clock.now());
  });

  const list = { querystring: alertQuerySchema, response: { 200: z.array(alertSchema) } };
  app.get('/alerts', { schema: { summary: 'Alerts of all own and shared scales', ...list } }, (request) =>
    asUser(database, request.userId, (db) => listAlerts(db, request.query)),
  );
  app.get(
    '/scales/:id/alerts',
    { schema: { summary: "One scale's alerts", params: idParams, ...list } },
    (request) => asReader(database, request, (db) => listAlerts(db, request.query, request.params.id)),
  );

  const addAction = (method: 'POST' | 'DELETE', name: string, summary: string, action: OwnerAction): void =>
    void app.route({
      method,
      url: `/scales/:id/${name}`,
      schema: { summary, params: idParams, response: { 200: scaleSchema } },
      async handler(request) {
        const { id } = request.params;
        await reviewer.reviewNow(await asOwner(database, request, (db) => action(db, id, clock.now())));
        return asUser(database, request.userId, (db) => readScale(db, clock.now(), id));
      },
    });
  addAction('POST', 'lock-position', 'Make the latest fix the home position', lockPosition);
  addAction('POST', 'silence-alarm', "Stop the movement alerts and the scale's own alarm", silenceAlarm);
  addAction('POST', 'work-pause', 'Hold the loss alerts of a group of scales for 3 hours', startWorkPause);
  addAction('DELETE', 'work-pause', 'End the hold now', endWorkPause);
};
