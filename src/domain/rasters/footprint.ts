import range from 'lodash/range';

import { solveGeodesicInverse } from '@/domain/geodesy/geodesic';
import { getCrsTransform } from '@/domain/geodesy/transform';
import { computePointBounds, getBoundsCenter } from '@/domain/geometry/coordinates';
import { computeGroundScale } from '@/domain/geometry/groundDistance';
import type { Bounds, Coordinate } from '@/domain/geometry/types';
import type { ImageSize } from '@/domain/media/types';

import { applyAffine } from './affine';
import type { RasterPlacement } from './types';

/** A straight image edge is curved in another CRS. */
const POINTS_PER_EDGE = 16;

/** A worldwide image may overhang the poles and the antimeridian by part of a pixel. */
const OVERHANG_DEG = 1;

function listOutlinePixels({ widthPx, heightPx }: ImageSize): Coordinate[] {
  const fractions = range(POINTS_PER_EDGE).map((index) => index / POINTS_PER_EDGE);
  return [
    ...fractions.map((fraction): Coordinate => [fraction * widthPx, 0]),
    ...fractions.map((fraction): Coordinate => [widthPx, fraction * heightPx]),
    ...fractions.map((fraction): Coordinate => [(1 - fraction) * widthPx, heightPx]),
    ...fractions.map((fraction): Coordinate => [0, (1 - fraction) * heightPx]),
  ];
}

function transformPixelToWgs84(placement: RasterPlacement, pixel: Coordinate): Coordinate {
  return getCrsTransform(placement.crsCode).toWgs84(applyAffine(placement.pixelToCrs, pixel));
}

/** Returns the extent in the image's own coordinates. */
export function computeCrsBounds(image: Omit<RasterPlacement, 'crsCode'>): Bounds {
  return computePointBounds(
    listOutlinePixels(image).map((pixel) => applyAffine(image.pixelToCrs, pixel)),
  );
}

/** Returns the outline in WGS84, or `null` when the CRS places part of it off the Earth. */
export function computeFootprint(placement: RasterPlacement): Coordinate[] | null {
  const footprint = listOutlinePixels(placement).map((pixel) =>
    transformPixelToWgs84(placement, pixel),
  );
  const isOnEarth = footprint.every(
    ([longitudeDeg, latitudeDeg]) =>
      Math.abs(longitudeDeg) <= 180 + OVERHANG_DEG && Math.abs(latitudeDeg) <= 90 + OVERHANG_DEG,
  );
  return isOnEarth ? footprint : null;
}

export function computeCenter(placement: RasterPlacement): Coordinate {
  return transformPixelToWgs84(placement, [placement.widthPx / 2, placement.heightPx / 2]);
}

/** Returns the ground length of the shorter side of the central pixel. */
export function computePixelSizeM(placement: RasterPlacement): number {
  const x = placement.widthPx / 2;
  const y = placement.heightPx / 2;
  const measureDistanceM = (pixel: Coordinate): number =>
    solveGeodesicInverse(computeCenter(placement), transformPixelToWgs84(placement, pixel))
      .distanceM;
  return Math.min(measureDistanceM([x + 1, y]), measureDistanceM([x, y + 1]));
}

interface FlatFootprint {
  center: Coordinate;
  widthM: number;
  heightM: number;
  /** East and north of `center`. */
  offsetsM: Coordinate[];
}

/** Projects a WGS84 outline for display, with the scale of its centre. */
export function flattenFootprint(footprint: Coordinate[]): FlatFootprint {
  const bounds = computePointBounds(footprint);
  const [west, south, east, north] = bounds;
  const center = getBoundsCenter(bounds);
  const { metresPerLongitudeDeg, metresPerLatitudeDeg } = computeGroundScale(center);
  return {
    center,
    widthM: (east - west) * metresPerLongitudeDeg,
    heightM: (north - south) * metresPerLatitudeDeg,
    offsetsM: footprint.map(([x, y]) => [
      (x - center[0]) * metresPerLongitudeDeg,
      (y - center[1]) * metresPerLatitudeDeg,
    ]),
  };
}
