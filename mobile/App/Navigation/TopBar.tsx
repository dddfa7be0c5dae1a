import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { IconButton } from 'App/Components/IconButton';
import { columnStyle, Fill } from 'App/Components/Layout';
import { Text } from 'App/Components/Text';
import { color, sizes, space } from 'App/Theme';

import { OverflowMenu } from './OverflowMenu';

const Amber = styled.View`
  background-color: ${color('brand')};
`;

const Bar = styled.View`
  flex-direction: row;
  align-items: center;
  min-height: ${sizes.header}px;
  padding: 0 ${space.xs}px;
`;

const Side = styled.View`
  width: ${sizes.touch}px;
`;

export function TopBar({ navigation, route, options, back }: NativeStackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();

  return (
    <Amber role="banner" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <Bar style={columnStyle}>
        <Side>
          {back && (
            <IconButton
              icon="chevron-left"
              label={t('common.back')}
              tone="onBrand"
              onPress={() => navigation.pop()}
            />
          )}
          {route.name === 'ScaleList' && (
            <IconButton
              icon="bell-outline"
              label={t('titles.alerts')}
              tone="onBrand"
              onPress={() => navigation.navigate('Alerts')}
            />
          )}
        </Side>
        <Fill>
          <Text variant="heading" tone="onBrand" align="center" role="heading" numberOfLines={1}>
            {options.title}
          </Text>
        </Fill>
        <Side>{route.name !== 'SignIn' && <OverflowMenu />}</Side>
      </Bar>
    </Amber>
  );
}
