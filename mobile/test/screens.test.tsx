// The whole app on the real server, with the native files that a phone would load.
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking, NativeModules, Platform } from 'react-native';
import MapView from 'react-native-maps';
import { AuthorizationStatus } from 'react-native-notify-kit';
import * as camera from 'react-native-vision-camera';

import { App } from 'App/App';
import build from 'App/Config/build.json';
import { i18n } from 'App/Locales';
import { navigationRef } from 'App/Navigation/routes';
import { queryClient } from 'App/Queries/client';
import { localChannel } from 'App/Services/Push/localChannel';
import { listenForTaps } from 'App/Services/Push/notifier';
import { http } from 'App/Services/http';
import { endSession } from 'App/Services/session';

import { startDemoServer } from './support/demoServer';
import { moveAppTo, tapNotification } from './support/system';

configure({ asyncUtilTimeout: 30_000 });

const IMEI = '490154203237518';
const isAndroid = Platform.OS === 'android';
let demo: Awaited<ReturnType<typeof startDemoServer>>;
let scaleId: string;
const faults: string[] = [];

const see = async (text: string | RegExp) => (await screen.findAllByText(text)).at(-1);
const press = async (text: string) => fireEvent.press(await see(text));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

async function open(name: string, params?: object) {
  render(<App />);
  await see('Linden meadow');
  await act(async () => (navigationRef as any).navigate(name, { scaleId, ...params }));
}

/** A chart is drawn once it knows its width, which only a real screen can tell it. */
async function layOut(label: RegExp) {
  fireEvent(await screen.findByLabelText(label), 'layout', { nativeEvent: { layout: { width: 358 } } });
}

beforeAll(async () => {
  moveAppTo('active');
  jest.spyOn(console, 'error').mockImplementation((...words) => {
    // Replies from a real server arrive whenever they do, outside any act().
    if (!String(words[0]).includes('not wrapped in act')) faults.push(words.join(' '));
  });
  demo = await startDemoServer();
  render(<App />);
  await type('E-mail address', 'beekeeper@example.org');
  await type('Server address', demo.url);
  await press('Send code');
  await type('Code', '000000');
  await press('Sign in');
  await see('Linden meadow');
  scaleId = (await http.get('/scales')).data.find(({ name }) => name === 'Linden meadow').id;
  screen.unmount();
});

afterEach(() => expect(faults.splice(0)).toEqual([]));

afterAll(async () => {
  await endSession('requested');
  await demo.stop();
});

test.each([
  ['ScaleList', undefined, /^Silent for/],
  ['RedeemCode', undefined, '8 letters and digits'],
  ['Alerts', undefined, 'Evening report'],
  ['Profile', undefined, 'beekeeper@example.org'],
  ['Bluetooth', undefined, 'Looking for the scale…'],
  ['Sharing', undefined, 'No active codes'],
  ['Firmware', undefined, /^Update to /],
  ['Scale', 'Now', '24.0\u00a0kg'],
  ['Scale', 'Weather', 'This forecast is made up for the demo'],
  ['Scale', 'Location', 'Inside the alarm radius'],
  ['Scale', 'Settings', 'Use current weight as tare'],
])('%s %s', async (name, tab, text) => {
  await open(name, { screen: tab });
  expect(await see(text)).toBeTruthy();
});

test('Week draws seven bars, and its export reaches the share sheet', async () => {
  await open('Scale', { screen: 'Week' });
  await layOut(/^Daily yield: /);
  expect(screen.getAllByTestId(/^bar:/)).toHaveLength(7);

  await press('Export CSV');
  await waitFor(() =>
    expect(JSON.stringify(NativeModules.RNShare.open.mock.lastCall)).toMatch(
      /"file:[^"]*Linden-meadow-[\d-]+\.csv"/,
    ),
  );
  expect(NativeModules.FileAccess.fetch.mock.lastCall[1]).toBe(`${demo.url}/scales/${scaleId}/export.csv`);
});

test("Chart draws its line, and opens the phone's date picker", async () => {
  await open('Scale', { screen: 'Chart' });
  await layOut(/^Chart of Weight/);
  expect(screen.getByTestId('chart-line')).toBeTruthy();

  await press('Choose dates');
  if (isAndroid) {
    await press('First day');
    await waitFor(() => expect(NativeModules.RNCDatePicker.open).toHaveBeenCalled());
  } else {
    expect(await screen.findAllByLabelText('First day')).not.toEqual([]);
  }
});

test('Share image hands the captured card to the share sheet, with one extension', async () => {
  NativeModules.RNViewShot.captureRef.mockResolvedValue('data:image/png;base64,AAAA');
  jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 7);
  await open('Scale', { screen: 'Now' });
  await press('Share image');
  const filename = expect.stringMatching(
    isAndroid ? /^Linden-meadow-[\d-]+$/ : /^Linden-meadow-[\d-]+\.png$/,
  );
  await waitFor(() =>
    expect(NativeModules.RNShare.open).toHaveBeenLastCalledWith(
      expect.objectContaining({ type: 'image/png', filename }),
    ),
  );
});

test.each([
  ['', !isAndroid],
  ['a-google-key', true],
])('with a Mapbox token and the Google key %j, the map view is mounted: %s', async (key, isMounted) => {
  build.googleMapsApiKey = key;
  queryClient.setQueryData(['map'], { mapboxToken: 'pk.test' });
  await open('Scale', { screen: 'Location' });
  await see('Home position');
  expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(isMounted ? 1 : 0);
  expect(screen.queryAllByTestId(/^pin:/)).toHaveLength(isMounted ? 0 : 2);
  expect(screen.queryByText('© Mapbox') !== null).toBe(isMounted);
});

describe('the QR scanner', () => {
  function show(text: string) {
    const { onBarcodeScanned, onObjectsScanned } = isAndroid
      ? require('react-native-vision-camera-barcode-scanner').useBarcodeScannerOutput.mock.lastCall[0]
      : (jest.mocked(camera.useObjectOutput).mock.lastCall[0] as any);
    act(() => (isAndroid ? onBarcodeScanned([{ rawValue: text }]) : onObjectsScanned([{ value: text }])));
  }

  test("says when a code is no IMEI, and fills the field from a modem's label", async () => {
    await open('AddScale');
    await press('Scan QR code');
    await see(/^Point the camera/);
    show('https://example.org');
    await see(/^This code holds no IMEI/);
    show(`P/N:S2-1;SN:MP0618;IMEI:${IMEI};SW:1.0`);
    expect(screen.getByLabelText('IMEI').props.value).toBe(IMEI);
  });

  test('switches the camera off behind another app or screen', async () => {
    const isActive = () => screen.UNSAFE_getByType('Camera' as any).props.isActive;
    await open('AddScale');
    await press('Scan QR code');
    await see(/^Point the camera/);
    act(() => moveAppTo('background'));
    expect(isActive()).toBe(false);
    act(() => moveAppTo('active'));
    expect(isActive()).toBe(true);
    await act(async () => navigationRef.navigate('Profile'));
    expect(isActive()).toBe(false);
  });

  test('falls back to typing when the permission is denied', async () => {
    jest
      .mocked(camera.useCameraPermission)
      .mockReturnValue({ hasPermission: false, requestPermission: async () => false } as any);
    await open('AddScale');
    await press('Scan QR code');
    await press('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(screen.getByLabelText('IMEI')).toBeEnabled();
  });

  test('and when there is no camera', async () => {
    jest.mocked(camera.useCameraDevice).mockReturnValue(undefined);
    await open('AddScale');
    await press('Scan QR code');
    expect(await see(/^No camera is available/)).toBeTruthy();
  });
});

test('Notifications says when the phone blocks them', async () => {
  NativeModules.NotifeeApiModule.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.DENIED,
  });
  await queryClient.invalidateQueries({ refetchType: 'none' });
  await open('Notifications');
  await see('News and tips');
  expect(await see('This phone blocks notifications')).toBeTruthy();
});

test('a notification that was tapped before the app was up opens its scale and tab', async () => {
  listenForTaps();
  const notice = JSON.stringify({ id: 'tapped', type: 'moved', scaleId, title: '', body: '' });
  tapNotification({ id: 'tapped', data: { notice } });
  render(<App />);
  expect(await see('Distance from home')).toBeTruthy();
});

test('an alert shows as a banner after Android closed the screens but kept the process', async () => {
  await open('ScaleList');
  act(() => moveAppTo('background'));
  screen.unmount();
  moveAppTo('active');
  await open('ScaleList');
  // The banner's library leaves its timer running.
  jest.useFakeTimers();
  await act(() => localChannel.emitTestAlert());
  expect(screen.getByTestId('banner')).toHaveTextContent(/Test alert/);
  screen.unmount();
  jest.useRealTimers();
});

test('plurals follow the language without Intl.PluralRules of its own', () => {
  const days = (count: number) => i18n.t('sharing.days', { count, lng: 'ro' });
  expect([1, 7, 30].map(days)).toEqual(['1 zi', '7 zile', '30 de zile']);
});
