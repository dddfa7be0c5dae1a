import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { color, sizes, space } from 'App/Theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface SegmentedProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Choice<Value>[];
  /** Null selects none. */
  value: Value | null;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

const Frame = styled.View`
  flex-direction: row;
  overflow: hidden;
  border-width: 1px;
  border-radius: ${sizes.radius}px;
  border-color: ${color('brand')};
`;

const Segment = styled(Touchable)<{ $selected: boolean }>`
  flex: 1 1 auto;
  align-items: center;
  justify-content: center;
  min-height: ${sizes.touch}px;
  padding: ${space.xs}px;
  background-color: ${({ theme, $selected }) => theme.colors[$selected ? 'brand' : 'page']};
`;

export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled,
}: SegmentedProps<Value>): ReactElement {
  return (
    <Frame role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Segment
            key={option.value}
            role="radio"
            aria-checked={selected}
            disabled={disabled}
            $selected={selected}
            onPress={() => onChange(option.value)}
          >
            <Text
              variant="small"
              align="center"
              maxFontSizeMultiplier={1.4}
              tone={selected ? 'onBrand' : disabled ? 'muted' : 'text'}
            >
              {option.label}
            </Text>
          </Segment>
        );
      })}
    </Frame>
  );
}
