import { roundTo, toGrams } from '@beehive/core/decimal';
import type { Reading } from '@beehive/core/reading';
import { SECOND_MS } from '@beehive/core/time';

import { Colony } from './colony';
import { disturbanceAt, type HiveEvent } from './events';
import { chance, glide, jitter } from './noise';
import { airAt, APIARY, solarDays, weatherOfDay } from './weather';

const METRES_PER_DEGREE = 111_195;
const BROOD_NEST_C = 34.6;

/** A hive and its scale's sensors. A reading depends on the IMEI, the time and the events, and on nothing else. */
export class Hive {
  readonly events: HiveEvent[];
  private readonly seed: number;
  private readonly colony: Colony;

  constructor(imei: string, events: readonly HiveEvent[] = []) {
    this.events = [...events];
    this.seed = Number(imei) % 2_147_483_647;
    this.colony = new Colony(this.seed);
  }

  /** The reading of the whole second in which `time` falls. */
  readingAt(time: number): Reading {
    const second = Math.floor(time / SECOND_MS);
    const at = second * SECOND_MS;
    const noise = (sensor: number): number => jitter(this.seed + sensor, second);
    const trait = (index: number): number => chance(this.seed, -10 - index);
    const air = airAt(at);
    const disturbance = disturbanceAt(this.events, at);
    const metresNorth = 40 * trait(0) + disturbance.metresNorth + 2 * noise(1);
    const metresEast = 40 * trait(1) + 2 * noise(2);

    return {
      at,
      grossG: toGrams(this.colony.weightKg(at) + disturbance.weightKg + 0.012 * noise(3)),
      tempInC: roundTo(BROOD_NEST_C + 0.04 * (air.tempC - 18) + disturbance.tempInC + 0.06 * noise(4), 2),
      tempOutC: roundTo(air.tempC + 0.12 * noise(5), 2),
      humidityPct: roundTo(Math.min(100, air.humidityPct + 0.3 * noise(6)), 1),
      batteryPct: Math.round(68 + 14 * trait(2) + solarChargePct(at)),
      signalDbm: disturbance.outage ? null : Math.round(-67 - 18 * trait(3) + 2.5 * noise(7)),
      lat: roundTo(APIARY.lat + metresNorth / METRES_PER_DEGREE, 6),
      lon: roundTo(APIARY.lon + metresEast / METRES_PER_DEGREE / Math.cos((APIARY.lat * Math.PI) / 180), 6),
    };
  }

  /** The readings on the interval's grid from `from` to `to`, both included, oldest first. */
  readings(from: number, to: number, intervalMs: number): Reading[] {
    const readings: Reading[] = [];
    for (let at = Math.ceil(from / intervalMs) * intervalMs; at <= to; at += intervalMs) {
      readings.push(this.readingAt(at));
    }
    return readings;
  }
}

/** A small panel tops the battery up by late afternoon, and more so after sunny days. */
function solarChargePct(at: number): number {
  const sinceAfternoon = solarDays(at) - 17 / 24;
  const sunshine = glide(sinceAfternoon, (day) => weatherOfDay(day).sunshine);
  return 12 * sunshine + 2 * Math.cos(2 * Math.PI * sinceAfternoon);
}
