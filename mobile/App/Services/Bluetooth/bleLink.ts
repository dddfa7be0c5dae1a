import { Buffer } from 'buffer';

import Bottleneck from 'bottleneck/light';
import { Platform } from 'react-native';
import { type BleError, type BleManager, ConnectionPriority, State } from 'react-native-ble-plx';

import { BEST_MTU, REPLY_UUID, REQUEST_UUID, SERVICE_UUID } from '@beehive/core/bluetooth/gatt';
import type { Link, LinkListener } from '@beehive/core/bluetooth/link';
import { SECOND_MS } from '@beehive/core/time';

import { bestEffort, linkFailureOf, step } from './bleSteps';

const CONNECT_MS = 10 * SECOND_MS;
/** Long enough to find the passkey and type it. */
const PAIR_MS = 60 * SECOND_MS;

/** Connects, and leaves the connection ready for `startLink`. The caller releases it if this fails. */
export async function prepareConnection(manager: BleManager, id: string, signal: AbortSignal): Promise<void> {
  const limits = { signal, failure: 'connect_failed', timeoutMs: CONNECT_MS } as const;
  await step(manager.connectToDevice(id), limits);
  await step(manager.discoverAllServicesAndCharacteristicsForDevice(id), limits);
  // iOS chooses both by itself. The protocol works without either, only more slowly.
  if (Platform.OS === 'android') {
    await step(bestEffort(manager.requestMTUForDevice(id, BEST_MTU)), limits);
    await step(bestEffort(manager.requestConnectionPriorityForDevice(id, ConnectionPriority.High)), limits);
  }
  // The system asks for the passkey at the first protected read, so that no request times out while it is typed.
  await step(manager.readCharacteristicForDevice(id, SERVICE_UUID, REPLY_UUID), {
    signal,
    failure: 'not_paired',
    timeoutMs: PAIR_MS,
  });
}

export function startLink(
  manager: BleManager,
  id: string,
  listener: LinkListener,
  release: () => void,
): Link {
  // Android drops a write that overlaps another. Of those that wait, only the newest request still matters.
  const writes = new Bottleneck({ maxConcurrent: 1, highWater: 1, strategy: Bottleneck.strategy.LEAK });
  let isOpen = true;

  const close = (): void => {
    if (!isOpen) return;
    isOpen = false;
    for (const subscription of subscriptions) subscription.remove();
    release();
  };
  const lose = (error: BleError | null, otherwise: 'disconnected' | 'radio_off' = 'disconnected'): void => {
    // Removing the monitor on Android calls its listener once more, with an error.
    if (!isOpen) return;
    close();
    listener.onLost(linkFailureOf(error, otherwise));
  };
  const subscriptions = [
    manager.onDeviceDisconnected(id, (error) => lose(error)),
    manager.onStateChange((state) => state !== State.PoweredOn && lose(null, 'radio_off')),
    manager.monitorCharacteristicForDevice(id, SERVICE_UUID, REPLY_UUID, (error, characteristic) => {
      if (error) lose(error);
      else if (isOpen && characteristic?.value) listener.onFrame(Buffer.from(characteristic.value, 'base64'));
    }),
  ];

  const send = async (request: Uint8Array): Promise<void> => {
    const value = Buffer.from(request).toString('base64');
    if (isOpen) await manager.writeCharacteristicWithResponseForDevice(id, SERVICE_UUID, REQUEST_UUID, value);
  };
  return { write: (request) => void bestEffort(writes.schedule(send, request)), close };
}
