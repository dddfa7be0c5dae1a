import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Circle, Line, Path, Svg } from 'react-native-svg';
import { styled, useTheme } from 'styled-components/native';

import type { Position } from '@beehive/core/distance';
import { Icon } from 'App/Components/Icon';
import { color } from 'App/Theme';

import { MapFrame } from './MapFrame';
import { currentTone, METRES_PER_DEGREE, type PinMapProps, viewportFor, wrapLongitude } from './scene';

interface Point {
  x: number;
  y: number;
}

const WIDTH = 360;
const GRID_STEP = 30;
const GRID = Array.from({ length: WIDTH / GRID_STEP }, (_, index) => (index + 0.5) * GRID_STEP)
  .map((at) => `M${at} 0V${WIDTH}M0 ${at}H${WIDTH}`)
  .join('');
const HOME_SIZE = 26;
const PIN_SIZE = 40;

const HomeMark = styled.View`
  position: absolute;
  margin: ${-HOME_SIZE / 2}px;
  border-radius: ${HOME_SIZE / 2}px;
  background-color: ${color('page')};
`;

// The glyph's tip is a twelfth of its size above its lower edge.
const CurrentMark = styled.View`
  position: absolute;
  margin: ${(-PIN_SIZE * 11) / 12}px ${-PIN_SIZE / 2}px;
`;

/** The pins and the alarm circle to scale, north up, for wherever there are no tiles. */
export function PinSketch(props: PinMapProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { home, aspectRatio } = props;
  const height = WIDTH / aspectRatio;
  const view = viewportFor(props);

  const project = ({ lat, lon }: Position): Point => ({
    x: WIDTH * (0.5 + wrapLongitude(lon - view.lon) / view.lonSpan),
    y: height * (0.5 - (lat - view.lat) / view.latSpan),
  });
  const place = ({ x, y }: Point): ViewStyle => ({
    left: `${(100 * x) / WIDTH}%`,
    top: `${(100 * y) / height}%`,
  });
  const pin = project(props.current);
  const circle = home && { ...project(home), r: (height * home.radiusM) / METRES_PER_DEGREE / view.latSpan };

  return (
    <MapFrame
      accessible
      role="img"
      aria-label={t(home ? 'map.bothPins' : 'map.onePin')}
      style={{ aspectRatio }}
    >
      <Svg viewBox={`0 0 ${WIDTH} ${height}`} width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Path d={GRID} stroke={colors.line} strokeWidth={0.5} />
        {circle && (
          <>
            <Circle
              cx={circle.x}
              cy={circle.y}
              r={circle.r}
              fill={colors.brand}
              fillOpacity={0.2}
              stroke={colors.hive}
            />
            <Line
              x1={circle.x}
              y1={circle.y}
              x2={pin.x}
              y2={pin.y}
              stroke={colors.muted}
              strokeWidth={1.5}
              strokeDasharray="5 4"
            />
          </>
        )}
      </Svg>
      {circle && (
        <HomeMark testID="pin:home" style={place(circle)}>
          <Icon name="home-circle" size={HOME_SIZE} tone="hive" />
        </HomeMark>
      )}
      <CurrentMark testID="pin:current" style={place(pin)}>
        <Icon name="map-marker" size={PIN_SIZE} tone={currentTone(props)} />
      </CurrentMark>
    </MapFrame>
  );
}
