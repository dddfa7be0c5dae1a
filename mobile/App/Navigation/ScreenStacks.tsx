import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StatusBar } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { useTheme } from 'styled-components/native';

import { useAccountLanguage } from 'App/Queries/account';
import { useLiveScales } from 'App/Queries/liveScales';
import { AddScaleScreen } from 'App/Screens/AddScale/AddScaleScreen';
import { AlertsScreen } from 'App/Screens/Alerts/AlertsScreen';
import { PushListener } from 'App/Screens/Alerts/PushListener';
import { BluetoothScreen } from 'App/Screens/Bluetooth/BluetoothScreen';
import { UploadWorker } from 'App/Screens/Bluetooth/UploadWorker';
import { ScaleFirmwareScreen } from 'App/Screens/Firmware/ScaleFirmwareScreen';
import { NotificationsScreen } from 'App/Screens/Notifications/NotificationsScreen';
import { ProfileScreen } from 'App/Screens/Profile/ProfileScreen';
import { RedeemCodeScreen } from 'App/Screens/RedeemCode/RedeemCodeScreen';
import { ScaleListScreen } from 'App/Screens/ScaleList/ScaleListScreen';
import { SharingScreen } from 'App/Screens/Sharing/SharingScreen';
import { SignInScreen } from 'App/Screens/SignIn/SignInScreen';
import { useSession } from 'App/Services/session';

import { ScaleTabs } from './ScaleTabs';
import { TopBar } from './TopBar';
import { linking, navigationRef, type Routes } from './routes';
import { withScale } from './withScale';

// Phones have this on already. In a browser it takes the tabs that are not shown out of the keyboard's way.
if (Platform.OS === 'web') enableScreens();

const Stack = createNativeStackNavigator<Routes>();
const ScaleRoute = withScale(ScaleTabs);
const BluetoothRoute = withScale(BluetoothScreen);
const SharingRoute = withScale(SharingScreen);
const FirmwareRoute = withScale(ScaleFirmwareScreen);

function WhileSignedIn(): ReactElement {
  useLiveScales();
  useAccountLanguage();

  return (
    <>
      <UploadWorker />
      <PushListener />
    </>
  );
}

export function ScreenStacks(): ReactElement {
  const { t } = useTranslation();
  const { dark, colors } = useTheme();
  const isSignedIn = useSession(({ session }) => session !== null);
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.page } }),
    [dark, colors],
  );

  return (
    <NavigationContainer ref={navigationRef} linking={linking} theme={theme}>
      <StatusBar barStyle="dark-content" />
      <Stack.Navigator
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        screenOptions={{ header: (props) => <TopBar {...props} /> }}
      >
        {isSignedIn ? (
          <>
            <Stack.Screen
              name="ScaleList"
              component={ScaleListScreen}
              options={{ title: t('titles.scaleList') }}
            />
            <Stack.Screen
              name="AddScale"
              component={AddScaleScreen}
              options={{ title: t('titles.addScale') }}
            />
            <Stack.Screen
              name="RedeemCode"
              component={RedeemCodeScreen}
              options={{ title: t('titles.redeemCode') }}
            />
            <Stack.Screen name="Scale" component={ScaleRoute} options={{ title: t('appName') }} />
            <Stack.Screen
              name="Bluetooth"
              component={BluetoothRoute}
              options={{ title: t('titles.bluetooth') }}
            />
            <Stack.Screen name="Sharing" component={SharingRoute} options={{ title: t('titles.sharing') }} />
            <Stack.Screen
              name="Firmware"
              component={FirmwareRoute}
              options={{ title: t('titles.firmware') }}
            />
            <Stack.Screen name="Alerts" component={AlertsScreen} options={{ title: t('titles.alerts') }} />
            <Stack.Screen
              name="Notifications"
              component={NotificationsScreen}
              options={{ title: t('titles.notifications') }}
            />
            <Stack.Screen name="Profile" component={ProfileScreen} options={{ title: t('titles.profile') }} />
          </>
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: t('appName') }} />
        )}
      </Stack.Navigator>
      {isSignedIn && <WhileSignedIn />}
    </NavigationContainer>
  );
}
