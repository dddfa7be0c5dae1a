import { DAY_MS, MINUTE_MS, SECOND_MS } from '@beehive/core/time';

import type { RuleMemory, WatchedScale } from './watchedScale';

type Rhythm = RuleMemory['rhythm'];

const GAPS_KEPT = 5;
const LONGEST_BURST_MS = 30 * MINUTE_MS;
const REPORT_EARLY_MS = MINUTE_MS;
const REPORT_LATE_MS = 5 * MINUTE_MS;

/**
 * A report that comes far too early is an extra one: a retry, part of a backlog or an update's progress. A scale that
 * really has sped up is still followed, since its gaps then shrink by half at a time.
 */
export function rhythmAfterReport(rhythm: Rhythm, now: number): Rhythm {
  if (!rhythm) return { gapsS: [], at: now };
  const usualMs = usualIntervalMs(rhythm) ?? 0;
  // The days between a trial at home and the apiary are no rhythm to be early against.
  const wasInStore = !isSettled(rhythm) && usualMs > 2 * DAY_MS;
  const extraWithinMs = wasInStore ? 0 : Math.min(usualMs / 2, LONGEST_BURST_MS);
  if (now - rhythm.at < Math.max(MINUTE_MS, extraWithinMs)) return rhythm;
  return { gapsS: [...rhythm.gapsS, Math.round((now - rhythm.at) / SECOND_MS)].slice(-GAPS_KEPT), at: now };
}

/** The median gap between reports, which neither an outage nor an extra report shifts. */
export function usualIntervalMs(rhythm: Rhythm): number | null {
  const gapsS = [...(rhythm?.gapsS ?? [])].sort((a, b) => a - b);
  const median = gapsS[(gapsS.length - 1) >> 1];
  return median === undefined ? null : median * SECOND_MS;
}

/** The first gaps are those of setting the scale up. */
export function isSettled(rhythm: Rhythm): boolean {
  return rhythm?.gapsS.length === GAPS_KEPT;
}

export function nextReportAt({ lastReportAt, memory }: WatchedScale): number {
  return (lastReportAt ?? Infinity) + (usualIntervalMs(memory.rhythm) ?? Infinity);
}

/**
 * When to act on something due at `dueAt`. If a report is expected at about that time it gets a few minutes to
 * arrive, so that a scale that reports on the hour is not judged seconds before it does.
 */
export function afterExpectedReport(scale: WatchedScale, dueAt: number): number {
  if ((scale.lastReportAt ?? 0) >= dueAt) return dueAt;
  const lateness = nextReportAt(scale) - dueAt;
  return lateness >= -REPORT_EARLY_MS && lateness < REPORT_LATE_MS ? dueAt + REPORT_LATE_MS : dueAt;
}
