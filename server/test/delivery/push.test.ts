import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';

import { PUSH_CLOSE_SIGNED_OUT, PUSH_HEARTBEAT_MS } from '@beehive/core/api/notification';
import { HOUR_MS } from '@beehive/core/time';

import { asUser } from '../../src/database/asUser';
import { KEEP_PUSHES_MS } from '../../src/delivery/senders';
import { MAX_SOCKETS_PER_ACCOUNT } from '../../src/delivery/socket';
import { PAGE_SIZE } from '../../src/delivery/stream';
import { eventually, LOSS, openPushSocket, raise, raiseIn } from '../support/delivery';
import { httpClient, startTestServer, type TestServer } from '../support/testServer';

const ADMIN_TOKEN = 'operator-token-for-tests';
const BATTERY = { measuredAt: LOSS.measuredAt, batteryPct: 14 };
let server: TestServer;
let db;

beforeAll(async () => {
  server = await startTestServer({ standIn: false, env: { ADMIN_TOKEN } });
  db = server.context.database.db;
});
afterAll(() => server.close());

async function keeper() {
  const user = await server.signIn();
  return { user, scale: await user.addScale() };
}

async function pushesOf(user, after = 0) {
  await server.runJobs();
  return (await user.get(`/notifications?after=${after}`)).body;
}

test('push is on for every alert, e-mail for the urgent ones, and news is off', async () => {
  const { body } = await (await server.signIn()).get('/prefs');
  const types = (isOn) => body.filter(isOn).map(({ type }) => type);
  expect(types(({ push }) => !push)).toEqual(['news']);
  expect(types(({ email }) => email)).toEqual(['sudden_loss', 'gradual_loss', 'moved', 'scale_silent']);
});

test('a change of preferences touches only what it names, for this account alone', async () => {
  const [user, other] = [await server.signIn(), await server.signIn()];
  const before = (await user.get('/prefs')).body;
  await user.put('/prefs', [{ type: 'moved', email: false }]);
  const { body } = await user.put('/prefs', [{ type: 'moved', push: false }]);
  expect(body).toEqual(
    before.map((pref) => (pref.type === 'moved' ? { ...pref, push: false, email: false } : pref)),
  );
  expect((await other.get('/prefs')).body).toEqual(before);
});

test.each([
  [[{ type: 'swarm', push: true }], /0.type must be one of/],
  [[{ type: 'moved', push: 'no' }], /0.push must be true or false/],
  [[{ type: 'moved' }, { type: 'moved' }], /must name each type once/],
  [{ type: 'moved' }, /must be a list/],
])('preferences %j are refused', async (change, message) => {
  const reply = await (await server.signIn()).put('/prefs', change);
  expect(reply).toMatchObject({ status: 400, body: { message: expect.stringMatching(message) } });
});

test('pushes are read in pages, oldest first, each once, and by nobody else', async () => {
  const { user, scale } = await keeper();
  await raise(server, scale, 'low_battery', BATTERY, PAGE_SIZE);
  await server.runJobs();
  await raise(server, scale);

  const first = await pushesOf(user);
  expect(first).toMatchObject({ items: { length: PAGE_SIZE }, more: true });
  const second = await pushesOf(user, first.cursor);
  expect(second).toMatchObject({
    items: [{ type: 'sudden_loss', scaleId: scale.id, title: 'Sudden weight loss' }],
    more: false,
  });
  expect(await pushesOf(user, second.cursor)).toEqual({ items: [], cursor: second.cursor, more: false });
  expect((await pushesOf(await server.signIn())).items).toEqual([]);
  expect((await user.get('/notifications?after=yesterday')).body.message).toMatch(
    /^after must be the cursor/,
  );
});

test('an urgent push does not wait behind a backlog', async () => {
  const { user, scale } = await keeper();
  await db.transaction().execute(async (transaction) => {
    await raiseIn(
      transaction,
      server.clock.now() - 1,
      scale.id,
      'evening_report',
      { ...LOSS, netKg: null },
      1000,
    );
    await raiseIn(transaction, server.clock.now(), scale.id);
  });
  expect((await pushesOf(user)).items.map(({ type }) => type)).toContain('sudden_loss');
});

test('an alert that cannot be worded holds up no other', async () => {
  const { user, scale } = await keeper();
  await db.transaction().execute(async (transaction) => {
    await raiseIn(transaction, server.clock.now(), scale.id, 'low_battery', {});
    await raiseIn(transaction, server.clock.now(), scale.id);
  });
  expect((await pushesOf(user)).items).toMatchObject([{ type: 'sudden_loss' }]);
  await user.delete('/me');
});

test('an alert that is rolled back is never sent', async () => {
  const { user, scale } = await keeper();
  const failing = db.transaction().execute(async (transaction) => {
    await raiseIn(transaction, server.clock.now(), scale.id);
    throw new Error('rolled back');
  });
  await expect(failing).rejects.toThrow('rolled back');
  expect((await pushesOf(user)).items).toEqual([]);
});

test("a revoked viewer gets nothing more, and no longer reads that scale's pushes", async () => {
  const { scale } = await keeper();
  const viewer = await server.signIn();
  const grantedAt = LOSS.measuredAt;
  await db
    .insertInto('access')
    .values({ userId: viewer.id, scaleId: scale.id, role: 'viewer', grantedAt })
    .execute();
  await raise(server, scale);
  expect((await pushesOf(viewer)).items).toHaveLength(1);

  await db.updateTable('access').set({ revokedAt: grantedAt }).where('userId', '=', viewer.id).execute();
  await raise(server, scale);
  expect((await pushesOf(viewer)).items).toEqual([]);
  expect((await server.mails(viewer.email)).filter(({ subject }) => subject.includes('loss'))).toHaveLength(
    1,
  );
});

test('a new device starts after the pushes so far', async () => {
  const { user, scale } = await keeper();
  await raise(server, scale);
  await server.runJobs();
  const { cursor } = (await user.post('/devices', { pushToken: 'phone', platform: 'ios' })).body;
  await raise(server, scale, 'low_battery', BATTERY);
  expect((await pushesOf(user, cursor)).items).toMatchObject([{ type: 'low_battery' }]);
});

test("a phone's cursor still works after an older backup is restored", async () => {
  const { user, scale } = await keeper();
  await raise(server, scale, 'low_battery', BATTERY, 3);
  const { cursor } = await pushesOf(user);
  for (const table of ['pushes', 'pushStreams'])
    await db.deleteFrom(table).where('userId', '=', user.id).execute();
  server.clock.advance(HOUR_MS);
  await raise(server, scale);
  expect((await pushesOf(user, cursor)).items).toHaveLength(1);
});

test('the socket catches up from its cursor, then carries each push as it is committed', async () => {
  const { user, scale } = await keeper();
  await raise(server, scale);
  const { cursor } = await pushesOf(user);
  await raise(server, scale, 'low_battery', BATTERY, PAGE_SIZE + 1);
  await server.runJobs();

  const stream = await openPushSocket(server.url, user.token, cursor);
  await raise(server, scale);
  await eventually(() => expect(stream.items().at(-1).type).toBe('sudden_loss'));
  const first = await pushesOf(user, cursor);
  expect(stream.items()).toEqual([...first.items, ...(await pushesOf(user, first.cursor)).items]);
});

test('the socket takes a bearer header too, and refuses a stranger', async () => {
  const user = await server.signIn();
  const url = `${server.url.replace('http', 'ws')}/push`;
  const socket = new WebSocket(url, { headers: { authorization: `Bearer ${user.token}` } });
  expect(JSON.parse(String(await once(socket, 'message').then(([frame]) => frame)))).toMatchObject({
    items: [],
  });
  socket.close();
  await expect(openPushSocket(server.url, 'stranger')).rejects.toThrow('401');
});

test('an account has a bounded number of sockets', async () => {
  const user = await server.signIn();
  for (let i = 0; i < MAX_SOCKETS_PER_ACCOUNT; i++) await openPushSocket(server.url, user.token);
  await expect(openPushSocket(server.url, user.token)).rejects.toThrow('429');
});

test("signing out closes that session's socket and no other", async () => {
  const { user, scale } = await keeper();
  const otherPhone = await server.signIn(user.email);
  const [ended, kept] = [
    await openPushSocket(server.url, user.token),
    await openPushSocket(server.url, otherPhone.token),
  ];
  await user.post('/auth/sign-out');
  expect(await ended.closed).toBe(PUSH_CLOSE_SIGNED_OUT);
  await raise(server, scale);
  await eventually(() => expect(kept.items()).toHaveLength(1));
});

test('a quiet socket gets heartbeats, and one that stops answering is dropped', async () => {
  const user = await server.signIn();
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const stream = await openPushSocket(server.url, user.token);
  vi.advanceTimersByTime(2 * PUSH_HEARTBEAT_MS);
  await stream.closed;
  expect(stream.pages).toEqual(Array(2).fill({ items: [], cursor: 0, more: false }));
});

test('a test alert comes by both channels, up to a limit', async () => {
  const user = await server.signIn();
  expect((await user.post('/notifications/test')).status).toBe(202);
  expect((await pushesOf(user)).items).toMatchObject([{ type: 'test', scaleId: null, title: 'Test alert' }]);
  expect((await server.mails(user.email)).at(-1).subject).toBe('Test alert');
  for (let i = 0; i < 9; i++) await user.post('/notifications/test');
  expect((await user.post('/notifications/test')).body.message).toMatch(/At most 10 test alerts/);
});

test('news reaches those who switched it on, and only the operator can send it', async () => {
  const [reader, other] = [await server.signIn(), await server.signIn()];
  await reader.put('/prefs', [{ type: 'news', push: true, email: true }]);
  const news = { title: 'Linden <in> bloom', body: 'Add a super.\nCheck for room.' };
  expect((await reader.post('/admin/news', news)).status).toBe(401);
  expect((await httpClient(server.url, ADMIN_TOKEN).post('/admin/news', news)).body.recipients).toBe(1);

  expect((await pushesOf(reader)).items).toMatchObject([{ type: 'news', scaleId: null, ...news }]);
  expect((await server.mails(reader.email)).at(-1).text).toContain('switch off “News and tips”');
  expect((await pushesOf(other)).items).toEqual([]);
});

test('deleting an account closes its socket and leaves nothing of it', async () => {
  const { user, scale } = await keeper();
  await user.put('/prefs', [{ type: 'moved', push: false }]);
  await raise(server, scale);
  await server.runJobs();
  await raiseIn(db, server.clock.now() + HOUR_MS, scale.id);
  const stream = await openPushSocket(server.url, user.token);
  await user.delete('/me');
  expect(await stream.closed).toBe(PUSH_CLOSE_SIGNED_OUT);
  for (const table of ['notificationPrefs', 'outbox', 'pushes', 'pushStreams']) {
    expect(await db.selectFrom(table).selectAll().where('userId', '=', user.id).execute()).toEqual([]);
  }
});

test.each(['outbox', 'news', 'devices'] as const)("the users' role cannot read %s", async (table) => {
  const user = await server.signIn();
  const reading = asUser(server.context.database, user.id, (own) =>
    own.selectFrom(table).selectAll().execute(),
  );
  await expect(reading).rejects.toMatchObject({ code: '42501' });
});

test('pushes are kept for 30 days', async () => {
  const user = await server.signIn();
  await user.post('/notifications/test');
  server.clock.advance(KEEP_PUSHES_MS);
  expect((await pushesOf(user)).items).toHaveLength(1);
  server.clock.advance(1);
  expect((await pushesOf(user)).items).toEqual([]);
});
test('a request that offers HTTP/2 is served as a plain one', async () => {
  const { scale } = await keeper();
  const headers = { connection: 'Upgrade', upgrade: 'h2c', authorization: `Bearer ${scale.deviceKey}` };
  const call = request(`${server.url}/ingest`, { method: 'POST', headers, agent: false });
  const [reply] = await once(
    call.end(JSON.stringify({ imei: scale.imei, readings: [{ grossKg: 40 }] })),
    'response',
  );
  expect(await json(reply)).toMatchObject({ stored: 1 });
});
