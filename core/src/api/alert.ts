import { z } from 'zod';

import { parseInstant } from '../reading';
import { daySchema, instantSchema, typedNumber } from './fields';

export const ALERT_TYPES = [
  'sudden_loss',
  'gradual_loss',
  'moved',
  'scale_silent',
  'target_reached',
  'low_battery',
  'weak_signal',
  'sim_expiry',
  'evening_report',
] as const;

export type AlertType = (typeof ALERT_TYPES)[number];

/** The reading that raised the alert, or for an alert that time raised, that moment. */
const when = { measuredAt: instantSchema };

/** Total weights. Further drops in the same event lower `toKg` and raise `lossKg` and `minutes`. */
const loss = z.object({
  ...when,
  fromKg: z.number(),
  toKg: z.number(),
  lossKg: z.number(),
  minutes: z.number(),
});

const payloadSchemas = {
  sudden_loss: loss,
  gradual_loss: loss,
  moved: z.object({ ...when, distanceM: z.number(), lat: z.number(), lon: z.number() }),
  scale_silent: z.object({ ...when, lastReportAt: instantSchema }),
  target_reached: z.object({ ...when, netKg: z.number(), targetKg: z.number() }),
  low_battery: z.object({ ...when, batteryPct: z.number() }),
  weak_signal: z.object({ ...when, signalDbm: z.number() }),
  sim_expiry: z.object({ ...when, simExpiresAt: daySchema }),
  evening_report: z.object({
    ...when,
    day: daySchema,
    /** The reading that the figures are from. */
    lastReadingAt: instantSchema.nullable(),
    netKg: z.number().nullable(),
    yieldKg: z.number().nullable(),
    /** How many days `yieldKg` covers: more than one after a gap. */
    daysCovered: z.number().nullish(),
    tempInC: z.number().nullable(),
    tempOutC: z.number().nullable(),
  }),
} satisfies Record<AlertType, z.ZodType>;

export type AlertPayload<Type extends AlertType = AlertType> = z.infer<(typeof payloadSchemas)[Type]>;

/** What happened, with the payload narrowed by the type. */
export type AlertEvent = { [Type in AlertType]: { type: Type; payload: AlertPayload<Type> } }[AlertType];

const recordSchema = z.object({
  id: z.uuid(),
  scaleId: z.uuid(),
  scaleName: z.string(),
  createdAt: instantSchema,
  /** When the cause ended: the weight came back, the scale reported again, the battery was charged. */
  resolvedAt: instantSchema.nullable(),
  /** Set while the owner's hold keeps a loss alert from being sent. */
  heldUntil: instantSchema.nullable(),
  /** The scale's offset from UTC at `payload.measuredAt`, or for a silent scale at `payload.lastReportAt`. */
  utcOffsetMin: z.number(),
});

export type Alert = z.infer<typeof recordSchema> & AlertEvent;

export const alertSchema = z.union(
  ALERT_TYPES.map((type) => recordSchema.extend({ type: z.literal(type), payload: payloadSchemas[type] })),
) as z.ZodType<Alert>;

export const MAX_ALERTS_PER_PAGE = 1000;

const boundSchema = z
  .string()
  .transform(parseInstant)
  .pipe(z.number('must be a time with a zone, like 2026-06-01T12:00:00Z'));

/** Lists run newest first. For the next page, pass the last alert's id as `before`. */
export const alertQuerySchema = z.object({
  limit: typedNumber({ min: 1, max: MAX_ALERTS_PER_PAGE }, 0).default(MAX_ALERTS_PER_PAGE),
  before: z.uuid('must be the id of an alert').optional(),
  /** Bounds on `payload.measuredAt`, both included. */
  from: boundSchema.optional(),
  to: boundSchema.optional(),
  types: z
    .string()
    .transform((list) => list.split(',').map((type) => type.trim().toLowerCase()))
    .pipe(z.array(z.enum(ALERT_TYPES, `must be one of ${ALERT_TYPES.join(', ')}`)))
    .optional(),
});

export type AlertQuery = z.infer<typeof alertQuerySchema>;
