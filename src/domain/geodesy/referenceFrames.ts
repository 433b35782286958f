import proj4 from 'proj4';

import { toRadians } from '@/domain/geometry/angles';
import { createCoordinate } from '@/domain/geometry/coordinates';
import type { Bounds, Coordinate } from '@/domain/geometry/types';

import { isInArea } from './crs';

const ETRS89_AREA: Bounds = [-16.1, 32.88, 40.18, 84.73];
const REFERENCE_EPOCH_MS = Date.UTC(2015, 0, 1);
const MS_PER_YEAR = 365.25 * 86_400_000;
const RADIANS_PER_MILLIARCSECOND = toRadians(1 / 3_600_000);

const geocentric = proj4('+proj=longlat +ellps=GRS80', '+proj=geocent +ellps=GRS80');

/**
 * Converts an ITRF2020 longitude, latitude and ellipsoidal height, measured at `timeMs`, to ETRF2000
 * (RGF93) with the time-dependent Helmert transformation EPSG:10586. Outside Europe it returns
 * `coordinate` unchanged.
 */
export function transformItrfToEtrf(coordinate: Coordinate, timeMs: number): Coordinate {
  if (!isInArea(ETRS89_AREA, coordinate)) {
    return coordinate;
  }
  const years = (timeMs - REFERENCE_EPOCH_MS) / MS_PER_YEAR;
  const translationXM = (53.8 + 0.1 * years) / 1000;
  const translationYM = 51.8 / 1000;
  const translationZM = (-82.2 - 1.7 * years) / 1000;
  const scale = 1 + (2.25 + 0.11 * years) * 1e-9;
  const rotationXRad = (2.106 + 0.081 * years) * RADIANS_PER_MILLIARCSECOND;
  const rotationYRad = (12.74 + 0.49 * years) * RADIANS_PER_MILLIARCSECOND;
  const rotationZRad = (-20.592 - 0.792 * years) * RADIANS_PER_MILLIARCSECOND;

  const [x, y, z] = geocentric.forward<[number, number, number]>([
    coordinate[0],
    coordinate[1],
    coordinate[2] ?? 0,
  ]);
  const [longitudeDeg, latitudeDeg, heightM] = geocentric.inverse<[number, number, number]>([
    translationXM + scale * x - rotationZRad * y + rotationYRad * z,
    translationYM + rotationZRad * x + scale * y - rotationXRad * z,
    translationZM - rotationYRad * x + rotationXRad * y + scale * z,
  ]);
  return createCoordinate(longitudeDeg, latitudeDeg, coordinate.length === 3 ? heightM : null);
}
