import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from 'App/Components/ActionButton';
import { ConfirmDialog } from 'App/Components/Dialog';
import { Stack } from 'App/Components/Layout';
import { Notice } from 'App/Components/Notice';
import { ErrorNote } from 'App/Components/States';
import { useOnline } from 'App/Hooks/useOnline';
import { useAlarmAction } from 'App/Queries/location';

interface LockPositionProps {
  scaleId: string;
  /** The distance as text, while the scale is outside its radius. */
  awayBy: string | null;
}

export function LockPosition({ scaleId, awayBy }: LockPositionProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const lock = useAlarmAction(scaleId, 'lock-position');
  const [isAsking, setIsAsking] = useState(false);

  const lockNow = (): void => {
    setIsAsking(false);
    lock.mutate();
  };

  return (
    <Stack>
      <ErrorNote error={lock.error} />
      {lock.isSuccess && awayBy === null && (
        <Notice icon="check-circle-outline" tone="gain">
          {t('location.locked')}
        </Notice>
      )}
      {/* While the scale is away, a slip of the thumb would end a theft alarm. */}
      <ActionButton
        label={t('location.lock')}
        disabled={!isOnline}
        busy={lock.isPending}
        onPress={awayBy === null ? lockNow : () => setIsAsking(true)}
      />
      <ConfirmDialog
        visible={isAsking}
        title={t('location.lockTitle')}
        message={t('location.lockMessage', { distance: awayBy })}
        confirmLabel={t('location.lockConfirm')}
        onConfirm={lockNow}
        onCancel={() => setIsAsking(false)}
      />
    </Stack>
  );
}
