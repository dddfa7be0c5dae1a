import path from 'node:path';

import type { Page } from 'playwright-core';
import { afterAll, expect, test } from 'vitest';

import { MINUTE_MS } from '@beehive/core/time';
import { signInTo } from '@beehive/server/testing/testServer';

import { SCALE_NAMES, SIGN_IN } from '../demo/apiary';
import { startDemo } from '../demo/demo';
import { accessibilityFaults, openPortal } from './support/portal';

const demo = await startDemo({
  environment: { PORT: '0' },
  swarmAt: Date.now() - 30 * MINUTE_MS,
  reportEveryMs: 10 * MINUTE_MS,
});
afterAll(demo.close);
const user = await signInTo(demo.url, SIGN_IN.email);
const { id } = (await user.get('/scales')).body.find(({ name }) => name === SCALE_NAMES.main);

const SCREENS = [
  ...['scales', 'add-scale', 'redeem-code', 'alerts', 'notifications', 'profile'],
  ...['now', 'week', 'chart', 'weather', 'location', 'settings', 'bluetooth', 'sharing', 'firmware'].map(
    (screen) => `scales/${id}/${screen}`,
  ),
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

test.each([
  ['en', 390, 'light'],
  ['en', 320, 'dark'],
  ['de', 320, 'light'],
  ['el', 320, 'light'],
  ['en', 1280, 'light'],
] as const)(
  'every screen is whole and accessible: %s, %d wide, %s',
  { timeout: 300_000 },
  async (language, width, colorScheme) => {
    await user.patch('/me', { language });
    const page = await openPortal(demo, {
      user,
      locale: language,
      colorScheme,
      viewport: { width, height: 844 },
    });
    const faults = [];
    for (const screen of SCREENS) {
      await page.goto(`${demo.url}/app/${screen}`);
      await page.getByRole('heading').first().waitFor();
      await expect
        .poll(() => page.locator('[role="progressbar"]:visible').count(), { timeout: 20_000 })
        .toBe(0);
      const name = path.basename(screen);
      const found = [...(await clippedTexts(page)), ...(await accessibilityFaults(page))];
      faults.push(...found.map((fault) => `${name}: ${fault}`));
      if (process.env.SCREENSHOT_DIR)
        await page.screenshot({
          path: path.join(process.env.SCREENSHOT_DIR, `${language}-${width}-${name}.png`),
        });
    }
    expect(faults).toEqual([]);
  },
);
