import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const watching = AppState.addEventListener('change', onChange);
  return () => watching.remove();
}

/** False behind a system dialog too, and when the system started the app for a background check. */
export function useIsInFront(): boolean {
  return useSyncExternalStore(subscribe, () => AppState.currentState === 'active');
}
