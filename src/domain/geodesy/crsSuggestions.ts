import findLast from 'lodash/findLast';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { getBoundsCenter } from '@/domain/geometry/coordinates';
import type { Bounds, Coordinate } from '@/domain/geometry/types';

import { isInArea, isInAreaOfUse } from './crs';
import {
  type BundledCrs,
  type CrsRegion,
  IMPORT_CRS_LIST,
  LAMBERT_93_CRS_CODE,
  PROJECT_CRS_LIST,
} from './crsCatalogue';
import { solveGeodesicInverse } from './geodesic';
import { BUNDLED_GEOIDS, type BundledGeoidId } from './geoidCatalogue';
import { getCrsTransform } from './transform';

/** What is known about where the data of a file should lie. */
export interface LocationHints {
  projectCrsCode?: string;
  /** WGS84: the current position, or the centre of the project's data. */
  position?: Coordinate | null;
}

export type BoundsCheck = 'inside' | 'swapped' | 'outside';

const NEARBY_DISTANCE_M = 200_000;
const MAX_SUGGESTION_COUNT = 5;

/** Two conic zones overlap everywhere in France. The nearer one distorts less. */
function isDistantConicZone({ shortName, projection }: BundledCrs, position: Coordinate): boolean {
  const nearestZone = Math.min(Math.max(Math.round(position[1]), 42), 50);
  return shortName.startsWith('CC') && projection?.parameters.lat_0 !== nearestZone;
}

/** Returns the codes of the systems that a project can use at `position`, the official one first. */
export function suggestCrsForPosition(position: Coordinate): string[] {
  const systems = PROJECT_CRS_LIST.filter(
    (crs) =>
      isInArea(crs.areaOfUse, position) &&
      !isDistantConicZone(crs, position) &&
      crs.region !== 'europe',
  );
  return sortBy(systems, (crs) => crs.isGeographic)
    .slice(0, 3)
    .map((crs) => crs.code);
}

function areBoundsInAreaOfUse(bounds: Bounds, crsCode: string): boolean {
  const [minX, minY, maxX, maxY] = bounds;
  const [centerX, centerY] = getBoundsCenter(bounds);
  // The corners of a country-wide file lie outside the country, so the edge midpoints are tested.
  const midpoints: Coordinate[] = [
    [minX, centerY],
    [maxX, centerY],
    [centerX, minY],
    [centerX, maxY],
  ];
  const { toWgs84 } = getCrsTransform(crsCode);
  return midpoints.every((midpoint) => isInAreaOfUse(crsCode, toWgs84(midpoint)));
}

function isNearby(wgs84Center: Coordinate, { position }: LocationHints): boolean {
  return !!position && solveGeodesicInverse(position, wgs84Center).distanceM < NEARBY_DISTANCE_M;
}

/** Tells whether the coordinate bounds of a file fit a CRS, possibly with X and Y exchanged. */
export function checkBoundsInCrs(
  bounds: Bounds,
  crsCode: string,
  hints: LocationHints = {},
): BoundsCheck {
  const swappedBounds: Bounds = [bounds[1], bounds[0], bounds[3], bounds[2]];
  // Longitude and latitude are often valid in either order, and then only the hints tell.
  const [score = 0, swappedScore = 0] = [bounds, swappedBounds].map((candidateBounds) => {
    if (!areBoundsInAreaOfUse(candidateBounds, crsCode)) return 0;
    const center = getCrsTransform(crsCode).toWgs84(getBoundsCenter(candidateBounds));
    const isInProjectArea = isInAreaOfUse(hints.projectCrsCode ?? crsCode, center);
    return 1 + Number(isInProjectArea) + Number(isNearby(center, hints));
  });
  if (swappedScore > score) return 'swapped';
  return score > 0 ? 'inside' : 'outside';
}

/** Returns the codes of the systems in which a file's coordinates are plausible, the likeliest first. */
export function suggestCrsForBounds(bounds: Bounds, hints: LocationHints = {}): string[] {
  const candidates = IMPORT_CRS_LIST.filter(
    (crs) => crs.region !== 'europe' && areBoundsInAreaOfUse(bounds, crs.code),
  ).map((crs) => ({
    crs,
    center: getCrsTransform(crs.code).toWgs84(getBoundsCenter(bounds)),
  }));
  // The same coordinates are valid in all sixty UTM zones, so a worldwide projection needs a reason.
  const plausibleCandidates = candidates.filter(
    ({ crs, center }) =>
      crs.region !== 'world' ||
      crs.isGeographic ||
      isNearby(center, hints) ||
      isInAreaOfUse(LAMBERT_93_CRS_CODE, center),
  );
  const crsCodes = sortBy(
    plausibleCandidates,
    ({ crs }) => !crs.isGeographic && crs.region !== 'france',
  ).map(({ crs }) => crs.code);
  if (hints.projectCrsCode && areBoundsInAreaOfUse(bounds, hints.projectCrsCode)) {
    crsCodes.unshift(hints.projectCrsCode);
  }
  return sortBy(
    uniq(crsCodes),
    (crsCode) => !isNearby(getCrsTransform(crsCode).toWgs84(getBoundsCenter(bounds)), hints),
  ).slice(0, MAX_SUGGESTION_COUNT);
}

const MAIN_GEOID_BY_REGION: Partial<Record<CrsRegion, BundledGeoidId>> = {
  france: 'RAF20',
  antilles: 'RAGTBT2016',
  guiana: 'GGGUY15',
  reunion: 'RAR07',
  mayotte: 'GGM04',
  saintPierre: 'RASPM2018',
};

/** Returns the grid of the territory at `position`, else the main grid of the region of the CRS. */
export function suggestGeoid(crsCode: string, position: Coordinate | null): BundledGeoidId {
  const region = PROJECT_CRS_LIST.find(({ code }) => code === crsCode)?.region;
  // The extent of RAF20 covers neighbouring countries, whose users choose ETRS89 or their own CRS.
  if (region === undefined || region === 'europe') {
    return 'EGM96';
  }
  // A small island is listed after the main island whose area it overlaps.
  const localGeoid =
    position && isInAreaOfUse(crsCode, position)
      ? findLast(
          BUNDLED_GEOIDS,
          ({ id, areaOfUse }) => id !== 'EGM96' && isInArea(areaOfUse, position),
        )
      : undefined;
  return localGeoid?.id ?? MAIN_GEOID_BY_REGION[region] ?? 'EGM96';
}
