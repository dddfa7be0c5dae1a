import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import { onSignOut, useSession } from 'App/Services/session';

import { queryClient } from './client';
import { scalesQuery } from './scales';

/** Raise it when the shape of a cached answer changes. The cache is then dropped and fetched anew. */
const CACHE_VERSION = 1;
/** Android reads no row over 2 MB. */
export const MAX_CACHE_CHARS = 1_800_000;

type SavedQuery = PersistedClient['clientState']['queries'][number];

function currentOwner(): string {
  return `${CACHE_VERSION}:${useSession.getState().session?.userId}`;
}

function importance({ queryKey, state }: SavedQuery): number {
  return queryKey[0] === scalesQuery.queryKey[0] ? Infinity : state.dataUpdatedAt;
}

/** Keeps the scale list, and then the newest answers that fit. */
export function serializeWithinLimit(client: PersistedClient): string {
  let room = MAX_CACHE_CHARS;
  const queries = [...client.clientState.queries]
    .sort((a, b) => importance(b) - importance(a))
    // A failed refresh is not worth remembering, but the answer before it is.
    .map((query) => ({ ...query, state: { ...query.state, status: 'success', error: null } }))
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({
  storage: createAsyncStorage('saved-cache'),
  // Writes are throttled, so one can come due after its account has signed out.
  serialize: (client) => (client.buster === currentOwner() ? serializeWithinLimit(client) : ''),
});

onSignOut(async () => {
  queryClient.clear();
  await persister.removeClient();
});

/** Loads what the signed-in account saved, and deletes what any other did. */
export async function restoreSavedCache(): Promise<void> {
  await persistQueryClientRestore({ queryClient, persister, buster: currentOwner(), maxAge: Infinity });
}

/** Saves the signed-in account's answers as they arrive, until stopped. */
export function keepCacheSaved(): () => void {
  return persistQueryClientSubscribe({
    queryClient,
    persister,
    buster: currentOwner(),
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.persist !== false,
    },
  });
}
