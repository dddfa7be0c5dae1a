import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';

import type { ColorName } from 'App/Theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  /** Write names out in full: the portal ships only the icons whose names it finds in the source. */
  name: IconName;
  size?: number;
  tone?: ColorName;
}

/** Hidden from screen readers, so the text or the control around it carries the meaning. */
export function Icon({ name, size = 26, tone = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <MaterialDesignIcons name={name} size={size} color={colors[tone]} aria-hidden />;
}
