import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { SECOND_MS } from '@beehive/core/time';

const TICK_MS = 20 * SECOND_MS;

/** The time, renewed often enough for texts that count minutes, and at once when the app wakes. */
export function useNow(): number {
  const [now, setNow] = useState(() => Date.now());

  useEffect(() => {
    const tick = (): void => setNow(Date.now());
    const timer = setInterval(tick, TICK_MS);
    const waking = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }, []);

  return now;
}
