import clamp from 'lodash/clamp';

import { toDegrees, toRadians } from '@/domain/geometry/angles';

import { WGS84 } from './datums';

export const EQUATOR_LENGTH_M = 2 * Math.PI * WGS84.ellipsoid.semiMajorAxisM;

/** The latitude at which the projected world is square. */
const MAX_LATITUDE_DEG = 85.0511287798;

export function clampMercatorLatitude(latitudeDeg: number): number {
  return clamp(latitudeDeg, -MAX_LATITUDE_DEG, MAX_LATITUDE_DEG);
}

/** Returns the Web Mercator ordinate, scaled to the same unit as a longitude. */
export function toMercatorDeg(latitudeDeg: number): number {
  return toDegrees(Math.asinh(Math.tan(toRadians(clampMercatorLatitude(latitudeDeg)))));
}

export function fromMercatorDeg(mercatorDeg: number): number {
  return toDegrees(Math.atan(Math.sinh(toRadians(mercatorDeg))));
}

export function computeTileWidthM(zoom: number, latitudeDeg: number): number {
  return (EQUATOR_LENGTH_M * Math.cos(toRadians(latitudeDeg))) / 2 ** zoom;
}
