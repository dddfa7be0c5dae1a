import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { styled } from 'styled-components/native';

import type { Scale } from '@beehive/core/api/scale';
import { HiveWeight, SignedYield } from 'App/Components/Figures';
import { Icon } from 'App/Components/Icon';
import { Inline } from 'App/Components/Layout';
import { panelFrame } from 'App/Components/Panel';
import { DeviceStatus } from 'App/Components/ScaleStatus/DeviceStatus';
import { hasEmergency, OpenAlerts } from 'App/Components/ScaleStatus/OpenAlerts';
import { type Freshness, isTodayOver } from 'App/Components/ScaleStatus/freshness';
import { Text } from 'App/Components/Text';
import { Touchable } from 'App/Components/Touchable';
import { useFormat } from 'App/Hooks/useFormat';
import { color, space } from 'App/Theme';

import type { ListedScale } from './nesting';

interface ScaleCardProps extends ListedScale {
  freshness: Freshness;
  now: number;
  onOpen: (scaleId: string) => void;
}

const Card = styled(Touchable)<{ $danger: boolean; $indented: boolean }>`
  ${panelFrame}
  margin-bottom: ${space.s}px;
  margin-left: ${({ $indented }) => ($indented ? space.l : 0)}px;
`;

const Badge = styled.View`
  padding: 0 ${space.s}px;
  border-width: 1px;
  border-radius: ${space.m}px;
  border-color: ${color('muted')};
`;

/** Today's yield, with a note where it is from another day or covers several. */
function CardYield({ scale, now }: { scale: Scale; now: number }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { todayYieldKg: kg, todayYieldDays: days } = scale;
  if (kg === null)
    return <SignedYield kg={null} variant="heading" role="img" aria-label={t('scaleList.noYield')} />;

  const isOver = isTodayOver(scale, now);
  const note = isOver
    ? format.day(scale.today, 'weekdayDayMonth')
    : days !== null && days > 1 && t('scaleList.yieldDays', { count: days });

  return (
    <View>
      <SignedYield kg={kg} variant="heading" align="right" {...(isOver && { tone: 'muted' })} />
      {note && (
        <Text variant="small" tone="muted" align="right">
          {note}
        </Text>
      )}
    </View>
  );
}

export const ScaleCard = memo(function ScaleCard({
  scale,
  isAuxiliary,
  freshness,
  now,
  onOpen,
}: ScaleCardProps) {
  const { t } = useTranslation();
  const { latest } = scale;

  return (
    <Card
      $danger={hasEmergency(scale)}
      $indented={isAuxiliary}
      accessibilityHint={isAuxiliary ? t('scaleList.auxiliary') : undefined}
      onPress={() => onOpen(scale.id)}
    >
      <Inline $spread>
        <Text bold numberOfLines={2}>
          {scale.name}
        </Text>
        {scale.role === 'viewer' ? (
          <Badge>
            <Text variant="small" tone="muted">
              {t('scaleList.shared')}
            </Text>
          </Badge>
        ) : (
          <Icon name="chevron-right" size={22} tone="muted" />
        )}
      </Inline>
      {latest ? (
        <>
          <Inline $spread $wrap>
            <HiveWeight kg={latest.grossKg} old={freshness !== 'current'} />
            <CardYield scale={scale} now={now} />
          </Inline>
          <DeviceStatus latest={latest} freshness={freshness} now={now} />
        </>
      ) : (
        <Inline>
          <Icon name="beehive-outline" size={36} tone="muted" />
          <Text tone="muted">{t('reading.none')}</Text>
        </Inline>
      )}
      <OpenAlerts scale={scale} freshness={freshness} />
    </Card>
  );
});
