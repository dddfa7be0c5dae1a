import { imeiFromSerial } from '@beehive/core/imei';
import { DAY_MS, SECOND_MS } from '@beehive/core/time';

import type { HiveEvent } from './events';

// The demo's scale in the browser knows only its IMEI, yet must weigh what its GSM twin weighs. So the IMEI of
// the one hive with events carries the second of its swarm.
const SERIAL_MARK = 99e10;
const EVENTFUL_IMEI = /^3599(\d{10})\d$/;

export function imeiOfHiveSwarmingAt(at: number): string {
  return imeiFromSerial(SERIAL_MARK + Math.floor(at / SECOND_MS));
}

/** A swarm that leaves at once, and an inspection three days before it. Other IMEIs have no events. */
export function eventsInImei(imei: string): HiveEvent[] {
  const second = EVENTFUL_IMEI.exec(imei)?.[1];
  if (!second) return [];
  const at = Number(second) * SECOND_MS;
  return [
    { type: 'inspection', at: at - 3 * DAY_MS },
    { type: 'swarm', at, durationMs: 0 },
  ];
}
