import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DayYield } from '@beehive/core/api/yield';
import { roundTo } from '@beehive/core/decimal';
import { HOUR_MS } from '@beehive/core/time';
import { SignedYield } from 'App/Components/Figures';
import { Fill, Inline } from 'App/Components/Layout';
import { Text } from 'App/Components/Text';
import { useFormat } from 'App/Hooks/useFormat';

/** Null when no day has a figure. */
function sum(figures: (number | null)[]): number | null {
  const known = figures.filter((kg) => kg !== null);
  return known.length > 0
    ? roundTo(
        known.reduce((total, kg) => total + kg),
        3,
      )
    : null;
}

export function WeekSum({ days, cutoffHour }: { days: DayYield[]; cutoffHour: number }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const totalKg = sum(days.map(({ yieldKg }) => yieldKg));
  const stepsKg = sum(days.map(({ stepKg }) => stepKg));

  return (
    <View accessible>
      <Inline>
        <Fill>
          <Text tone="muted">
            {t('week.cutoff', { time: format.localTime(cutoffHour * HOUR_MS, 0, 'time') })}
          </Text>
        </Fill>
        <SignedYield kg={totalKg} variant="heading" testID="week-sum" />
      </Inline>
      {totalKg !== null && stepsKg !== null && (
        <Text variant="small" tone="muted" align="right">
          {t('week.withoutSteps', { weight: format.signedKg(totalKg - stepsKg) })}
        </Text>
      )}
      {cutoffHour === 0 && (
        <Text variant="small" tone="muted">
          {t('week.midnightCutoff')}
        </Text>
      )}
    </View>
  );
}
