import type { ReactElement, ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { Text } from 'App/Components/Text';
import { space } from 'App/Theme';

const Group = styled.View`
  gap: ${space.m}px;
  padding-bottom: ${space.m}px;
`;

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Group>
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </Group>
  );
}
