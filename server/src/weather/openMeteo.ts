import { z } from 'zod';

import { daySchema } from '@beehive/core/api/fields';
import type { Forecast, Sky } from '@beehive/core/api/weather';
import type { Position } from '@beehive/core/distance';

export interface Place extends Position {
  timeZone: string;
}

const CREDIT = { name: 'Open-Meteo.com (CC BY 4.0)', url: 'https://open-meteo.com/' };

/** Ranges of WMO weather codes. */
const SKY_CODES: [first: number, last: number, sky: Sky][] = [
  [0, 1, 'clear'],
  [2, 2, 'partly_cloudy'],
  [3, 3, 'overcast'],
  [45, 48, 'fog'],
  [51, 57, 'drizzle'],
  [61, 67, 'rain'],
  [71, 77, 'snow'],
  [80, 82, 'showers'],
  [85, 86, 'snow'],
  [95, 99, 'thunder'],
];

const column = z.array(z.number().nullable()).default([]);
const columnsSchema = z.object({
  weather_code: column,
  temperature_2m_max: column,
  temperature_2m_min: column,
  precipitation_sum: column,
  wind_speed_10m_max: column,
});
const replySchema = z.object({
  daily: columnsSchema.extend({ time: z.array(daySchema).min(1) }),
  made_up: z.boolean().default(false),
});

function skyOf(code: number | null | undefined): Sky | null {
  if (code == null) return null;
  return SKY_CODES.find(([first, last]) => code >= first && code <= last)?.[2] ?? null;
}

/** `provider` is a server's address or its forecast route. Its query, such as a key, is kept. */
function forecastUrl(provider: string, { lat, lon, timeZone }: Place): URL {
  const url = new URL(provider);
  if (/^\/(v1\/?)?$/.test(url.pathname)) url.pathname = '/v1/forecast';
  url.searchParams.set('latitude', String(lat));
  url.searchParams.set('longitude', String(lon));
  url.searchParams.set('timezone', timeZone);
  url.searchParams.set('daily', Object.keys(columnsSchema.shape).join());
  return url;
}

export async function fetchForecast(provider: string, place: Place, timeoutMs: number): Promise<Forecast> {
  const response = await fetch(forecastUrl(provider, place), { signal: AbortSignal.timeout(timeoutMs) });
  if (!response.ok) throw new Error(`HTTP ${response.status}: ${(await response.text()).slice(0, 200)}`);
  const { daily, made_up: madeUp } = replySchema.parse(await response.json());
  const days = daily.time.map((day, index) => ({
    day,
    sky: skyOf(daily.weather_code[index]),
    tempMinC: daily.temperature_2m_min[index] ?? null,
    tempMaxC: daily.temperature_2m_max[index] ?? null,
    precipitationMm: daily.precipitation_sum[index] ?? null,
    windMaxKmh: daily.wind_speed_10m_max[index] ?? null,
  }));
  return { days, credit: madeUp ? null : CREDIT, madeUp };
}
