import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { eventually } from '../support/delivery';
import { shareWith } from '../support/sharing';
import { startTestServer, type TestScale, type TestServer } from '../support/testServer';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

/** Holds a lock that stops the first request midway, until the second waits too. Gives both statuses. */
async function interleave(lock: string, ...requests: (() => Promise<{ status: number }>)[]) {
  const { db } = server.context.database;
  const holder = await db.startTransaction().execute();
  await sql.raw(lock).execute(holder);
  const replies = [];
  for (const request of requests) {
    replies.push(request());
    await eventually(async () => {
      const { rows } = await sql`
        select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
      `.execute(db);
      expect(rows.length).toBeGreaterThanOrEqual(replies.length);
    });
  }
  await holder.commit().execute();
  return (await Promise.all(replies)).map(({ status }) => status);
}

/** The report must pass this lock between taking its scale and queueing its alert. */
const BEFORE_THE_ALERT = 'lock alerts in share mode';
const reportLoss = (scale: TestScale) => () => scale.report([{ grossKg: 35 }]);

async function reportingScale(owner) {
  const scale = await owner.addScale();
  await scale.report([{ grossKg: 40 }]);
  return scale;
}

test('an account can be deleted while its scale reports a loss', async () => {
  const owner = await server.signIn();
  const scale = await reportingScale(owner);
  expect(await interleave(BEFORE_THE_ALERT, reportLoss(scale), () => owner.delete('/me'))).toEqual([
    // Whichever the database lets go first, the other is tried again.
    expect.toBeOneOf([200, 401]),
    204,
  ]);
});

test("a viewer who deletes their account does not cost the owner's scale its report", async () => {
  const [owner, viewer] = [await server.signIn(), await server.signIn()];
  const scale = await reportingScale(owner);
  await shareWith(owner, scale, viewer);
  const lock = `select from sessions where user_id = '${viewer.id}' for update`;
  expect(await interleave(lock, () => viewer.delete('/me'), reportLoss(scale))).toEqual([204, 200]);
});

test('a main scale can be removed while its group is being paused', async () => {
  const owner = await server.signIn();
  const scales = [await owner.addScale(), await owner.addScale()];
  const [auxiliary, main] = scales.sort((a, b) => (a.id < b.id ? -1 : 1));
  await owner.patch(auxiliary.path, { parentScaleId: main.id });
  const lock = `select from scales where id = '${auxiliary.id}' for no key update`;
  const pause = () => owner.post(`${auxiliary.path}/work-pause`);
  expect(await interleave(lock, pause, () => owner.delete(main.path))).toEqual([200, 204]);
});
