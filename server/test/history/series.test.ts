import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { seriesSchema } from '@beehive/core/api/series';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@beehive/core/time';

import { startTestServer } from '../support/testServer';
import { reportAll, wallClockIn, type Weighing } from './support';

const server = await startTestServer();
const user = await server.signIn();
const now = server.clock.now();
afterAll(server.close);

const chart = async (scale, query: string) =>
  seriesSchema.parse((await user.get(`${scale.path}/measurements?${query}`)).body);

test.each([
  ['from=2026-06-04&to=2026-06-10&res=minute', 'minute'],
  ['from=2026-06-03T12:00:00Z&to=2026-06-10T12:00:00Z&res=MINUTE', 'minute'],
  ['from=2026-06-03&to=2026-06-10&res=minute', 'hour'],
  ['from=2025-06-10&to=2026-06-10&res=minute', 'day'],
  ['from=2025-06-10&to=2026-06-10&res=hour', 'hour'],
  ['from=2016-01-01&to=2026-06-10&res=hour', 'day'],
])('?%s is answered by %s', async (query, res) => {
  expect((await chart(await user.addScale(), query)).res).toBe(res);
});

test.each([
  ['from=2026-06-10&to=2026-06-01', 'from'],
  ['from=0001-01-01', 'from'],
  ['to=soon', 'to'],
  ['res=week', 'res'],
])('?%s is refused, naming %s', async (query, field) => {
  const scale = await user.addScale();
  expect(await user.get(`${scale.path}/measurements?${query}`)).toMatchObject({
    status: 400,
    body: { field },
  });
});

test.each(['minute', 'hour', 'day'])('by %s, zero is a value and a missing sensor is null', async (res) => {
  const scale = await user.addScale({ tareKg: 20 });
  await scale.report([{ measuredAt: '2026-06-09T00:00:00Z', grossKg: 55.4, tempOutC: 0, tempInC: 85 }]);
  expect((await chart(scale, `res=${res}`)).points).toMatchObject([
    { measuredAt: '2026-06-09T00:00:00.000Z', grossKg: 55.4, netKg: 35.4, tempOutC: 0, tempInC: null },
  ]);
});

test('hours and days hold the mean and extremes of their readings, after backfill and a change of zone', async () => {
  const zone = fc.constantFrom('Europe/Paris', 'Asia/Kathmandu', 'America/Santiago', 'Asia/Kolkata');
  const series = fc.uniqueArray(fc.tuple(fc.nat(1000), fc.nat(90_000)), {
    selector: ([step]) => step,
    minLength: 60,
    maxLength: 200,
  });
  await fc.assert(
    fc.asyncProperty(zone, zone, series, async (firstZone, timeZone, steps) => {
      const weighings = steps.map(([step, grams]): Weighing => [
        Date.parse('2024-03-29') + step * 15 * MINUTE_MS,
        grams,
      ]);
      const scale = await user.addScale({ timeZone: firstZone });
      await reportAll(scale, weighings.slice(0, 30));
      await user.patch(scale.path, { timeZone });
      for (const weighing of weighings.slice(30, 35)) await reportAll(scale, [weighing]);
      await reportAll(scale, weighings);

      const wallClock = wallClockIn(timeZone);
      const bucketOf = {
        hour: (at: number) => at - (wallClock(at) % HOUR_MS),
        day: (at: number) => Math.floor(wallClock(at) / DAY_MS),
      };
      for (const [res, keyOf] of Object.entries(bucketOf)) {
        const buckets = new Map<number, number[]>();
        for (const [at, grams] of weighings)
          buckets.set(keyOf(at), [...(buckets.get(keyOf(at)) ?? []), grams / 1000]);
        const { points } = await chart(scale, `from=2024-03-01&to=2024-05-01&res=${res}`);
        expect(
          points.map((point) => [
            keyOf(Date.parse(point.measuredAt)),
            point.grossKg,
            point.minKg,
            point.maxKg,
          ]),
        ).toEqual(
          [...buckets]
            .sort(([a], [b]) => a - b)
            .map(([key, kgs]) => [
              key,
              expect.closeTo(kgs.reduce((a, b) => a + b) / kgs.length, 2),
              Math.min(...kgs),
              Math.max(...kgs),
            ]),
        );
      }
    }),
    { seed: 5, numRuns: 20 },
  );
});

test("the export has the stated columns, and a file name that is safe whatever the scale's name", async () => {
  const scale = await user.addScale({ tareKg: 20, name: '../"Ж" <b>(\'s)🐝' });
  await scale.report([
    {
      measuredAt: '2026-06-10T11:00:00Z',
      grossKg: 55.4,
      tempInC: 34.6,
      tempOutC: 0,
      batteryPct: 82,
      signalDbm: -87,
    },
  ]);
  const { body, headers } = await user.get(`${scale.path}/export.csv`);
  expect(body).toBe(
    'measuredAt,grossKg,netKg,tempInC,tempOutC,humidityPct,batteryPct,signalDbm\n' +
      '2026-06-10T11:00:00.000Z,55.4,35.4,34.6,0,,82,-87\n',
  );
  expect(headers.get('content-disposition')).toMatch(
    /^attachment; filename="[\w-]+\.csv"; filename\*=UTF-8''[\w%-]+\.csv$/,
  );
});

test('a year with backfill exports every row, once, in order', async () => {
  const scale = await user.addScale();
  const year = Array.from({ length: 8760 }, (_, hour): Weighing => [
    now - (8760 - hour) * HOUR_MS,
    30_000 + hour,
  ]);
  await reportAll(scale, year.toSpliced(3000, 720));
  await reportAll(scale, year.slice(2900, 3800));
  const lines = (await user.get(`${scale.path}/export.csv`)).body.trim().split('\n').slice(1);
  expect(
    lines.map((line) => line.split(',')).map(([time, kg]) => [Date.parse(time), Math.round(kg * 1000)]),
  ).toEqual(year);
});
