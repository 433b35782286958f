import { getCrsTransform } from '@/domain/geodesy/transform';
import { createCoordinate } from '@/domain/geometry/coordinates';
import type { Coordinate } from '@/domain/geometry/types';
import type { GroundPosition, PositionSample } from '@/domain/position/types';

export const LAMBERT_93 = 'EPSG:2154';

const ORIGIN_X = 700_000;
const ORIGIN_Y = 6_600_000;

/** Returns the WGS84 coordinate at a grid offset from the origin of Lambert 93. */
export function convertFromGridOffset(eastM: number, northM: number, z?: number): Coordinate {
  return getCrsTransform(LAMBERT_93).toWgs84(
    createCoordinate(ORIGIN_X + eastM, ORIGIN_Y + northM, z),
  );
}

/** Asserts a grid offset from the origin of Lambert 93, to 0.05 mm. */
export function expectGridOffset(
  wgs84Coordinate: Coordinate | undefined,
  eastM: number,
  northM: number,
): void {
  const [x, y] = getCrsTransform(LAMBERT_93).fromWgs84(wgs84Coordinate ?? [NaN, NaN]);
  expect(x - ORIGIN_X).toBeCloseTo(eastM, 4);
  expect(y - ORIGIN_Y).toBeCloseTo(northM, 4);
}

/** Returns an accepted RTK position. */
export function buildGroundPosition(
  coordinate: Coordinate,
  overrides: Partial<Omit<GroundPosition, 'sample'>> = {},
  sampleOverrides: Partial<PositionSample> = {},
): GroundPosition {
  return {
    coordinate,
    heightReference: coordinate[2] === undefined ? null : 'RAF20',
    ellipsoidalHeightM: null,
    antennaHeightM: 2,
    sourceId: 'receiver',
    instrumentName: 'Test receiver',
    validation: { isAccepted: true },
    ...overrides,
    sample: {
      timeMs: Date.parse('2027-01-05T09:30:00Z'),
      longitudeDeg: coordinate[0],
      latitudeDeg: coordinate[1],
      ellipsoidalHeightM: null,
      fixType: 'rtkFixed',
      horizontalAccuracyM: 0.02,
      verticalAccuracyM: 0.03,
      isAccuracyEstimated: false,
      satelliteCount: 21,
      courseDeg: null,
      ...sampleOverrides,
    },
  };
}
