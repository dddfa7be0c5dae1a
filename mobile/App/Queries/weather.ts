import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Forecast } from '@beehive/core/api/weather';
import { http } from 'App/Services/http';

export function useForecast(scaleId: string): UseQueryResult<Forecast> {
  return useQuery({
    queryKey: ['scale', scaleId, 'weather'],
    queryFn: async ({ signal }) => (await http.get<Forecast>(`/scales/${scaleId}/weather`, { signal })).data,
    // The server has already waited for its provider, and more tries would only keep the spinner up.
    retry: false,
  });
}
