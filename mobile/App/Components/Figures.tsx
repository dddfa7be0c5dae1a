import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { roundForDisplay } from '@beehive/core/format';
import { useFormat } from 'App/Hooks/useFormat';
import { type ColorName, space } from 'App/Theme';

import { Icon } from './Icon';
import { Inline } from './Layout';
import { Text, type TextProps } from './Text';

const Baseline = styled.View`
  flex-direction: row;
  align-items: baseline;
  gap: ${space.s}px;
`;

interface HiveWeightProps {
  kg: number;
  large?: boolean;
  /** An old figure is grey. */
  old?: boolean;
}

/** The total weight, highlighted with the hive icon. */
export function HiveWeight({ kg, large, old }: HiveWeightProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Inline accessible role="img" aria-label={`${t('reading.total')} ${format.kg(kg)}`}>
      <Icon name="beehive-outline" size={large ? 56 : 36} tone={old ? 'muted' : 'hive'} />
      <Baseline>
        <Text variant={large ? 'hero' : 'figure'} tone={old ? 'muted' : 'text'}>
          {format.number(kg)}
        </Text>
        <Text tone={old ? 'muted' : 'text'}>kg</Text>
      </Baseline>
    </Inline>
  );
}

/** Green for a gain, red for a loss, grey for none or what shows as 0.0. */
export function yieldTone(kg: number | null): ColorName {
  const shown = roundForDisplay(kg ?? 0);
  return shown > 0 ? 'gain' : shown < 0 ? 'danger' : 'muted';
}

/** A yield with its sign and colour, or a dash. */
export function SignedYield({ kg, ...text }: { kg: number | null } & TextProps): ReactElement {
  const format = useFormat();

  return (
    <Text bold tone={yieldTone(kg)} {...text}>
      {format.signedKg(kg)}
    </Text>
  );
}
