import { toKg } from '@beehive/core/decimal';
import type { Reading } from '@beehive/core/reading';

import { isoTime } from '../../clock';
import type { Verdict, WatchedScale } from '../watchedScale';

/** Fires once. A change of target makes the database forget that it has. */
export function targetReached(scale: WatchedScale, { at, grossG }: Reading): Verdict<'target_reached'> {
  if (scale.targetG === null) return null;
  const netG = grossG - scale.tareG;
  if (netG < scale.targetG) return 'eased';
  if (scale.memory.conditions.target_reached) return 'holds';
  return { raise: { measuredAt: isoTime(at), netKg: toKg(netG), targetKg: toKg(scale.targetG) } };
}
