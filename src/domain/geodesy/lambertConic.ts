import { toDegrees, toRadians } from '@/domain/geometry/angles';
import { createCoordinate } from '@/domain/geometry/coordinates';

import type { CrsDefinition, CrsTransform, Projection } from './types';

/** A parallel projects to a circle of radius `equatorRadius * exp(-exponent * isometricLatitude)`. */
interface Cone {
  /** Negative in the southern hemisphere, like `equatorRadius`. */
  exponent: number;
  equatorRadius: number;
  apexX: number;
  apexY: number;
}

/** `atanh(sin φ) − e atanh(e sin φ)`. The series of the second term omits under 1 nanometre. */
function computeIsometricLatitude(latitudeDeg: number, eccentricity: number): number {
  const sine = Math.sin(toRadians(latitudeDeg));
  const scaledSine = eccentricity * sine;
  const u = scaledSine * scaledSine;
  const series = 1 + u * (1 / 3 + u * (1 / 5 + u * (1 / 7 + u * (1 / 9 + u / 11))));
  return Math.log((1 + sine) / (1 - sine)) / 2 - eccentricity * scaledSine * series;
}

/** EPSG methods 9801 (one standard parallel) and 9802 (two). Lengths are in the CRS's unit. */
function computeCone(
  { datum, metresPerUnit }: CrsDefinition,
  parameters: Projection['parameters'],
  eccentricity: number,
): Cone {
  const { lat_0 = 0, lat_1 = lat_0, lat_2 = lat_1, k_0 = 1, x_0 = 0, y_0 = 0 } = parameters;
  const getIsometric = (latitudeDeg: number): number =>
    computeIsometricLatitude(latitudeDeg, eccentricity);
  const getParallelRadiusM = (latitudeDeg: number): number =>
    (datum.ellipsoid.semiMajorAxisM * Math.cos(toRadians(latitudeDeg))) /
    Math.sqrt(1 - (eccentricity * Math.sin(toRadians(latitudeDeg))) ** 2);

  const isTangent = Math.abs(lat_1 - lat_2) < 1e-8;
  const exponent = isTangent
    ? Math.sin(toRadians(lat_1))
    : Math.log(getParallelRadiusM(lat_1) / getParallelRadiusM(lat_2)) /
      (getIsometric(lat_2) - getIsometric(lat_1));
  const equatorRadiusM =
    (k_0 * getParallelRadiusM(lat_1) * Math.exp(exponent * getIsometric(lat_1))) / exponent;
  return {
    exponent,
    equatorRadius: equatorRadiusM / metresPerUnit,
    apexX: x_0 / metresPerUnit,
    apexY: (y_0 + equatorRadiusM * Math.exp(-exponent * getIsometric(lat_0))) / metresPerUnit,
  };
}

/**
 * Returns the inverse of `computeIsometricLatitude`. It corrects the conformal latitude with
 * Krüger's series in the third flattening `n`, whose omitted terms are under 10 nanometres.
 */
function createLatitudeSolver(flattening: number): (isometricLatitude: number) => number {
  const n = flattening / (2 - flattening);
  const c1 = n * (2 + n * (-2 / 3 + n * (-2 + n * (116 / 45 + n * (26 / 45)))));
  const c2 = n ** 2 * (7 / 3 + n * (-8 / 5 + n * (-227 / 45 + n * (2704 / 315))));
  const c3 = n ** 3 * (56 / 15 + n * (-136 / 35 + n * (-1262 / 105)));
  const c4 = n ** 4 * (4279 / 630 + n * (-332 / 35));
  const c5 = n ** 5 * (4174 / 315);

  return (isometricLatitude) => {
    // The half-angle identities give the sine and cosine of the conformal latitude.
    const tangent = Math.exp(-isometricLatitude);
    const conformalRad = Math.PI / 2 - 2 * Math.atan(tangent);
    const cosine = (2 * tangent) / (1 + tangent * tangent);
    const sine = 1 - tangent * cosine;
    // Clenshaw's recurrence for the sum of ck * sin(2k * conformalRad).
    const factor = 2 * (cosine * cosine - sine * sine);
    const b4 = c4 + factor * c5;
    const b3 = c3 + factor * b4 - c5;
    const b2 = c2 + factor * b3 - b4;
    const b1 = c1 + factor * b2 - b3;
    return toDegrees(conformalRad + 2 * b1 * sine * cosine);
  };
}

function wrapLongitudeDeg(longitudeDeg: number): number {
  if (longitudeDeg > 180) return longitudeDeg - 360;
  return longitudeDeg < -180 ? longitudeDeg + 360 : longitudeDeg;
}

/**
 * The Lambert conformal conic, without any datum shift. Nearly every vertex of a French import or
 * export goes through it, and proj4 iterates for each inverse.
 */
export function createLambertConic(
  definition: CrsDefinition,
  { parameters }: Projection,
): CrsTransform {
  const flattening = 1 / definition.datum.ellipsoid.inverseFlattening;
  const eccentricity = Math.sqrt(flattening * (2 - flattening));
  const centralMeridianDeg = (parameters.lon_0 ?? 0) + definition.datum.primeMeridianDeg;
  const { exponent, equatorRadius, apexX, apexY } = computeCone(
    definition,
    parameters,
    eccentricity,
  );
  const solveLatitudeDeg = createLatitudeSolver(flattening);

  return {
    fromWgs84(coordinate) {
      const latitudeDeg = Math.abs(coordinate[1]) <= 90 ? coordinate[1] : NaN;
      const isometricLatitude = computeIsometricLatitude(latitudeDeg, eccentricity);
      const radius = equatorRadius * Math.exp(-exponent * isometricLatitude);
      const angleRad = exponent * toRadians(wrapLongitudeDeg(coordinate[0] - centralMeridianDeg));
      const x = apexX + radius * Math.sin(angleRad);
      const y = apexY - radius * Math.cos(angleRad);
      return createCoordinate(x, y, coordinate[2]);
    },
    toWgs84(coordinate) {
      const x = (coordinate[0] - apexX) / equatorRadius;
      const y = (apexY - coordinate[1]) / equatorRadius;
      if (!Number.isFinite(x + y)) return createCoordinate(NaN, NaN, coordinate[2]);
      const longitudeDeg = centralMeridianDeg + toDegrees(Math.atan2(x, y)) / exponent;
      const latitudeDeg = solveLatitudeDeg(-Math.log(x * x + y * y) / (2 * exponent));
      return createCoordinate(wrapLongitudeDeg(longitudeDeg), latitudeDeg, coordinate[2]);
    },
  };
}
