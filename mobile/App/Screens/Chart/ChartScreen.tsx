import type { ReactElement } from 'react';

import type { ScaleProps } from 'App/Navigation/routes';

export function ChartScreen(_props: ScaleProps): ReactElement | null {
  return null;
}
