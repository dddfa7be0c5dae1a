import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { alertSchema } from '@beehive/core/api/alert';

import { raise } from '../support/delivery';
import { shareWith } from '../support/sharing';
import { startTestServer, type TestServer } from '../support/testServer';
import { watchHive } from './support';

let server: TestServer;
let hive: Awaited<ReturnType<typeof watchHive>>;
beforeAll(async () => {
  server = await startTestServer();
  hive = await watchHive(server);
  const other = await hive.user.addScale({ name: 'Acacia' });
  // Drops at 02:00, 05:00, 08:00 and 11:00.
  await hive.scale.report(hive.past([60, 57, 57, 57, 54, 54, 54, 51, 51, 51, 48, 48], 60));
  await other.report([{ grossKg: 40, batteryPct: 5 }]);
});
afterAll(() => server.close());

const hours = async (route: string, user = hive.user) =>
  (await user.get(route)).body.map((alert: any) =>
    Number(alertSchema.parse(alert).payload.measuredAt.slice(11, 13)),
  );

test('lists run newest first, and pages neither skip nor repeat alerts made in one instant', async () => {
  expect(await hours(`${hive.scale.path}/alerts`)).toEqual([11, 8, 5, 2]);
  const { body: first } = await hive.user.get('/alerts?limit=2');
  expect(first.map(({ scaleName }: any) => scaleName)).toEqual(['Acacia', 'Linden meadow']);
  expect(await hours(`/alerts?limit=2&before=${first[1].id}`)).toEqual([8, 5]);
});

test("the account's pages hold every alert in order, however they are spread over its scales", async () => {
  const user = await server.signIn();
  const scales = [];
  for (let count = 0; count < 8; count++) scales.push(await user.addScale());
  const bursts = fc.sample(fc.tuple(fc.constantFrom(...scales), fc.constantFrom(1, 1, 1, 9)), {
    seed: 1,
    numRuns: 20,
  });
  const newestFirst: string[] = [];
  for (const [scale, count] of bursts)
    newestFirst.unshift(...(await raise(server, scale, undefined, undefined, count)).reverse());

  for (const limit of [2, 7, 25, 1000]) {
    const listed: string[] = [];
    for (let before = ''; listed.length < newestFirst.length; before = `&before=${listed.at(-1)}`) {
      const { body: page } = await user.get(`/alerts?limit=${limit}${before}`);
      expect(page).toHaveLength(Math.min(limit, newestFirst.length - listed.length));
      listed.push(...page.map(({ id }: any) => id));
    }
    expect(listed).toEqual(newestFirst);
  }
});

test('filters by the time of the reading and by type', async () => {
  expect(await hours('/alerts?from=2026-06-10T05:00:00Z&to=2026-06-10T10:00%2B02:00')).toEqual([8, 5]);
  expect(await hours('/alerts?types=moved,%20Low_Battery')).toEqual([12]);
});

test.each(['limit=0', 'limit=1001', 'limit=many', 'from=yesterday', 'types=swarm', 'before=1'])(
  '%s is refused by name',
  async (query) => {
    const { status, body } = await hive.user.get(`/alerts?${query}`);
    expect(status).toBe(400);
    expect(body.message).toMatch(new RegExp(`^${query.split('=')[0]}.* must be`));
  },
);

test("a viewer sees the shared scale's alerts until revoked", async () => {
  const viewer = await server.signIn();
  const share = await shareWith(hive.user, hive.scale, viewer);
  expect(await hours('/alerts', viewer)).toEqual([11, 8, 5, 2]);
  await share.revoke();
  expect(await hours('/alerts', viewer)).toEqual([]);
  expect((await viewer.get(`${hive.scale.path}/alerts`)).status).toBe(404);
});
