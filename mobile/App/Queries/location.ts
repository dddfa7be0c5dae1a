import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';

import type { MapSettings } from '@beehive/core/api/weather';
import { HOUR_MS } from '@beehive/core/time';
import { http } from 'App/Services/http';

import { refreshScales } from './scales';

export function useMapboxToken(): string | null {
  const { data } = useQuery({
    queryKey: ['map'],
    queryFn: async () => (await http.get<MapSettings>('/map')).data,
    staleTime: HOUR_MS,
  });
  return data?.mapboxToken ?? null;
}

export function useAlarmAction(
  scaleId: string,
  action: 'lock-position' | 'silence-alarm',
): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => http.post(`/scales/${scaleId}/${action}`, {}),
    onSuccess: () => refreshScales(),
  });
}
