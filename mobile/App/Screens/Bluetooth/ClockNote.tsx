import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@beehive/core/time';
import { Notice } from 'App/Components/Notice';

const TOLERANCE_MS = 2 * MINUTE_MS;

/** Shows nothing while the scale's clock agrees with the phone's. */
export function ClockNote({ offsetMs }: { offsetMs: number }): ReactElement | null {
  const { t } = useTranslation();
  const size = Math.abs(offsetMs);
  if (size < TOLERANCE_MS) return null;

  const [unit, unitMs] =
    size < 2 * HOUR_MS
      ? (['minutes', MINUTE_MS] as const)
      : size < 2 * DAY_MS
        ? (['hours', HOUR_MS] as const)
        : (['days', DAY_MS] as const);
  const amount = t(`bluetooth.clock.${unit}`, { count: Math.round(size / unitMs) });

  return (
    <Notice icon="clock-alert-outline" tone="danger">
      {t(offsetMs > 0 ? 'bluetooth.clock.ahead' : 'bluetooth.clock.behind', { amount })}
    </Notice>
  );
}
