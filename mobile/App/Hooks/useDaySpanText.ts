import { useTranslation } from 'react-i18next';

import type { DayRange } from 'App/Queries/history';

import { useFormat } from './useFormat';

/** "4 Jun – 10 Jun", with a year only where it is needed. */
export function useDaySpanText({ from, to }: DayRange, today: string): string {
  const { t } = useTranslation();
  const format = useFormat();
  const [fromYear, toYear, thisYear] = [from, to, today].map((day) => day.slice(0, 4));
  const unbroken = (day: string, hasYear: boolean): string =>
    format.day(day, hasYear ? 'date' : 'dayMonth').replaceAll(' ', '\u00a0');

  return t('history.daySpan', {
    from: unbroken(from, fromYear !== toYear),
    to: unbroken(to, fromYear !== thisYear),
  });
}
