import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useTheme } from 'styled-components/native';

import { Stack } from './Layout';
import { ValueRow } from './Panel';

interface ProgressBarProps {
  label: string;
  /** Stands right of the label, like "2,808 of 4,320". */
  detail: string;
  /** From 0 to 1, or null while the amount is unknown. */
  fraction: number | null;
}

export function ProgressBar({ label, detail, fraction }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Stack $gap="xs">
      <ValueRow name={label} value={detail} />
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={fraction === null ? undefined : Math.round(fraction * 100)}
      >
        <Bar
          progress={fraction ?? 0}
          indeterminate={fraction === null}
          width={null}
          height={14}
          borderRadius={8}
          color={colors.brand}
          borderColor={colors.text}
        />
      </View>
    </Stack>
  );
}
