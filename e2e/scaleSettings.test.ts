import { expect, test } from 'vitest';

import { httpClient } from '@beehive/server/testing/testServer';

import { accessibilityFaults, openPortal, openTab, press, see, seeValue } from './support/portal';
import { serverForFile } from './support/server';
import { choose, confirm, field, nextPoll } from './support/steps';

const server = await serverForFile();

async function openSettings(fields: object = {}) {
  const user = await server.signIn();
  const scale = await user.addScale(fields);
  await user.addScale({ name: 'Acacia slope' });
  await scale.report([{ grossKg: 21.345 }]);
  const page = await openPortal(server, { user, path: `${scale.path}/settings` });
  const stored = async () => (await user.get(scale.path)).body;
  return { user, scale, page, stored };
}

test('saves every setting as people type it', async () => {
  const { page, stored } = await openSettings();
  await field(page, 'Name').fill('  Upper  meadow ');
  await field(page, 'Tare (kg)').fill(' 20.5 ');
  await field(page, 'Target weight (kg)').fill('45,5');
  await field(page, 'Sudden-loss threshold (kg)').fill('1,5');
  await field(page, 'Cut-off hour (0–23)').fill('0');
  await field(page, 'Alarm radius (m)').fill('350');
  await field(page, 'Check period (min)').fill('15');
  await page.getByRole('radio', { name: 'After 30 min' }).click();
  await choose(page, 'Main scale', 'Acacia slope');
  await press(page, 'Time zone:');
  await field(page, 'Search').fill('new york');
  await page.getByRole('radio', { name: 'America/New York' }).click();
  await press(page, 'Save');
  await see(page, 'Settings saved');

  expect(await stored()).toMatchObject({
    name: 'Upper meadow',
    tareKg: 20.5,
    targetKg: 45.5,
    lossThresholdKg: 1.5,
    lossConfirmMin: 30,
    cutoffHour: 0,
    alarmRadiusM: 350,
    checkPeriodMin: 15,
    timeZone: 'America/New_York',
    parentScaleId: expect.any(String),
  });
  expect(await field(page, 'Target weight (kg)').inputValue()).toBe('45.5');
  expect(await accessibilityFaults(page)).toEqual([]);
  await press(page, 'Back');
  await see(page, 'Upper meadow');
});

test('names each bad value beside its field, and changes nothing', async () => {
  const { page, stored } = await openSettings();
  const before = await stored();
  await field(page, 'Name').fill(' ');
  await field(page, 'Tare (kg)').fill('');
  await field(page, 'Cut-off hour (0–23)').fill('24');
  await field(page, 'Alarm radius (m)').fill('500');
  await press(page, 'Save');

  await see(page, 'Enter a name of at most 60 characters.');
  await see(page, 'Enter a number from 0 to 1000.');
  await see(page, 'Enter a whole number from 0 to 23.');
  expect(await stored()).toEqual(before);
});

test("keeps typed text through a poll, and doesn't undo another phone's change", async () => {
  const { user, scale, page, stored } = await openSettings({ targetKg: 40 });
  await field(page, 'Target weight (kg)').fill('');
  await user.patch(scale.path, { tareKg: 18 });
  await nextPoll(page);
  await expect.poll(() => field(page, 'Tare (kg)').inputValue(), { timeout: 20_000 }).toBe('18');

  const sent = page.waitForRequest((request) => request.method() === 'PATCH');
  await press(page, 'Save');

  expect((await sent).postDataJSON()).toEqual({ targetKg: null });
  await see(page, 'Settings saved');
  expect(await stored()).toMatchObject({ tareKg: 18, targetKg: null });
});

test('takes the current weight as tare, to the gram', async () => {
  const { page, stored } = await openSettings();
  await press(page, 'Use current weight as tare');
  await press(page, 'Save');
  await see(page, 'Settings saved');

  await openTab(page, 'Now');
  await seeValue(page, 'Net', '0.0 kg');
  expect((await stored()).tareKg).toBe(21.345);
});

test('a failed save says so and can be repeated', async () => {
  const { scale, page, stored } = await openSettings();
  await field(page, 'Tare (kg)').fill('19');
  await page.route(server.url + scale.path, (route) => route.abort(), { times: 1 });
  await press(page, 'Save');
  await see(page, /^The server can't be reached/);

  await press(page, 'Save');
  await see(page, 'Settings saved');
  expect((await stored()).tareKg).toBe(19);
});

test('asks before unsaved changes are left behind, also from another tab', async () => {
  const { page, stored } = await openSettings();
  await field(page, 'Tare (kg)').fill('19');
  await openTab(page, 'Now');
  await press(page, 'Back');
  await confirm(page, 'Keep editing');
  expect(await field(page, 'Tare (kg)').inputValue()).toBe('19');

  await press(page, 'Back');
  await confirm(page, 'Discard');
  await see(page, 'My scales');
  expect((await stored()).tareKg).toBe(0);
});

test('a new device key replaces the old one', async () => {
  const { scale, page } = await openSettings();
  await press(page, 'New device key');
  await press(page, 'Make a new key');
  const key = await page.getByTestId('device-key').innerText();
  await confirm(page, 'Done');

  expect((await scale.report([])).status).toBe(401);
  expect((await httpClient(server.url, key).post('/ingest', { imei: scale.imei, readings: [] })).status).toBe(
    200,
  );
});

test('removes the scale only after a confirmation', async () => {
  const { user, scale, page } = await openSettings();
  await press(page, 'Remove scale');
  await confirm(page, 'Cancel');
  expect((await user.get(scale.path)).status).toBe(200);

  await page.route(server.url + scale.path, (route) => route.abort(), { times: 1 });
  await press(page, 'Remove scale');
  await confirm(page, 'Remove scale');
  await see(page, /^The server can't be reached/);

  await press(page, 'Remove scale');
  await confirm(page, 'Remove scale');
  await see(page, 'My scales');
  expect(await page.getByText('Linden meadow').count()).toBe(0);
  expect((await user.get(scale.path)).status).toBe(404);
});
