import path from 'node:path';

import type { Page } from 'playwright-core';
import { afterAll, expect, test } from 'vitest';

import { LANGUAGES } from '@beehive/core/languages';
import { MINUTE_MS } from '@beehive/core/time';
import { httpClient } from '@beehive/server/testing/testServer';
import { startWeatherProvider } from '@beehive/server/testing/weatherProvider';

import { SCALE_NAMES, setUpApiary, SIGN_IN, SILENT_FOR_MS } from '../demo/apiary';
import { DEMO_PORTAL_DIR } from './support/buildPortal';
import { accessibilityFaults, openPortal } from './support/portal';
import { serverForFile } from './support/server';

const NOW = Date.parse('2026-06-10T16:50:00Z');
const ADMIN_TOKEN = 'operator-token-for-tests';
const provider = await startWeatherProvider();
afterAll(provider.close);
const server = await serverForFile({
  portalDir: DEMO_PORTAL_DIR,
  env: { ADMIN_TOKEN, WEATHER_URL: provider.url },
});
await httpClient(server.url, ADMIN_TOKEN).post('/admin/firmware', {
  version: '9.0.0',
  url: `${server.url}/image`,
  sha256: 'ab'.repeat(32),
  notes: 'Saves battery.',
});

// The demo's apiary on a stopped clock, so that every run shows the same figures and alerts.
server.clock.set(NOW - SILENT_FOR_MS);
const stations = await setUpApiary(server.url, server.clock.now, NOW - 30 * MINUTE_MS);
server.clock.set(NOW);
for (const { modem } of stations) await modem.report();
await server.runJobs();
const user = await server.signIn(SIGN_IN.email);
const scales = (await user.get('/scales')).body;

function screensOf(scaleName: string, screens: string[]) {
  return screens.map((screen) => `scales/${scales.find(({ name }) => name === scaleName).id}/${screen}`);
}

const SCREENS = [
  ...['scales', 'add-scale', 'redeem-code', 'alerts', 'notifications', 'profile'],
  // An open alert gives these their longest lines.
  ...screensOf(SCALE_NAMES.swarming, ['now', 'week', 'chart']),
  ...screensOf(SCALE_NAMES.main, ['weather', 'location', 'settings', 'bluetooth', 'sharing', 'firmware']),
];

/** Texts that are cut off by their own box or by the edge of the screen. */
function clippedTexts(page: Page) {
  return page.$$eval('[dir="auto"]', (texts: HTMLElement[]) =>
    texts
      .filter((text) => text.checkVisibility() && !text.closest('[aria-hidden="true"]'))
      .filter(
        (text) =>
          text.scrollWidth > text.clientWidth + 1 || text.getBoundingClientRect().right > innerWidth + 1,
      )
      .map((text) => text.textContent),
  );
}

async function show(page: Page, screen: string) {
  await page.goto(`${server.url}/app/${screen}`);
  await page.getByRole('heading').first().waitFor();
  if (screen.endsWith('chart')) await page.getByTestId('chart-mark').first().waitFor();
  await page.locator('[role="progressbar"]:visible').first().waitFor({ state: 'detached' });
  await page.evaluate(() => document.fonts.ready);
}

test.each([
  ['en', 390, 'light'],
  ['en', 1280, 'light'],
  ...LANGUAGES.map((language) => [language, 320, language === 'en' ? 'dark' : 'light'] as const),
] as const)(
  'every screen is whole and accessible: %s, %d wide, %s',
  { timeout: 300_000 },
  async (language, width, colorScheme) => {
    await user.patch('/me', { language });
    const page = await openPortal(server, {
      user,
      locale: language,
      colorScheme,
      viewport: { width, height: 844 },
    });
    const faults = [];
    for (const screen of SCREENS) {
      await show(page, screen);
      const name = path.basename(screen);
      // Roles and contrast are the same in every language.
      const found = [
        ...(await clippedTexts(page)),
        ...(language === 'en' ? await accessibilityFaults(page) : []),
      ];
      faults.push(...found.map((fault) => `${name}: ${fault}`));
      if (process.env.SCREENSHOT_DIR)
        await page.screenshot({
          path: path.join(process.env.SCREENSHOT_DIR, `${language}-${width}-${name}.png`),
        });
    }
    expect(faults).toEqual([]);
  },
);
