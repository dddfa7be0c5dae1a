import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toKg } from '@beehive/core/decimal';
import type { Reading } from '@beehive/core/reading';
import { Inline, Stack } from 'App/Components/Layout';
import { LineChart } from 'App/Components/LineChart/LineChart';
import type { ChartData } from 'App/Components/LineChart/plot';
import { SectionLabel, ValueRow } from 'App/Components/Panel';
import { Text } from 'App/Components/Text';
import { useFormat } from 'App/Hooks/useFormat';

interface HistoryChartProps {
  /** Oldest first. */
  readings: readonly Reading[];
  onDragChange: (isDragging: boolean) => void;
}

// At the hive the phone is in the scale's zone, and unlike the cache it knows of a clock change within the month.
const phoneOffsetAt = (time: number): number => -new Date(time).getTimezoneOffset();

/** The weight line of what came from the scale. A touch reads out one reading. */
export function HistoryChart({ readings, onDragChange }: HistoryChartProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const [touched, setTouched] = useState(Infinity);
  const data = useMemo(
    (): ChartData => ({
      times: readings.map(({ at }) => at),
      lines: [{ tone: 'hive', values: readings.map(({ grossG }) => toKg(grossG)) }],
    }),
    [readings],
  );
  const selected = Math.min(touched, readings.length - 1);
  const reading = readings[selected];
  if (!reading) return null;

  return (
    <Stack $gap="xs">
      <SectionLabel>{t('reading.total')}</SectionLabel>
      <Inline $spread $wrap accessible>
        <Text variant="heading">{format.kg(toKg(reading.grossG))}</Text>
        <Text variant="small" tone="muted">
          {format.phoneTime(reading.at, 'dateTime')}
        </Text>
      </Inline>
      <LineChart
        data={data}
        offsetAt={phoneOffsetAt}
        label={t('bluetooth.history.chart')}
        height={220}
        selected={selected}
        onSelect={setTouched}
        onDragChange={onDragChange}
      />
      <ValueRow name={t('reading.inside')} value={format.celsius(reading.tempInC)} />
      <ValueRow name={t('reading.outside')} value={format.celsius(reading.tempOutC)} />
      <ValueRow name={t('reading.humidity')} value={format.percent(reading.humidityPct)} />
    </Stack>
  );
}
