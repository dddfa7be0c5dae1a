import { type ReactElement, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';

import { ActionButton } from 'App/Components/ActionButton';
import { ListPage } from 'App/Components/Page';
import { freshnessOf } from 'App/Components/ScaleStatus/freshness';
import { EmptyState, ErrorNote, QueryState } from 'App/Components/States';
import { useNow } from 'App/Hooks/useNow';
import { useOnline } from 'App/Hooks/useOnline';
import type { ScreenProps } from 'App/Navigation/routes';
import { useScales } from 'App/Queries/scales';
import { PendingUploads } from 'App/Screens/Bluetooth/PendingUploads';
import { space } from 'App/Theme';

import { ScaleCard } from './ScaleCard';
import { nestScales } from './nesting';

const Actions = styled.View`
  flex-flow: row wrap;
  gap: ${space.s}px;
`;

export function ScaleListScreen({ navigation }: ScreenProps<'ScaleList'>): ReactElement {
  const { t } = useTranslation();
  const scales = useScales();
  const isOnline = useOnline();
  const now = useNow();
  // With large system text the two buttons go one under the other.
  const half = { flexGrow: 1, flexBasis: 130 * useWindowDimensions().fontScale };
  const { data, dataUpdatedAt } = scales;
  const cards = useMemo(() => nestScales(data ?? []), [data]);

  const open = useCallback((scaleId: string) => navigation.navigate('Scale', { scaleId }), [navigation]);

  return (
    <ListPage
      data={cards}
      keyExtractor={({ scale }) => scale.id}
      renderItem={({ item }) => (
        <ScaleCard
          {...item}
          freshness={freshnessOf(item.scale, now, dataUpdatedAt)}
          now={now}
          onOpen={open}
        />
      )}
      initialNumToRender={7}
      windowSize={7}
      onRefresh={scales.refetch}
      ListHeaderComponent={
        <>
          {data && isOnline && <ErrorNote error={scales.error} />}
          <PendingUploads />
        </>
      }
      ListEmptyComponent={
        <QueryState query={scales}>
          {() => (
            <EmptyState icon="beehive-outline" title={t('scaleList.empty')} hint={t('scaleList.emptyHint')} />
          )}
        </QueryState>
      }
      footer={
        <Actions>
          <ActionButton
            style={half}
            label={t('titles.addScale')}
            disabled={!isOnline}
            onPress={() => navigation.navigate('AddScale')}
          />
          <ActionButton
            style={half}
            label={t('titles.redeemCode')}
            kind="secondary"
            disabled={!isOnline}
            onPress={() => navigation.navigate('RedeemCode')}
          />
        </Actions>
      }
    />
  );
}
