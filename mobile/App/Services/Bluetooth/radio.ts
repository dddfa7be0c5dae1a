import { BleManager, State } from 'react-native-ble-plx';

import { BluetoothError } from '@beehive/core/bluetooth/failure';
import type { Link } from '@beehive/core/bluetooth/link';
import { SECOND_MS } from '@beehive/core/time';

import type { ConnectAttempt, ScaleRadio } from './ScaleRadio';
import { prepareConnection, startLink } from './bleLink';
import { findScale, requirePoweredOn } from './bleScan';
import { bestEffort, step } from './bleSteps';
import { requirePermission } from './permission';

const SETTLE_MS = SECOND_MS / 2;

// The library keeps one manager, made at first use. Making it at launch would raise iOS's permission prompt there.
const bleManager = (): BleManager => new BleManager();

/** A connection made while the last is still closing would be closed with it. */
let settled: Promise<void> = Promise.resolve();

function release(id: string): void {
  void bestEffort(bleManager().cancelDeviceConnection(id));
  settled = new Promise((resolve) => setTimeout(resolve, SETTLE_MS));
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
      return await findAndConnect(attempt);
    } catch (error) {
      // Android often fails a first connection with its catch-all GATT error 133. The cure: close, wait, scan again.
      if (error instanceof BluetoothError && error.failure === 'connect_failed')
        return findAndConnect(attempt);
      throw error;
    }
  },

  onSwitchedOn(listener) {
    const watch = bleManager().onStateChange((state) => state === State.PoweredOn && listener());
    return () => watch.remove();
  },
};
