import { DAY_MS, HOUR_MS, MINUTE_MS } from '@beehive/core/time';

import type { Extremes } from './series';

/** The scale's offset from UTC at an instant, in minutes. */
export type OffsetAt = (time: number) => number;

export interface ValueAxis extends Extremes {
  ticks: number[];
  decimals: number;
}

const VALUE_STEPS = 5;
/** Keeps a still hive's few grams of noise from filling the picture. */
const SMALLEST_VALUE_SPAN = 1;

export function valueAxis({ min, max }: Extremes): ValueAxis {
  const padding = Math.max(0, SMALLEST_VALUE_SPAN - (max - min)) / 2;
  const roughStep = (max - min + 2 * padding) / VALUE_STEPS;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= roughStep) ?? 10);
  const first = Math.floor((min - padding) / step);
  const last = Math.ceil((max + padding) / step);
  return {
    min: first * step,
    max: last * step,
    ticks: Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step),
    decimals: step < 1 ? 1 : 0,
  };
}

export interface TimeTick {
  time: number;
  /** The same moment on the scale's wall clock, written as if in UTC. */
  wallClock: number;
  style: 'time' | 'dayMonth' | 'monthYear';
}

const CLOCK_STEPS = [
  ...[10, 30].map((minutes) => minutes * MINUTE_MS),
  ...[1, 2, 3, 6, 12].map((hours) => hours * HOUR_MS),
  ...[1, 2, 3, 7, 14].map((days) => days * DAY_MS),
];
const MONTH_STEPS = [1, 2, 3, 4, 6];
const MONTH_MS = 30.5 * DAY_MS;
/** Steps of a week are counted from here, so that they fall on Mondays. */
const A_MONDAY = Date.UTC(1970, 0, 5);

/** At most about `count` round times of the scale's wall clock. */
export function timeTicks(from: number, to: number, count: number, offsetAt: OffsetAt): TimeTick[] {
  const roughStep = (to - from) / count;
  const start = from + offsetAt(from) * MINUTE_MS;
  const clockStep = CLOCK_STEPS.find((step) => step >= roughStep);
  // A month with its year is a third wider than the other labels.
  const roughMonths = (roughStep * 4) / 3 / MONTH_MS;
  const months = MONTH_STEPS.find((step) => step >= roughMonths) ?? 12 * Math.ceil(roughMonths / 12);
  const startMonth = new Date(start).getUTCFullYear() * 12 + new Date(start).getUTCMonth();

  return Array.from({ length: Math.ceil(count) + 2 }, (_, index): TimeTick => {
    const month = (Math.floor(startMonth / months) + index) * months;
    const wallClock = clockStep
      ? A_MONDAY + (Math.floor((start - A_MONDAY) / clockStep) + index) * clockStep
      : Date.UTC(Math.floor(month / 12), month % 12);
    const time = wallClock - offsetAt(wallClock - offsetAt(wallClock) * MINUTE_MS) * MINUTE_MS;
    return { time, wallClock, style: !clockStep ? 'monthYear' : wallClock % DAY_MS ? 'time' : 'dayMonth' };
  }).filter(({ time }) => time >= from && time <= to);
}
