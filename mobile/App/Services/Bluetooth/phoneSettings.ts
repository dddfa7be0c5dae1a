import { Linking, Platform } from 'react-native';

import type { Failure } from '@beehive/core/bluetooth/failure';

const ANDROID_PAGES: Partial<Record<Failure, string>> = {
  radio_off: 'android.settings.BLUETOOTH_SETTINGS',
  location_off: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

/** Opens the page of the phone's settings where the obstacle is removed. Null if an app can link to none. */
export function settingsLinkFor(failure: Failure): (() => Promise<void>) | null {
  if (failure === 'permission_denied' || failure === 'location_denied') return () => Linking.openSettings();
  const page = Platform.OS === 'android' && ANDROID_PAGES[failure];
  return page ? () => Linking.sendIntent(page) : null;
}
