import { magvar } from 'magvar';

import type { Coordinate } from '@/domain/geometry/types';

/** WMM2025, positive east: true azimuth = magnetic azimuth + declination. */
export function computeDeclinationDeg(wgs84Position: Coordinate, timeMs: number): number {
  return magvar(
    wgs84Position[1],
    wgs84Position[0],
    (wgs84Position[2] ?? 0) / 1000,
    new Date(timeMs),
  );
}
