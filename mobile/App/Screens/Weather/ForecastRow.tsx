import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ForecastDay, Sky } from '@beehive/core/api/weather';
import type { IconName } from 'App/Components/Icon';
import { Stack } from 'App/Components/Layout';
import { Row } from 'App/Components/Row';
import { Text } from 'App/Components/Text';
import { NO_VALUE, useFormat } from 'App/Hooks/useFormat';

const ICONS: Record<Sky, IconName> = {
  clear: 'weather-sunny',
  partly_cloudy: 'weather-partly-cloudy',
  overcast: 'weather-cloudy',
  fog: 'weather-fog',
  drizzle: 'weather-rainy',
  rain: 'weather-pouring',
  showers: 'weather-partly-rainy',
  snow: 'weather-snowy',
  thunder: 'weather-lightning-rainy',
};

export function ForecastRow({ forecast }: { forecast: ForecastDay }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { day, sky, tempMinC, tempMaxC, precipitationMm, windMaxKmh } = forecast;
  const details = [
    sky && t(`weather.sky.${sky}`),
    precipitationMm && t('weather.precipitation', { amount: format.number(precipitationMm) }),
    windMaxKmh !== null && t('weather.wind', { speed: format.number(windMaxKmh, 0) }),
  ];

  return (
    <Row
      icon={sky ? ICONS[sky] : 'help-circle-outline'}
      title={format.day(day, 'weekdayDayMonth')}
      subtitle={details.filter(Boolean).join(' · ') || NO_VALUE}
      trailing={
        <Stack $gap="xs">
          <Text bold align="right">
            {format.celsius(tempMaxC, 0)}
          </Text>
          <Text variant="small" tone="muted" align="right">
            {format.celsius(tempMinC, 0)}
          </Text>
        </Stack>
      }
    />
  );
}
