import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

import type { Account } from '@beehive/core/api/account';
import type { PushPage } from '@beehive/core/api/notification';
import { i18n } from 'App/Locales';
import { http } from 'App/Services/http';
import { onSignOut, restoreSession } from 'App/Services/session';

import type { PushMessage } from './PushChannel';
import { digest } from './digest';
import { inboxOf } from './inbox';
import { notifier } from './notifier';

/** With no screen up, the channels' names and the summary would be in the phone's language. */
async function showInAccountLanguage(messages: PushMessage[]): Promise<void> {
  await http
    .get<Account>('/me')
    .then(({ data }) => i18n.changeLanguage(data.language))
    .catch(() => {});
  await notifier.show(digest(messages));
}

async function showMissedPushes(): Promise<void> {
  const session = await restoreSession();
  if (!session) return void (await BackgroundFetch.stop());
  const inbox = inboxOf(session);
  let page: PushPage = { items: [], cursor: await inbox.register(), more: true };
  while (page.more) {
    page = (await http.get<PushPage>('/notifications', { params: { after: page.cursor } })).data;
    await inbox.take(page, showInAccountLanguage);
  }
}

async function runCheck(taskId: string): Promise<void> {
  // What fails now is still there for the next check.
  await showMissedPushes().catch(() => {});
  BackgroundFetch.finish(taskId);
}

/** Call once as the bundle loads, since the system starts a closed app for a check without showing a screen. */
export function listenForChecks(): void {
  // iOS has no headless task, and hands the check only to the callback that asks for checks.
  if (Platform.OS === 'ios') return startBackgroundChecks();
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : runCheck(taskId),
  );
}

/** Asks the system for a check as often as it allows, until sign-out. */
export function startBackgroundChecks(): void {
  const schedule = {
    minimumFetchInterval: 15,
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
    requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  };
  // It rejects where the user has switched background refresh off.
  BackgroundFetch.configure(schedule, runCheck, (taskId) => BackgroundFetch.finish(taskId)).catch(() => {});
}

onSignOut(async () => void (await BackgroundFetch.stop()));
