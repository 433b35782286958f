import clamp from 'lodash/clamp';

import { computeTileWidthM, fromMercatorDeg, toMercatorDeg } from '@/domain/geodesy/webMercator';
import type { Bounds, Coordinate } from '@/domain/geometry/types';

import type { LngLat, MapCamera, MapSize } from './types';

export const MAX_ZOOM = 24;

/** About 10 cm a point: a street and its kerbs. */
export const SURVEY_ZOOM = 19;

export const CAMERA_ANIMATION_MS = 300;

/** Mainland France. */
export const DEFAULT_CAMERA: MapCamera = { center: [2.5, 46.6], zoom: 4.2, bearingDeg: 0 };

const WORLD_SIZE_AT_ZOOM_0_PT = 512;

/** The part of each side of the map that fitted bounds fill, clear of the rails. */
const FIT_FRACTIONS = { width: 0.62, height: 0.8 };

export function toLngLat(coordinate: Coordinate): LngLat {
  return [coordinate[0], coordinate[1]];
}

/** Returns the ground size of one screen point at the centre of the map. */
export function computeMetresPerPoint({ center, zoom }: MapCamera): number {
  return computeTileWidthM(zoom, center[1]) / WORLD_SIZE_AT_ZOOM_0_PT;
}

/** Returns the north-up camera that shows all of `bounds`, no closer than `SURVEY_ZOOM`. */
export function computeFittingCamera([west, south, east, north]: Bounds, size: MapSize): MapCamera {
  const bottomDeg = toMercatorDeg(south);
  const topDeg = toMercatorDeg(north);
  const pointsPerDeg = Math.min(
    (FIT_FRACTIONS.width * size.widthPt) / (east - west),
    (FIT_FRACTIONS.height * size.heightPt) / (topDeg - bottomDeg),
  );
  return {
    center: [(west + east) / 2, fromMercatorDeg((bottomDeg + topDeg) / 2)],
    zoom: clamp(Math.log2((pointsPerDeg * 360) / WORLD_SIZE_AT_ZOOM_0_PT), 0, SURVEY_ZOOM),
    bearingDeg: 0,
  };
}

export function computeOffsetFromCenterPt({ center, zoom }: MapCamera, lngLat: LngLat): number {
  const offsetDeg = Math.hypot(
    lngLat[0] - center[0],
    toMercatorDeg(lngLat[1]) - toMercatorDeg(center[1]),
  );
  return (offsetDeg / 360) * WORLD_SIZE_AT_ZOOM_0_PT * 2 ** zoom;
}
