import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { Icon, type IconName } from 'App/Components/Icon';
import { Text } from 'App/Components/Text';
import { type ColorName, space } from 'App/Theme';

const Line = styled.View`
  flex-direction: row;
  gap: ${space.s}px;
  padding: ${space.xs}px 0;
`;

interface NoteProps {
  icon: IconName;
  tone?: ColorName;
  children: string;
}

/** A sentence about the session that screen readers announce. */
export function Note({ icon, tone = 'text', children }: NoteProps): ReactElement {
  return (
    <Line accessible role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite">
      <Icon name={icon} size={22} tone={tone} />
      <Text tone={tone}>{children}</Text>
    </Line>
  );
}

export function Problem({ children }: { children: string }): ReactElement {
  return (
    <Note icon="alert-circle-outline" tone="danger">
      {children}
    </Note>
  );
}
