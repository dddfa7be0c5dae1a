import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from 'App/Components/ActionButton';
import { Panel } from 'App/Components/Panel';
import { Text } from 'App/Components/Text';
import { askForPermission, usePermission } from 'App/Queries/notifications';
import { notifier } from 'App/Services/Push/notifier';

/** Says when the system would not show an alert, and how to change that. `brief` keeps to a phone that blocks them. */
export function PermissionNotice({ brief }: { brief?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const permission = usePermission();
  const { openSettings } = notifier;

  if (permission === 'blocked' && openSettings) {
    return (
      <Panel danger>
        <Text bold>{t('notifications.blocked')}</Text>
        <Text variant="small">{t('notifications.blockedHint')}</Text>
        <ActionButton label={t('notifications.openSettings')} onPress={() => void openSettings()} />
      </Panel>
    );
  }
  if (brief || (permission !== 'blocked' && permission !== 'unasked')) return null;
  return (
    <Panel>
      <Text variant="small">
        {t(permission === 'blocked' ? 'notifications.blockedInBrowser' : 'notifications.unasked')}
      </Text>
      {permission === 'unasked' && (
        <ActionButton label={t('notifications.allow')} onPress={() => void askForPermission()} />
      )}
    </Panel>
  );
}
