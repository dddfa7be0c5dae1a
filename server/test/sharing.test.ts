import { afterAll, expect, test } from 'vitest';

import { sharesSchema } from '@beehive/core/api/share';
import { DAY_MS, HOUR_MS } from '@beehive/core/time';

import { createCode, shareWith } from './support/sharing';
import { startTestServer, type TestUser } from './support/testServer';

const server = await startTestServer({ standIn: false });
afterAll(server.close);

const INVALID = { status: 400, body: { code: 'invalid_share_code', message: 'Code invalid or expired' } };
const redeem = (user: TestUser, code: unknown) => user.post('/shares/redeem', { code });
const scalesOf = async (user: TestUser) => (await user.get('/scales')).body;

async function setUp() {
  const owner = await server.signIn();
  return { owner, friend: await server.signIn(), scale: await owner.addScale() };
}

test('a code is listed until it is redeemed, and its viewer from then on', async () => {
  const { owner, friend, scale } = await setUp();
  const share = await createCode(owner, scale, 30);
  expect(share.code).toMatch(/^[2-9A-HJKMNP-TV-Z]{8}$/);
  expect(Date.parse(share.expiresAt)).toBe(server.clock.now() + 30 * DAY_MS);
  const listed = async () => sharesSchema.parse((await owner.get(`${scale.path}/shares`)).body);
  expect(await listed()).toEqual({ codes: [share], viewers: [] });

  expect((await redeem(friend, share.code)).body).toMatchObject({ id: scale.id, role: 'viewer' });
  expect(await listed()).toEqual({
    codes: [],
    viewers: [{ id: share.id, email: friend.email, grantedAt: new Date(server.clock.now()).toISOString() }],
  });
});

test.each([
  (code: string) => code.toLowerCase(),
  (code: string) => ` ${code.slice(0, 4)}\u00a0${code.slice(4)}\n`,
  (code: string) => `${code.slice(0, 4)}-${code.slice(4, 6)} \u2013 ${code.slice(6)}`,
])('a code is read as people type it (%#)', async (type) => {
  const { owner, friend, scale } = await setUp();
  expect((await redeem(friend, type((await createCode(owner, scale)).code))).status).toBe(200);
});

test('a wrong, used or withdrawn code gets one answer', async () => {
  const { owner, friend, scale } = await setUp();
  const used = await shareWith(owner, scale, await server.signIn());
  const withdrawn = await createCode(owner, scale);
  await owner.delete(`/shares/${withdrawn.id}`);
  for (const code of ['', 'ABC', 'ABCD2345', "' or 1=1 --", '🐝', used.code, withdrawn.code]) {
    expect(await redeem(friend, code)).toMatchObject(INVALID);
  }
  expect(await scalesOf(friend)).toEqual([]);
});

test.each([7, 30])('a code lasts %i days to the millisecond, and its access beyond them', async (days) => {
  const { owner, friend, scale } = await setUp();
  const [first, second] = [await createCode(owner, scale, days), await createCode(owner, scale, days)];
  server.clock.advance(days * DAY_MS - 1);
  expect((await redeem(friend, first.code)).status).toBe(200);
  server.clock.advance(1);
  expect(await redeem(await server.signIn(), second.code)).toMatchObject(INVALID);
  expect((await owner.get(`${scale.path}/shares`)).body.codes).toEqual([]);

  server.clock.advance(DAY_MS);
  await server.runJobs();
  expect(await scalesOf(friend)).toHaveLength(1);
  expect((await owner.get(`${scale.path}/shares`)).body.viewers).toHaveLength(1);
  expect((await owner.delete(`/shares/${second.id}`)).status).toBe(404);
});

test.each([1, 0, '7 days', null])('%j is no validity', async (validDays) => {
  const { owner, scale } = await setUp();
  expect((await owner.post(`${scale.path}/shares`, { validDays })).body.message).toBe(
    'validDays must be 7 or 30',
  );
});

test('the owner and a present viewer are refused, and the code stays good', async () => {
  const { owner, friend, scale } = await setUp();
  await shareWith(owner, scale, friend);
  const { code } = await createCode(owner, scale);
  expect(await redeem(owner, code)).toMatchObject({ status: 409, body: { code: 'own_scale' } });
  expect(await redeem(friend, code)).toMatchObject({ status: 409, body: { code: 'already_shared' } });
  expect(await scalesOf(owner)).toMatchObject([{ role: 'owner' }]);
  expect((await redeem(await server.signIn(), code)).status).toBe(200);
});

test('of people racing for one code, one wins', async () => {
  const { owner, scale } = await setUp();
  const racers = await Promise.all(Array.from({ length: 6 }, () => server.signIn()));
  const { code } = await createCode(owner, scale);
  const replies = await Promise.all(racers.map((racer) => redeem(racer, code)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400, 400, 400]);
  expect((await Promise.all(racers.map(scalesOf))).flat()).toHaveLength(1);
});

test('one person racing with two codes uses up one, so one Revoke ends the access', async () => {
  const { owner, friend, scale } = await setUp();
  const shares = [await createCode(owner, scale), await createCode(owner, scale)];
  const replies = await Promise.all(shares.map(({ code }) => redeem(friend, code)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await owner.get(`${scale.path}/shares`)).body).toMatchObject({ codes: [{}], viewers: [{}] });
});

test('a code revoked while it is being redeemed leaves no access', async () => {
  const { owner, friend, scale } = await setUp();
  for (let round = 0; round < 10; round++) {
    const { id, code } = await createCode(owner, scale);
    await Promise.all([redeem(friend, code), owner.delete(`/shares/${id}`)]);
    expect(await scalesOf(friend)).toEqual([]);
  }
});

test('revoking ends one access, which only a new code restores', async () => {
  const { owner, friend, scale } = await setUp();
  const [other, otherScale] = [await server.signIn(), await owner.addScale()];
  const share = await shareWith(owner, scale, friend);
  await shareWith(owner, scale, other);
  await shareWith(owner, otherScale, friend);
  await share.revoke();

  expect(await redeem(friend, share.code)).toMatchObject(INVALID);
  expect(await scalesOf(friend)).toMatchObject([{ id: otherScale.id }]);
  expect(await scalesOf(other)).toHaveLength(1);
  await shareWith(owner, scale, friend);
  expect((await owner.delete(`/shares/${share.id}`)).status).toBe(404);
  expect(await scalesOf(friend)).toHaveLength(2);
});

test('a code is for one scale, not its group', async () => {
  const { owner, friend, scale } = await setUp();
  await shareWith(owner, await owner.addScale({ parentScaleId: scale.id, name: 'Hive 2' }), friend);
  expect(await scalesOf(friend)).toMatchObject([{ name: 'Hive 2', parentScaleId: null }]);
});

test("a viewer's deleted account neither stays listed nor frees its code", async () => {
  const { owner, friend, scale } = await setUp();
  const { code } = await shareWith(owner, scale, friend);
  await friend.delete('/me');
  expect((await owner.get(`${scale.path}/shares`)).body).toEqual({ codes: [], viewers: [] });
  expect(await redeem(await server.signIn(), code)).toMatchObject(INVALID);
});

test("a removed scale's codes and viewers do not pass to its next owner", async () => {
  const { owner, friend, scale } = await setUp();
  await shareWith(owner, scale, friend);
  const { code } = await createCode(owner, scale);
  await owner.delete(scale.path);
  await (await server.signIn()).addScale({ imei: scale.imei });
  expect(await redeem(friend, code)).toMatchObject(INVALID);
  expect(await scalesOf(friend)).toEqual([]);
});

test('guessing stops after 60 tries an hour, even with the right code', async () => {
  const { owner, friend, scale } = await setUp();
  const { code } = await createCode(owner, scale);
  await Promise.all(Array.from({ length: 60 }, () => redeem(friend, '22222222')));
  expect(await redeem(friend, code)).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  server.clock.advance(HOUR_MS);
  expect((await redeem(friend, code)).status).toBe(200);
});
