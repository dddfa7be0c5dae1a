import { z } from 'zod';

import { daySchema, instantSchema } from './fields';

export const dayYieldSchema = z.object({
  day: daySchema,
  /** Null on a scale's first day, and on a day with no reading since the previous cut-off. */
  yieldKg: z.number().nullable(),
  /** The day's last reading up to its cut-off, less the current tare. */
  netKg: z.number().nullable(),
  measuredAt: instantSchema.nullable(),
  cutoffAt: instantSchema,
  /** More than one after a gap. */
  daysCovered: z.number().nullable(),
  /** The part of `yieldKg` that came in lasting steps, such as a super, feed or a harvest. */
  stepKg: z.number().nullable(),
});

export type DayYield = z.infer<typeof dayYieldSchema>;
