import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScaleWithKey } from '@beehive/core/api/scale';
import { Notice } from 'App/Components/Notice';
import { Page } from 'App/Components/Page';
import type { ScreenProps } from 'App/Navigation/routes';
import { DeviceKey } from 'App/Screens/ScaleSettings/DeviceKey';

import { AddScaleForm } from './AddScaleForm';

export function AddScaleScreen({ navigation }: ScreenProps<'AddScale'>): ReactElement {
  const { t } = useTranslation();
  const [added, setAdded] = useState<ScaleWithKey | null>(null);

  // A scale with its maker's key needs no set-up.
  useEffect(() => {
    if (added?.deviceKey === null) navigation.popTo('ScaleList');
  }, [added, navigation]);

  if (!added) return <AddScaleForm onAdded={setAdded} />;
  return (
    <Page>
      <Notice icon="check-circle-outline" tone="gain">
        {t('deviceKey.added', { name: added.name })}
      </Notice>
      {added.deviceKey && (
        <DeviceKey deviceKey={added.deviceKey} onDone={() => navigation.popTo('ScaleList')} />
      )}
    </Page>
  );
}
