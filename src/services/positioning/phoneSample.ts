import { computeUndulationM } from '@/domain/geodesy/heights';
import type { GeoidGrid } from '@/domain/geodesy/types';
import type { PositionSample } from '@/domain/position/types';
import type { PhoneLocation } from '@/platform/location';

function computeEllipsoidalHeightM(
  location: PhoneLocation,
  egm96: GeoidGrid | null,
): number | null {
  if (location.altitudeM === null || location.altitudeReference === 'ellipsoid') {
    return location.altitudeM;
  }
  const undulationM =
    egm96 && computeUndulationM(egm96, [location.longitudeDeg, location.latitudeDeg]);
  return undulationM === null ? null : location.altitudeM + undulationM;
}

/** Without `egm96`, an altitude above sea level gives no height. */
export function toPhoneSample(location: PhoneLocation, egm96: GeoidGrid | null): PositionSample {
  return {
    timeMs: location.timeMs,
    longitudeDeg: location.longitudeDeg,
    latitudeDeg: location.latitudeDeg,
    ellipsoidalHeightM: computeEllipsoidalHeightM(location, egm96),
    fixType: 'autonomous',
    horizontalAccuracyM: location.horizontalAccuracyM,
    verticalAccuracyM: location.verticalAccuracyM,
    isAccuracyEstimated: false,
    satelliteCount: null,
    courseDeg: location.courseDeg,
  };
}
