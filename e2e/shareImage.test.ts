import { readFile } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { openPortal, press, see } from './support/portal';
import { serverForFile } from './support/server';

const server = await serverForFile();

test('the Now card is saved as a picture, and an awkward name stays text there and on screen', async () => {
  const user = await server.signIn();
  const scale = await user.addScale({ name: '<img src=x> "Žuta"\n../🐝' });
  await scale.report([{ grossKg: 55.4, tempInC: 34.6, batteryPct: 82, signalDbm: -87 }]);
  const page = await openPortal(server, { user, path: `${scale.path}/now` });
  await see(page, '<img src=x> "Žuta" ../🐝');
  expect(await page.locator('img').count()).toBe(0);

  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Share image')]);

  expect(download.suggestedFilename()).toBe('img-src-x-Žuta-2026-06-10.png');
  const png = await readFile(await download.path());
  expect(png.toString('latin1', 1, 4)).toBe('PNG');
  expect(png.readUInt32BE(16)).toBe(390 - 2 * 16);
  // A blank picture of this size would compress to under 3 kB.
  expect(png.length).toBeGreaterThan(10_000);
});
