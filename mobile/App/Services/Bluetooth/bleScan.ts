import { type BleManager, type Device, ScanMode, State, type Subscription } from 'react-native-ble-plx';

import { BluetoothError, type LinkFailure } from '@beehive/core/bluetooth/failure';
import { SERVICE_UUID } from '@beehive/core/bluetooth/gatt';
import { SECOND_MS } from '@beehive/core/time';

import { bestEffort, step } from './bleSteps';

const SCAN_MS = 10 * SECOND_MS;

const OBSTACLES: Partial<Record<State, LinkFailure>> = {
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'permission_denied',
  [State.PoweredOff]: 'radio_off',
};

/** Has no time limit, since iOS leaves the state unknown for as long as its permission prompt shows. */
export async function requirePoweredOn(manager: BleManager, signal: AbortSignal): Promise<void> {
  let watch: Subscription | undefined;
  const settled = new Promise<State>((resolve) => {
    watch = manager.onStateChange((state) => {
      if (state === State.PoweredOn || OBSTACLES[state]) resolve(state);
    }, true);
  });
  const obstacle =
    OBSTACLES[await step(settled, { signal, failure: 'radio_off' }).finally(() => watch?.remove())];
  if (obstacle) throw new BluetoothError(obstacle);
}

/** iOS caches `name`, so the advertised one counts where there is one. */
function isNamed({ localName, name }: Device, imei: string): boolean {
  return (localName ?? name) === imei;
}

/** Gives the platform's id of the scale that advertises this IMEI. */
export async function findScale(manager: BleManager, imei: string, signal: AbortSignal): Promise<string> {
  const limits = {
    signal,
    failure: 'scan_failed',
    timeoutMs: SCAN_MS,
    timeoutFailure: 'out_of_range',
  } as const;
  // A scale to which the system still holds a connection does not advertise.
  const held = (await step(manager.connectedDevices([SERVICE_UUID]), limits)).find((device) =>
    isNamed(device, imei),
  );
  if (held) return held.id;

  const sighting = new Promise<string>((resolve, reject) => {
    // On iOS the first sighting may lack the scan response, which holds the name.
    const options = { scanMode: ScanMode.LowLatency, allowDuplicates: true };
    manager
      .startDeviceScan([SERVICE_UUID], options, (error, device) => {
        if (error) reject(error);
        else if (device && isNamed(device, imei)) resolve(device.id);
      })
      .catch(reject);
  });
  return step(sighting, limits).finally(() => bestEffort(manager.stopDeviceScan()));
}
