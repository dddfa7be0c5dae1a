import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';

import { scaleSchema } from '@beehive/core/api/scale';
import { imeiFromSerial } from '@beehive/core/imei';

import { asUser } from '../src/database/asUser';
import { httpClient, startTestServer } from './support/testServer';

const server = await startTestServer();
const { database } = server.context;
afterAll(server.close);

test('a new scale has the defaults and no made-up reading', async () => {
  const user = await server.signIn();
  await user.addScale({ imei: '49 015420-323751 8', timeZone: 'america/new york' });
  const [scale] = (await user.get('/scales')).body;
  expect(scaleSchema.strict().parse(scale)).toMatchObject({
    imei: '490154203237518',
    role: 'owner',
    timeZone: 'America/New_York',
    utcOffsetMin: -240,
    today: '2026-06-10',
    tareKg: 0,
    lossThresholdKg: 2,
    cutoffHour: 20,
    alarmRadiusM: 200,
    checkPeriodMin: 60,
    latest: null,
    lastReportAt: null,
    todayYieldKg: null,
  });
});

test('net is gross less tare, exactly', async () => {
  const user = await server.signIn();
  const scale = await user.addScale();
  await scale.report([{ grossKg: 55.4, tempInC: 34.6, tempOutC: 0 }]);
  const { body } = await user.patch(scale.path, { tareKg: '20,1' });
  expect(scaleSchema.parse(body).latest).toMatchObject({
    grossKg: 55.4,
    netKg: 35.3,
    tempInC: 34.6,
    tempOutC: 0,
  });
});

test('a mistyped or taken IMEI adds nothing', async () => {
  const [first, second] = [await server.signIn(), await server.signIn()];
  const { imei } = await first.addScale();
  expect(await second.post('/scales', { imei: '490154203237519', name: 'A' })).toMatchObject({
    status: 400,
    body: { field: 'imei', message: expect.stringContaining('Luhn') },
  });
  expect(await second.post('/scales', { imei, name: 'A' })).toMatchObject({
    status: 409,
    body: { message: 'Scale already registered' },
  });
  expect((await second.get('/scales')).body).toEqual([]);
});

test.each([
  [{ cutoffHour: 24 }, 'cutoffHour'],
  [{ timeZone: 'Mars/Olympus' }, 'timeZone'],
  [{ timeZone: 'CET' }, 'timeZone'],
  [{ tareKg: 'heavy' }, 'tareKg'],
  [{ tarekg: 20 }, 'tarekg'],
])('%j is refused by name and changes nothing', async (change, named) => {
  const user = await server.signIn();
  const scale = await user.addScale();
  const { status, body } = await user.patch(scale.path, { name: 'Renamed', ...change });
  expect([status, body.message]).toEqual([400, expect.stringContaining(named)]);
  expect((await user.get(scale.path)).body.name).toBe('Linden meadow');
});

test('groups are one level deep and within one account', async () => {
  const [user, stranger] = [await server.signIn(), await server.signIn()];
  const [main, other, foreign] = [await user.addScale(), await user.addScale(), await stranger.addScale()];
  const auxiliary = await user.addScale({ parentScaleId: main.id });
  for (const [scale, parent] of [
    [other, auxiliary],
    [main, other],
    [other, other],
  ]) {
    expect((await user.patch(scale.path, { parentScaleId: parent.id })).body.code).toBe('nested_auxiliary');
  }
  expect((await user.patch(other.path, { parentScaleId: foreign.id })).body.field).toBe('parentScaleId');

  await user.delete(main.path);
  expect((await user.get(auxiliary.path)).body.parentScaleId).toBeNull();
});

test('two regroupings at once cannot nest', async () => {
  const user = await server.signIn();
  const [a, b, c] = [await user.addScale(), await user.addScale(), await user.addScale()];
  const replies = await Promise.all([
    user.patch(a.path, { parentScaleId: b.id }),
    user.patch(b.path, { parentScaleId: c.id }),
  ]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test("another account's scale is not found, over HTTP or in SQL", async () => {
  const [owner, stranger] = [await server.signIn(), await server.signIn()];
  const scale = await owner.addScale();
  await scale.report([{ grossKg: 40 }]);
  const replies = [
    stranger.get(scale.path),
    stranger.patch(scale.path, { tareKg: 1 }),
    stranger.delete(scale.path),
    stranger.get('/scales/7'),
  ];
  for (const reply of replies) expect((await reply).status).toBe(404);
  const seen = await asUser(database, stranger.id, (db) =>
    sql`select from measurements union all select from scales`.execute(db),
  );
  expect(seen.rows).toEqual([]);
});

test('every table has row-level security', async () => {
  const { rows } = await sql`
    select tablename from pg_tables where schemaname = 'public' and not rowsecurity and tablename <> 'migrations'
  `.execute(database.db);
  expect(rows).toEqual([]);
});

test('a new device key replaces the old one', async () => {
  const user = await server.signIn();
  const scale = await user.addScale();
  const { deviceKey } = (await user.post(`${scale.path}/device-key`)).body;
  expect((await scale.report([{ grossKg: 40 }])).status).toBe(401);
  const reply = await httpClient(server.url, deviceKey).post('/ingest', {
    imei: scale.imei,
    readings: [{ grossKg: 40 }],
  });
  expect(reply.body.stored).toBe(1);
});

test('an account holds 500 scales', async () => {
  const user = await server.signIn();
  const scales = Array.from({ length: 499 }, (_, index) => ({
    imei: imeiFromSerial(1e6 + index),
    name: `Hive ${index}`,
    ownerId: user.id,
    createdAt: '2026-01-01T00:00:00Z',
  }));
  await database.db.insertInto('scales').values(scales).execute();
  const add = (serial: number) => user.post('/scales', { imei: imeiFromSerial(serial), name: 'One more' });
  const replies = await Promise.all([add(2e6), add(2e6 + 1)]);
  expect(replies.map(({ body }) => body.code).sort()).toEqual(['too_many_scales', undefined]);
});
