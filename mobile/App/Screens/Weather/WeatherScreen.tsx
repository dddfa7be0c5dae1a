import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Forecast } from '@beehive/core/api/weather';
import { localDay } from '@beehive/core/localDay';
import { CreditLink } from 'App/Components/CreditLink';
import { Notice } from 'App/Components/Notice';
import { Page } from 'App/Components/Page';
import { PinMap } from 'App/Components/PinMap/PinMap';
import { PositionLine } from 'App/Components/PinMap/PositionLine';
import { EmptyState, ErrorNote, QueryState } from 'App/Components/States';
import { useNow } from 'App/Hooks/useNow';
import type { ScaleProps } from 'App/Navigation/routes';
import { refreshScales } from 'App/Queries/scales';
import { useForecast } from 'App/Queries/weather';
import { ApiError } from 'App/Services/ApiError';

import { ForecastRow } from './ForecastRow';

export function WeatherScreen({ scale }: ScaleProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const query = useForecast(scale.id);
  const { lastFix } = scale;
  const refresh = (): Promise<void> => refreshScales(scale.id);

  if (!lastFix) {
    return (
      <Page onRefresh={refresh}>
        <EmptyState icon="map-marker-off-outline" title={t('location.none')} hint={t('weather.noPosition')} />
      </Page>
    );
  }

  // A saved forecast can outlive its days.
  const days = query.data?.days.filter(({ day }) => day >= localDay(now, scale.utcOffsetMin));
  const forecast = query.data && days?.length ? { ...query.data, days } : undefined;
  const hasNoProvider = query.error instanceof ApiError && query.error.code === 'no_weather_provider';
  const isOutOfDays = !forecast && query.isSuccess && query.fetchStatus === 'idle';

  const showForecast = ({ days, credit, madeUp }: Forecast): ReactNode => (
    <View>
      <ErrorNote error={query.error} />
      {madeUp && (
        <Notice icon="information-outline" tone="muted">
          {t('weather.madeUp')}
        </Notice>
      )}
      {days.map((day) => (
        <ForecastRow key={day.day} forecast={day} />
      ))}
      {credit && <CreditLink label={t('weather.credit', { provider: credit.name })} url={credit.url} />}
    </View>
  );

  return (
    <Page onRefresh={refresh} updatedAt={query.dataUpdatedAt}>
      {hasNoProvider || isOutOfDays ? (
        <EmptyState
          icon="weather-cloudy-alert"
          title={t('weather.none')}
          hint={t(hasNoProvider ? 'weather.noProvider' : 'errors.weather_unavailable')}
        />
      ) : (
        <QueryState query={{ ...query, data: forecast }}>{showForecast}</QueryState>
      )}
      <PinMap current={lastFix} aspectRatio={3} />
      <PositionLine icon="map-marker" tone="gain" name={t('location.current')} position={lastFix} />
    </Page>
  );
}
