import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { type ColorName, sizes, space } from 'App/Theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Look = Record<'fill' | 'border' | 'ink', ColorName>;

const LOOKS = {
  primary: { fill: 'brand', border: 'brand', ink: 'onBrand' },
  secondary: { fill: 'page', border: 'brand', ink: 'text' },
  danger: { fill: 'page', border: 'danger', ink: 'danger' },
  plain: { fill: 'page', border: 'page', ink: 'muted' },
} satisfies Record<string, Look>;

const DISABLED: Look = { fill: 'shade', border: 'shade', ink: 'muted' };

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof LOOKS;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and takes no second press. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const Frame = styled(Touchable)<{ $fill: ColorName; $border: ColorName }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${space.s}px;
  min-height: ${sizes.control}px;
  padding: ${space.xs}px ${space.s}px;
  border-width: 1px;
  border-radius: ${sizes.radius}px;
  border-color: ${({ theme, $border }) => theme.colors[$border]};
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
`;

export function ActionButton({
  label,
  onPress,
  kind = 'primary',
  icon,
  disabled,
  busy,
  style,
}: ActionButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, border, ink } = disabled ? DISABLED : LOOKS[kind];

  return (
    <Frame
      $fill={fill}
      $border={border}
      disabled={disabled || busy}
      aria-busy={busy}
      style={style}
      onPress={() => onPress()}
    >
      {busy && <ActivityIndicator color={colors[ink]} aria-hidden />}
      {icon && !busy && <Icon name={icon} size={22} tone={ink} />}
      <Text tone={ink} align="center">
        {label}
      </Text>
    </Frame>
  );
}
