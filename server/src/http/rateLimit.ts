import { sql } from 'kysely';

import { MINUTE_MS } from '@beehive/core/time';

import { isoTime } from '../clock';
import type { Context } from '../feature';
import { hashSecret } from '../secrets';
import { ApiError } from './errors';

export interface RateLimit {
  /** Completes "At most 10 …". */
  what: string;
  uses: number;
  minutes: number;
}

declare module '../database/tables' {
  interface Tables {
    rateLimits: { keyHash: string; uses: number; expiresAt: string };
  }
}

/** Counts one use by `subject` on every server alike, and refuses past the limit. Call it outside a transaction. */
export async function spend(
  { database, clock, settings }: Context,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  if (settings.standIn) return;
  const now = clock.now();
  const { uses } = await database.db
    .insertInto('rateLimits')
    .values({
      keyHash: hashSecret(`${limit.what}/${limit.minutes}/${subject}`),
      uses: 1,
      expiresAt: isoTime(now + limit.minutes * MINUTE_MS),
    })
    .onConflict((conflict) => {
      const lapsed = sql`rate_limits.expires_at <= ${isoTime(now)}`;
      return conflict.column('keyHash').doUpdateSet({
        uses: sql`case when ${lapsed} then 1 else rate_limits.uses + 1 end`,
        expiresAt: sql`case when ${lapsed} then excluded.expires_at else rate_limits.expires_at end`,
      });
    })
    .returning('uses')
    .executeTakeFirstOrThrow();
  if (uses > limit.uses) {
    throw new ApiError(
      429,
      'rate_limited',
      `At most ${limit.uses} ${limit.what} in ${limit.minutes} minutes; try again later`,
    );
  }
}
