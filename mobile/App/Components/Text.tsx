import type { ReactElement } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { styled } from 'styled-components/native';

import { type ColorName, fonts, fontSizes } from 'App/Theme';

export type TextVariant = keyof typeof fontSizes;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: ColorName;
  /** Headings and figures are bold unless told otherwise. */
  bold?: boolean;
  align?: 'left' | 'center' | 'right';
}

// Without the minimum width, a browser lets a long word push its neighbours off the screen.
const Face = styled.Text<{ $size: number; $tone: ColorName; $bold: boolean; $align: string }>`
  flex-shrink: 1;
  min-width: 0px;
  font-family: ${({ $bold }) => ($bold ? fonts.bold : fonts.regular)};
  font-size: ${({ $size }) => $size}px;
  line-height: ${({ $size }) => Math.round($size * ($size > fontSizes.heading ? 1.2 : 1.35))}px;
  color: ${({ theme, $tone }) => theme.colors[$tone]};
  text-align: ${({ $align }) => $align};
`;

export function Text({
  variant = 'body',
  tone = 'text',
  bold,
  align = 'left',
  ...rest
}: TextProps): ReactElement {
  const size = fontSizes[variant];
  const isLarge = size >= fontSizes.heading;

  return (
    <Face
      $size={size}
      $tone={tone}
      $bold={bold ?? isLarge}
      $align={align}
      maxFontSizeMultiplier={isLarge ? 1.4 : 2}
      {...rest}
    />
  );
}
