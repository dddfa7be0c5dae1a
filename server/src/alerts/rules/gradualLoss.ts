import { wholeMinutes } from '@beehive/core/time';

import type { Drop, Weighing } from '../watchedScale';
import { LOSS_WITHIN_MIN } from './suddenLoss';

function withinTheHour(peak: Weighing, now: Weighing): boolean {
  return wholeMinutes(peak.at, now.at) <= LOSS_WITHIN_MIN;
}

/** The threshold is lost since the heaviest reading of the past hour, as when a swarm leaves. */
export function gradualLoss(peaks: readonly Weighing[], to: Weighing, thresholdG: number): Drop | null {
  const from = peaks.find((peak) => withinTheHour(peak, to));
  return from && from.grossG - to.grossG >= thresholdG ? { from, to } : null;
}

/** Keeps what could yet be the heaviest of an hour: one reading a minute at most, and always the newest. */
export function peaksAfter(peaks: readonly Weighing[], newest: Weighing): Weighing[] {
  const kept = peaks.filter((peak, index) => {
    const earlier = peaks[index - 1];
    const isCrowded = earlier !== undefined && wholeMinutes(earlier.at, peak.at) === 0;
    return peak.grossG > newest.grossG && withinTheHour(peak, newest) && !isCrowded;
  });
  return [...kept, newest];
}
