import type { Scale } from '@beehive/core/api/scale';
import { useFormat } from 'App/Hooks/useFormat';
import { useNow } from 'App/Hooks/useNow';

/** The time at the scale when "Working on the hives" ends, or null while loss alerts are not paused. */
export function usePausedUntil({ workPauseUntil, utcOffsetMin }: Scale): string | null {
  const format = useFormat();
  const now = useNow();
  const isPaused = workPauseUntil !== null && Date.parse(workPauseUntil) > now;
  return isPaused ? format.localTime(workPauseUntil, utcOffsetMin, 'time') : null;
}
