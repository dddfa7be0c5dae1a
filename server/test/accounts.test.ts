import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';

import { HOUR_MS, MINUTE_MS } from '@beehive/core/time';

import { startTestServer } from './support/testServer';

const server = await startTestServer({ standIn: false });
const { nobody, context } = server;
afterAll(server.close);

async function requestCode(email: string) {
  expect((await nobody.post('/auth/request', { email })).status).toBe(200);
  return /\d{6}/.exec((await server.mails(email.trim().toLowerCase())).at(-1).text)[0];
}
const verify = (email: string, code: string) => nobody.post('/auth/verify', { email, code });

async function everythingStored() {
  const { rows } = await sql<{ content: string }>`
    select query_to_xml('select * from ' || quote_ident(tablename), true, false, '')::text as content
    from pg_tables where schemaname = 'public'`.execute(context.database.db);
  return rows.map(({ content }) => content).join();
}

test('a mailed code signs in once, in any letter case', async () => {
  const code = await requestCode(' Once@Example.org ');
  expect((await verify('ONCE@example.org', code)).body.token).toMatch(/^\w{48}$/);
  expect((await verify('once@example.org', code)).body.code).toBe('wrong_code');
});

test('the real server refuses 000000', async () => {
  await requestCode('zeros@example.org');
  expect((await verify('zeros@example.org', '000000')).status).toBe(401);
});

test.each([
  [4, 200],
  [5, 401],
])('after %d wrong tries the right code gives %d', async (tries, status) => {
  const email = `tries${tries}@example.org`;
  const code = await requestCode(email);
  await Promise.all(Array.from({ length: tries }, () => verify(email, '000000')));
  expect((await verify(email, code)).status).toBe(status);
});

test('a code lapses after ten minutes', async () => {
  const code = await requestCode('late@example.org');
  server.clock.advance(10 * MINUTE_MS);
  expect((await verify('late@example.org', code)).status).toBe(401);
});

test('asking for codes is limited, by name, until the hour has passed', async () => {
  const ask = () => nobody.post('/auth/request', { email: 'eager@example.org' });
  for (let count = 0; count < 10; count++) expect((await ask()).status).toBe(200);
  expect(await ask()).toMatchObject({
    status: 429,
    body: { message: expect.stringContaining('At most 10') },
  });
  server.clock.advance(HOUR_MS);
  expect((await ask()).status).toBe(200);
});

test('codes, tokens and device keys are stored only as hashes', async () => {
  const user = await server.signIn();
  const { deviceKey } = await user.addScale();
  const code = await requestCode(user.email);
  const stored = await everythingStored();
  expect(stored).toContain(user.email);
  for (const secret of [user.token, deviceKey, `>${code}<`]) expect(stored).not.toContain(secret);
});

test('signing out ends that session only', async () => {
  const phone = await server.signIn('two@example.org');
  const portal = await server.signIn('two@example.org');
  await phone.post('/auth/sign-out');
  expect((await phone.get('/me')).status).toBe(401);
  expect((await portal.get('/me')).body).toEqual({ id: phone.id, email: 'two@example.org', language: 'en' });
});

test('a change of language touches one account, and an unknown one is named', async () => {
  const [user, other] = [await server.signIn(), await server.signIn()];
  expect((await user.patch('/me', { language: 'el' })).body.language).toBe('el');
  expect((await other.get('/me')).body.language).toBe('en');
  expect((await user.patch('/me', { language: 'xx' })).body).toMatchObject({ field: 'language' });
});

test('deleting an account leaves nothing of it and frees its IMEIs', async () => {
  const [user, next] = [await server.signIn(), await server.signIn()];
  const main = await user.addScale();
  const auxiliary = await user.addScale({ parentScaleId: main.id });
  await main.report([{ grossKg: 50 }]);
  server.clock.advance(MINUTE_MS);
  await main.report([{ grossKg: 40 }]);
  await server.runJobs();
  await requestCode(user.email);

  expect((await user.delete('/me')).status).toBe(204);
  expect((await user.get('/me')).status).toBe(401);
  const stored = await everythingStored();
  for (const trace of [user.email, user.id, main.id, main.imei, auxiliary.id])
    expect(stored).not.toContain(trace);
  await next.addScale({ imei: main.imei });
  expect((await next.get('/scales')).body).toMatchObject([{ latest: null }]);
  expect((await main.report([{ grossKg: 50 }])).status).toBe(401);
});
