import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Firmware, hasBatteryForUpdate, isUnderWay } from '@beehive/core/api/firmware';
import { FIRMWARE_MIN_BATTERY_PCT } from '@beehive/core/thresholds';
import { ActionButton } from 'App/Components/ActionButton';
import { ConfirmDialog } from 'App/Components/Dialog';
import { Notice } from 'App/Components/Notice';
import { useFormat } from 'App/Hooks/useFormat';
import { useOnline } from 'App/Hooks/useOnline';
import type { ScaleProps } from 'App/Navigation/routes';
import { useStartUpdate } from 'App/Queries/firmware';

interface UpdateButtonProps extends ScaleProps {
  firmware: Firmware;
  version: string;
}

export function UpdateButton({ scale, firmware, version }: UpdateButtonProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useOnline();
  const start = useStartUpdate(scale.id);
  const [isAsking, setIsAsking] = useState(false);
  const { update, batteryPct } = firmware;
  const isRetry = update?.state === 'failed' && update.version === version;
  const hasBattery = hasBatteryForUpdate(batteryPct);

  const ask = (): void => {
    start.reset();
    setIsAsking(true);
  };
  const close = (): void => setIsAsking(false);

  return (
    <>
      {!isUnderWay(update) && (
        <>
          {!hasBattery && (
            <Notice icon="battery-alert-variant-outline" tone="danger">
              {t('firmware.needsBattery', { minimum: format.percent(FIRMWARE_MIN_BATTERY_PCT) })}
            </Notice>
          )}
          <ActionButton
            label={isRetry ? t('common.retry') : t('firmware.update', { version })}
            disabled={!isOnline || !hasBattery}
            onPress={ask}
          />
        </>
      )}
      <ConfirmDialog
        visible={isAsking}
        title={t('firmware.confirmTitle', { version })}
        message={t('firmware.confirmMessage', { name: scale.name })}
        confirmLabel={t('firmware.confirm')}
        busy={start.isPending}
        error={start.error}
        onConfirm={() => start.mutate(version, { onSuccess: close })}
        onCancel={close}
      />
    </>
  );
}
