import { useIsFocused } from '@react-navigation/native';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Alert, AlertType } from '@beehive/core/api/alert';
import type { Scale } from '@beehive/core/api/scale';
import type { Point, Resolution, Series } from '@beehive/core/api/series';
import { safeFileName } from '@beehive/core/fileName';
import { addDays, DAY_MS, SECOND_MS } from '@beehive/core/time';
import { shareDownload } from 'App/Services/files';
import { http } from 'App/Services/http';

export const PRESET_DAYS = { day: 1, week: 7, month: 30, year: 365 };
const WEIGHT_ALERTS: AlertType[] = ['sudden_loss', 'gradual_loss', 'target_reached', 'moved'];
const SLOW_SIGNAL_TIMEOUT_MS = 60 * SECOND_MS;

export type Preset = keyof typeof PRESET_DAYS;

/** The scale's own days, both included. */
export interface DayRange {
  from: string;
  to: string;
}

export type ChartRange = Preset | DayRange;
export type Column = Exclude<keyof Point, 'measuredAt'>;

/** A series by column, which is a third of the size to keep for offline use. */
export interface ChartSeries extends Omit<Series, 'points'> {
  times: number[];
  columns: Partial<Record<Column, (number | null)[]>>;
}

function toColumns({ points, ...series }: Series): ChartSeries {
  const { measuredAt, netKg, batteryPct, signalDbm, ...drawn } = points[0] ?? {};
  const names = Object.keys(drawn) as Column[];
  return {
    ...series,
    times: points.map((point) => Date.parse(point.measuredAt)),
    columns: Object.fromEntries(names.map((name) => [name, points.map((point) => point[name] ?? null)])),
  };
}

/** A preset's last 24 hours lie in these two days. */
export function daysOf(range: ChartRange, today: string): DayRange {
  return typeof range === 'string'
    ? { from: addDays(today, -Math.max(1, PRESET_DAYS[range] - 1)), to: today }
    : range;
}

// The keys below name a preset rather than its dates, so that the saved copy is found on a later day.
// A tab that is out of sight fetches nothing.

export function useSeries(
  { id, today }: Scale,
  range: ChartRange,
  res: Resolution,
): UseQueryResult<ChartSeries> {
  return useQuery({
    queryKey: ['scale', id, 'series', range, res],
    queryFn: async ({ signal }) => {
      const ends =
        range === 'day' ? { from: new Date(Date.now() - DAY_MS).toISOString() } : daysOf(range, today);
      const request = { params: { ...ends, res }, timeout: SLOW_SIGNAL_TIMEOUT_MS, signal };
      return toColumns((await http.get<Series>(`/scales/${id}/measurements`, request)).data);
    },
    subscribed: useIsFocused(),
  });
}

/** The alerts about weight and place in the range, and perhaps a day to each side of it. Newest first. */
export function useWeightAlerts({ id, today }: Scale, range: ChartRange): UseQueryResult<Alert[]> {
  return useQuery({
    queryKey: ['scale', id, 'weightAlerts', range],
    queryFn: async ({ signal }) => {
      const days = daysOf(range, today);
      const params = {
        from: `${addDays(days.from, -1)}T00:00:00Z`,
        to: `${addDays(days.to, 2)}T00:00:00Z`,
        types: WEIGHT_ALERTS.join(),
        limit: 1000,
      };
      return (await http.get<Alert[]>(`/scales/${id}/alerts`, { params, signal })).data;
    },
    subscribed: useIsFocused(),
  });
}

export function useCsvExport({ id, name, today }: Scale): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () =>
      shareDownload(`/scales/${id}/export.csv`, {
        name: safeFileName([name, today], 'csv'),
        type: 'text/csv',
      }),
  });
}
