import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import { sql } from 'kysely';
import pg from 'pg';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { imeiFromSerial } from '@beehive/core/imei';

import { appliedMigrations, applyMigrations } from '../../src/database/migrate';
import { openDatabase } from '../../src/database/open';
import { openPostgres } from '../../src/database/postgres';
import { readSettings } from '../../src/settings';
import { createPostgresDatabase } from '../support/databases';
import { runCommand, type ServerProcess, startServerProcess } from '../support/serverProcess';
import { httpClient, type TestScale, type TestUser } from '../support/testServer';

const KEY = 'c1f0a7d2e95b48a3b6d4';
const minutesAgo = (minutes: number) => new Date(Date.now() - minutes * 60_000).toISOString();

let server: ServerProcess;
let user: TestUser;
let scale: TestScale;
let dir: string;

const run = (...args: string[]) => runCommand(args, server.env);
const saying = (exitCode: number, text: string) => ({ exitCode, output: expect.stringContaining(text) });

/** Every row, foreign key and trigger, read by other means than the backup's. */
async function contents(env: Record<string, string>) {
  const { db, close } = await openDatabase(readSettings(env, false));
  const select = async (query: string) => (await sql.raw<any>(query).execute(db)).rows;
  const all: Record<string, string[]> = {};
  for (const { tablename } of await select(`select tablename from pg_tables where schemaname = 'public'`)) {
    all[tablename] = (await select(`select * from ${tablename}`)).map((row) => JSON.stringify(row)).sort();
  }
  const rules = await select(`
    select conname::text as name from pg_constraint where contype = 'f'
    union all select tgname || tgenabled::text from pg_trigger where not tgisinternal`);
  await close();
  return { all, rules: rules.map(({ name }) => name).sort() };
}

/** As the manual sets one up: its owner is no superuser. */
async function databaseOfPlainAccount() {
  const url = new URL(await createPostgresDatabase());
  const name = url.pathname.slice(1);
  const admin = new pg.Client(url.href);
  await admin.connect();
  await admin.query('create role beehive_user nologin').catch((error) => {
    if (!['42710', '23505'].includes(error.code)) throw error;
  });
  await admin.query(`
    create role ${name} login password 'test' in role beehive_user;
    alter database ${name} owner to ${name}`);
  await admin.end();
  return Object.assign(url, { username: name, password: 'test' }).href;
}

beforeAll(async () => {
  dir = await mkdtemp(path.join(tmpdir(), 'beehive-operator-'));
  server = await startServerProcess();
  user = await server.signIn();
  scale = await user.addScale({ name: 'Lipa "č" (1), \\ 🐝' });
  await user.addScale({ parentScaleId: scale.id });
  const readings = Array.from({ length: 6000 }, (_, n) => ({
    measuredAt: minutesAgo((6010 - n) * 10),
    grossKg: n < 5999 ? 55.401 : 52,
    tempInC: 34.3,
    lat: 46.341234567,
    lon: 14.173512345,
  }));
  expect((await scale.report(readings)).body.stored).toBe(6000);
});

afterAll(async () => {
  await server.remove();
  await rm(dir, { recursive: true });
});

test('the jobs work while the embedded server runs', async () => {
  const [imei, other] = [imeiFromSerial(7001), imeiFromSerial(7002)];
  const csv = path.join(dir, 'keys.csv');
  await writeFile(csv, `\ufeffIMEI;Device key\r\n${imei};${KEY}\r\n${other};short\r\n`);
  expect(await run('register-keys', csv)).toEqual(saying(1, 'Line 3: deviceKey must have at least 16'));
  await writeFile(csv, `imei,deviceKey,Key\n${imei},${KEY},${KEY}2\n`);
  expect(await run('register-keys', csv)).toEqual(saying(1, 'once each'));
  await writeFile(csv, `\ufeffIMEI;Device key\r\n${imei};${KEY}\r\n${other}; ${KEY}2\r\n\r\n`);
  expect(await run('register-keys', csv)).toEqual(saying(0, 'Registered 2 keys'));

  await user.addScale({ imei, name: 'Not mine' });
  const report = { imei, readings: [{ grossKg: 40 }] };
  expect((await httpClient(server.url, KEY).post('/ingest', report)).body.stored).toBe(1);
  expect(await run('free-imei', imei)).toEqual(saying(0, `"Not mine" of ${user.email}, with 1 reading`));
  expect((await user.get('/scales')).body).toHaveLength(3);
  expect(await run('free-imei', imei, '--yes')).toEqual(saying(0, 'can be added again'));
  expect((await user.get('/scales')).body).toHaveLength(2);

  await scale.report([], { firmwareVersion: '1.4.2' });
  const image = ['--url', 'https://example.org/1.5.0.bin', '--sha256'];
  expect(await run('publish-firmware', '1.5.0', ...image, 'ab')).toEqual(saying(1, 'sha256 must be'));
  expect(await run('publish-firmware', '1.5.0', ...image, 'ab'.repeat(32))).toEqual(saying(0, '1.5.0'));
  expect((await user.get(`${scale.path}/firmware`)).body.availableVersion).toBe('1.5.0');

  expect(await run('backup', path.join(dir, 'live'))).toEqual(saying(0, '2 scales and 6,000 readings'));
  expect(await run('backup', path.join(dir, 'live'))).toEqual(saying(1, 'exists already'));
  expect(await run('backup', path.join(dir, 'absent/live'))).toEqual(saying(1, 'live cannot be written'));
}, 180_000);

test('news queued while the server is stopped goes out once it starts', async () => {
  await user.put('/prefs', [{ type: 'news', push: true, email: false }]);
  await server.stop();
  expect(await run('send-news', '--title', 'Open day', '--body', 'On Sunday')).toEqual(
    saying(0, '1 account'),
  );
  await server.start();
  const titles = async () => (await user.get('/notifications')).body.items.map(({ title }: any) => title);
  await expect.poll(titles, { timeout: 30_000 }).toContain('Open day');
});

test('a restored backup and a moved database match the original row for row, and go on working', async () => {
  await server.stop();
  const original = await contents(server.env);
  expect(original.all.alerts).not.toEqual([]);
  const [file, cut] = [path.join(dir, 'whole'), path.join(dir, 'cut')];
  const restored = { DATA_DIR: path.join(dir, 'restored') };
  const moved = { DATABASE_URL: await databaseOfPlainAccount() };

  expect(await run('backup', file)).toEqual(saying(0, '6,000 readings'));
  await writeFile(cut, (await readFile(file)).subarray(0, -20));
  expect(await runCommand(['restore', cut], restored)).toEqual(saying(1, 'Nothing was changed'));
  expect(await runCommand(['backup', path.join(dir, 'none')], restored)).toEqual(saying(1, 'no database'));
  expect(await runCommand(['restore', file], restored)).toEqual(saying(0, '6,000 readings'));
  expect(await runCommand(['restore', file], restored)).toEqual(saying(1, 'already has tables'));
  expect(await run('move-to-postgres', moved.DATABASE_URL)).toEqual(saying(0, '6,000 readings'));
  expect(await run('move-to-postgres', moved.DATABASE_URL)).toEqual(saying(1, 'already has tables'));

  for (const env of [restored, moved]) {
    expect(await contents(env)).toEqual(original);
    const copy = await startServerProcess({ env });
    onTestFinished(copy.remove);
    const readings = [{ measuredAt: minutesAgo(1), grossKg: 52, batteryPct: 5 }];
    await httpClient(copy.url, scale.deviceKey).post('/ingest', { imei: scale.imei, readings });
    const alerts = (await httpClient(copy.url, user.token).get(`${scale.path}/alerts`)).body;
    // Newest first, which holds only if the numbering of alerts went on from where it was.
    const types = alerts.map(({ type }: any) => type).filter((type: string) => /battery|sudden/.test(type));
    expect(types).toEqual(['low_battery', 'sudden_loss']);
  }
}, 300_000);

test('a job refuses a folder that holds no database', async () => {
  const elsewhere = { DATA_DIR: path.join(dir, 'nothing') };
  expect(await runCommand(['backup', path.join(dir, 'empty')], elsewhere)).toEqual(saying(1, 'no database'));
});

test('a failed restore names the damage, and leaves a database that no job takes for a real one', async () => {
  const [file, damaged] = [path.join(dir, 'sound'), path.join(dir, 'damaged')];
  const target = { DATABASE_URL: await createPostgresDatabase() };
  await run('backup', file);
  // A garbled row that is still JSON, under the checksum of the sound file.
  const sound = await readFile(file);
  const garbled = gzipSync(gunzipSync(sound).toString().replace('"rows":["(', '"rows":["x'));
  await writeFile(damaged, Buffer.concat([garbled.subarray(0, -8), sound.subarray(-8)]));
  expect(await runCommand(['restore', damaged], target)).toEqual(saying(1, 'cannot be read as a backup'));
  expect(await runCommand(['backup', path.join(dir, 'none')], target)).toEqual(saying(1, 'is empty'));
  expect(await runCommand(['restore', file], target)).toEqual(saying(0, '6,000 readings'));
}, 180_000);

test("a backup leaves an earlier release's database as it is, and refuses to hold only some rows", async () => {
  const url = new URL(await createPostgresDatabase());
  const { db, close } = openPostgres(url.href);
  onTestFinished(close);
  const earlier = ['001_accounts.sql'];
  await db.transaction().execute((transaction) => applyMigrations(transaction, earlier));
  const backUp = (name: string) => runCommand(['backup', path.join(dir, name)], { DATABASE_URL: url.href });
  expect(await backUp('earlier')).toEqual(saying(0, 'Backed up'));
  expect(await appliedMigrations(db)).toEqual(earlier);

  url.username = `${url.pathname.slice(1)}_reader`;
  await sql`create role ${sql.id(url.username)} login in role pg_read_all_data`.execute(db);
  expect(await backUp('partial')).toEqual(saying(1, 'row-level security'));
});
