import BackgroundFetch from 'react-native-background-fetch';

import type { PushPage } from '@beehive/core/api/notification';
import { http } from 'App/Services/http';
import { onSignOut, restoreSession } from 'App/Services/session';

import { digest } from './digest';
import { inboxOf } from './inbox';
import { notifier } from './notifier';

async function showMissedPushes(): Promise<void> {
  const session = await restoreSession();
  if (!session) return void (await BackgroundFetch.stop());
  const inbox = inboxOf(session);
  let page: PushPage = { items: [], cursor: await inbox.register(), more: true };
  while (page.more) {
    page = (await http.get<PushPage>('/notifications', { params: { after: page.cursor } })).data;
    await inbox.take(page, (messages) => notifier.show(digest(messages)));
  }
}

async function runCheck(taskId: string): Promise<void> {
  // What fails now is still there for the next check.
  await showMissedPushes().catch(() => {});
  BackgroundFetch.finish(taskId);
}

/** Call once as the bundle loads. Android runs this task when the app is closed, and after a reboot. */
export function registerHeadlessCheck(): void {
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
