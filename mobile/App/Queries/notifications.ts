import {
  queryOptions,
  useMutation,
  type UseMutationResult,
  useMutationState,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Pref, PrefChange } from '@beehive/core/api/prefs';
import type { Permission } from 'App/Services/Push/SystemNotifier';
import { notifier } from 'App/Services/Push/notifier';
import { http } from 'App/Services/http';

import { queryClient } from './client';

const prefsQuery = queryOptions({
  queryKey: ['prefs'],
  queryFn: async ({ signal }) => (await http.get<Pref[]>('/prefs', { signal })).data,
});

/** Changes that are still being saved show at once, and fall away if saving fails. */
export function usePrefs(): UseQueryResult<Pref[]> {
  const unsaved = useMutationState({
    filters: { mutationKey: prefsQuery.queryKey, status: 'pending' },
    select: ({ state }) => state.variables as PrefChange,
  });
  return useQuery({
    ...prefsQuery,
    select: (prefs) =>
      prefs.map((pref) => Object.assign({ ...pref }, ...unsaved.filter(({ type }) => type === pref.type))),
  });
}

export function usePrefChange(): UseMutationResult<Pref[], Error, PrefChange> {
  return useMutation({
    mutationKey: prefsQuery.queryKey,
    // One at a time, so that quick taps reach the server in their order.
    scope: { id: 'prefs' },
    mutationFn: async (change) => (await http.put<Pref[]>('/prefs', [change])).data,
    async onSuccess(prefs) {
      await queryClient.cancelQueries(prefsQuery);
      queryClient.setQueryData(prefsQuery.queryKey, prefs);
    },
  });
}

export function useTestAlert(): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => http.post('/notifications/test') });
}

/** Read again whenever the app comes to the front, as it does from the phone's settings. */
const permissionQuery = queryOptions({
  queryKey: ['notificationPermission'],
  queryFn: () => notifier.permission(),
  staleTime: 0,
  networkMode: 'always',
  meta: { persist: false },
});

export function usePermission(): Permission | undefined {
  return useQuery(permissionQuery).data;
}

export async function askForPermission(): Promise<void> {
  await notifier.ask();
  await queryClient.invalidateQueries(permissionQuery);
}
