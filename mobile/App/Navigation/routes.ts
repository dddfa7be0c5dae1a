import { createNavigationContainerRef, type LinkingOptions, type PathConfig } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { Platform } from 'react-native';

import type { Scale } from '@beehive/core/api/scale';

export type ScaleTabRoutes = Record<
  'Now' | 'Week' | 'Chart' | 'Weather' | 'Location' | 'Settings',
  undefined
>;

export type Routes = {
  SignIn: undefined;
  ScaleList: undefined;
  AddScale: undefined;
  RedeemCode: undefined;
  Scale: { scaleId: string; screen?: keyof ScaleTabRoutes };
  Bluetooth: { scaleId: string };
  Sharing: { scaleId: string };
  Firmware: { scaleId: string };
  Alerts: { scaleId?: string } | undefined;
  Notifications: undefined;
  Profile: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** What a screen or row about one scale is given, once the route's id is looked up. */
export interface ScaleProps {
  scale: Scale;
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}

/** For navigating from outside a screen, as a tapped notification does. */
export const navigationRef = createNavigationContainerRef<Routes>();

/** The portal's addresses. */
export const linking: LinkingOptions<Routes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    path: 'app',
    initialRouteName: 'ScaleList',
    screens: {
      SignIn: 'sign-in',
      ScaleList: 'scales',
      AddScale: 'add-scale',
      RedeemCode: 'redeem-code',
      Scale: {
        path: 'scales/:scaleId',
        screens: {
          Now: 'now',
          Week: 'week',
          Chart: 'chart',
          Weather: 'weather',
          Location: 'location',
          Settings: 'settings',
        },
      } as PathConfig<Routes['Scale']>,
      Bluetooth: 'scales/:scaleId/bluetooth',
      Sharing: 'scales/:scaleId/sharing',
      Firmware: 'scales/:scaleId/firmware',
      Alerts: 'alerts',
      Notifications: 'notifications',
      Profile: 'profile',
    },
  },
};
