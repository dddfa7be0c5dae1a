import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Stack } from 'App/Components/Layout';
import { Notice } from 'App/Components/Notice';
import { Page } from 'App/Components/Page';
import { Panel } from 'App/Components/Panel';
import { EmptyState } from 'App/Components/States';
import { Text } from 'App/Components/Text';
import type { ScaleProps } from 'App/Navigation/routes';
import { useUploads } from 'App/Queries/uploads';
import type { ScaleRadio } from 'App/Services/Bluetooth/ScaleRadio';
import type { Command } from 'App/Services/Bluetooth/ScaleSession';
import { radio as platformRadio } from 'App/Services/Bluetooth/radio';

import { ClockNote } from './ClockNote';
import { CommandButtons } from './CommandButtons';
import { ConnectionStatus } from './ConnectionStatus';
import { HistoryChart } from './HistoryChart';
import { HistoryPanel } from './HistoryPanel';
import { ReplyPanel } from './ReplyPanel';
import { UploadStatus } from './UploadStatus';
import { useScaleSession } from './useScaleSession';

function Session({ scale, radio }: ScaleProps & { radio: ScaleRadio }): ReactElement {
  const { t } = useTranslation();
  const session = useScaleSession(radio, scale);
  const { connection, clockOffsetMs, asking, reply, history, latest } = useStore(session.store);
  const uploads = useUploads().find(({ scaleId }) => scaleId === scale.id);
  const [isDragging, setIsDragging] = useState(false);
  const isConnected = connection === 'connected';

  const ask = (command: Command): void => void session.ask(command);

  const replyPanel = reply && (
    <ReplyPanel key="reply" scale={scale} reply={reply} onRetry={isConnected && !asking ? ask : undefined} />
  );
  const historyPanel = history && (
    <Stack key="history" $gap="m">
      <HistoryPanel
        history={history}
        isConnected={isConnected}
        onResume={() => session.fetchHistory()}
        onCancel={() => session.cancelHistory()}
        onSaveAgain={() => session.saveHistory()}
      >
        {uploads && history.status !== 'running' && <UploadStatus uploads={uploads} />}
        {scale.role === 'viewer' && (
          <Notice icon="eye-outline" tone="text">
            {t('bluetooth.history.viewOnly')}
          </Notice>
        )}
      </HistoryPanel>
      <HistoryChart readings={history.chart} onDragChange={setIsDragging} />
    </Stack>
  );

  return (
    <Page scrollEnabled={!isDragging}>
      {radio.isSimulated && (
        <Text variant="small" tone="muted">
          {t('bluetooth.simulated')}
        </Text>
      )}
      <ConnectionStatus
        connection={connection}
        scaleName={scale.name}
        onConnect={() => void session.connect()}
      >
        <CommandButtons
          disabled={!isConnected}
          asking={asking}
          onAsk={ask}
          onHistory={() => session.fetchHistory()}
        />
      </ConnectionStatus>
      <ClockNote offsetMs={clockOffsetMs} />
      {/* What was asked last stands next to the buttons, where a small screen shows it. */}
      {latest === 'reply' ? [replyPanel, historyPanel] : [historyPanel, replyPanel]}
      {uploads && !history && (
        <Panel label={t('bluetooth.upload.title')}>
          <UploadStatus uploads={uploads} />
        </Panel>
      )}
    </Page>
  );
}

export function BluetoothScreen({ scale }: ScaleProps): ReactElement {
  const { t } = useTranslation();
  if (platformRadio) return <Session scale={scale} radio={platformRadio} />;

  return (
    <Page>
      <EmptyState
        icon="cellphone-wireless"
        title={t('bluetooth.needsPhone')}
        hint={t('bluetooth.needsPhoneHint')}
      />
    </Page>
  );
}
