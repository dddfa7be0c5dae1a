import { type SystemNotifier, useTapped } from './SystemNotifier';
import type { Notice } from './digest';

const PERMISSIONS = { granted: 'allowed', default: 'unasked', denied: 'blocked' } as const;

// A phone's browser does not let a page raise notifications itself.
const isSupported = 'Notification' in window && !/Android|iPhone|iPad/.test(navigator.userAgent);
const shown = new Set<Notification>();

async function raise(notice: Notice): Promise<void> {
  // The tag makes one notification of those that several tabs raise.
  const notification = new Notification(notice.title, { body: notice.body, tag: notice.id });
  shown.add(notification);
  notification.onclose = () => shown.delete(notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    useTapped.setState({ notice });
  };
}

export const notifier: SystemNotifier = {
  permission: async () => (isSupported ? PERMISSIONS[Notification.permission] : 'unsupported'),
  ask: async () => void (await Notification.requestPermission()),
  async show(notices) {
    if (isSupported && Notification.permission === 'granted') await Promise.allSettled(notices.map(raise));
  },
  clear: async () => shown.forEach((notification) => notification.close()),
};
