import type { Page } from 'playwright-core';

import { MINUTE_MS } from '@beehive/core/time';

import { openPortal, type PortalOptions } from './portal';

/** Opens the portal and waits until its push socket is listening. */
export async function openListening(server, { path = '/', ...options }: PortalOptions) {
  const page = await openPortal(server, { ...options, path: '/icon.svg' });
  const greeted = new Promise((resolve) =>
    page.on('websocket', (socket) => socket.on('framereceived', resolve)),
  );
  await page.goto(`${server.url}/app${path}`);
  await greeted;
  return page;
}

export const banner = (page: Page) => page.getByTestId('banner');

/** Flips a switch and waits for the server's answer. */
export async function flip(page: Page, name: string, route: string) {
  await Promise.all([
    page.waitForResponse((reply) => reply.url().endsWith(route) && reply.request().method() !== 'GET'),
    page.getByRole('switch', { name, exact: true }).click(),
  ]);
}

/** Reports a drop of 3 kg within the last five minutes. */
export function reportDrop(server, scale) {
  const at = (minutesAgo: number) => new Date(server.clock.now() - minutesAgo * MINUTE_MS).toISOString();
  return scale.report([
    { measuredAt: at(5), grossKg: 44.8 },
    { measuredAt: at(0), grossKg: 41.8 },
  ]);
}
