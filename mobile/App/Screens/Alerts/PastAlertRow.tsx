import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alert } from '@beehive/core/api/alert';
import { HOUR_MS, MINUTE_MS } from '@beehive/core/time';
import { Row } from 'App/Components/Row';
import { useFormat } from 'App/Hooks/useFormat';

import { isLoss, KINDS } from './kinds';
import { openNotice } from './openNotice';

export const PastAlertRow = memo(function PastAlertRow({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation();
  const { title, detail, time } = useFormat().alert(alert);
  const body = alert.type === 'scale_silent' ? detail : `${detail}\n${time}`;
  const onPress = (): void => openNotice(alert);

  if (alert.resolvedAt === null || !isLoss(alert)) {
    const ending =
      alert.resolvedAt &&
      (alert.type === 'moved' || alert.type === 'scale_silent') &&
      t(`alerts.ended.${alert.type}`);
    return (
      <Row
        icon={KINDS[alert.type].icon}
        title={title}
        subtitle={ending ? `${body}\n${ending}` : body}
        onPress={onPress}
      />
    );
  }

  const tookMs = Date.parse(alert.resolvedAt) - Date.parse(alert.payload.measuredAt);
  const backAfter =
    tookMs < 2 * HOUR_MS
      ? t('alerts.backAfterMinutes', { minutes: Math.max(1, Math.round(tookMs / MINUTE_MS)) })
      : t('alerts.backAfterHours', { hours: Math.round(tookMs / HOUR_MS) });
  return (
    <Row
      icon="check-circle-outline"
      title={t('alerts.weightCameBack')}
      subtitle={`${body}\n${backAfter}`}
      onPress={onPress}
    />
  );
});
