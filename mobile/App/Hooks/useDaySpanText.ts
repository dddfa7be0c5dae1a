import { useTranslation } from 'react-i18next';

import type { DayRange } from 'App/Queries/history';

import { useFormat } from './useFormat';

/** "4 Jun – 10 Jun", with a year only where it is needed. */
export function useDaySpanText({ from, to }: DayRange, today: string): string {
  const { t } = useTranslation();
  const format = useFormat();
  const [fromYear, toYear, thisYear] = [from, to, today].map((day) => day.slice(0, 4));

  return t('history.daySpan', {
    from: format.day(from, fromYear === toYear ? 'dayMonth' : 'date'),
    to: format.day(to, fromYear === thisYear ? 'dayMonth' : 'date'),
  });
}
