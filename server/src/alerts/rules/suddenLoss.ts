import { wholeMinutes } from '@beehive/core/time';

import type { Drop, Weighing } from '../watchedScale';

export const LOSS_WITHIN_MIN = 60;

/** The threshold is lost between two consecutive readings, at most an hour apart. */
export function suddenLoss(from: Weighing | undefined, to: Weighing, thresholdG: number): Drop | null {
  if (!from || wholeMinutes(from.at, to.at) > LOSS_WITHIN_MIN) return null;
  return from.grossG - to.grossG >= thresholdG ? { from, to } : null;
}
