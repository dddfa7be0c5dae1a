import { expect, test } from 'vitest';

import { MINUTE_MS } from '@beehive/core/time';

import { banner, openListening } from '../support/alerts';
import { see, seeValue } from '../support/portal';
import { serverForFile } from '../support/server';

const server = await serverForFile();

test('Acceptance check 5: a fix 850 m from home sends a "moved" push, and the map shows both pins', async () => {
  const user = await server.signIn();
  const scale = await user.addScale({ alarmRadiusM: 200 });
  await scale.report([{ grossKg: 50, lat: 48, lon: 11 }]);
  const page = await openListening(server, { user });

  server.clock.advance(10 * MINUTE_MS);
  await scale.report([{ grossKg: 50, lat: 48.007644, lon: 11 }]);

  expect(await banner(page).innerText()).toMatch(/Scale moved\s+Linden meadow is 850.m from home/);
  await banner(page).getByText('Scale moved').click();
  await seeValue(page, 'Distance from home', '850 m');
  await see(page, '48.00764, 11.00000');
  await see(page, '48.00000, 11.00000');
  const [home, current] = await Promise.all(
    ['home', 'current'].map((pin) => page.getByTestId(`pin:${pin}`).boundingBox()),
  );
  expect(home.y - current.y).toBeGreaterThan(80);
});
