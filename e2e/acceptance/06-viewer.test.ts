import { expect, test } from 'vitest';

import { openPortal, press, see } from '../support/portal';
import { serverForFile } from '../support/server';
import { field } from '../support/steps';

const server = await serverForFile();

test('Acceptance check 6: after redeeming a 7-day code, Settings is absent and a direct write is rejected', async () => {
  const [owner, viewer] = [await server.signIn(), await server.signIn()];
  const scale = await owner.addScale({ tareKg: 20 });
  await scale.report([{ grossKg: 55.4, lat: 48, lon: 11 }]);
  const ownersPhone = await openPortal(server, { user: owner, path: `${scale.path}/settings` });
  await press(ownersPhone, 'Sharing');
  await ownersPhone.getByRole('radio', { name: '7 days' }).click();
  await press(ownersPhone, 'Create code');
  await see(ownersPhone, /^Valid until Wed,? 17 Jun/);
  const code = await ownersPhone.getByRole('group').getAttribute('aria-label');

  const page = await openPortal(server, { user: viewer });
  await press(page, 'Redeem code');
  await field(page, 'Share code').fill(` ${code.toLowerCase()} `);
  await field(page, 'Share code').press('Enter');
  await see(page, 'Shared');
  await press(page, 'Linden meadow');

  await page.getByRole('tab', { name: 'Location' }).click();
  await see(page, 'Inside the alarm radius');
  expect(await page.getByRole('tab').count()).toBe(5);
  expect(await page.getByText(/^(Settings|Lock current position|Working on the hives)$/).count()).toBe(0);
  expect((await viewer.patch(scale.path, { tareKg: 1 })).status).toBe(403);
  expect((await viewer.get('/scales')).body).toMatchObject([{ role: 'viewer', tareKg: 20 }]);
});
