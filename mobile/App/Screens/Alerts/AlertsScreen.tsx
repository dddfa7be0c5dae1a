import type { ReactElement } from 'react';

import type { ScreenProps } from 'App/Navigation/routes';

export function AlertsScreen(_props: ScreenProps<'Alerts'>): ReactElement | null {
  return null;
}
