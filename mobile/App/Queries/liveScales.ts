import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import type { Scale } from '@beehive/core/api/scale';
import { SECOND_MS } from '@beehive/core/time';

import { dropForeignAlerts } from './alerts';
import { queryClient } from './client';
import { scalesQuery } from './scales';
import { useWeeksSaved } from './weeks';

const POLL_MS = 15 * SECOND_MS;

/** Drops what is known about scales that have left the list, and refetches it for those that have changed. */
function followList(before: Scale[], after: Scale[]): void {
  const ids = new Set<unknown>(after.map(({ id }) => id));
  queryClient.removeQueries({ queryKey: ['scale'], predicate: ({ queryKey }) => !ids.has(queryKey[1]) });
  dropForeignAlerts(ids);

  // react-query keeps the very same object for a scale that has not changed.
  const unchanged = new Set(before);
  const changed = new Set<unknown>(after.filter((scale) => !unchanged.has(scale)).map(({ id }) => id));
  void queryClient.invalidateQueries({
    queryKey: ['scale'],
    predicate: ({ queryKey }) => changed.has(queryKey[1]),
  });
}

/** Polls the list while the app is in front, so that new readings appear on every screen without a tap. */
export function useLiveScales(): void {
  const { data: scales } = useQuery({ ...scalesQuery, refetchInterval: POLL_MS, refetchOnMount: 'always' });
  const previous = useRef(scales);
  useWeeksSaved(scales);

  useEffect(() => {
    if (!scales) return;
    followList(previous.current ?? scales, scales);
    previous.current = scales;
  }, [scales]);
}
