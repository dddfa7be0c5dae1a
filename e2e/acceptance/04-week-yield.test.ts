import { readFile } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { openPortal, openTab, press, see } from '../support/portal';
import { serverForFile } from '../support/server';

const GAIN_GREEN = 'rgb(27, 122, 55)';
const server = await serverForFile({ now: '2026-06-10T20:30:00Z' });

test('Acceptance check 4: today shows +1.2 in green, and the CSV and the portal give the same value', async () => {
  const user = await server.signIn();
  const scale = await user.addScale({ tareKg: 20, cutoffHour: 20 });
  await scale.report([
    { measuredAt: '2026-06-09T20:00:00Z', grossKg: 50 },
    { measuredAt: '2026-06-10T20:00:00Z', grossKg: 51.2 },
  ]);
  const page = await openPortal(server, { user });
  await see(page, '+1.2 kg');
  await press(page, 'Linden meadow');
  await see(page, '+1.2 kg today');

  await openTab(page, 'Week');

  const logged = page.getByTestId('log:2026-06-10').getByText('+1.2', { exact: true });
  expect(await logged.evaluate((figure) => getComputedStyle(figure).color)).toBe(GAIN_GREEN);
  const bar = page.getByTestId('bar:2026-06-10');
  expect(await bar.textContent()).toBe('+1.2Today');
  expect(await bar.locator('rect').evaluate((rect) => getComputedStyle(rect).fill)).toBe(GAIN_GREEN);

  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export CSV')]);
  const rows = (await readFile(await download.path(), 'utf8')).trim().split('\n');
  expect(rows.map((row) => row.split(',')[2])).toEqual(['netKg', '30', '31.2']);
});
