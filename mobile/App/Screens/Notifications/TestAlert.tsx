import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { ActionButton } from 'App/Components/ActionButton';
import { Stack } from 'App/Components/Layout';
import { ErrorNote } from 'App/Components/States';
import { Text } from 'App/Components/Text';
import { useOnline } from 'App/Hooks/useOnline';
import { useTestAlert } from 'App/Queries/notifications';
import { localChannel } from 'App/Services/Push/localChannel';

const REACH = Platform.select({ ios: 'ios', android: 'android', default: 'web' } as const);

export function TestAlert(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const test = useTestAlert();

  return (
    <Stack>
      <Text variant="small" tone="muted">
        {t(`notifications.reach.${REACH}`)}
      </Text>
      <ActionButton
        label={t(isOnline ? 'notifications.sendTest' : 'notifications.showTest')}
        kind="secondary"
        icon="bell-ring-outline"
        busy={test.isPending}
        onPress={isOnline ? test.mutate : () => void localChannel.emitTestAlert()}
      />
      {test.isSuccess && isOnline && (
        <Text variant="small" aria-live="polite">
          {t('notifications.testSent')}
        </Text>
      )}
      <ErrorNote error={test.error} />
    </Stack>
  );
}
