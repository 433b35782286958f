import { toDegrees } from '@/domain/geometry/angles';
import type { Coordinate } from '@/domain/geometry/types';

import { getCrs } from './crs';
import { WGS84 } from './datums';
import { createCrsTransform, getCrsTransform } from './transform';
import type { CrsTransform } from './types';

/** A transform between WGS84 and a plane in metres, for averages, lengths and areas. */
export type WorkingPlane = CrsTransform;

const MERIDIAN_HALF_STEP_DEG = 1e-4;

/**
 * Returns the project CRS or, when it is geographic, a transverse Mercator plane centred on
 * `wgs84Origin`, which is the first vertex of the geometry.
 */
export function getWorkingPlane(crsCode: string, wgs84Origin: Coordinate): WorkingPlane {
  if (!getCrs(crsCode).isGeographic) {
    return getCrsTransform(crsCode);
  }
  const parameters = { lon_0: wgs84Origin[0], lat_0: wgs84Origin[1], k_0: 1, x_0: 0, y_0: 0 };
  return createCrsTransform({
    datum: WGS84,
    projection: { method: 'tmerc', parameters },
    metresPerUnit: 1,
  });
}

/** Returns the bearing of grid north from true north: grid bearing = true azimuth − convergence. */
export function computeConvergenceDeg(
  plane: WorkingPlane,
  [longitudeDeg, latitudeDeg]: Coordinate,
): number {
  const south = plane.fromWgs84([longitudeDeg, latitudeDeg - MERIDIAN_HALF_STEP_DEG]);
  const north = plane.fromWgs84([longitudeDeg, latitudeDeg + MERIDIAN_HALF_STEP_DEG]);
  return -toDegrees(Math.atan2(north[0] - south[0], north[1] - south[1]));
}
