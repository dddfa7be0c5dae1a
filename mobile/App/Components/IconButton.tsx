import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { type ColorName, sizes } from 'App/Theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** For screen readers. */
  label: string;
  onPress: () => void;
  tone?: ColorName;
  disabled?: boolean;
}

const Target = styled(Touchable)`
  width: ${sizes.touch}px;
  height: ${sizes.touch}px;
  align-items: center;
  justify-content: center;
`;

export function IconButton({ icon, label, onPress, tone, disabled }: IconButtonProps): ReactElement {
  return (
    <Target aria-label={label} disabled={disabled} onPress={() => onPress()}>
      <Icon name={icon} size={28} tone={disabled ? 'line' : tone} />
    </Target>
  );
}
