import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';

import { imeiFromSerial } from '@beehive/core/imei';
import { checkReadings } from '@beehive/core/reading';
import { MINUTE_MS } from '@beehive/core/time';
import { SimulatedScale } from '@beehive/simulator/scale';
import 'App/Queries/uploads';
import type { ReadingSink } from 'App/Services/Bluetooth/HistoryDownload';
import { UploadQueue } from 'App/Services/Uploads/UploadQueue';
import { http } from 'App/Services/http';
import { endSession, startSession, useSession } from 'App/Services/session';

const NOW = Date.UTC(2026, 5, 10, 12);
const month = new SimulatedScale({ imei: imeiFromSerial(1), clock: () => NOW }).memory();
const storage = createAsyncStorage('beehive-uploads');
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

type Call = { at: number; token: string; scaleId: string; readings: any[]; more: boolean };
type Fault = number | 'no answer' | 'answer lost' | 'captive portal' | undefined;

// Only the network is scripted here, on a virtual clock. The acceptance test uploads to the real server.
let calls: Call[];
let held: Record<string, Map<number, unknown>>;
let faultOf: (call: Call) => Fault;

http.defaults.adapter = async (config) => {
  const { readings, more } = JSON.parse(config.data);
  const call = {
    at: Date.now(),
    token: String(config.headers.Authorization),
    scaleId: config.url.split('/')[2],
    readings,
    more,
  };
  calls.push(call);
  const reply = (status: number, data: unknown): any => ({ status, data, config, headers: {} });
  const fault = faultOf(call);
  if (fault === 'captive portal') return reply(200, '<html>Welcome to the camp site</html>');
  if (typeof fault === 'number') {
    throw new AxiosError('', '', config, null, reply(fault, { code: 'any', message: 'No.' }));
  }
  if (fault === 'no answer') throw new AxiosError('Network Error', 'ERR_NETWORK', config);

  const rows = (held[call.scaleId] ??= new Map());
  const { accepted, rejected } = checkReadings(readings, NOW);
  const fresh = accepted.filter(({ at }) => !rows.has(at));
  for (const reading of fresh) rows.set(reading.at, reading);
  if (fault === 'answer lost') throw new AxiosError('timeout', 'ECONNABORTED', config);
  return reply(200, { stored: fresh.length, duplicates: accepted.length - fresh.length, rejected });
};

let stop: () => void;

/** Signs in and starts a queue with nothing in memory, as a launch of the app does. */
async function launch(userId = 'anna') {
  stop?.();
  await startSession({ userId, token: `token-of-${userId}` });
  const queue = new UploadQueue(userId, () => undefined);
  stop = queue.start();
  await pass();
  return queue;
}

async function fill(queue: UploadQueue, scaleId = 'hive', readings = month) {
  for (let start = 0; start < readings.length; start += 500)
    await queue.add(scaleId, readings.slice(start, start + 500));
}

async function goOnline() {
  onlineManager.setOnline(true);
  await pass();
}

const waiting = (queue: UploadQueue) =>
  queue.store.getState().chunks.reduce((sum, { count }) => sum + count, 0);
const onServer = (scaleId = 'hive') => [...(held[scaleId]?.values() ?? [])];

const replaceInStorage = (method: 'getItem' | 'removeMany', stand: (key: any) => Promise<any>) =>
  jest.spyOn(storage, method).mockImplementation(stand);

afterEach(() => jest.restoreAllMocks());

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  stop?.();
  await storage.clear();
  onlineManager.setOnline(false);
  calls = [];
  held = {};
  faultOf = () => undefined;
});

test('a month waits offline, survives a killed app, and arrives whole in one request', async () => {
  await fill(await launch());
  const queue = await launch();
  await pass(60 * MINUTE_MS);
  expect([waiting(queue), calls.length]).toEqual([4320, 0]);

  held.hive = new Map(month.slice(0, 4000).map((reading) => [reading.at, reading]));
  await goOnline();
  expect(onServer()).toEqual(month);
  expect(calls).toHaveLength(1);
  expect(queue.store.getState().receipts).toEqual({ hive: { stored: 320, duplicates: 4000, rejected: 0 } });
  expect(await storage.getAllKeys()).toEqual([]);
});

test('a history that is fetched twice waits once', async () => {
  const queue = await launch();
  await fill(queue, 'hive', month.slice(0, 1234));
  await fill(queue, 'hive', month.slice(7));
  expect(waiting(queue)).toBe(4320);
});

test.each<Fault>(['no answer', 'answer lost', 'captive portal', 429, 503])(
  'after %s nothing leaves the phone, and the tries back off',
  async (fault) => {
    const queue = await launch();
    await fill(queue, 'hive', month.slice(0, 500));
    faultOf = () => fault;
    await goOnline();
    await pass(20 * MINUTE_MS);
    const pauses = calls.slice(1).map(({ at }, index) => (at - calls[index].at) / 1000);
    expect(pauses).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
    expect([waiting(queue), queue.store.getState().activity]).toEqual([500, 'backing_off']);

    faultOf = () => undefined;
    onlineManager.setOnline(false);
    await goOnline();
    expect([waiting(queue), onServer()]).toEqual([0, month.slice(0, 500)]);
  },
);

test('a signal too weak for a whole month gets it through chunk by chunk, oldest first', async () => {
  await fill(await launch());
  faultOf = ({ readings }) => (readings.length > 500 ? 'no answer' : undefined);
  await goOnline();
  await pass(2000);
  expect(onServer()).toEqual(month);
});

test('a server that is briefly unavailable still gets the month in order, and is told which part is the last', async () => {
  await fill(await launch());
  faultOf = () => (calls.length <= 2 ? 503 : undefined);
  await goOnline();
  await pass(MINUTE_MS);
  expect(onServer()).toEqual(month);
  expect(calls.slice(2).map(({ more }) => more)).toEqual([...Array(8).fill(true), false]);
});

test('a signal that drops out under every large request still gets the month through', async () => {
  await fill(await launch());
  faultOf = ({ readings }) => {
    if (readings.length <= 500) return undefined;
    onlineManager.setOnline(false);
    return 'no answer';
  };
  await goOnline();
  await goOnline();
  expect(onServer()).toEqual(month);
});

test('the pauses stay short while chunks get through, and the next month goes as one request again', async () => {
  const queue = await launch();
  await fill(queue);
  faultOf = () => (calls.length % 2 === 1 ? 'no answer' : undefined);
  await goOnline();
  await pass(9 * 2000);
  expect(onServer()).toEqual(month);

  faultOf = () => undefined;
  await fill(queue, 'next');
  await queue.send();
  expect(calls.at(-1).readings).toHaveLength(4320);
});

test('a chunk that storage cannot read blocks no other, and stays', async () => {
  const queue = await launch();
  await fill(queue);
  const [{ key: broken }] = queue.store.getState().chunks;
  const { getItem } = storage;
  replaceInStorage('getItem', (key) => (key === broken ? Promise.reject(new Error('I/O')) : getItem(key)));
  await goOnline();
  expect(onServer()).toEqual(month.slice(500));
  expect(await storage.getAllKeys()).toEqual([broken]);
});

test('a storage too full to delete from holds nothing up, and nothing is sent twice', async () => {
  const queue = await launch();
  await fill(queue);
  await fill(queue, 'next');
  replaceInStorage('removeMany', () => Promise.reject(new Error('database or disk is full')));
  await goOnline();
  await pass(60 * MINUTE_MS);
  expect([onServer(), onServer('next'), calls.length, waiting(queue)]).toEqual([month, month, 2, 0]);
});

test("a visit's receipt counts an interrupted History whole, and the next visit's starts afresh", async () => {
  const queue = await launch();
  await goOnline();
  const upload = async (sink: ReadingSink, from: number, to: number) => {
    await sink.save(month.slice(from, to));
    sink.flush();
    await pass();
    return queue.store.getState().receipts.hive;
  };
  const visit = queue.beginVisit('hive');
  await upload(visit, 0, 300);
  expect(await upload(visit, 300, 400)).toEqual({ stored: 400, duplicates: 0, rejected: 0 });
  expect(await upload(queue.beginVisit('hive'), 0, 450)).toEqual({
    stored: 50,
    duplicates: 400,
    rejected: 0,
  });
});

test.each([400, 500])('a chunk that gets %i blocks no other, and stays', async (status) => {
  const queue = await launch();
  await fill(queue);
  faultOf = ({ readings }) =>
    readings.some(({ measuredAt }) => Date.parse(measuredAt) === month[600].at) ? status : undefined;
  await goOnline();
  expect([waiting(queue), onServer().length]).toEqual([500, 3820]);

  faultOf = () => undefined;
  await queue.retryRefused();
  expect([waiting(queue), onServer().length]).toEqual([0, 4320]);
});

test("a removed scale's readings are not sent again, and go only when discarded", async () => {
  const queue = await launch();
  await fill(queue, 'removed', month.slice(0, 600));
  await fill(queue);
  faultOf = ({ scaleId }) => (scaleId === 'removed' ? 404 : undefined);
  await goOnline();
  const made = calls.length;
  await pass(60 * MINUTE_MS);
  expect([waiting(queue), onServer().length, calls.length]).toEqual([600, 4320, made]);
  await queue.discardRefused('removed');
  expect(await storage.getAllKeys()).toEqual([]);
});

test('an expired sign-in keeps the readings for their own account, and no other sends or sees them', async () => {
  const queue = await launch('anna');
  await fill(queue);
  faultOf = () => 401;
  await goOnline();
  expect(useSession.getState().session).toBeNull();

  faultOf = () => undefined;
  expect(waiting(await launch('bruno'))).toBe(0);
  await queue.send();
  await pass(60 * MINUTE_MS);
  expect(onServer()).toEqual([]);

  await launch('anna');
  expect(onServer()).toEqual(month);
  expect(calls.map(({ token }) => token)).toEqual(['Bearer token-of-anna', 'Bearer token-of-anna']);
});

test('nothing goes out if the account changes while a chunk is being read', async () => {
  await fill(await launch('anna'));
  const getItem = storage.getItem;
  jest.spyOn(storage, 'getItem').mockImplementationOnce(async (key) => {
    useSession.setState({ session: { userId: 'bruno', token: 'token-of-bruno' } });
    return getItem(key);
  });
  await goOnline();
  expect(calls).toEqual([]);
});

test("signing out keeps the queue, and deleting the account removes only that account's", async () => {
  await fill(await launch('bruno'));
  await endSession('requested');
  await fill(await launch('anna'));
  await endSession('deleted');
  expect([waiting(await launch('anna')), waiting(await launch('bruno'))]).toEqual([0, 4320]);
});

test('the stored format of version 1 is sent, and a damaged or newer chunk is kept', async () => {
  await storage.setMany({
    'anna/hive/1/1/1': '{"version":1,"readi',
    'anna/hive/2/2/1': '{"version":2,"rows":[]}',
    'anna/hive/1781092200000/1781092800000/2':
      '{"version":1,"readings":[{"measuredAt":"2026-06-10T11:50:00.000Z","grossKg":55.4,"tempInC":null},' +
      '{"measuredAt":"2026-06-10T12:00:00.000Z","grossKg":-2147483.648}]}',
  });
  const queue = await launch();
  await goOnline();
  expect(onServer()).toMatchObject([{ at: NOW - 10 * MINUTE_MS, grossG: 55_400 }]);
  expect(queue.store.getState()).toMatchObject({
    refused: await storage.getAllKeys(),
    receipts: { hive: { stored: 1, duplicates: 0, rejected: 1 } },
  });
  expect(waiting(queue)).toBe(2);
});
