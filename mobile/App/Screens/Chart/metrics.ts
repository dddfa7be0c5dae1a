import type { ChartLine } from 'App/Components/LineChart/plot';
import type { Metric } from 'App/Queries/chartView';
import type { ChartSeries, Column } from 'App/Queries/history';
import type { ColorName } from 'App/Theme';

interface LineSource {
  /** Under `reading` in the texts. */
  name: 'total' | 'inside' | 'outside' | 'humidity';
  unit: 'kg' | 'celsius' | 'percent';
  tone: ColorName;
  columns: [mean: Column, low: Column, high: Column];
}

export type MetricLine = ChartLine & Pick<LineSource, 'name' | 'unit'>;

const SOURCES: Record<Metric, LineSource[]> = {
  weight: [{ name: 'total', unit: 'kg', tone: 'hive', columns: ['grossKg', 'minKg', 'maxKg'] }],
  temperature: [
    { name: 'inside', unit: 'celsius', tone: 'hive', columns: ['tempInC', 'minTempInC', 'maxTempInC'] },
    { name: 'outside', unit: 'celsius', tone: 'text', columns: ['tempOutC', 'minTempOutC', 'maxTempOutC'] },
  ],
  humidity: [
    {
      name: 'humidity',
      unit: 'percent',
      tone: 'hive',
      columns: ['humidityPct', 'minHumidityPct', 'maxHumidityPct'],
    },
  ],
};

/** A sensor that sent nothing in the range has no line. */
export function linesOf({ columns }: ChartSeries, metric: Metric): MetricLine[] {
  return SOURCES[metric]
    .map(({ columns: [mean, low, high], ...line }) => ({
      ...line,
      values: columns[mean] ?? [],
      lows: columns[low],
      highs: columns[high],
    }))
    .filter(({ values }) => values.some((value) => value !== null));
}
