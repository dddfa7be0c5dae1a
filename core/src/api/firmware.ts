import { z } from 'zod';

import { FIRMWARE_MIN_BATTERY_PCT } from '../thresholds';
import { firmwareProgressSchema } from './ingest';

const MAX_NOTES_LENGTH = 2000;

const versionSchema = z.string('must be a version, like 1.5.0').max(40, 'must have at most 40 characters');

export const releaseSchema = z.object({
  version: versionSchema,
  url: z.url({ protocol: /^https?$/, error: 'must be an http(s):// address' }).max(2000),
  sha256: z
    .string("must be the image's SHA-256, as 64 hex digits")
    .trim()
    .toLowerCase()
    .regex(/^[\da-f]{64}$/, "must be the image's SHA-256, as 64 hex digits"),
  notes: z
    .string('must be text')
    .overwrite((notes) => notes.replaceAll('\0', '').trim())
    .max(MAX_NOTES_LENGTH, `must have at most ${MAX_NOTES_LENGTH} characters`)
    .default(''),
});

/** `version` is the one that the owner confirmed. Without it, the newest is installed. */
export const updateRequestSchema = z.object({ version: versionSchema.optional() }).nullish();

export const firmwareUpdateSchema = z.object({
  id: z.uuid(),
  version: z.string(),
  /** `waiting` lasts until the scale's next report. */
  state: z.enum(['waiting', ...firmwareProgressSchema.shape.state.options]),
  /** Of the stage that `state` names. */
  progressPct: z.number().nullable(),
  failure: z.enum(['scale_error', 'no_answer', 'battery_too_low']).nullable(),
  /** The scale's own words for a `scale_error`. */
  error: z.string().nullable(),
});

export const firmwareSchema = z.object({
  currentVersion: z.string().nullable(),
  /** The newest release above the current version, if there is one. */
  availableVersion: z.string().nullable(),
  notes: z.string().nullable(),
  batteryPct: z.number().nullable(),
  /** The latest attempt. */
  update: firmwareUpdateSchema.nullable(),
});

export type Release = z.infer<typeof releaseSchema>;
export type FirmwareUpdate = z.infer<typeof firmwareUpdateSchema>;
export type Firmware = z.infer<typeof firmwareSchema>;

export function isUnderWay(update: Pick<FirmwareUpdate, 'state'> | null): boolean {
  return update !== null && update.state !== 'done' && update.state !== 'failed';
}

export function hasBatteryForUpdate(batteryPct: number | null): boolean {
  return batteryPct !== null && batteryPct >= FIRMWARE_MIN_BATTERY_PCT;
}
