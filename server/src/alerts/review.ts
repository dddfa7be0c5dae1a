import type { Db } from '../database/database';
import type { Context } from '../feature';
import { AlertLog } from './alertLog';
import { makeEveningReports } from './eveningReport';
import { judgeTime, nextReviewAt } from './judge';
import { trackUptime } from './uptime';
import type { WatchedScale } from './watchedScale';
import { lockScales, lockScalesDueForReview, saveScales } from './watchedScales';

/** Small enough that a report for one of these scales hardly waits. */
const SCALES_PER_TRANSACTION = 250;

/** Runs the timed rules. Any number of servers may do so at once. */
export interface Reviewer {
  reviewDue(): Promise<void>;
  /** For a change that its owner should see the effect of in the reply. */
  reviewNow(imeis: string[]): Promise<void>;
}

export async function startReviewer({
  database,
  clock,
}: Pick<Context, 'database' | 'clock'>): Promise<Reviewer> {
  const beat = trackUptime(database.db);
  await beat(clock.now());

  async function review(lock: (db: Db, now: number) => Promise<WatchedScale[]>): Promise<number> {
    const now = clock.now();
    const upSince = await beat(now);
    return database.db.transaction().execute(async (db) => {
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

  return {
    async reviewDue() {
      let count;
      do count = await review((db, now) => lockScalesDueForReview(db, now, SCALES_PER_TRANSACTION));
      while (count === SCALES_PER_TRANSACTION);
    },
    async reviewNow(imeis) {
      await review((db, now) => lockScales(db, now, imeis));
    },
  };
}
