import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { ActionButton } from 'App/Components/ActionButton';
import { Stack } from 'App/Components/Layout';
import { Panel } from 'App/Components/Panel';
import { useScales } from 'App/Queries/scales';
import { type ScaleUploads, useUploadQueue, useUploads } from 'App/Queries/uploads';
import { space } from 'App/Theme';

import { UploadStatus } from './UploadStatus';

const Panels = styled(Stack)`
  margin-bottom: ${space.m}px;
`;

function ScaleUploadPanel({ uploads }: { uploads: ScaleUploads }): ReactElement {
  const { t } = useTranslation();
  const scales = useScales().data;
  const name = scales?.find(({ id }) => id === uploads.scaleId)?.name ?? t('bluetooth.upload.removedScale');

  // Right after signing in there is no list yet to say whether the scale was removed.
  return (
    <Panel label={scales ? t('bluetooth.upload.titleFor', { name }) : t('bluetooth.upload.title')}>
      <UploadStatus uploads={uploads} />
    </Panel>
  );
}

/** What still waits on the phone after a Bluetooth session, and then what the server made of it. */
export function PendingUploads(): ReactElement | null {
  const { t } = useTranslation();
  const queue = useUploadQueue();
  const all = useUploads();
  if (all.length === 0) return null;

  const finished = all.filter(({ waiting, refused }) => waiting + refused === 0);
  const dismissFinished = (): void => finished.forEach(({ scaleId }) => queue.dismiss(scaleId));

  // Finished uploads come last, so one button under them clears a whole apiary's.
  return (
    <Panels>
      {all.map((uploads) => (
        <ScaleUploadPanel key={uploads.scaleId} uploads={uploads} />
      ))}
      {finished.length > 0 && (
        <ActionButton label={t('common.done')} kind="secondary" onPress={dismissFinished} />
      )}
    </Panels>
  );
}
