import { afterAll, beforeAll, expect, test } from 'vitest';

import { imeiFromSerial } from '@beehive/core/imei';

import { httpClient, startTestServer, type TestServer } from './support/testServer';

const ADMIN_TOKEN = 'the-operators-own-token';
const deviceKey = 'c1f0a7d2e95b48a3b6d4';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ env: { ADMIN_TOKEN } })));
afterAll(() => server.close());

const register = (body: unknown, token = ADMIN_TOKEN) =>
  httpClient(server.url, token).post('/admin/devices', body);
const report = (imei: string, readings: object[]) =>
  httpClient(server.url, deviceKey).post('/ingest', { imei, readings });

test('only the operator registers keys, and one bad device refuses its whole list', async () => {
  const [imei, other] = [imeiFromSerial(8001), imeiFromSerial(8002)];
  expect((await register({ imei, deviceKey }, (await server.signIn()).token)).status).toBe(401);
  for (const bad of [
    { imei: other, deviceKey: 'short' },
    { imei: other, deviceKey: `key-${other}` },
    { imei: '490154203237519', deviceKey },
    { imei, deviceKey: `${deviceKey}2` },
  ]) {
    expect((await register([{ imei, deviceKey }, bad])).status).toBe(400);
  }
  expect((await report(imei, [{ grossKg: 40 }])).body.code).toBe('wrong_device_key');
  expect((await register({ imei, deviceKey })).body).toEqual({ registered: 1, alreadyAdded: [] });
  expect((await report(imei, [{ grossKg: 40 }])).body.code).toBe('scale_not_added');
});

test('a fault is named by its field, and in a list by its place too', async () => {
  const bad = { imei: '490154203237519', deviceKey };
  expect((await register(bad)).body).toMatchObject({
    field: 'imei',
    message: expect.stringMatching(/^imei fails/),
  });
  expect((await register([{ imei: imeiFromSerial(8005), deviceKey }, bad])).body.field).toBe('1.imei');
});

test("a maker's key replaces the one that the app made", async () => {
  const scale = await (await server.signIn()).addScale();
  expect((await register({ imei: scale.imei, deviceKey })).body.alreadyAdded).toEqual([scale.imei]);
  expect((await scale.report([{ grossKg: 40 }])).status).toBe(401);
  expect((await report(scale.imei, [{ grossKg: 40 }])).body.stored).toBe(1);
});

test.each([
  ['removes the scale', 8003],
  ['deletes the account', 8004],
])("a maker's key outlives an owner who %s, but their readings do not", async (leaving, serial) => {
  const imei = imeiFromSerial(serial);
  const [seller, buyer] = [await server.signIn(), await server.signIn()];
  await register({ imei, deviceKey });
  const sold = await seller.addScale({ imei });
  expect(sold.deviceKey).toBeNull();
  const memory = [{ measuredAt: new Date(server.clock.now()).toISOString(), grossKg: 61.5 }];
  expect((await report(imei, memory)).body.stored).toBe(1);
  await seller.delete(leaving === 'removes the scale' ? sold.path : '/me');

  const bought = await buyer.addScale({ imei });
  expect((await buyer.post(`${bought.path}/backfill`, { readings: memory })).body.stored).toBe(0);
  server.clock.advance(600_000);
  const fresh = { measuredAt: new Date(server.clock.now()).toISOString(), grossKg: 20.5 };
  expect((await report(imei, [...memory, fresh])).body).toMatchObject({
    stored: 1,
    rejected: [{ index: 0 }],
  });
  const csv = (await buyer.get(`${bought.path}/export.csv`)).body;
  expect(csv).toContain('20.5');
  expect(csv).not.toContain('61.5');
});

test('the OpenAPI description gives each route its summary, caller and schemas', async () => {
  const { paths } = (await server.nobody.get('/openapi.json')).body;
  const unnamed = Object.entries<any>(paths).filter(([, methods]) =>
    Object.values<any>(methods).some(({ summary }) => !summary),
  );
  expect(unnamed.map(([url]) => url)).toEqual([]);
  expect(paths['/health'].get.security).toEqual([]);
  expect(paths['/ingest'].post.security).toEqual([{ device: [] }]);
  expect(paths['/admin/devices'].post.security).toEqual([{ operator: [] }]);
  expect(JSON.stringify(paths['/admin/devices'].post.requestBody)).toContain('deviceKey');
  const { security, requestBody, responses } = paths['/scales'].post;
  expect(security).toEqual([{ user: [] }]);
  expect(requestBody.content['application/json'].schema.required).toEqual(['name', 'imei']);
  expect(Object.keys(responses)).toEqual(['201', 'default']);
});
