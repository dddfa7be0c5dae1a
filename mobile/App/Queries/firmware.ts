import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { type Firmware, isUnderWay } from '@beehive/core/api/firmware';
import { SECOND_MS } from '@beehive/core/time';
import { http } from 'App/Services/http';

import { queryClient } from './client';
import { refreshScales } from './scales';

const PROGRESS_POLL_MS = 3 * SECOND_MS;

const firmwareKey = (scaleId: string): string[] => ['scale', scaleId, 'firmware'];

export function useFirmware(scaleId: string): UseQueryResult<Firmware> {
  const query = useQuery({
    queryKey: firmwareKey(scaleId),
    queryFn: async ({ signal }) => (await http.get<Firmware>(`/scales/${scaleId}/firmware`, { signal })).data,
    refetchInterval: ({ state }) =>
      state.data !== undefined && isUnderWay(state.data.update) && PROGRESS_POLL_MS,
  });
  // Settings shows the version too, from the list.
  const isInstalled = query.data?.update?.state === 'done';
  useEffect(() => void (isInstalled && refreshScales()), [isInstalled]);
  return query;
}

export function useStartUpdate(scaleId: string): UseMutationResult<Firmware, Error, string> {
  const queryKey = firmwareKey(scaleId);
  return useMutation({
    mutationFn: async (version) =>
      (await http.post<Firmware>(`/scales/${scaleId}/firmware`, { version })).data,
    onSuccess: (firmware) => queryClient.setQueryData(queryKey, firmware),
    // Also after a failure, since an update whose answer was lost may still have started.
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  });
}
