import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import type { Scale } from '@beehive/core/api/scale';
import { HiveWeight, yieldTone } from 'App/Components/Figures';
import { Icon } from 'App/Components/Icon';
import { Panel, ValueRow } from 'App/Components/Panel';
import { DeviceStatus } from 'App/Components/ScaleStatus/DeviceStatus';
import { hasEmergency, OpenAlerts } from 'App/Components/ScaleStatus/OpenAlerts';
import { type Freshness, isTodayOver } from 'App/Components/ScaleStatus/freshness';
import { Text } from 'App/Components/Text';
import { useFormat } from 'App/Hooks/useFormat';
import { color, space } from 'App/Theme';

interface NowCardProps {
  scale: Scale;
  freshness: Freshness;
  now: number;
}

const Headline = styled.View`
  align-items: center;
  padding-bottom: ${space.xs}px;
`;

const Rule = styled.View`
  height: 1px;
  margin: ${space.xs}px 0;
  opacity: 0.5;
  background-color: ${color('brand')};
`;

function YieldLine({ scale, now }: Omit<NowCardProps, 'freshness'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { todayYieldKg: kg, todayYieldDays: days } = scale;
  if (kg === null) return <Text tone="muted">{t('now.noYield')}</Text>;

  const isOver = isTodayOver(scale, now);
  const values = { yield: format.signedKg(kg), day: format.day(scale.today, 'weekdayDayMonth') };

  return (
    <Text variant="heading" align="center" tone={isOver ? 'muted' : yieldTone(kg)}>
      {isOver
        ? t('now.yieldOn', values)
        : days !== null && days > 1
          ? t('now.yieldDays', { ...values, count: days })
          : t('now.yieldToday', values)}
    </Text>
  );
}

export function NowCard({ scale, freshness, now }: NowCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { latest } = scale;
  const tare = <ValueRow name={t('reading.tare')} value={format.kg(scale.tareKg)} />;

  if (!latest) {
    return (
      <Panel>
        <Headline>
          <Icon name="beehive-outline" size={56} tone="muted" />
          <Text variant="heading">{t('reading.none')}</Text>
          <Text tone="muted" align="center">
            {t('now.emptyHint')}
          </Text>
        </Headline>
        <Rule />
        {tare}
      </Panel>
    );
  }

  const isOld = freshness !== 'current';
  const tone = isOld ? 'muted' : 'text';

  return (
    <Panel danger={hasEmergency(scale)}>
      <Headline>
        <Text variant="small" tone="muted" aria-hidden>
          {t('reading.total')}
        </Text>
        <HiveWeight kg={latest.grossKg} large old={isOld} />
        <YieldLine scale={scale} now={now} />
        <OpenAlerts scale={scale} freshness={freshness} />
      </Headline>
      <ValueRow name={t('reading.net')} value={format.kg(latest.netKg)} tone={tone} />
      {tare}
      {scale.targetKg !== null && <ValueRow name={t('now.target')} value={format.kg(scale.targetKg)} />}
      <Rule />
      <ValueRow name={t('reading.inside')} value={format.celsius(latest.tempInC)} tone={tone} />
      <ValueRow name={t('reading.outside')} value={format.celsius(latest.tempOutC)} tone={tone} />
      <ValueRow name={t('reading.humidity')} value={format.percent(latest.humidityPct)} tone={tone} />
      <Rule />
      <DeviceStatus latest={latest} freshness={freshness} now={now} />
      {/* The card is also shared as a picture, which has to say of what and when it is. */}
      <Text variant="small" tone="muted" align="center">
        {scale.name} · {format.scaleTime(latest.measuredAt, latest.utcOffsetMin)}
      </Text>
    </Panel>
  );
}
