import { QueryClient } from '@tanstack/react-query';

import { SECOND_MS } from '@beehive/core/time';
import { ApiError } from 'App/Services/ApiError';

function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status >= 400 && error.status < 500;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 10 * SECOND_MS,
      // An answer that is collected would also leave the saved cache, and be missing offline.
      gcTime: Infinity,
      retry: (failures, error) => failures < 2 && !isRefusal(error),
    },
    // An edit fails where the user sees it, rather than waiting to be sent at some later time.
    mutations: { networkMode: 'always' },
  },
});
