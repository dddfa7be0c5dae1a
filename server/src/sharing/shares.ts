import { randomInt } from 'node:crypto';

import { sql } from 'kysely';

import {
  SHARE_CODE_ALPHABET,
  SHARE_CODE_LENGTH,
  type ShareCode,
  type Shares,
  type ValidDays,
} from '@beehive/core/api/share';
import { DAY_MS } from '@beehive/core/time';

import { isoTime } from '../clock';
import type { Db } from '../database/database';
import { ApiError } from '../http/errors';

const CODE_COLUMNS = ['id', 'code', 'validDays', 'expiresAt'] as const;

const REFUSALS = {
  invalid_share_code: [400, 'Code invalid or expired'],
  own_scale: [409, 'This code is for your own scale'],
  already_shared: [409, 'This scale is already shared with you'],
} as const;

type Redemption = { scale: string; refusal: null } | { scale: null; refusal: keyof typeof REFUSALS };

function drawCode(): string {
  const drawCharacter = (): string => SHARE_CODE_ALPHABET.charAt(randomInt(SHARE_CODE_ALPHABET.length));
  return Array.from({ length: SHARE_CODE_LENGTH }, drawCharacter).join('');
}

export async function createShare(
  db: Db,
  scaleId: string,
  validDays: ValidDays,
  now: number,
): Promise<ShareCode> {
  const expiresAt = isoTime(now + validDays * DAY_MS);
  const created = await db
    .insertInto('shares')
    .values({ scaleId, code: drawCode(), validDays, createdAt: isoTime(now), expiresAt })
    .onConflict((conflict) => conflict.column('code').doNothing())
    .returning(CODE_COLUMNS)
    .executeTakeFirst();
  return created ?? createShare(db, scaleId, validDays, now);
}

export async function listShares(db: Db, scaleId: string, now: number): Promise<Shares> {
  const codes = await db
    .selectFrom('shares')
    .select(CODE_COLUMNS)
    .where('scaleId', '=', scaleId)
    .where('redeemedBy', 'is', null)
    .where('expiresAt', '>', isoTime(now))
    .orderBy('createdAt', 'desc')
    .execute();
  const viewers = await db
    .selectFrom('viewers')
    .select(['id', 'email', 'grantedAt'])
    .where('scaleId', '=', scaleId)
    .orderBy('grantedAt', 'desc')
    .execute();
  return { codes, viewers };
}

/** Makes the caller a viewer, and gives the scale's id. */
export async function redeemShare(db: Db, code: string, now: number): Promise<string> {
  const { scale, refusal } = (await db
    .selectFrom(sql`redeem_share(${code}, ${isoTime(now)})`.as('redemption'))
    .selectAll()
    .executeTakeFirstOrThrow()) as Redemption;
  if (refusal === null) return scale;
  const [status, message] = REFUSALS[refusal];
  throw new ApiError(status, refusal, message, 'code');
}

export async function revokeShare(db: Db, shareId: string, now: number): Promise<void> {
  const { rows } = await sql<{
    revoked: boolean;
  }>`select revoke_share(${shareId}, ${isoTime(now)}) as revoked`.execute(db);
  if (!rows[0]?.revoked) throw new ApiError(404, 'not_found', 'No such share');
}
