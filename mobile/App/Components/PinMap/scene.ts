import type { Scale } from '@beehive/core/api/scale';
import { distanceM, type Position } from '@beehive/core/distance';
import type { ColorName } from 'App/Theme';

/** What a map shows: where the scale is, and where it should stay. */
export interface Scene {
  current: NonNullable<Scale['lastFix']>;
  home?: Position & { radiusM: number };
}

export interface PinMapProps extends Scene {
  /** Width by height. */
  aspectRatio: number;
}

/** The part of the world in view: its centre, and its extent in degrees. */
export interface Viewport extends Position {
  latSpan: number;
  lonSpan: number;
}

export const METRES_PER_DEGREE = 111_195;
const LONE_PIN_RADIUS_M = 2000;
/** Leaves room for a pin that stands at the edge. */
const MARGIN = 1.6;

/** From −180 to 180, so that neighbours across the date line stay neighbours. */
export function wrapLongitude(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

/** Null for a scale with no fix yet. */
export function sceneOf({
  lastFix: current,
  homeLat: lat,
  homeLon: lon,
  alarmRadiusM: radiusM,
}: Scale): Scene | null {
  return current && { current, home: lat === null || lon === null ? undefined : { lat, lon, radiusM } };
}

export function isAway({ current, home }: Scene): boolean {
  return home !== undefined && distanceM(home, current) > home.radiusM;
}

export function currentTone(scene: Scene): ColorName {
  return isAway(scene) ? 'danger' : 'gain';
}

/** Holds the alarm circle and the scale, at one scale in both directions. */
export function viewportFor({ current, home, aspectRatio }: PinMapProps): Viewport {
  const origin = home ?? { ...current, radiusM: LONE_PIN_RADIUS_M };
  const narrowing = Math.cos((origin.lat * Math.PI) / 180);
  const radius = origin.radiusM / METRES_PER_DEGREE;
  const cover = (offset: number): { middle: number; span: number } => {
    const [low, high] = [Math.min(-radius, offset), Math.max(radius, offset)];
    return { middle: (low + high) / 2, span: (high - low) * MARGIN };
  };
  const north = cover(current.lat - origin.lat);
  const east = cover(wrapLongitude(current.lon - origin.lon) * narrowing);
  const latSpan = Math.max(north.span, east.span / aspectRatio);
  return {
    lat: origin.lat + north.middle,
    lon: wrapLongitude(origin.lon + east.middle / narrowing),
    latSpan,
    lonSpan: (latSpan * aspectRatio) / narrowing,
  };
}
