import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';

import { MINUTE_MS } from '@beehive/core/time';

import { createPostgresDatabase } from '../support/databases';
import { eventually, openPushSocket, startSmtpServer } from '../support/delivery';
import { ENGINES, settingsFor, startForTest, startUnderLoad } from '../support/faultRig';
import { createFleet } from '../support/fleet';
import { startPostgresCluster } from '../support/postgresCluster';
import { httpClient } from '../support/testServer';

/** `KILLS=20` is the full form. */
const KILLS = Number(process.env.KILLS ?? 2);

describe.each(ENGINES)('on %s', (engine) => {
  test(
    `${KILLS} kills under load lose no acknowledged reading or alert`,
    async () => {
      const { server, load } = await startUnderLoad(await settingsFor(engine));
      for (let kill = 1; kill <= KILLS; kill++) {
        await load.progress(100 + ((kill * 37) % 100));
        await server.stop('SIGKILL');
        if (kill < KILLS) await server.start();
      }
      await load.stop();
      const kept = await server.withDatabase(load.expectNothingLost);
      console.log(`${engine}: ${KILLS} kills; all ${kept.readings} readings and ${kept.alerts} alerts kept`);
    },
    (KILLS + 1) * MINUTE_MS,
  );

  test('a kill between the commit and the send loses no alert', { timeout: 2 * MINUTE_MS }, async () => {
    const smtp = await startSmtpServer();
    onTestFinished(smtp.close);
    const { accounts, scales, seed } = createFleet(1, 1);
    const [[keeper], [{ imei, deviceKey }]] = [accounts, scales];
    const server = await startForTest({
      env: { ...(await settingsFor(engine)), SMTP_URL: smtp.url },
      async seed(database) {
        await seed(database);
        await sql`alter table pushes add constraint held_up check (false)`.execute(database.db);
      },
    });
    smtp.judge = () => new Promise(() => {});
    const readings = [45, 40].map((grossKg, index) => ({
      grossKg,
      measuredAt: new Date(Date.now() - (2 - index) * MINUTE_MS).toISOString(),
    }));
    expect((await httpClient(server.url, deviceKey).post('/ingest', { imei, readings })).status).toBe(200);
    await eventually(() => expect(smtp.tries).toEqual([keeper.email]));
    await server.stop('SIGKILL');

    smtp.judge = () => {};
    await server.withDatabase(async ({ db }) => {
      await sql`alter table pushes drop constraint held_up`.execute(db);
      // Stands for the minute in which the dead sender's lease lapses.
      await sql`update outbox set due_at = due_at - interval '1 minute' where channel = 'email'`.execute(db);
    });
    await server.start();
    const stream = await openPushSocket(server.url, keeper.token);
    await eventually(() => {
      expect(stream.items().filter(({ type }) => type === 'sudden_loss')).toHaveLength(1);
      expect(smtp.to(keeper)).toHaveLength(1);
    });
  });
});

test('PostgreSQL is stopped, crashed and restarted under load', { timeout: 3 * MINUTE_MS }, async () => {
  const cluster = await startPostgresCluster();
  onTestFinished(cluster.remove);
  const { server, load, fleet } = await startUnderLoad({
    DATABASE_URL: await createPostgresDatabase(cluster.url),
  });
  const [{ token }] = fleet.accounts;
  const nobody = httpClient(server.url);

  for (const mode of ['fast', 'immediate'] as const) {
    await cluster.stop(mode);
    expect(await nobody.get('/health')).toMatchObject({
      status: 503,
      body: { code: 'database_unavailable' },
    });
    // A 401 would sign every phone out.
    expect((await httpClient(server.url, token).get('/scales')).status).toBe(503);
    await cluster.start();
    await load.progress();
  }
  await load.stop();
  expect([...load.refusals].filter((refusal) => !refusal.startsWith('429'))).toEqual([
    '503 database_unavailable',
  ]);
  await server.withDatabase(load.expectNothingLost);

  const stream = await openPushSocket(server.url, token);
  await httpClient(server.url, token).post('/notifications/test');
  await eventually(() => expect(stream.items().map(({ type }) => type)).toContain('test'));
});
