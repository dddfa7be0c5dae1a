import { LRUCache } from 'lru-cache';

import type { Forecast } from '@beehive/core/api/weather';
import { HOUR_MS, SECOND_MS } from '@beehive/core/time';

import type { Clock } from '../clock';
import { fetchForecast, type Place } from './openMeteo';

const TIMEOUT_MS = 5 * SECOND_MS;
const CACHED_PLACES = 10_000;
const STEPS_PER_DEGREE = 20;

/** To 0.05°, some kilometres: the provider never learns where hives stand, and neighbours share an answer. */
function blur(degrees: number): number {
  return Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
}

/** Asks the provider once an hour for each place, however many ask at once. `today` is the place's own day. */
export function cachedForecasts(
  provider: string,
  clock: Clock,
): (place: Place, today: string) => Promise<Forecast> {
  const cache = new LRUCache<string, Forecast, Place>({
    max: CACHED_PLACES,
    ttl: HOUR_MS,
    ttlResolution: 0,
    perf: clock,
    fetchMethod: (_key, _stale, { context }) => fetchForecast(provider, context, TIMEOUT_MS),
  });
  return ({ lat, lon, timeZone }, today) => {
    const place = { lat: blur(lat), lon: blur(lon), timeZone };
    return cache.forceFetch(JSON.stringify([place, today]), { context: place });
  };
}
