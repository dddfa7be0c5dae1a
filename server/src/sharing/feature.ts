import { scaleSchema } from '@beehive/core/api/scale';
import { newShareSchema, redeemSchema, shareCodeSchema, sharesSchema } from '@beehive/core/api/share';
import { HOUR_MS } from '@beehive/core/time';

import { isoTime } from '../clock';
import { asOwner, asUser } from '../database/asUser';
import type { Feature } from '../feature';
import { idParams } from '../http/params';
import { type RateLimit, spend } from '../http/rateLimit';
import { readScale } from '../scales/listScales';
import { createShare, listShares, redeemShare, revokeShare } from './shares';

const CODES_PER_ACCOUNT: RateLimit = { what: 'new share codes', uses: 600, minutes: 60 };
const TRIES_PER_ACCOUNT: RateLimit = { what: 'tries of a share code', uses: 60, minutes: 60 };
const TRIES_PER_NETWORK: RateLimit = {
  what: 'tries of a share code per network address',
  uses: 600,
  minutes: 60,
};

export const sharing: Feature = (app, context) => {
  const { database, clock, scheduler } = context;

  app.post(
    '/scales/:id/shares',
    {
      schema: {
        summary: 'Make a code that gives one person view-only access',
        params: idParams,
        body: newShareSchema,
        response: { 201: shareCodeSchema },
      },
    },
    async (request, reply) => {
      await spend(context, CODES_PER_ACCOUNT, request.userId);
      const share = await asOwner(database, request, (db) =>
        createShare(db, request.params.id, request.body.validDays, clock.now()),
      );
      return reply.code(201).send(share);
    },
  );

  app.get(
    '/scales/:id/shares',
    { schema: { summary: 'Open codes and viewers', params: idParams, response: { 200: sharesSchema } } },
    (request) => asOwner(database, request, (db) => listShares(db, request.params.id, clock.now())),
  );

  app.post(
    '/shares/redeem',
    { schema: { summary: 'Become a viewer of a scale', body: redeemSchema, response: { 200: scaleSchema } } },
    async ({ userId, ip, body }) => {
      // The account first, so that one guesser cannot use up the tries of a whole club.
      await spend(context, TRIES_PER_ACCOUNT, userId);
      await spend(context, TRIES_PER_NETWORK, ip);
      return asUser(database, userId, async (db) =>
        readScale(db, clock.now(), await redeemShare(db, body.code, clock.now())),
      );
    },
  );

  app.delete(
    '/shares/:id',
    { schema: { summary: 'Revoke a code, or the viewer who redeemed it', params: idParams } },
    async ({ userId, params }, reply) => {
      await asUser(database, userId, (db) => revokeShare(db, params.id, clock.now()));
      return reply.code(204).send();
    },
  );

  scheduler.add({
    name: 'drop lapsed share codes',
    everyMs: HOUR_MS,
    async run() {
      await database.db
        .deleteFrom('shares')
        .where('redeemedBy', 'is', null)
        .where('expiresAt', '<', isoTime(clock.now()))
        .execute();
    },
  });
};
