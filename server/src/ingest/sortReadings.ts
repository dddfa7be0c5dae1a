import type { CheckedReadings, Reading, RejectedReading } from '@beehive/core/reading';

import type { WatchedScale } from '../alerts/watchedScale';
import { isoTime } from '../clock';

export interface SortedReadings {
  /** Newer than all stored, oldest first. The rules run on these. */
  fresh: Reading[];
  /** Each either fills a gap or is stored already. */
  older: Reading[];
  rejected: RejectedReading[];
  /** How many were not rejected, counting repeats. */
  validCount: number;
}

/** A scale remembers 30 days, and must not hand them to its next owner. */
function withoutEarlierOwners(checked: CheckedReadings, { ownedByOthers }: WatchedScale): CheckedReadings {
  if (ownedByOthers === null) return checked;
  const { from, to } = ownedByOthers;
  const reason = `measuredAt is not after ${isoTime(to)}, when the scale had another owner`;
  const wasRejected = new Set(checked.rejected.map(({ index }) => index));
  const rejected = [...checked.rejected];
  let index = -1;
  const accepted = checked.accepted.filter(({ at }) => {
    do index++;
    while (wasRejected.has(index));
    const isTheirs = at >= from && at <= to;
    if (isTheirs) rejected.push({ index, reason });
    return !isTheirs;
  });
  return { ...checked, accepted, rejected: rejected.sort((a, b) => a.index - b.index) };
}

/** Puts an upload's readings in time order. Of two with one time, the first sent is kept. */
export function sortReadings(checked: CheckedReadings, scale: WatchedScale): SortedReadings {
  const { accepted, rejected, stampedByServer } = withoutEarlierOwners(checked, scale);
  const latestAt = scale.latestAt ?? 0;
  // A reading with no time of its own is always a new one, even in the same millisecond as the last.
  const readings = accepted
    .map((reading) => (stampedByServer ? { ...reading, at: Math.max(reading.at, latestAt + 1) } : reading))
    .sort((a, b) => a.at - b.at)
    .filter(({ at }, index, sorted) => at !== sorted[index - 1]?.at);
  return {
    fresh: readings.filter(({ at }) => at > latestAt),
    older: readings.filter(({ at }) => at <= latestAt),
    rejected,
    validCount: accepted.length,
  };
}
