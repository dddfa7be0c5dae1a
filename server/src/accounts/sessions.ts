import type { Session } from '@beehive/core/api/account';
import type { Language } from '@beehive/core/languages';

import { isoTime } from '../clock';
import type { Db } from '../database/database';
import { createSecret, hashSecret } from '../secrets';

/** The first sign-in with an address creates its account. */
export async function openSession(db: Db, email: string, language: Language, now: number): Promise<Session> {
  const createdAt = isoTime(now);
  const { id: userId } = await db
    .insertInto('users')
    .values({ email, language, createdAt })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  const token = createSecret();
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashSecret(token), userId, createdAt })
    .execute();
  return { token, userId };
}

export async function findSessionUser(db: Db, token: string): Promise<string | undefined> {
  const session = await db
    .selectFrom('sessions')
    .select('userId')
    .where('tokenHash', '=', hashSecret(token))
    .executeTakeFirst();
  return session?.userId;
}

export async function closeSession(db: Db, token: string): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', hashSecret(token)).execute();
}
