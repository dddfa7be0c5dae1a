import { skipToken, useQuery } from '@tanstack/react-query';

import type { Resolution } from '@beehive/core/api/series';

import { queryClient } from './client';
import type { ChartRange } from './history';

export const METRICS = ['weight', 'temperature', 'humidity'] as const;

export type Metric = (typeof METRICS)[number];

export interface ChartView {
  metric: Metric;
  range: ChartRange;
  /** Null leaves it to the length of the range. */
  res: Resolution | null;
}

const FIRST_VIEW: ChartView = { metric: 'weight', range: 'week', res: null };

// The choices are kept with the scale's cached data, so that the chart that was saved is the one that opens.
const viewKey = (scaleId: string): string[] => ['scale', scaleId, 'chartView'];

export function useChartView(scaleId: string): ChartView {
  return useQuery<ChartView>({ queryKey: viewKey(scaleId), queryFn: skipToken }).data ?? FIRST_VIEW;
}

export function changeChartView(scaleId: string, change: Partial<ChartView>): void {
  queryClient.setQueryData<ChartView>(viewKey(scaleId), (view = FIRST_VIEW) => ({ ...view, ...change }));
}
