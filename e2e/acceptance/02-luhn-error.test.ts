import { expect, test } from 'vitest';

import { openPortal, press, see } from '../support/portal';
import { serverForFile } from '../support/server';
import { field } from '../support/steps';

const server = await serverForFile();

test('Acceptance check 2: an IMEI that fails the Luhn check gives an inline error and saves nothing', async () => {
  const user = await server.signIn();
  const page = await openPortal(server, { user, path: '/add-scale' });

  await field(page, 'IMEI').fill('490154203237519');
  await see(page, 'This is not a valid IMEI. Check it for a mistyped digit.');
  await field(page, 'Name').fill('Linden meadow');
  await press(page, 'Add scale');
  expect(await field(page, 'IMEI').getAttribute('aria-invalid')).toBe('true');
  expect((await user.get('/scales')).body).toEqual([]);

  await field(page, 'IMEI').fill('490154203237518');
  await press(page, 'Add scale');
  await see(page, 'Linden meadow is added');
  expect((await user.get('/scales')).body).toMatchObject([{ imei: '490154203237518' }]);
});
