import { magneticField } from 'magvar';

import { toDegrees } from '@/domain/geometry/angles';
import type { Coordinate } from '@/domain/geometry/types';

/** WMM2025, positive east: true azimuth = magnetic azimuth + declination. */
export function computeDeclinationDeg(wgs84Position: Coordinate, timeMs: number): number {
  const { x, y } = magneticField(
    wgs84Position[1],
    wgs84Position[0],
    (wgs84Position[2] ?? 0) / 1000,
    new Date(timeMs),
  );
  // The library rounds its own declination to 0.01°, an error of up to 9 mm at 100 m.
  return toDegrees(Math.atan2(y, x));
}
