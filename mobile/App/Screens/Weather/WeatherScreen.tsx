import type { ReactElement } from 'react';

import type { ScaleProps } from 'App/Navigation/routes';

export function WeatherScreen(_props: ScaleProps): ReactElement | null {
  return null;
}
