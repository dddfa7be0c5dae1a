import type { Page } from 'playwright-core';

import { press } from './portal';

export function field(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}

export async function signInOnScreen(page: Page, email: string, code = '000000') {
  await field(page, 'E-mail address').fill(email);
  await press(page, 'Send code');
  await field(page, 'Code').fill(code);
  await press(page, 'Sign in');
}

export async function openMenuItem(page: Page, name: string) {
  await press(page, 'Menu');
  await page.getByRole('button', { name, exact: true }).last().click();
}

/** Presses a button of the open dialog, and waits for the dialog to go. */
export async function confirm(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

export async function choose(page: Page, picker: string, option: string) {
  await press(page, `${picker}:`);
  await page.getByRole('radio', { name: option, exact: true }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Lets the app's next poll come due. */
export async function nextPoll(page: Page) {
  await page.clock.fastForward(15_000);
}
