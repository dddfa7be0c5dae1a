import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AlertType } from '@beehive/core/api/alert';
import type { Scale } from '@beehive/core/api/scale';
import { textsFor } from '@beehive/core/messages/texts';
import { Icon } from 'App/Components/Icon';
import { Inline } from 'App/Components/Layout';
import { isAway, sceneOf } from 'App/Components/PinMap/scene';
import { Text } from 'App/Components/Text';
import { useLanguage } from 'App/Hooks/useLanguage';

import type { Freshness } from './freshness';

const EMERGENCIES: AlertType[] = ['sudden_loss', 'gradual_loss', 'moved'];

/** Whether the hive itself may be in trouble, which turns its card red. */
export function hasEmergency({ openAlerts }: Scale): boolean {
  return openAlerts.some(({ type }) => EMERGENCIES.includes(type));
}

/** One line for each kind of alert whose cause still holds. Silence is told by the status line, with its length. */
export function OpenAlerts({ scale, freshness }: { scale: Scale; freshness: Freshness }): ReactElement[] {
  const { t } = useTranslation();
  const titles = textsFor(useLanguage()).title;

  const types = new Set(scale.openAlerts.map(({ type }) => type));
  if (freshness === 'silent') types.delete('scale_silent');
  const lines = [...types].map((type) => titles[type]);
  // Silencing the alarm does not bring the hive back.
  const scene = sceneOf(scale);
  if (scene && isAway(scene) && !types.has('moved')) lines.push(t('location.outside'));

  return lines.map((line) => (
    <Inline key={line} $gap="xs">
      <Icon name="alert" size={18} tone="danger" />
      <Text variant="small" bold tone="danger">
        {line}
      </Text>
    </Inline>
  ));
}
