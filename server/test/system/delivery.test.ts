import { sql } from 'kysely';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { migrate } from '../../src/database/migrate';
import { openPostgres } from '../../src/database/postgres';
import { appendPushes } from '../../src/delivery/stream';
import { createPostgresDatabase } from '../support/databases';
import { eventually, LOSS, openPushSocket, raise, raiseIn, startSmtpServer } from '../support/delivery';
import { startTestServer } from '../support/testServer';

let smtp: Awaited<ReturnType<typeof startSmtpServer>>;
beforeAll(async () => void (smtp = await startSmtpServer()));
afterAll(() => smtp.close());

async function startOn(url: string) {
  const database = openPostgres(url);
  await migrate(database.db);
  return startTestServer({ database, env: { SMTP_URL: smtp.url } });
}

async function startPair() {
  const url = await createPostgresDatabase();
  const [first, second] = [await startOn(url), await startOn(url)];
  onTestFinished(async () => void (await Promise.all([first.close(), second.close()])));
  return { first, second, db: first.context.database.db };
}

test('two servers send each push and each mail once, to sockets on either', async () => {
  const { first, second } = await startPair();
  const keepers = [];
  for (const server of [first, second, first, second]) {
    const user = await first.signIn();
    keepers.push({
      user,
      scale: await user.addScale(),
      stream: await openPushSocket(server.url, user.token),
    });
  }
  for (let round = 0; round < 10; round++) {
    await Promise.all(
      keepers.map(({ scale }) => raise(round % 2 ? first : second, scale, 'sudden_loss', LOSS, 3)),
    );
  }
  await Promise.all([first.runJobs(), second.runJobs()]);

  for (const { user, stream } of keepers) {
    const { items } = (await user.get('/notifications')).body;
    expect(items).toHaveLength(30);
    await eventually(() => expect(stream.items()).toEqual(items));
    expect(smtp.to(user)).toHaveLength(30);
  }
});

test('no cursor skips a push that commits late', async () => {
  const { first, second, db } = await startPair();
  const user = await first.signIn();
  const stream = await openPushSocket(second.url, user.token);
  const late = await db.startTransaction().execute();
  const push = { id: crypto.randomUUID(), userId: user.id, scaleId: null, createdAt: LOSS.measuredAt };
  await appendPushes(late, [{ ...push, type: 'news', title: 'Late', body: '' }], first.clock.now());

  await user.post('/notifications/test');
  await eventually(async () => {
    const { rows } = await sql`
      select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`.execute(
      db,
    );
    expect(rows).toHaveLength(1);
  });
  const { cursor } = (await user.get('/notifications')).body;
  await late.commit().execute();

  await eventually(() => expect(stream.items().map(({ title }) => title)).toEqual(['Late', 'Test alert']));
  expect((await user.get(`/notifications?after=${cursor}`)).body.items).toEqual(stream.items());
});

test('an alert committed by a server that then stopped is sent by the next', async () => {
  const url = await createPostgresDatabase();
  const stopped = await startOn(url);
  const user = await stopped.signIn();
  const scale = await user.addScale();
  await stopped.close();
  const database = openPostgres(url);
  await raiseIn(database.db, stopped.clock.now(), scale.id);
  await database.close();

  const next = await startOn(url);
  onTestFinished(next.close);
  await next.runJobs();
  expect((await openPushSocket(next.url, user.token)).items()).toHaveLength(1);
  expect(smtp.to(user)).toHaveLength(1);
});

test('a socket gets what was pushed while its server had lost the database', async () => {
  const { first, second, db } = await startPair();
  const user = await first.signIn();
  const stream = await openPushSocket(second.url, user.token);
  await sql`
    select pg_terminate_backend(pid, 10000) from pg_stat_activity
    where datname = current_database() and query ilike 'listen %'`.execute(db);
  await user.post('/notifications/test');
  await eventually(() => expect(stream.items()).toHaveLength(1));
});

test('accounts can be deleted while their alerts are being sent', async () => {
  const { first, second } = await startPair();
  for (let round = 0; round < 5; round++) {
    const user = await first.signIn();
    await raise(second, await user.addScale(), 'low_battery', { ...LOSS, batteryPct: 9 }, 300);
    expect((await user.delete('/me')).status).toBe(204);
  }
});
