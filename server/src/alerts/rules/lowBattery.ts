import type { Reading } from '@beehive/core/reading';
import { LOW_BATTERY_BELOW_PCT } from '@beehive/core/thresholds';

import { isoTime } from '../../clock';
import { isOpen, type Verdict, type WatchedScale } from '../watchedScale';

const CHARGED_PCT = 30;

export function lowBattery({ memory }: WatchedScale, { at, batteryPct }: Reading): Verdict<'low_battery'> {
  if (batteryPct === null) return null;
  if (batteryPct >= CHARGED_PCT) return 'over';
  if (batteryPct >= LOW_BATTERY_BELOW_PCT) return 'eased';
  return isOpen(memory.conditions.low_battery) ? 'holds' : { raise: { measuredAt: isoTime(at), batteryPct } };
}
