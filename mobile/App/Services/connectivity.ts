import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { SECOND_MS } from '@beehive/core/time';

/** Keeps react-query told whether the server answers and whether the app is in front, until stopped. */
export function watchConnectivity(serverUrl: string): () => void {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
    reachabilityShortTimeout: 3 * SECOND_MS,
    // The phone's own verdict is about the internet, which says nothing about our server.
    useNativeReachability: false,
  });
  // Takes the place of react-query's own listener, which trusts the browser's word.
  onlineManager.setEventListener(() => undefined);
  const stopProbing = NetInfo.addEventListener(({ isInternetReachable }) => {
    if (isInternetReachable != null) onlineManager.setOnline(isInternetReachable);
  });
  const foreground = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') void NetInfo.refresh();
  });
  return () => {
    stopProbing();
    foreground.remove();
  };
}

/** Probes at once when a call's outcome contradicts what we believe. */
export function noteAnswer(answered: boolean): void {
  if (answered !== onlineManager.isOnline()) void NetInfo.refresh();
}
