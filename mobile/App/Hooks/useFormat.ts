import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { type DateStyle, type Formatter, formatterFor } from '@beehive/core/format';
import { type AlertWording, type NamedAlert, wordAlert } from '@beehive/core/messages/wordAlert';
import { type ScaleNow, wordLatest } from '@beehive/core/messages/wordLatest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@beehive/core/time';
import { currentLanguage } from 'App/Locales';

export const NO_VALUE = '\u2013';

type UnitFormat = (value: number | null | undefined, decimals?: number) => string;

/** Core's formatter, plus units. A missing value gives a dash. */
export interface AppFormatter extends Formatter {
  kg: UnitFormat;
  signedKg: UnitFormat;
  celsius: UnitFormat;
  percent: UnitFormat;
  dbm: UnitFormat;
  metres: UnitFormat;
  /** "6 min ago". Take `now` from `useNow`, so that the text keeps up. */
  ago(instant: string | number, now: number): string;
  /** Day and time on a scale's clock, with the year unless it is the present one. */
  scaleTime(instant: string | number, utcOffsetMin: number): string;
  alert(alert: NamedAlert): AlertWording;
  latestSince(alert: NamedAlert, scale: ScaleNow): string | null;
  /** An instant on the phone's own clock. */
  phoneTime(instant: string | number, style: DateStyle): string;
}

function withUnit(write: Formatter['number'], unit: string, usualDecimals: number): UnitFormat {
  return (value, decimals = usualDecimals) => (value == null ? NO_VALUE : write(value, decimals) + unit);
}

export function useFormat(): AppFormatter {
  const { t } = useTranslation();
  const language = currentLanguage();

  return useMemo(() => {
    const base = formatterFor(language);
    return {
      ...base,
      kg: withUnit(base.number, '\u00a0kg', 1),
      signedKg: withUnit(base.signed, '\u00a0kg', 1),
      celsius: withUnit(base.number, '\u00a0°C', 1),
      percent: withUnit(base.number, '%', 0),
      dbm: withUnit(base.number, '\u00a0dBm', 0),
      metres: withUnit(base.number, '\u00a0m', 0),
      ago: (instant, now) => {
        const age = now - new Date(instant).getTime();
        if (age < MINUTE_MS) return t('elapsed.justNow');
        if (age < HOUR_MS) return t('elapsed.minutes', { count: Math.floor(age / MINUTE_MS) });
        if (age < 2 * DAY_MS) return t('elapsed.hours', { count: Math.floor(age / HOUR_MS) });
        return t('elapsed.days', { count: Math.floor(age / DAY_MS) });
      },
      scaleTime: (instant, utcOffsetMin) => base.dayAndTime(instant, utcOffsetMin, Date.now()),
      alert: (alert) => wordAlert(alert, language, Date.now()),
      latestSince: (alert, scale) => wordLatest(alert, scale, language, Date.now()),
      phoneTime: (instant, style) => base.localTime(instant, -new Date(instant).getTimezoneOffset(), style),
    };
  }, [language, t]);
}
