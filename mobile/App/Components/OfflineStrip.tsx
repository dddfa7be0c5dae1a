import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { useFormat } from 'App/Hooks/useFormat';
import { useNow } from 'App/Hooks/useNow';
import { useOnline } from 'App/Hooks/useOnline';
import { queryClient } from 'App/Queries/client';
import { scalesQuery } from 'App/Queries/scales';
import { color, space } from 'App/Theme';

import { Icon } from './Icon';
import { Text } from './Text';

const Strip = styled.View`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${space.s}px;
  padding: ${space.s}px ${space.m}px;
  background-color: ${color('shade')};
`;

export function OfflineStrip({ updatedAt }: { updatedAt?: number }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const isOnline = useOnline();
  if (isOnline) return null;

  const stamp = updatedAt ?? queryClient.getQueryState(scalesQuery.queryKey)?.dataUpdatedAt ?? 0;
  const isToday = format.phoneTime(stamp, 'date') === format.phoneTime(now, 'date');

  return (
    <Strip role="status" aria-live="polite" accessible>
      <Icon name="cloud-off-outline" size={18} />
      <Text variant="small">
        {stamp
          ? t('offline.since', { time: format.phoneTime(stamp, isToday ? 'time' : 'dateTime') })
          : t('offline.plain')}
      </Text>
    </Strip>
  );
}
