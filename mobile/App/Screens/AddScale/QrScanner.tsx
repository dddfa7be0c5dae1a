import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Linking, StyleSheet } from 'react-native';
import { Camera, type CameraDevice, useCameraDevice, useCameraPermission } from 'react-native-vision-camera';
import { styled } from 'styled-components/native';

import { imeiInLabel } from '@beehive/core/qrLabel';
import { ActionButton } from 'App/Components/ActionButton';
import { Stack } from 'App/Components/Layout';
import { Notice } from 'App/Components/Notice';
import { Text } from 'App/Components/Text';
import { useCodeOutput } from 'App/Services/useCodeOutput';
import { useIsInFront } from 'App/Services/useIsInFront';
import { color, sizes } from 'App/Theme';

interface QrScannerProps {
  onImei: (imei: string) => void;
}

interface ViewfinderProps extends QrScannerProps {
  device: CameraDevice;
  onFailure: () => void;
}

const Window = styled.View`
  height: 240px;
  overflow: hidden;
  border-radius: ${sizes.radius}px;
  background-color: ${color('shade')};
`;

function Viewfinder({ device, onImei, onFailure }: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  // The library leaves the camera running behind another screen or app.
  const isOnTop = useIsFocused();
  const isInFront = useIsInFront();
  const [sawOtherCode, setSawOtherCode] = useState(false);
  const output = useCodeOutput((texts) => {
    const [imei, another] = new Set(texts.map(imeiInLabel).filter((found) => found !== null));
    // With two scales' stickers in view, scanning goes on until only one is.
    if (imei && !another) onImei(imei);
    else if (!imei && texts.length > 0) setSawOtherCode(true);
  }, onFailure);

  return (
    <>
      <Window>
        <Camera
          style={StyleSheet.absoluteFill}
          isActive={isOnTop && isInFront}
          device={device}
          outputs={[output]}
          onError={onFailure}
        />
      </Window>
      {sawOtherCode ? (
        <Notice icon="alert-circle-outline" tone="danger">
          {t('qr.noImei')}
        </Notice>
      ) : (
        <Text tone="muted">{t('qr.aim')}</Text>
      )}
    </>
  );
}

/** Stands above the IMEI field, which is what is left whenever the camera cannot be used. */
export function QrScanner({ onImei }: QrScannerProps): ReactElement {
  const { t } = useTranslation();
  const { hasPermission, requestPermission } = useCameraPermission();
  const device = useCameraDevice('back');
  const [state, setState] = useState<'idle' | 'scanning' | 'denied' | 'failed'>('idle');

  const fail = useCallback(() => setState('failed'), []);
  const start = async (): Promise<void> => {
    Keyboard.dismiss();
    if (!device) return fail();
    setState(hasPermission || (await requestPermission()) ? 'scanning' : 'denied');
  };
  const finish = (imei: string): void => {
    setState('idle');
    onImei(imei);
  };

  if (state === 'scanning' && device) {
    return (
      <Stack>
        <Viewfinder device={device} onImei={finish} onFailure={fail} />
        <ActionButton label={t('qr.stop')} kind="secondary" onPress={() => setState('idle')} />
      </Stack>
    );
  }

  const isDenied = state === 'denied' && !hasPermission;

  return (
    <Stack>
      <ActionButton
        label={t('qr.scan')}
        kind="secondary"
        icon="qrcode-scan"
        onPress={() => void start().catch(fail)}
      />
      {(isDenied || state === 'failed') && (
        <Notice icon="camera-off-outline" tone="muted">
          {t(isDenied ? 'qr.denied' : 'qr.noCamera')}
        </Notice>
      )}
      {isDenied && (
        <ActionButton label={t('qr.openSettings')} kind="plain" onPress={() => void Linking.openSettings()} />
      )}
    </Stack>
  );
}
