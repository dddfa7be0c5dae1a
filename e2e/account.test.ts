import { expect, test } from 'vitest';

import { accessibilityFaults, openPortal, press, see } from './support/portal';
import { serverForFile } from './support/server';
import { choose, confirm, field, nextPoll, openMenuItem, signInOnScreen } from './support/steps';

const server = await serverForFile({ standIn: false });

async function mailedCode(email: string) {
  return /\b\d{6}\b/.exec((await server.mails(email)).at(-1).text)[0];
}

test('signs in with the mailed code after a typo in each field, and stays signed in', async () => {
  const page = await openPortal(server);
  await field(page, 'E-mail address').fill('anna.example.org');
  await press(page, 'Send code');
  await see(page, /^Enter an e-mail address/);
  expect(await accessibilityFaults(page)).toEqual([]);

  await signInOnScreen(page, ' Anna@Example.org ', '000000');
  await see(page, /^The code is wrong or has expired/);
  const code = await mailedCode('anna@example.org');
  await field(page, 'Code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await field(page, 'Code').press('Enter');
  await see(page, 'No scales yet');

  await page.reload();
  await see(page, 'No scales yet');
});

test('offers a retry when the server is unreachable, and keeps the address', async () => {
  const page = await openPortal(server);
  await page.route('**/auth/request', (route) => route.abort(), { times: 1 });
  await field(page, 'E-mail address').fill('retry@example.org');
  await press(page, 'Send code');
  await see(page, /^The server can't be reached/);

  await press(page, 'Retry');
  await see(page, /^We sent a code to retry@example.org/);
  expect(await server.mails('retry@example.org')).toHaveLength(1);
});

test('a link opened while signed out leads to its screen after sign-in', async () => {
  const user = await server.signIn();
  const scale = await user.addScale();
  const page = await openPortal(server, { path: `${scale.path}/settings` });
  await field(page, 'E-mail address').fill(user.email);
  await press(page, 'Send code');
  await field(page, 'Code').waitFor();
  await field(page, 'Code').fill(await mailedCode(user.email));
  await press(page, 'Sign in');

  expect(await field(page, 'Name').inputValue()).toBe('Linden meadow');
});

test('a 401 returns to Sign-in, even from a form with unsaved changes', async () => {
  const user = await server.signIn();
  const scale = await user.addScale();
  const page = await openPortal(server, { user, path: `${scale.path}/settings` });
  await field(page, 'Name').fill('Half typed');

  await user.post('/auth/sign-out', {});
  await nextPoll(page);

  await see(page, 'Your session has ended. Please sign in again.');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(user.token);
});

test('signing out ends the session on the server', async () => {
  const user = await server.signIn();
  const page = await openPortal(server, { user });
  await openMenuItem(page, 'Profile');
  await see(page, user.email);
  expect(await accessibilityFaults(page)).toEqual([]);

  await press(page, 'Sign out');
  await confirm(page, 'Sign out');

  await field(page, 'E-mail address').waitFor();
  await expect.poll(async () => (await user.get('/me')).status, { timeout: 20_000 }).toBe(401);
});

test('the language is saved with the account, and figures follow it on another phone', async () => {
  const user = await server.signIn();
  await (await user.addScale()).report([{ grossKg: 55.4 }]);
  const page = await openPortal(server, { user, path: '/profile' });
  await choose(page, 'Language', 'Deutsch');
  await page.locator('html[lang=de]').waitFor();

  expect((await user.get('/me')).body.language).toBe('de');
  await see(await openPortal(server, { user }), '55,4');
});

test('deleting the account needs the typed word, and frees its IMEIs', async () => {
  const user = await server.signIn();
  const { imei } = await user.addScale();
  const page = await openPortal(server, { user, path: '/profile' });
  await press(page, 'Delete account');
  await field(page, 'Type DELETE to confirm').fill('DELET');
  expect(await page.getByRole('button', { name: 'Delete for good' }).isDisabled()).toBe(true);

  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await confirm(page, 'Delete for good');

  await see(page, 'Your account has been deleted.');
  expect((await user.get('/me')).status).toBe(401);
  expect((await (await server.signIn()).post('/scales', { imei, name: 'Second hand' })).status).toBe(201);
});
