import type { Alert } from '@beehive/core/api/alert';
import { localDay } from '@beehive/core/localDay';
import { indexAtOrBefore } from 'App/Components/LineChart/series';
import type { ChartSeries, DayRange } from 'App/Queries/history';

/** An alert, and the point that holds the reading which raised it. */
export interface Mark {
  alert: Alert;
  index: number;
}

export function offsetIn({ offsets }: ChartSeries, time: number): number {
  const changes = offsets.map(({ from }) => Date.parse(from));
  return offsets[Math.max(0, indexAtOrBefore(changes, time))]?.utcOffsetMin ?? 0;
}

export function daysIn(series: ChartSeries): DayRange {
  const dayOf = (instant: string): string =>
    localDay(Date.parse(instant), offsetIn(series, Date.parse(instant)));
  return { from: dayOf(series.from), to: dayOf(series.to) };
}

/** Oldest first. */
export function marksIn(series: ChartSeries, alerts: Alert[]): Mark[] {
  return alerts
    .filter(({ payload }) => payload.measuredAt >= series.from && payload.measuredAt <= series.to)
    .map((alert) => ({ alert, index: indexAtOrBefore(series.times, Date.parse(alert.payload.measuredAt)) }))
    .filter(({ index }) => index >= 0)
    .reverse()
    .sort((a, b) => a.index - b.index);
}
