import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeviceSettings } from '@beehive/core/api/ingest';
import type { ScaleVersion } from '@beehive/core/bluetooth/client';
import { toGrams, toKg } from '@beehive/core/decimal';
import type { Reading } from '@beehive/core/reading';
import { HOUR_MS } from '@beehive/core/time';
import { ActionButton } from 'App/Components/ActionButton';
import { HiveWeight } from 'App/Components/Figures';
import { Notice } from 'App/Components/Notice';
import { Panel, ValueRow } from 'App/Components/Panel';
import { Text } from 'App/Components/Text';
import { NO_VALUE, useFormat } from 'App/Hooks/useFormat';
import { useNow } from 'App/Hooks/useNow';
import type { ScaleProps } from 'App/Navigation/routes';
import type { Command, Reply } from 'App/Services/Bluetooth/ScaleSession';

import { Problem } from './Problem';

/** About a metre. */
const POSITION_DECIMALS = 5;

function Measurement({
  scale,
  reading,
  receivedAt,
}: ScaleProps & { reading: Reading; receivedAt: number }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();

  return (
    <Panel label={t('bluetooth.measurement', { when: format.ago(receivedAt, now) })}>
      <HiveWeight kg={toKg(reading.grossG)} />
      <ValueRow name={t('reading.net')} value={format.kg(toKg(reading.grossG - toGrams(scale.tareKg)))} />
      <ValueRow name={t('reading.inside')} value={format.celsius(reading.tempInC)} />
      <ValueRow name={t('reading.outside')} value={format.celsius(reading.tempOutC)} />
      <ValueRow name={t('reading.humidity')} value={format.percent(reading.humidityPct)} />
      <ValueRow name={t('reading.battery')} value={format.percent(reading.batteryPct)} />
      <ValueRow name={t('reading.signal')} value={format.dbm(reading.signalDbm)} />
    </Panel>
  );
}

function Version({ version }: { version: ScaleVersion }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Panel label={t('bluetooth.commands.version')}>
      <ValueRow name={t('bluetooth.version.firmware')} value={version.firmwareVersion} />
      <ValueRow name={t('bluetooth.version.protocol')} value={String(version.protocolVersion)} />
      <ValueRow name={t('bluetooth.version.clock')} value={format.phoneTime(version.clock, 'dateTime')} />
    </Panel>
  );
}

function Settings({ scale, settings }: ScaleProps & { settings: DeviceSettings }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { homeLat, homeLon } = settings;
  const home =
    homeLat === null || homeLon === null
      ? NO_VALUE
      : [homeLat, homeLon].map((degrees) => `${format.number(degrees, POSITION_DECIMALS)}°`).join('\n');
  const isOutdated = (Object.keys(settings) as (keyof DeviceSettings)[]).some(
    (name) => settings[name] !== scale[name],
  );

  return (
    <Panel label={t('bluetooth.settings.title')}>
      <ValueRow name={t('reading.tare')} value={format.kg(settings.tareKg)} />
      <ValueRow
        name={t('bluetooth.settings.cutoff')}
        value={format.localTime(settings.cutoffHour * HOUR_MS, 0, 'time')}
      />
      <ValueRow name={t('bluetooth.settings.radius')} value={format.metres(settings.alarmRadiusM)} />
      <ValueRow
        name={t('bluetooth.settings.period')}
        value={t('bluetooth.clock.minutes', { count: settings.checkPeriodMin })}
      />
      <ValueRow name={t('bluetooth.settings.home')} value={home} />
      {isOutdated && (
        <Notice icon="information-outline" tone="text">
          {t('bluetooth.settings.outdated')}
        </Notice>
      )}
    </Panel>
  );
}

interface ReplyPanelProps extends ScaleProps {
  reply: Reply;
  /** Absent while nothing can be asked. */
  onRetry?: (command: Command) => void;
}

export function ReplyPanel({ scale, reply, onRetry }: ReplyPanelProps): ReactElement {
  const { t } = useTranslation();

  switch (reply.kind) {
    case 'measure':
      return <Measurement scale={scale} reading={reply.reading} receivedAt={reply.receivedAt} />;
    case 'version':
      return <Version version={reply.version} />;
    case 'settings':
      return reply.settings ? (
        <Settings scale={scale} settings={reply.settings} />
      ) : (
        <Panel label={t('bluetooth.settings.title')}>
          <Text>{t('bluetooth.settings.none')}</Text>
        </Panel>
      );
    case 'failure':
      return (
        <Panel danger label={t(`bluetooth.commands.${reply.command}`)}>
          <Problem>{t(`bluetooth.failures.${reply.failure}`)}</Problem>
          <ActionButton
            label={t('common.retry')}
            kind="secondary"
            disabled={!onRetry}
            onPress={() => onRetry?.(reply.command)}
          />
        </Panel>
      );
  }
}
