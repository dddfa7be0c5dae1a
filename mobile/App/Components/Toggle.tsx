import type { ReactElement } from 'react';
import { Platform, Switch } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Row, type RowProps } from './Row';

interface ToggleProps {
  /** For screen readers. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Toggle({ label, value, onChange, disabled }: ToggleProps): ReactElement {
  const { colors } = useTheme();
  // Android and browsers would otherwise paint the thumb in their own accent colour. Once painted, it doesn't dim.
  const opacity = disabled ? 0.5 : 1;
  const thumb = Platform.select({
    android: { thumbColor: value ? colors.hive : colors.muted, style: { opacity } },
    web: { thumbColor: colors.muted, activeThumbColor: colors.hive, style: { height: 28, opacity } },
  });

  return (
    <Switch
      aria-label={label}
      value={value}
      disabled={disabled}
      onValueChange={onChange}
      trackColor={{ true: colors.brand, false: colors.line }}
      {...thumb}
    />
  );
}

type SwitchRowProps = Pick<RowProps, 'title' | 'subtitle' | 'icon'> & Omit<ToggleProps, 'label'>;

export function SwitchRow({ title, subtitle, icon, ...toggle }: SwitchRowProps): ReactElement {
  return (
    <Row title={title} subtitle={subtitle} icon={icon} trailing={<Toggle label={title} {...toggle} />} />
  );
}
