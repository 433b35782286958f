import { toRadians } from '@/domain/geometry/angles';

/** Metres from the crossroads: `[along the cross street, up the main street]`. */
export type SitePoint = [number, number];

/** An invented street grid in Paris. The sample project and the tests' map tiles share it. */
export const SITE_ORIGIN: [number, number] = [2.35215, 48.85668];

/** The grid is turned anticlockwise from north. */
export const SITE_ROTATION_DEG = 9;

const EARTH_RADIUS_M = 6_378_137;

export function convertSitePointToWgs84([x, y]: SitePoint): [number, number] {
  const rotationRad = toRadians(SITE_ROTATION_DEG);
  const eastM = x * Math.cos(rotationRad) - y * Math.sin(rotationRad);
  const northM = x * Math.sin(rotationRad) + y * Math.cos(rotationRad);
  const metresPerDegree = toRadians(1) * EARTH_RADIUS_M;
  const [longitudeDeg, latitudeDeg] = SITE_ORIGIN;
  return [
    longitudeDeg + eastM / (metresPerDegree * Math.cos(toRadians(latitudeDeg))),
    latitudeDeg + northM / metresPerDegree,
  ];
}
