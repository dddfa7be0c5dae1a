import { MINUTE_MS } from '@beehive/core/time';

import type { Db } from '../database/database';
import { mayBeOneRowsFault } from '../database/rowFault';
import { inTransaction } from '../database/transaction';
import type { Context } from '../feature';
import { AlertLog } from './alertLog';
import { makeEveningReports } from './eveningReport';
import { judgeTime, nextReviewAt } from './judge';
import { trackUptime, type Uptime } from './uptime';
import type { WatchedScale } from './watchedScale';
import {
  findScalesDueForReview,
  postponeReview,
  lockScales,
  lockScalesDueForReview,
  saveScales,
} from './watchedScales';

/** Small enough that a report for one of these scales hardly waits. */
const SCALES_PER_TRANSACTION = 250;
const RETRY_AFTER_MS = 5 * MINUTE_MS;

/** Runs the timed rules. Any number of servers may do so at once. */
export interface Reviewer extends Pick<Uptime, 'noteRefusal'> {
  reviewDue(): Promise<void>;
  /** For a change that its owner should see the effect of in the reply. */
  reviewNow(imeis: string[]): Promise<void>;
}

interface ReviewContext extends Pick<Context, 'database' | 'clock'> {
  log: Pick<Context['log'], 'error'>;
}

export async function startReviewer({ database, clock, log: logger }: ReviewContext): Promise<Reviewer> {
  const { beat, noteRefusal } = trackUptime(database.db);
  await beat(clock.now());

  async function review(lock: (db: Db, now: number) => Promise<WatchedScale[]>): Promise<number> {
    const now = clock.now();
    const upSince = await beat(now);
    return inTransaction(database.db, async (db) => {
      const scales = await lock(db, now);
      if (scales.length === 0) return 0;
      const log = new AlertLog();
      await makeEveningReports(db, log, scales, now);
      for (const scale of scales) {
        judgeTime(log, scale, now, upSince);
        scale.reviewAt = nextReviewAt(scale, upSince);
      }
      await saveScales(db, scales);
      await log.write(db, now);
      return scales.length;
    });
  }

  async function reviewNow(imeis: string[]): Promise<void> {
    await review((db, now) => lockScales(db, now, imeis));
  }

  /** Sets aside the scale that fails a batch, or it would stand first in line for ever and stop all the others. */
  async function reviewSingly(error: unknown): Promise<number> {
    if (!mayBeOneRowsFault(error)) throw error;
    const scales = await findScalesDueForReview(database.db, clock.now(), SCALES_PER_TRANSACTION);
    for (const { id, imei } of scales) {
      await reviewNow([imei]).catch((err: unknown) => {
        logger.error({ err }, `The timed rules failed for scale ${id}`);
        return postponeReview(database.db, id, clock.now() + RETRY_AFTER_MS);
      });
    }
    return scales.length;
  }

  return {
    noteRefusal,
    reviewNow,
    async reviewDue() {
      const lockDue = (db: Db, now: number): Promise<WatchedScale[]> =>
        lockScalesDueForReview(db, now, SCALES_PER_TRANSACTION);
      let count;
      do count = await review(lockDue).catch(reviewSingly);
      while (count === SCALES_PER_TRANSACTION);
    },
  };
}
