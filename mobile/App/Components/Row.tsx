import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { css, styled, useTheme } from 'styled-components/native';

import { type ColorName, color, sizes, space } from 'App/Theme';

import { Icon, type IconName } from './Icon';
import { Fill } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: ColorName;
  /** Without it the row only informs, and has no chevron. */
  onPress?: () => void;
  disabled?: boolean;
  busy?: boolean;
  /** Takes the chevron's place. */
  trailing?: ReactNode;
}

const rowFrame = css`
  flex-direction: row;
  align-items: center;
  gap: ${space.m}px;
  min-height: ${sizes.header}px;
  padding: ${space.s}px 0;
  border-bottom-width: 1px;
  border-bottom-color: ${color('line')};
`;

const StillFrame = styled.View`
  ${rowFrame}
`;

const PressableFrame = styled(Touchable)`
  ${rowFrame}
`;

/** Put neighbouring rows in one plain `View`, so that the page's gap doesn't part them. */
export function Row({
  title,
  subtitle,
  icon,
  tone,
  onPress,
  disabled,
  busy,
  trailing,
}: RowProps): ReactElement {
  const { colors } = useTheme();
  const ink = disabled ? 'muted' : tone;
  const chevron = onPress && !disabled && <Icon name="chevron-right" tone="muted" />;
  const content = (
    <>
      {icon && <Icon name={icon} tone={ink} />}
      <Fill>
        <Text tone={ink}>{title}</Text>
        {subtitle ? (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </Fill>
      {busy ? <ActivityIndicator color={colors.hive} aria-hidden /> : (trailing ?? chevron)}
    </>
  );

  return onPress ? (
    <PressableFrame disabled={disabled || busy} aria-busy={busy} onPress={() => onPress()}>
      {content}
    </PressableFrame>
  ) : (
    <StillFrame>{content}</StillFrame>
  );
}
