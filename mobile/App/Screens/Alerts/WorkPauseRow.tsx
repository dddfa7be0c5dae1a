import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WORK_PAUSE_HOURS } from '@beehive/core/thresholds';
import { ErrorNote } from 'App/Components/States';
import { SwitchRow } from 'App/Components/Toggle';
import { useOnline } from 'App/Hooks/useOnline';
import type { ScaleProps } from 'App/Navigation/routes';
import { useWorkPause } from 'App/Queries/alerts';

import { usePausedUntil } from './usePausedUntil';

export function WorkPauseRow({ scale }: ScaleProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const pause = useWorkPause(scale.id);
  const time = usePausedUntil(scale);

  if (scale.role !== 'owner') return null;
  return (
    <>
      <SwitchRow
        icon="beekeeper"
        title={t('workPause.title')}
        subtitle={time ? t('workPause.until', { time }) : t('workPause.hint', { hours: WORK_PAUSE_HOURS })}
        value={pause.isPending ? pause.variables : time !== null}
        disabled={!isOnline || pause.isPending}
        onChange={pause.mutate}
      />
      <ErrorNote error={pause.error} />
    </>
  );
}
