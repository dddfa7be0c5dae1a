import { HOUR_MS, MINUTE_MS } from '@beehive/core/time';

/** One for each time. Null is no value, and zero is a value. */
export type Values = readonly (number | null)[];

const SHORTEST_GAP_MS = 65 * MINUTE_MS;
/** Longer than any day, and shorter than two. */
const ALWAYS_A_GAP_MS = 36 * HOUR_MS;

/** How far apart two points must be for the line to break: three times as far as is usual in this series. */
export function gapThreshold(times: readonly number[]): number {
  const spacings = Float64Array.from(times.slice(1), (time, index) => time - (times[index] ?? time)).sort();
  const usual = spacings[Math.floor((spacings.length - 1) / 2)] ?? 0;
  return Math.min(ALWAYS_A_GAP_MS, Math.max(SHORTEST_GAP_MS, 3 * usual));
}

export type Sample = [time: number, value: number];

/**
 * The unbroken runs of a line, with at most four samples in each `columnMs`: the first, lowest, highest and last.
 * With a column for each pixel that draws the same picture as all of them, so no dip is lost.
 */
export function thinToRuns(
  times: readonly number[],
  values: Values,
  columnMs: number,
  gapMs: number,
): Sample[][] {
  const runs: Sample[][] = [];
  let column: Record<'first' | 'low' | 'high' | 'last', Sample> | undefined;
  const closeColumn = (): void => {
    if (column) runs.at(-1)?.push(...[...new Set(Object.values(column))].sort((a, b) => a[0] - b[0]));
    column = undefined;
  };
  times.forEach((time, index) => {
    const value = values[index];
    if (value == null) return;
    const sample: Sample = [time, value];
    if (!column || time - column.last[0] > gapMs) {
      closeColumn();
      runs.push([]);
    } else if (time - column.first[0] >= columnMs) {
      closeColumn();
    }
    column ??= { first: sample, low: sample, high: sample, last: sample };
    if (value < column.low[1]) column.low = sample;
    if (value > column.high[1]) column.high = sample;
    column.last = sample;
  });
  closeColumn();
  return runs;
}

export interface Extremes {
  min: number;
  max: number;
}

/** Null without any value. */
export function extremesOf(columns: readonly Values[]): Extremes | null {
  let [min, max] = [Infinity, -Infinity];
  for (const values of columns) {
    for (const value of values) {
      if (value !== null && value < min) min = value;
      if (value !== null && value > max) max = value;
    }
  }
  return min <= max ? { min, max } : null;
}

/** The index of the last time that is not after `time`, or −1. */
export function indexAtOrBefore(times: readonly number[], time: number): number {
  let [low, high] = [0, times.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((times[middle] ?? Infinity) <= time) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

export function nearestIndex(times: readonly number[], time: number): number {
  const before = indexAtOrBefore(times, time);
  return time - (times[before] ?? -Infinity) <= (times[before + 1] ?? Infinity) - time ? before : before + 1;
}
