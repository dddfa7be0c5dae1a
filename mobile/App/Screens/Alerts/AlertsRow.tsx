import type { ReactElement } from 'react';

import type { ScaleProps } from 'App/Navigation/routes';

export function AlertsRow(_props: ScaleProps): ReactElement | null {
  return null;
}
