import { afterAll, beforeAll, expect, test } from 'vitest';

import { DAY_MS, MINUTE_MS } from '@beehive/core/time';

import { ADMIN_TOKEN, RELEASE } from './support/routes';
import { httpClient, startTestServer, type TestServer } from './support/testServer';

let server: TestServer;
const publish = (fields: object) =>
  httpClient(server.url, ADMIN_TOKEN).post('/admin/firmware', { ...RELEASE, ...fields });

beforeAll(async () => {
  server = await startTestServer({ env: { ADMIN_TOKEN } });
  for (const version of ['1.9.0', 'v1.10.0', '2.0.0-beta.2']) await publish({ version });
});
afterAll(() => server.close());

async function scaleOn(firmwareVersion?: string, batteryPct: number | null = 80) {
  const owner = await server.signIn();
  const scale = await owner.addScale();
  await scale.report([{ grossKg: 40, batteryPct }], { firmwareVersion });
  return {
    start: (body?: object) => owner.post(`${scale.path}/firmware`, body),
    read: async () => (await owner.get(`${scale.path}/firmware`)).body,
    /** Gives the reply's commands. */
    report: async (rest = {}, reading = {}) =>
      (await scale.report([{ grossKg: 40, ...reading }], rest)).body.commands,
  };
}

test.each([
  ['1.4.2', '1.10.0'],
  ['1.9', '1.10.0'],
  ['FW_1.04.2', '1.10.0'],
  ['v1.10.0', null],
  ['3.0.0', null],
  ['2.0.0-beta.1', '2.0.0-beta.2'],
  ['unknown', null],
  [undefined, null],
])('a scale on %s is offered %s', async (version, offered) => {
  expect((await (await scaleOn(version)).read()).availableVersion).toBe(offered);
});

test.each([
  [29, 409],
  [null, 409],
  [30, 200],
])('with a battery of %s, starting gives %i', async (batteryPct, status) => {
  const scale = await scaleOn('1.4.2', batteryPct);
  expect((await scale.start()).status).toBe(status);
  expect(await scale.report()).toHaveLength(status === 200 ? 1 : 0);
});

test('the confirmed version is sent until the scale answers, and followed to its end', async () => {
  const scale = await scaleOn('1.4.2');
  const { id } = (await scale.start({ version: '1.9.0' })).body.update;
  const command = { type: 'update_firmware', id, ...RELEASE, version: '1.9.0' };
  expect([await scale.report(), await scale.report()]).toEqual([[command], [command]]);
  expect(await scale.report({ firmwareUpdate: { id, state: 'downloading', progressPct: 40 } })).toEqual([]);
  expect((await scale.read()).update).toMatchObject({ state: 'downloading', progressPct: 40 });
  await scale.report({ firmwareVersion: '1.9.0' });
  expect(await scale.read()).toMatchObject({ availableVersion: '1.10.0', update: { state: 'done' } });
});

test('of two starts at once one is taken, and an older or unknown version is refused', async () => {
  const scale = await scaleOn('1.9.0');
  for (const version of ['1.9.0', '7.0.0', 'latest'])
    expect((await scale.start({ version })).body.code).toBe('no_newer_firmware');
  const replies = await Promise.all([scale.start(), scale.start()]);
  expect(replies.map(({ body }) => body.code).sort()).toEqual(['update_under_way', undefined]);
});

test('a battery that has fallen since the start stops the update', async () => {
  const scale = await scaleOn('1.4.2');
  await scale.start();
  expect(await scale.report({}, { batteryPct: 25 })).toEqual([]);
  expect((await scale.read()).update).toMatchObject({ state: 'failed', failure: 'battery_too_low' });
});

test("a failure keeps the scale's words, however many, and a retry ignores word of it", async () => {
  const scale = await scaleOn('1.4.2');
  const { id } = (await scale.start()).body.update;
  const firmwareUpdate = { id, state: 'failed', error: 'Flash write failed. '.repeat(20) };
  await scale.report({ firmwareUpdate });
  expect(await scale.read()).toMatchObject({
    currentVersion: '1.4.2',
    update: { failure: 'scale_error', error: expect.stringContaining('Flash write failed') },
  });
  await scale.start();
  expect(await scale.report({ firmwareUpdate })).toHaveLength(1);
});

test('an update with no answer fails, and is not sent to a scale that returns later', async () => {
  const scale = await scaleOn('1.4.2');
  await scale.start();
  server.clock.advance(30 * MINUTE_MS);
  expect((await scale.read()).update.state).toBe('waiting');
  server.clock.advance(DAY_MS);
  expect(await scale.report({}, { batteryPct: 80 })).toEqual([]);
  expect((await scale.read()).update).toMatchObject({ state: 'failed', failure: 'no_answer' });
});

test.each([{ version: '1.5' }, { sha256: 'abc' }, { url: 'ftp://firmware.example/a' }])(
  'a release with %j is refused by its field',
  async (fields) => {
    expect((await publish(fields)).body.field).toBe(Object.keys(fields)[0]);
  },
);
