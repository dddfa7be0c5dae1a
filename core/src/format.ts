import { roundTo } from './decimal';
import { type Language, localeOf } from './languages';
import { localDay } from './localDay';
import { MINUTE_MS } from './time';

const TIME = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;
const DATE_STYLES = {
  time: TIME,
  weekday: { weekday: 'short' },
  dayMonth: { day: 'numeric', month: 'short' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  monthYear: { month: 'short', year: 'numeric' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  dateTime: { weekday: 'short', day: 'numeric', month: 'short', ...TIME },
  dateYearTime: { day: 'numeric', month: 'short', year: 'numeric', ...TIME },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** Writes figures and times the same way on screens and in messages. */
export interface Formatter {
  number(value: number, decimals?: number): string;
  /** With + or −, unless it rounds to zero. */
  signed(value: number, decimals?: number): string;
  /** A `YYYY-MM-DD` day. */
  day(day: string, style: DateStyle): string;
  /** An instant, on the wall clock of a place that is `utcOffsetMin` ahead of UTC. */
  localTime(instant: string | number, utcOffsetMin: number, style: DateStyle): string;
  /** Day and time on that clock, with the year unless it is the same as `now`'s. */
  dayAndTime(instant: string | number, utcOffsetMin: number, now: number): string;
}

/** Rounds halves away from zero, so that a gain and a loss of the same size show the same digits. */
export function roundForDisplay(value: number, decimals = 1): number {
  return Math.sign(value) * roundTo(Math.abs(value) + 1e-9, decimals) + 0;
}

function memoize<Key, Value>(create: (key: Key) => Value): (key: Key) => Value {
  const made = new Map<Key, Value>();
  return (key) => {
    const value = made.get(key) ?? create(key);
    made.set(key, value);
    return value;
  };
}

// Hermes has no signDisplay on iOS and throws on some valid zone names, so signs are added by hand and times are
// shifted by an offset that the server worked out.
export const formatterFor = memoize((language: Language): Formatter => {
  const locale = localeOf(language);
  const numberFormat = memoize(
    (decimals: number) =>
      new Intl.NumberFormat(locale, { minimumFractionDigits: decimals, maximumFractionDigits: decimals }),
  );
  const dateFormat = memoize(
    (style: DateStyle) => new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );
  const withSign = (value: number, decimals: number, plus: string): string => {
    const rounded = roundForDisplay(value, decimals);
    const sign = rounded < 0 ? '\u2212' : rounded > 0 ? plus : '';
    return sign + numberFormat(decimals).format(Math.abs(rounded));
  };
  const localTime: Formatter['localTime'] = (instant, utcOffsetMin, style) =>
    dateFormat(style).format(new Date(instant).getTime() + utcOffsetMin * MINUTE_MS);
  return {
    number: (value, decimals = 1) => withSign(value, decimals, ''),
    signed: (value, decimals = 1) => withSign(value, decimals, '+'),
    day: (day, style) => dateFormat(style).format(new Date(day)),
    localTime,
    dayAndTime: (instant, utcOffsetMin, now) => {
      const yearAt = (time: string | number): string =>
        localDay(new Date(time).getTime(), utcOffsetMin).slice(0, 4);
      return localTime(instant, utcOffsetMin, yearAt(instant) === yearAt(now) ? 'dateTime' : 'dateYearTime');
    },
  };
});
