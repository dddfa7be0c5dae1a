import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Shares, ValidDays } from '@beehive/core/api/share';
import { SECOND_MS } from '@beehive/core/time';
import { http } from 'App/Services/http';

import { queryClient } from './client';
import { refreshScales } from './scales';

const sharesKey = (scaleId: string): string[] => ['scale', scaleId, 'shares'];

function refreshShares(scaleId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: sharesKey(scaleId) });
}

export function useShares(scaleId: string): UseQueryResult<Shares> {
  return useQuery({
    queryKey: sharesKey(scaleId),
    queryFn: async ({ signal }) => (await http.get<Shares>(`/scales/${scaleId}/shares`, { signal })).data,
    refetchInterval: 15 * SECOND_MS,
    // An open code leads to where the hives stand, so none is left in the phone's storage.
    meta: { persist: false },
  });
}

export function useCreateShare(scaleId: string): UseMutationResult<unknown, Error, ValidDays> {
  return useMutation({
    mutationFn: (validDays) => http.post(`/scales/${scaleId}/shares`, { validDays }),
    onSuccess: () => refreshShares(scaleId),
  });
}

export function useRevokeShare(scaleId: string, shareId: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => http.delete(`/shares/${shareId}`),
    onSuccess: () => refreshShares(scaleId),
  });
}

export function useRedeemCode(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (code) => http.post('/shares/redeem', { code }),
    onSuccess: () => refreshScales(),
  });
}
