import { afterAll, expect, test } from 'vitest';

import { MINUTE_MS } from '@beehive/core/time';
import { answerWith, DAILY, startWeatherProvider } from '@beehive/server/testing/weatherProvider';

import { openPortal, openTab, press, see, seeValue } from './support/portal';
import { serverForFile } from './support/server';
import { confirm } from './support/steps';

const provider = await startWeatherProvider();
afterAll(provider.close);
const server = await serverForFile({ env: { WEATHER_URL: provider.url } });

/** Each latitude is a fix, and each place has a forecast of its own in the server's cache. */
async function openAt(tab: string, latitudes: number[], on = server) {
  const user = await on.signIn();
  const scale = await user.addScale();
  for (const lat of latitudes) await scale.report([{ grossKg: 50, lat, lon: 11 }]);
  return { scale, page: await openPortal(on, { user, path: `${scale.path}/${tab}` }) };
}

test('the owner silences the alarm, and locks the new position only while its fix is fresh', async () => {
  const { scale, page } = await openAt('location', [48, 48.01]);
  await see(page, 'Outside the alarm radius');
  await press(page, 'Silence alarm');
  await see(page, 'Silenced. The scale learns of it with its next report.');
  expect((await scale.report([])).body.commands).toEqual([{ type: 'silence_alarm' }]);

  server.clock.advance(31 * MINUTE_MS);
  await press(page, 'Lock current position');
  await confirm(page, 'Lock position');
  await see(page, /latest position is over 30 minutes old/);

  await scale.report([{ grossKg: 50, lat: 48.01, lon: 11 }]);
  await press(page, 'Lock current position');
  await confirm(page, 'Lock position');
  await seeValue(page, 'Distance from home', '0 m');
});

test('a silenced scale that is still away says so on its card', async () => {
  const { page } = await openAt('location', [46, 46.01]);
  await press(page, 'Silence alarm');
  await see(page, /^Silenced/);
  await page.goto(`${server.url}/app/scales`);
  await see(page, 'Outside the alarm radius');
  expect(await page.getByRole('button', { name: '50.0' }).innerText()).not.toContain('Scale moved');
});

test('a siren that sounds on after the scale is back can still be silenced', async () => {
  const { scale, page } = await openAt('settings', [47, 47.01, 47]);
  await see(page, /^No alarm at present/);
  await press(page, 'Silence alarm');
  await see(page, /^Silenced/);
  expect((await scale.report([])).body.commands).toEqual([{ type: 'silence_alarm' }]);
});

test("the forecast shows its days, the pin and the provider's credit", async () => {
  const { page } = await openAt('weather', [40]);
  await see(page, /^Showers · 12\.4.mm · Wind.31.km\/h$/);
  await see(page, 'Weather data by Open-Meteo.com (CC BY 4.0)');
  await see(page, '40.00000, 11.00000');
});

test.each([
  ['fails', 41, answerWith({ error: true, reason: 'Busy' }, 429)],
  [
    'has only past days',
    42,
    answerWith({ daily: { ...DAILY, time: ['2026-06-01', '2026-06-02', '2026-06-03'] } }),
  ],
])('a provider that %s is said to give no answer', async (_, lat, answer) => {
  provider.answer = answer;
  const { page } = await openAt('weather', [lat]);
  expect(await (await see(page, /^The weather provider did not answer/)).isVisible()).toBe(true);
});

test('with no position, both tabs say so', async () => {
  const { page } = await openAt('weather', []);
  await see(page, /needs a scale with a position receiver/);
  await openTab(page, 'Location');
  await see(page, /after its first fix/);
  expect(await page.getByText('Lock current position').count()).toBe(0);
});

const bareServer = await serverForFile();

test('with no provider, Weather says so and still shows the pin', async () => {
  const { page } = await openAt('weather', [43], bareServer);
  await see(page, /has no weather provider/);
  expect(await page.getByTestId('pin:current').isVisible()).toBe(true);
});
