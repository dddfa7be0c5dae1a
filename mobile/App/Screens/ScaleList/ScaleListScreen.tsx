import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from 'App/Components/Button';
import { Page } from 'App/Components/Page';
import { Row } from 'App/Components/Row';
import { QueryState } from 'App/Components/States';
import type { ScreenProps } from 'App/Navigation/routes';
import { useScales } from 'App/Queries/scales';
import { PendingUploads } from 'App/Screens/Bluetooth/PendingUploads';

export function ScaleListScreen({ navigation }: ScreenProps<'ScaleList'>): ReactElement {
  const { t } = useTranslation();
  const scales = useScales();

  return (
    <Page>
      <PendingUploads />
      <QueryState query={scales}>
        {(list) =>
          list.map(({ id, name }) => (
            <Row key={id} title={name} onPress={() => navigation.navigate('Scale', { scaleId: id })} />
          ))
        }
      </QueryState>
      <Button
        label={t('titles.redeemCode')}
        kind="secondary"
        onPress={() => navigation.navigate('RedeemCode')}
      />
    </Page>
  );
}
