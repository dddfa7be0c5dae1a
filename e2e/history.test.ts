import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';

import { DAY_MS, MINUTE_MS } from '@beehive/core/time';

import { accessibilityFaults, openPortal, openTab, press, see } from './support/portal';
import { serverForFile } from './support/server';

const server = await serverForFile();
const user = await server.signIn();
const scale = await user.addScale({ tareKg: 20 });

const DIP_AT = Date.parse('2026-06-05T10:00:00Z');
const FED_AT = Date.parse('2026-06-01T12:00:00Z');
const isInGap = (at: number) => at > Date.parse('2026-06-06T20:00Z') && at <= Date.parse('2026-06-08T20:00Z');

// Twenty days that each gain 0.5 kg, with feed, a ten-minute dip and a two-day gap.
const times = Array.from({ length: 20 * 144 }, (_, step) => server.clock.now() - step * 10 * MINUTE_MS);
await scale.report(
  times
    .filter((at) => !isInGap(at))
    .map((at) => ({
      measuredAt: new Date(at).toISOString(),
      grossKg: 60 + (0.5 * (at - times[0])) / DAY_MS - (at < FED_AT ? 14.7 : 0) - (at === DIP_AT ? 9 : 0),
      tempInC: 34.5,
      tempOutC: 0,
    })),
);

const pick = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();
const logRow = (page: Page, day: string) => page.getByTestId(`log:${day}`).innerText();
const readout = (page: Page) =>
  expect.poll(() => page.getByTestId('readout').innerText(), { timeout: 20_000 });

test('Week names gaps and steps, and goes back to earlier weeks', async () => {
  const page = await openPortal(server, { user, path: `${scale.path}/week` });
  expect(await logRow(page, '2026-06-07')).toMatch(/no data\s+–/);
  expect(await logRow(page, '2026-06-09')).toMatch(/\+1\.5\s+covers 3 days/);
  expect(await logRow(page, '2026-06-05')).toMatch(/\+0\.5$/);
  expect(await accessibilityFaults(page)).toEqual([]);

  await press(page, 'Earlier week');
  expect(await logRow(page, '2026-06-01')).toMatch(/\+15\.2\s+includes 14\.7.kg added at once/);
});

test('the line breaks at a gap, and touching a marked alert reads its value', async () => {
  const page = await openPortal(server, { user, path: `${scale.path}/chart` });
  await pick(page, 'Minute');
  await readout(page).toMatch(/12:00\s+60\.0.kg/);
  expect((await page.getByTestId('chart-line').getAttribute('d')).match(/M/g)).toHaveLength(2);

  const mark = await page.getByTestId('chart-mark').boundingBox();
  await page.mouse.click(mark.x + 2, mark.y);
  await readout(page).toMatch(/Fri 5 Jun, 10:00\s+48\.5.kg\s+Sudden weight loss/);

  await page.mouse.down();
  await page.mouse.move(385, mark.y, { steps: 5 });
  await readout(page).toMatch(/Wed 10 Jun, 12:00/);
  await page.mouse.up();
  expect(await accessibilityFaults(page)).toEqual([]);
});

test('past seven days minutes become hours, the screen says so, and a short dip stays', async () => {
  const page = await openPortal(server, { user, path: `${scale.path}/chart` });
  await pick(page, 'Minute');
  await pick(page, '30 d');
  await see(page, 'Minutes cover 7 days at most, so this range is shown by hour.');

  await press(page, 'Choose dates');
  await page.getByLabel('First day').fill('2026-06-06');
  await page.getByLabel('Last day').fill('2026-06-03');
  await press(page, 'Show');
  await see(page, 'The first day must not be after the last day.');
  await page.getByLabel('First day').fill('2026-06-03');
  await page.getByLabel('Last day').fill('2026-06-05');
  await press(page, 'Show');
  await pick(page, 'Day');
  await readout(page).toMatch(/5 Jun 2026 · mean of the day[\s\S]*48\.5.kg to 57\.7.kg\s+Sudden weight loss/);
});

test('an outside temperature of 0 is drawn, and a sensor that is missing says so', async () => {
  const page = await openPortal(server, { user, path: `${scale.path}/chart` });
  await pick(page, 'Temperature');
  await readout(page).toMatch(/34\.5.°C\s+Inside\s+0\.0.°C\s+Outside/);
  expect(await page.getByTestId('chart-line').count()).toBe(2);
  await pick(page, 'Humidity');
  await see(page, 'Not measured in this range');
});

test('a reading and an alert from another year say which', async () => {
  const keeper = await server.signIn();
  const old = await keeper.addScale();
  await old.report([
    { measuredAt: '2025-12-31T22:00:00Z', grossKg: 45 },
    { measuredAt: '2025-12-31T22:05:00Z', grossKg: 40 },
  ]);
  const page = await openPortal(server, { user: keeper, path: `${old.path}/now` });
  await see(page, 'Linden meadow · 31 Dec 2025, 22:05');

  await press(page, 'Alerts');
  expect(await (await see(page, /from 45\.0 to 40\.0/)).innerText()).toMatch(/\n31 Dec 2025, 22:05$/);
});

test('each day of the log opens its own chart', async () => {
  const page = await openPortal(server, { user, path: `${scale.path}/chart` });
  for (const day of [5, 6]) {
    await openTab(page, 'Week');
    await page.getByTestId(`log:2026-06-0${day}`).click();
    expect(await (await see(page, `${day - 1} Jun – ${day} Jun`)).count()).toBe(1);
    await page.waitForURL('**/chart');
  }
});

test('a scale that has never reported has no week and no chart', async () => {
  const page = await openPortal(server, { user, path: `${(await user.addScale()).path}/week` });
  await see(page, 'No readings yet');
  await openTab(page, 'Chart');
  expect(await (await see(page, 'No readings yet')).count()).toBe(1);
  expect(await page.getByTestId('chart-line').count()).toBe(0);
});
