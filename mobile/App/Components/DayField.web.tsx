import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';

import { fonts, fontSizes, sizes, space } from 'App/Theme';

import type { DayFieldProps } from './DayField';
import { Stack } from './Layout';
import { Text } from './Text';

export function DayField({ label, onChange, ...input }: DayFieldProps): ReactElement {
  const { dark, colors } = useTheme();

  return (
    <Stack $gap="xs">
      <Text aria-hidden>{label}</Text>
      <input
        {...input}
        type="date"
        aria-label={label}
        onChange={(event) => onChange(event.target.value)}
        style={{
          boxSizing: 'border-box',
          height: sizes.control,
          padding: `0 ${space.s + space.xs}px`,
          border: `1px solid ${colors.muted}`,
          borderRadius: sizes.radius,
          background: colors.page,
          color: colors.text,
          colorScheme: dark ? 'dark' : 'light',
          font: `${fontSizes.body}px ${fonts.regular}`,
        }}
      />
    </Stack>
  );
}
