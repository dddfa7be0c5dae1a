import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Scale } from '@beehive/core/api/scale';
import type { DayYield } from '@beehive/core/api/yield';
import { SECOND_MS } from '@beehive/core/time';
import { http } from 'App/Services/http';

import { queryClient } from './client';

/** Further down a long list, a scale's week is saved when the scale is opened. */
const WEEKS_SAVED_UNASKED = 20;
/** On a weak signal, what the user is looking at goes first. */
const SAVE_AFTER_MS = 2 * SECOND_MS;

// The key names "this week" rather than its dates, so that the saved copy is found on a later day.
function weekQuery(scaleId: string, lastDay: string | null): UseQueryOptions<DayYield[]> {
  return {
    queryKey: ['scale', scaleId, 'week', lastDay],
    queryFn: async ({ signal }) =>
      (await http.get<DayYield[]>(`/scales/${scaleId}/yield`, { params: { to: lastDay }, signal })).data,
  };
}

/** The seven days up to `lastDay`, or up to today. */
export function useWeek(scaleId: string, lastDay: string | null): UseQueryResult<DayYield[]> {
  return useQuery({ ...weekQuery(scaleId, lastDay), subscribed: useIsFocused() });
}

/** Fetches this week for offline use, unless the saved one agrees with the scale's card. */
export async function saveWeek({ id, latest, today, todayYieldKg }: Scale): Promise<void> {
  const query = weekQuery(id, null);
  const saved = queryClient.getQueryData<DayYield[]>(query.queryKey)?.at(-1);
  const agrees = saved?.day === today && saved.yieldKg === todayYieldKg;
  if (latest && !agrees) await queryClient.prefetchQuery({ ...query, staleTime: 0 });
}

/** Saves the weeks of the list's first scales, one at a time. */
export function useWeeksSaved(scales: Scale[] | undefined): void {
  useEffect(() => {
    let isCurrent = true;
    const saveAll = async (): Promise<void> => {
      for (const scale of scales?.slice(0, WEEKS_SAVED_UNASKED) ?? []) if (isCurrent) await saveWeek(scale);
    };
    const timer = setTimeout(() => void saveAll(), SAVE_AFTER_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [scales]);
}
