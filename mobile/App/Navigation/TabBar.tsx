import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { Icon, type IconName } from 'App/Components/Icon';
import { columnStyle } from 'App/Components/Layout';
import { Text } from 'App/Components/Text';
import { Touchable } from 'App/Components/Touchable';
import { color, sizes, space } from 'App/Theme';

import type { ScaleTabRoutes } from './routes';

const ICONS: Record<keyof ScaleTabRoutes, IconName> = {
  Now: 'scale',
  Week: 'chart-bar',
  Chart: 'chart-line',
  Weather: 'weather-partly-cloudy',
  Location: 'map-marker-outline',
  Settings: 'cog-outline',
};

const Ground = styled.View`
  border-top-width: 1px;
  border-top-color: ${color('line')};
  background-color: ${color('page')};
`;

const Tabs = styled.View`
  flex-direction: row;
`;

// Widths follow the labels, so that six tabs fit a small phone in languages with long words.
const Tab = styled(Touchable)<{ $selected: boolean }>`
  flex: 1 1 auto;
  align-items: center;
  justify-content: center;
  min-width: ${sizes.touch}px;
  min-height: ${sizes.header}px;
  padding: ${space.xs}px 1px;
  border-top-width: 2px;
  border-top-color: ${({ theme, $selected }) => theme.colors[$selected ? 'brand' : 'page']};
  background-color: ${({ theme, $selected }) => theme.colors[$selected ? 'panel' : 'page']};
`;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  return (
    <Ground
      role="navigation"
      style={{ paddingBottom: insets.bottom }}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
    >
      <Tabs role="tablist" style={columnStyle}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof ScaleTabRoutes;
          const selected = index === state.index;
          const tone = selected ? 'text' : 'muted';
          return (
            <Tab
              key={route.key}
              role="tab"
              aria-selected={selected}
              $selected={selected}
              onPress={() => navigation.navigate(name)}
            >
              <Icon name={ICONS[name]} size={24} tone={tone} />
              <Text variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {t(`tabs.${name}`)}
              </Text>
            </Tab>
          );
        })}
      </Tabs>
    </Ground>
  );
}
