import { expect, test } from 'vitest';

import { httpClient } from '@beehive/server/testing/testServer';

import { openPortal, press, see, seeValue } from './support/portal';
import { serverForFile } from './support/server';
import { confirm, nextPoll } from './support/steps';

const ADMIN_TOKEN = 'the-operator-of-this-test-server';
const server = await serverForFile({ env: { ADMIN_TOKEN } });
const release = {
  version: '1.10.0',
  url: `${server.url}/image`,
  sha256: 'ab'.repeat(32),
  notes: 'Saves <b>battery</b>.',
};
await httpClient(server.url, ADMIN_TOKEN).post('/admin/firmware', release);

async function openWithBattery(batteryPct: number) {
  const user = await server.signIn();
  const scale = await user.addScale();
  await scale.report([{ grossKg: 50, batteryPct }], { firmwareVersion: '1.9.0' });
  return { scale, page: await openPortal(server, { user, path: `${scale.path}/firmware` }) };
}

test('an update runs only once confirmed, shows progress, and after a failure can be retried', async () => {
  const { scale, page } = await openWithBattery(30);
  const commands = async () => (await scale.report([])).body.commands;
  async function tell(progress: object, firmwareVersion = '1.9.0') {
    await scale.report([], { firmwareVersion, firmwareUpdate: progress });
    await nextPoll(page);
  }
  await see(page, release.notes);
  await press(page, 'Update to 1.10.0');
  expect(await commands()).toEqual([]);
  await confirm(page, 'Install');

  const [first] = await commands();
  await tell({ id: first.id, state: 'downloading', progressPct: 40 });
  await see(page, '40%');
  await tell({ id: first.id, state: 'failed', error: 'Flash error' });
  await see(page, 'The scale keeps version 1.9.0.');

  await press(page, 'Retry');
  await confirm(page, 'Install');
  const [second] = await commands();
  await tell({ id: second.id, state: 'done' }, '1.10.0');
  await seeValue(page, 'Current version', '1.10.0');
});

test('below 30% battery the update cannot be started', async () => {
  const { page } = await openWithBattery(29);
  await see(page, 'An update needs a battery of 30% or more.');
  expect(await page.getByRole('button', { name: 'Update to 1.10.0' }).isDisabled()).toBe(true);
});
