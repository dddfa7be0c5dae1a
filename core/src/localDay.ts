import { MINUTE_MS } from './time';

/** The `YYYY-MM-DD` day at an instant, in a place that is `utcOffsetMin` ahead of UTC. */
export function localDay(at: number, utcOffsetMin: number): string {
  return new Date(at + utcOffsetMin * MINUTE_MS).toISOString().slice(0, 10);
}
