import { AppState, Linking, Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
} from 'react-native-notify-kit';

import { isUrgent } from '@beehive/core/api/prefs';
import { i18n } from 'App/Locales';
import { lightTheme } from 'App/Theme';

import { type SystemNotifier, useTapped } from './SystemNotifier';
import type { Notice } from './digest';

/** Android lets the user set the sound of each channel. */
const CHANNELS = {
  urgent: AndroidImportance.HIGH,
  status: AndroidImportance.DEFAULT,
  reports: AndroidImportance.LOW,
};

type ChannelId = keyof typeof CHANNELS;

function channelOf({ type }: Notice): ChannelId {
  // A test shows how the alerts that matter will sound.
  if (isUrgent(type) || type === 'test') return 'urgent';
  return ['evening_report', 'news', 'several'].includes(type) ? 'reports' : 'status';
}

/** Creating a channel again only renames it, which follows a change of language. */
function createChannels(): Promise<void> {
  return notifee.createChannels(
    (Object.keys(CHANNELS) as ChannelId[]).map((id) => ({
      id,
      name: i18n.t(`push.channels.${id}`),
      importance: CHANNELS[id],
      sound: 'default',
    })),
  );
}

/** Android reads a notification's text as HTML. */
function asPlain(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`).replace(/\n/g, '<br>');
}

function toNotification(notice: Notice): Notification {
  const channelId = channelOf(notice);
  const body = asPlain(notice.body);
  return {
    id: notice.id,
    title: asPlain(notice.title),
    body,
    data: { notice: JSON.stringify(notice) },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: lightTheme.colors.hive,
      showTimestamp: true,
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: body },
    },
    ios: {
      ...(channelId !== 'reports' && { sound: 'default' }),
      threadId: notice.scaleId ?? notice.type,
      // In front, the app's own banner shows it.
      foregroundPresentationOptions: { banner: AppState.currentState !== 'active', list: true, sound: true },
    },
  };
}

export const notifier: SystemNotifier = {
  async permission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'unasked';
    const isBlocked =
      authorizationStatus === AuthorizationStatus.DENIED || (await notifee.isChannelBlocked('urgent'));
    return isBlocked ? 'blocked' : 'allowed';
  },
  async ask() {
    await createChannels();
    await notifee.requestPermission();
  },
  openSettings: () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
  async show(notices) {
    await createChannels().catch(() => {});
    await Promise.allSettled(
      notices.map(async (notice) => notifee.displayNotification(toNotification(notice))),
    );
  },
  clear: () => notifee.cancelAllNotifications(),
};

let lastTappedId: string | undefined;

/** The tap that starts the app can be reported twice: as an event, and as the initial notification. */
function noteTap(notification: Notification | undefined): void {
  const notice = notification?.data?.notice;
  if (typeof notice !== 'string' || notification?.id === lastTappedId) return;
  lastTappedId = notification?.id;
  useTapped.setState({ notice: JSON.parse(notice) as Notice });
}

/** Call once as the bundle loads, since a tap can come before any screen. */
export function listenForTaps(): void {
  const onEvent = async ({ type, detail }: Event): Promise<void> => {
    if (type === EventType.PRESS) noteTap(detail.notification);
  };
  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent(onEvent);
  // Android loads the bundle for a background check too, and knows what opened the app only once it is in front.
  const askWhatOpenedUs = (): void =>
    void notifee.getInitialNotification().then((opened) => noteTap(opened?.notification));
  if (AppState.currentState === 'active') return askWhatOpenedUs();
  const waking = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    waking.remove();
    askWhatOpenedUs();
  });
}
