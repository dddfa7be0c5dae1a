import { DAY_MS } from '@beehive/core/time';

import { chance, glide, jitter } from './noise';

/** Every simulated hive stands in this meadow, where it is always the bee season. */
export const APIARY = { lat: 46.3412, lon: 14.1735, timeZone: 'Europe/Ljubljana' } as const;

export interface DayWeather {
  /** From 0, overcast, to 1, cloudless. */
  sunshine: number;
  rainMm: number;
  meanC: number;
  /** How far the afternoon is above the mean, and the night below it. */
  swingC: number;
}

export interface Air {
  tempC: number;
  humidityPct: number;
}

const SUN_SEED = 1;
const WARMTH_SEED = 2;
const RAINY_SHARE = 0.2;
const WARMEST_HOUR = 15;

/** Days since 1970 by the sun at the apiary: the fraction is 0.5 at noon. */
export function solarDays(at: number): number {
  return at / DAY_MS + APIARY.lon / 360;
}

export function weatherOfDay(day: number): DayWeather {
  const sky = chance(SUN_SEED, day);
  const sunshine = Math.max(0, (sky - RAINY_SHARE) / (1 - RAINY_SHARE));
  return {
    sunshine,
    rainMm: Math.max(0, RAINY_SHARE - sky) * 90,
    meanC: 16 + 4 * sunshine + 3 * glide(day / 6, (spell) => jitter(WARMTH_SEED, spell)),
    swingC: 3 + 5 * sunshine,
  };
}

export function airAt(at: number): Air {
  const days = solarDays(at);
  const sinceNoon = days - 0.5;
  const daytime = Math.cos(2 * Math.PI * (days - WARMEST_HOUR / 24));
  const sunshine = glide(sinceNoon, (day) => weatherOfDay(day).sunshine);
  const aboveMeanC = daytime * glide(sinceNoon, (day) => weatherOfDay(day).swingC);
  return {
    tempC: glide(sinceNoon, (day) => weatherOfDay(day).meanC) + aboveMeanC,
    humidityPct: 84 - 22 * sunshine - 3 * aboveMeanC,
  };
}
