import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from 'App/Hooks/useFormat';
import { useOnline } from 'App/Hooks/useOnline';

import { Notice } from './Notice';

/** Says how old the figures are when the server answered with an error. Offline, the page's strip says it. */
export function RefreshFailure({ query }: { query: UseQueryResult }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useOnline();
  if (!query.isRefetchError || !isOnline) return null;

  return (
    <Notice icon="alert-circle-outline" tone="danger">
      {t('history.notRefreshed', { time: format.phoneTime(query.dataUpdatedAt, 'dateTime') })}
    </Notice>
  );
}
