import type { ReactElement } from 'react';

import type { Position } from '@beehive/core/distance';
import { Icon, type IconName } from 'App/Components/Icon';
import { Fill, Inline } from 'App/Components/Layout';
import { Text } from 'App/Components/Text';
import type { ColorName } from 'App/Theme';

interface PositionLineProps {
  icon: IconName;
  tone: ColorName;
  name: string;
  position: Position;
}

/** A pin as text. The figures have a decimal point in every language, so that a maps app takes them when pasted. */
export function PositionLine({ icon, tone, name, position: { lat, lon } }: PositionLineProps): ReactElement {
  return (
    <Inline $gap="m">
      <Icon name={icon} tone={tone} />
      <Fill>
        <Text variant="small" tone="muted">
          {name}
        </Text>
        <Text selectable>{`${lat.toFixed(5)}, ${lon.toFixed(5)}`}</Text>
      </Fill>
    </Inline>
  );
}
