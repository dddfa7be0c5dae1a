import type { DeviceSettings } from '@beehive/core/api/ingest';
import type { Reading } from '@beehive/core/reading';
import { DAY_MS, MINUTE_MS } from '@beehive/core/time';

import { disturbanceAt, type EventType, type HiveEvent } from './hive/events';
import { Hive } from './hive/hive';

export const MEMORY_MS = 30 * DAY_MS;

export interface ScaleOptions {
  imei: string;
  /** The scale's own clock, in milliseconds since 1970. It may be wrong. */
  clock: () => number;
  /** Whole seconds. Ten minutes unless given. */
  intervalMs?: number;
  /** When the scale began to measure. Unless given, its memory is full from the start. */
  installedAt?: number;
  firmwareVersion?: string;
  events?: readonly HiveEvent[];
}

/** The device under the hive, without its radios. It needs no timer: its memory follows from its clock. */
export class SimulatedScale {
  readonly imei: string;
  readonly clock: () => number;
  readonly intervalMs: number;
  firmwareVersion: string;
  settings: DeviceSettings = {
    tareKg: 0,
    cutoffHour: 20,
    alarmRadiusM: 200,
    checkPeriodMin: 60,
    homeLat: null,
    homeLon: null,
  };
  /** A theft sets the siren off, and it sounds until the owner silences it. */
  sirenOn = false;

  private readonly hive: Hive;
  private readonly installedAt: number;
  private readonly offGridTimes = new Set<number>();

  constructor(options: ScaleOptions) {
    this.imei = options.imei;
    this.clock = options.clock;
    this.intervalMs = options.intervalMs ?? 10 * MINUTE_MS;
    this.installedAt = options.installedAt ?? 0;
    this.firmwareVersion = options.firmwareVersion ?? '1.4.2';
    this.hive = new Hive(options.imei, options.events);
  }

  get hasCoverage(): boolean {
    return !disturbanceAt(this.hive.events, this.clock()).outage;
  }

  /** Starts an event now. Readings already taken stay as they are. */
  start(type: EventType, durationMs?: number): void {
    this.hive.events.push({ type, at: this.clock(), durationMs });
    if (type === 'theft') this.sirenOn = true;
  }

  /** Measures now and remembers it, so that GSM later sends the very same reading. */
  measure(): Reading {
    const reading = this.hive.readingAt(this.clock());
    if (reading.at % this.intervalMs !== 0) this.offGridTimes.add(reading.at);
    for (const at of this.offGridTimes) {
      if (at > reading.at - MEMORY_MS) break;
      this.offGridTimes.delete(at);
    }
    return reading;
  }

  /** The remembered readings that are newer than `after`, oldest first. */
  memory(after = 0): Reading[] {
    const now = this.clock();
    const from = Math.max(after + 1, now - MEMORY_MS + 1, this.installedAt);
    const onRequest = [...this.offGridTimes].filter((at) => at >= from).map((at) => this.hive.readingAt(at));
    return [...this.hive.readings(from, now, this.intervalMs), ...onRequest].sort((a, b) => a.at - b.at);
  }
}
