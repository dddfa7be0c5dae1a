// What the phone's system does to the app.
import { AppState, type AppStateStatus, DeviceEventEmitter } from 'react-native';
import { EventType } from 'react-native-notify-kit';

const listeners = new Set<(state: AppStateStatus) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((_, listener): any => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

export function moveAppTo(state: AppStateStatus) {
  AppState.currentState = state;
  for (const listener of [...listeners]) listener(state);
}

export function tapNotification(notification: object) {
  const event = { type: EventType.PRESS, detail: { notification } };
  DeviceEventEmitter.emit('app.notifee.notification-event', event);
}
