import { expect, test } from 'vitest';

import { toSentReading } from '@beehive/core/sentReading';
import { DAY_MS } from '@beehive/core/time';
import { SimulatedScale } from '@beehive/simulator/scale';

import { DEMO_PORTAL_DIR } from '../support/buildPortal';
import { openPortal, press, see, seeValue } from '../support/portal';
import { serverForFile } from '../support/server';

const server = await serverForFile({ portalDir: DEMO_PORTAL_DIR, now: '2026-06-10T12:00:01Z' });

/** An owner whose scale reported all but `missing`. The page simulates the same scale over Bluetooth. */
async function apiary(missing: (at: number) => boolean) {
  const user = await server.signIn();
  const scale = await user.addScale({ tareKg: 20 });
  const device = new SimulatedScale({ imei: scale.imei, clock: server.clock.now });
  await scale.report(
    device
      .memory()
      .filter(({ at }) => !missing(at))
      .map(toSentReading),
  );
  const page = await openPortal(server, { user, path: `${scale.path}/now`, serviceWorkers: 'allow' });
  await see(page, 'Bluetooth session');
  await page.evaluate('navigator.serviceWorker.ready.then(() => true)');
  const saved = async () => JSON.stringify(await page.context().storageState({ indexedDB: true }));
  await expect.poll(saved, { timeout: 20_000 }).toContain(scale.imei);
  await page.context().setOffline(true);
  return { user, scale, device, page };
}

test('Acceptance check 9: in airplane mode, Measure shows the reading within seconds', async () => {
  const { device, page } = await apiary((at) => at > server.clock.now() - 5 * DAY_MS);
  await page.reload();
  await see(page, /^Offline/);
  await press(page, 'Bluetooth session');
  await see(page, /^Simulated scale/);
  await see(page, 'Connected');

  // With the page's clock in hand, "within seconds" does not depend on how busy the machine is.
  const askedAt = server.clock.now() + 300_000;
  await page.clock.pauseAt(askedAt);
  await press(page, 'Measure');
  await page.clock.runFor(1000);

  const reading = new SimulatedScale({ imei: device.imei, clock: () => askedAt }).measure();
  const kg = (grams: number) => `${(Math.round(grams / 100) / 10).toFixed(1)} kg`;
  await page.getByRole('img', { name: `Total weight ${kg(reading.grossG)}` }).waitFor();
  await seeValue(page, 'Net', kg(reading.grossG - 20_000));
  await seeValue(page, 'Battery', `${reading.batteryPct}%`);
  await see(page, 'Measurement, just now');
});

test("outage, History, a reload with no network, then a connection: the chart's gap is filled once", async () => {
  const from = server.clock.now() - 3 * DAY_MS;
  const { user, scale, device, page } = await apiary((at) => at > from && at <= from + 2 * DAY_MS);
  const chart = async () => {
    const range = `from=${new Date(from).toISOString()}&to=${new Date(from + 2 * DAY_MS).toISOString()}`;
    return (await user.get(`${scale.path}/measurements?${range}&res=minute`)).body.points;
  };
  expect((await chart()).length).toBeLessThanOrEqual(1);

  await press(page, 'Bluetooth session');
  await press(page, 'History 30 d');
  await seeValue(page, 'Download', '4,320 of 4,320');
  const waiting = '4,320 readings are saved on this phone and wait for a connection.';
  await see(page, waiting);

  await page.goto(`${server.url}/app/scales`);
  await see(page, waiting);

  await page.context().setOffline(false);
  await see(page, '288 new, 4,032 already there');
  expect((await chart()).length).toBeGreaterThanOrEqual(288);

  const exported = (await user.get(`${scale.path}/export.csv`)).body.trim().split('\n').slice(1);
  const rows = exported.map((line) => line.split(',')).map(([time, kg]) => [Date.parse(time), Number(kg)]);
  expect(rows).toEqual(device.memory().map(({ at, grossG }) => [at, grossG / 1000]));
  expect((await scale.report(device.memory().map(toSentReading))).body).toMatchObject({
    stored: 0,
    duplicates: 4320,
  });
});
