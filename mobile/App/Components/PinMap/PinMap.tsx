import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import build from 'App/Config/build.json';
import { useOnline } from 'App/Hooks/useOnline';
import { useMapboxToken } from 'App/Queries/location';

import { PinSketch } from './PinSketch';
import { TileMap } from './TileMap';
import type { PinMapProps } from './scene';

/** Mapbox's map where it can be had, and otherwise a sketch of the same pins. */
export function PinMap(props: PinMapProps): ReactElement {
  const token = useMapboxToken();
  const isOnline = useOnline();
  // Android's map view crashes natively without a Google key, even when all its tiles are Mapbox's.
  const canMount = Platform.OS !== 'android' || build.googleMapsApiKey !== '';

  return token && isOnline && canMount ? <TileMap {...props} token={token} /> : <PinSketch {...props} />;
}
