import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmRow } from 'App/Components/ConfirmRow';
import { Text } from 'App/Components/Text';
import { useOnline } from 'App/Hooks/useOnline';
import type { ScaleProps } from 'App/Navigation/routes';
import { useRemoveScale } from 'App/Queries/scaleEdits';
import { useScales } from 'App/Queries/scales';

export function RemoveScaleRow({ scale }: ScaleProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const removal = useRemoveScale(scale.id);
  const hasAuxiliaries = useScales().data?.some(({ parentScaleId }) => parentScaleId === scale.id);

  return (
    <ConfirmRow
      icon="delete-outline"
      title={t('settings.remove')}
      disabled={!isOnline}
      action={removal}
      dialog={{
        title: t('settings.removeTitle', { name: scale.name }),
        message: t('settings.removeMessage'),
        children: hasAuxiliaries && <Text>{t('settings.removeAuxiliaries')}</Text>,
        confirmLabel: t('settings.remove'),
        danger: true,
      }}
    />
  );
}
