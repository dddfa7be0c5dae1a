import { expect, test } from 'vitest';

import { banner, flip, openListening, reportDrop } from '../support/alerts';
import { press } from '../support/portal';
import { serverForFile } from '../support/server';

const server = await serverForFile();

test('Acceptance check 10: with push off and e-mail on, a 3 kg drop sends an e-mail only', async () => {
  const user = await server.signIn();
  const scale = await user.addScale();
  const page = await openListening(server, { user, path: '/notifications' });
  await flip(page, 'Sudden weight loss: Push', '/prefs');
  expect(await page.getByRole('switch', { name: 'Sudden weight loss: E-mail' }).isChecked()).toBe(true);

  await reportDrop(server, scale);
  await server.runJobs();

  expect(await server.mails(user.email)).toMatchObject([
    { subject: 'Sudden weight loss: Linden meadow', text: expect.stringContaining('lost 3.0 kg') },
  ]);
  expect((await user.get('/notifications')).body.items).toEqual([]);
  // Pushes keep their order, so a banner for the loss would have come before this one.
  await press(page, 'Send a test alert');
  expect(await banner(page).innerText()).toContain('Test alert');
  expect(await banner(page).innerText()).not.toMatch(/loss|more/);
});
