import { sql } from 'kysely';

import type { NewScale } from '@beehive/core/api/scale';
import { MAX_SCALES_PER_ACCOUNT } from '@beehive/core/limits';

import { isoTime } from '../clock';
import type { Db } from '../database/database';
import { ApiError } from '../http/errors';
import { createSecret, hashSecret } from '../secrets';

export async function addScale(db: Db, ownerId: string, scale: NewScale, now: number): Promise<string> {
  // Holding the account's row keeps parallel requests from passing the limit together.
  await db.selectFrom('users').select('id').forNoKeyUpdate().execute();
  const { owned } = await db
    .selectFrom('scales')
    .select(({ fn }) => fn.countAll<number>().as('owned'))
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  if (owned >= MAX_SCALES_PER_ACCOUNT) {
    throw new ApiError(
      400,
      'too_many_scales',
      `An account can have at most ${MAX_SCALES_PER_ACCOUNT} scales`,
    );
  }
  const { id } = await db
    .insertInto('scales')
    .values({ ...scale, ownerId, createdAt: isoTime(now) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Makes a key that replaces the scale's earlier one, or gives null where its maker registered the key. */
export async function issueDeviceKey(db: Db, scaleId: string): Promise<string | null> {
  const key = createSecret();
  const { rows } = await sql<{
    isSet: boolean;
  }>`select set_device_key(${scaleId}, ${hashSecret(key)}) as is_set`.execute(db);
  return rows[0]?.isSet ? key : null;
}
