import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from 'playwright-core';
import { expect, onTestFinished, test } from 'vitest';

import { shareWith } from '@beehive/server/testing/sharing';
import { startTestServer, type TestUser } from '@beehive/server/testing/testServer';

import { DEMO_PORTAL_DIR } from './support/buildPortal';
import { accessibilityFaults, openPortal, press, see, seeValue } from './support/portal';
import { serverForFile } from './support/server';
import { confirm, signInOnScreen } from './support/steps';

const server = await serverForFile({ portalDir: DEMO_PORTAL_DIR, now: '2026-06-10T12:00:01Z' });

const simulate = (page: Page, change: string) => page.evaluate(`void (simulatedBluetooth.${change})`);

async function openSession(user: TestUser, scalePath: string, ...changes: string[]) {
  const page = await openPortal(server, { user, path: `${scalePath}/now` });
  await see(page, 'Bluetooth session');
  for (const change of changes) await simulate(page, change);
  await press(page, 'Bluetooth session');
  return page;
}

async function ownerAtTheHive(...changes: string[]) {
  const user = await server.signIn();
  const scale = await user.addScale({ tareKg: 18.5, cutoffHour: 21 });
  return { user, scale, page: await openSession(user, scale.path, ...changes) };
}

test('Version and Settings show what the scale holds, and a clock that is 17 minutes off is named', async () => {
  const { page } = await ownerAtTheHive('clockOffsetMs = 17 * 60000');
  await see(page, /^The scale's clock is 17 min ahead/);
  await press(page, 'Version');
  await seeValue(page, 'Firmware', '1.4.2');
  await press(page, 'Settings');
  await seeValue(page, 'Tare', '18.5 kg');
  await seeValue(page, 'Cut-off hour', '21:00');
  expect(await accessibilityFaults(page)).toEqual([]);
});

test('a scale out of range is said so, and found once it is near', async () => {
  const { page } = await ownerAtTheHive("obstacle = 'out_of_range'");
  await see(page, /^The scale was not found/);
  await simulate(page, 'obstacle = null');
  await press(page, 'Connect again');
  await see(page, 'Connected');
});

test('History that stalls half-way says that it is not whole, and Retry completes it', async () => {
  const { page } = await ownerAtTheHive('model.framesPerInterval = 4');
  await see(page, 'Connected');
  await page.clock.pauseAt(server.clock.now() + 300_000);
  await press(page, 'History 30 d');
  await page.clock.runFor(5000);
  await simulate(page, 'link.isStalled = true');
  await page.clock.runFor(10_500);
  await see(page, 'The scale has not answered for 10 seconds.');
  await see(page, /^The history is not complete yet/);

  await simulate(page, 'link.isStalled = false');
  await press(page, 'Retry');
  // The whole month takes over ten seconds on this link.
  await page.clock.runFor(7000);
  await see(page, 'Complete and checked.');
  await page.clock.resume();
  expect(await accessibilityFaults(page)).toEqual([]);
});

test('a month of minutes is drawn and reaches the server', async () => {
  const { page } = await ownerAtTheHive('model.mtu = 247', 'intervalMs = 60000');
  page.setDefaultTimeout(100_000);
  await press(page, 'History 30 d');
  await seeValue(page, 'Download', '43,200 of 43,200');
  await page.getByRole('img', { name: "Total weight from the scale's memory" }).waitFor();
  await see(page, '43,200 new, 0 already there');
}, 180_000);

test('a viewer reads History and uploads nothing', async () => {
  const [owner, viewer] = [await server.signIn(), await server.signIn()];
  const scale = await owner.addScale();
  await shareWith(owner, scale, viewer);
  const page = await openSession(viewer, scale.path, 'model.mtu = 247');
  const uploads: string[] = [];
  page.on('request', (request) => request.method() === 'POST' && uploads.push(request.url()));
  await press(page, 'History 30 d');
  await see(page, 'Complete and checked.');
  await see(page, /is not uploaded\.$/);
  await page.goto(`${server.url}/app/scales`);
  await see(page, 'Linden meadow');
  expect(await page.innerText('body')).not.toContain('Bluetooth upload');
  expect(uploads.filter((url) => url.endsWith('/backfill'))).toEqual([]);
});

test('readings of a scale that was removed meanwhile stay until they are discarded', async () => {
  const { user, scale, page } = await ownerAtTheHive('model.mtu = 247');
  await see(page, 'Connected');
  await page.context().setOffline(true);
  await press(page, 'History 30 d');
  await see(page, /^4,320 readings are saved on this phone/);
  await user.delete(scale.path);
  await page.context().setOffline(false);
  await page.goto(`${server.url}/app/scales`);
  const refusal = await see(page, /^4,320 readings could not be uploaded/);
  await press(page, 'Discard');
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await refusal.waitFor({ state: 'hidden' });
});

test('My scales names each upload once the list is there, and one Done clears the receipts', async () => {
  const { user, page } = await ownerAtTheHive('model.mtu = 247');
  const second = await user.addScale({ name: 'Acacia slope' });
  await page.route('**/backfill', (route) => route.fulfill({ status: 502 }));
  await press(page, 'History 30 d');
  await see(page, /4,320 readings are saved on this phone/);
  await page.goto(`${server.url}/app${second.path}/bluetooth`);
  await press(page, 'History 30 d');
  await see(page, /4,320 readings are saved on this phone/);

  // Signing out empties the cache, and keeps the queue.
  await page.goto(`${server.url}/app/profile`);
  await press(page, 'Sign out');
  await confirm(page, 'Sign out');
  let release: () => void;
  const held = new Promise<void>((resolve) => (release = resolve));
  await page.route(`${server.url}/scales`, (route) => held.then(() => route.continue()));
  await page.unroute('**/backfill');
  await signInOnScreen(page, user.email);
  await expect.poll(() => page.getByText('4,320 new, 0 already there').count(), { timeout: 40_000 }).toBe(2);
  expect(await page.innerText('body')).not.toContain('removed');

  release();
  const title = await see(page, 'Bluetooth upload: Acacia slope');
  await press(page, 'Done');
  await title.waitFor({ state: 'hidden' });
  expect(await page.innerText('body')).not.toContain('already there');
});

test('the real portal says that Bluetooth needs the phone app, and holds no simulator', async () => {
  const real = await startTestServer();
  onTestFinished(() => real.close());
  const user = await real.signIn();
  const page = await openPortal(real, { user, path: `${(await user.addScale()).path}/bluetooth` });
  await see(page, 'Bluetooth needs the phone app');

  const holdsSimulator = (folder: string) =>
    readdirSync(path.join(folder, 'assets')).some((file) =>
      readFileSync(path.join(folder, 'assets', file)).includes('framesPerInterval'),
    );
  expect([holdsSimulator(path.join(DEMO_PORTAL_DIR, '../dist')), holdsSimulator(DEMO_PORTAL_DIR)]).toEqual([
    false,
    true,
  ]);
});
