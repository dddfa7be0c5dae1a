// The native half of react-native-ble-plx, wired to simulated scales. Import this before anything that imports the
// library, which takes its module at load. Errors and events have the shapes that its Java and Swift give them.
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { REPLY_UUID, REQUEST_UUID, SERVICE_UUID } from '@beehive/core/bluetooth/gatt';
import { type LinkModel, SimulatedLink } from '@beehive/simulator/bluetooth/link';
import { Peripheral } from '@beehive/simulator/bluetooth/peripheral';
import type { SimulatedScale } from '@beehive/simulator/scale';

const NATIVE_DELAY_MS = 20;

export interface NativeError {
  errorCode: number;
  attErrorCode?: number;
  androidErrorCode?: number;
}

interface NearbyScale {
  id: string;
  name: string | null;
  localName: string | null;
  peripheral: Peripheral;
}

function freshAir() {
  return {
    state: 'PoweredOn',
    nearby: [] as NearbyScale[],
    model: {} as Partial<LinkModel>,
    /** By native method: how its next calls end. */
    faults: {} as Record<string, (NativeError | 'hang')[]>,
    calls: [] as string[],
    scan: undefined as ReturnType<typeof setInterval> | undefined,
    connection: null as null | {
      scale: NearbyScale;
      mtu: number;
      isDiscovered?: boolean;
      isPaired?: boolean;
      link?: SimulatedLink;
      monitor?: { transactionId: string; end: (error: NativeError) => void };
    },
    writesInFlight: 0,
    mostWritesInFlight: 0,
  };
}

/** What the phone's radio sees and does. Tests set and read it. */
export const air = freshAir();

export function resetAir() {
  clearInterval(air.scan);
  air.connection?.link?.close();
  Object.assign(air, freshAir());
}

export function placeNearby(scale: SimulatedScale, names: Partial<NearbyScale> = {}) {
  const nearby = {
    id: `C0:00:00:00:00:0${air.nearby.length}`,
    name: scale.imei,
    localName: scale.imei,
    peripheral: new Peripheral(scale),
    ...names,
  };
  air.nearby.push(nearby);
  return nearby;
}

export function setRadioState(state: string) {
  air.state = state;
  DeviceEventEmitter.emit('StateChangeEvent', state);
  if (state !== 'PoweredOn') disconnect({ errorCode: Platform.OS === 'ios' ? 102 : 201 });
}

const rejection = (error: NativeError) => new Error(JSON.stringify(error));
/** Starting a scan never rejects on either platform. */
const failScan = (error: NativeError) => DeviceEventEmitter.emit('ScanEvent', [JSON.stringify(error), null]);
const later = () => new Promise((resolve) => setTimeout(resolve, NATIVE_DELAY_MS));
const deviceOf = ({ id, name }: NearbyScale) => ({ id, name, localName: null, mtu: 23 });

/** Ends the connection from the radio's side, as walking away does. */
export function disconnect(error: NativeError | null = { errorCode: 201, androidErrorCode: 8 }) {
  const { connection } = air;
  if (!connection) return;
  air.connection = null;
  connection.link?.close();
  connection.monitor?.end(error ?? { errorCode: 201 });
  // Android's event never says why.
  const cause = Platform.OS === 'ios' && error ? JSON.stringify(error) : null;
  DeviceEventEmitter.emit('DisconnectionEvent', [cause, deviceOf(connection.scale)]);
}

function connected(id: string) {
  if (air.connection?.scale.id !== id) throw rejection({ errorCode: 205 });
  return air.connection;
}

function characteristic(id: string, service: string, uuid: string, expected: string) {
  const connection = connected(id);
  if (!connection.isDiscovered || service !== SERVICE_UUID) throw rejection({ errorCode: 302 });
  if (uuid !== expected) throw rejection({ errorCode: 404 });
  return connection;
}

const methods: Record<string, (...args: any[]) => unknown> = {
  state: () => air.state,
  connectedDevices: () => (air.connection ? [deviceOf(air.connection.scale)] : []),
  isDeviceConnected: (id) => air.connection?.scale.id === id,
  startDeviceScan(services) {
    if (air.state !== 'PoweredOn') return failScan({ errorCode: 102 });
    air.scan = setInterval(() => {
      const advertising = air.nearby.filter((scale) => scale !== air.connection?.scale);
      for (const { peripheral, ...device } of services.includes(SERVICE_UUID) ? advertising : []) {
        DeviceEventEmitter.emit('ScanEvent', [null, { ...device, mtu: 23 }]);
      }
    }, 100);
  },
  stopDeviceScan() {
    clearInterval(air.scan);
    air.scan = undefined;
  },
  connectToDevice(id) {
    const scale = air.nearby.find((nearby) => nearby.id === id);
    air.connection = { scale, mtu: Platform.OS === 'ios' ? 185 : 23 };
    return deviceOf(scale);
  },
  cancelDeviceConnection(id) {
    const { scale } = connected(id);
    disconnect(null);
    return deviceOf(scale);
  },
  discoverAllServicesAndCharacteristicsForDevice(id) {
    connected(id).isDiscovered = true;
    return deviceOf(connected(id).scale);
  },
  servicesForDevice: () => [{ uuid: SERVICE_UUID }],
  requestMTUForDevice(id, mtu) {
    if (Platform.OS === 'android') connected(id).mtu = mtu;
    return deviceOf(connected(id).scale);
  },
  requestConnectionPriorityForDevice: (id) => deviceOf(connected(id).scale),
  readCharacteristicForDevice(id, service, uuid) {
    characteristic(id, service, uuid, REPLY_UUID).isPaired = true;
    return { uuid, value: '' };
  },
  monitorCharacteristicForDevice(id, service, uuid, transactionId) {
    const connection = characteristic(id, service, uuid, REPLY_UUID);
    const onFrame = (frame: Uint8Array) =>
      DeviceEventEmitter.emit('ReadEvent', [
        null,
        { uuid, value: btoa(String.fromCharCode(...frame)) },
        transactionId,
      ]);
    const listener = { onFrame, onLost: () => disconnect() };
    connection.link = new SimulatedLink(connection.scale.peripheral, listener, {
      mtu: connection.mtu,
      ...air.model,
    });
    return new Promise((resolve, reject) => {
      // Cancelling a monitor resolves it on iOS, and rejects it on Android.
      const end = (error: NativeError) =>
        error.errorCode === 2 && Platform.OS === 'ios' ? resolve(null) : reject(rejection(error));
      connection.monitor = { transactionId, end };
    });
  },
  cancelTransaction(transactionId) {
    const monitor = air.connection?.monitor;
    if (monitor?.transactionId === transactionId) monitor.end({ errorCode: 2 });
  },
  async writeCharacteristicForDevice(id, service, uuid, value) {
    const { isPaired, link } = characteristic(id, service, uuid, REQUEST_UUID);
    if (!isPaired) throw rejection({ errorCode: 401, attErrorCode: 5 });
    air.mostWritesInFlight = Math.max(air.mostWritesInFlight, ++air.writesInFlight);
    link?.write(Uint8Array.from(atob(value), (letter) => letter.charCodeAt(0)));
    await later();
    air.writesInFlight--;
    return { uuid };
  },
};

NativeModules.BlePlx = {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  StateChangeEvent: 'StateChangeEvent',
  DisconnectionEvent: 'DisconnectionEvent',
  createClient: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
for (const [name, method] of Object.entries(methods)) {
  NativeModules.BlePlx[name] = async (...args: unknown[]) => {
    air.calls.push(name);
    const fault = air.faults[name]?.shift();
    await later();
    if (fault === 'hang') await new Promise(() => undefined);
    else if (fault && name === 'startDeviceScan') return failScan(fault);
    else if (fault) throw rejection(fault);
    return method(...args);
  };
}
