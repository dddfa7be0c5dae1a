import { type ReactElement, useMemo } from 'react';
import { Circle, G, Line } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import { Canvas, useCanvasWidth } from '../Canvas';
import { Drawing } from './Drawing';
import type { OffsetAt } from './axes';
import { type ChartData, layOutPlot } from './plot';
import { nearestIndex } from './series';
import { useScrubbing } from './useScrubbing';

interface LineChartProps {
  /** Keep it the same object between renders: the paths are worked out from it. */
  data: ChartData;
  offsetAt: OffsetAt;
  /** What the picture shows, for screen readers. */
  label: string;
  height?: number;
  /** The indexes of points that get a red dot, ascending. */
  marked?: readonly number[];
  selected?: number;
  /** With it, a touch or drag picks the nearest point. */
  onSelect?: (index: number) => void;
  /** The page should not scroll meanwhile. */
  onDragChange?: (isDragging: boolean) => void;
}

/** A touch this near to a red dot picks it, since a finger cannot hit one point in thousands. */
const MARK_REACH = 8;

export function LineChart(props: LineChartProps): ReactElement {
  const { data, offsetAt, label, height = 260, marked = [], selected, onSelect, onDragChange } = props;
  const { colors } = useTheme();
  const { width, onLayout } = useCanvasWidth();
  const plot = useMemo(() => layOutPlot(data, width, height), [data, width, height]);
  const xOf = (index: number): number => plot?.x(data.times[index] ?? 0) ?? 0;

  const scrubbing = useScrubbing((x) => {
    const mark = marked[nearestIndex(marked.map(xOf), x)];
    if (mark !== undefined && Math.abs(xOf(mark) - x) <= MARK_REACH) onSelect?.(mark);
    else if (plot) onSelect?.(nearestIndex(data.times, plot.timeAt(x)));
  }, onDragChange);

  return (
    <Canvas label={label} width={width} height={height} onLayout={onLayout} {...(onSelect && scrubbing)}>
      {plot && <Drawing plot={plot} offsetAt={offsetAt} />}
      {plot && selected !== undefined && (
        <G>
          <Line
            x1={xOf(selected)}
            x2={xOf(selected)}
            y1={plot.y(plot.axis.max)}
            y2={plot.y(plot.axis.min)}
            stroke={colors.text}
            strokeDasharray="3 3"
          />
          {data.lines.map(({ tone, values }) => {
            const value = values[selected];
            return value == null ? null : (
              <Circle
                key={tone}
                cx={xOf(selected)}
                cy={plot.y(value)}
                r={5}
                fill={colors[tone]}
                stroke={colors.page}
              />
            );
          })}
        </G>
      )}
      {plot &&
        marked.map((index) => (
          <Circle
            key={index}
            testID="chart-mark"
            cx={xOf(index)}
            cy={plot.y((data.lines[0]?.lows ?? data.lines[0]?.values)?.[index] ?? plot.axis.min)}
            r={5}
            fill={colors.danger}
            stroke={colors.page}
          />
        ))}
    </Canvas>
  );
}
