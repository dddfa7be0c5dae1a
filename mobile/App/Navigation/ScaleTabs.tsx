import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useLayoutEffect } from 'react';

import { saveWeek } from 'App/Queries/weeks';
import { ChartScreen } from 'App/Screens/Chart/ChartScreen';
import { LocationScreen } from 'App/Screens/Location/LocationScreen';
import { NowScreen } from 'App/Screens/Now/NowScreen';
import { ScaleSettingsScreen } from 'App/Screens/ScaleSettings/ScaleSettingsScreen';
import { WeatherScreen } from 'App/Screens/Weather/WeatherScreen';
import { WeekScreen } from 'App/Screens/Week/WeekScreen';

import { TabBar } from './TabBar';
import type { ScaleProps, ScaleTabRoutes } from './routes';

const Tabs = createBottomTabNavigator<ScaleTabRoutes>();

export function ScaleTabs({ scale }: ScaleProps): ReactElement {
  const navigation = useNavigation();

  useLayoutEffect(() => navigation.setOptions({ title: scale.name }), [navigation, scale.name]);
  useEffect(() => void saveWeek(scale), [scale]);

  return (
    <Tabs.Navigator
      backBehavior="none"
      detachInactiveScreens
      screenOptions={{ headerShown: false, title: scale.name }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Now">{() => <NowScreen scale={scale} />}</Tabs.Screen>
      <Tabs.Screen name="Week">{() => <WeekScreen scale={scale} />}</Tabs.Screen>
      <Tabs.Screen name="Chart">{() => <ChartScreen scale={scale} />}</Tabs.Screen>
      <Tabs.Screen name="Weather">{() => <WeatherScreen scale={scale} />}</Tabs.Screen>
      <Tabs.Screen name="Location">{() => <LocationScreen scale={scale} />}</Tabs.Screen>
      {scale.role === 'owner' && (
        <Tabs.Screen name="Settings">{() => <ScaleSettingsScreen scale={scale} />}</Tabs.Screen>
      )}
    </Tabs.Navigator>
  );
}
