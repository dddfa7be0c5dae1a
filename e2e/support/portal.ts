import { existsSync } from 'node:fs';
import path from 'node:path';

import axe from 'axe-core';
import { type Browser, type BrowserContextOptions, chromium, type Page } from 'playwright-core';
import { afterAll, expect, onTestFinished } from 'vitest';

export interface PortalOptions extends BrowserContextOptions {
  /** Opens the portal signed in as this user. */
  user?: { token: string; id: string };
  /** The address after /app, like `/scales/<id>/week`. */
  path?: string;
}

let browser: Promise<Browser> | undefined;

afterAll(async () => (await browser)?.close());

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((folder) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(folder, name)),
  );
  const found = process.env.CHROMIUM ?? candidates.find((file) => existsSync(file));
  if (!found) throw new Error('No Chromium on PATH. Install it, or name its file in CHROMIUM.');
  return found;
}

/**
 * Opens the portal as a phone of its own, whose clock starts at the server's and runs on. Call it inside a test: the
 * page closes with the test, and an uncaught error or a breach of the content security policy fails it.
 */
export async function openPortal(
  server: { url: string; clock?: { now(): number } },
  { user, path: address = '/', ...options }: PortalOptions = {},
) {
  browser ??= chromium.launch({ executablePath: findChromium() });
  const session = user && {
    name: 'beehive.session.v1',
    value: JSON.stringify({ token: user.token, userId: user.id }),
  };
  const context = await (
    await browser
  ).newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    serviceWorkers: 'block',
    storageState: session && { cookies: [], origins: [{ origin: server.url, localStorage: [session] }] },
    ...options,
  });
  context.setDefaultTimeout(20_000);

  const errors: string[] = [];
  context.on('weberror', (failure) => errors.push(failure.error().stack));
  context.on(
    'console',
    (line) => line.text().includes('Content Security Policy') && errors.push(line.text()),
  );
  onTestFinished(async () => {
    await context.close();
    expect(errors).toEqual([]);
  });

  if (server.clock) await context.clock.install({ time: server.clock.now() });
  const page = await context.newPage();
  await page.goto(`${server.url}/app${address}`);
  return page;
}

/** Waits for this text on the screen in front. Screens under it stay in the page, hidden. */
export async function see(page: Page, text: string | RegExp) {
  const shown = page.getByText(text, { exact: true }).filter({ visible: true }).first();
  await shown.waitFor().catch(async () => {
    throw new Error(`"${text}" did not appear. The screen says:\n${await page.innerText('body')}`);
  });
  return shown;
}

/** Waits until a panel's row with this name shows this value. */
export async function seeValue(page: Page, name: string, value: string) {
  await page
    .getByTestId(`value:${name}`)
    .getByText(value, { exact: true })
    .filter({ visible: true })
    .first()
    .waitFor();
}

/** Presses the button or row whose name holds this text. */
export async function press(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name }).click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

/** What axe-core finds serious or critical on the screen, as readable lines. */
export async function accessibilityFaults(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
}
