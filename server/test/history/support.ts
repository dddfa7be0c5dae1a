import { expect } from 'vitest';

import { MAX_READINGS_PER_REQUEST } from '@beehive/core/limits';
import { addDays, DAY_MS, HOUR_MS, MINUTE_MS } from '@beehive/core/time';

import type { TestScale } from '../support/testServer';

export type Weighing = [at: number, grams: number];

const QUARTER_MS = 15 * MINUTE_MS;

export async function reportAll(scale: TestScale, weighings: Weighing[]) {
  for (let from = 0; from < weighings.length; from += MAX_READINGS_PER_REQUEST) {
    const readings = weighings
      .slice(from, from + MAX_READINGS_PER_REQUEST)
      .map(([at, grams]) => ({ measuredAt: new Date(at).toISOString(), grossKg: grams / 1000 }));
    expect((await scale.report(readings)).body.rejected).toEqual([]);
  }
}

/** The wall clock of a zone, as milliseconds, from the runtime's zone rules rather than the database's. */
export function wallClockIn(timeZone: string) {
  const format = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'medium' });
  return (at: number) => Date.parse(`${format.format(at).replace(' ', 'T')}Z`);
}

/** Yield by its definition, sharing nothing with the server: cut-offs are found by walking along the wall clock. */
export function expectedYields(
  weighings: Weighing[],
  timeZone: string,
  cutoffHour: number,
  from: string,
  to: string,
) {
  const wallClock = wallClockIn(timeZone);
  const cutoffOf = (day: string) => {
    const wanted = Date.parse(day) + cutoffHour * HOUR_MS;
    let at = wanted - (wallClock(wanted) - wanted) + 2 * HOUR_MS;
    while (wallClock(at) !== wanted && wallClock(at - 1000) >= wanted) at -= QUARTER_MS;
    return at;
  };
  const sorted = weighings.toSorted(([a], [b]) => a - b);
  const lastUpTo = (instant: number) => sorted.findLast(([at]) => at <= instant);

  return Array.from({ length: (Date.parse(to) - Date.parse(from)) / DAY_MS + 1 }, (_, index) => {
    const day = addDays(from, index);
    const [opening, closing] = [lastUpTo(cutoffOf(addDays(day, -1))), lastUpTo(cutoffOf(day))];
    return { day, yieldKg: opening && closing !== opening ? (closing[1] - opening[1]) / 1000 : null };
  });
}

export async function servedYields(user, scale: TestScale, from: string, to: string) {
  const { body } = await user.get(`${scale.path}/yield?from=${from}&to=${to}`);
  return body.map(({ day, yieldKg }) => ({ day, yieldKg }));
}
