import { expect, test } from 'vitest';

import { httpClient } from '@beehive/server/testing/testServer';

import { banner, openListening } from '../support/alerts';
import { serverForFile } from '../support/server';

const ADMIN_TOKEN = 'operator-token-for-tests';
const server = await serverForFile({ env: { ADMIN_TOKEN } });

test('Acceptance check 11: with news off and low battery on, only the battery alert arrives', async () => {
  const user = await server.signIn();
  const scale = await user.addScale();
  const page = await openListening(server, { user, path: '/notifications' });
  expect(await page.getByRole('switch', { name: 'News and tips' }).isChecked()).toBe(false);
  expect(await page.getByRole('switch', { name: 'Low battery: Push' }).isChecked()).toBe(true);

  const news = await httpClient(server.url, ADMIN_TOKEN).post('/admin/news', {
    title: 'Linden',
    body: 'In bloom',
  });
  expect(news.status).toBe(201);
  await scale.report([{ grossKg: 40, batteryPct: 15 }]);
  await server.runJobs();

  expect(await banner(page).innerText()).toContain('The battery of Linden meadow is at 15%.');
  expect((await user.get('/notifications')).body.items).toMatchObject([{ type: 'low_battery' }]);
  expect(await server.mails(user.email)).toEqual([]);
});
