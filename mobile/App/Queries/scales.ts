import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Scale } from '@beehive/core/api/scale';
import { http } from 'App/Services/http';

import { queryClient } from './client';

/** Every other query about one scale has a key that starts `['scale', id]`. */
export const scalesQuery = queryOptions({
  queryKey: ['scales'],
  queryFn: async ({ signal }) => (await http.get<Scale[]>('/scales', { signal })).data,
});

export function useScales(): UseQueryResult<Scale[]> {
  return useQuery(scalesQuery);
}

/** Undefined while the list loads, and for a scale that the user doesn't have. */
export function useScale(id: string | undefined): Scale | undefined {
  return useQuery({ ...scalesQuery, select: (scales) => scales.find((scale) => scale.id === id) }).data;
}

/** After a change: fetches the list again, and with an id all that is known about that scale. */
export async function refreshScales(id?: string): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: scalesQuery.queryKey }),
    id && queryClient.invalidateQueries({ queryKey: ['scale', id] }),
  ]);
}
