import type { Reading } from '@beehive/core/reading';
import { WEAK_SIGNAL_BELOW_DBM } from '@beehive/core/thresholds';
import { DAY_MS } from '@beehive/core/time';

import { isoTime } from '../../clock';
import { isOpen, type Verdict, type WatchedScale } from '../watchedScale';

const RECOVERED_DBM = -95;

export function weakSignal({ memory }: WatchedScale, { at, signalDbm }: Reading): Verdict<'weak_signal'> {
  if (signalDbm === null) return null;
  if (signalDbm >= RECOVERED_DBM) return 'over';
  if (signalDbm >= WEAK_SIGNAL_BELOW_DBM) return 'eased';
  const last = memory.conditions.weak_signal;
  const raisedToday = last !== undefined && at - last.raisedAt < DAY_MS;
  if ((raisedToday && !last.toSend) || isOpen(last)) return 'holds';
  // The day's one alert may have ended inside a batch, before anyone was told.
  return { raise: { measuredAt: isoTime(at), signalDbm }, reopens: raisedToday };
}
