import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { errorText } from 'App/Locales/errorText';
import { space } from 'App/Theme';

import { ActionButton } from './ActionButton';
import { Icon, type IconName } from './Icon';
import { Notice } from './Notice';
import { Text } from './Text';

const Centre = styled.View`
  flex-grow: 1;
  justify-content: center;
  gap: ${space.m}px;
  padding: ${space.xl}px 0;
`;

const Message = styled.View`
  align-items: center;
  gap: ${space.s}px;
`;

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Centre>
      <ActivityIndicator size="large" color={colors.hive} aria-label={t('common.loading')} />
    </Centre>
  );
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps): ReactElement {
  return (
    <Centre>
      <Message>
        <Icon name={icon} size={64} tone="hive" />
        <Text variant="heading" align="center">
          {title}
        </Text>
        {hint ? (
          <Text tone="muted" align="center">
            {hint}
          </Text>
        ) : null}
      </Message>
      {children}
    </Centre>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState icon="alert-circle-outline" title={t('common.notLoaded')} hint={errorText(error)}>
      <ActionButton label={t('common.retry')} kind="secondary" onPress={onRetry} />
    </EmptyState>
  );
}

/** Why an action failed, beside its button. Shows nothing without an error. */
export function ErrorNote({ error }: { error: unknown }): ReactElement | null {
  if (!error) return null;
  return (
    <Notice icon="alert-circle-outline" tone="danger">
      {errorText(error)}
    </Notice>
  );
}

interface QueryStateProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused'> & { refetch: () => unknown };
  children?: (data: Data) => ReactNode;
}

/** Shows the data if there is any, even from the cache, and otherwise why not: offline, failed or loading. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactNode {
  const { t } = useTranslation();

  if (query.data !== undefined) return children?.(query.data);
  if (query.isPaused) {
    return (
      <EmptyState icon="cloud-off-outline" title={t('offline.notSaved')} hint={t('offline.notSavedHint')} />
    );
  }
  if (query.error) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return <LoadingState />;
}
