import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { AppState, Linking, NativeModules, Platform } from 'react-native';
import { ThemeProvider } from 'styled-components/native';

import { imeiFromSerial } from '@beehive/core/imei';
import { SimulatedScale } from '@beehive/simulator/scale';
import { i18n } from 'App/Locales';
import { queryClient } from 'App/Queries/client';
import { BluetoothScreen } from 'App/Screens/Bluetooth/BluetoothScreen';
import { lightTheme } from 'App/Theme';

import { air, placeNearby, resetAir } from '../support/fakeBlePlx';

const Stack = createNativeStackNavigator();
const scale: any = {
  id: 'hive',
  imei: imeiFromSerial(1),
  name: 'Linden meadow',
  role: 'owner',
  tareKg: 20,
  utcOffsetMin: 120,
};
const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

async function open() {
  render(
    <I18nextProvider i18n={i18n}>
      <ThemeProvider theme={lightTheme}>
        <QueryClientProvider client={queryClient}>
          <NavigationContainer>
            <Stack.Navigator>
              <Stack.Screen name="Bluetooth">{() => <BluetoothScreen scale={scale} />}</Stack.Screen>
            </Stack.Navigator>
          </NavigationContainer>
        </QueryClientProvider>
      </ThemeProvider>
    </I18nextProvider>,
  );
  await pass(2000);
}

let device: SimulatedScale;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.UTC(2026, 5, 10, 12, 0, 1) });
  resetAir();
  device = new SimulatedScale({ imei: scale.imei, clock: () => Date.now() });
  placeNearby(device);
});

// The testing library has unmounted the screen by now, which must release the radio.
afterEach(async () => {
  await pass(1000);
  expect(air.connection).toBeNull();
});

test('Measure shows the total, and the net by the tare that the phone has saved', async () => {
  jest.spyOn(device, 'measure').mockReturnValue({ ...device.measure(), grossG: 55_400 });
  await open();
  fireEvent.press(screen.getByText('Measure'));
  await pass(500);
  expect(screen.getByLabelText('Total weight 55.4 kg')).toBeTruthy();
  expect(screen.getByText('35.4 kg')).toBeTruthy();
  expect(screen.queryByText(/Simulated/)).toBeNull();
});

test("a denied permission links to the phone's settings, and coming back from there connects", async () => {
  const comeBack = () =>
    act(async () =>
      jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')),
    );
  jest.mocked(AppState.addEventListener).mockClear();
  if (Platform.OS === 'ios') air.state = 'Unauthorized';
  else NativeModules.PermissionsAndroid.requestMultiplePermissions.mockResolvedValueOnce({});
  await open();
  air.state = 'PoweredOn';

  await comeBack();
  await pass(2000);
  expect(screen.getByText(/^The app is not allowed to use Bluetooth/)).toBeTruthy();

  fireEvent.press(screen.getByText("Open the phone's settings"));
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  await comeBack();
  await pass(2000);
  expect(screen.getByText('Connected')).toBeTruthy();
});
