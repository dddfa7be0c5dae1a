import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Firmware } from '@beehive/core/api/firmware';
import { ActionButton } from 'App/Components/ActionButton';
import { Stack } from 'App/Components/Layout';
import { Page } from 'App/Components/Page';
import { Panel, SectionLabel, ValueRow } from 'App/Components/Panel';
import { ErrorNote, QueryState } from 'App/Components/States';
import { Text } from 'App/Components/Text';
import { NO_VALUE, useFormat } from 'App/Hooks/useFormat';
import { useOnline } from 'App/Hooks/useOnline';
import type { ScaleProps } from 'App/Navigation/routes';
import { useFirmware } from 'App/Queries/firmware';

import { UpdateButton } from './UpdateButton';
import { UpdateProgress } from './UpdateProgress';

export function ScaleFirmwareScreen({ scale }: ScaleProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useOnline();
  const query = useFirmware(scale.id);

  const showFirmware = (firmware: Firmware): ReactNode => {
    const { currentVersion, availableVersion: version, notes, batteryPct, update } = firmware;
    // A finished update is old news once there is a newer release.
    const shownUpdate = update?.state === 'done' && version ? null : update;
    return (
      <>
        <Panel label={scale.name}>
          <ValueRow name={t('firmware.current')} value={currentVersion ?? NO_VALUE} />
          <ValueRow name={t('firmware.available')} value={version ?? NO_VALUE} />
          <ValueRow name={t('reading.battery')} value={format.percent(batteryPct)} />
        </Panel>
        {shownUpdate && <UpdateProgress update={shownUpdate} currentVersion={currentVersion} />}
        {notes ? (
          <Stack $gap="xs">
            <SectionLabel>{t('firmware.notes', { version })}</SectionLabel>
            <Text>{notes}</Text>
          </Stack>
        ) : null}
        <ErrorNote error={query.error} />
        {version ? (
          scale.role === 'owner' && <UpdateButton scale={scale} firmware={firmware} version={version} />
        ) : (
          <>
            <Text>{t(currentVersion ? 'firmware.upToDate' : 'firmware.unknown')}</Text>
            <ActionButton
              label={t('firmware.check')}
              kind="secondary"
              disabled={!isOnline}
              busy={query.isFetching}
              onPress={() => void query.refetch()}
            />
          </>
        )}
      </>
    );
  };

  return (
    <Page onRefresh={query.refetch} updatedAt={query.dataUpdatedAt}>
      <QueryState query={query}>{showFirmware}</QueryState>
    </Page>
  );
}
