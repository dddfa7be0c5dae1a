import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect } from 'react';

import { watchConnectivity } from 'App/Services/connectivity';
import { onSignOut, restoreSession, useSession } from 'App/Services/session';

import { queryClient } from './client';

onSignOut(() => queryClient.clear());

export function AccountCacheProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { isRestored, serverUrl } = useSession();

  useEffect(() => void restoreSession(), []);
  useEffect(() => watchConnectivity(serverUrl), [serverUrl]);

  return isRestored ? <QueryClientProvider client={queryClient}>{children}</QueryClientProvider> : null;
}
