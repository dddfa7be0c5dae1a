import { DAY_MS, HOUR_MS } from '@beehive/core/time';

import { isoTime } from '../../clock';
import { isSettled, usualIntervalMs } from '../rhythm';
import { isOpen, type Verdict, type WatchedScale } from '../watchedScale';

export const MISSED_REPORTS = 3;

/**
 * Until its rhythm has settled, a scale counts as between hourly and daily. A short gap at set-up would otherwise bring
 * a false alert, and a long one put off a true alert for weeks.
 */
export function silentAfterMs({ memory: { rhythm } }: WatchedScale): number {
  const usualMs = usualIntervalMs(rhythm) ?? HOUR_MS;
  const intervalMs = isSettled(rhythm) ? usualMs : Math.min(Math.max(usualMs, HOUR_MS), DAY_MS);
  return Math.max(HOUR_MS, MISSED_REPORTS * intervalMs);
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
