import type { AlertEvent } from '../api/alert';
import type { Scale } from '../api/scale';
import { distanceM } from '../distance';
import { formatterFor } from '../format';
import type { Language } from '../languages';
import { fill, textsFor } from './texts';

export type ScaleNow = Pick<Scale, 'latest' | 'lastFix' | 'homeLat' | 'homeLon' | 'utcOffsetMin'>;

interface Change {
  was: number;
  is: number;
  unit: string;
  decimals?: number;
  measuredAt: string;
}

function changeSince({ type, payload }: AlertEvent, scale: ScaleNow): Change | null {
  const { latest, lastFix, homeLat: lat, homeLon: lon } = scale;
  if (type === 'moved' && lastFix && lat !== null && lon !== null) {
    const is = distanceM({ lat, lon }, lastFix);
    return { was: payload.distanceM, is, unit: ' m', measuredAt: lastFix.measuredAt };
  }
  if (!latest) return null;
  const { grossKg, batteryPct, measuredAt } = latest;
  if (type === 'sudden_loss' || type === 'gradual_loss')
    return { was: payload.toKg, is: grossKg, unit: ' kg', decimals: 1, measuredAt };
  if (type === 'low_battery' && batteryPct !== null)
    return { was: payload.batteryPct, is: batteryPct, unit: '%', measuredAt };
  return null;
}

/**
 * The alert's figure as it stands now, or null if that is no news. Without it, a harvest that was held until the
 * hive was closed again would read like a theft, and a theft reported late like GPS drift.
 */
export function wordLatest(
  alert: AlertEvent,
  scale: ScaleNow,
  language: Language,
  now: number,
): string | null {
  const change = changeSince(alert, scale);
  if (!change || Date.parse(change.measuredAt) <= Date.parse(alert.payload.measuredAt)) return null;
  const { was, is, unit, decimals = 0, measuredAt } = change;
  const { number, dayAndTime } = formatterFor(language);
  if (number(is, decimals) === number(was, decimals)) return null;
  return fill(textsFor(language).latest, {
    figure: number(is, decimals) + unit,
    time: dayAndTime(measuredAt, scale.utcOffsetMin, now),
  });
}
