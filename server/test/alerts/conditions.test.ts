import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { shareWith } from '../support/sharing';
import { startTestServer, type TestServer } from '../support/testServer';
import { iso, watchHive } from './support';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const battery = (...levels: (number | null)[]) => levels.map((batteryPct) => ({ batteryPct }));
const signal = (...levels: number[]) => levels.map((signalDbm) => ({ signalDbm }));
/** Fixes this many metres north of one spot. */
const north = (...metres: number[]) => metres.map((m) => ({ lat: 46 + m / 111_195, lon: 14 }));

describe('low battery', () => {
  test('21, 19, 21, 11, 15 is one alert, and only 30 % re-arms it', async () => {
    const hive = await watchHive(server);
    await hive.live(battery(21, 20, 19, 21, 11, null, 15, 29, 0));
    expect(await hive.alerts()).toMatchObject([{ type: 'low_battery', payload: { batteryPct: 19 } }]);
    expect(await hive.warnings()).toEqual(['low_battery']);
    await hive.live(battery(30));
    expect(await hive.warnings()).toEqual([]);
    await hive.live(battery(0));
    expect(await hive.sent()).toEqual(['low_battery', 'low_battery']);
  });

  test('a dip inside a batch is sent only once the battery is low again', async () => {
    const hive = await watchHive(server);
    await hive.scale.report(hive.past(battery(21, 19, 22)));
    expect(await hive.sent()).toEqual([]);
    await hive.live(battery(18, 17));
    expect(await hive.sent()).toEqual(['low_battery']);
  });

  test("the early part of a phone's upload sends nothing that the next part undoes", async () => {
    const hive = await watchHive(server);
    for (const readings of [hive.past(battery(25, 15), 60, 3000), hive.past(battery(15, 95), 60)]) {
      await hive.user.post(`${hive.scale.path}/backfill`, { readings });
    }
    expect(await hive.alerts()).toHaveLength(1);
    expect(await hive.sent()).toEqual([]);
  });

  test('what holds at a recent part is sent after ten minutes if the rest never comes', async () => {
    const hive = await watchHive(server);
    await hive.user.post(`${hive.scale.path}/backfill`, {
      readings: hive.past(battery(30, 10), 5, 60),
      more: true,
    });
    await hive.wait(9);
    expect(await hive.sent()).toEqual([]);
    await hive.wait(1);
    expect(await hive.sent()).toEqual(['low_battery']);
  });
});

describe('weak signal', () => {
  test('is raised again only after −95 dBm, and once a day at most', async () => {
    const hive = await watchHive(server);
    await hive.live(signal(-100, 99, -101, -96, -105, -95, -103));
    expect(await hive.alerts()).toMatchObject([
      { payload: { signalDbm: -101 }, resolvedAt: expect.any(String) },
    ]);
    await hive.live(signal(-104, -96, -104), 24 * 60);
    expect(await hive.sent()).toEqual(['weak_signal', 'weak_signal']);
    expect(await hive.warnings()).toEqual([]);
  });

  test.each([
    ['in the same batch', [-108, -90, -109], []],
    ['in a later report', [-108, -90], [-109]],
  ])('one that ended inside a batch is sent if it holds again %s', async (_, batch, later) => {
    const hive = await watchHive(server);
    await hive.scale.report(hive.past(signal(...batch), 60));
    await hive.live(signal(...later, -111));
    expect(await hive.alerts()).toMatchObject([{ payload: { signalDbm: -109 }, resolvedAt: null }]);
    expect(await hive.sent()).toEqual(['weak_signal']);
  });

  test('the day counts from when such an alert held again', async () => {
    const hive = await watchHive(server);
    await hive.scale.report(hive.past(signal(-108, -90, -109), 715));
    await hive.live(signal(-90, -109), 10);
    expect(await hive.sent()).toEqual(['weak_signal']);
  });
});

describe('target reached', () => {
  test('fires once on net weight, and again only for a changed target', async () => {
    const hive = await watchHive(server, { tareKg: 20.1, targetKg: 30.2 });
    await hive.live([50.299, 50.3, 50, 51]);
    await hive.user.patch(hive.scale.path, { targetKg: 30.2, tareKg: 20 });
    await hive.live([51]);
    expect(await hive.alerts()).toMatchObject([{ payload: { netKg: 30.2, targetKg: 30.2 } }]);
    await hive.user.patch(hive.scale.path, { targetKg: null });
    await hive.user.patch(hive.scale.path, { targetKg: 30.2 });
    await hive.live([51, 51]);
    expect(await hive.sent()).toEqual(['target_reached', 'target_reached']);
    expect(await hive.warnings()).toEqual([]);
  });

  test('a target touched inside a batch is not lost: it is sent when the weight is there again', async () => {
    const hive = await watchHive(server, { targetKg: 50 });
    await hive.scale.report(hive.past([49.9, 50.1, 49.9]));
    expect(await hive.sent()).toEqual([]);
    await hive.live([50.2]);
    expect(await hive.sent()).toEqual(['target_reached']);
  });
});

describe('moved', () => {
  const distances = async (hive: any) =>
    (await hive.alerts('moved')).map(({ payload }: any) => payload.distanceM);

  test('home is the first fix; the first fix outside is sent at once, even while working on the hives', async () => {
    const hive = await watchHive(server, { lossConfirmMin: 60 });
    await hive.user.post(`${hive.scale.path}/work-pause`);
    const { settings } = await hive.live([50, { lat: 0, lon: 0 }, ...north(0, 200, 850)]);
    expect(settings).toMatchObject({ homeLat: 46, homeLon: 14 });
    expect(await distances(hive)).toEqual([850]);
    expect(await hive.sent()).toEqual(['moved']);
    expect(await hive.card()).toMatchObject({
      homeLat: 46,
      alarmActive: true,
      openAlerts: [{ type: 'moved' }],
    });
  });

  test('repeats every check period while away; coming back resolves all and re-arms', async () => {
    const hive = await watchHive(server);
    await hive.live(north(0, 300, 400, 500, 600, 700), 29.99);
    expect(await distances(hive)).toEqual([300, 500, 700]);
    expect(await hive.warnings()).toEqual(['moved']);
    await hive.live(north(10));
    const back = iso(server.clock.now());
    expect((await hive.alerts()).map(({ resolvedAt }) => resolvedAt)).toEqual([back, back, back]);
    expect((await hive.card()).alarmActive).toBe(false);
    await hive.live(north(900));
    expect(await hive.sent('moved')).toHaveLength(4);
  });

  test('a late upload sends only the newest position, and nothing for a scale that is back', async () => {
    const [away, back] = [await watchHive(server), await watchHive(server)];
    await away.scale.report(away.past(north(0, 300, 400, 500), 60));
    await back.scale.report(back.past(north(0, 300, 400, 0), 60));
    expect([await distances(away), await distances(back)]).toEqual([
      [300, 400, 500],
      [300, 400],
    ]);
    expect([await away.sent(), await back.sent()]).toEqual([['moved'], []]);
  });

  test('silencing stops the repeats until the scale has been home', async () => {
    const hive = await watchHive(server);
    await hive.live(north(0, 300));
    const silenced = await hive.user.post(`${hive.scale.path}/silence-alarm`);
    expect(silenced.body).toMatchObject({ alarmActive: false, openAlerts: [] });
    await hive.live(north(400, 500, 0, 600), 60);
    expect(await distances(hive)).toEqual([300, 600]);
  });

  test('the silence command survives a lost reply, and then stops', async () => {
    const hive = await watchHive(server);
    await hive.live(north(0, 300));
    await hive.user.post(`${hive.scale.path}/silence-alarm`);
    await hive.user.post(`${hive.scale.path}/backfill`, { readings: hive.past([50], 1, 1) });
    const silence = [{ type: 'silence_alarm' }];
    expect((await hive.live(north(300))).commands).toEqual(silence);
    server.clock.advance(300_000);
    expect((await hive.scale.report(hive.past(north(300, 300)))).body.commands).toEqual(silence);
    expect((await hive.live(north(300))).commands).toEqual([]);
  });

  test('a silence given beforehand does not reach a new alarm', async () => {
    const hive = await watchHive(server);
    await hive.live(north(0));
    await hive.user.post(`${hive.scale.path}/silence-alarm`);
    expect((await hive.live(north(900))).commands).toEqual([]);
    expect(await hive.sent()).toEqual(['moved']);
  });

  test('locking needs a fix of the last 30 minutes, ends the alarm and re-arms it', async () => {
    const hive = await watchHive(server);
    const lock = () => hive.user.post(`${hive.scale.path}/lock-position`);
    expect(await lock()).toMatchObject({ status: 409, body: { code: 'fix_too_old' } });
    await hive.live(north(0, 850));
    await hive.live([50], 31);
    expect((await lock()).status).toBe(409);
    await hive.live(north(850));
    await hive.wait(30);
    expect((await lock()).body).toMatchObject({ homeLat: 46.007644, alarmActive: false, openAlerts: [] });
    await hive.live(north(850, 0));
    expect(await distances(hive)).toEqual([850, 850]);
  });

  test('a radius widened past the scale ends the alarm without another fix', async () => {
    const hive = await watchHive(server);
    await hive.live(north(0, 300));
    await hive.user.patch(hive.scale.path, { alarmRadiusM: 500 });
    await hive.wait(0);
    expect(await hive.card()).toMatchObject({ alarmActive: false, openAlerts: [] });
  });
});

test.each([
  ['moved', north(0, 250, 15_000, 40_000), 'is 250 m from home', '40,000 m'],
  ['low_battery', battery(25, 19, 11, 2), 'is at 19%', '2%'],
])('%s from a late upload also gives the newest figure', async (type, values, first, newest) => {
  const hive = await watchHive(server);
  await hive.scale.report(hive.past(values, 15));
  expect(await hive.lastPush(type)).toEqual([
    expect.stringContaining(first),
    expect.stringContaining(`Latest reading: ${newest} (`),
  ]);
});

test.each([
  ['post', 'lock-position'],
  ['post', 'silence-alarm'],
  ['post', 'work-pause'],
  ['delete', 'work-pause'],
] as const)('%s %s is 403 for a viewer and 404 for a stranger', async (method, action) => {
  const hive = await watchHive(server);
  const [viewer, stranger] = [await server.signIn(), await server.signIn()];
  await shareWith(hive.user, hive.scale, viewer);
  await hive.live(north(0, 300));
  expect((await viewer[method](`${hive.scale.path}/${action}`)).status).toBe(403);
  expect((await stranger[method](`${hive.scale.path}/${action}`)).status).toBe(404);
  expect(await hive.card()).toMatchObject({ homeLat: 46, alarmActive: true, workPauseUntil: null });
});
