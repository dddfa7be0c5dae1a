import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';

import { imeiFromSerial } from '@beehive/core/imei';
import { DAY_MS, MINUTE_MS } from '@beehive/core/time';
import { shareWith } from '@beehive/server/testing/sharing';
import { httpClient } from '@beehive/server/testing/testServer';

import { accessibilityFaults, openPortal, openTab, press, see, seeValue } from './support/portal';
import { serverForFile } from './support/server';
import { choose, field, nextPoll } from './support/steps';

const server = await serverForFile();
const ago = (ms: number) => new Date(server.clock.now() - ms).toISOString();
const card = (page: Page, name: string) => page.getByRole('button', { name });

test('a card holds every figure, and auxiliaries stand under their main scale', async () => {
  const user = await server.signIn();
  const main = await user.addScale({ name: 'Linden meadow' });
  await user.addScale({ name: 'Acacia <b>slope</b> 🐝' });
  const auxiliary = await user.addScale({ name: 'Hive 2', parentScaleId: main.id });
  await main.report([
    { measuredAt: ago(DAY_MS), grossKg: 54.2 },
    { measuredAt: ago(6 * MINUTE_MS), grossKg: 55.4, batteryPct: 82, signalDbm: -87 },
  ]);
  await auxiliary.report([{ measuredAt: ago(2 * DAY_MS), grossKg: 38.1 }]);
  const page = await openPortal(server, { user });

  await see(page, 'Linden meadow');
  expect(await card(page, 'Linden meadow').innerText()).toMatch(
    /55\.4.*\+1\.2\skg.*82%.*−87\sdBm.*[67] min ago/s,
  );
  expect(await card(page, 'Hive 2').innerText()).toMatch(/38\.1.*–.*Silent for 2 days/s);
  expect(await card(page, 'Acacia <b>slope</b> 🐝').innerText()).toContain('No readings yet');
  const [first, second] = await Promise.all(
    ['Linden', 'Hive 2'].map((name) => card(page, name).boundingBox()),
  );
  expect(second.x).toBeGreaterThan(first.x);
  expect(second.y).toBeCloseTo(first.y + first.height + 8);
  expect(await accessibilityFaults(page)).toEqual([]);
});

test('a new reading and its open alert appear without a tap', async () => {
  const user = await server.signIn();
  const scale = await user.addScale();
  await scale.report([{ measuredAt: ago(5 * MINUTE_MS), grossKg: 44.8 }]);
  const page = await openPortal(server, { user });
  await see(page, '44.8');

  await scale.report([{ grossKg: 41.8 }]);
  await nextPoll(page);

  await see(page, '41.8');
  expect(await card(page, '41.8').first().innerText()).toContain('Sudden weight loss');
});

test('pulling the list down fetches at once, and a short or sideways drag does not', async () => {
  const user = await server.signIn();
  const scale = await user.addScale();
  await scale.report([{ measuredAt: ago(5 * MINUTE_MS), grossKg: 44.8 }]);
  const page = await openPortal(server, { user, hasTouch: true });
  await see(page, '44.8');
  const screen = await page.context().newCDPSession(page);
  async function drag(right: number, down: number) {
    const at = (share: number) => [{ x: 60 + right * share, y: 300 + down * share }];
    await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
    for (const share of [0.5, 1])
      await screen.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(share) });
    await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
  // With the page's clock stopped no poll comes due, so only a pull can fetch.
  const nextFetch = () => page.waitForRequest(`${server.url}/scales`).then((request) => request.response());
  await Promise.all([nextFetch(), page.clock.pauseAt(server.clock.now() + 5 * MINUTE_MS)]);
  await scale.report([{ grossKg: 45.1 }]);

  await drag(0, 60);
  await drag(250, 150);
  expect(await page.getByRole('progressbar').count()).toBe(0);
  const [reply] = await Promise.all([nextFetch(), drag(0, 200)]);

  expect(await reply.json()).toMatchObject([{ latest: { grossKg: 45.1 } }]);
});

test('Now shows zero as a value and a missing sensor as a dash', async () => {
  const user = await server.signIn();
  const scale = await user.addScale();
  await scale.report([{ grossKg: 40, tempInC: -127, tempOutC: 0, humidityPct: 58 }]);
  const page = await openPortal(server, { user, path: `${scale.path}/now` });

  await seeValue(page, 'Inside', '–');
  await seeValue(page, 'Outside', '0.0 °C');
  await seeValue(page, 'Humidity', '58%');
  await see(page, "Today's yield: –");
  expect(await accessibilityFaults(page)).toEqual([]);
});

test('Now gives a reading from before the clocks changed the hour that it had then', async () => {
  const user = await server.signIn();
  const scale = await user.addScale({ timeZone: 'Europe/Paris' });
  await scale.report([{ measuredAt: '2026-01-10T12:00:00Z', grossKg: 40 }]);
  const page = await openPortal(server, { user, path: `${scale.path}/now` });

  expect(await (await see(page, /^Linden meadow · /)).innerText()).toMatch(/10 Jan, 13:00$/);
});

test('a long name with no space leaves the Shared badge on the screen', async () => {
  const [owner, user] = [await server.signIn(), await server.signIn()];
  await shareWith(owner, await owner.addScale({ name: 'Bienenstand_Waldrand_Nord_Volk_12' }), user);
  const page = await openPortal(server, { user, viewport: { width: 320, height: 568 } });

  const { x, width } = await (await see(page, 'Shared')).boundingBox();
  expect(x + width).toBeLessThan(300);
});

test("adds a scale in the phone's zone, with a key that works and is saved nowhere", async () => {
  const user = await server.signIn();
  const main = await user.addScale();
  const imei = imeiFromSerial(900_001);
  const page = await openPortal(server, { user, timezoneId: 'Europe/Athens' });
  await press(page, 'Add scale');
  await field(page, 'IMEI').fill(`${imei.slice(0, 2)}-${imei.slice(2, 8)} ${imei.slice(8)}`);
  await field(page, 'Name').fill('Hive 2');
  await choose(page, 'Main scale', 'Linden meadow');
  expect(await accessibilityFaults(page)).toEqual([]);
  await press(page, 'Add scale');

  const key = await page.getByTestId('device-key').innerText();
  await httpClient(server.url, key).post('/ingest', { imei, readings: [{ grossKg: 33.3 }] });
  await press(page, 'Done');
  await nextPoll(page);

  await see(page, '33.3');
  expect((await user.get('/scales')).body).toContainEqual(
    expect.objectContaining({ imei, timeZone: 'Europe/Athens', parentScaleId: main.id }),
  );
  expect(JSON.stringify(await page.context().storageState({ indexedDB: true }))).not.toContain(key);
});

test('says whose an IMEI already is, and keeps what was typed', async () => {
  const user = await server.signIn();
  const own = await user.addScale();
  const foreign = await (await server.signIn()).addScale();
  const page = await openPortal(server, { user, path: '/add-scale' });
  await field(page, 'Name').fill('Hive 2');

  await field(page, 'IMEI').fill(foreign.imei);
  await press(page, 'Add scale');
  await see(page, 'Scale already registered');
  await field(page, 'IMEI').fill(own.imei);
  await press(page, 'Add scale');
  await see(page, 'You already have this scale: Linden meadow');

  expect(await field(page, 'Name').inputValue()).toBe('Hive 2');
});

test("reload and the browser's back button keep their place", async () => {
  const user = await server.signIn();
  const scale = await user.addScale();
  const page = await openPortal(server, { user });
  await press(page, 'Linden meadow');
  await openTab(page, 'Settings');
  await page.waitForURL(`**/app${scale.path}/settings`);

  await page.reload();
  expect(await field(page, 'Name').inputValue()).toBe('Linden meadow');
  await page.goBack();
  await see(page, 'My scales');
});

test('a scale that is removed elsewhere while open leads back to the list', async () => {
  const user = await server.signIn();
  const scale = await user.addScale();
  const page = await openPortal(server, { user, path: `${scale.path}/now` });
  await see(page, 'No readings yet');

  await user.delete(scale.path);
  await nextPoll(page);

  await see(page, 'No scales yet');
  expect(page.url()).not.toContain(scale.id);
});

test('a list of 200 scales draws only the cards near the view, and scrolls to the last', async () => {
  const user = await server.signIn();
  for (let number = 101; number <= 300; number++) await user.addScale({ name: `Hive ${number}` });
  const page = await openPortal(server, { user });
  await see(page, 'Hive 101');

  await page.mouse.move(200, 400);
  while (!(await page.getByText('Hive 300').isVisible())) await page.mouse.wheel(0, 1500);

  expect(await page.getByText(/^Hive \d+$/).count()).toBeLessThan(100);
});
