// The entry file with no screen loaded, as when the system starts the app for a background check.
import { AppRegistry, NativeModules, Platform } from 'react-native';

import { endSession, startSession } from 'App/Services/session';

jest.mock('App/App', () => ({}));

beforeAll(() => {
  jest.spyOn(AppRegistry, 'registerHeadlessTask');
  require('../../index');
});

test('the background check has its handler', () => {
  if (Platform.OS === 'ios') expect(NativeModules.RNBackgroundFetch.configure).toHaveBeenCalled();
  else expect(AppRegistry.registerHeadlessTask).toHaveBeenCalledWith('BackgroundFetch', expect.any(Function));
});

test('signing out deletes the export of an earlier launch', async () => {
  await NativeModules.FileAccess.writeFile('/cache/downloads', '');
  await startSession({ userId: '7f1d6a3e-0c1b-4f5a-9a52-6b7c8d9e0f10', token: 'secret' });
  await endSession('requested');
  expect(await NativeModules.FileAccess.exists('/cache/downloads')).toBe(false);
});
