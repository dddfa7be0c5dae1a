import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';

import { DAY_MS, MINUTE_MS } from '@beehive/core/time';
import { shareWith } from '@beehive/server/testing/sharing';

import { accessibilityFaults, openPortal, openTab, press, see, seeValue } from './support/portal';
import { serverForFile } from './support/server';
import { confirm, field, nextPoll, openMenuItem, signInOnScreen } from './support/steps';

const server = await serverForFile();
const OFFLINE_STRIP = /^Offline · Last updated 12:0\d$/;

/** All that the browser keeps for the portal, as text. */
function saved(page: Page) {
  const read = async () => JSON.stringify(await page.context().storageState({ indexedDB: true }));
  return expect.poll(read, { timeout: 20_000 });
}

async function openWithScale(options = {}) {
  const user = await server.signIn();
  const scale = await user.addScale({ tareKg: 20 });
  await scale.report([
    { measuredAt: new Date(server.clock.now() - DAY_MS).toISOString(), grossKg: 54.2 },
    { measuredAt: new Date(server.clock.now() - 10 * MINUTE_MS).toISOString(), grossKg: 55.3 },
    { measuredAt: new Date(server.clock.now()).toISOString(), grossKg: 55.4 },
  ]);
  const page = await openPortal(server, { user, ...options });
  await saved(page).toContain('Linden meadow');
  return { user, scale, page };
}

async function restartOffline(page: Page, laterByMs = 0) {
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await page.clock.setSystemTime(server.clock.now() + laterByMs);
  await page.goto(`${server.url}/app/scales`);
}

test('a cold start with no network shows the saved figures, with edits disabled until it returns', async () => {
  const { scale, page } = await openWithScale({ serviceWorkers: 'allow' });
  await restartOffline(page);

  await see(page, OFFLINE_STRIP);
  await see(page, '55.4');
  expect(await page.getByRole('button', { name: 'Add scale' }).isDisabled()).toBe(true);
  expect(await accessibilityFaults(page)).toEqual([]);
  await press(page, 'Linden meadow');
  await seeValue(page, 'Net', '35.4 kg');
  await see(page, '+1.2 kg today');
  await openTab(page, 'Settings');
  expect(await field(page, 'Tare (kg)').isEditable()).toBe(false);

  await scale.report([{ measuredAt: new Date(server.clock.now() + MINUTE_MS).toISOString(), grossKg: 55.9 }]);
  await page.context().setOffline(false);
  await field(page, 'Tare (kg)').fill('20');
  await nextPoll(page);
  await openTab(page, 'Now');
  await seeValue(page, 'Net', '35.9 kg');
  expect(await page.getByText(OFFLINE_STRIP).count()).toBe(0);
});

test("days later and still offline, the figure looks old and the yield is not today's", async () => {
  const { page } = await openWithScale({ serviceWorkers: 'allow' });
  await restartOffline(page, 3.5 * DAY_MS);

  await see(page, /^Offline · Last updated Wed,? 10 Jun, 12:0\d$/);
  await see(page, 'Old reading · 3 days ago');
  await press(page, 'Linden meadow');
  await see(page, /^\+1\.2\skg on Wed,? 10 Jun$/);
  expect(await page.getByText(/Silent|kg today/).count()).toBe(0);
});

test('a server that stops answering counts as offline, and its saved answers survive', async () => {
  const { page } = await openWithScale();
  await page.route(
    (url) => !url.pathname.startsWith('/app/'),
    (route) => route.fulfill({ status: 502, body: 'Bad gateway' }),
  );
  await nextPoll(page);
  await see(page, OFFLINE_STRIP);

  await page.reload();
  await see(page, OFFLINE_STRIP);
  expect(await page.getByRole('button', { name: 'Linden meadow' }).innerText()).toContain('55.4');
});

test('a failing server says so above the saved figures', async () => {
  const { page } = await openWithScale();
  const json = { code: 'server_error', message: 'The server failed; try again' };
  await page.route(`${server.url}/scales`, (route) => route.fulfill({ status: 500, json }));
  await page.reload();
  await see(page, 'The server had a problem. Please try again.');

  await page.reload();
  expect(await page.getByRole('button', { name: 'Linden meadow' }).innerText()).toContain('55.4');
});

test("signing out clears the cache, and the next account sees nothing of the last one's", async () => {
  const { user, page } = await openWithScale();
  await openMenuItem(page, 'Profile');
  await press(page, 'Sign out');
  await confirm(page, 'Sign out');
  await saved(page).not.toMatch(new RegExp(`Linden|${user.email}|${user.token}`));

  await signInOnScreen(page, 'next@example.org');
  await see(page, 'No scales yet');
  await saved(page).toContain('next@example.org');
  await saved(page).not.toContain('Linden');
});

test('a scale that the user no longer has leaves the cache with all its answers', async () => {
  const { user, scale, page } = await openWithScale();
  await press(page, 'Linden meadow');
  await openTab(page, 'Week');
  await saved(page).toContain('yieldKg');

  await user.delete(scale.path);
  await nextPoll(page);

  await see(page, 'No scales yet');
  await saved(page).not.toContain(scale.id);
});

test("a revoked scale's alerts leave the account's saved history, and the others stay", async () => {
  const [owner, user] = [await server.signIn(), await server.signIn()];
  const [shared, own] = [await owner.addScale({ name: 'Club apiary' }), await user.addScale()];
  await shareWith(owner, shared, user);
  for (const scale of [shared, own]) await scale.report([{ grossKg: 40, batteryPct: 15 }]);
  const page = await openPortal(server, { user, path: '/alerts' });
  await saved(page).toMatch(/scaleName\W+Club apiary/);

  await page.goto('about:blank');
  await owner.delete(`/shares/${(await owner.get(`${shared.path}/shares`)).body.viewers[0].id}`);
  await page.goto(`${server.url}/app/scales`);

  await saved(page).not.toMatch(new RegExp(`${shared.id}|Club apiary`));
  await press(page, 'Alerts');
  await see(page, /^The battery of Linden meadow is at 15%/);
});

test.each(['stays open', 'is restarted'])(
  'a sign-out with no network reaches the server later, when the app %s',
  async (meanwhile) => {
    const { user, page } = await openWithScale({ serviceWorkers: 'allow' });
    await restartOffline(page);
    await openMenuItem(page, 'Profile');
    await press(page, 'Sign out');
    await confirm(page, 'Sign out');
    await field(page, 'E-mail address').waitFor();
    if (meanwhile === 'is restarted') await page.reload();
    await field(page, 'E-mail address').waitFor();
    expect((await user.get('/me')).status).toBe(200);

    await page.context().setOffline(false);
    await nextPoll(page);

    await saved(page).not.toContain(user.token);
    expect((await user.get('/me')).status).toBe(401);
  },
);

test('a Week that was never opened is there with no network, and agrees with the card', async () => {
  const { scale, page } = await openWithScale({ serviceWorkers: 'allow' });
  await saved(page).toMatch(/\WyieldKg\W+1\.2/);
  await scale.report([{ grossKg: 55.9 }]);
  await nextPoll(page);
  await saved(page).toMatch(/\WyieldKg\W+1\.7/);
  await restartOffline(page);

  await press(page, 'Linden meadow');
  await openTab(page, 'Week');
  expect(await page.getByTestId('log:2026-06-10').innerText()).toContain('+1.7');
});

test('on a weak signal, a saved Week says its age and a saved "No alerts" gives way', async () => {
  const { scale, page } = await openWithScale();
  await press(page, 'Alerts');
  await see(page, 'No alerts');
  await saved(page).toContain('cutoffAt');
  await page.route(/\d\/(alerts|scales\/.*\/yield)/, () => {});
  await scale.report([{ grossKg: 49.4 }]);
  await nextPoll(page);
  await page.getByText('No alerts').waitFor({ state: 'detached' });

  await page.goto(`${server.url}/app${scale.path}/week`);
  await see(page, /^Refreshing\. This is from Wed,? 10 Jun, 12:0\d\.$/);
  expect(await page.getByTestId('log:2026-06-10').innerText()).toContain('+1.2');
});

test('Week and the last chart open with no network', async () => {
  const { page } = await openWithScale({ serviceWorkers: 'allow' });
  await press(page, 'Linden meadow');
  await openTab(page, 'Week');
  await saved(page).toContain('cutoffAt');
  await openTab(page, 'Chart');
  await page.getByRole('radio', { name: '24 h' }).click();
  await page.getByRole('radio', { name: 'Day', exact: true }).click();
  await see(page, /mean of the day/);
  await page.clock.fastForward(5000);
  await saved(page).toMatch(/res\W+day\W+from/);
  await restartOffline(page);

  await press(page, 'Linden meadow');
  await openTab(page, 'Week');
  await see(page, OFFLINE_STRIP);
  expect(await page.getByTestId('log:2026-06-10').innerText()).toContain('+1.2');
  await openTab(page, 'Chart');
  await see(page, /mean of the day/);
});
