import type { Reading } from '../reading';
import { SECOND_MS } from '../time';
import type { BitReader, BitWriter } from './bits';
import { readColumn, writeColumn } from './column';

export const MAX_BLOCK_READINGS = 128;
export const MICRODEGREES = 1e6;

/** Times count from here, so that 32 signed bits reach from an unset clock's 1970 to 2098. */
const EPOCH = Date.UTC(2030, 0, 1);

/** The columns after the time, in the order in which they are sent, each with its steps per unit. */
const FIELDS = [
  ['grossG', 1],
  ['tempInC', 100],
  ['tempOutC', 100],
  ['humidityPct', 100],
  ['batteryPct', 1],
  ['signalDbm', 1],
  ['lat', MICRODEGREES],
  ['lon', MICRODEGREES],
] as const;

export function toScaleTime(at: number): number {
  return Math.floor((at - EPOCH) / SECOND_MS);
}

export function fromScaleTime(seconds: number): number {
  return EPOCH + seconds * SECOND_MS;
}

export function writeReadings(writer: BitWriter, readings: readonly Reading[]): void {
  writer.unsigned(readings.length, 8);
  writeColumn(
    writer,
    readings.map(({ at }) => toScaleTime(at)),
  );
  for (const [field, steps] of FIELDS) {
    writeColumn(
      writer,
      readings.map(({ [field]: value }) => (value === null ? null : Math.round(value * steps))),
    );
  }
}

function required(value: number | null): number {
  if (value === null) throw new RangeError('a reading has no time or no weight');
  return value;
}

export function readReadings(reader: BitReader): Reading[] {
  const count = reader.unsigned(8);
  if (count === 0 || count > MAX_BLOCK_READINGS) throw new RangeError(`a block of ${count} readings`);
  const readings = readColumn(reader, count).map((seconds): Reading => ({
    at: fromScaleTime(required(seconds)),
    grossG: 0,
    tempInC: null,
    tempOutC: null,
    humidityPct: null,
    batteryPct: null,
    signalDbm: null,
    lat: null,
    lon: null,
  }));
  for (const [field, steps] of FIELDS) {
    const column = readColumn(reader, count);
    readings.forEach((reading, index) => {
      const value = column[index] ?? null;
      if (value !== null || field === 'grossG') reading[field] = required(value) / steps;
    });
  }
  return readings;
}
