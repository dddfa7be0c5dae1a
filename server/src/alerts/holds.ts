import { HOUR_MS, MINUTE_MS } from '@beehive/core/time';

import type { AlertLog } from './alertLog';
import { recordLoss } from './losses';
import { afterExpectedReport, nextReportAt } from './rhythm';
import type { OpenLoss, WatchedScale } from './watchedScale';

const LONGEST_EXTENSION_MS = HOUR_MS;

/** A hold is there to see a later weight, so it lasts until the scale has had a turn to send one. */
function holdEnd(scale: WatchedScale, { raisedAt, listedAt }: OpenLoss): number {
  const { lossConfirmMin, workPauseUntil, lastReportAt, memory } = scale;
  const confirmedAt = lossConfirmMin > 0 ? raisedAt + lossConfirmMin * MINUTE_MS : 0;
  const end = Math.max(confirmedAt, workPauseUntil ?? 0);
  const awaitsReport = end > listedAt && (lastReportAt ?? 0) <= listedAt;
  const extension = nextReportAt(scale) - end;
  const isExtended = awaitsReport && extension > 0 && extension <= LONGEST_EXTENSION_MS;
  return Math.max(isExtended ? end + extension : end, memory.restAwaitedUntil ?? 0);
}

export function nextHoldEnd(scale: WatchedScale): number {
  const held = scale.memory.losses.filter((loss) => loss.toSend);
  return Math.min(...held.map((loss) => afterExpectedReport(scale, holdEnd(scale, loss))));
}

/** Sends each loss that is still down once nothing holds it, also where the scale has since gone silent. */
export function sendOrHoldLosses(log: AlertLog, scale: WatchedScale, now: number): void {
  for (const loss of scale.memory.losses) {
    if (!loss.toSend) continue;
    const end = holdEnd(scale, loss);
    loss.toSend = now < afterExpectedReport(scale, end);
    if (!loss.toSend) log.send(loss.alertId);
    const heldUntil = loss.toSend ? end : null;
    if (heldUntil === loss.heldUntil) continue;
    loss.heldUntil = heldUntil;
    recordLoss(log, scale, loss);
  }
}
