import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@beehive/core/time';
import { httpClient, startTestServer, type TestServer } from '@beehive/server/testing/testServer';

import { Modem } from '../src/gsm/modem';
import { SimulatedScale } from '../src/scale';

const ADMIN_TOKEN = 'the-operator-of-this-test-server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ env: { ADMIN_TOKEN } })));
afterAll(() => server.close());

async function install(options = {}) {
  const owner = await server.signIn();
  const { imei, deviceKey, path } = await owner.addScale({ tareKg: 20.5 });
  const scale = new SimulatedScale({
    imei,
    clock: server.clock.now,
    installedAt: server.clock.now(),
    ...options,
  });
  const uplink = { serverUrl: server.url, deviceKey };
  return { owner, path, scale, uplink, modem: new Modem(scale, uplink) };
}

test("a scale sends each reading once, and adopts its owner's settings", async () => {
  const { scale, modem } = await install();
  expect(await modem.report()).toMatchObject({ stored: 1 });
  server.clock.advance(HOUR_MS);
  expect(await modem.report()).toMatchObject({ stored: 6, duplicates: 0, rejected: [] });
  expect(scale.settings.tareKg).toBe(20.5);
});

test('a memory larger than one request arrives whole', async () => {
  const { modem } = await install({ intervalMs: MINUTE_MS, installedAt: server.clock.now() - 8 * DAY_MS });
  expect(await modem.report()).toMatchObject({ stored: 8 * 1440 + 1 });
});

test('what an outage or a refusal held up is sent afterwards', async () => {
  const { scale, modem, uplink } = await install();
  const { deviceKey } = uplink;
  scale.start('outage', 2 * HOUR_MS);
  server.clock.advance(HOUR_MS);
  expect(await modem.report()).toBeNull();

  server.clock.advance(2 * HOUR_MS);
  uplink.deviceKey = 'wrong';
  await expect(modem.report()).rejects.toMatchObject({ status: 401 });
  uplink.deviceKey = deviceKey;
  expect(await modem.report()).toMatchObject({ stored: 19, duplicates: 0 });
});

test('a reply that breaks off counts as none, and the readings wait', async () => {
  const { modem, uplink } = await install();
  const broken = createServer((_request, response) => response.end('{"stored":'));
  await once(broken.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void broken.close());
  uplink.serverUrl = `http://127.0.0.1:${broken.address().port}`;
  await expect(modem.report()).rejects.toMatchObject({
    status: null,
    message: expect.stringMatching(/^No answer/),
  });
  uplink.serverUrl = server.url;
  expect(await modem.report()).toMatchObject({ stored: 1 });
});

test('a theft sounds the siren until the owner silences it', async () => {
  const { owner, path, scale, modem } = await install();
  await modem.report();
  scale.start('theft');
  server.clock.advance(10 * MINUTE_MS);
  await modem.report();
  expect((await owner.get(`${path}/alerts`)).body).toMatchObject([{ type: 'moved' }]);
  expect(scale.sirenOn).toBe(true);

  await owner.post(`${path}/silence-alarm`, {});
  await modem.report();
  expect(scale.sirenOn).toBe(false);
});

describe('a firmware update', () => {
  const IMAGE = 'the bytes of a firmware image';
  const downloads = createServer((request, response) => {
    response.statusCode = request.url === '/missing' ? 404 : 200;
    response.end(request.url === '/good' ? IMAGE : IMAGE.slice(1));
  });
  beforeAll(() => once(downloads.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => void downloads.close());

  async function update({ owner, path, modem }, file) {
    await httpClient(server.url, ADMIN_TOKEN).post('/admin/firmware', {
      version: '1.5.0',
      url: `http://127.0.0.1:${downloads.address().port}/${file}`,
      sha256: createHash('sha256').update(IMAGE).digest('hex'),
    });
    await modem.report();
    await owner.post(`${path}/firmware`, {});
    do await modem.report();
    while (modem.isUpdating);
    return (await owner.get(`${path}/firmware`)).body;
  }

  test.each([
    ['cut-short', 'The SHA-256 of the download does not match'],
    ['missing', 'The download failed with HTTP 404'],
  ])('from a %s image keeps the old version', async (file, error) => {
    expect(await update(await install(), file)).toMatchObject({
      currentVersion: '1.4.2',
      update: { state: 'failed', error },
    });
  });

  test('fails on demand, and installs on the next try', async () => {
    const station = await install();
    station.modem.failNextUpdate = true;
    expect(await update(station, 'good')).toMatchObject({
      currentVersion: '1.4.2',
      update: { state: 'failed' },
    });
    expect(await update(station, 'good')).toMatchObject({
      currentVersion: '1.5.0',
      update: { state: 'done' },
    });
  });
});
