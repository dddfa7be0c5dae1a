import type { ReactElement, RefObject } from 'react';
import type { View } from 'react-native';

import type { ScaleProps } from 'App/Navigation/routes';

export function ShareImageRow(_props: ScaleProps & { cardRef: RefObject<View | null> }): ReactElement | null {
  return null;
}
