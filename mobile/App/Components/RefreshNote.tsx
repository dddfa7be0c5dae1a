import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SECOND_MS } from '@beehive/core/time';
import { useFormat } from 'App/Hooks/useFormat';
import { useHasLasted } from 'App/Hooks/useHasLasted';
import { useOnline } from 'App/Hooks/useOnline';

import { Notice } from './Notice';

/** A quicker refresh passes unannounced, so that the page does not jump. */
const SLOW_AFTER_MS = 1.5 * SECOND_MS;

/** Says how old the figures are when their refresh is slow or has failed. Offline, the page's strip says it. */
export function RefreshNote({ query }: { query: UseQueryResult }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useOnline();
  const isSlow = useHasLasted(query.isRefetching, SLOW_AFTER_MS);
  if (!isOnline || !(isSlow || query.isRefetchError)) return null;

  const time = format.phoneTime(query.dataUpdatedAt, 'dateTime');

  return query.isRefetchError ? (
    <Notice icon="alert-circle-outline" tone="danger">
      {t('history.notRefreshed', { time })}
    </Notice>
  ) : (
    <Notice icon="timer-sand" tone="text">
      {t('history.refreshing', { time })}
    </Notice>
  );
}
