export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The `YYYY-MM-DD` day that lies `count` days after `day`. */
export function addDays(day: string, count: number): string {
  return new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(fromDay: string, toDay: string): number {
  return (Date.parse(toDay) - Date.parse(fromDay)) / DAY_MS;
}

/** Gaps count in whole minutes, so an hourly scale that is seconds late is still within the hour. */
export function wholeMinutes(from: number, to: number): number {
  return Math.floor((to - from) / MINUTE_MS);
}
