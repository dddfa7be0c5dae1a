import { memo, type ReactElement } from 'react';
import { G, Line, Path, Text } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import { useFormat } from 'App/Hooks/useFormat';
import { fonts } from 'App/Theme';

import { type OffsetAt, timeTicks } from './axes';
import { MARGIN, type Plot } from './plot';

interface DrawingProps {
  plot: Plot;
  offsetAt: OffsetAt;
}

const LABEL_SIZE = 13;
const TIME_LABEL_WIDTH = 54;
const HALF_LABEL_WIDTH = { time: 17, dayMonth: 23, monthYear: 32 };

/** The axes and lines, which stay as they are while a finger moves over them. */
export const Drawing = memo(function Drawing({ plot, offsetAt }: DrawingProps): ReactElement {
  const { colors } = useTheme();
  const format = useFormat();
  const { from, to, axis, paths, x, y } = plot;
  const [left, right, top, bottom] = [x(from), x(to), y(axis.max), y(axis.min)];
  const label = { fill: colors.muted, fontFamily: fonts.regular, fontSize: LABEL_SIZE };

  return (
    <G>
      {axis.ticks.map((value) => (
        <G key={value}>
          <Line x1={left} x2={right} y1={y(value)} y2={y(value)} stroke={colors.line} strokeOpacity={0.6} />
          <Text {...label} x={left - 6} y={y(value) + LABEL_SIZE / 3} textAnchor="end">
            {format.number(value, axis.decimals)}
          </Text>
        </G>
      ))}
      {timeTicks(from, to, (right - left) / TIME_LABEL_WIDTH, offsetAt).map(({ time, wallClock, style }) => (
        <G key={wallClock}>
          <Line x1={x(time)} x2={x(time)} y1={top} y2={bottom + 5} stroke={colors.line} strokeOpacity={0.4} />
          {x(time) + HALF_LABEL_WIDTH[style] <= right + MARGIN.right && (
            <Text {...label} x={x(time)} y={bottom + 20} textAnchor="middle">
              {format.localTime(wallClock, 0, style)}
            </Text>
          )}
        </G>
      ))}
      {paths.map(({ tone, line, dots, band }) => (
        <G key={tone} fill="none" stroke={colors[tone]} strokeLinecap="round" strokeLinejoin="round">
          {band ? (
            <Path testID="chart-band" d={band} fill={colors[tone]} fillOpacity={0.18} strokeOpacity={0.45} />
          ) : null}
          {line ? <Path testID="chart-line" d={line} strokeWidth={2} /> : null}
          {dots ? <Path d={dots} strokeWidth={5} /> : null}
        </G>
      ))}
    </G>
  );
});
