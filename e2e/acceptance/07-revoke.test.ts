import { expect, test } from 'vitest';

import { shareWith } from '@beehive/server/testing/sharing';

import { reportDrop } from '../support/alerts';
import { openPortal, press, see } from '../support/portal';
import { serverForFile } from '../support/server';
import { confirm, nextPoll } from '../support/steps';

const server = await serverForFile();

test("Acceptance check 7: after Revoke, the scale leaves the viewer's list and no further alert arrives", async () => {
  const [owner, viewer] = [await server.signIn(), await server.signIn()];
  const scale = await owner.addScale();
  await shareWith(owner, scale, viewer);
  const viewersPhone = await openPortal(server, { user: viewer });
  await see(viewersPhone, 'Linden meadow');

  const page = await openPortal(server, { user: owner, path: `${scale.path}/sharing` });
  await see(page, viewer.email);
  await press(page, 'Revoke');
  await confirm(page, 'Revoke');
  await see(page, 'Nobody else can see this scale');

  await nextPoll(viewersPhone);
  await see(viewersPhone, 'No scales yet');
  await reportDrop(server, scale);
  await server.runJobs();
  expect(await server.mails(owner.email)).toHaveLength(1);
  expect(await server.mails(viewer.email)).toEqual([]);
  expect((await viewer.get('/notifications')).body.items).toEqual([]);
});
