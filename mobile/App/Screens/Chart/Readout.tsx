import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Alert } from '@beehive/core/api/alert';
import { wordAlert } from '@beehive/core/messages/wordAlert';
import { Fill, Inline } from 'App/Components/Layout';
import { Text } from 'App/Components/Text';
import { useFormat } from 'App/Hooks/useFormat';
import { currentLanguage } from 'App/Locales';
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

/** The chosen point in figures, which also serve as the legend. Its height never changes, so the chart stays put. */
export function Readout({ series, lines, index, tareKg, alert, old }: ReadoutProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const at = series.times[index] ?? 0;
  const time = format.localTime(at, offsetIn(series, at), series.res === 'day' ? 'date' : 'dateTime');

  const caption = ({ name, unit, values, lows, highs }: MetricLine): string => {
    const [value, low, high] = [values[index], lows?.[index], highs?.[index]];
    const parts = [
      name === 'total' && value != null
        ? t('chart.net', { weight: format.kg(value - tareKg) })
        : t(`reading.${name}`),
      lines.length === 1 &&
        format[unit](low) !== format[unit](high) &&
        t('chart.spread', { low: format[unit](low), high: format[unit](high) }),
    ];
    return parts.filter(Boolean).join(' · ');
  };

  return (
    <View accessible testID="readout">
      <Text variant="small" tone={alert ? 'danger' : 'muted'} numberOfLines={1}>
        {alert
          ? t('chart.whenAlert', { time, alert: wordAlert(alert, currentLanguage()).title })
          : t(`chart.when.${series.res}`, { time })}
      </Text>
      <Inline>
        {lines.map((line) => (
          <Fill key={line.name}>
            <Text
              variant="figure"
              tone={lines.length > 1 ? line.tone : old ? 'muted' : 'text'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {format[line.unit](line.values[index])}
            </Text>
            <Text variant="small" tone="muted" numberOfLines={1} adjustsFontSizeToFit>
              {caption(line)}
            </Text>
          </Fill>
        ))}
      </Inline>
    </View>
  );
}
