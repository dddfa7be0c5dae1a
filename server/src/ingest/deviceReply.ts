import type { DeviceCommand, DeviceSettings } from '@beehive/core/api/ingest';
import { toKg } from '@beehive/core/decimal';

import type { WatchedScale } from '../alerts/watchedScale';
import type { SortedReadings } from './sortReadings';

const MAX_SILENCE_REPLIES = 10;

export function deviceSettings(scale: WatchedScale): DeviceSettings {
  const { tareG, cutoffHour, alarmRadiusM, checkPeriodMin, homeLat, homeLon } = scale;
  return { tareKg: toKg(tareG), cutoffHour, alarmRadiusM, checkPeriodMin, homeLat, homeLon };
}

/**
 * Repeats `silence_alarm` until the scale shows that it has had a reply. One that lost the reply sends the same
 * readings again, so a report of only new readings is the proof.
 */
export function takeSilenceCommand(scale: WatchedScale, { fresh, older }: SortedReadings): DeviceCommand[] {
  const replies = scale.silenceReplies;
  if (replies === null) return [];
  const isDone = replies >= MAX_SILENCE_REPLIES || (replies > 0 && fresh.length > 0 && older.length === 0);
  scale.silenceReplies = isDone ? null : replies + 1;
  return isDone ? [] : [{ type: 'silence_alarm' }];
}
