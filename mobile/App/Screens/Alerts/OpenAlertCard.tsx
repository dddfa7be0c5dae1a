import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import type { Alert } from '@beehive/core/api/alert';
import type { Scale } from '@beehive/core/api/scale';
import { WORK_PAUSE_HOURS } from '@beehive/core/thresholds';
import { ActionButton } from 'App/Components/ActionButton';
import { Icon } from 'App/Components/Icon';
import { Fill, Inline } from 'App/Components/Layout';
import { Panel } from 'App/Components/Panel';
import { ErrorNote } from 'App/Components/States';
import { Text } from 'App/Components/Text';
import { Touchable } from 'App/Components/Touchable';
import { useFormat } from 'App/Hooks/useFormat';
import { useOnline } from 'App/Hooks/useOnline';
import { useWorkPause } from 'App/Queries/alerts';
import { space } from 'App/Theme';

import { isLoss, KINDS } from './kinds';
import { openNotice } from './openNotice';
import { usePausedUntil } from './usePausedUntil';

interface OpenAlertCardProps {
  alert: Alert;
  scale: Scale;
  now: number;
}

const Summary = styled(Touchable)`
  gap: ${space.xs}px;
`;

/** An urgent alert whose cause still holds. It is red unless the owner's hold keeps it back. */
export function OpenAlertCard({ alert, scale, now }: OpenAlertCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useOnline();
  const pause = useWorkPause(scale.id);
  const pausedUntil = usePausedUntil(scale);
  const { title, detail, time } = format.alert(alert);
  const heldUntil = alert.heldUntil && format.localTime(alert.heldUntil, scale.utcOffsetMin, 'time');
  const ago = format.ago(alert.payload.measuredAt, now);
  const latest = format.latestSince(alert, scale);

  return (
    <Panel danger={!heldUntil}>
      <Summary onPress={() => openNotice(alert)}>
        <Inline>
          <Icon
            name={heldUntil ? 'pause-circle-outline' : KINDS[alert.type].icon}
            tone={heldUntil ? 'hive' : 'danger'}
          />
          <Fill>
            <Text bold>{title}</Text>
          </Fill>
          <Icon name="chevron-right" tone="muted" />
        </Inline>
        <Text>{detail}</Text>
        {alert.type !== 'scale_silent' && (
          <Text variant="small" tone="muted">
            {t('alerts.when', { time, ago })}
          </Text>
        )}
        {latest && <Text>{latest}</Text>}
      </Summary>
      {heldUntil && <Text variant="small">{t('alerts.heldUntil', { time: heldUntil })}</Text>}
      {isLoss(alert) && pausedUntil && !heldUntil && (
        <Text variant="small">{t('workPause.until', { time: pausedUntil })}</Text>
      )}
      {isLoss(alert) && !pausedUntil && scale.role === 'owner' && (
        <ActionButton
          label={t('workPause.thatsMe', { hours: WORK_PAUSE_HOURS })}
          busy={pause.isPending}
          disabled={!isOnline}
          onPress={() => pause.mutate(true)}
        />
      )}
      <ErrorNote error={pause.error} />
    </Panel>
  );
}
