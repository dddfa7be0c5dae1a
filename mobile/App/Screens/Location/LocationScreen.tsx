import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { distanceM } from '@beehive/core/distance';
import { Stack } from 'App/Components/Layout';
import { Page } from 'App/Components/Page';
import { Panel, ValueRow } from 'App/Components/Panel';
import { PinMap } from 'App/Components/PinMap/PinMap';
import { PositionLine } from 'App/Components/PinMap/PositionLine';
import { currentTone, isAway, sceneOf } from 'App/Components/PinMap/scene';
import { EmptyState } from 'App/Components/States';
import { Text } from 'App/Components/Text';
import { useFormat } from 'App/Hooks/useFormat';
import { useNow } from 'App/Hooks/useNow';
import type { ScaleProps } from 'App/Navigation/routes';
import { refreshScales } from 'App/Queries/scales';

import { LockPosition } from './LockPosition';
import { SilenceAlarmRow } from './SilenceAlarmRow';

export function LocationScreen({ scale }: ScaleProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const scene = sceneOf(scale);
  const refresh = (): Promise<void> => refreshScales(scale.id);

  const alarmSettings = (
    <>
      <ValueRow name={t('location.radius')} value={format.metres(scale.alarmRadiusM)} />
      <ValueRow
        name={t('location.checkPeriod')}
        value={t('location.minutes', { minutes: format.number(scale.checkPeriodMin, 0) })}
      />
    </>
  );

  if (!scene) {
    return (
      <Page onRefresh={refresh}>
        <EmptyState icon="map-marker-off-outline" title={t('location.none')} hint={t('location.noneHint')} />
        <Panel>{alarmSettings}</Panel>
      </Page>
    );
  }

  const { current, home } = scene;
  const away = isAway(scene);
  const distance = format.metres(home && distanceM(home, current));
  const isOwner = scale.role === 'owner';

  return (
    <Page onRefresh={refresh}>
      <PinMap {...scene} aspectRatio={3 / 2} />
      <Panel danger={away}>
        {home && (
          <Text bold tone={away ? 'danger' : 'text'}>
            {t(away ? 'location.outside' : 'location.inside')}
          </Text>
        )}
        <ValueRow name={t('location.distance')} value={distance} tone={away ? 'danger' : 'text'} />
        {alarmSettings}
      </Panel>
      <Stack>
        <PositionLine
          icon="map-marker"
          tone={currentTone(scene)}
          name={t('location.currentAt', { ago: format.ago(current.measuredAt, now) })}
          position={current}
        />
        {home && <PositionLine icon="home-circle" tone="hive" name={t('location.home')} position={home} />}
      </Stack>
      {isOwner && <LockPosition scaleId={scale.id} awayBy={away ? distance : null} />}
      {isOwner && away && <SilenceAlarmRow scale={scale} />}
    </Page>
  );
}
