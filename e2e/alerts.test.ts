import { expect, test } from 'vitest';

import { DAY_MS, MINUTE_MS } from '@beehive/core/time';
import { shareWith } from '@beehive/server/testing/sharing';
import { httpClient } from '@beehive/server/testing/testServer';

import { banner, flip, openListening, reportDrop } from './support/alerts';
import { accessibilityFaults, openPortal, press, see, seeValue } from './support/portal';
import { serverForFile } from './support/server';
import { field, nextPoll } from './support/steps';

const ADMIN_TOKEN = 'operator-token-for-tests';
const LOSS = 'Linden meadow lost 3.0 kg in 5 min, from 44.8 to 41.8 kg.';
const server = await serverForFile({ env: { ADMIN_TOKEN } });

async function keeper() {
  const user = await server.signIn();
  return { user, scale: await user.addScale({ timeZone: 'Europe/Ljubljana' }) };
}

test('a 3 kg drop arrives as a banner and an e-mail, and the banner opens the scale', async () => {
  const { user, scale } = await keeper();
  const page = await openListening(server, { user });

  await reportDrop(server, scale);

  expect(await banner(page).innerText()).toContain(LOSS);
  await see(page, '41.8');
  await banner(page).getByText('Sudden weight loss').click();
  await page.waitForURL(`**${scale.path}/now`);
  await see(page, 'Sudden weight loss · just now');
  await server.runJobs();
  expect(await server.mails(user.email)).toMatchObject([{ text: expect.stringContaining(LOSS) }]);
});

test("a banner for another scale opens that one's tab, and what was being typed is kept", async () => {
  const { user, scale } = await keeper();
  const other = await user.addScale({ name: 'Hive 2' });
  const page = await openListening(server, { user, path: `${scale.path}/settings` });
  await field(page, 'Tare (kg)').fill('19');

  await reportDrop(server, other);
  await banner(page).getByText('Sudden weight loss').click();

  await seeValue(page, 'Net', '41.8 kg');
  await page.waitForURL(`**${other.path}/now`);
  await press(page, /^Back$/);
  expect(await field(page, 'Tare (kg)').inputValue()).toBe('19');
});

test('a new browser shows no old pushes; one that was closed shows what it missed, once', async () => {
  const { user, scale } = await keeper();
  await scale.report([
    { measuredAt: new Date(server.clock.now() - 10 * MINUTE_MS), grossKg: 44.8, batteryPct: 9 },
  ]);
  await server.runJobs();
  const page = await openListening(server, { user });
  await page.goto('about:blank');

  await reportDrop(server, scale);
  await server.runJobs();
  await page.goto(`${server.url}/app/notifications`);
  expect(await banner(page).innerText()).toMatch(/lost 3\.0 kg(?![^]*more)/);
  await page.clock.runFor(15_000);
  await banner(page).waitFor({ state: 'detached' });

  await page.reload();
  await press(page, 'Send a test alert');
  expect(await banner(page).innerText()).toMatch(/Test alert(?![^]*more)/);
});

test('the owner pauses loss alerts from the alert, and a viewer cannot', async () => {
  const { user, scale } = await keeper();
  const viewer = await server.signIn();
  await shareWith(user, scale, viewer);
  await reportDrop(server, scale);
  await server.runJobs();

  const viewerPage = await openPortal(server, { user: viewer, path: '/alerts' });
  await see(viewerPage, LOSS);
  expect(await viewerPage.getByText("That's me").count()).toBe(0);

  const page = await openPortal(server, { user, path: '/alerts' });
  await see(page, LOSS);
  expect(await accessibilityFaults(page)).toEqual([]);
  await press(page, "That's me: pause for 3 h");
  await see(page, 'Loss alerts are paused until 17:00');
});

test('a loss while working on the hives is listed as held, and then as come back', async () => {
  const { user, scale } = await keeper();
  const page = await openPortal(server, { user, path: `${scale.path}/now` });
  await flip(page, 'Working on the hives', '/work-pause');
  await see(page, 'Loss alerts are paused until 17:00');
  await reportDrop(server, scale);
  await nextPoll(page);
  await press(page, 'Alerts');
  await see(page, 'Held until 17:00, and sent then if the weight is still down.');

  server.clock.advance(20 * MINUTE_MS);
  await scale.report([{ grossKg: 44.7 }]);
  await page.clock.fastForward(MINUTE_MS);
  await see(page, 'Weight came back');
  await see(page, /Back after 20 min\./);

  await press(page, /^Back$/);
  await flip(page, 'Working on the hives', '/work-pause');
  await see(page, 'Pauses loss alerts for 3 h');
  await server.runJobs();
  expect((await user.get('/notifications')).body.items).toEqual([]);
});

test('a preference that cannot be saved goes back and says why', async () => {
  const page = await openPortal(server, { user: await server.signIn(), path: '/notifications' });
  const toggle = page.getByRole('switch', { name: 'Low battery: E-mail' });
  await toggle.waitFor();
  expect(await accessibilityFaults(page)).toEqual([]);
  await page.route('**/prefs', (route) => route.abort());

  await toggle.click();

  await see(page, /The server can't be reached/);
  await expect.poll(() => toggle.isChecked(), { timeout: 20_000 }).toBe(false);
});

test('news that was switched on can be read in full', async () => {
  const page = await openListening(server, { user: await server.signIn(), path: '/notifications' });
  await flip(page, 'News and tips', '/prefs');
  const body = `${'Check that there is room. '.repeat(30)}<b>Then add a super.</b>`;

  await httpClient(server.url, ADMIN_TOKEN).post('/admin/news', { title: 'Linden in bloom', body });

  await banner(page).getByText('Linden in bloom').click();
  expect(await page.getByRole('dialog').innerText()).toContain(body);
});

test('offline, the switches are locked and a test alert is shown on the device alone', async () => {
  const page = await openPortal(server, { user: await server.signIn(), path: '/notifications' });
  await see(page, 'News and tips');
  await page.context().setOffline(true);

  await press(page, 'Show a test alert on this device');

  expect(await banner(page).innerText()).toContain('Test alert');
  expect(await page.getByRole('switch', { name: 'News and tips' }).isDisabled()).toBe(true);
});

test('Now dates a loss that was uploaded late by when it happened', async () => {
  const user = await server.signIn();
  const scale = await user.addScale();
  const at = (minutes: number) =>
    new Date(server.clock.now() - 3 * DAY_MS - minutes * MINUTE_MS).toISOString();
  await scale.report([
    { measuredAt: at(10), grossKg: 45 },
    { measuredAt: at(5), grossKg: 40 },
  ]);
  const page = await openListening(server, { user, path: `${scale.path}/now` });
  expect(await (await see(page, 'Sudden weight loss · 3 days ago')).isVisible()).toBe(true);
});
