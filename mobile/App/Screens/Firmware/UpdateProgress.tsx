import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FirmwareUpdate } from '@beehive/core/api/firmware';
import { Stack } from 'App/Components/Layout';
import { Notice } from 'App/Components/Notice';
import { Panel } from 'App/Components/Panel';
import { ProgressBar } from 'App/Components/ProgressBar';
import { Text } from 'App/Components/Text';
import { useFormat } from 'App/Hooks/useFormat';

interface UpdateProgressProps {
  update: FirmwareUpdate;
  currentVersion: string | null;
}

export function UpdateProgress({ update, currentVersion }: UpdateProgressProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { state, version, progressPct } = update;

  if (state === 'done') {
    return (
      <Notice icon="check-circle-outline" tone="gain">
        {t('firmware.done', { version })}
      </Notice>
    );
  }
  if (state === 'failed') {
    return (
      <Panel danger>
        <Notice icon="alert-circle-outline" tone="danger">
          {t('firmware.failed', { version })}
        </Notice>
        <Text>{t(`firmware.failure.${update.failure ?? 'scale_error'}`, { version: currentVersion })}</Text>
        {update.error ? (
          <Text variant="small" tone="muted">
            {t('firmware.scaleSaid', { words: update.error })}
          </Text>
        ) : null}
      </Panel>
    );
  }

  const bar = (label: string, percent: number | null): ReactElement => (
    <ProgressBar
      label={label}
      detail={format.percent(percent)}
      fraction={percent === null ? null : percent / 100}
    />
  );

  return (
    <Panel label={t('firmware.updating', { version })}>
      <Stack>
        {state === 'waiting' && <Text>{t('firmware.waiting')}</Text>}
        {bar(t('firmware.download'), { waiting: 0, downloading: progressPct, installing: 100 }[state])}
        {bar(t('firmware.install'), state === 'installing' ? progressPct : 0)}
        <Text variant="small" tone="muted">
          {t('firmware.canLeave')}
        </Text>
      </Stack>
    </Panel>
  );
}
