import { expect, test } from 'vitest';

import { openPortal, openTab, press, see, seeValue } from '../support/portal';
import { serverForFile } from '../support/server';
import { field, signInOnScreen } from '../support/steps';

const server = await serverForFile();

test('Acceptance check 12: tare set on one phone shows on another', async () => {
  const user = await server.signIn();
  const scale = await user.addScale();
  await scale.report([{ grossKg: 55.4 }]);
  const phoneA = await openPortal(server, { user, path: `${scale.path}/settings` });
  await field(phoneA, 'Tare (kg)').fill('20,5');
  await press(phoneA, 'Save');
  await see(phoneA, 'Settings saved');

  const phoneB = await openPortal(server);
  await signInOnScreen(phoneB, user.email);
  await press(phoneB, 'Linden meadow');

  await seeValue(phoneB, 'Tare', '20.5 kg');
  await seeValue(phoneB, 'Net', '34.9 kg');
  await openTab(phoneB, 'Settings');
  expect(await field(phoneB, 'Tare (kg)').inputValue()).toBe('20.5');
});
