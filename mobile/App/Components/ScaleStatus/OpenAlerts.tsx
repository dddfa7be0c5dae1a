import type { ReactElement } from 'react';

import type { AlertType } from '@beehive/core/api/alert';
import type { Scale } from '@beehive/core/api/scale';
import { textsFor } from '@beehive/core/messages/texts';
import { Icon } from 'App/Components/Icon';
import { Inline } from 'App/Components/Layout';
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
  const titles = textsFor(useLanguage()).title;

  const types = new Set(scale.openAlerts.map(({ type }) => type));
  if (freshness === 'silent') types.delete('scale_silent');

  return [...types].map((type) => {
    const isGoodNews = type === 'target_reached';
    const tone = isGoodNews ? 'gain' : 'danger';
    return (
      <Inline key={type} $gap="xs">
        <Icon name={isGoodNews ? 'flag-checkered' : 'alert'} size={18} tone={tone} />
        <Text variant="small" bold tone={tone}>
          {titles[type]}
        </Text>
      </Inline>
    );
  });
}
