import { buildGroundPosition, LAMBERT_93 } from '@tests/support/lambertGrid';

import { averagePositions } from '@/domain/averaging/averagePositions';
import { solveGeodesicDirect, solveGeodesicInverse } from '@/domain/geodesy/geodesic';
import type { Coordinate } from '@/domain/geometry/types';

import { addObservation, type Offset } from './offset';
import { solveDoubleOffset, solveSingleOffset } from './solveOffset';
import type { BaselineSide, Observation, OffsetResult, Shot } from './types';

const ORIGIN: Coordinate = [3, 46.5];

/** Observes from `eastM` east of the origin, at ground Z 100. */
function buildObservation(eastM: number, shot: Partial<Shot>, declinationDeg = 0): Observation {
  const [longitudeDeg, latitudeDeg] = solveGeodesicDirect(ORIGIN, 90, eastM);
  const position = buildGroundPosition([longitudeDeg, latitudeDeg, 100], {
    ellipsoidalHeightM: 148,
  });
  return {
    declinationDeg,
    geoid: null,
    station: averagePositions([position], LAMBERT_93),
    shot: {
      horizontalDistanceM: 20,
      azimuthDeg: 90,
      inclinationDeg: null,
      instrumentHeightM: null,
      isAzimuthTrue: false,
      isLowQuality: false,
      instrumentName: null,
      ...shot,
    },
  };
}

function expectTarget({ solution }: OffsetResult, azimuthDeg: number, distanceM: number): void {
  const actual = solveGeodesicInverse(ORIGIN, solution?.vertex.coordinate ?? [NaN, NaN]);
  expect(actual.azimuthDeg).toBeCloseTo(azimuthDeg, 2);
  expect(actual.distanceM).toBeCloseTo(distanceM, 2);
}

describe('a single offset', () => {
  const solveShot = (shot: Partial<Shot>) => solveSingleOffset(buildObservation(0, shot, 2));

  test('adds the declination to a magnetic azimuth', () => {
    expectTarget(solveShot({}), 92, 20);
  });

  test('adds no declination to a true azimuth', () => {
    expectTarget(solveShot({ isAzimuthTrue: true }), 90, 20);
  });

  test('adds the instrument height and the rise to both heights', () => {
    const vertex = solveShot({ inclinationDeg: 45, instrumentHeightM: 1.5 }).solution?.vertex;

    expect(vertex?.coordinate[2]).toBeCloseTo(121.5, 4);
    expect(vertex?.ellipsoidalHeightM).toBeCloseTo(169.5, 4);
  });

  test.each([{ inclinationDeg: 0 }, { instrumentHeightM: 1.5 }])(
    'has no Z with only %j',
    (shot) => {
      expect(solveShot(shot).solution?.vertex.coordinate).toHaveLength(2);
    },
  );

  test('includes 0.3 m of range error and 1° of azimuth error in its accuracy', () => {
    expect(solveShot({}).solution?.vertex.measurement?.horizontalAccuracyM).toBeCloseTo(0.461, 3);
  });

  test.each([
    ['missingRange', { horizontalDistanceM: null }],
    ['missingAzimuth', { azimuthDeg: null }],
  ])('reports %s', (problem, shot) => {
    expect(solveShot(shot)).toEqual({ problem });
  });
});

describe('a double offset on a 30 m baseline', () => {
  const solveShots = (first: Partial<Shot>, second: Partial<Shot>, side: BaselineSide = 'left') =>
    solveDoubleOffset(buildObservation(0, first), buildObservation(30, second), side);
  const buildRange = (horizontalDistanceM: number) => ({ horizontalDistanceM, azimuthDeg: null });

  test('intersects the two rays', () => {
    expectTarget(solveShots({ azimuthDeg: 30 }, { azimuthDeg: 330 }), 30, 30);
  });

  test('compares each measured distance with the solution', () => {
    const { solution } = solveShots(
      { azimuthDeg: 30, horizontalDistanceM: 30.4 },
      { azimuthDeg: 330, horizontalDistanceM: null },
    );

    expect(solution?.misclosuresM).toEqual([expect.closeTo(0.4, 2), null]);
  });

  test.each([
    ['under 10°', 4.9, 355.1],
    ['over 170°', 85.1, 274.9],
  ])('refuses rays that cross at %s', (_name, firstDeg, secondDeg) => {
    expect(solveShots({ azimuthDeg: firstDeg }, { azimuthDeg: secondDeg }).problem).toBe(
      'nearParallel',
    );
  });

  test('refuses an intersection behind a station', () => {
    expect(solveShots({ azimuthDeg: 30 }, { azimuthDeg: 150 }).problem).toBe('behindStation');
  });

  test.each([
    ['left', 30],
    ['right', 150],
  ] as const)('intersects two distances on the %s', (side, expectedAzimuthDeg) => {
    expectTarget(solveShots(buildRange(30), buildRange(30), side), expectedAzimuthDeg, 30);
  });

  test('refuses distances that do not meet', () => {
    expect(solveShots(buildRange(10), buildRange(10)).problem).toBe('distancesDoNotMeet');
  });

  test('replaces a shot that is repeated from the first station', () => {
    const repeated = buildObservation(0.2, { azimuthDeg: 45 });
    const offset: Offset = {
      method: 'double',
      side: 'left',
      observations: [buildObservation(0, {})],
    };

    expect(addObservation(offset, repeated).observations).toEqual([repeated]);
  });
});
