import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';

import type { Alert } from '@beehive/core/api/alert';
import { MINUTE_MS } from '@beehive/core/time';
import { http } from 'App/Services/http';

import { queryClient } from './client';
import { refreshScales } from './scales';

const HISTORY = 'alertHistory';

const flatten = ({ pages }: InfiniteData<Alert[]>): Alert[] => pages.flat();

/** One scale's alerts, or with no id the whole account's, newest first. */
export function useAlerts(scaleId: string | undefined, pageSize: number): UseInfiniteQueryResult<Alert[]> {
  const url = scaleId ? `/scales/${scaleId}/alerts` : '/alerts';
  return useInfiniteQuery({
    queryKey: scaleId ? ['scale', scaleId, HISTORY, pageSize] : [HISTORY, pageSize],
    queryFn: async ({ pageParam: before, signal }) =>
      (await http.get<Alert[]>(url, { params: { limit: pageSize, before }, signal })).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page[pageSize - 1]?.id,
    select: flatten,
    // No push tells of an alert that is held, ends, or is switched off.
    refetchInterval: MINUTE_MS,
  });
}

/** Fetches again the scale list and every alert history. */
export async function refreshAlerts(): Promise<void> {
  await Promise.all([
    refreshScales(),
    queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey.includes(HISTORY) }),
  ]);
}

/** Forgets the account's history if it names a scale outside `scaleIds`. Its pages can't be trimmed in place. */
export function dropForeignAlerts(scaleIds: Set<unknown>): void {
  void queryClient.resetQueries({
    queryKey: [HISTORY],
    predicate: ({ state: { data } }) =>
      data !== undefined &&
      flatten(data as InfiniteData<Alert[]>).some(({ scaleId }) => !scaleIds.has(scaleId)),
  });
}

/** Starts "Working on the hives" with `true`, and ends it with `false`. */
export function useWorkPause(scaleId: string): UseMutationResult<unknown, Error, boolean> {
  return useMutation({
    mutationFn: (isWorking) =>
      http.request({ method: isWorking ? 'POST' : 'DELETE', url: `/scales/${scaleId}/work-pause` }),
    onSuccess: refreshAlerts,
  });
}
