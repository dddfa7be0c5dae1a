import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { styled } from 'styled-components/native';

import { sizes } from 'App/Theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

const Target = styled(Touchable)`
  justify-content: center;
  min-height: ${sizes.touch}px;
`;

const Underlined = styled(Text)`
  text-decoration-line: underline;
`;

/** Names the source of a map or a forecast, and opens its page. */
export function CreditLink({ label, url }: { label: string; url: string }): ReactElement {
  return (
    <Target role="link" onPress={() => void Linking.openURL(url)}>
      <Underlined variant="caption" tone="muted">
        {label}
      </Underlined>
    </Target>
  );
}
