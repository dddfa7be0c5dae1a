import { readdirSync } from 'node:fs';

import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { MIGRATIONS_DIR } from '../../src/paths';
import { eventually, openPushSocket, startSmtpServer } from '../support/delivery';
import { settingsFor, startForTest } from '../support/faultRig';
import { createFleet } from '../support/fleet';
import { startLoad } from '../support/load';
import { type ServerProcess, startServerProcess } from '../support/serverProcess';
import { createCode } from '../support/sharing';
import { httpClient, readMails } from '../support/testServer';

test(
  'started together, they migrate once and share the load; one may die',
  { timeout: 180_000 },
  async () => {
    const smtp = await startSmtpServer();
    onTestFinished(smtp.close);
    const env = { ...(await settingsFor('PostgreSQL')), SMTP_URL: smtp.url };
    const [first, second] = await Promise.all([startForTest({ env }), startForTest({ env })]);
    const query = (text: string) =>
      first.withDatabase(async ({ db }) => (await sql.raw(text).execute(db)).rows);
    expect(await query('select from migrations')).toHaveLength(readdirSync(MIGRATIONS_DIR).length);

    const fleet = createFleet(8, 4);
    await first.withDatabase(fleet.seed);
    const load = startLoad(fleet, first.url, second.url);
    onTestFinished(load.stop);
    await load.progress(300);
    // One row at a time: an update of all would take them in no order, and could deadlock with the reports.
    for (const { id } of fleet.scales) {
      await query(`update scale_status set evening_due_at = now() - interval '1 day', review_at = 'epoch'
        where scale_id = '${id}'`);
    }
    const reports = () => query(`select scale_id from alerts where type = 'evening_report'`);
    await eventually(async () => expect((await reports()).length).toBeGreaterThanOrEqual(32));
    await first.stop('SIGKILL');
    await load.progress();
    await load.stop();

    await second.withDatabase(load.expectNothingLost);
    expect((await reports()).map(({ scaleId }: any) => scaleId).sort()).toEqual(
      fleet.scales.map(({ id }) => id).sort(),
    );
    const mailIds = smtp.mails.map(({ messageId }) => messageId);
    expect(mailIds.length).toBeGreaterThan(0);
    expect(new Set(mailIds).size).toBe(mailIds.length);
  },
);

describe('two processes on one database', () => {
  let first: ServerProcess, second: ServerProcess;
  beforeAll(async () => {
    const env = await settingsFor('PostgreSQL');
    [first, second] = await Promise.all([startServerProcess({ env }), startServerProcess({ env })]);
  });
  afterAll(() => Promise.all([first.remove(), second.remove()]));

  /** Sends the request this many times at once, half to each. */
  const onBoth = async (count: number, token: string | undefined, route: string, body: object) => {
    const replies = Array.from({ length: count }, (_, n) =>
      httpClient([first, second][n % 2].url, token).post(route, body),
    );
    return (await Promise.all(replies)).map(({ status }) => status);
  };

  test('a loss reported to one is pushed on a socket of the other', async () => {
    const user = await first.signIn();
    const scale = await user.addScale();
    const stream = await openPushSocket(second.url, user.token);
    for (const grossKg of [45, 40]) await scale.report([{ grossKg }]);
    await eventually(() =>
      expect(stream.items()).toMatchObject([{ type: 'sudden_loss', scaleId: scale.id }]),
    );
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong guesses spread over both, the right sign-in code gets %i', async (guesses, status) => {
    const email = `guessed${guesses}@example.org`;
    await httpClient(first.url).post('/auth/request', { email });
    const code = /\d{6}/.exec((await readMails(first.env.MAIL_DIR, email))[0].text!)![0];
    await onBoth(guesses, undefined, '/auth/verify', { email, code: '000000' });
    expect(await onBoth(1, undefined, '/auth/verify', { email, code })).toEqual([status]);
  });

  test('an address gets ten codes an hour from both together', async () => {
    const statuses = await onBoth(16, undefined, '/auth/request', { email: 'asks@example.org' });
    expect(statuses.filter((status) => status === 200)).toHaveLength(10);
  });

  test('an account has sixty tries of a share code on both together', async () => {
    const [owner, guesser] = [await first.signIn(), await second.signIn()];
    const { code } = await createCode(owner, await owner.addScale());
    const statuses = await onBoth(70, guesser.token, '/shares/redeem', { code: 'ABCDEFGH' });
    expect(statuses.filter((status) => status === 400)).toHaveLength(60);
    expect(await onBoth(2, guesser.token, '/shares/redeem', { code })).toEqual([429, 429]);
  });

  test('a scale has 600 reports a minute on both together', async () => {
    const { imei, deviceKey } = await (await first.signIn()).addScale();
    const statuses = await onBoth(620, deviceKey, '/ingest', { imei, readings: [] });
    expect(statuses.filter((status) => status === 200)).toHaveLength(600);
  });
});
