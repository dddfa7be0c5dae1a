import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from 'App/Components/ActionButton';
import { ConfirmDialog } from 'App/Components/Dialog';
import { Stack } from 'App/Components/Layout';
import { Notice } from 'App/Components/Notice';
import { ProgressBar } from 'App/Components/ProgressBar';
import { ErrorNote } from 'App/Components/States';
import { useFormat } from 'App/Hooks/useFormat';
import { useOnline } from 'App/Hooks/useOnline';
import { type ScaleUploads, useUploadQueue } from 'App/Queries/uploads';

import { Problem } from './Problem';
import { useCounted } from './useCounted';

interface UploadStatusProps {
  uploads: ScaleUploads;
}

function Waiting({ uploads: { waiting, receipt, activity } }: UploadStatusProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const counted = useCounted();
  const queue = useUploadQueue();
  const isOnline = useOnline();
  const sent = receipt ? receipt.stored + receipt.duplicates + receipt.rejected : 0;

  if (!isOnline)
    return (
      <Notice icon="cloud-clock-outline" tone="text">
        {t('bluetooth.upload.waiting', counted(waiting))}
      </Notice>
    );
  if (activity === 'backing_off') {
    return (
      <>
        <Notice icon="cloud-alert-outline" tone="text">
          {t('bluetooth.upload.backingOff', counted(waiting))}
        </Notice>
        <ActionButton label={t('common.retry')} kind="secondary" onPress={() => void queue.send()} />
      </>
    );
  }
  return (
    <ProgressBar
      label={t('bluetooth.upload.title')}
      detail={t('bluetooth.history.progress', {
        received: format.number(sent, 0),
        total: format.number(sent + waiting, 0),
      })}
      fraction={activity === 'sending' && sent === 0 ? null : sent / (sent + waiting)}
    />
  );
}

function Refused({ uploads: { scaleId, refused } }: UploadStatusProps): ReactElement {
  const { t } = useTranslation();
  const counted = useCounted();
  const queue = useUploadQueue();
  const isOnline = useOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const discard = useMutation({ mutationFn: () => queue.discardRefused(scaleId) });

  return (
    <>
      <Problem>{t('bluetooth.upload.refused', counted(refused))}</Problem>
      <ActionButton
        label={t('common.retry')}
        kind="secondary"
        disabled={!isOnline}
        onPress={() => void queue.retryRefused()}
      />
      <ErrorNote error={discard.error} />
      <ActionButton
        label={t('bluetooth.upload.discard')}
        kind="danger"
        busy={discard.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={t('bluetooth.upload.discardTitle')}
        message={t('bluetooth.upload.discardMessage')}
        confirmLabel={t('bluetooth.upload.discard')}
        danger
        closesFirst
        onConfirm={() => {
          setIsConfirming(false);
          discard.mutate();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

export function UploadStatus({ uploads }: UploadStatusProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const counted = useCounted();
  const { waiting, refused, receipt } = uploads;

  return (
    <Stack>
      {waiting > 0 && <Waiting uploads={uploads} />}
      {receipt && waiting === 0 && (
        <Notice icon="cloud-check-outline" tone="text">
          {t('bluetooth.upload.receipt', {
            stored: format.number(receipt.stored, 0),
            duplicates: format.number(receipt.duplicates, 0),
          })}
        </Notice>
      )}
      {receipt && receipt.rejected > 0 && (
        <Problem>{t('bluetooth.upload.rejected', counted(receipt.rejected))}</Problem>
      )}
      {refused > 0 && <Refused uploads={uploads} />}
    </Stack>
  );
}
