import { z } from 'zod';

import {
  newScaleSchema,
  type ScaleChange,
  scaleChangeSchema,
  scaleSchema,
  scaleWithKeySchema,
} from '@beehive/core/api/scale';

import { asOwner, asUser } from '../database/asUser';
import type { Feature } from '../feature';
import { ApiError } from '../http/errors';
import { idParams } from '../http/params';
import { type RateLimit, spend } from '../http/rateLimit';
import { addScale, issueDeviceKey } from './addScale';
import { listScales, readScale } from './listScales';
import { loadTimeZones } from './timeZones';

const ADDS_PER_ACCOUNT: RateLimit = { what: 'tries to add a scale', uses: 600, minutes: 60 };

export const scales: Feature = async (app, context) => {
  const { database, clock } = context;
  const timeZones = await loadTimeZones(database.db);
  const withKnownZone = <Change extends ScaleChange>(change: Change): Change =>
    change.timeZone ? { ...change, timeZone: timeZones.spell(change.timeZone) } : change;

  app.get(
    '/time-zones',
    { schema: { summary: 'The zones that a scale can have', response: { 200: z.array(z.string()) } } },
    () => timeZones.names,
  );

  app.get(
    '/scales',
    { schema: { summary: 'Own and shared scales', response: { 200: z.array(scaleSchema) } } },
    ({ userId }) => asUser(database, userId, (db) => listScales(db, clock.now())),
  );

  app.post(
    '/scales',
    { schema: { summary: 'Add a scale', body: newScaleSchema, response: { 201: scaleWithKeySchema } } },
    async ({ userId, body }, reply) => {
      await spend(context, ADDS_PER_ACCOUNT, userId);
      const added = await asUser(database, userId, async (db) => {
        const id = await addScale(db, userId, withKnownZone(body), clock.now());
        return { ...(await readScale(db, clock.now(), id)), deviceKey: await issueDeviceKey(db, id) };
      });
      return reply.code(201).send(added);
    },
  );

  app.get(
    '/scales/:id',
    { schema: { summary: 'One scale', params: idParams, response: { 200: scaleSchema } } },
    ({ userId, params }) => asUser(database, userId, (db) => readScale(db, clock.now(), params.id)),
  );

  app.patch(
    '/scales/:id',
    {
      schema: {
        summary: 'Change settings',
        params: idParams,
        body: scaleChangeSchema,
        response: { 200: scaleSchema },
      },
    },
    (request) =>
      asOwner(database, request, async (db) => {
        const { id } = request.params;
        const change = withKnownZone(request.body);
        if (Object.keys(change).length > 0)
          await db.updateTable('scales').set(change).where('id', '=', id).execute();
        return readScale(db, clock.now(), id);
      }),
  );

  app.delete(
    '/scales/:id',
    { schema: { summary: 'Remove a scale with its readings, and free its IMEI', params: idParams } },
    async (request, reply) => {
      await asOwner(database, request, (db) =>
        db.deleteFrom('scales').where('id', '=', request.params.id).execute(),
      );
      return reply.code(204).send();
    },
  );

  app.post(
    '/scales/:id/device-key',
    {
      schema: {
        summary: 'Replace the device key',
        params: idParams,
        response: { 200: z.object({ deviceKey: z.string() }) },
      },
    },
    async (request) => {
      const deviceKey = await asOwner(database, request, (db) => issueDeviceKey(db, request.params.id));
      if (!deviceKey)
        throw new ApiError(
          409,
          'maker_key',
          "This scale reports with its maker's key, which only the maker can replace",
        );
      return { deviceKey };
    },
  );
};
