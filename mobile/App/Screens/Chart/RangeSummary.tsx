import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { extremesOf } from 'App/Components/LineChart/series';
import { Panel, SectionLabel, ValueRow } from 'App/Components/Panel';
import { Row } from 'App/Components/Row';
import { useFormat } from 'App/Hooks/useFormat';

import type { MetricLine } from './metrics';
import type { Mark } from './timeline';

/** The Alerts screen has the rest. */
const ALERTS_LISTED = 10;

interface RangeSummaryProps {
  lines: MetricLine[];
  marks: Mark[];
  /** Temperatures and humidity by hour come without their extremes. */
  onlyHourlyMeans: boolean;
}

/** The chart in words, for a glance and for screen readers. */
export function RangeSummary({ lines, marks, onlyHourlyMeans }: RangeSummaryProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <>
      <Panel label={t(onlyHourlyMeans ? 'chart.summaryOfMeans' : 'chart.summary')}>
        {lines.map(({ name, unit, values, lows = values, highs = values }) => {
          const extremes = extremesOf([lows, highs]);
          const value = t('chart.spread', {
            low: format[unit](extremes?.min),
            high: format[unit](extremes?.max),
          });
          return <ValueRow key={name} name={t(`reading.${name}`)} value={value} />;
        })}
      </Panel>
      {marks.length > 0 && (
        <View>
          <SectionLabel>
            {t(marks.length > ALERTS_LISTED ? 'chart.latestAlerts' : 'chart.alerts')}
          </SectionLabel>
          {marks
            .slice(-ALERTS_LISTED)
            .reverse()
            .map(({ alert }) => {
              const { title, body } = format.alert(alert);
              return <Row key={alert.id} icon="alert-circle-outline" title={title} subtitle={body} />;
            })}
        </View>
      )}
    </>
  );
}
