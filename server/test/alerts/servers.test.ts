import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { HOUR_MS, MINUTE_MS } from '@beehive/core/time';

import { migrate } from '../../src/database/migrate';
import { openPostgres } from '../../src/database/postgres';
import { createPostgresDatabase, openTestDatabase, postgresUrl } from '../support/databases';
import { httpClient, startTestServer, type TestServer } from '../support/testServer';
import { iso, watchHive } from './support';

/** Stops the server and starts another on its database and port, `afterMs` later. */
async function startRestartable() {
  const database = await openTestDatabase();
  const lent = { ...database, close: async () => {} };
  const server = await startTestServer({ database: lent });
  onTestFinished(async () => {
    await server.close();
    await database.close();
  });
  async function restart(afterMs: number) {
    await server.close();
    const env = { PORT: new URL(server.url).port };
    Object.assign(
      server,
      await startTestServer({ database: lent, env, now: iso(server.clock.now() + afterMs) }),
    );
    // The client may still hold a connection to the stopped server.
    await expect.poll(() => server.nobody.get('/health').catch(() => null)).toMatchObject({ status: 200 });
  }
  return { server, restart };
}

test('a restart neither repeats an alert nor forgets one', async () => {
  const { server, restart } = await startRestartable();
  const hive = await watchHive(server, { targetKg: 45, lossConfirmMin: 30 });
  const troubled = { batteryPct: 10, signalDbm: -105, lat: 46.1, lon: 14 };
  await hive.live([
    { lat: 46, lon: 14 },
    { ...troubled, grossKg: 48.5 },
  ]);
  await restart(MINUTE_MS);
  await hive.live([{ ...troubled, grossKg: 47.5 }]);
  await restart(30 * MINUTE_MS);
  expect((await hive.sent()).sort()).toEqual([
    'gradual_loss',
    'low_battery',
    'moved',
    'target_reached',
    'weak_signal',
  ]);
});

test("the server's own outage is no scale's silence, and the evening report it missed comes once", async () => {
  const { server, restart } = await startRestartable();
  const [alive, dead] = [await watchHive(server), await watchHive(server)];
  for (const hive of [alive, dead]) await hive.live(Array(6).fill(50), 10);
  await restart(10 * HOUR_MS);
  await alive.live([50], 10);
  await server.runJobs();
  await restart(MINUTE_MS);
  await alive.wait(48);
  expect([await alive.sent(), await dead.sent()]).toEqual([[], []]);
  await alive.wait(1);
  expect([await alive.sent(), await dead.sent()]).toEqual([[], ['scale_silent']]);
  expect(await alive.sent('evening_report')).toHaveLength(1);
});

/** Makes the database refuse readings as a full disk does, while rows already there can still be updated. */
async function fillDisk(server: TestServer) {
  const run = (text: string) => sql.raw(text).execute(server.context.database.db);
  await run(`create function no_room() returns trigger language plpgsql as 'begin raise disk_full; end';
    create trigger no_room before insert on measurements execute function no_room()`);
  return () => run('drop function no_room cascade');
}

test("a moment's refusal does not put off another scale's silence", async () => {
  const { server } = await startRestartable();
  const [alive, dead] = [await watchHive(server), await watchHive(server)];
  for (const hive of [alive, dead]) await hive.live([50], 0);
  const makeRoom = await fillDisk(server);
  expect((await alive.live([50], 170)).code).toBe('disk_full');
  await alive.wait(1);
  await makeRoom();
  await alive.live([50], 0);
  for (let minute = 0; minute < 9; minute++) await alive.wait(1);
  expect(await dead.sent()).toEqual(['scale_silent']);
});

test("hours of reports that a full disk refused are no scale's silence", async () => {
  const { server } = await startRestartable();
  const [alive, dead] = [await watchHive(server), await watchHive(server)];
  for (const hive of [alive, dead]) await hive.live([50], 0);
  const makeRoom = await fillDisk(server);
  for (let hour = 0; hour < 5; hour++) {
    expect((await alive.live([50], 55)).code).toBe('disk_full');
    await alive.wait(5);
  }
  await makeRoom();
  await alive.live([50, 50], 60);
  await alive.wait(59);
  expect([await alive.sent(), await dead.sent()]).toEqual([[], []]);
  await alive.wait(1);
  expect([await alive.sent(), await dead.sent()]).toEqual([[], ['scale_silent']]);
});

test('when the scales of ten accounts all stop at once, silence counts from when reports get in again', async () => {
  const { server } = await startRestartable();
  const hives = await Promise.all(Array.from({ length: 10 }, () => watchHive(server)));
  for (const hive of hives) await hive.live([50], 0);
  const [dead, ...alive] = hives;
  for (let hour = 0; hour < 5; hour++) await dead.wait(60);
  for (let hour = 0; hour < 3; hour++) {
    expect(await dead.sent()).toEqual([]);
    for (const hive of alive) await hive.live([50], 0);
    await dead.wait(60);
  }
  expect([await alive[0].sent(), await dead.sent()]).toEqual([[], ['scale_silent']]);
});

test('if they stay away for over a day, the beekeepers are told', async () => {
  const { server } = await startRestartable();
  const hives = await Promise.all(Array.from({ length: 10 }, () => watchHive(server)));
  for (const hive of hives) await hive.live([50], 0);
  for (const hours of [2, 22, 3]) await hives[0].wait(hours * 60);
  expect(await hives[0].sent()).toEqual(['scale_silent']);
});

test.runIf(postgresUrl)('two servers on one database make each alert and evening report once', async () => {
  const url = await createPostgresDatabase();
  const databases = [openPostgres(url), openPostgres(url)];
  await migrate(databases[0]!.db);
  const servers = await Promise.all(databases.map((database) => startTestServer({ database })));
  onTestFinished(async () => void (await Promise.all(servers.map((server) => server.close()))));
  const onBoth = <Result>(work: (server: TestServer, index: number) => Result) =>
    Promise.all(servers.map(work));
  const user = await servers[0]!.signIn();
  const main = await user.addScale();
  const scales = [main];
  while (scales.length < 30) scales.push(await user.addScale({ parentScaleId: main.id }));

  for (const grossKg of [50, 50, 40]) {
    await onBoth(({ clock }) => clock.advance(5 * MINUTE_MS));
    const replies = await onBoth(async (server, index) => {
      const readings = [{ measuredAt: iso(server.clock.now()), grossKg, batteryPct: 10, lat: 46, lon: 14 }];
      // Opposite orders, jobs and a change to the whole group at once invite a deadlock.
      const reports = (index ? [...scales].reverse() : scales).map(({ imei, deviceKey }) =>
        httpClient(server.url, deviceKey).post('/ingest', { imei, readings }),
      );
      const [pause] = await Promise.all([user.delete(`${main.path}/work-pause`), server.runJobs()]);
      expect(pause.status).toBe(200);
      return Promise.all(reports);
    });
    expect(replies.flat().reduce((sum, { body }) => sum + body.stored, 0)).toBe(scales.length);
  }
  await onBoth(({ clock }) => clock.advance(8 * HOUR_MS));
  await onBoth((server) => server.runJobs());
  await servers[0]!.runJobs();

  const expected = scales
    .flatMap(({ id }) =>
      ['sudden_loss', 'low_battery', 'scale_silent', 'evening_report'].map((type) => id + type),
    )
    .sort();
  const named = (items: any[]) => items.map(({ scaleId, type }) => scaleId + type).sort();
  expect(named((await user.get('/alerts')).body)).toEqual(expected);
  expect(named((await user.get('/notifications')).body.items)).toEqual(expected);
});
