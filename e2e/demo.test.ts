import { afterAll, beforeAll, expect, test } from 'vitest';

import { DAY_MS } from '@beehive/core/time';
import { signInTo, type TestUser } from '@beehive/server/testing/testServer';

import { SCALE_NAMES, SIGN_IN } from '../demo/apiary';
import { type Demo, startDemo } from '../demo/demo';
import { openPortal, press, see } from './support/portal';

const SOON = { timeout: 45_000, interval: 250 };

let demo: Demo;
let owner: TestUser;

beforeAll(async () => {
  demo = await startDemo({ environment: { PORT: '0' }, swarmAt: Date.now(), reportEveryMs: 1000 });
  owner = await signInTo(demo.url, SIGN_IN.email);
});
afterAll(() => demo.close());

async function scaleNamed(name: string) {
  return (await owner.get('/scales')).body.find((scale) => scale.name === name);
}

async function read(name: string, route: string) {
  return (await owner.get(`/scales/${(await scaleNamed(name)).id}/${route}`)).body;
}

const openAlertsOf = (name: string) => async () =>
  (await scaleNamed(name)).openAlerts.map(({ type }) => type);

test('the apiary has a month of history, auxiliary scales and a shared one', async () => {
  const main = await scaleNamed(SCALE_NAMES.main);
  const from = new Date(Date.now() - 28 * DAY_MS).toISOString().slice(0, 10);
  const days = await read(SCALE_NAMES.main, `yield?from=${from}&to=${main.today}`);
  expect(days.filter(({ yieldKg }) => yieldKg !== null).length).toBeGreaterThan(27);
  expect(await scaleNamed(SCALE_NAMES.swarming)).toMatchObject({ parentScaleId: main.id });
  expect(await scaleNamed(SCALE_NAMES.shared)).toMatchObject({ role: 'viewer' });
  expect(await read(SCALE_NAMES.main, 'weather')).toMatchObject({ madeUp: true, days: { length: 7 } });
});

test('the swarm and the silent scale raise their alerts', async () => {
  await expect.poll(openAlertsOf(SCALE_NAMES.swarming), SOON).toEqual(['sudden_loss']);
  await expect.poll(openAlertsOf(SCALE_NAMES.silent), SOON).toEqual(['scale_silent']);
  expect(await openAlertsOf(SCALE_NAMES.main)()).toEqual([]);
});

test('the firmware release installs', async () => {
  await owner.post(`/scales/${(await scaleNamed(SCALE_NAMES.main)).id}/firmware`, {});
  await expect
    .poll(() => read(SCALE_NAMES.main, 'firmware'), SOON)
    .toMatchObject({ currentVersion: '1.5.0' });
});

test("Bluetooth History fills the two days' gap", async () => {
  const { id } = await scaleNamed(SCALE_NAMES.withGap);
  const page = await openPortal(demo, { user: owner, path: `/scales/${id}/bluetooth` });
  await press(page, 'History 30 d');
  await see(page, /28[789] new/);
});
