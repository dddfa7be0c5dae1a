import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { NewScale, Scale, ScaleChange, ScaleWithKey } from '@beehive/core/api/scale';
import { http } from 'App/Services/http';

import { queryClient } from './client';
import { refreshScales, scalesQuery } from './scales';

/** Shows a change at once. A poll that left before it would bring the old list back, so that is cancelled. */
async function changeList(change: (scales: Scale[]) => Scale[]): Promise<void> {
  await queryClient.cancelQueries(scalesQuery);
  queryClient.setQueryData(scalesQuery.queryKey, (scales) => scales && change(scales));
}

// Also after a failure, since a change whose answer was lost may still have been made.
const onSettled = (): void => void refreshScales();

export function useAddScale(): UseMutationResult<ScaleWithKey, Error, NewScale> {
  return useMutation({
    mutationFn: async (scale) => (await http.post<ScaleWithKey>('/scales', scale)).data,
    // The list is saved on the phone, and the key must not be.
    onSuccess: ({ deviceKey, ...added }) =>
      changeList((scales) => [...scales.filter(({ id }) => id !== added.id), added]),
    onSettled,
  });
}

export function useChangeScale(id: string): UseMutationResult<Scale, Error, ScaleChange> {
  return useMutation({
    mutationFn: async (change) => (await http.patch<Scale>(`/scales/${id}`, change)).data,
    onSuccess: (changed) =>
      changeList((scales) => scales.map((scale) => (scale.id === id ? changed : scale))),
    onSettled,
  });
}

export function useRemoveScale(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => http.delete(`/scales/${id}`),
    onSuccess: () => changeList((scales) => scales.filter((scale) => scale.id !== id)),
    onSettled,
  });
}

export function useRenewDeviceKey(id: string): UseMutationResult<string, Error, void> {
  return useMutation({
    mutationFn: async () =>
      (await http.post<{ deviceKey: string }>(`/scales/${id}/device-key`, {})).data.deviceKey,
  });
}

export function useTimeZones(): UseQueryResult<string[]> {
  return useQuery({
    queryKey: ['timeZones'],
    queryFn: async () => (await http.get<string[]>('/time-zones')).data,
    staleTime: Infinity,
    meta: { persist: false },
  });
}
