import { MINUTE_MS } from '@beehive/core/time';

/** Gaps count in whole minutes, so an hourly scale that is seconds late is still within the hour. */
export function wholeMinutes(from: number, to: number): number {
  return Math.floor((to - from) / MINUTE_MS);
}
