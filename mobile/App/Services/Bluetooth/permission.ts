import { PermissionsAndroid, Platform } from 'react-native';

import { BluetoothError } from '@beehive/core/bluetooth/failure';

const ANDROID_12 = 31;

/** iOS asks by itself when Bluetooth is first used, and reports a refusal as the radio's state. */
export async function requirePermission(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const goesByLocation = Platform.Version < ANDROID_12;
  const needed = goesByLocation ? [ACCESS_FINE_LOCATION] : [BLUETOOTH_SCAN, BLUETOOTH_CONNECT];
  const answers = await PermissionsAndroid.requestMultiple(needed);
  if (needed.some((name) => answers[name] !== PermissionsAndroid.RESULTS.GRANTED)) {
    throw new BluetoothError(goesByLocation ? 'location_denied' : 'permission_denied');
  }
}
