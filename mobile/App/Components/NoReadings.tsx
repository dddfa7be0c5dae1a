import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from 'App/Hooks/useFormat';

import { ActionButton } from './ActionButton';
import type { IconName } from './Icon';
import { EmptyState } from './States';

/** For a scale that has never reported. */
export function NoReadingsYet({ icon }: { icon: IconName }): ReactElement {
  const { t } = useTranslation();

  return <EmptyState icon={icon} title={t('reading.none')} hint={t('history.noReadingsHint')} />;
}

interface NoReadingsInRangeProps {
  icon: IconName;
  /** The day of the scale's latest reading. */
  latestDay: string;
  onShowLatest: () => void;
}

export function NoReadingsInRange({ icon, latestDay, onShowLatest }: NoReadingsInRangeProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <EmptyState
      icon={icon}
      title={t('history.emptyRange')}
      hint={t('history.latestReading', { day: format.day(latestDay, 'date') })}
    >
      <ActionButton label={t('history.showLatest')} kind="secondary" onPress={onShowLatest} />
    </EmptyState>
  );
}
