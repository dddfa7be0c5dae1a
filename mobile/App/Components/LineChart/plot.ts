import { MINUTE_MS } from '@beehive/core/time';
import type { ColorName } from 'App/Theme';

import { type ValueAxis, valueAxis } from './axes';
import { extremesOf, gapThreshold, type Sample, thinToRuns, type Values } from './series';

export interface ChartLine {
  tone: ColorName;
  values: Values;
  /** Where a value is a mean, the extremes behind it. They are drawn as a band. */
  lows?: Values;
  highs?: Values;
}

export interface ChartData {
  /** In milliseconds, ascending. */
  times: readonly number[];
  lines: readonly ChartLine[];
  /** The time axis runs from the first time to the last unless these widen it. */
  from?: number;
  to?: number;
}

/** SVG path data. `dots` are the points that have no neighbour to be joined to. */
interface LinePaths {
  tone: ColorName;
  line: string;
  dots: string;
  band: string;
}

export interface Plot {
  from: number;
  to: number;
  axis: ValueAxis;
  paths: LinePaths[];
  x(time: number): number;
  y(value: number): number;
  timeAt(x: number): number;
}

export const MARGIN = { top: 10, right: 8, bottom: 28, left: 40 };

/** Where everything goes in a picture of this size. Null without any value to draw. */
export function layOutPlot(data: ChartData, width: number, height: number): Plot | null {
  const { times, lines } = data;
  const extremes = extremesOf(lines.flatMap(({ values, lows, highs }) => [lows ?? values, highs ?? values]));
  const innerWidth = width - MARGIN.left - MARGIN.right;
  if (!extremes || innerWidth <= 0) return null;

  const from = Math.min(data.from ?? Infinity, times[0] ?? 0);
  const to = Math.max(data.to ?? 0, times.at(-1) ?? 0, from + 30 * MINUTE_MS);
  const pixelMs = (to - from) / innerWidth;
  const axis = valueAxis(extremes);
  const x = (time: number): number => MARGIN.left + (time - from) / pixelMs;
  const y = (value: number): number =>
    MARGIN.top + ((axis.max - value) / (axis.max - axis.min)) * (height - MARGIN.top - MARGIN.bottom);

  const gapMs = gapThreshold(times);
  const runsOf = (values: Values): Sample[][] => thinToRuns(times, values, pixelMs, gapMs);
  const trace = (run: Sample[]): string =>
    `M${run.map(([time, value]) => `${x(time).toFixed(1)} ${y(value).toFixed(1)}`).join('L')}`;

  const paths = lines.map(({ tone, values, lows = [], highs = [] }): LinePaths => {
    const runs = runsOf(values);
    const upperEdges = runsOf(highs);
    return {
      tone,
      line: runs.map(trace).join(''),
      dots: runs.map((run) => (run.length === 1 ? `${trace(run)}h0.1` : '')).join(''),
      band: runsOf(lows)
        .map((lowerEdge, index) => `${trace([...(upperEdges[index] ?? []), ...lowerEdge.reverse()])}Z`)
        .join(''),
    };
  });
  return { from, to, axis, paths, x, y, timeAt: (at) => from + (at - MARGIN.left) * pixelMs };
}
