import type { Scale } from '@beehive/core/api/scale';
import { localDay } from '@beehive/core/localDay';

/** `old` figures are overdue on this phone. Only a list fetched after that shows that the scale is `silent`. */
export type Freshness = 'current' | 'old' | 'silent';

export function freshnessOf({ staleAt }: Pick<Scale, 'staleAt'>, now: number, fetchedAt: number): Freshness {
  const overdueAt = staleAt ? Date.parse(staleAt) : Infinity;
  if (fetchedAt >= overdueAt) return 'silent';
  return now >= overdueAt ? 'old' : 'current';
}

/** Whether midnight has passed at the scale since the server worked out its "today". */
export function isTodayOver(
  { today, utcOffsetMin }: Pick<Scale, 'today' | 'utcOffsetMin'>,
  now: number,
): boolean {
  return localDay(now, utcOffsetMin) > today;
}
