import type { ReactElement } from 'react';

export function NotificationsScreen(): ReactElement | null {
  return null;
}
