import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from 'App/Components/ActionButton';
import { Panel } from 'App/Components/Panel';
import { useScale } from 'App/Queries/scales';
import { type ScaleUploads, useUploadQueue, useUploads } from 'App/Queries/uploads';

import { UploadStatus } from './UploadStatus';

function ScaleUploadPanel({ uploads }: { uploads: ScaleUploads }): ReactElement {
  const { t } = useTranslation();
  const queue = useUploadQueue();
  const name = useScale(uploads.scaleId)?.name ?? t('bluetooth.upload.removedScale');
  const isFinished = uploads.waiting + uploads.refused === 0;

  return (
    <Panel label={t('bluetooth.upload.titleFor', { name })}>
      <UploadStatus uploads={uploads} />
      {isFinished && (
        <ActionButton
          label={t('common.done')}
          kind="secondary"
          onPress={() => queue.dismiss(uploads.scaleId)}
        />
      )}
    </Panel>
  );
}

/** What still waits on the phone after a Bluetooth session, and then what the server made of it. */
export function PendingUploads(): ReactElement[] {
  return useUploads().map((uploads) => <ScaleUploadPanel key={uploads.scaleId} uploads={uploads} />);
}
