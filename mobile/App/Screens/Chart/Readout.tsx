import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import type { Alert } from '@beehive/core/api/alert';
import { Fill, Inline } from 'App/Components/Layout';
import { Text } from 'App/Components/Text';
import { useFormat } from 'App/Hooks/useFormat';
import type { ChartSeries } from 'App/Queries/history';

import type { MetricLine } from './metrics';
import { offsetIn } from './timeline';

interface ReadoutProps {
  series: ChartSeries;
  lines: MetricLine[];
  index: number;
  tareKg: number;
  alert?: Alert;
  /** An old figure is grey, so that it is not taken for the present one. */
  old: boolean;
}

const ONE_LINE = { numberOfLines: 1, adjustsFontSizeToFit: true };
// A browser shrinks no text to fit, and two small lines are about as high as the figure beside them.
const SPREAD_LINES = Platform.OS === 'web' ? { numberOfLines: 2 } : ONE_LINE;

/** The chosen point in figures, which also serve as the legend. Its height never changes, so the chart stays put. */
export function Readout({ series, lines, index, tareKg, alert, old }: ReadoutProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const at = series.times[index] ?? 0;
  const offset = offsetIn(series, at);
  const time = series.res === 'day' ? format.localTime(at, offset, 'date') : format.scaleTime(at, offset);

  const spread = ({ unit, lows, highs }: MetricLine): string => {
    const [low, high] = [format[unit](lows?.[index]), format[unit](highs?.[index])];
    return low === high ? '' : t('chart.spread', { low, high });
  };
  const caption = ({ name, values }: MetricLine): string => {
    const value = values[index];
    if (alert) return format.alert(alert).title;
    return name === 'total' && value != null
      ? t('chart.net', { weight: format.kg(value - tareKg) })
      : t(`reading.${name}`);
  };

  return (
    <View accessible testID="readout">
      <Text variant="small" tone="muted" {...ONE_LINE}>
        {t(`chart.when.${series.res}`, { time })}
      </Text>
      <Inline>
        {lines.map((line) => (
          <Fill key={line.name}>
            <Inline>
              <Text
                variant="figure"
                tone={lines.length > 1 ? line.tone : old ? 'muted' : 'text'}
                {...ONE_LINE}
              >
                {format[line.unit](line.values[index])}
              </Text>
              {lines.length === 1 && (
                <Fill>
                  <Text variant="small" tone="muted" align="right" {...SPREAD_LINES}>
                    {spread(line)}
                  </Text>
                </Fill>
              )}
            </Inline>
            <Text variant="small" tone={alert ? 'danger' : 'muted'} {...ONE_LINE}>
              {caption(line)}
            </Text>
          </Fill>
        ))}
      </Inline>
    </View>
  );
}
