import { distanceM } from '@beehive/core/distance';
import { MINUTE_MS } from '@beehive/core/time';

import { isoTime } from '../../clock';
import { isOpen, type Verdict, type WatchedScale } from '../watchedScale';

/** Judges the scale's latest fix. */
export function moved(scale: WatchedScale): Verdict<'moved'> {
  const { homeLat, homeLon, fixLat: lat, fixLon: lon, fixAt } = scale;
  if (homeLat === null || homeLon === null || lat === null || lon === null || fixAt === null) return null;
  const distance = distanceM({ lat: homeLat, lon: homeLon }, { lat, lon });
  if (distance <= scale.alarmRadiusM) return 'over';

  const last = scale.memory.conditions.moved;
  const isRepeat = isOpen(last);
  // Rounded, so that a fix that is seconds early does not wait a whole period more.
  const isTooSoon = isRepeat && Math.round((fixAt - last.raisedAt) / MINUTE_MS) < scale.checkPeriodMin;
  if (isTooSoon || (isRepeat && !scale.alarmActive)) return 'holds';
  return { raise: { measuredAt: isoTime(fixAt), distanceM: distance, lat, lon }, isRepeat };
}
