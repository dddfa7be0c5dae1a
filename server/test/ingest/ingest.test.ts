import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { reportReplySchema } from '@beehive/core/api/ingest';
import { imeiFromSerial } from '@beehive/core/imei';
import { MINUTE_MS } from '@beehive/core/time';

import { hashSecret } from '../../src/secrets';
import { iso, watchHive } from '../alerts/support';
import { shareWith } from '../support/sharing';
import { httpClient, startTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ standIn: false })));
afterAll(() => server.close());

const storedOf = ({ id }: { id: string }) =>
  server.context.database.db
    .selectFrom('measurements')
    .selectAll()
    .where('scaleId', '=', id)
    .orderBy('measuredAt')
    .execute();
const gramsOf = async (scale: { id: string }) => (await storedOf(scale)).map(({ grossG }) => grossG);

describe('readings', () => {
  test('the reply counts them and carries the time and the settings', async () => {
    const hive = await watchHive(server, { tareKg: 20.5 });
    const [first, second] = hive.past([50.001, 50.002]);
    const { body } = await hive.scale.report([second, first, { ...second, grossKg: 9 }, { grossKg: 50 }]);
    expect(reportReplySchema.parse(body)).toEqual({
      stored: 2,
      duplicates: 1,
      rejected: [{ index: 3, reason: expect.stringContaining('measuredAt is missing') }],
      serverTime: iso(server.clock.now()),
      settings: {
        tareKg: 20.5,
        cutoffHour: 20,
        alarmRadiusM: 200,
        checkPeriodMin: 60,
        homeLat: null,
        homeLon: null,
      },
      commands: [],
    });
    expect(await gramsOf(hive.scale)).toEqual([50_001, 50_002]);
  });

  test.each([undefined, null, 'error', '', -2147483.648])(
    'weight %j is rejected, never stored as 0',
    async (grossKg) => {
      const hive = await watchHive(server);
      const { body } = await hive.scale.report(hive.past([50, { grossKg, tempInC: 34 }, 50]));
      expect(body).toMatchObject({
        stored: 2,
        rejected: [{ index: 1, reason: expect.stringMatching(/^grossKg/) }],
      });
      expect(await hive.alerts()).toEqual([]);
    },
  );

  test('faulty temperatures become null, zero stays, and the weight is kept', async () => {
    const hive = await watchHive(server);
    await hive.scale.report(hive.past([{ tempInC: null }, { tempInC: 85, tempOutC: -127 }, { tempOutC: 0 }]));
    expect(await storedOf(hive.scale)).toMatchObject([
      { tempInC: null, tempOutC: null },
      { tempInC: null, tempOutC: null },
      { tempInC: null, tempOutC: 0 },
    ]);
  });

  test.each(['1970-01-01T00:00:00Z', '2027-06-10T12:00:00Z'])(
    'after a time of %s, alerts still come',
    async (measuredAt) => {
      const hive = await watchHive(server);
      expect((await hive.scale.report([{ measuredAt, grossKg: 50 }])).body.rejected).toHaveLength(1);
      await hive.live([50, 47]);
      expect(await hive.sent()).toEqual(['sudden_loss']);
    },
  );

  test('none is lost or merged across a clock change, and a millisecond is kept', async () => {
    const { scale } = await watchHive(server, { timeZone: 'Europe/Paris' });
    const times = ['02:30:00+02:00', '02:30:00+01:00', '02:30:00.001+01:00'].map(
      (time) => `2023-10-29T${time}`,
    );
    await scale.report(times.map((measuredAt) => ({ measuredAt, grossKg: 50 })));
    expect((await storedOf(scale)).map(({ measuredAt }) => measuredAt)).toEqual(
      times.map((time) => iso(Date.parse(time))),
    );
  });

  test('one reading by Bluetooth and again by GSM is stored once', async () => {
    const hive = await watchHive(server);
    const readings = hive.past([50, 50.1]);
    const { body } = await hive.user.post(`${hive.scale.path}/backfill`, { readings: readings.slice(1) });
    expect(body).toEqual({ stored: 1, duplicates: 0, rejected: [] });
    expect((await hive.card()).lastReportAt).toBeNull();
    expect((await hive.scale.report(readings)).body).toMatchObject({ stored: 1, duplicates: 1 });
    expect((await storedOf(hive.scale)).map(({ source }) => source)).toEqual(['gsm', 'ble_backfill']);
  });

  test('readings with no time that arrive in one millisecond are all kept and judged', async () => {
    const hive = await watchHive(server);
    await Promise.all([50, 50, 50].map((grossKg) => hive.scale.report([{ grossKg }])));
    await hive.scale.report([{ grossKg: 47 }]);
    expect(await gramsOf(hive.scale)).toEqual([50_000, 50_000, 50_000, 47_000]);
    expect(await hive.sent()).toEqual(['sudden_loss']);
  });

  test('a report without readings or with garbled details changes nothing that is known', async () => {
    const hive = await watchHive(server);
    await hive.scale.report([], { firmwareVersion: '1.4.2', simExpiresAt: '2027-01-31' });
    expect((await hive.scale.report([], { firmwareVersion: 7, simExpiresAt: '0000-00-00' })).status).toBe(
      200,
    );
    expect(await hive.card()).toMatchObject({
      firmwareVersion: '1.4.2',
      simExpiresAt: '2027-01-31',
      latest: null,
    });
  });
});

test.each(['', 'json', 'text/plain', 'application/json charset=utf-8'])(
  'a report labelled "%s" is stored',
  async (label) => {
    const { scale } = await watchHive(server);
    await fetch(`${server.url}/ingest`, {
      method: 'POST',
      headers: { authorization: `Bearer ${scale.deviceKey}`, 'content-type': label },
      body: JSON.stringify({ imei: scale.imei, readings: [{ grossKg: 50 }] }),
    });
    expect(await gramsOf(scale)).toEqual([50_000]);
  },
);

describe('refusals', () => {
  const readings = [{ grossKg: 50 }];

  test('each names its cause and stores nothing', async () => {
    const [{ scale }, { scale: other }] = [await watchHive(server), await watchHive(server)];
    const { imei, deviceKey } = scale;
    const send = async (key: string | undefined, body: unknown) => {
      const response = await fetch(`${server.url}/ingest`, {
        method: 'POST',
        headers: key ? { authorization: `Bearer ${key}` } : {},
        body: typeof body === 'string' ? body : JSON.stringify(body),
      });
      const { code, field = '' } = (await response.json()) as any;
      return `${response.status} ${code} ${field}`.trim();
    };
    expect(await send(undefined, { imei, readings })).toBe('401 missing_device_key');
    expect(await send(other.deviceKey, { imei, readings })).toBe('401 wrong_device_key');
    expect(await send(deviceKey, { imei: imeiFromSerial(777_000), readings })).toBe('401 wrong_device_key');
    expect(await send(deviceKey, { imei: '350000000000001', readings })).toBe('400 invalid_input imei');
    expect(await send(deviceKey, { imei })).toBe('400 invalid_input readings');
    expect(await send(deviceKey, { imei, readings: Array(10_001).fill(readings[0]) })).toBe(
      '400 invalid_input readings',
    );
    expect(await send(deviceKey, '{"imei":')).toBe('400 invalid_json');
    expect(await gramsOf(scale)).toEqual([]);
    expect(await send(deviceKey, { imei: imei.replace(/^\d{8}/, '$& - '), readings })).toBe('200 undefined');
  });

  test('only the owner may backfill', async () => {
    const hive = await watchHive(server);
    const [viewer, stranger] = [await server.signIn(), await server.signIn()];
    await shareWith(hive.user, hive.scale, viewer);
    expect((await viewer.post(`${hive.scale.path}/backfill`, { readings })).status).toBe(403);
    expect((await stranger.post(`${hive.scale.path}/backfill`, { readings })).status).toBe(404);
    expect(await gramsOf(hive.scale)).toEqual([]);
  });

  test('a scale has 600 reports a minute, which a wrong key cannot use up', async () => {
    const { scale } = await watchHive(server);
    const statuses = async (key: string, count: number) => {
      const report = { method: 'POST', url: '/ingest', headers: { authorization: `Bearer ${key}` } } as const;
      const body = { imei: scale.imei, readings: [] };
      const replies = await Promise.all(
        Array.from({ length: count }, () => server.app.inject({ ...report, body })),
      );
      return [...new Set(replies.map(({ statusCode }) => statusCode))];
    };
    expect(await statuses('wrong', 50)).toEqual([401]);
    expect(await statuses(scale.deviceKey, 600)).toEqual([200]);
    expect(await scale.report(readings)).toMatchObject({
      status: 429,
      body: { message: /600 reports a minute/ },
    });
    server.clock.advance(MINUTE_MS);
    expect((await scale.report(readings)).body.stored).toBe(1);
  });

  test("a maker's key waits for an owner, and gives no owner an earlier one's readings", async () => {
    const imei = imeiFromSerial(777_001);
    await server.context.database.db
      .insertInto('deviceKeys')
      .values({ imei, keyHash: hashSecret('maker-key'), fromMaker: true })
      .execute();
    const report = (readings: unknown[]) =>
      httpClient(server.url, 'maker-key').post('/ingest', { imei, readings });
    expect(await report(readings)).toMatchObject({ status: 404, body: { code: 'scale_not_added' } });

    const seller = await watchHive(server, { imei });
    const memory = seller.past([50, 51]);
    await report(memory);
    server.clock.advance(MINUTE_MS);
    const [neverSent] = seller.past([52]);
    await seller.user.delete(seller.scale.path);
    const buyer = await watchHive(server, { imei });
    server.clock.advance(MINUTE_MS);
    const { body } = await report([memory[0], 'garbled', ...buyer.past([20]), neverSent]);
    const anotherOwner = expect.stringContaining('another owner');
    expect(body).toMatchObject({
      stored: 1,
      duplicates: 0,
      rejected: [{ index: 0, reason: anotherOwner }, { index: 1 }, { index: 3, reason: anotherOwner }],
    });
    expect(await gramsOf(buyer.scale)).toEqual([20_000]);

    await buyer.user.delete(buyer.scale.path);
    await buyer.user.addScale({ imei });
    expect((await report([neverSent, ...buyer.past([20])])).body).toMatchObject({
      stored: 1,
      rejected: [{ index: 0 }],
    });
  });

  test.each(['scale', 'account'])(
    "with any other key too, a buyer gets neither the seller's readings nor their apiary, after the %s was removed",
    async (removed) => {
      const seller = await watchHive(server);
      const atSellers = [50, 51].map((grossKg) => ({ grossKg, lat: 46, lon: 14 }));
      server.clock.advance(MINUTE_MS);
      // One from before the scale was added, and one that the seller never got.
      const memory = seller.past(atSellers);
      await seller.scale.report(memory.slice(0, 1));
      await seller.user.delete(removed === 'scale' ? seller.scale.path : '/me');
      const buyer = await watchHive(server, { imei: seller.scale.imei });
      const { body } = await buyer.user.post(`${buyer.scale.path}/backfill`, { readings: memory });
      expect(body).toMatchObject({ stored: 0, rejected: [{ index: 0 }, { index: 1 }] });
      await buyer.live([{ lat: 47, lon: 15 }]);
      expect(await buyer.card()).toMatchObject({ homeLat: 47, openAlerts: [] });
    },
  );

  test('an owner keeps their own history when they add a scale again, also after a wrong claim', async () => {
    const owner = await watchHive(server);
    const { imei, path } = owner.scale;
    await owner.live([50]);
    await owner.user.delete(path);
    const claimant = await watchHive(server, { imei });
    server.clock.advance(5 * MINUTE_MS);
    await claimant.user.delete(claimant.scale.path);
    const again = await owner.user.addScale({ imei });
    expect((await again.report(owner.past([50, 51]))).body.stored).toBe(2);
  });
});

test('an upload that the database refuses leaves nothing behind and does not fail its group', async () => {
  const hives = [await watchHive(server), await watchHive(server), await watchHive(server)];
  await sql`alter table outbox add constraint poison check (user_id <> ${sql.lit(hives[1]!.user.id)})`.execute(
    server.context.database.db,
  );
  const replies = await Promise.all(
    hives.map(({ scale: { imei, deviceKey }, past }) =>
      server.app.inject({
        method: 'POST',
        url: '/ingest',
        headers: { authorization: `Bearer ${deviceKey}` },
        body: { imei, readings: past([50, 40]) },
      }),
    ),
  );
  await sql`alter table outbox drop constraint poison`.execute(server.context.database.db);
  expect(replies.map(({ statusCode }) => statusCode)).toEqual([200, 500, 200]);
  expect(await gramsOf(hives[1]!.scale)).toEqual([]);

  await hives[1]!.scale.report(hives[1]!.past([50, 40]));
  for (const hive of hives) expect(await hive.sent()).toEqual(['sudden_loss']);
});
