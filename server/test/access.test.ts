import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { asUser } from '../src/database/asUser';
import { ADMIN_TOKEN, GOOD_BODIES, listRoutes, RELEASE, type Route } from './support/routes';
import { createCode, shareWith } from './support/sharing';
import { httpClient, startTestServer, type TestServer } from './support/testServer';
import { startWeatherProvider } from './support/weatherProvider';

let server: TestServer;
let weather: Awaited<ReturnType<typeof startWeatherProvider>>;
let routes: Route[];

beforeAll(async () => {
  weather = await startWeatherProvider();
  server = await startTestServer({ env: { ADMIN_TOKEN, WEATHER_URL: weather.url } });
  routes = await listRoutes(server.url);
  await httpClient(server.url, ADMIN_TOKEN).post('/admin/firmware', RELEASE);
});
afterAll(async () => {
  await server.close();
  weather.close();
});

/** A scale with a loss that was pushed to its owner and to two viewers, one of whom was then revoked. */
async function apiary() {
  const [owner, viewer, revoked, stranger] = await Promise.all([1, 2, 3, 4].map(() => server.signIn()));
  const scale = await owner.addScale({ name: 'Hidden valley' });
  await shareWith(owner, scale, viewer);
  const ended = await shareWith(owner, scale, revoked);
  for (const grossKg of [45, 40]) {
    await scale.report([{ grossKg, batteryPct: 80, lat: 46.3412, lon: 14.1735 }], {
      firmwareVersion: '1.4.2',
    });
  }
  await server.runJobs();
  await ended.revoke();
  return { owner, viewer, revoked, stranger, scale, share: await createCode(owner, scale) };
}

const call = (client, { name, method, path }: Route, id = '') =>
  client[method](path.replace('{id}', id), GOOD_BODIES[name]);

test('every route with an id answers each kind of caller as it should', async () => {
  const withId = routes.filter(({ path }) => path.includes('{id}'));
  expect(withId.length).toBeGreaterThan(15);
  for (const route of withId) {
    const { owner, viewer, revoked, stranger, scale, share } = await apiary();
    const id = route.path.startsWith('/shares') ? share.id : scale.id;
    const statuses = [];
    for (const client of [server.nobody, stranger, revoked, viewer, owner])
      statuses.push((await call(client, route, id)).status);
    const isForViewers = route.method === 'get' && !route.path.endsWith('/shares');
    expect(statuses, route.name).toEqual([
      401,
      404,
      404,
      isForViewers ? 200 : 403,
      expect.toBeOneOf([200, 201, 204]),
    ]);
  }
});

test('only these routes are open to anyone', () => {
  expect(routes.filter(({ caller }) => caller === 'anyone').map(({ name }) => name)).toEqual([
    'GET /health',
    'POST /auth/request',
    'POST /auth/verify',
  ]);
});

test("every other route refuses nobody, and another kind of caller's token", async () => {
  const { owner, scale } = await apiary();
  const tokens = { nobody: undefined, user: owner.token, device: scale.deviceKey, operator: ADMIN_TOKEN };
  for (const route of routes.filter(({ caller }) => caller !== 'anyone')) {
    for (const [kind, token] of Object.entries(tokens).filter(([kind]) => kind !== route.caller)) {
      const client = httpClient(server.url, token);
      const { status } = await (route.caller === 'device'
        ? client.post(route.path, { imei: scale.imei, readings: [] })
        : call(client, route, scale.id));
      expect(status, `${route.name} as ${kind}`).toBe(401);
    }
  }
});

test('no list shows a scale to a stranger or a revoked viewer', async () => {
  const { viewer, revoked, stranger } = await apiary();
  const lists = routes.filter(({ method, path }) => method === 'get' && !path.includes('{'));
  async function listsNamingIt(client) {
    const replies = await Promise.all(lists.map((route) => call(client, route)));
    return lists
      .filter((_, n) => /Hidden valley/.test(JSON.stringify(replies[n].body)))
      .map(({ path }) => path);
  }
  expect(await listsNamingIt(viewer)).toEqual(['/scales', '/alerts', '/notifications']);
  expect(await listsNamingIt(revoked)).toEqual([]);
  expect(await listsNamingIt(stranger)).toEqual([]);
});

async function tablesAndColumns() {
  const { rows } = await sql<{ name: string; columns: string[]; isGuarded: boolean }>`
    select relname as name, relrowsecurity as is_guarded, array(select attname::text from pg_attribute
      where attrelid = c.oid and attnum > 0 and attgenerated = '' and not attisdropped) as columns
    from pg_class c where relkind = 'r' and relnamespace = 'public'::regnamespace and relname <> 'migrations'
  `.execute(server.context.database.db);
  return rows;
}

/** How many rows the statement reached under the user's role, or its SQLSTATE. */
const runAs = (user: { id: string }, statement: string) =>
  asUser(server.context.database, user.id, (db) => sql.raw(statement).execute(db)).then(
    ({ rows }) => rows.length,
    ({ code }) => code,
  );

test("the database refuses a viewer's direct writes to every table", async () => {
  const { owner, viewer, scale, share } = await apiary();
  await owner.put('/prefs', GOOD_BODIES['PUT /prefs']);
  for (const { name, columns, isGuarded } of await tablesAndColumns()) {
    expect(isGuarded, name).toBe(true);
    // All that a viewer may change is their own account.
    const others = name === 'users' ? `where id <> '${viewer.id}'` : '';
    const changes = [`delete from ${name}`, ...columns.map((each) => `update ${name} set ${each} = ${each}`)];
    const allowed = ['users', 'shares', 'notification_prefs'].includes(name) ? ['42501', 0] : ['42501'];
    for (const change of changes)
      expect(await runAs(viewer, `${change} ${others} returning 1`), change).toBeOneOf(allowed);
    expect(await runAs(viewer, `insert into ${name} default values`), name).toBe('42501');
  }
  for (const statement of [
    `insert into shares (scale_id, code, valid_days, created_at, expires_at) values ('${scale.id}', 'X', 7, now(), now())`,
    `insert into scales (imei, owner_id, name, created_at) values ('1', '${owner.id}', 'Planted', now())`,
    `insert into notification_prefs values ('${owner.id}', 'moved', false, false)`,
    `select set_device_key('${scale.id}', 'hash')`,
    `select silence_alarm('${scale.id}')`,
    `select start_firmware_update('${scale.id}', '1.5.0', now())`,
    `select revoke_share('${share.id}', now())`,
    `select save_scales('[]')`,
    `select insert_readings('[]')`,
  ]) {
    expect(await runAs(viewer, statement), statement).toBe('42501');
  }
});

test("a stranger's direct reads find nothing in any table but their own account", async () => {
  const { stranger } = await apiary();
  const found = [];
  for (const name of [...(await tablesAndColumns()).map(({ name }) => name), 'viewers']) {
    const result = await runAs(stranger, `select * from ${name}`);
    if (result !== 0 && result !== '42501') found.push([name, result]);
  }
  expect(found).toEqual([['users', 1]]);
});
