import type { Reading } from '@beehive/core/reading';

import type { AlertLog } from './alertLog';
import { applyVerdict, sendIfHolding } from './conditions';
import { nextHoldEnd, sendOrHoldLosses } from './holds';
import { followWeight } from './losses';
import { afterExpectedReport, rhythmAfterReport } from './rhythm';
import { lowBattery } from './rules/lowBattery';
import { moved } from './rules/moved';
import { scaleSilent, silentAt } from './rules/scaleSilent';
import { simExpiry, simNoticeAt } from './rules/simExpiry';
import { targetReached } from './rules/targetReached';
import { weakSignal } from './rules/weakSignal';
import { isOpen, type Verdict, type WatchedScale } from './watchedScale';

function applyMoved(log: AlertLog, scale: WatchedScale, at: number, verdict: Verdict<'moved'>): void {
  applyVerdict(log, scale, at, 'moved', verdict);
  if (verdict === 'over') scale.alarmActive = false;
  if (typeof verdict !== 'object' || verdict === null) return;
  scale.alarmActive = true;
  // A silence meant for an earlier alarm must not reach this one.
  scale.silenceReplies = null;
}

/** Runs every rule on a reading that is newer than all before it. */
export function judgeReading(log: AlertLog, scale: WatchedScale, reading: Reading, now: number): void {
  const { at, grossG, lat, lon } = reading;
  scale.latestAt = at;
  followWeight(log, scale, { at, grossG }, now);
  applyVerdict(log, scale, at, 'target_reached', targetReached(scale, reading));
  applyVerdict(log, scale, at, 'low_battery', lowBattery(scale, reading));
  applyVerdict(log, scale, at, 'weak_signal', weakSignal(scale, reading));
  if (lat === null) return;
  Object.assign(scale, { fixAt: at, fixLat: lat, fixLon: lon });
  scale.homeLat ??= lat;
  scale.homeLon ??= lon;
  applyMoved(log, scale, at, moved(scale));
}

/** The scale was heard over GSM, with or without readings. */
export function judgeReport(log: AlertLog, scale: WatchedScale, now: number): void {
  scale.lastReportAt = now;
  scale.memory.rhythm = rhythmAfterReport(scale.memory.rhythm, now);
  applyVerdict(log, scale, now, 'scale_silent', 'over');
  applyVerdict(log, scale, now, 'sim_expiry', simExpiry(scale, now));
}

/** After an upload's last reading, so that a late upload sends only what still holds. */
export function sendWhatHolds(log: AlertLog, scale: WatchedScale, now: number): void {
  sendOrHoldLosses(log, scale, now);
  sendIfHolding(log, scale, ['moved', 'target_reached', 'low_battery', 'weak_signal', 'sim_expiry']);
}

/** The rules that the passing of time, or a change of settings, can set off. */
export function judgeTime(log: AlertLog, scale: WatchedScale, now: number, upSince: number): void {
  if (isOpen(scale.memory.conditions.moved) && moved(scale) === 'over') applyMoved(log, scale, now, 'over');
  applyVerdict(log, scale, now, 'scale_silent', scaleSilent(scale, now, upSince));
  applyVerdict(log, scale, now, 'sim_expiry', simExpiry(scale, now));
  if ((scale.memory.restAwaitedUntil ?? Infinity) <= now) {
    scale.memory.restAwaitedUntil = undefined;
    sendWhatHolds(log, scale, now);
  }
  sendOrHoldLosses(log, scale, now);
  sendIfHolding(log, scale, ['scale_silent', 'sim_expiry']);
}

export function eveningReportAt(scale: WatchedScale): number {
  return afterExpectedReport(scale, scale.eveningDueAt);
}

/** When `judgeTime` or the evening report will next have something to do, unless a report comes first. */
export function nextReviewAt(scale: WatchedScale, upSince = 0): number {
  return Math.min(
    silentAt(scale, upSince),
    simNoticeAt(scale),
    nextHoldEnd(scale),
    eveningReportAt(scale),
    scale.memory.restAwaitedUntil ?? Infinity,
  );
}
