import { expect, test } from 'vitest';

import { openPortal, press, see } from '../support/portal';
import { serverForFile } from '../support/server';
import { field, signInOnScreen } from '../support/steps';

const server = await serverForFile();

test('Acceptance check 1: a new account shows "No scales yet" with Add scale', async () => {
  const page = await openPortal(server);
  await signInOnScreen(page, 'new@example.org');

  await see(page, 'No scales yet');
  await press(page, 'Add scale');
  expect(await field(page, 'IMEI').inputValue()).toBe('');
});
