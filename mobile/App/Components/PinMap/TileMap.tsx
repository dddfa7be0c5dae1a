import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle, type LatLng, Marker, UrlTile } from 'react-native-maps';

import type { Position } from '@beehive/core/distance';
import { lightTheme } from 'App/Theme';

import { MapFrame } from './MapFrame';
import { MapboxCredit } from './MapboxCredit';
import { currentTone, type PinMapProps, viewportFor } from './scene';

// Without @2x, which scrambles tiles on iOS, and in the size that both platforms assume.
const TILE_URL = 'https://api.mapbox.com/styles/v1/mapbox/outdoors-v12/tiles/256/{z}/{x}/{y}';
const CIRCLE_OPACITY_HEX = '33';

function toLatLng({ lat, lon }: Position): LatLng {
  return { latitude: lat, longitude: lon };
}

export function TileMap({ token, ...props }: PinMapProps & { token: string }): ReactElement {
  const { t } = useTranslation();
  // The tiles are light in the dark theme too.
  const { colors } = lightTheme;
  const { current, home, aspectRatio } = props;
  const view = viewportFor(props);
  const region = {
    ...toLatLng(view),
    latitudeDelta: Math.min(view.latSpan, 180),
    longitudeDelta: Math.min(view.lonSpan, 360),
  };

  return (
    <View>
      <MapFrame style={{ aspectRatio }}>
        <MapView
          style={StyleSheet.absoluteFill}
          region={region}
          mapType={Platform.OS === 'android' ? 'none' : 'standard'}
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
        >
          <UrlTile urlTemplate={`${TILE_URL}?access_token=${token}`} shouldReplaceMapContent zIndex={-1} />
          {home && (
            <Circle
              center={toLatLng(home)}
              radius={home.radiusM}
              strokeColor={colors.hive}
              fillColor={colors.brand + CIRCLE_OPACITY_HEX}
            />
          )}
          {home && <Marker coordinate={toLatLng(home)} title={t('location.home')} pinColor={colors.hive} />}
          <Marker
            coordinate={toLatLng(current)}
            title={t('location.current')}
            pinColor={colors[currentTone(props)]}
            zIndex={1}
          />
        </MapView>
      </MapFrame>
      <MapboxCredit />
    </View>
  );
}
