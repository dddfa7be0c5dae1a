import type { ReactElement, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { type ColorName, color, fonts, fontSizes, sizes, space } from 'App/Theme';

import { Stack } from './Layout';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  /** Takes the hint's place. */
  error?: string;
  ref?: Ref<TextInput>;
}

const Input = styled.TextInput<{ $border: ColorName; $fill: ColorName }>`
  min-height: ${sizes.control}px;
  padding: 0 ${space.s + space.xs}px;
  border-width: 1px;
  border-radius: ${sizes.radius}px;
  border-color: ${({ theme, $border }) => theme.colors[$border]};
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
  color: ${color('text')};
  font-family: ${fonts.regular};
  font-size: ${fontSizes.body}px;
`;

export function TextField({ label, hint, error, ...input }: TextFieldProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Stack $gap="xs">
      <Text aria-hidden>{label}</Text>
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.muted}
        $border={error ? 'danger' : 'muted'}
        $fill={input.readOnly ? 'shade' : 'page'}
        {...input}
      />
      {error ? (
        <Text key="error" variant="small" tone="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
