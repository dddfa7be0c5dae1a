import { type NavigationAction, useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { ConfirmDialog } from './Dialog';

/** Asks before the screen, or the portal's page, is left with changes that are not saved. */
export function UnsavedGuard({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    // A form on another tab comes to the front, where its dialog can show.
    if (!navigation.isFocused()) navigation.navigate(route.name as never);
    setLeaving(data.action);
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !hasChanges) return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [hasChanges]);

  const discard = (): void => {
    setLeaving(null);
    if (leaving) navigation.dispatch(leaving);
  };

  return (
    <ConfirmDialog
      visible={leaving !== null}
      title={t('unsaved.title')}
      message={t('unsaved.message')}
      confirmLabel={t('unsaved.discard')}
      cancelLabel={t('unsaved.keep')}
      danger
      closesFirst
      onConfirm={discard}
      onCancel={() => setLeaving(null)}
    />
  );
}
