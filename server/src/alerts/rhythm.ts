import { MINUTE_MS, SECOND_MS } from '@beehive/core/time';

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
  const extraWithinMs = Math.min((usualIntervalMs(rhythm) ?? 0) / 2, LONGEST_BURST_MS);
  if (now - rhythm.at < Math.max(MINUTE_MS, extraWithinMs)) return rhythm;
  return { gapsS: [...rhythm.gapsS, Math.round((now - rhythm.at) / SECOND_MS)].slice(-GAPS_KEPT), at: now };
}

/** The median gap between reports, which neither an outage nor an extra report shifts. */
export function usualIntervalMs(rhythm: Rhythm): number | null {
  const gapsS = [...(rhythm?.gapsS ?? [])].sort((a, b) => a - b);
  const median = gapsS[(gapsS.length - 1) >> 1];
  return median === undefined ? null : median * SECOND_MS;
}

/**
 * When to act on something due at `dueAt`. If a report is expected at about that time it gets a few minutes to
 * arrive, so that a scale that reports on the hour is not judged seconds before it does.
 */
export function afterExpectedReport({ lastReportAt, memory }: WatchedScale, dueAt: number): number {
  const interval = usualIntervalMs(memory.rhythm);
  if (lastReportAt === null || interval === null || lastReportAt >= dueAt) return dueAt;
  const lateness = lastReportAt + interval - dueAt;
  return lateness >= -REPORT_EARLY_MS && lateness < REPORT_LATE_MS ? dueAt + REPORT_LATE_MS : dueAt;
}
