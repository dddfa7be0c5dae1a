import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { watchConnectivity } from 'App/Services/connectivity';
import { restoreSession, useSession } from 'App/Services/session';
import { resumeSignOuts } from 'App/Services/signOut';

import { queryClient } from './client';
import { keepCacheSaved, restoreSavedCache } from './savedCache';

/** Holds the first screen back until the session and its saved answers are read, so that it opens with figures. */
export function AccountCacheProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { session, serverUrl } = useSession();
  const [isReady, setIsReady] = useState(false);
  const userId = session?.userId;

  useEffect(() => {
    // Storage that can't be read costs a sign-in or a fetch, and must not keep the app from opening.
    const open = (): void => setIsReady(true);
    restoreSession().then(restoreSavedCache).then(open, open);
    resumeSignOuts().catch(() => undefined);
  }, []);
  useEffect(() => (isReady && userId ? keepCacheSaved() : undefined), [isReady, userId]);
  useEffect(() => (serverUrl ? watchConnectivity(serverUrl) : undefined), [serverUrl]);

  return isReady ? <QueryClientProvider client={queryClient}>{children}</QueryClientProvider> : null;
}
