import { z } from 'zod';

import { daySchema, instantSchema } from './fields';
import { rangeDaySchema } from './series';

export const WEEK_DAYS = 7;
export const MAX_YIELD_DAYS = 5000;

/** The scale's own days, both included. `to` is today by default, and `from` makes it a week. */
export const yieldQuerySchema = z.object({ from: rangeDaySchema.optional(), to: rangeDaySchema.optional() });

export const dayYieldSchema = z.object({
  day: daySchema,
  /** Null on a scale's first day, and on a day with no reading since the previous cut-off. */
  yieldKg: z.number().nullable(),
  /** The day's last reading up to its cut-off, less the current tare. */
  netKg: z.number().nullable(),
  measuredAt: instantSchema.nullable(),
  /** The scale's offset from UTC at that reading. */
  utcOffsetMin: z.number(),
  cutoffAt: instantSchema,
  /** More than one after a gap. */
  daysCovered: z.number().nullable(),
  /** The part of `yieldKg` that came in lasting steps, such as a super, feed or a harvest. */
  stepKg: z.number().nullable(),
});

export type DayYield = z.infer<typeof dayYieldSchema>;
export type YieldQuery = z.infer<typeof yieldQuerySchema>;
