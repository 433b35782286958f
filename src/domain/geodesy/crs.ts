import memoize from 'lodash/memoize';
import range from 'lodash/range';

import { AppError } from '@/domain/errors/AppError';
import type { Bounds, Coordinate } from '@/domain/geometry/types';

import { type BundledCrs, IMPORT_CRS_LIST } from './crsCatalogue';
import { parseCrsDefinition } from './parseCrsDefinition';
import type { Crs } from './types';

const CRS_BY_CODE = new Map(IMPORT_CRS_LIST.map((crs) => [crs.code, crs]));

/** Later realisations, 3D and compound systems that have the coordinates of a bundled CRS. */
const EPSG_ALIASES = new Map<number, number>([
  ...[9793, 9794, 5698, 5699].map((alias) => [alias, 2154] as const),
  ...range(9).map((zoneIndex) => [9822 + zoneIndex, 3942 + zoneIndex] as const),
  ...range(9).map((zoneIndex) => [9842 + zoneIndex, 3942 + zoneIndex] as const),
  ...[4979, 4171, 4965, 9777, 9782, 4258, 4937, 5489, 4624, 4627, 4470, 4463, 4749, 4687, 8900].map(
    (alias) => [alias, 4326] as const,
  ),
  ...[3785, 900913, 102100].map((alias) => [alias, 3857] as const),
]);

/** EPSG's areas follow the coast and the zone limits closely, and omit islands such as Ouessant. */
const AREA_OF_USE_MARGIN_DEG = 0.5;

const getCustomCrs = memoize((crsCode: string): Crs => {
  const { title, ...definition } = parseCrsDefinition(crsCode);
  const name = title ?? crsCode;
  return {
    ...definition,
    code: crsCode,
    epsgCode: null,
    shortName: name,
    name,
    isGeographic: definition.projection === null,
    areaOfUse: null,
  };
});

export function findCrsByEpsgCode(epsgCode: number): BundledCrs | null {
  return CRS_BY_CODE.get(`EPSG:${EPSG_ALIASES.get(epsgCode) ?? epsgCode}`) ?? null;
}

/** `crsCode` is the code of a bundled CRS, or a PROJ string. */
export function getCrs(crsCode: string): Crs {
  const crs = crsCode.startsWith('+') ? getCustomCrs(crsCode) : CRS_BY_CODE.get(crsCode);
  if (!crs) {
    throw new AppError('crs.errors.unknownCode', `No bundled CRS has crsCode=${crsCode}`, {
      crsCode,
    });
  }
  return crs;
}

export function isInArea(area: Bounds, wgs84Coordinate: Coordinate, marginDeg = 0): boolean {
  const longitudeDeg = wgs84Coordinate[0];
  const latitudeDeg = wgs84Coordinate[1];
  const isEastOfWestEdge = longitudeDeg >= area[0] - marginDeg;
  const isWestOfEastEdge = longitudeDeg <= area[2] + marginDeg;
  const crossesAntimeridian = area[0] > area[2];
  return (
    (crossesAntimeridian
      ? isEastOfWestEdge || isWestOfEastEdge
      : isEastOfWestEdge && isWestOfEastEdge) &&
    latitudeDeg >= Math.max(area[1] - marginDeg, -90) &&
    latitudeDeg <= Math.min(area[3] + marginDeg, 90)
  );
}

const WORLD_AREA: Bounds = [-180, -90, 180, 90];

/** Returns false for a `NaN` coordinate. A CRS without a known area is valid worldwide. */
export function isInAreaOfUse(crsCode: string, wgs84Coordinate: Coordinate): boolean {
  return isInArea(getCrs(crsCode).areaOfUse ?? WORLD_AREA, wgs84Coordinate, AREA_OF_USE_MARGIN_DEG);
}
