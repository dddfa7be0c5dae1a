import type { DeviceSettings } from '../api/ingest';
import { toGrams, toKg } from '../decimal';
import type { Reading } from '../reading';
import { BitReader, BitWriter } from './bits';
import { fromScaleTime, MICRODEGREES, readReadings, toScaleTime, writeReadings } from './readingBlock';

export const REFUSAL = { notUnderstood: 1, sensorFault: 2 } as const;

/** What a scale says. A reply is one message, but History's is a `range` and then its `block`s. */
export type Message =
  | { kind: 'refusal'; protocolVersion: number; reason: number }
  | { kind: 'version'; protocolVersion: number; clock: number; firmwareVersion: string }
  | { kind: 'measurement'; reading: Reading }
  | { kind: 'settings'; settings: DeviceSettings | null }
  | { kind: 'range'; memoryId: number; from: number; count: number }
  | { kind: 'block'; from: number; readings: readonly Reading[] };

/** A kind's code is its place in this list. */
const KINDS = ['refusal', 'version', 'measurement', 'settings', 'range', 'block'] as const;
const HOLDS = { nothing: 0, settings: 1, settingsAndHome: 2 };

function writeSettings(writer: BitWriter, settings: DeviceSettings | null): void {
  if (!settings) {
    writer.unsigned(HOLDS.nothing, 8);
    return;
  }
  const { homeLat, homeLon } = settings;
  const home = homeLat !== null && homeLon !== null ? [homeLat, homeLon] : [];
  writer
    .unsigned(home.length > 0 ? HOLDS.settingsAndHome : HOLDS.settings, 8)
    .unsigned(toGrams(settings.tareKg), 32)
    .unsigned(settings.cutoffHour, 8)
    .unsigned(settings.alarmRadiusM, 32)
    .unsigned(settings.checkPeriodMin, 16);
  for (const degrees of home) writer.int32(Math.round(degrees * MICRODEGREES));
}

function readSettings(reader: BitReader): DeviceSettings | null {
  const holds = reader.unsigned(8);
  if (holds === HOLDS.nothing) return null;
  const degrees = (): number | null =>
    holds === HOLDS.settingsAndHome ? reader.int32() / MICRODEGREES : null;
  return {
    tareKg: toKg(reader.unsigned(32)),
    cutoffHour: reader.unsigned(8),
    alarmRadiusM: reader.unsigned(32),
    checkPeriodMin: reader.unsigned(16),
    homeLat: degrees(),
    homeLon: degrees(),
  };
}

export function encodeMessage(message: Message): Uint8Array {
  const writer = new BitWriter().unsigned(KINDS.indexOf(message.kind), 8);
  switch (message.kind) {
    case 'refusal':
      writer.unsigned(message.protocolVersion, 8).unsigned(message.reason, 8);
      break;
    case 'version':
      writer.unsigned(message.protocolVersion, 8).int32(toScaleTime(message.clock));
      writer.unsigned(message.firmwareVersion.length, 8);
      for (const letter of message.firmwareVersion) writer.unsigned(letter.charCodeAt(0), 8);
      break;
    case 'measurement':
      writeReadings(writer, [message.reading]);
      break;
    case 'settings':
      writeSettings(writer, message.settings);
      break;
    case 'range':
      writer.unsigned(message.memoryId, 32).unsigned(message.from, 32).unsigned(message.count, 32);
      break;
    case 'block':
      writeReadings(writer.unsigned(message.from, 32), message.readings);
  }
  return writer.bytes();
}

function readMessage(reader: BitReader): Message | null {
  const kind = KINDS[reader.unsigned(8)];
  switch (kind) {
    case 'refusal':
      return { kind, protocolVersion: reader.unsigned(8), reason: reader.unsigned(8) };
    case 'version':
      return {
        kind,
        protocolVersion: reader.unsigned(8),
        clock: fromScaleTime(reader.int32()),
        firmwareVersion: String.fromCharCode(
          ...Array.from({ length: reader.unsigned(8) }, () => reader.unsigned(8)),
        ),
      };
    case 'measurement': {
      const [reading] = readReadings(reader);
      return reading ? { kind, reading } : null;
    }
    case 'settings':
      return { kind, settings: readSettings(reader) };
    case 'range':
      return { kind, memoryId: reader.unsigned(32), from: reader.unsigned(32), count: reader.unsigned(32) };
    case 'block':
      return { kind, from: reader.unsigned(32), readings: readReadings(reader) };
    default:
      return null;
  }
}

/** Null if the bytes are no message. Bytes after the known fields are ignored, so later firmware may add some. */
export function decodeMessage(body: Uint8Array): Message | null {
  try {
    return readMessage(new BitReader(body));
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}
