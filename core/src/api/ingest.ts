import { z } from 'zod';

import { MAX_READINGS_PER_REQUEST } from '../limits';
import { imeiSchema, instantSchema } from './fields';

/** A reading as a scale sends it. */
export interface SentReading {
  measuredAt?: string;
  grossKg: number;
  tempInC?: number | null;
  tempOutC?: number | null;
  humidityPct?: number | null;
  batteryPct?: number | null;
  signalDbm?: number | null;
  lat?: number | null;
  lon?: number | null;
}

// The items stay unknown here because `checkReadings` judges each on its own.
const readingsSchema = z
  .array(z.unknown(), 'must be a list of readings')
  .max(MAX_READINGS_PER_REQUEST, `must hold at most ${MAX_READINGS_PER_REQUEST} readings a request`)
  .describe('{measuredAt?, grossKg, tempInC?, tempOutC?, humidityPct?, batteryPct?, signalDbm?, lat?, lon?}');

/** How far the scale got with the `update_firmware` command of this id. */
export const firmwareProgressSchema = z.object({
  id: z.uuid(),
  state: z.enum(['downloading', 'installing', 'done', 'failed']),
  progressPct: z.number().min(0).max(100).optional(),
  // Cut rather than refused, or a wordy failure would go unheard.
  error: z
    .string()
    .overwrite((words) => [...words.slice(0, 400)].slice(0, 200).join(''))
    .optional(),
});

export const backfillSchema = z.object({
  readings: readingsSchema,
  more: z.boolean('must be true or false').optional().describe('Newer readings follow in another request'),
});

// A garbled detail about the device is dropped rather than costing the report its readings.
export const reportSchema = z.object({
  imei: imeiSchema,
  readings: readingsSchema,
  firmwareVersion: z
    .string()
    .trim()
    .regex(/^[\w.+-]{1,40}$/)
    .optional()
    .catch(undefined),
  simExpiresAt: z.iso
    .date()
    .refine((day) => day >= '2000')
    .optional()
    .catch(undefined),
  firmwareUpdate: firmwareProgressSchema.optional().catch(undefined),
});

/** What the scale keeps of its owner's settings. */
export const deviceSettingsSchema = z.object({
  tareKg: z.number(),
  cutoffHour: z.number(),
  alarmRadiusM: z.number(),
  checkPeriodMin: z.number(),
  homeLat: z.number().nullable(),
  homeLon: z.number().nullable(),
});

export const deviceCommandSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('silence_alarm') }),
  z.object({
    type: z.literal('update_firmware'),
    id: z.uuid(),
    version: z.string(),
    url: z.string(),
    sha256: z.string(),
  }),
]);

export const storeResultSchema = z.object({
  stored: z.number(),
  duplicates: z.number(),
  rejected: z.array(z.object({ index: z.number(), reason: z.string() })),
});

export const reportReplySchema = storeResultSchema.extend({
  serverTime: instantSchema,
  settings: deviceSettingsSchema,
  commands: z.array(deviceCommandSchema),
});

export type Report = z.infer<typeof reportSchema>;
export type FirmwareProgress = z.infer<typeof firmwareProgressSchema>;
export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;
export type DeviceCommand = z.infer<typeof deviceCommandSchema>;
export type StoreResult = z.infer<typeof storeResultSchema>;
export type ReportReply = z.infer<typeof reportReplySchema>;
