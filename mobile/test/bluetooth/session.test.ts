import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { imeiFromSerial } from '@beehive/core/imei';
import type { Reading } from '@beehive/core/reading';
import { MINUTE_MS } from '@beehive/core/time';
import { type ScaleOptions, SimulatedScale } from '@beehive/simulator/scale';
import { ScaleSession } from 'App/Services/Bluetooth/ScaleSession';
import { radio } from 'App/Services/Bluetooth/radio';

import { air, disconnect, placeNearby, resetAir, setRadioState } from '../support/fakeBlePlx';

const NOW = Date.UTC(2026, 5, 10, 12, 0, 30);
const IMEI = imeiFromSerial(1);
const onAndroid = Platform.OS === 'android' ? describe : describe.skip;

let session: ScaleSession;
let saved: Reading[];
const sink = { save: jest.fn(), flush: jest.fn() };

const state = () => session.store.getState();
const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);
const timesCalled = (method: string) => air.calls.filter((name) => name === method).length;
const makeScale = (options: Partial<ScaleOptions> = {}) =>
  new SimulatedScale({ imei: IMEI, clock: () => Date.now(), ...options });

async function until(isReached: () => boolean) {
  for (let waited = 0; !isReached(); waited += 50) {
    if (waited > 5 * MINUTE_MS) throw new Error(`Stuck at ${state().connection}, ${state().history?.status}`);
    await pass(50);
  }
}

async function connect() {
  void session.connect();
  await until(() => !['searching', 'connecting'].includes(state().connection));
  return state().connection;
}

async function connectTo(scale: SimulatedScale) {
  placeNearby(scale);
  expect(await connect()).toBe('connected');
  return scale;
}

async function ask(command: 'measure' | 'version' | 'settings') {
  void session.ask(command);
  await until(() => state().asking === null);
  return state().reply;
}

async function historyEnds() {
  await until(() => state().history.status !== 'running');
  await pass(0);
  return state().history;
}

async function fetchPart() {
  air.model = { mtu: 23 };
  const scale = await connectTo(makeScale());
  session.fetchHistory();
  await until(() => state().history.received > 1200);
  return scale;
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  resetAir();
  saved = [];
  sink.save.mockReset().mockImplementation(async (readings) => void saved.push(...readings));
  sink.flush.mockReset();
  session = new ScaleSession(radio, { imei: IMEI } as any, sink);
});

// Whatever a test did, leaving must release the scan, the connection, every listener and every timer.
afterEach(async () => {
  session.disconnect();
  await pass(1000);
  expect([air.scan, air.connection, jest.getTimerCount()]).toEqual([undefined, null, 0]);
  for (const event of ['ScanEvent', 'ReadEvent', 'StateChangeEvent', 'DisconnectionEvent']) {
    expect([event, DeviceEventEmitter.listenerCount(event)]).toEqual([event, 0]);
  }
});

describe('connecting', () => {
  test('picks the scale by its IMEI among others, also where the phone has cached another name', async () => {
    placeNearby(makeScale({ imei: imeiFromSerial(2), firmwareVersion: '0.0.2' }), { name: IMEI });
    placeNearby(makeScale({ imei: imeiFromSerial(3) }), { name: null, localName: null });
    placeNearby(makeScale({ firmwareVersion: '3.1.4' }), { name: 'Scale' });
    expect(await connect()).toBe('connected');
    expect(air.scan).toBeUndefined();
    expect(await ask('version')).toHaveProperty('version.firmwareVersion', '3.1.4');
  });

  test('goes by the cached name where none is advertised', async () => {
    placeNearby(makeScale(), { localName: null });
    expect(await connect()).toBe('connected');
  });

  test('finds a scale to which the system still holds a connection', async () => {
    air.connection = { scale: placeNearby(makeScale()), mtu: 23 };
    expect(await connect()).toBe('connected');
    expect(timesCalled('startDeviceScan')).toBe(0);
  });

  test('is out of range after ten seconds of other scales only', async () => {
    placeNearby(makeScale({ imei: imeiFromSerial(2) }));
    expect(await connect()).toBe('out_of_range');
    expect(Math.round((Date.now() - NOW) / 1000)).toBe(10);
  });

  test.each([
    ['Unauthorized', 'permission_denied'],
    ['Unsupported', 'unsupported'],
  ])("waits through iOS's permission prompt, and then says what %s means", async (answer, failure) => {
    air.state = 'Unknown';
    setTimeout(() => setRadioState(answer), 40_000);
    expect(await connect()).toBe(failure);
  });

  test('says that the radio is off, and connects by itself when it is switched on', async () => {
    await connectTo(makeScale());
    setRadioState('PoweredOff');
    await pass(1000);
    expect(state().connection).toBe('radio_off');
    expect(await connect()).toBe('radio_off');
    setRadioState('PoweredOn');
    await until(() => state().connection === 'connected');
  });

  test.each([
    ['startDeviceScan', [{ errorCode: 600 }], 'scan_failed'],
    ['startDeviceScan', [{ errorCode: 601 }], 'location_off'],
    ['connectToDevice', [{ errorCode: 201, androidErrorCode: 133 }], 'connected'],
    ['connectToDevice', [{ errorCode: 200 }, 'hang'], 'connect_failed'],
    ['discoverAllServicesAndCharacteristicsForDevice', ['hang', 'hang'], 'connect_failed'],
    ['requestMTUForDevice', [{ errorCode: 206 }], 'connected'],
    ['readCharacteristicForDevice', [{ errorCode: 402, attErrorCode: 5 }], 'not_paired'],
    ['monitorCharacteristicForDevice', [{ errorCode: 403 }], 'disconnected'],
    ['writeCharacteristicForDevice', [{ errorCode: 401 }], 'connected'],
    ['writeCharacteristicForDevice', ['hang'], 'timeout'],
  ])('%s ending in %j gives %s', async (method, faults: any, outcome) => {
    placeNearby(makeScale());
    air.faults[method] = [...faults];
    expect(await connect()).toBe(outcome);
    await pass(100);
    expect(air.connection !== null).toBe(outcome === 'connected');
  });

  test.each(Array.from({ length: 16 }, (_, index) => index * 25))(
    'leaving after %i ms and coming straight back connects',
    async (ms) => {
      placeNearby(makeScale());
      void session.connect();
      await pass(ms);
      session.disconnect();
      expect(await connect()).toBe('connected');
      await pass(2000);
      expect(await ask('measure')).toHaveProperty('kind', 'measure');
    },
  );
});

onAndroid('permissions on Android', () => {
  const request = NativeModules.PermissionsAndroid.requestMultiplePermissions;
  const answerWith = (answer: string) =>
    request.mockImplementationOnce(async (names) => Object.fromEntries(names.map((name) => [name, answer])));

  afterEach(() => jest.restoreAllMocks());

  test.each([
    [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT'], 'permission_denied'],
    [30, ['ACCESS_FINE_LOCATION'], 'location_denied'],
  ])('API %i asks for %j', async (version, names, refusal) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    placeNearby(makeScale());
    answerWith('never_ask_again');
    expect(await connect()).toBe(refusal);
    expect(request).toHaveBeenLastCalledWith(names.map((name) => `android.permission.${name}`));
    expect(timesCalled('startDeviceScan')).toBe(0);
    answerWith('granted');
    expect(await connect()).toBe('connected');
    expect(air.connection.mtu).toBe(247);
  });
});

describe('requests', () => {
  test("Measure and Settings give the scale's own values", async () => {
    const scale = await connectTo(makeScale({ clock: () => NOW }));
    scale.settings.tareKg = 18.5;
    expect(await ask('measure')).toHaveProperty('reading', scale.measure());
    expect(await ask('settings')).toEqual({ kind: 'settings', settings: scale.settings });
  });

  test('an unplugged probe shows no temperature, and an impossible weight no reading', async () => {
    const scale = await connectTo(makeScale());
    const reading = scale.measure();
    jest
      .spyOn(scale, 'measure')
      .mockReturnValueOnce({ ...reading, tempInC: -127, tempOutC: 0 })
      .mockReturnValueOnce({ ...reading, grossG: -2_147_483_648 });
    expect(await ask('measure')).toHaveProperty('reading', { ...reading, tempInC: null, tempOutC: 0 });
    expect(await ask('measure')).toHaveProperty('failure', 'sensor_fault');
  });

  test('quick presses write one at a time, and the last is answered', async () => {
    await connectTo(makeScale());
    for (const command of ['measure', 'settings', 'measure'] as const) void session.ask(command);
    expect(await ask('version')).toHaveProperty('kind', 'version');
    expect(air.mostWritesInFlight).toBe(1);
  });

  test.each([17, -17])('a clock that is %i minutes off is known on connecting', async (minutes) => {
    await connectTo(makeScale({ clock: () => Date.now() + minutes * MINUTE_MS }));
    expect(state().clockOffsetMs / MINUTE_MS).toBeCloseTo(minutes, 1);
  });
});

describe('history', () => {
  test('comes whole over a faulty link, and is saved once', async () => {
    air.model = { mtu: 23, faults: { loss: 0.004, corruption: 0.002, repetition: 0.01, reordering: 0.002 } };
    const scale = await connectTo(makeScale());
    session.fetchHistory();
    expect(await historyEnds()).toMatchObject({
      status: 'whole',
      received: 4320,
      total: 4320,
      chart: scale.memory(),
    });
    expect(saved).toEqual(scale.memory());
    expect(sink.flush).toHaveBeenCalledTimes(1);
  });

  test('goes on by itself after a reconnection', async () => {
    const scale = await fetchPart();
    disconnect();
    expect(await historyEnds()).toHaveProperty('status', 'disconnected');
    expect(state().connection).toBe('disconnected');
    expect(saved).toHaveLength(state().history.received);
    await connect();
    expect(await historyEnds()).toHaveProperty('status', 'whole');
    expect(saved).toEqual(scale.memory());
  });

  test('gives way to Measure, and then goes on', async () => {
    const scale = await fetchPart();
    const asked = Date.now();
    expect(await ask('measure')).toHaveProperty('kind', 'measure');
    expect(Date.now() - asked).toBeLessThan(500);
    expect(await historyEnds()).toHaveProperty('status', 'whole');
    expect(saved).toEqual(scale.memory());
  });

  test('stops when the link is lost while it gives way', async () => {
    await fetchPart();
    void session.ask('measure');
    disconnect();
    expect(await historyEnds()).toHaveProperty('status', 'disconnected');
    expect(state()).toMatchObject({ asking: null, reply: null });
  });

  test.each(['cancelled', 'timeout'])(
    'that has ended in %s stays stopped until it is resumed',
    async (ending) => {
      const scale = await fetchPart();
      if (ending === 'cancelled') session.cancelHistory();
      else air.connection.link.isStalled = true;
      expect(await historyEnds()).toHaveProperty('status', ending);
      air.connection.link.isStalled = false;
      await ask('version');
      await pass(5000);
      expect(state().history.status).toBe(ending);
      session.fetchHistory();
      expect(await historyEnds()).toHaveProperty('status', 'whole');
      expect(saved).toEqual(scale.memory());
    },
  );

  test('is saved as it comes, and to the last reading on leaving', async () => {
    await fetchPart();
    expect(saved).toHaveLength(1000);
    session.disconnect();
    await pass(0);
    expect(saved).toHaveLength(state().history.received);
  });

  test('says when the phone cannot store it, and saves it later', async () => {
    const scale = await connectTo(makeScale());
    sink.save.mockRejectedValue(new Error('database or disk is full'));
    session.fetchHistory();
    expect(await historyEnds()).toMatchObject({ status: 'whole', isUnsaved: true });
    sink.save.mockImplementation(async (readings) => void saved.push(...readings));
    session.saveHistory();
    await pass(0);
    expect(state().history.isUnsaved).toBe(false);
    expect(saved).toEqual(scale.memory());
  });

  test('that could not be stored gets a last try on leaving', async () => {
    const scale = await connectTo(makeScale());
    sink.save.mockRejectedValue(new Error('database or disk is full'));
    session.fetchHistory();
    await historyEnds();
    sink.save.mockImplementation(async (readings) => void saved.push(...readings));
    session.disconnect();
    await pass(0);
    expect(saved).toEqual(scale.memory());
  });

  test.each([
    ['the last hour', 4314, 4320],
    ['most of the month', 1, 4000],
  ])('draws the dated readings where the clock was unset for %s', async (_span, from, to) => {
    const scale = await connectTo(makeScale());
    const taken = scale
      .memory()
      .map((reading, index) => (index >= from && index < to ? { ...reading, at: index * 1000 } : reading));
    jest.spyOn(scale, 'memory').mockReturnValue(taken);
    session.fetchHistory();
    expect((await historyEnds()).chart).toEqual([...taken.slice(0, from), ...taken.slice(to)]);
  });
});
