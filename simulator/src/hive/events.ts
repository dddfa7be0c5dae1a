import { DAY_MS, HOUR_MS, MINUTE_MS } from '@beehive/core/time';

import { ramp } from './noise';

export const EVENT_TYPES = ['swarm', 'theft', 'inspection', 'outage'] as const;

export type EventType = (typeof EVENT_TYPES)[number];

/** Changes the readings after `at`. A theft never ends; `durationMs` is how long the others take. */
export interface HiveEvent {
  type: EventType;
  at: number;
  durationMs?: number;
}

/** What events add to an undisturbed reading. */
export interface Disturbance {
  weightKg: number;
  tempInC: number;
  metresNorth: number;
  outage: boolean;
}

const USUAL_DURATION_MS: Record<EventType, number> = {
  swarm: 8 * MINUTE_MS,
  theft: 20 * MINUTE_MS,
  inspection: 20 * MINUTE_MS,
  outage: 3 * HOUR_MS,
};
const SWARM_KG = 3.2;
const SUPER_KG = 14;
const GETAWAY_M = 8500;

export function disturbanceAt(events: readonly HiveEvent[], at: number): Disturbance {
  const total: Disturbance = { weightKg: 0, tempInC: 0, metresNorth: 0, outage: false };
  for (const { type, at: start, durationMs = USUAL_DURATION_MS[type] } of events) {
    if (at <= start) continue;
    const end = start + durationMs;
    const progress = ramp(at, start, end);
    switch (type) {
      case 'swarm':
        // The colony makes up for the bees that left over the next months.
        total.weightKg -= SWARM_KG * progress * (1 - ramp(at, end + 20 * DAY_MS, end + 80 * DAY_MS));
        total.tempInC += 1.5 * (1 - ramp(at, end, end + HOUR_MS));
        break;
      case 'theft':
        // The hive is carried off with its scale, already past the gate by the next reading.
        total.metresNorth += GETAWAY_M * (0.1 + 0.9 * progress);
        break;
      case 'inspection':
        if (at <= end) total.weightKg -= SUPER_KG;
        total.tempInC -= 4 * progress * (1 - ramp(at, end, end + HOUR_MS));
        break;
      case 'outage':
        total.outage ||= at <= end;
    }
  }
  return total;
}
