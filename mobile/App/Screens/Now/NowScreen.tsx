import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Page } from 'App/Components/Page';
import { Row } from 'App/Components/Row';
import { freshnessOf } from 'App/Components/ScaleStatus/freshness';
import { useNow } from 'App/Hooks/useNow';
import type { ScaleProps } from 'App/Navigation/routes';
import { refreshScales, useScales } from 'App/Queries/scales';
import { AlertsRow } from 'App/Screens/Alerts/AlertsRow';
import { WorkPauseRow } from 'App/Screens/Alerts/WorkPauseRow';

import { NowCard } from './NowCard';
import { ShareImageRow } from './ShareImageRow';

export function NowScreen({ scale }: ScaleProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cardRef = useRef<View>(null);
  const { dataUpdatedAt } = useScales();
  const now = useNow();

  return (
    <Page onRefresh={() => refreshScales(scale.id)}>
      <View ref={cardRef} collapsable={false}>
        <NowCard scale={scale} freshness={freshnessOf(scale, now, dataUpdatedAt)} now={now} />
      </View>
      <View>
        <Row
          icon="bluetooth"
          title={t('now.bluetooth')}
          onPress={() => navigation.navigate('Bluetooth', { scaleId: scale.id })}
        />
        <AlertsRow scale={scale} />
        <WorkPauseRow scale={scale} />
        <ShareImageRow cardRef={cardRef} scale={scale} />
      </View>
    </Page>
  );
}
