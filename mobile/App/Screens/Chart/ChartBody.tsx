import { type ReactElement, useCallback, useMemo, useState } from 'react';

import type { Scale } from '@beehive/core/api/scale';
import { Stack } from 'App/Components/Layout';
import { LineChart } from 'App/Components/LineChart/LineChart';
import { indexAtOrBefore } from 'App/Components/LineChart/series';
import { freshnessOf } from 'App/Components/ScaleStatus/freshness';
import { useNow } from 'App/Hooks/useNow';
import type { ChartSeries } from 'App/Queries/history';

import { Readout } from './Readout';
import type { MetricLine } from './metrics';
import { type Mark, offsetIn } from './timeline';

interface ChartBodyProps {
  scale: Scale;
  series: ChartSeries;
  /** The time axis ends here rather than run into the future. */
  fetchedAt: number;
  lines: MetricLine[];
  marks: Mark[];
  label: string;
  onDragChange: (isDragging: boolean) => void;
}

/** The chart under its figures, which are the newest point's until another is touched. */
export function ChartBody({
  scale,
  series,
  fetchedAt,
  lines,
  marks,
  ...chart
}: ChartBodyProps): ReactElement {
  // A time rather than an index, so that the choice outlives a refresh.
  const [chosenTime, setChosenTime] = useState(-Infinity);
  const now = useNow();
  const { times, from, to } = series;
  const data = useMemo(
    () => ({ times, lines, from: Date.parse(from), to: Math.min(Date.parse(to), fetchedAt) }),
    [times, lines, from, to, fetchedAt],
  );
  const offsetAt = useCallback((time: number) => offsetIn(series, time), [series]);
  const chosen = indexAtOrBefore(times, chosenTime);
  const index = chosen < 0 ? times.length - 1 : chosen;

  return (
    <Stack $gap="xs">
      <Readout
        series={series}
        lines={lines}
        index={index}
        tareKg={scale.tareKg}
        old={chosen < 0 && freshnessOf(scale, now, fetchedAt) !== 'current'}
        alert={marks.find((mark) => mark.index === index)?.alert}
      />
      <LineChart
        {...chart}
        data={data}
        offsetAt={offsetAt}
        marked={[...new Set(marks.map((mark) => mark.index))]}
        selected={index}
        onSelect={(touched) => setChosenTime(times[touched] ?? -Infinity)}
      />
    </Stack>
  );
}
