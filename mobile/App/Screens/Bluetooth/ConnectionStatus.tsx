import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, AppState } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { Failure } from '@beehive/core/bluetooth/failure';
import { ActionButton } from 'App/Components/ActionButton';
import { Icon } from 'App/Components/Icon';
import { Inline, Stack } from 'App/Components/Layout';
import { Text } from 'App/Components/Text';
import type { Connection } from 'App/Services/Bluetooth/ScaleSession';
import { settingsLinkFor } from 'App/Services/Bluetooth/phoneSettings';

import { Problem } from './Problem';

interface ObstacleProps {
  failure: Failure;
  onConnect: () => void;
}

function Obstacle({ failure, onConnect }: ObstacleProps): ReactElement {
  const { t } = useTranslation();
  const openSettings = settingsLinkFor(failure);
  const wentToSettings = useRef(false);

  // Android's permission dialog also takes the app out of the front, so not every return may ask again.
  useEffect(() => {
    const watch = AppState.addEventListener('change', (state) => {
      if (state === 'active' && wentToSettings.current) onConnect();
    });
    return () => watch.remove();
  }, [onConnect]);

  const goToSettings = (): void => {
    wentToSettings.current = true;
    void openSettings?.();
  };

  return (
    <>
      <Problem>{t(`bluetooth.failures.${failure}`)}</Problem>
      {openSettings && <ActionButton label={t('bluetooth.connection.openSettings')} onPress={goToSettings} />}
      {failure !== 'unsupported' && (
        <ActionButton
          label={t('bluetooth.connection.connect')}
          kind={openSettings ? 'secondary' : 'primary'}
          onPress={onConnect}
        />
      )}
    </>
  );
}

interface ConnectionStatusProps {
  connection: Connection;
  scaleName: string;
  onConnect: () => void;
  /** The buttons. Hints go under them, so that they don't move from under a waiting thumb. */
  children: ReactNode;
}

export function ConnectionStatus({
  connection,
  scaleName,
  onConnect,
  children,
}: ConnectionStatusProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isTrying = connection === 'searching' || connection === 'connecting';
  const isConnected = connection === 'connected';

  return (
    <Stack $gap="m">
      <Inline $spread $wrap $gap="m">
        <Inline accessible role="status" aria-live="polite">
          {isTrying ? (
            <ActivityIndicator color={colors.hive} aria-hidden />
          ) : (
            <Icon
              name={isConnected ? 'bluetooth-connect' : 'bluetooth-off'}
              size={22}
              tone={isConnected ? 'gain' : 'muted'}
            />
          )}
          <Text bold>
            {t(`bluetooth.connection.${isTrying || isConnected ? connection : 'notConnected'}`)}
          </Text>
        </Inline>
        <Text variant="small" tone="muted">
          {scaleName}
        </Text>
      </Inline>
      {!isTrying && !isConnected && <Obstacle failure={connection} onConnect={onConnect} />}
      {children}
      {isTrying && <Text tone="muted">{t(`bluetooth.connection.${connection}Hint`)}</Text>}
    </Stack>
  );
}
