import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { dayYieldSchema } from '@beehive/core/api/yield';
import { checkReadings } from '@beehive/core/reading';
import { addDays, HOUR_MS, MINUTE_MS } from '@beehive/core/time';

import { startTestServer } from '../support/testServer';
import { expectedYields, reportAll, servedYields, type Weighing } from './support';

const server = await startTestServer({ now: '2026-06-10T21:00:00Z' });
const user = await server.signIn();
afterAll(server.close);

async function scaleWith(kgAt: Record<string, number>, settings = {}) {
  const scale = await user.addScale(settings);
  await scale.report(Object.entries(kgAt).map(([measuredAt, grossKg]) => ({ measuredAt, grossKg })));
  const log = async (query = '') =>
    (await user.get(`${scale.path}/yield${query}`)).body.map((day) => dayYieldSchema.strict().parse(day));
  return { ...scale, log, today: async () => (await log()).at(-1) };
}

test("today's yield stands after the cut-off, and the list agrees with the log", async () => {
  const scale = await scaleWith(
    { '2026-06-09T20:00Z': 50, '2026-06-10T20:00Z': 51.2, '2026-06-10T20:30Z': 52 },
    { tareKg: 20 },
  );
  const log = await scale.log();
  expect(log).toHaveLength(7);
  expect(log.slice(-2)).toMatchObject([
    { day: '2026-06-09', yieldKg: null, netKg: 30 },
    { day: '2026-06-10', yieldKg: 1.2, netKg: 31.2, daysCovered: 1 },
  ]);
  expect((await user.get(scale.path)).body.todayYieldKg).toBe(1.2);
});

test('a change of tare changes no yield, and a change of cut-off or a backfill does', async () => {
  const scale = await scaleWith({
    '2026-06-09T10:00Z': 50,
    '2026-06-09T19:00Z': 51,
    '2026-06-10T10:00Z': 51.5,
  });
  await user.patch(scale.path, { tareKg: 17.3 });
  expect(await scale.today()).toMatchObject({ yieldKg: 0.5, netKg: 34.2 });
  await user.post(`${scale.path}/backfill`, {
    readings: [{ measuredAt: '2026-06-09T20:00Z', grossKg: 51.4 }],
  });
  expect((await scale.today()).yieldKg).toBe(0.1);
  await user.patch(scale.path, { cutoffHour: 12 });
  expect((await scale.today()).yieldKg).toBe(1.5);
});

test('a gap has no yield, and the day after it says how many days it covers', async () => {
  const scale = await scaleWith({ '2026-06-07T19:00Z': 50, '2026-06-10T19:00Z': 53 });
  expect((await scale.log()).slice(-3)).toMatchObject([
    { yieldKg: null, netKg: null },
    { yieldKg: null, netKg: null },
    { yieldKg: 3, daysCovered: 3, stepKg: null },
  ]);
});

test('feed keeps its figure and is named as a step; an inspection is not', async () => {
  const evening = { '2026-06-09T20:00Z': 30, '2026-06-10T11:50Z': 30.2 };
  const fed = await scaleWith({ ...evening, '2026-06-10T12:00Z': 44.9, '2026-06-10T20:00Z': 45 });
  expect(await fed.today()).toMatchObject({ yieldKg: 15, stepKg: 14.7 });
  const inspected = await scaleWith({ ...evening, '2026-06-10T12:00Z': 21, '2026-06-10T12:20Z': 30.1 });
  expect(await inspected.today()).toMatchObject({ yieldKg: 0.1, stepKg: null });
});

test.each([
  ['an inspection whose boxes go back in small pieces', { '11:50': 30, '12:00': 27, '12:10': 28.5 }, null],
  ['a box that came off in small pieces', { '10:50': 30, '11:40': 28.5, '11:50': 27, '12:00': 30 }, null],
  ['one low reading after a gap', { '11:00': 20, '12:00': 30.5 }, null],
  ['one low reading before a gap', { '11:00': 30, '12:00': 27, '14:00': 29.5 }, null],
  ['an inspection that ended in a gap', { '11:00': 30, '12:00': 16, '14:00': 30, '15:00': 30 }, null],
  [
    'a harvest between three-hourly readings in a flow',
    { '09:00': 30, '12:00': 31.2, '15:00': 24.2, '18:00': 25.2 },
    -7,
  ],
  ['a harvest soon after a gap', { '11:40': 32, '11:50': 32, '12:00': 29 }, -3],
  ['a harvest, less the frames put back', { '11:50': 30, '12:00': 24, '12:10': 25.5, '12:20': 27 }, -3],
  [
    "a swarm that the day's nectar made up for",
    { '11:50': 30, '12:00': 27.5, '13:00': 27.8, '20:00': 30 },
    -2.5,
  ],
])('a step is what lasted of it: %s', async (_, weights, stepKg) => {
  const today = Object.entries(weights).map(([time, kg]) => [`2026-06-10T${time}Z`, kg]);
  const scale = await scaleWith({ '2026-06-09T20:00Z': 30, ...Object.fromEntries(today) });
  expect(await scale.today()).toMatchObject({ stepKg });
});

test('the day on which Paris puts its clocks back covers 25 hours, with no reading lost or merged', async () => {
  const scale = await user.addScale({ timeZone: 'Europe/Paris' });
  const start = Date.parse('2023-10-28T00:00Z');
  await reportAll(
    scale,
    Array.from({ length: 72 }, (_, hour) => [start + hour * HOUR_MS, 40_000 + hour * 100]),
  );
  expect(await servedYields(user, scale, '2023-10-29', '2023-10-30')).toMatchObject([
    { yieldKg: 2.5 },
    { yieldKg: 2.4 },
  ]);
  const { body } = await user.get(`${scale.path}/measurements?from=2023-10-29&to=2023-10-29&res=hour`);
  expect(body.points).toHaveLength(25);
  expect(body.offsets).toMatchObject([
    { utcOffsetMin: 120 },
    { from: '2023-10-29T01:00:00.000Z', utcOffsetMin: 60 },
  ]);
});

test.each([
  ['from=2026-06-10&to=2026-06-01', 'from must not be after to'],
  ['from=1980-01-01', 'at most 5000 days'],
  ['to=9999-01-01', 'to must be in the years'],
  ['from=yesterday', 'from must be a day'],
])('?%s is refused by name', async (query, message) => {
  const scale = await user.addScale();
  expect(await user.get(`${scale.path}/yield?${query}`)).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining(message) },
  });
});

test('made-up series in any order give the yields of an independent calculation', async () => {
  const clockChanges = [
    ['Europe/Paris', '2023-10-29'],
    ['Europe/Paris', '2024-03-31'],
    ['America/Santiago', '2023-09-03'],
    ['America/Santiago', '2024-04-07'],
    ['America/Havana', '2023-11-05'],
    ['Australia/Lord_Howe', '2023-10-01'],
    ['Asia/Kathmandu', '2024-02-29'],
    ['Pacific/Kiritimati', '2024-01-01'],
    ['Pacific/Pago_Pago', '2024-01-01'],
  ];
  const series = fc.uniqueArray(fc.tuple(fc.integer({ min: -200, max: 200 }), fc.nat(90_000)), {
    selector: ([halfHour]) => halfHour,
    maxLength: 250,
    size: 'max',
  });
  const cutoff = fc.oneof(fc.nat(3), fc.nat(23));
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...clockChanges),
      cutoff,
      series,
      async ([timeZone, day], cutoffHour, steps) => {
        const weighings = steps.map(([halfHour, grams]): Weighing => [
          Date.parse(day) + halfHour * 30 * MINUTE_MS,
          grams,
        ]);
        const scale = await user.addScale({ timeZone, cutoffHour, tareKg: 12.345 });
        await reportAll(scale, weighings.slice(0, 40));
        await reportAll(scale, weighings.slice(30));
        const [from, to] = [addDays(day, -5), addDays(day, 6)];
        expect(await servedYields(user, scale, from, to)).toEqual(
          expectedYields(weighings, timeZone, cutoffHour, from, to),
        );
      },
    ),
    { seed: 4, numRuns: 80 },
  );
});

const seriesDir = process.env.SERIES_DIR;
const ZONES = ['America/Phoenix', 'Europe/Copenhagen', 'Europe/Paris', 'Europe/Berlin', 'Etc/GMT+6'];

test.runIf(seriesDir)(
  'so does every CSV file in SERIES_DIR, in several zones',
  { timeout: 600_000 },
  async () => {
    const files = readdirSync(seriesDir).filter((file) => file.endsWith('.csv'));
    expect(files).not.toEqual([]);
    for (const file of files) {
      const rows = parse(readFileSync(path.join(seriesDir, file)), {
        columns: true,
        relax_column_count: true,
      });
      const weighings = checkReadings(rows, server.clock.now()).accepted.map(({ at, grossG }): Weighing => [
        at,
        grossG,
      ]);
      const [first, last] = [weighings[0], weighings.at(-1)].map(([at]) =>
        new Date(at).toISOString().slice(0, 10),
      );
      const [from, to] = [addDays(first, -1), addDays(last, 2)];
      const scale = await user.addScale();
      await reportAll(scale, weighings);
      for (const timeZone of ZONES) {
        await user.patch(scale.path, { timeZone });
        expect(await servedYields(user, scale, from, to), file).toEqual(
          expectedYields(weighings, timeZone, 20, from, to),
        );
      }
    }
  },
);
