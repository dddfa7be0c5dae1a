import { SIM_EXPIRY_NOTICE_DAYS } from '@beehive/core/thresholds';
import { DAY_MS } from '@beehive/core/time';

import { isoTime } from '../../clock';
import { isOpen, type Verdict, type WatchedScale } from '../watchedScale';

/** The start of the local day on which notice is due, or never once it has been given for this date. */
export function simNoticeAt({ simExpiresAt, utcOffsetMs, memory }: WatchedScale): number {
  const last = memory.conditions.sim_expiry;
  if (simExpiresAt === null || (isOpen(last) && last.subject === simExpiresAt)) return Infinity;
  return Date.parse(simExpiresAt) - SIM_EXPIRY_NOTICE_DAYS * DAY_MS - utcOffsetMs;
}

export function simExpiry(scale: WatchedScale, now: number): Verdict<'sim_expiry'> {
  const { simExpiresAt } = scale;
  if (simExpiresAt === null) return null;
  if (now >= simNoticeAt(scale)) {
    return { raise: { measuredAt: isoTime(now), simExpiresAt }, subject: simExpiresAt };
  }
  return scale.memory.conditions.sim_expiry?.subject === simExpiresAt ? 'holds' : 'over';
}
