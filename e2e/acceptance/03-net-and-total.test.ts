import { createRequire } from 'node:module';

import { expect, test } from 'vitest';

import { openPortal, press, seeValue } from '../support/portal';
import { serverForFile } from '../support/server';

const glyphs = createRequire(import.meta.url)(
  '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json',
);
const server = await serverForFile();

test('Acceptance check 3: Now shows net 35.4, and total 55.4 highlighted with the hive icon', async () => {
  const user = await server.signIn();
  const scale = await user.addScale({ tareKg: 20 });
  await scale.report([{ grossKg: 55.4 }]);
  const page = await openPortal(server, { user });

  await press(page, 'Linden meadow');

  await seeValue(page, 'Net', '35.4 kg');
  await seeValue(page, 'Tare', '20.0 kg');
  const total = page.getByRole('img', { name: 'Total weight 55.4 kg' });
  expect(await total.textContent()).toBe(`${String.fromCodePoint(glyphs['beehive-outline'])}55.4kg`);
  expect(await total.getByText('55.4').evaluate((figure) => getComputedStyle(figure).fontSize)).toBe('54px');
});
