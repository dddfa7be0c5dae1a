import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HiveWeight } from 'App/Components/Figures';
import { Page } from 'App/Components/Page';
import { Panel } from 'App/Components/Panel';
import { Row } from 'App/Components/Row';
import type { ScaleProps } from 'App/Navigation/routes';
import { refreshScales } from 'App/Queries/scales';
import { AlertsRow } from 'App/Screens/Alerts/AlertsRow';
import { WorkPauseRow } from 'App/Screens/Alerts/WorkPauseRow';

import { ShareImageRow } from './ShareImageRow';

export function NowScreen({ scale }: ScaleProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cardRef = useRef<View>(null);

  return (
    <Page onRefresh={() => refreshScales(scale.id)}>
      <View ref={cardRef} collapsable={false}>
        <Panel>{scale.latest && <HiveWeight kg={scale.latest.grossKg} large />}</Panel>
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
