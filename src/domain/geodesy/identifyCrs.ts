import clamp from 'lodash/clamp';
import snakeCase from 'lodash/snakeCase';

import { AppError } from '@/domain/errors/AppError';
import type { Coordinate } from '@/domain/geometry/types';

import { findCrsByEpsgCode, getCrs } from './crs';
import { type BundledCrs, IMPORT_CRS_LIST, WGS84_CRS_CODE } from './crsCatalogue';
import { parseCrsDefinition } from './parseCrsDefinition';
import { formatCustomCrsCode } from './projString';
import { createCrsTransform, getCrsTransform } from './transform';
import type { Crs, CrsDefinition, Datum } from './types';

/** Matches `EPSG:2154`, `urn:ogc:def:crs:EPSG::2154` and `http://…/def/crs/EPSG/0/2154`. */
const EPSG_IDENTIFIER_PATTERN = /^\S{0,60}EPSG[:/]\S{0,20}?(\d+)$/i;

/** The vertical part of `urn:ogc:def:crs,crs:EPSG::2154,crs:EPSG::5720` and `EPSG:2154+5720`. */
const VERTICAL_CODE_PATTERN = /(EPSG:+\d+)(,crs:\S+|\+\d+)$/i;

const PROBE_OFFSETS_DEG: Coordinate[] = [
  [-2, -1],
  [2, 1],
  [-1, 1],
];

const MATCH_TOLERANCE_M = 0.002;

/** Software spells the NTF zones with rounded parallels and either Clarke 1880 ellipsoid. */
const NTF_MATCH_TOLERANCE_M = 0.1;

function getOrigin({ datum, projection }: CrsDefinition): Coordinate {
  const { lon_0 = 0, lat_0 = 0 } = projection?.parameters ?? {};
  return [lon_0 + datum.primeMeridianDeg, lat_0];
}

/** Compares projected positions, because one projection has many spellings of its parameters. */
function listEquivalentSystems(definition: CrsDefinition): BundledCrs[] {
  const [longitudeDeg, latitudeDeg] = getOrigin(definition);
  const shiftType = definition.datum.shift.type;
  const toleranceM = shiftType === 'ntfGrid' ? NTF_MATCH_TOLERANCE_M : MATCH_TOLERANCE_M;
  const transform = createCrsTransform(definition);
  const probes = PROBE_OFFSETS_DEG.map(([eastDeg, northDeg]) => {
    const position: Coordinate = [longitudeDeg + eastDeg, clamp(latitudeDeg + northDeg, -89, 89)];
    return { position, expected: transform.fromWgs84(position) };
  });
  if (!probes.every(({ expected }) => expected.every(Number.isFinite))) {
    throw new AppError(
      'crs.errors.invalidDefinition',
      `projection=${JSON.stringify(definition.projection)} gives no finite coordinates`,
    );
  }
  return IMPORT_CRS_LIST.filter(
    (crs) =>
      crs.datum.shift.type === shiftType &&
      crs.projection?.method === definition.projection?.method &&
      Math.abs(getOrigin(crs)[0] - longitudeDeg) < 0.001 &&
      probes.every(({ position, expected }) => {
        const actual = getCrsTransform(crs.code).fromWgs84(position);
        return Math.hypot(actual[0] - expected[0], actual[1] - expected[1]) < toleranceM;
      }),
  );
}

function hasSameName(first: Datum, second: Datum): boolean {
  return (
    snakeCase(first.ogcName) === snakeCase(second.ogcName) || first.esriName === second.esriName
  );
}

/**
 * Identifies the content of a `.prj` file, WKT, a PROJ string or an EPSG identifier. A definition
 * is matched by its parameters, and becomes a custom CRS when no bundled one has them.
 * Throws an `AppError` that names an unknown code, datum or projection.
 */
export function identifyCrs(definitionText: string): Crs {
  const text = definitionText.trim().replace(VERTICAL_CODE_PATTERN, '$1');
  if (/^\S{0,60}CRS:?84h?$/i.test(text)) {
    return getCrs(WGS84_CRS_CODE);
  }
  const epsgCode = EPSG_IDENTIFIER_PATTERN.exec(text)?.[1];
  if (epsgCode) {
    return findCrsByEpsgCode(Number(epsgCode)) ?? getCrs(`EPSG:${epsgCode}`);
  }
  const definition = parseCrsDefinition(text);
  // A UTM zone has the same coordinates in several datums, and only then does the name decide.
  const systems = listEquivalentSystems(definition);
  return (
    systems.find((crs) => hasSameName(crs.datum, definition.datum)) ??
    systems.find((crs) => crs.region === 'world') ??
    systems[0] ??
    getCrs(formatCustomCrsCode(definition, definition.title ?? definition.datum.name))
  );
}
