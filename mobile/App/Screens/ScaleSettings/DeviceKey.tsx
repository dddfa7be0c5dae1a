import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from 'App/Components/ActionButton';
import { Stack } from 'App/Components/Layout';
import { Panel } from 'App/Components/Panel';
import { Text } from 'App/Components/Text';
import { copyText } from 'App/Services/copyText';
import { useSession } from 'App/Services/session';

interface DeviceKeyProps {
  deviceKey: string;
  onDone: () => void;
}

/** The one time that a key is shown, with what to do with it. */
export function DeviceKey({ deviceKey, onDone }: DeviceKeyProps): ReactElement {
  const { t } = useTranslation();
  const { serverUrl } = useSession();
  const copy = useMutation({ mutationFn: copyText });

  return (
    <Stack $gap="m">
      <Text>{t('deviceKey.howTo')}</Text>
      <Panel label={t('deviceKey.title')}>
        <Text bold selectable testID="device-key">
          {deviceKey}
        </Text>
      </Panel>
      <Panel label={t('deviceKey.address')}>
        <Text selectable>{serverUrl}/ingest</Text>
      </Panel>
      <Stack>
        <ActionButton
          label={t(copy.data ? 'deviceKey.copied' : 'deviceKey.copy')}
          kind="secondary"
          icon={copy.data ? 'check' : 'content-copy'}
          onPress={() => copy.mutate(deviceKey)}
        />
        <ActionButton label={t('common.done')} onPress={onDone} />
      </Stack>
    </Stack>
  );
}
