import { useIsFocused } from '@react-navigation/native';
import { type ComponentType, type ReactElement, useEffect } from 'react';

import { Page } from 'App/Components/Page';
import { QueryState } from 'App/Components/States';
import { useScale, useScales } from 'App/Queries/scales';

import type { ScaleProps, ScreenProps } from './routes';

type RouteProps = ScreenProps<'Scale' | 'Bluetooth' | 'Sharing' | 'Firmware'>;

/** Leads back to the list, once a fresh list confirms that the scale is gone. */
function MissingScale({ navigation, route }: RouteProps): ReactElement {
  const { refetch, error, isPaused } = useScales();
  const { scaleId } = route.params;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    void refetch().then(({ isSuccess, data }) => {
      const isGone = isSuccess && !data.some(({ id }) => id === scaleId);
      if (isGone && navigation.isFocused()) navigation.popTo('ScaleList');
    });
  }, [isFocused, navigation, refetch, scaleId]);

  return (
    <Page>
      <QueryState query={{ data: undefined, error, isPaused, refetch }} />
    </Page>
  );
}

/** Turns a route's `scaleId` into the scale. */
export function withScale(Screen: ComponentType<ScaleProps>): ComponentType<RouteProps> {
  return function ScaleRoute(props) {
    const scale = useScale(props.route.params.scaleId);
    return scale ? <Screen key={scale.id} scale={scale} /> : <MissingScale {...props} />;
  };
}
