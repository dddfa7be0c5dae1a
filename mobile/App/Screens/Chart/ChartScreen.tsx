import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { type Resolution, RESOLUTIONS } from '@beehive/core/api/series';
import { WEEK_DAYS } from '@beehive/core/api/yield';
import { localDay } from '@beehive/core/localDay';
import { addDays, daysBetween } from '@beehive/core/time';
import { Stack } from 'App/Components/Layout';
import { NoReadingsInRange, NoReadingsYet } from 'App/Components/NoReadings';
import { Page } from 'App/Components/Page';
import { RefreshNote } from 'App/Components/RefreshNote';
import { Segmented } from 'App/Components/Segmented';
import { EmptyState, QueryState } from 'App/Components/States';
import { Text } from 'App/Components/Text';
import { useDaySpanText } from 'App/Hooks/useDaySpanText';
import type { ScaleProps } from 'App/Navigation/routes';
import { changeChartView, METRICS, useChartView } from 'App/Queries/chartView';
import {
  type DayRange,
  daysOf,
  type Preset,
  PRESET_DAYS,
  useSeries,
  useWeightAlerts,
} from 'App/Queries/history';
import { refreshScales } from 'App/Queries/scales';

import { ChartBody } from './ChartBody';
import { DateRangeRow } from './DateRangeRow';
import { RangeSummary } from './RangeSummary';
import { linesOf } from './metrics';
import { daysIn, marksIn } from './timeline';

const PRESETS = Object.keys(PRESET_DAYS) as Preset[];

/** As high as the chart with its figures, so that the pickers stay under the thumb while another one loads. */
const Stage = styled.View`
  min-height: 342px;
`;

/** A few hundred points: what a phone's width can show, and a weak signal can carry. */
function fittingResolution({ from, to }: DayRange): Resolution {
  const days = daysBetween(from, to) + 1;
  return days <= 3 ? 'minute' : days <= 45 ? 'hour' : 'day';
}

export function ChartScreen({ scale }: ScaleProps): ReactElement {
  const { t } = useTranslation();
  const [isDragging, setIsDragging] = useState(false);
  const { metric, range, res: chosenRes } = useChartView(scale.id);
  const askedDays = daysOf(range, scale.today);
  const askedRes = chosenRes ?? fittingResolution(askedDays);
  const query = useSeries(scale, range, askedRes);
  const alerts = useWeightAlerts(scale, range).data;
  const series = query.data;
  const lines = useMemo(() => (series ? linesOf(series, metric) : []), [series, metric]);
  const marks = series && alerts && metric === 'weight' ? marksIn(series, alerts) : [];
  const res = series?.res ?? askedRes;
  const days = series ? daysIn(series) : askedDays;
  const daysText = useDaySpanText(days, scale.today);
  const refresh = (): Promise<void> => refreshScales(scale.id);

  if (!scale.latest) {
    return (
      <Page onRefresh={refresh}>
        <NoReadingsYet icon="chart-line" />
      </Page>
    );
  }

  const latestDay = localDay(Date.parse(scale.latest.measuredAt), scale.latest.utcOffsetMin);
  const showLatest = (): void =>
    changeChartView(scale.id, { range: { from: addDays(latestDay, 1 - WEEK_DAYS), to: latestDay } });

  return (
    <Page onRefresh={refresh} updatedAt={query.dataUpdatedAt || undefined} scrollEnabled={!isDragging}>
      <Segmented
        label={t('chart.metric')}
        options={METRICS.map((value) => ({ value, label: t(`chart.metrics.${value}`) }))}
        value={metric}
        onChange={(value) => changeChartView(scale.id, { metric: value })}
      />
      <RefreshNote query={query} />
      <Stage>
        <QueryState query={query}>
          {(loaded) =>
            loaded.times.length === 0 ? (
              <NoReadingsInRange icon="chart-line" latestDay={latestDay} onShowLatest={showLatest} />
            ) : lines.length === 0 ? (
              <EmptyState
                icon="chart-line"
                title={t('chart.emptyMetric')}
                hint={t('chart.emptyMetricHint')}
              />
            ) : (
              <ChartBody
                key={JSON.stringify(range)}
                scale={scale}
                series={loaded}
                fetchedAt={query.dataUpdatedAt}
                lines={lines}
                marks={marks}
                label={t('chart.picture', { metric: t(`chart.metrics.${metric}`), days: daysText })}
                onDragChange={setIsDragging}
              />
            )
          }
        </QueryState>
      </Stage>
      <Stack>
        <Segmented
          label={t('chart.resolution')}
          options={RESOLUTIONS.map((value) => ({ value, label: t(`chart.resolutions.${value}`) }))}
          value={res}
          onChange={(value) => changeChartView(scale.id, { res: value })}
        />
        <Segmented
          label={t('chart.range')}
          options={PRESETS.map((value) => ({ value, label: t(`chart.presets.${value}`) }))}
          value={typeof range === 'string' ? range : null}
          onChange={(value) => changeChartView(scale.id, { range: value })}
        />
        {res !== askedRes && (
          <Text variant="small" role="status" aria-live="polite">
            {t(
              `chart.switched.${askedRes === 'hour' ? 'hourToDay' : res === 'hour' ? 'minuteToHour' : 'minuteToDay'}`,
            )}
          </Text>
        )}
        <DateRangeRow
          title={daysText}
          days={days}
          today={scale.today}
          onChange={(value) => changeChartView(scale.id, { range: value })}
        />
      </Stack>
      {lines.length > 0 && (
        <RangeSummary lines={lines} marks={marks} onlyHourlyMeans={res === 'hour' && metric !== 'weight'} />
      )}
    </Page>
  );
}
