import { z } from 'zod';

import { ALERT_TYPES } from './alert';
import { daySchema, imeiSchema, instantSchema, type Range, textLine, typedNumber } from './fields';

export const MAX_NAME_LENGTH = 60;
export const LOSS_CONFIRM_MINUTES = [0, 30, 60] as const;

export const SETTING_RANGES = {
  tareKg: { min: 0, max: 1000 },
  targetKg: { min: 0.1, max: 1000 },
  lossThresholdKg: { min: 0.1, max: 100 },
  cutoffHour: { min: 0, max: 23 },
  alarmRadiusM: { min: 10, max: 100_000 },
  checkPeriodMin: { min: 1, max: 1440 },
} satisfies Record<string, Range>;

/** Every setting that an owner can change, as forms and the server check it. The server knows the zone names. */
export const scaleSettingsSchema = z.strictObject({
  name: textLine(MAX_NAME_LENGTH),
  parentScaleId: z.uuid('must be the id of a scale').nullable(),
  timeZone: textLine(64),
  tareKg: typedNumber(SETTING_RANGES.tareKg, 3),
  targetKg: typedNumber(SETTING_RANGES.targetKg, 3).nullable(),
  lossThresholdKg: typedNumber(SETTING_RANGES.lossThresholdKg, 3),
  lossConfirmMin: z.literal(LOSS_CONFIRM_MINUTES, 'must be 0, 30 or 60'),
  cutoffHour: typedNumber(SETTING_RANGES.cutoffHour, 0),
  alarmRadiusM: typedNumber(SETTING_RANGES.alarmRadiusM, 0),
  checkPeriodMin: typedNumber(SETTING_RANGES.checkPeriodMin, 0),
});

export const scaleChangeSchema = scaleSettingsSchema.partial();
export const newScaleSchema = scaleChangeSchema.extend({ imei: imeiSchema, name: textLine(MAX_NAME_LENGTH) });

export const measurementSchema = z.object({
  measuredAt: instantSchema,
  grossKg: z.number(),
  netKg: z.number(),
  tempInC: z.number().nullable(),
  tempOutC: z.number().nullable(),
  humidityPct: z.number().nullable(),
  batteryPct: z.number().nullable(),
  signalDbm: z.number().nullable(),
});

export const scaleSchema = z.object({
  id: z.uuid(),
  imei: z.string(),
  role: z.enum(['owner', 'viewer']),
  name: z.string(),
  /** Null also where the caller cannot see the main scale. */
  parentScaleId: z.uuid().nullable(),
  timeZone: z.string(),
  /** The scale's offset from UTC now, and its calendar day. */
  utcOffsetMin: z.number(),
  today: daySchema,
  tareKg: z.number(),
  targetKg: z.number().nullable(),
  lossThresholdKg: z.number(),
  lossConfirmMin: z.literal(LOSS_CONFIRM_MINUTES),
  cutoffHour: z.number(),
  hasGps: z.boolean(),
  homeLat: z.number().nullable(),
  homeLon: z.number().nullable(),
  lastFix: z.object({ lat: z.number(), lon: z.number(), measuredAt: instantSchema }).nullable(),
  alarmRadiusM: z.number(),
  checkPeriodMin: z.number(),
  alarmActive: z.boolean(),
  /** The end of "Working on the hives", while it lasts. */
  workPauseUntil: instantSchema.nullable(),
  firmwareVersion: z.string().nullable(),
  simExpiresAt: daySchema.nullable(),
  /** The last GSM report. A Bluetooth upload can make `latest` newer. */
  lastReportAt: instantSchema.nullable(),
  /** When `latest` stops being a current figure, going by how often this scale reports. */
  staleAt: instantSchema.nullable(),
  /** With the scale's offset at that time, which a clock change since may have altered. */
  latest: measurementSchema.extend({ utcOffsetMin: z.number() }).nullable(),
  todayYieldKg: z.number().nullable(),
  /** How many days `todayYieldKg` covers: more than one after a gap. */
  todayYieldDays: z.number().nullable(),
  /** Alerts whose cause still holds, newest first. */
  openAlerts: z.array(
    z.object({
      id: z.uuid(),
      type: z.enum(ALERT_TYPES),
      createdAt: instantSchema,
      measuredAt: instantSchema,
    }),
  ),
});

/** The key is shown only here. It is null where the scale's maker registered one. */
export const scaleWithKeySchema = scaleSchema.extend({ deviceKey: z.string().nullable() });

export type Measurement = z.infer<typeof measurementSchema>;
export type Scale = z.infer<typeof scaleSchema>;
export type ScaleWithKey = z.infer<typeof scaleWithKeySchema>;
export type ScaleSettings = z.infer<typeof scaleSettingsSchema>;
export type ScaleChange = z.infer<typeof scaleChangeSchema>;
export type NewScale = z.infer<typeof newScaleSchema>;
