/** Milliseconds since 1970. Every part asks this, never the machine or the database, so tests can move time. */
export interface Clock {
  now(): number;
}

export const systemClock: Clock = { now: () => Date.now() };

export function isoTime(at: number): string {
  return new Date(at).toISOString();
}
