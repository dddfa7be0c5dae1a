import { HOUR_MS } from '@beehive/core/time';

import { isoTime } from '../../clock';
import { usualIntervalMs } from '../rhythm';
import { isOpen, type Verdict, type WatchedScale } from '../watchedScale';

const MISSED_REPORTS = 3;

/** Until its rhythm is known a scale counts as hourly, or every hourly scale would begin with a false alert. */
export function silentAfterMs({ memory }: WatchedScale): number {
  return Math.max(HOUR_MS, MISSED_REPORTS * (usualIntervalMs(memory.rhythm) ?? HOUR_MS));
}

/** Silence counts only from `upSince`, since when a report could have reached a server. */
export function silentAt(scale: WatchedScale, upSince: number): number {
  if (scale.lastReportAt === null || isOpen(scale.memory.conditions.scale_silent)) return Infinity;
  return Math.max(scale.lastReportAt, upSince) + silentAfterMs(scale);
}

export function scaleSilent(scale: WatchedScale, now: number, upSince: number): Verdict<'scale_silent'> {
  if (scale.lastReportAt === null || now < silentAt(scale, upSince)) return null;
  return { raise: { measuredAt: isoTime(now), lastReportAt: isoTime(scale.lastReportAt) } };
}
