import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { startTestServer, type TestServer } from '../support/testServer';
import { iso, watchHive } from './support';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => {
  server.clock.set('2026-06-10T12:00:00Z');
  await server.runJobs();
});
afterAll(() => server.close());

async function goTo(instant: string) {
  server.clock.set(instant);
  await server.runJobs();
}

describe('silent scale', () => {
  test('48 hours without a report is one alert, which the next report resolves and re-arms', async () => {
    const hive = await watchHive(server);
    await hive.live(Array(6).fill(50), 5);
    const lastReportAt = iso(server.clock.now());
    await hive.wait(59);
    expect(await hive.alerts()).toEqual([]);
    for (const minutes of [1, 23 * 60, 24 * 60]) await hive.wait(minutes);
    expect(await hive.alerts()).toMatchObject([{ type: 'scale_silent', payload: { lastReportAt } }]);
    expect(await hive.card()).toMatchObject({ staleAt: '2026-06-10T13:30:00.000Z', openAlerts: [{}] });
    await hive.live([50]);
    expect(await hive.warnings()).toEqual([]);
    await hive.wait(60);
    expect(await hive.sent()).toEqual(['scale_silent', 'scale_silent']);
  });

  test.each([
    ['its first report', 1, 60, 180],
    ['hourly reports', 4, 60, 180],
    ['a report every six hours', 2, 360, 1080],
    ['a report every 20 seconds', 16, 1 / 3, 60],
  ])('after %s', async (_, count, everyMin, silentAfterMin) => {
    const hive = await watchHive(server);
    await hive.live(Array(count).fill(50), everyMin);
    await hive.wait(silentAfterMin - 1);
    expect(await hive.alerts()).toEqual([]);
    await hive.wait(1);
    expect(await hive.alerts()).toMatchObject([{ type: 'scale_silent' }]);
  });

  test.each([
    ["a firmware update's burst leaves an hourly scale hourly", 60, 10, 2, 180],
    ['an hourly scale that speeds up is followed within 150 minutes', 60, 15, 10, 60],
    ['so is one that stood on a bench for days', 3 * 24 * 60, 18, 10, 60],
  ])('%s', async (_, usualMin, count, everyMin, silentAfterMin) => {
    const hive = await watchHive(server);
    await hive.live(Array(6).fill(50), usualMin);
    await hive.live(Array(count).fill(50), everyMin);
    await hive.wait(silentAfterMin - 1);
    expect(await hive.alerts()).toEqual([]);
    await hive.wait(1);
    expect(await hive.alerts()).toMatchObject([{ type: 'scale_silent' }]);
  });

  test.each([
    ['switched on at a quarter to the hour', [15, 60.2], 180],
    ['tried at home two weeks before it went to the apiary', [14 * 24 * 60, 10, 10], 180],
    ['six-hourly, with an extra report after its second', [360, 2], 1080],
    ['updated after its second report', [60, 2, 2, 2, 54], 180],
    ['heard only twice, two weeks apart', [14 * 24 * 60], 3 * 24 * 60],
  ])('a new scale that was %s', async (_, gapsMin, silentAfterMin) => {
    const hive = await watchHive(server);
    for (const gapMin of [0, ...gapsMin]) await hive.live([50], gapMin);
    await hive.wait(silentAfterMin - 1);
    expect(await hive.alerts()).toEqual([]);
    await hive.wait(1);
    expect(await hive.alerts()).toMatchObject([{ type: 'scale_silent' }]);
  });

  test.each([
    ['a broken sensor', [{ grossKg: 'error' }], ['scale_silent']],
    ['a clock in 1970', [{ measuredAt: iso(0), grossKg: 50 }], ['scale_silent']],
    ['nothing new to tell', [], []],
  ])('hours of reports from a scale with %s', async (_, readings, sent) => {
    const hive = await watchHive(server);
    await hive.live([50]);
    for (let hour = 0; hour < 5; hour++) {
      await hive.wait(60);
      await hive.scale.report(readings);
    }
    expect(await hive.sent()).toEqual(sent);
  });

  test('goes by reports: hourly batches of minute readings are hourly, and Bluetooth is no report', async () => {
    const hive = await watchHive(server);
    for (let hour = 0; hour < 3; hour++) {
      await hive.wait(60);
      await hive.scale.report(hive.past(Array(30).fill(50), 1, 30));
      await hive.scale.report(hive.past(Array(30).fill(50), 1));
    }
    await hive.wait(179);
    await hive.user.post(`${hive.scale.path}/backfill`, { readings: hive.past([50]) });
    expect(await hive.alerts()).toEqual([]);
    await hive.wait(1);
    expect(await hive.sent()).toEqual(['scale_silent']);
  });

  test('a scale that has never reported raises nothing', async () => {
    const hive = await watchHive(server);
    await hive.wait(3 * 24 * 60);
    expect((await hive.user.get('/alerts')).body).toEqual([]);
  });
});

describe('SIM expiry', () => {
  test("comes 14 days before by the scale's calendar, once for each date", async () => {
    const hive = await watchHive(server, { timeZone: 'America/Phoenix' });
    await hive.scale.report([], { simExpiresAt: '2026-06-25' });
    await goTo('2026-06-11T06:59:00Z');
    expect(await hive.alerts('sim_expiry')).toEqual([]);
    await goTo('2026-06-11T07:00:00Z');
    expect(await hive.sent('sim_expiry')).toHaveLength(1);
    for (const simExpiresAt of ['2026-06-25', undefined, '2026-06-20', '2027-06-20']) {
      await hive.scale.report([], { simExpiresAt });
    }
    expect(await hive.alerts('sim_expiry')).toMatchObject([
      { payload: { simExpiresAt: '2026-06-25' }, resolvedAt: expect.any(String) },
      { payload: { simExpiresAt: '2026-06-20' }, resolvedAt: expect.any(String) },
    ]);
    expect(await hive.sent('sim_expiry')).toHaveLength(2);
  });

  test('leaves the card once the scale has reported after the date', async () => {
    const hive = await watchHive(server);
    await hive.scale.report([], { simExpiresAt: '2026-06-12' });
    expect(await hive.warnings()).toEqual(['sim_expiry']);
    await hive.live([50], 5 * 24 * 60);
    expect(await hive.warnings()).toEqual([]);
  });
});

describe('evening report', () => {
  const reports = async (hive: any) =>
    (await hive.alerts('evening_report')).map(({ payload }: any) => payload);
  const times = async (hive: any) =>
    (await reports(hive)).map(({ measuredAt }: any) => measuredAt.slice(5, 16));

  test("comes at the local cut-off with the Week tab's figures", async () => {
    const hive = await watchHive(server, { timeZone: 'Europe/Ljubljana', tareKg: 20 });
    await hive.scale.report([
      { measuredAt: '2026-06-09T18:00:00Z', grossKg: 50 },
      { measuredAt: '2026-06-10T12:00:00Z', grossKg: 51.2, tempInC: 34.7, tempOutC: 0 },
    ]);
    await goTo('2026-06-10T17:59:59Z');
    expect(await reports(hive)).toEqual([]);
    await goTo('2026-06-10T18:00:00Z');
    await goTo('2026-06-10T23:00:00Z');
    const figures = { day: '2026-06-10', netKg: 31.2, yieldKg: 1.2 };
    expect(await reports(hive)).toMatchObject([{ ...figures, tempInC: 34.7, tempOutC: 0 }]);
    expect((await hive.user.get(`${hive.scale.path}/yield`)).body).toContainEqual(
      expect.objectContaining(figures),
    );
    expect(await hive.sent('evening_report')).toHaveLength(1);
  });

  test.each([
    ['16:59', /^Linden meadow: net 50\.0 kg, last reading Wed,? 10 Jun, 16:59\. /],
    ['17:00', /^Linden meadow: net 50\.0 kg\. /],
  ])("says whether a last reading at %s is too early to be the evening's", async (time, words) => {
    const hive = await watchHive(server);
    server.clock.set(`2026-06-10T${time}:00Z`);
    await hive.scale.report([{ grossKg: 50 }]);
    await goTo('2026-06-10T20:00:00Z');
    expect((await hive.lastPush('evening_report'))[0]).toMatch(words);
  });

  test('waits for the reading of a scale that reports on the hour, but only for five minutes', async () => {
    server.clock.set('2026-06-10T17:00:04Z');
    const [prompt, dead] = [await watchHive(server), await watchHive(server)];
    for (const hour of ['18', '19']) {
      server.clock.set(`2026-06-10T${hour}:00:04Z`);
      for (const hive of [prompt, dead]) await hive.scale.report([{ grossKg: 50 }]);
    }
    await goTo('2026-06-10T20:00:01Z');
    await prompt.scale.report([{ measuredAt: '2026-06-10T20:00:00Z', grossKg: 50.5 }]);
    await goTo('2026-06-10T20:00:06Z');
    expect([await reports(prompt), await reports(dead)]).toMatchObject([[{ netKg: 50.5 }], []]);
    await goTo('2026-06-10T20:05:00Z');
    expect(await reports(dead)).toMatchObject([{ netKg: 50 }]);
  });

  test.each([
    ['an earlier hour still to come', '12:00', { cutoffHour: 15 }, ['06-10T15:00', '06-11T15:00']],
    ['an hour that has passed', '16:00', { cutoffHour: 15 }, ['06-10T15:00', '06-11T15:00']],
    ['a later hour, after the report', '21:00', { cutoffHour: 22 }, ['06-10T20:00', '06-11T22:00']],
    ['another zone', '12:00', { timeZone: 'Asia/Kolkata' }, ['06-10T14:30', '06-11T14:30']],
  ])('moved to %s, it comes once on each day', async (_, changedAt, change, expected) => {
    const hive = await watchHive(server);
    await hive.scale.report([{ grossKg: 50 }]);
    await goTo(`2026-06-10T${changedAt}:00Z`);
    await hive.user.patch(hive.scale.path, change);
    for (const instant of ['10T22:30', '11T10:00', '11T22:30']) await goTo(`2026-06-${instant}:00Z`);
    expect(await times(hive)).toEqual(expected);
  });

  test.each([
    ['2026-10-24T12:00:00Z', ['10-25T01:00', '10-26T01:00']],
    ['2027-03-27T12:00:00Z', ['03-28T01:00', '03-29T00:00']],
  ])('a cut-off inside the clock change after %s comes once', async (start, expected) => {
    server.clock.set(start);
    const hive = await watchHive(server, { timeZone: 'Europe/Paris', cutoffHour: 2 });
    await hive.scale.report([{ grossKg: 50 }]);
    for (let hour = 0; hour < 40; hour++) await hive.wait(60);
    expect(await times(hive)).toEqual(expected);
  });

  test('missed days give one report, with no old figure, and a scale out of use gives none', async () => {
    const hive = await watchHive(server);
    await hive.scale.report([{ grossKg: 50 }]);
    await goTo('2026-06-13T21:00:00Z');
    await goTo('2026-06-20T21:00:00Z');
    expect(await reports(hive)).toMatchObject([{ day: '2026-06-13', netKg: null, yieldKg: null }]);
  });
});

test("a scale that the database cannot work with stops no other scale's rules, and catches up once mended", async () => {
  const [broken, sound] = [await watchHive(server), await watchHive(server)];
  for (const hive of [broken, sound]) await hive.scale.report([{ grossKg: 50 }]);
  const { db } = server.context.database;
  await sql`alter table outbox add constraint poison check (user_id <> ${sql.lit(broken.user.id)})`.execute(
    db,
  );
  await sound.wait(180);
  expect([await broken.sent(), await sound.sent()]).toEqual([[], ['scale_silent']]);
  await sql`alter table outbox drop constraint poison`.execute(db);
  await broken.wait(5);
  expect(await broken.sent()).toEqual(['scale_silent']);
});
