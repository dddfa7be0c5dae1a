import { once } from 'node:events';
import { request } from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';

import { sql } from 'kysely';
import pg from 'pg';
import { expect, test } from 'vitest';

import { MINUTE_MS } from '@beehive/core/time';

import { ROOT } from '../support/build';
import { createPostgresDatabase } from '../support/databases';
import { eventually, openPushSocket } from '../support/delivery';
import { settingsFor, startForTest } from '../support/faultRig';
import { freePort } from '../support/postgresCluster';
import { runCommand } from '../support/serverProcess';
import { httpClient } from '../support/testServer';

async function expectRefusal(env: Record<string, string>, message: string | RegExp) {
  const { exitCode, output } = await runCommand([], { PORT: '0', ...env });
  expect(output).toMatch(message);
  expect(output).not.toMatch(/^ +at /m);
  expect(exitCode).toBe(1);
  return output;
}

test.each([
  ['beehive-scale', 'embedded', undefined],
  ['npm start', 'PostgreSQL', ['npm', 'start']],
] as const)(
  'SIGTERM to %s on %s finishes the report under way',
  async (_name, engine, command) => {
    const env = await settingsFor(engine);
    const server = await startForTest({ env, command: command && [...command], cwd: ROOT });
    const user = await server.signIn();
    const { imei, deviceKey } = await user.addScale();
    const stream = await openPushSocket(server.url, user.token);
    const headers = { authorization: `Bearer ${deviceKey}`, expect: '100-continue' };
    const report = request(`${server.url}/ingest`, { method: 'POST', headers });
    await once(report, 'continue');

    const stopped = server.stop('SIGTERM');
    await eventually(() => expect(fetch(`${server.url}/health`)).rejects.toThrow());
    const [reply] = await once(report.end(JSON.stringify({ imei, readings: [{ grossKg: 40 }] })), 'response');
    expect(await json(reply)).toMatchObject({ stored: 1 });
    expect(await stopped).toBe(0);
    await stream.closed;
    const stored = await server.withDatabase(({ db }) => sql`select from measurements`.execute(db));
    expect(stored.rows).toHaveLength(1);
  },
  5 * MINUTE_MS,
);

test('a second process on one directory, or on one port, is refused and harms nothing', async () => {
  const server = await startForTest();
  await expectRefusal({ DATA_DIR: server.env.DATA_DIR }, 'DATA_DIR: another beehive-scale process');
  const elsewhere = { ...(await settingsFor('PostgreSQL')), PORT: server.env.PORT };
  await expectRefusal(elsewhere, 'PORT: another program is using this port');
  expect((await httpClient(server.url).get('/health')).status).toBe(200);
});

test('data from a newer release is refused', async () => {
  const server = await startForTest({ env: await settingsFor('PostgreSQL') });
  await server.stop();
  await server.withDatabase(({ db }) => sql`insert into migrations values ('999_later.sql')`.execute(db));
  await expectRefusal(server.env, /newer release.*999_later\.sql/);
});

test('an ordinary database owner can run it, once given the role that start-up asks for', async () => {
  const url = new URL(await createPostgresDatabase());
  const name = url.pathname.slice(1);
  const superuser = new pg.Client(url.href);
  await superuser.connect();
  await superuser.query(`create role ${name} login; alter database ${name} owner to ${name}`);
  url.username = name;
  await expectRefusal({ DATABASE_URL: url.href }, /DATABASE_URL: .*grant beehive_user to/s);

  await superuser
    .query('create role beehive_user nologin')
    .catch(({ code }) => expect(code).toMatch(/42710|23505/));
  await superuser.query(`grant beehive_user to ${name}`);
  await superuser.end();
  const server = await startForTest({ env: { DATABASE_URL: url.href } });
  const [owner, stranger] = [await server.signIn(), await server.signIn()];
  const scale = await owner.addScale();
  expect((await scale.report([{ grossKg: 40 }])).body.stored).toBe(1);
  expect((await owner.get('/scales')).body).toMatchObject([{ latest: { grossKg: 40 } }]);
  expect((await stranger.get('/scales')).body).toEqual([]);
  expect((await owner.delete('/me')).status).toBe(204);
});

test('a wrong setting stops start-up and is named, without its password', async () => {
  await expectRefusal({ PORT: 'eighty', SMTP_URL: 'mail' }, /PORT: must be.*SMTP_URL: must be/s);
  await expectRefusal({ SMTP_URL: 'smtp://', MAIL_FROM: 'Bees @' }, /SMTP_URL: must be.*MAIL_FROM: must/s);
  await expectRefusal({ MAIL_DIR: path.join(ROOT, 'package.json') }, 'MAIL_DIR: cannot use');
  await expectRefusal({ DATA_DIR: path.join(ROOT, 'package.json') }, 'DATA_DIR: cannot use');
  const DATABASE_URL = `postgres://bees:hunter2@127.0.0.1:${await freePort()}/bees`;
  expect(await expectRefusal({ DATABASE_URL }, 'DATABASE_URL: cannot use')).not.toContain('hunter2');
});
