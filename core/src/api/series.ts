import { z } from 'zod';

import { parseInstant } from '../reading';
import { daySchema, instantSchema } from './fields';
import { measurementSchema } from './scale';

export const RESOLUTIONS = ['minute', 'hour', 'day'] as const;
export const HOUR_RESOLUTION_MAX_DAYS = 732;

const YEARS_PROBLEM = 'must be in the years 1970 to 2100';

function isInKnownYears(time: string | number): boolean {
  const year = new Date(time).getUTCFullYear();
  return year >= 1970 && year <= 2100;
}

export const rangeDaySchema = z.string().trim().pipe(daySchema).refine(isInKnownYears, YEARS_PROBLEM);

/** Gives a local day as text, or an instant in milliseconds. */
const rangeEndSchema = z
  .string()
  .trim()
  .transform((text, context) => {
    // A plus that was not escaped in the address arrives as a space.
    const end = daySchema.safeParse(text).data ?? parseInstant(text.replace(/(T[\d:.]+) (?=\d)/, '$1+'));
    if (end !== null) return end;
    context.addIssue('must be a day like 2026-06-01, or a time with a zone like 2026-06-01T12:00:00Z');
    return z.NEVER;
  })
  .refine(isInKnownYears, YEARS_PROBLEM);

/** Both ends are included. `to` is today by default, `from` makes it a week, and `res` is the finest allowed. */
export const seriesQuerySchema = z.object({
  from: rangeEndSchema.optional(),
  to: rangeEndSchema.optional(),
  res: z.string().trim().toLowerCase().pipe(z.enum(RESOLUTIONS, 'must be minute, hour or day')).optional(),
});

const sometimes = z.number().nullable().optional();

/** The means over a minute, hour or day. An hour or day is timed by its start, a minute by its first reading. */
export const pointSchema = measurementSchema.extend({
  /** The least and greatest total weight. */
  minKg: z.number(),
  maxKg: z.number(),
  /** By minute only. */
  batteryPct: sometimes,
  signalDbm: sometimes,
  /** By day only. */
  minTempInC: sometimes,
  maxTempInC: sometimes,
  minTempOutC: sometimes,
  maxTempOutC: sometimes,
  minHumidityPct: sometimes,
  maxHumidityPct: sometimes,
});

export const seriesSchema = z.object({
  /** The resolution that was used, which a long range makes coarser. */
  res: z.enum(RESOLUTIONS),
  from: instantSchema,
  to: instantSchema,
  /** The scale's offset from UTC at the start of the range and after each clock change in it. */
  offsets: z.array(z.object({ from: instantSchema, utcOffsetMin: z.number() })),
  /** Oldest first. A minute, hour or day without a reading has no point. */
  points: z.array(pointSchema),
});

export type Resolution = (typeof RESOLUTIONS)[number];
export type SeriesQuery = z.infer<typeof seriesQuerySchema>;
export type Point = z.infer<typeof pointSchema>;
export type Series = z.infer<typeof seriesSchema>;
