import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isUrgent } from '@beehive/core/api/prefs';
import { textsFor } from '@beehive/core/messages/texts';
import { Row } from 'App/Components/Row';
import { useFormat } from 'App/Hooks/useFormat';
import { useNow } from 'App/Hooks/useNow';
import { currentLanguage } from 'App/Locales';
import type { ScaleProps } from 'App/Navigation/routes';
import { useAlerts } from 'App/Queries/alerts';

export function AlertsRow({ scale }: ScaleProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const now = useNow();
  const alerts = useAlerts(scale.id, 1).data;
  const urgent = scale.openAlerts.find(({ type }) => isUrgent(type));
  const newest = alerts?.[0];
  const named = urgent ?? (newest && { type: newest.type, measuredAt: newest.payload.measuredAt });
  const summary =
    named &&
    t('alerts.summary', {
      title: textsFor(currentLanguage()).title[named.type],
      ago: format.ago(named.measuredAt, now),
    });

  return (
    <Row
      icon={urgent ? 'bell-alert' : 'bell-outline'}
      tone={urgent && 'danger'}
      title={t('titles.alerts')}
      subtitle={summary ?? (alerts && t('alerts.noneYet'))}
      onPress={() => navigation.navigate('Alerts', { scaleId: scale.id })}
    />
  );
}
