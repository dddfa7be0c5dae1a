import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { SECOND_MS } from '@beehive/core/time';

/** Keeps react-query told whether the server answers and whether the app is in front, until stopped. */
export function watchConnectivity(serverUrl: string): () => void {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async ({ status }) => {
      onlineManager.setOnline(status === 200);
      return status === 200;
    },
    reachabilityShortTimeout: 3 * SECOND_MS,
    // The phone's own verdict is about the internet, which says nothing about our server.
    useNativeReachability: false,
  });
  // Takes the place of react-query's own listener, which trusts the browser's word.
  onlineManager.setEventListener(() => undefined);
  // Android passes its own verdict on in spite of that setting, so only the probe may say "online".
  const stopProbing = NetInfo.addEventListener(({ isInternetReachable }) => {
    if (isInternetReachable === false) onlineManager.setOnline(false);
  });
  // Android can close the screens and open them again in one process, and nobody listened in between.
  focusManager.setFocused(AppState.currentState !== 'background');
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
