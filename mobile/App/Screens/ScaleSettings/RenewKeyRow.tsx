import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ActionButton } from 'App/Components/ActionButton';
import { Dialog } from 'App/Components/Dialog';
import { Stack } from 'App/Components/Layout';
import { Row } from 'App/Components/Row';
import { ErrorNote } from 'App/Components/States';
import { Text } from 'App/Components/Text';
import { useOnline } from 'App/Hooks/useOnline';
import type { ScaleProps } from 'App/Navigation/routes';
import { useRenewDeviceKey } from 'App/Queries/scaleEdits';

import { DeviceKey } from './DeviceKey';

/** The question and the key share one dialog, since iOS drops a modal that opens while another closes. */
export function RenewKeyRow({ scale }: ScaleProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const renewal = useRenewDeviceKey(scale.id);
  const [isOpen, setIsOpen] = useState(false);

  const open = (): void => {
    renewal.reset();
    setIsOpen(true);
  };
  const close = (): void => setIsOpen(false);
  // The old key is void by now, so a stray tap must not dismiss the new one.
  const isCommitted = renewal.isPending || renewal.isSuccess;

  return (
    <>
      <Row icon="key-outline" title={t('deviceKey.renew')} disabled={!isOnline} onPress={open} />
      <Dialog
        visible={isOpen}
        title={t(renewal.data ? 'deviceKey.renew' : 'deviceKey.renewTitle')}
        onClose={() => isCommitted || close()}
      >
        <ScrollView>
          {renewal.data ? (
            <DeviceKey deviceKey={renewal.data} onDone={close} />
          ) : (
            <Stack>
              <Text>{t('deviceKey.renewMessage')}</Text>
              <ErrorNote error={renewal.error} />
              <ActionButton
                label={t('deviceKey.renewConfirm')}
                busy={renewal.isPending}
                onPress={renewal.mutate}
              />
              <ActionButton
                label={t('common.cancel')}
                kind="secondary"
                disabled={isCommitted}
                onPress={close}
              />
            </Stack>
          )}
        </ScrollView>
      </Dialog>
    </>
  );
}
