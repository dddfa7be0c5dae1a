import type { Alert } from '@beehive/core/api/alert';
import type { IconName } from 'App/Components/Icon';
import type { ScaleTabRoutes } from 'App/Navigation/routes';
import type { Notice } from 'App/Services/Push/digest';

/** Each kind's icon, and the scale's tab that says more about it. */
export const KINDS: Record<Notice['type'], { icon: IconName; tab: keyof ScaleTabRoutes }> = {
  sudden_loss: { icon: 'alert', tab: 'Now' },
  gradual_loss: { icon: 'trending-down', tab: 'Now' },
  moved: { icon: 'map-marker-alert-outline', tab: 'Location' },
  scale_silent: { icon: 'access-point-off', tab: 'Now' },
  target_reached: { icon: 'flag-checkered', tab: 'Now' },
  low_battery: { icon: 'battery-low', tab: 'Now' },
  weak_signal: { icon: 'signal-cellular-1', tab: 'Now' },
  sim_expiry: { icon: 'sim-alert-outline', tab: 'Now' },
  evening_report: { icon: 'weather-sunset', tab: 'Week' },
  news: { icon: 'newspaper-variant-outline', tab: 'Now' },
  test: { icon: 'bell-ring-outline', tab: 'Now' },
  several: { icon: 'bell-outline', tab: 'Now' },
};

export function isLoss({ type }: Alert): boolean {
  return type === 'sudden_loss' || type === 'gradual_loss';
}
