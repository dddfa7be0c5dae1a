import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@beehive/core/time';

import { claimMessages, LEASE_MS } from '../../src/delivery/claim';
import { GIVE_UP_AFTER_MS } from '../../src/delivery/sendMail';
import { eventually, LOSS, raise, raiseIn, startSmtpServer } from '../support/delivery';
import { startTestServer, type TestServer } from '../support/testServer';

let smtp: Awaited<ReturnType<typeof startSmtpServer>>;
let server: TestServer;
let db;

beforeAll(async () => {
  smtp = await startSmtpServer();
  server = await startTestServer({ env: { SMTP_URL: smtp.url, ADMIN_TOKEN: 'operator-token-for-tests' } });
  db = server.context.database.db;
});
afterEach(async () => {
  Object.assign(smtp, { isDown: false, judge: () => {} });
  await db.deleteFrom('users').execute();
});
afterAll(async () => {
  await server.close();
  await smtp.close();
});

async function keeper(fields?: object) {
  const user = await server.signIn();
  return { user, scale: await user.addScale(fields) };
}

async function pass(ms: number, stepMs: number) {
  for (let passed = 0; passed < ms; passed += stepMs) {
    server.clock.advance(stepMs);
    await server.runJobs();
  }
}

test('a mail gives the scale, the figures, the local time and how to switch it off', async () => {
  const { user, scale } = await keeper({ name: 'Hive 2', timeZone: 'Europe/Ljubljana' });
  await raise(server, scale);
  await server.runJobs();

  const [mail, ...others] = smtp.to(user);
  expect(others).toEqual([]);
  expect(mail.subject).toBe('Sudden weight loss: Hive 2');
  for (const part of [mail.text, mail.html]) {
    expect(part).toMatch(/Hive 2 lost 3\.0 kg in 5 min, from 44\.8 to 41\.8 kg\. \(Wed,? 10 Jun, 13:55\)/);
    expect(part).toContain('switch off E-mail for “Sudden weight loss”');
  }
});

test("a scale's name stays text", async () => {
  const name = '<b>"A"</b> & {{loss}} $& Bcc: x@example.org';
  const { user, scale } = await keeper({ name });
  await raise(server, scale);
  await server.runJobs();

  const [mail] = smtp.to(user);
  expect(mail.subject).toBe(`Sudden weight loss: ${name}`);
  expect(mail.text).toContain(`${name} lost 3.0 kg`);
  expect(mail.html).not.toContain('<b>');
  expect(smtp.tries).not.toContain('x@example.org');
});

test('the only six digits in a sign-in mail are its code', async () => {
  await server.nobody.post('/auth/request', { email: 'new@example.org' });
  const [mail] = smtp.to({ email: 'new@example.org' });
  expect(`${mail.subject} ${mail.text} ${mail.html}`.match(/\d{6,}/g)).toEqual(['000000', '000000']);
});

test.each([
  ['is down for an hour', HOUR_MS, () => (smtp.isDown = true)],
  ['is down for a day', DAY_MS, () => (smtp.isDown = true)],
  ['defers every address for an hour', HOUR_MS, () => (smtp.judge = () => 451)],
  ['rejects every address for an hour', HOUR_MS, () => (smtp.judge = () => 550)],
])('no alert is lost when the mail server %s, and push goes out meanwhile', async (_, outageMs, fail) => {
  const { user, scale } = await keeper();
  fail();
  await raise(server, scale);
  await pass(outageMs, outageMs / 6);
  expect(smtp.to(user)).toEqual([]);
  expect((await user.get('/notifications')).body.items).toMatchObject([{ type: 'sudden_loss' }]);

  Object.assign(smtp, { isDown: false, judge: () => {} });
  await pass(15 * MINUTE_MS, 5 * MINUTE_MS);
  expect(smtp.to(user)).toHaveLength(1);
});

test('a mail server that hangs holds up neither push, reports nor other mail', async () => {
  const [slow, other] = [await keeper(), await keeper()];
  let release;
  smtp.judge = (address) =>
    address === slow.user.email ? new Promise((done) => (release = done)) : undefined;
  await raise(server, slow.scale);
  await eventually(() => expect(release).toBeDefined());

  expect((await slow.scale.report([{ grossKg: 40 }])).body.stored).toBe(1);
  await raise(server, other.scale);
  await eventually(() => expect(smtp.to(other.user)).toHaveLength(1));
  await eventually(async () => expect((await slow.user.get('/notifications')).body.items).toHaveLength(1));

  release();
  await server.runJobs();
  expect(smtp.to(slow.user)).toHaveLength(1);
});

test('a refused address blocks nobody else, and is given up in the end', async () => {
  const [refused, other] = [await keeper(), await keeper()];
  smtp.judge = (address) => (address === refused.user.email ? 550 : undefined);
  await raise(server, refused.scale, 'sudden_loss', LOSS, 6);
  await raise(server, other.scale);
  await server.runJobs();
  expect(smtp.to(other.user)).toHaveLength(1);

  await pass(GIVE_UP_AFTER_MS, GIVE_UP_AFTER_MS);
  expect(await db.selectFrom('outbox').select('id').execute()).toEqual([]);
});

test('an urgent mail goes before those that were queued earlier', async () => {
  const { user, scale } = await keeper();
  await user.put('/prefs', [{ type: 'low_battery', email: true }]);
  await db.transaction().execute(async (transaction) => {
    const now = server.clock.now();
    await raiseIn(transaction, now - MINUTE_MS, scale.id, 'low_battery', { ...LOSS, batteryPct: 9 }, 20);
    await raiseIn(transaction, now, scale.id);
    expect(await claimMessages(transaction, 'email', 1, now)).toMatchObject([{ type: 'sudden_loss' }]);
  });
  await server.runJobs();
  expect(smtp.to(user)).toHaveLength(20);
});

test('a mail whose sender died is sent when its lease ends', async () => {
  const { user, scale } = await keeper();
  const [leased] = await db.transaction().execute(async (transaction) => {
    await raiseIn(transaction, server.clock.now(), scale.id);
    return claimMessages(transaction, 'email', 1, server.clock.now());
  });
  await server.runJobs();
  expect(smtp.to(user)).toEqual([]);

  await pass(LEASE_MS, LEASE_MS);
  expect(smtp.to(user).map((mail) => mail.messageId)).toEqual([`<${leased.id}@localhost>`]);
});

test('access, preferences and the weight are looked at again when a late mail is sent', async () => {
  const { user: owner, scale } = await keeper();
  const [revoked, optedOut] = [await server.signIn(), await server.signIn()];
  const grantedAt = new Date(server.clock.now()).toISOString();
  for (const { id } of [revoked, optedOut]) {
    await db
      .insertInto('access')
      .values({ userId: id, scaleId: scale.id, role: 'viewer', grantedAt })
      .execute();
  }
  smtp.isDown = true;
  await raise(server, scale);
  await server.runJobs();

  await db.updateTable('access').set({ revokedAt: grantedAt }).where('userId', '=', revoked.id).execute();
  await optedOut.put('/prefs', [{ type: 'sudden_loss', push: true, email: false }]);
  await db.updateTable('alerts').set({ resolvedAt: grantedAt }).execute();
  smtp.isDown = false;
  await pass(MINUTE_MS, MINUTE_MS);

  expect([...smtp.to(revoked), ...smtp.to(optedOut)]).toEqual([]);
  expect(smtp.to(owner)[0].text).toContain('The weight has since come back.');
});
