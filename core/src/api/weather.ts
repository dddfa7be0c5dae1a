import { z } from 'zod';

import { daySchema } from './fields';

export const SKIES = [
  'clear',
  'partly_cloudy',
  'overcast',
  'fog',
  'drizzle',
  'rain',
  'showers',
  'snow',
  'thunder',
] as const;

const figure = z.number().nullable();

export const forecastDaySchema = z.object({
  day: daySchema,
  sky: z.enum(SKIES).nullable(),
  tempMinC: figure,
  tempMaxC: figure,
  precipitationMm: figure,
  windMaxKmh: figure,
});

export const forecastSchema = z.object({
  /** From today, in the scale's time zone. */
  days: z.array(forecastDaySchema),
  /** To be shown beside the forecast. */
  credit: z.object({ name: z.string(), url: z.string() }).nullable(),
  /** The provider said that it invents its figures, as the demo's does. There is then no credit. */
  madeUp: z.boolean(),
});

export const mapSettingsSchema = z.object({ mapboxToken: z.string().nullable() });

export type Sky = (typeof SKIES)[number];
export type ForecastDay = z.infer<typeof forecastDaySchema>;
export type Forecast = z.infer<typeof forecastSchema>;
export type MapSettings = z.infer<typeof mapSettingsSchema>;
