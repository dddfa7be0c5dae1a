import type { ReactElement, ReactNode } from 'react';
import { css, styled } from 'styled-components/native';

import { type ColorName, sizes, space } from 'App/Theme';

import { Inline, Stack } from './Layout';
import { Text } from './Text';

export const panelFrame = css<{ $danger?: boolean }>`
  gap: ${space.xs}px;
  padding: ${space.s + space.xs}px;
  border-width: 1px;
  border-radius: ${sizes.radius}px;
  border-color: ${({ theme, $danger }) => theme.colors[$danger ? 'danger' : 'brand']};
  background-color: ${({ theme, $danger }) => theme.colors[$danger ? 'dangerPanel' : 'panel']};
`;

const Frame = styled.View<{ $danger?: boolean }>`
  ${panelFrame}
`;

/** The grey label over a panel or a group of rows. */
export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text tone="muted" role="heading" aria-level={2}>
      {children}
    </Text>
  );
}

interface PanelProps {
  label?: string;
  /** The look of an open alert. */
  danger?: boolean;
  children: ReactNode;
}

export function Panel({ label, danger, children }: PanelProps): ReactElement {
  return (
    <Stack $gap="xs">
      {label ? <SectionLabel>{label}</SectionLabel> : null}
      <Frame $danger={danger}>{children}</Frame>
    </Stack>
  );
}

interface ValueRowProps {
  name: string;
  value: string;
  tone?: ColorName;
}

export function ValueRow({ name, value, tone }: ValueRowProps): ReactElement {
  return (
    <Inline $spread $wrap $gap="m" accessible testID={`value:${name}`}>
      <Text tone="muted">{name}</Text>
      <Text tone={tone} align="right" style={{ flexGrow: 1 }}>
        {value}
      </Text>
    </Inline>
  );
}
