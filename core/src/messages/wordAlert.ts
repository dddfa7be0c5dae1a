import type { Alert, AlertEvent } from '../api/alert';
import { formatterFor } from '../format';
import type { Language } from '../languages';
import { DAY_CUT_SHORT_HOURS } from '../thresholds';
import { HOUR_MS } from '../time';
import { fill, textsFor } from './texts';

export type NamedAlert = AlertEvent & Pick<Alert, 'scaleName' | 'utcOffsetMin'>;

export interface AlertWording {
  title: string;
  /** The scale and the figures. */
  detail: string;
  /** When it happened, on the scale's wall clock. */
  time: string;
  /** Detail and time together. */
  body: string;
}

function wordDetail(alert: NamedAlert, language: Language, now: number): string {
  const texts = textsFor(language).detail;
  const { number, signed, day, dayAndTime } = formatterFor(language);
  const say = (template: string, figures: Record<string, string> = {}): string =>
    fill(template, { ...figures, scale: alert.scaleName });

  switch (alert.type) {
    case 'sudden_loss':
    case 'gradual_loss': {
      const { lossKg, minutes, fromKg, toKg } = alert.payload;
      return say(texts.loss, {
        loss: number(lossKg),
        minutes: number(Math.max(1, minutes), 0),
        from: number(fromKg),
        to: number(toKg),
      });
    }
    case 'moved':
      return say(texts.moved, { distance: number(alert.payload.distanceM, 0) });
    case 'scale_silent':
      return say(texts.silent, {
        time: dayAndTime(alert.payload.lastReportAt, alert.utcOffsetMin, now),
      });
    case 'target_reached':
      return say(texts.target, { net: number(alert.payload.netKg), target: number(alert.payload.targetKg) });
    case 'low_battery':
      return say(texts.battery, { percent: number(alert.payload.batteryPct, 0) });
    case 'weak_signal':
      return say(texts.signal, { dbm: number(alert.payload.signalDbm, 0) });
    case 'sim_expiry':
      return say(texts.sim, { day: day(alert.payload.simExpiresAt, 'date') });
    case 'evening_report': {
      const { measuredAt, lastReadingAt, netKg, yieldKg, daysCovered, tempInC, tempOutC } = alert.payload;
      if (netKg === null) return say(texts.eveningWithoutReading);
      const days = daysCovered ?? 1;
      const yieldText = days > 1 ? texts.eveningYieldAfterGap : texts.eveningYield;
      const figures = [
        say(texts.eveningNet, { net: number(netKg) }),
        yieldKg !== null && say(yieldText, { yield: signed(yieldKg), days: number(days, 0) }),
        tempInC !== null && say(texts.eveningInside, { degrees: number(tempInC) }),
        tempOutC !== null && say(texts.eveningOutside, { degrees: number(tempOutC) }),
        lastReadingAt &&
          Date.parse(measuredAt) - Date.parse(lastReadingAt) > DAY_CUT_SHORT_HOURS * HOUR_MS &&
          say(texts.eveningCutShort, { time: dayAndTime(lastReadingAt, alert.utcOffsetMin, now) }),
      ];
      return say(texts.evening, { figures: figures.filter(Boolean).join(', ') });
    }
  }
}

/** The one wording of an alert, for push, mail and the alert history. */
export function wordAlert(alert: NamedAlert, language: Language, now: number): AlertWording {
  const texts = textsFor(language);
  const detail = wordDetail(alert, language, now);
  const time = formatterFor(language).dayAndTime(alert.payload.measuredAt, alert.utcOffsetMin, now);
  // A silent scale's detail already names the time that matters.
  const body = alert.type === 'scale_silent' ? detail : fill(texts.timed, { detail, time });
  return { title: texts.title[alert.type], detail, time, body };
}
