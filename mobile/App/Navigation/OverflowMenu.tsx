import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Menu, MenuOptions, MenuTrigger } from 'react-native-popup-menu';
import { styled, useTheme } from 'styled-components/native';

import { Icon } from 'App/Components/Icon';
import { IconButton } from 'App/Components/IconButton';
import { Text } from 'App/Components/Text';
import { Touchable } from 'App/Components/Touchable';
import { sizes, space } from 'App/Theme';

const ITEMS = [
  { route: 'Alerts', icon: 'bell-outline', title: 'titles.alerts' },
  { route: 'Notifications', icon: 'bell-cog-outline', title: 'titles.notifications' },
  { route: 'Profile', icon: 'account-outline', title: 'titles.profile' },
] as const;

const Item = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${space.m}px;
  min-height: ${sizes.control}px;
  padding: 0 ${space.m}px;
`;

export function OverflowMenu(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const menu = useRef<Menu>(null);

  const open = (route: (typeof ITEMS)[number]['route']): void => {
    void menu.current?.close();
    navigation.navigate(route, undefined, { pop: true });
  };

  const sheet = {
    width: 250,
    borderWidth: 1,
    borderRadius: sizes.radius,
    borderColor: colors.line,
    backgroundColor: colors.page,
  };

  // The library's own trigger and options have no roles, so it only places the menu, under our button.
  return (
    <Menu ref={menu}>
      <IconButton
        icon="dots-vertical"
        label={t('common.menu')}
        tone="onBrand"
        onPress={() => void menu.current?.open()}
      />
      <MenuTrigger disabled />
      <MenuOptions customStyles={{ optionsContainer: sheet }}>
        {ITEMS.map(({ route, icon, title }) => (
          <Item key={route} onPress={() => open(route)}>
            <Icon name={icon} />
            <Text>{t(title)}</Text>
          </Item>
        ))}
      </MenuOptions>
    </Menu>
  );
}
