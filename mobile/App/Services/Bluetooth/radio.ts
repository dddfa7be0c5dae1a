import Bottleneck from 'bottleneck/light';
import { BleManager, State } from 'react-native-ble-plx';

import { failureOf } from '@beehive/core/bluetooth/failure';
import type { Link } from '@beehive/core/bluetooth/link';
import { SECOND_MS } from '@beehive/core/time';

import type { ConnectAttempt, ScaleRadio } from './ScaleRadio';
import { prepareConnection, startLink } from './bleLink';
import { findScale, requirePoweredOn } from './bleScan';
import { bestEffort, step } from './bleSteps';
import { requirePermission } from './permission';

const SETTLE_MS = SECOND_MS / 4;

// The library keeps one manager, made at first use. Making it at launch would raise iOS's permission prompt there.
const bleManager = (): BleManager => new BleManager();

// A scan or connection begun while the last is still being released would be released with it.
const attempts = new Bottleneck({ maxConcurrent: 1 });
let settled: Promise<void> = Promise.resolve();

function release(id: string): void {
  const cancelAndWait = (): Promise<void> => {
    void bestEffort(bleManager().cancelDeviceConnection(id));
    return new Promise((resolve) => setTimeout(resolve, SETTLE_MS));
  };
  // On Android the library begins connecting only after a check of its own, which a first cancel can overtake.
  settled = cancelAndWait().then(cancelAndWait);
}

async function findAndConnect({ scale, listener, signal, onFound }: ConnectAttempt): Promise<Link> {
  const manager = bleManager();
  await step(settled, { signal, failure: 'connect_failed' });
  await requirePoweredOn(manager, signal);
  const id = await findScale(manager, scale.imei, signal);
  onFound();
  try {
    await prepareConnection(manager, id, signal);
  } catch (error) {
    release(id);
    throw error;
  }
  return startLink(manager, id, listener, () => release(id));
}

export const radio: ScaleRadio | null = {
  isSimulated: false,

  async connect(attempt) {
    await requirePermission();
    try {
      return await attempts.schedule(findAndConnect, attempt);
    } catch (error) {
      // Android often fails a first connection with its catch-all GATT error 133. The cure: close, wait, scan again.
      if (failureOf(error) !== 'connect_failed') throw error;
      return attempts.schedule(findAndConnect, attempt);
    }
  },

  onSwitchedOn(listener) {
    const watch = bleManager().onStateChange((state) => state === State.PoweredOn && listener());
    return () => watch.remove();
  },
};
