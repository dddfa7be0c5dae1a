import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Line, Rect, Text } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import type { DayYield } from '@beehive/core/api/yield';
import { Canvas, useCanvasWidth } from 'App/Components/Canvas';
import { yieldTone } from 'App/Components/Figures';
import { NO_VALUE, useFormat } from 'App/Hooks/useFormat';
import { fonts } from 'App/Theme';

const HEIGHT = 220;
const LABEL_ROOM = 22;
const BAR_SHARE = 0.7;
const SHORTEST_BAR = 2;
/** Keeps a winter week's tenths of a kilogram from looking like a honey flow. */
const SMALLEST_SPAN_KG = 1;

/** A day with a sudden lasting change is drawn hollow, since the bees did not bring that. */
export function YieldBars({ days, today }: { days: DayYield[]; today: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const { width, onLayout } = useCanvasWidth();

  const figures = days.map(({ yieldKg }) => yieldKg ?? 0);
  const [highest, lowest] = [Math.max(0, ...figures), Math.min(0, ...figures)];
  const span = Math.max(SMALLEST_SPAN_KG, highest - lowest);
  const pointsPerKg = (HEIGHT - LABEL_ROOM * (lowest < 0 ? 3 : 2) - SHORTEST_BAR) / span;
  const zeroY = LABEL_ROOM + (span + lowest) * pointsPerKg;
  const slot = width / days.length;
  const lettering = { fontSize: slot < 48 ? 13 : 15, textAnchor: 'middle' } as const;
  const spoken = days.map(({ day, yieldKg }) =>
    t('week.bar', {
      day: format.day(day, 'weekdayDayMonth'),
      weight: yieldKg === null ? t('week.noData') : format.signedKg(yieldKg),
    }),
  );

  return (
    <Canvas
      label={t('week.bars', { days: spoken.join('; ') })}
      width={width}
      height={HEIGHT}
      onLayout={onLayout}
    >
      <Line x1={0} x2={width} y1={zeroY} y2={zeroY} stroke={colors.muted} strokeOpacity={0.6} />
      {days.map(({ day, yieldKg, stepKg }, index) => {
        const middle = (index + 0.5) * slot;
        const ink = colors[yieldTone(yieldKg)];
        const length = Math.max(SHORTEST_BAR, Math.abs(yieldKg ?? 0) * pointsPerKg);
        const isLoss = (yieldKg ?? 0) < 0;
        return (
          <G key={day} testID={`bar:${day}`}>
            {yieldKg !== null && (
              <Rect
                x={middle - (slot * BAR_SHARE) / 2}
                y={isLoss ? zeroY : zeroY - length}
                width={slot * BAR_SHARE}
                height={length}
                rx={3}
                fill={ink}
                fillOpacity={stepKg === null ? 1 : 0.2}
                stroke={ink}
              />
            )}
            <Text
              {...lettering}
              x={middle}
              y={isLoss ? zeroY + length + 17 : zeroY - length - 6}
              fill={ink}
              fontFamily={fonts.bold}
            >
              {yieldKg === null ? NO_VALUE : format.signed(yieldKg)}
            </Text>
            <Text {...lettering} x={middle} y={HEIGHT - 4} fill={colors.muted} fontFamily={fonts.regular}>
              {day === today ? t('week.todayBar') : format.day(day, 'weekday')}
            </Text>
          </G>
        );
      })}
    </Canvas>
  );
}
