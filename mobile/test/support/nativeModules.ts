// Fakes of the native halves only, so each library's own JavaScript runs. A test reaches them, or replaces
// them, through `NativeModules`.
import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createNetworking } from './networking';

const emitter = () => ({ addListener: jest.fn(), removeListeners: jest.fn() });
const resolving = (value?: unknown) => jest.fn(async () => value);
const picker = () => ({ open: resolving({ action: 'dismissedAction' }), dismiss: resolving() });

function keychain() {
  const entries = new Map();
  return {
    getConstants: () => ({}),
    setGenericPasswordForOptions: async ({ service }, username, password) => {
      entries.set(service, { service, username, password });
      return { service };
    },
    getGenericPasswordForOptions: async ({ service }) => entries.get(service) ?? false,
    hasGenericPasswordForOptions: async (options) => entries.has(options?.service),
    resetGenericPasswordForOptions: async (options) => entries.delete(options?.service),
  };
}

function files() {
  const contents = new Map();
  const subscribe = (event: string) => (listener) => DeviceEventEmitter.addListener(event, listener);
  return {
    onFetchProgress: subscribe('fetchProgress'),
    onFetchError: subscribe('fetchError'),
    onFetchComplete: subscribe('fetchComplete'),
    fetch: jest.fn((requestId) =>
      DeviceEventEmitter.emit('fetchComplete', { requestId, status: 200, headers: {} }),
    ),
    getConstants: () => ({ CacheDir: '/cache', DocumentDir: '/documents' }),
    writeFile: jest.fn(async (path, text) => void contents.set(path, text)),
    readFile: async (path) => contents.get(path),
    exists: async (path) => contents.has(path),
    unlink: async (path) => void contents.delete(path),
    mkdir: async (path) => path,
  };
}

const ANDROID_14 = 34;
const AUTHORIZED = 1;
const { reactNativeVersion } = NativeModules.PlatformConstants.getConstants();

Object.assign(NativeModules, {
  PlatformConstants: { getConstants: () => ({ reactNativeVersion, Version: ANDROID_14, osVersion: '18.0' }) },
  Networking: createNetworking((event, payload) => DeviceEventEmitter.emit(event, payload)),
  PermissionsAndroid: {
    checkPermission: resolving(true),
    requestPermission: resolving('granted'),
    requestMultiplePermissions: jest.fn(async (names) =>
      Object.fromEntries(names.map((n) => [n, 'granted'])),
    ),
    shouldShowRequestPermissionRationale: resolving(false),
  },
  SettingsManager: {
    getConstants: () => ({ settings: { AppleLocale: 'en_US', AppleLanguages: ['en-US'] } }),
  },
  RNKeychainManager: keychain(),
  FileAccess: files(),
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async (url) => url.startsWith('data:'),
    open: resolving({ success: true, message: '' }),
  },
  RNViewShot: { captureRef: resolving('file:///cache/capture.png'), releaseCapture: jest.fn() },
  RNBackgroundFetch: {
    ...emitter(),
    configure: resolving(2),
    start: resolving(2),
    stop: resolving(true),
    finish: jest.fn(),
  },
  NotifeeApiModule: {
    ...emitter(),
    getConstants: () => ({ ANDROID_API_LEVEL: ANDROID_14 }),
    getNotificationSettings: resolving({ authorizationStatus: AUTHORIZED }),
    requestPermission: resolving({ authorizationStatus: AUTHORIZED }),
    isChannelBlocked: resolving(false),
    createChannels: resolving(),
    displayNotification: resolving(),
    cancelAllNotifications: resolving(),
    getInitialNotification: resolving(null),
  },
  RNMapsAirModule: {},
  RNCDatePicker: picker(),
  RNCTimePicker: picker(),
  RNCMaterialDatePicker: picker(),
  RNCMaterialTimePicker: picker(),
});
NativeModules.StatusBarManager.getConstants = () => ({ HEIGHT: 42, DEFAULT_BACKGROUND_COLOR: 0 });
