import {
  accountChangeSchema,
  accountSchema,
  codeRequestSchema,
  sessionSchema,
  verifySchema,
} from '@beehive/core/api/account';
import { HOUR_MS } from '@beehive/core/time';

import { isoTime } from '../clock';
import { asUser } from '../database/asUser';
import type { Feature } from '../feature';
import { bearerToken } from '../http/callers';
import { ApiError } from '../http/errors';
import { type RateLimit, spend } from '../http/rateLimit';
import { closeSession, openSession } from './sessions';
import { issueCode, redeemCode } from './signInCodes';
import { signInMail } from './signInMail';

const CODES_PER_NETWORK: RateLimit = { what: 'sign-in codes per network address', uses: 300, minutes: 60 };
const CODES_PER_EMAIL: RateLimit[] = [
  { what: 'sign-in codes per e-mail address', uses: 10, minutes: 60 },
  { what: 'sign-in codes per e-mail address', uses: 30, minutes: 24 * 60 },
];
const ACCOUNT_COLUMNS = ['id', 'email', 'language'] as const;

export const accounts: Feature = (app, context) => {
  const { database, clock, mailer, scheduler, log } = context;

  app.post(
    '/auth/request',
    { config: { caller: 'anyone' }, schema: { summary: 'Mail a sign-in code', body: codeRequestSchema } },
    async ({ ip, body: { email, language = 'en' } }) => {
      await spend(context, CODES_PER_NETWORK, ip);
      for (const limit of CODES_PER_EMAIL) await spend(context, limit, email);
      const code = await issueCode(context, email);
      await mailer.send(signInMail(email, code, language)).catch((err: unknown) => {
        log.error({ err }, 'A sign-in code could not be mailed');
        throw new ApiError(503, 'mail_failed', 'The code could not be mailed; try again');
      });
      return {};
    },
  );

  app.post(
    '/auth/verify',
    {
      config: { caller: 'anyone' },
      schema: {
        summary: 'Trade a code for a session token',
        body: verifySchema,
        response: { 200: sessionSchema },
      },
    },
    async ({ body: { email, code, language = 'en' } }) => {
      await redeemCode(context, email, code);
      return openSession(database.db, email, language, clock.now());
    },
  );

  app.post('/auth/sign-out', { schema: { summary: 'End this session' } }, async (request, reply) => {
    await closeSession(database.db, bearerToken(request));
    return reply.code(204).send();
  });

  app.get('/me', { schema: { summary: 'The account', response: { 200: accountSchema } } }, ({ userId }) =>
    asUser(database, userId, (db) =>
      db.selectFrom('users').select(ACCOUNT_COLUMNS).executeTakeFirstOrThrow(),
    ),
  );

  app.patch(
    '/me',
    {
      schema: { summary: 'Change the language', body: accountChangeSchema, response: { 200: accountSchema } },
    },
    ({ userId, body }) =>
      asUser(database, userId, (db) =>
        db.updateTable('users').set(body).returning(ACCOUNT_COLUMNS).executeTakeFirstOrThrow(),
      ),
  );

  app.delete(
    '/me',
    { schema: { summary: 'Delete the account and all that it owns' } },
    async ({ userId }, reply) => {
      const removed = await asUser(database, userId, (db) =>
        db.deleteFrom('users').returning('email').executeTakeFirst(),
      );
      if (removed) await database.db.deleteFrom('signInCodes').where('email', '=', removed.email).execute();
      return reply.code(204).send();
    },
  );

  scheduler.add({
    name: 'drop lapsed codes and counts',
    everyMs: HOUR_MS,
    async run() {
      for (const table of ['signInCodes', 'rateLimits'] as const) {
        await database.db.deleteFrom(table).where('expiresAt', '<', isoTime(clock.now())).execute();
      }
    },
  });
};
