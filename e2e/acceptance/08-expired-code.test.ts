import { expect, test } from 'vitest';

import { DAY_MS } from '@beehive/core/time';
import { createCode } from '@beehive/server/testing/sharing';

import { openPortal, press, see } from '../support/portal';
import { serverForFile } from '../support/server';
import { field } from '../support/steps';

const server = await serverForFile();

test('Acceptance check 8: a 7-day code from 8 days ago gives "Code invalid or expired"', async () => {
  const owner = await server.signIn();
  const { code } = await createCode(owner, await owner.addScale(), 7);
  server.clock.advance(8 * DAY_MS);
  const user = await server.signIn();
  const page = await openPortal(server, { user, path: '/redeem-code' });

  await field(page, 'Share code').fill(code);
  await press(page, /^Redeem$/);

  await see(page, 'Code invalid or expired');
  expect((await user.get('/scales')).body).toEqual([]);
});
