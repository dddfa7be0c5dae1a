import { parseDecimal, roundTo, toGrams } from './decimal';
import { MINUTE_MS } from './time';

/** A reading that passed the checks. Each value is rounded to the step in which it is stored. */
export interface Reading {
  /** Milliseconds since 1970. */
  at: number;
  grossG: number;
  /** Temperatures and humidity are in steps of 0.01. */
  tempInC: number | null;
  tempOutC: number | null;
  humidityPct: number | null;
  batteryPct: number | null;
  signalDbm: number | null;
  /** In steps of 0.000001°. Both are set or neither. */
  lat: number | null;
  lon: number | null;
}

export interface RejectedReading {
  index: number;
  reason: string;
}

export interface CheckedReadings {
  accepted: Reading[];
  rejected: RejectedReading[];
  /** The only reading came without a time and was given `now`. */
  stampedByServer: boolean;
}

export const MIN_GROSS_KG = -50;
export const MAX_GROSS_KG = 1000;
const EARLIEST_TIME = Date.UTC(2015, 0, 1);
const MAX_MINUTES_AHEAD = 10;
const ISO_TIME = /^(\d{4}-\d\d-(\d\d))[T ](\d\d:\d\d(?::\d\d(?:\.\d{1,9})?)?) ?(?:Z|([+-]\d\d):?(\d\d)?)$/i;

/** Reads an ISO 8601 time that names its zone. Without one, the instant would be a guess. */
export function parseInstant(value: unknown): number | null {
  const parts = typeof value === 'string' ? ISO_TIME.exec(value.trim()) : null;
  if (!parts) return null;
  const [, day = '', dayOfMonth, clock, offsetHours, offsetMinutes = '00'] = parts;
  // Date.parse would roll 30 February over into March.
  if (Number(dayOfMonth) > 28 && new Date(day).getUTCDate() !== Number(dayOfMonth)) return null;
  const at = Date.parse(`${day}T${clock}${offsetHours ? `${offsetHours}:${offsetMinutes}` : 'Z'}`);
  return Number.isNaN(at) ? null : at;
}

function within(value: unknown, min: number, max: number, decimals: number): number | null {
  const number = parseDecimal(value);
  return number !== null && number >= min && number <= max ? roundTo(number, decimals) : null;
}

/** The range leaves out what a DS18B20 probe gives when unplugged (−127) and at power-on (85). */
function temperature(value: unknown): number | null {
  return within(value, -60, 84.99, 2);
}

function isBlank(value: unknown): boolean {
  return value === undefined || value === null || value === '';
}

function quote(value: unknown): string {
  if (typeof value === 'object') return 'a list or object';
  return typeof value === 'string' ? JSON.stringify(value.slice(0, 40)) : String(value);
}

function checkTime(value: unknown, now: number, mayOmit: boolean): number | string {
  if (isBlank(value)) return mayOmit ? now : 'measuredAt is missing; only a single reading may omit it';
  const at = parseInstant(value);
  if (at === null) return `measuredAt is not a time with a zone, like 2026-06-01T12:00:00Z: ${quote(value)}`;
  if (at < EARLIEST_TIME) return `measuredAt is before 2015: ${quote(value)}`;
  if (at > now + MAX_MINUTES_AHEAD * MINUTE_MS) {
    return `measuredAt is over ${MAX_MINUTES_AHEAD} minutes ahead: ${quote(value)}`;
  }
  return at;
}

/** Returns the reading, or why it is rejected. A faulty side value becomes null and the weight is kept. */
function checkReading(sent: unknown, now: number, mayOmitTime: boolean): Reading | string {
  if (typeof sent !== 'object' || sent === null) return 'a reading must be an object';
  const fields = sent as Record<string, unknown>;

  if (isBlank(fields.grossKg)) return 'grossKg is missing';
  const grossKg = parseDecimal(fields.grossKg);
  if (grossKg === null) return `grossKg is not a number: ${quote(fields.grossKg)}`;
  if (grossKg < MIN_GROSS_KG || grossKg > MAX_GROSS_KG) {
    return `grossKg is outside ${MIN_GROSS_KG} to ${MAX_GROSS_KG} kg: ${grossKg}`;
  }
  const at = checkTime(fields.measuredAt, now, mayOmitTime);
  if (typeof at === 'string') return at;

  const lat = within(fields.lat, -90, 90, 6);
  const lon = within(fields.lon, -180, 180, 6);
  const hasFix = lat !== null && lon !== null && (lat !== 0 || lon !== 0);
  return {
    at,
    grossG: toGrams(grossKg),
    tempInC: temperature(fields.tempInC),
    tempOutC: temperature(fields.tempOutC),
    humidityPct: within(fields.humidityPct, 0, 100, 2),
    batteryPct: within(fields.batteryPct, 0, 100, 0),
    // A modem's "unknown" arrives as 99, as 85 after its formula, or as 0.
    signalDbm: within(fields.signalDbm, -150, -1, 0),
    lat: hasFix ? lat : null,
    lon: hasFix ? lon : null,
  };
}

/** Checks each reading on its own, so that one bad reading never sinks its batch. */
export function checkReadings(sent: readonly unknown[], now: number): CheckedReadings {
  const accepted: Reading[] = [];
  const rejected: RejectedReading[] = [];
  sent.forEach((item, index) => {
    const result = checkReading(item, now, sent.length === 1);
    if (typeof result === 'string') rejected.push({ index, reason: result });
    else accepted.push(result);
  });
  const stampedByServer =
    sent.length === 1 && accepted.length === 1 && isBlank((sent[0] as { measuredAt?: unknown }).measuredAt);
  return { accepted, rejected, stampedByServer };
}
