import {
  afterSchema,
  cursorSchema,
  deviceSchema,
  newsSchema,
  pushPageSchema,
} from '@beehive/core/api/notification';

import { isoTime } from '../clock';
import type { Feature } from '../feature';
import { bearerToken } from '../http/callers';
import { type RateLimit, spend } from '../http/rateLimit';
import { hashSecret } from '../secrets';
import { queueNews, queueTest } from './outbox';
import { readLatestCursor, readPushes } from './stream';

const TESTS_PER_ACCOUNT: RateLimit = { what: 'test alerts', uses: 10, minutes: 60 };

export const routes: Feature = (app, context) => {
  const { database, clock } = context;

  app.get(
    '/notifications',
    {
      schema: {
        summary: 'Pushes after a cursor, oldest first',
        querystring: afterSchema,
        response: { 200: pushPageSchema },
      },
    },
    ({ userId, query }) => readPushes(database, userId, query.after),
  );

  app.post(
    '/notifications/test',
    { schema: { summary: 'Send yourself a test alert by push and by e-mail' } },
    async ({ userId }, reply) => {
      await spend(context, TESTS_PER_ACCOUNT, userId);
      await queueTest(database.db, userId, clock.now());
      return reply.code(202).send({});
    },
  );

  app.post(
    '/devices',
    {
      schema: {
        summary: "Register this session's device, and get the cursor for it to start from",
        body: deviceSchema,
        response: { 200: cursorSchema },
      },
    },
    async (request) => {
      const device = { ...request.body, registeredAt: isoTime(clock.now()) };
      await database.db
        .insertInto('devices')
        .values({ ...device, sessionHash: hashSecret(bearerToken(request)) })
        .onConflict((conflict) => conflict.column('sessionHash').doUpdateSet(device))
        .execute();
      return { cursor: await readLatestCursor(database, request.userId) };
    },
  );

  app.post(
    '/admin/news',
    {
      config: { caller: 'operator' },
      schema: { summary: 'Send news to everyone who has switched it on', body: newsSchema },
    },
    async ({ body }, reply) => reply.code(201).send(await queueNews(database.db, body, clock.now())),
  );
};
