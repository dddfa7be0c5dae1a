import type { ReactElement, ReactNode, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { css, styled } from 'styled-components/native';

import { color, fonts, fontSizes, sizes, space } from 'App/Theme';

import { Stack } from './Layout';
import { Text } from './Text';

export interface FieldTexts {
  label: string;
  hint?: string;
  /** Takes the hint's place. */
  error?: string;
}

export interface TextFieldProps extends FieldTexts, TextInputProps {
  ref?: Ref<TextInput>;
}

export const fieldBox = css<{ $invalid: boolean; $disabled?: boolean }>`
  min-height: ${sizes.control}px;
  padding: 0 ${space.s + space.xs}px;
  border-width: 1px;
  border-radius: ${sizes.radius}px;
  border-color: ${({ theme, $invalid }) => theme.colors[$invalid ? 'danger' : 'muted']};
  background-color: ${({ theme, $disabled }) => theme.colors[$disabled ? 'shade' : 'page']};
`;

const Input = styled.TextInput<{ $invalid: boolean; $disabled?: boolean }>`
  ${fieldBox}
  color: ${color('text')};
  font-family: ${fonts.regular};
  font-size: ${fontSizes.body}px;
`;

/** A label over a control, and a hint or an error under it. The control tells screen readers its own name. */
export function Labelled({
  label,
  hint,
  error,
  children,
}: FieldTexts & { children: ReactNode }): ReactElement {
  return (
    <Stack $gap="xs">
      <Text aria-hidden>{label}</Text>
      {children}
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

export function TextField({ label, hint, error, ...input }: TextFieldProps): ReactElement {
  return (
    <Labelled label={label} hint={hint} error={error}>
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        $invalid={Boolean(error)}
        $disabled={input.readOnly}
        {...input}
      />
    </Labelled>
  );
}
