import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { HOUR_MS, MINUTE_MS } from '@beehive/core/time';

import { startTestServer, type TestServer } from '../support/testServer';
import { iso, watchHive } from './support';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const steady = (kg: number, count: number) => Array<number>(count).fill(kg);
const summary = (alerts: any[]) => alerts.map(({ type, payload }) => [type, payload.fromKg, payload.toKg]);

describe('sudden loss', () => {
  test('a 3 kg drop is recorded and sent at once, to its own account only', async () => {
    const [hive, neighbour] = [
      await watchHive(server, { timeZone: 'Europe/Paris' }),
      await watchHive(server),
    ];
    await hive.live([50, 47]);
    const now = iso(server.clock.now());
    expect(await hive.alerts()).toEqual([
      {
        id: expect.any(String),
        type: 'sudden_loss',
        scaleId: hive.scale.id,
        scaleName: 'Linden meadow',
        createdAt: now,
        resolvedAt: null,
        heldUntil: null,
        utcOffsetMin: 120,
        payload: { measuredAt: now, fromKg: 50, toKg: 47, lossKg: 3, minutes: 5 },
      },
    ]);
    expect(await hive.sent()).toEqual(['sudden_loss']);
    expect(await hive.warnings()).toEqual(['sudden_loss']);
    expect(await neighbour.sent()).toEqual([]);
    expect((await neighbour.user.get('/alerts')).body).toEqual([]);
  });

  test.each([
    [32.3, 30.3, 60, 1],
    [32.3, 30.301, 60, 0],
    [60, 55, 3604, 1],
    [60, 55, 3659, 1],
    [60, 55, 3660, 0],
  ])('%d kg, then %d after %d seconds, raises %d', async (from, to, seconds, count) => {
    const hive = await watchHive(server);
    await hive.live([from, to], seconds / 60);
    expect(await hive.alerts()).toHaveLength(count);
  });

  test('an inspection is one alert, resolved without a second message', async () => {
    const hive = await watchHive(server);
    await hive.live([45, 38, 31, 43.999]);
    expect(await hive.alerts()).toMatchObject([{ resolvedAt: null, payload: { lossKg: 14, minutes: 10 } }]);
    await hive.live([44]);
    expect(await hive.alerts()).toMatchObject([{ type: 'sudden_loss', resolvedAt: iso(server.clock.now()) }]);
    expect(await hive.sent()).toEqual(['sudden_loss']);
    expect(await hive.warnings()).toEqual([]);
  });

  test('drops join an alert for two hours, and then start another', async () => {
    const hive = await watchHive(server);
    await hive.live([60, 57, 54, 51, 48], 60);
    expect(summary(await hive.alerts())).toEqual([
      ['sudden_loss', 60, 51],
      ['sudden_loss', 51, 48],
    ]);
  });

  test.each([
    ['whole', 45],
    ['two frames lighter', 41],
  ])('a theft after an inspection that left the hive %s is sent', async (_, afterKg) => {
    const hive = await watchHive(server);
    await hive.live([45, 31, ...steady(afterKg, 8), 0.2]);
    expect(summary(await hive.alerts()).at(-1)).toEqual(['sudden_loss', afterKg, 0.2]);
    expect(await hive.sent()).toEqual(['sudden_loss', 'sudden_loss']);
  });

  test('so is one on an hourly scale, which weighed the closed hive only once', async () => {
    const hive = await watchHive(server);
    await hive.live([60, 46, 58.5, 0], 60);
    expect(await hive.sent()).toEqual(['sudden_loss', 'sudden_loss']);
  });

  test('changing tare or threshold neither raises nor resolves one', async () => {
    const hive = await watchHive(server);
    await hive.live([50]);
    await hive.user.patch(hive.scale.path, { tareKg: 20 });
    await hive.live([50, 47]);
    await hive.user.patch(hive.scale.path, { lossThresholdKg: 10 });
    await hive.live([47]);
    expect(await hive.alerts()).toMatchObject([{ resolvedAt: null, payload: { lossKg: 3 } }]);
  });

  test('a harvest leaves the card after a day, and new honey weeks later does not resolve it', async () => {
    const hive = await watchHive(server);
    await hive.live([70, 50]);
    await hive.live([50], 24 * 60);
    expect(await hive.warnings()).toEqual([]);
    await hive.live([71], 20 * 24 * 60);
    expect(await hive.alerts('sudden_loss')).toMatchObject([{ resolvedAt: null }]);
  });
});

describe('gradual loss', () => {
  test('a swarm that leaves over four readings is one alert', async () => {
    const hive = await watchHive(server);
    await hive.live([50, 49.4, 48.8, 48.2, 47.6, 47, 46.99]);
    expect(await hive.alerts()).toMatchObject([
      { type: 'gradual_loss', payload: { fromKg: 50, toKg: 47, lossKg: 3, minutes: 25 } },
    ]);
    expect(await hive.sent()).toEqual(['gradual_loss']);
  });

  test('foragers leaving over a morning raise nothing', async () => {
    const hive = await watchHive(server);
    await hive.live([50, 49.1, 48.2, 47.3, 46.4], 30);
    expect(await hive.alerts()).toEqual([]);
  });

  test('never holds back a sudden loss', async () => {
    const hive = await watchHive(server);
    await hive.live([50, 49, 48, 20]);
    expect(await hive.sent()).toEqual(['gradual_loss', 'sudden_loss']);
  });

  test('is seen on a scale that measures every ten seconds', async () => {
    const hive = await watchHive(server);
    const weights = Array.from({ length: 300 }, (_, index) => 50 - index * 0.008);
    await hive.scale.report(hive.past(weights, 1 / 6));
    expect(await hive.sent()).toEqual(['gradual_loss']);
  });
});

describe('late uploads', () => {
  test('a month with ten old drops is stored and recorded, and sends nothing', async () => {
    const hive = await watchHive(server);
    const weights = Array.from({ length: 720 }, (_, hour) => 90 - 3 * Math.min(10, Math.floor(hour / 60)));
    expect((await hive.scale.report(hive.past(weights, 60))).body.stored).toBe(720);
    expect(await hive.alerts()).toHaveLength(10);
    expect(await hive.sent()).toEqual([]);
    expect(await hive.warnings()).toEqual([]);
  });

  test("an hour's batch sends the loss that lasts, not the inspection before it", async () => {
    const hive = await watchHive(server);
    await hive.scale.report(hive.past([45, 38, 45, 45, 41, 41]).reverse());
    expect((await hive.alerts()).map(({ resolvedAt }) => resolvedAt !== null)).toEqual([true, false]);
    expect(await hive.sent()).toEqual(['sudden_loss']);
  });

  test.each([
    [24 * 60 - 1, ['sudden_loss']],
    [24 * 60, []],
  ])('a loss %d minutes old that comes over Bluetooth sends %j', async (agoMin, sent) => {
    const hive = await watchHive(server);
    const readings = [...hive.past([50, 45], 5, agoMin), ...hive.past([45])];
    await hive.user.post(`${hive.scale.path}/backfill`, { readings });
    expect(await hive.sent()).toEqual(sent);
  });

  test('a drop under a day old is sent although it joins one that is older', async () => {
    const hive = await watchHive(server);
    await hive.scale.report([...hive.past([60, 57, 5], 60, 23.5 * 60), ...hive.past([5])]);
    expect(await hive.sent()).toEqual(['sudden_loss']);
  });

  test("a part of a phone's upload that ends on an open hive waits ten minutes for the rest", async () => {
    const [finished, cutOff] = [await watchHive(server), await watchHive(server)];
    for (const { user, scale, past } of [finished, cutOff])
      await user.post(`${scale.path}/backfill`, { readings: past([50, 36], 5, 300), more: true });
    await finished.wait(9);
    await finished.user.post(`${finished.scale.path}/backfill`, { readings: finished.past([50]) });
    expect(await cutOff.sent()).toEqual([]);
    await finished.wait(1);
    expect([await finished.sent(), await cutOff.sent()]).toEqual([[], ['sudden_loss']]);
  });

  test('readings that fill an older gap raise nothing', async () => {
    const hive = await watchHive(server);
    await hive.live([50, 50], 60);
    expect((await hive.scale.report(hive.past([50, 30], 5, 10))).body.stored).toBe(2);
    await hive.live([50]);
    expect(await hive.alerts()).toEqual([]);
  });
});

describe('holds', () => {
  test('lossConfirmMin lists a loss at once and never sends one that comes back', async () => {
    const hive = await watchHive(server, { lossConfirmMin: 30 });
    await hive.live([45, 38]);
    expect(await hive.alerts()).toMatchObject([{ heldUntil: iso(server.clock.now() + 30 * MINUTE_MS) }]);
    await hive.live([38, 45]);
    await hive.wait(40);
    expect(await hive.alerts()).toMatchObject([{ heldUntil: null, resolvedAt: expect.any(String) }]);
    expect(await hive.sent()).toEqual([]);
  });

  test('a held loss is sent when the hold ends, even if the scale has gone silent', async () => {
    const hive = await watchHive(server, { lossConfirmMin: 30 });
    await hive.live([45, 2]);
    await hive.wait(29);
    expect(await hive.sent()).toEqual([]);
    await hive.wait(1);
    expect(await hive.sent()).toEqual(['sudden_loss']);
    expect(await hive.alerts()).toMatchObject([{ heldUntil: null }]);
  });

  test('an hourly scale gets to say that the weight is back before a 60-minute hold ends', async () => {
    const hive = await watchHive(server, { lossConfirmMin: 60 });
    await hive.live([45, 45, 38], 60);
    await hive.wait(60);
    await hive.live([45], 0.1);
    await hive.wait(10);
    expect(await hive.sent()).toEqual([]);
  });

  test.each([
    ['says that the weight is back', [50], []],
    ['says that it is still down', [36], ['sudden_loss']],
    ['does not come', [], ['sudden_loss']],
  ])('a hold that ends between two hourly reports waits for the next, which %s', async (_, next, sent) => {
    const hive = await watchHive(server, { lossConfirmMin: 30 });
    await hive.live([50, 50, 36], 60);
    expect(await hive.alerts()).toMatchObject([{ heldUntil: iso(server.clock.now() + HOUR_MS) }]);
    await hive.wait(59);
    expect(await hive.sent()).toEqual([]);
    if (next.length > 0) await hive.live(next, 0);
    else await hive.wait(6);
    expect(await hive.sent()).toEqual(sent);
  });

  test('working on the hives holds a whole group for three hours, and no other scale', async () => {
    const hive = await watchHive(server);
    const auxiliary = await hive.user.addScale({ parentScaleId: hive.scale.id });
    const elsewhere = await hive.user.addScale();
    const until = iso(server.clock.now() + 3 * HOUR_MS);
    expect((await hive.user.post(`${hive.scale.path}/work-pause`)).body.workPauseUntil).toBe(until);
    for (const scale of [hive.scale, auxiliary, elsewhere]) await scale.report(hive.past([50, 40]));
    expect((await hive.user.get('/alerts')).body.map(({ heldUntil }: any) => heldUntil)).toEqual([
      null,
      until,
      until,
    ]);
    await hive.live([50]);
    await hive.wait(174);
    expect(await hive.sent('sudden_loss')).toHaveLength(1);
    await hive.wait(1);
    expect(await hive.sent('sudden_loss')).toHaveLength(2);
  });

  test('ending the pause early sends what is still down', async () => {
    const hive = await watchHive(server);
    await hive.user.post(`${hive.scale.path}/work-pause`);
    await hive.live([50, 40]);
    expect((await hive.user.delete(`${hive.scale.path}/work-pause`)).body.workPauseUntil).toBeNull();
    expect(await hive.sent()).toEqual(['sudden_loss']);
  });

  test('a held harvest says what the closed hive weighs, and a loss sent at once has nothing to add', async () => {
    const [harvested, robbed] = [await watchHive(server), await watchHive(server)];
    await harvested.user.post(`${harvested.scale.path}/work-pause`);
    await harvested.live([60, 35, 22, 57, 57]);
    await harvested.user.delete(`${harvested.scale.path}/work-pause`);
    expect(await harvested.lastPush('sudden_loss')).toEqual([
      expect.stringContaining('from 60.0 to 22.0 kg'),
      expect.stringMatching(/^Latest reading: 57\.0 kg \(.*\d\d:\d\d\)$/),
    ]);
    await robbed.live([60, 22]);
    expect(await robbed.lastPush('sudden_loss')).toHaveLength(1);
  });

  test('a pause lengthens a confirmation under way, and switching confirmation off ends one', async () => {
    const [paused, unheld] = [
      await watchHive(server, { lossConfirmMin: 30 }),
      await watchHive(server, { lossConfirmMin: 60 }),
    ];
    for (const hive of [paused, unheld]) await hive.scale.report(hive.past([50, 40]));
    await paused.user.post(`${paused.scale.path}/work-pause`);
    await unheld.user.patch(unheld.scale.path, { lossConfirmMin: 0 });
    expect(await paused.alerts()).toMatchObject([{ heldUntil: iso(server.clock.now() + 3 * HOUR_MS) }]);
    await paused.wait(31);
    expect([await paused.sent(), await unheld.sent()]).toEqual([[], ['sudden_loss']]);
  });
});
