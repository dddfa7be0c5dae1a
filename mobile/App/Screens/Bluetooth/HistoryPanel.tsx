import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from 'App/Components/ActionButton';
import { Stack } from 'App/Components/Layout';
import { Notice } from 'App/Components/Notice';
import { Panel } from 'App/Components/Panel';
import { ProgressBar } from 'App/Components/ProgressBar';
import { NO_VALUE, useFormat } from 'App/Hooks/useFormat';
import type { HistoryState } from 'App/Services/Bluetooth/HistoryDownload';

import { Problem } from './Problem';
import { useCounted } from './useCounted';

interface HistoryPanelProps {
  history: HistoryState;
  isConnected: boolean;
  onResume: () => void;
  onCancel: () => void;
  onSaveAgain: () => void;
  /** The upload stage. */
  children: ReactNode;
}

function Ending({
  history: { status, total },
  isConnected,
  onResume,
  onCancel,
}: HistoryPanelProps): ReactElement {
  const { t } = useTranslation();

  if (status === 'running')
    return <ActionButton label={t('common.cancel')} kind="secondary" onPress={onCancel} />;
  if (status === 'whole') {
    return (
      <Notice icon="check-circle-outline" tone="text">
        {t(total ? 'bluetooth.history.whole' : 'bluetooth.history.empty')}
      </Notice>
    );
  }
  const isFault = status !== 'cancelled';
  return (
    <>
      {isConnected && isFault && <Problem>{t(`bluetooth.failures.${status}`)}</Problem>}
      <Notice icon="pause-circle-outline" tone="text">
        {t('bluetooth.history.incomplete')}
      </Notice>
      {isConnected && (
        <ActionButton label={t(isFault ? 'common.retry' : 'bluetooth.history.resume')} onPress={onResume} />
      )}
    </>
  );
}

export function HistoryPanel(props: HistoryPanelProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const counted = useCounted();
  const { status, received, total, missed, isUnsaved } = props.history;
  const progress =
    total === null
      ? NO_VALUE
      : t('bluetooth.history.progress', {
          received: format.number(received, 0),
          total: format.number(total, 0),
        });

  return (
    <Panel label={t('bluetooth.history.title')}>
      <Stack>
        <ProgressBar
          label={t('bluetooth.history.download')}
          detail={progress}
          fraction={status === 'whole' ? 1 : received / (total || 1)}
        />
        <Ending {...props} />
        {missed > 0 && <Problem>{t('bluetooth.history.missed', counted(missed))}</Problem>}
        {isUnsaved && (
          <>
            <Problem>{t('bluetooth.history.unsaved')}</Problem>
            <ActionButton label={t('common.retry')} kind="secondary" onPress={props.onSaveAgain} />
          </>
        )}
        {props.children}
      </Stack>
    </Panel>
  );
}
