import type { AlertEvent } from '../api/alert';
import type { Scale } from '../api/scale';
import { distanceM } from '../distance';
import { formatterFor } from '../format';
import type { Language } from '../languages';
import { fill, textsFor } from './texts';

export type ScaleNow = Pick<Scale, 'latest' | 'lastFix' | 'homeLat' | 'homeLon'>;

interface Change {
  was: number;
  is: number;
  unit: string;
  decimals?: number;
  measuredAt: string;
  utcOffsetMin: number;
}

function changeSince({ type, payload }: AlertEvent, scale: ScaleNow): Change | null {
  const { latest, lastFix, homeLat: lat, homeLon: lon } = scale;
  if (!latest) return null;
  if (type === 'sudden_loss' || type === 'gradual_loss')
    return { ...latest, was: payload.toKg, is: latest.grossKg, unit: ' kg', decimals: 1 };
  if (type === 'low_battery' && latest.batteryPct !== null)
    return { ...latest, was: payload.batteryPct, is: latest.batteryPct, unit: '%' };
  if (type === 'moved' && lastFix && lat !== null && lon !== null)
    return {
      ...latest,
      ...lastFix,
      was: payload.distanceM,
      is: distanceM({ lat, lon }, lastFix),
      unit: ' m',
    };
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
  const { was, is, unit, decimals = 0, measuredAt, utcOffsetMin } = change;
  const { number, dayAndTime } = formatterFor(language);
  if (number(is, decimals) === number(was, decimals)) return null;
  return fill(textsFor(language).latest, {
    figure: number(is, decimals) + unit,
    time: dayAndTime(measuredAt, utcOffsetMin, now),
  });
}
