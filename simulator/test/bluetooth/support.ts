import { afterEach, beforeEach, vi } from 'vitest';

import { ScaleClient } from '@beehive/core/bluetooth/client';
import { BluetoothError, type Failure } from '@beehive/core/bluetooth/failure';
import { imeiFromSerial } from '@beehive/core/imei';
import { HOUR_MS } from '@beehive/core/time';

import { type LinkModel, SimulatedLink } from '../../src/bluetooth/link';
import type { Peripheral } from '../../src/bluetooth/peripheral';
import { type ScaleOptions, SimulatedScale } from '../../src/scale';

export const NOW = Date.UTC(2026, 5, 10, 12, 0, 30);

export function useVirtualClock() {
  beforeEach(() => void vi.useFakeTimers({ now: NOW }));
  afterEach(() => void vi.useRealTimers());
}

export function makeScale(options: Partial<ScaleOptions> = {}) {
  return new SimulatedScale({ imei: imeiFromSerial(1), clock: () => Date.now(), ...options });
}

export async function connect(peripheral: Peripheral, model: Partial<LinkModel> = {}) {
  let link!: SimulatedLink;
  const client = await ScaleClient.connect(
    async (listener) => (link = new SimulatedLink(peripheral, listener, model)),
  );
  return { client, link };
}

/** Runs the clock until nothing is pending. */
export function outcomeOf<T>(call: Promise<T>): Promise<T | Failure> {
  const outcome = call.catch((error) => {
    if (error instanceof BluetoothError) return error.failure;
    throw error;
  });
  const deadline = Date.now() + HOUR_MS;
  while (vi.getTimerCount() > 0) {
    vi.advanceTimersByTime(100);
    if (Date.now() > deadline) throw new Error('The call hangs.');
  }
  return outcome;
}
