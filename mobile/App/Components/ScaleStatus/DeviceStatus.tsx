import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Measurement } from '@beehive/core/api/scale';
import { LOW_BATTERY_BELOW_PCT, WEAK_SIGNAL_BELOW_DBM } from '@beehive/core/thresholds';
import { DAY_MS, HOUR_MS } from '@beehive/core/time';
import { Icon, type IconName } from 'App/Components/Icon';
import { Inline } from 'App/Components/Layout';
import { Text } from 'App/Components/Text';
import { useFormat } from 'App/Hooks/useFormat';

import type { Freshness } from './freshness';

/** Each icon is for values from its floor up. The last step of each is the one that raises an alert. */
type Steps = readonly (readonly [floor: number, icon: IconName])[];

const BATTERY_STEPS: Steps = [
  [90, 'battery'],
  [65, 'battery-80'],
  [40, 'battery-50'],
  [LOW_BATTERY_BELOW_PCT, 'battery-30'],
  [-Infinity, 'battery-alert-variant-outline'],
];

const SIGNAL_STEPS: Steps = [
  [-75, 'signal-cellular-3'],
  [-90, 'signal-cellular-2'],
  [WEAK_SIGNAL_BELOW_DBM, 'signal-cellular-1'],
  [-Infinity, 'signal-cellular-outline'],
];

interface LevelProps {
  steps: Steps;
  value: number | null;
  unknownIcon: IconName;
  text: string;
  spoken: string;
}

function Level({ steps, value, unknownIcon, text, spoken }: LevelProps): ReactElement {
  const [floor, icon] = steps.find(([from]) => value !== null && value >= from) ?? [0, unknownIcon];
  const tone = floor === -Infinity ? 'danger' : 'muted';

  return (
    <Inline $gap="xs" role="img" aria-label={spoken}>
      <Icon name={icon} size={18} tone={tone} />
      <Text variant="small" tone={tone}>
        {text}
      </Text>
    </Inline>
  );
}

interface DeviceStatusProps {
  latest: Measurement;
  freshness: Freshness;
  now: number;
}

/** Battery, signal and the age of the reading, on one line. */
export function DeviceStatus({ latest, freshness, now }: DeviceStatusProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const battery = format.percent(latest.batteryPct);
  const signal = format.dbm(latest.signalDbm);
  const ago = format.ago(latest.measuredAt, now);
  const age = now - Date.parse(latest.measuredAt);

  const when = {
    current: () => ago,
    old: () => t('reading.old', { ago }),
    silent: () =>
      age < 2 * DAY_MS
        ? t('reading.silentHours', { count: Math.max(1, Math.floor(age / HOUR_MS)) })
        : t('reading.silentDays', { count: Math.floor(age / DAY_MS) }),
  }[freshness]();

  return (
    <Inline $spread $wrap>
      <Inline>
        <Level
          steps={BATTERY_STEPS}
          value={latest.batteryPct}
          unknownIcon="battery-unknown"
          text={battery}
          spoken={t('reading.batteryIs', { value: battery })}
        />
        <Level
          steps={SIGNAL_STEPS}
          value={latest.signalDbm}
          unknownIcon="signal-cellular-outline"
          text={signal}
          spoken={t('reading.signalIs', { value: signal })}
        />
      </Inline>
      <Text variant="small" tone={freshness === 'current' ? 'muted' : 'danger'}>
        {when}
      </Text>
    </Inline>
  );
}
