import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { isUrgent } from '@beehive/core/api/prefs';
import { ActionButton } from 'App/Components/ActionButton';
import { Stack } from 'App/Components/Layout';
import { ListPage } from 'App/Components/Page';
import { SectionLabel } from 'App/Components/Panel';
import { RefreshNote } from 'App/Components/RefreshNote';
import { EmptyState, ErrorNote, QueryState } from 'App/Components/States';
import { useNow } from 'App/Hooks/useNow';
import { useOnline } from 'App/Hooks/useOnline';
import type { ScreenProps } from 'App/Navigation/routes';
import { refreshAlerts, useAlerts } from 'App/Queries/alerts';
import { useScales } from 'App/Queries/scales';
import { PermissionNotice } from 'App/Screens/Notifications/PermissionNotice';
import { space } from 'App/Theme';

import { OpenAlertCard } from './OpenAlertCard';
import { PastAlertRow } from './PastAlertRow';

const PAGE_SIZE = 100;

const Foot = styled(Stack)`
  padding-top: ${space.m}px;
`;

export function AlertsScreen({ navigation, route }: ScreenProps<'Alerts'>): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const isOnline = useOnline();
  const scaleId = route.params?.scaleId;
  const query = useAlerts(scaleId, PAGE_SIZE);
  const scales = useScales().data;

  const scaleById = new Map(scales?.map((scale) => [scale.id, scale]));
  const alerts = query.data ?? [];
  const open = alerts.flatMap((alert) => {
    const scale = scaleById.get(alert.scaleId);
    const isOpen =
      isUrgent(alert.type) && !alert.resolvedAt && scale?.openAlerts.some(({ id }) => id === alert.id);
    return scale && isOpen ? { alert, scale } : [];
  });
  const past = alerts.filter((alert) => !open.some((card) => card.alert === alert));
  const scaleName = scaleId && scaleById.get(scaleId)?.name;

  const header = (
    <Stack>
      <PermissionNotice brief />
      <RefreshNote query={query} />
      {scaleName ? <SectionLabel>{scaleName}</SectionLabel> : null}
      {open.map((card) => (
        <OpenAlertCard key={card.alert.id} {...card} now={now} />
      ))}
    </Stack>
  );

  // A saved answer of "no alerts" is outdated once a card shows one.
  const isOutdated = scales?.some(
    ({ id, openAlerts }) => openAlerts.length > 0 && (!scaleId || id === scaleId),
  );
  const empty = (
    <QueryState query={isOutdated ? { ...query, data: undefined } : query}>
      {() => (
        <EmptyState icon="bell-check-outline" title={t('alerts.empty')} hint={t('alerts.emptyHint')}>
          <ActionButton
            label={t('alerts.choose')}
            kind="secondary"
            onPress={() => navigation.navigate('Notifications')}
          />
        </EmptyState>
      )}
    </QueryState>
  );

  const older = (
    <Foot>
      <ActionButton
        label={t('alerts.older')}
        kind="secondary"
        busy={query.isFetchingNextPage}
        disabled={!isOnline}
        onPress={() => void query.fetchNextPage()}
      />
      <ErrorNote error={query.isFetchNextPageError && query.error} />
    </Foot>
  );

  return (
    <ListPage
      data={past}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <PastAlertRow alert={item} />}
      ListHeaderComponent={header}
      ListEmptyComponent={open.length === 0 ? empty : null}
      ListFooterComponent={query.hasNextPage ? older : null}
      updatedAt={query.dataUpdatedAt}
      onRefresh={refreshAlerts}
    />
  );
}
