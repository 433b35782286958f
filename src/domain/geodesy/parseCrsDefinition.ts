import round from 'lodash/round';
import proj4 from 'proj4';

import { AppError } from '@/domain/errors/AppError';
import { toDegrees } from '@/domain/geometry/angles';

import { GRS80_ELLIPSOID, NTF, WGS84 } from './datums';
import type {
  CrsDefinition,
  Datum,
  DatumShift,
  Ellipsoid,
  Projection,
  ProjectionMethod,
} from './types';

/** The members of a proj4 projection that are read here. Angles are in radians. */
interface ParsedProjection {
  projName: string;
  names: string[];
  name?: string;
  title?: string;
  datumCode?: string;
  datum_params?: (string | number)[] | null;
  nadgrids?: string;
  ellps: string;
  a: number;
  b: number;
  from_greenwich?: number;
  axis: string;
  units?: string;
  to_meter?: number;
  lat0: number;
  long0: number;
  longc?: number;
  lat1?: number;
  lat2?: number;
  lat_ts?: number;
  alpha?: number;
  k0: number;
  x0: number;
  y0: number;
}

export interface ParsedCrsDefinition extends CrsDefinition {
  /** The name that the text states. */
  title: string | null;
}

const MAX_DEFINITION_LENGTH = 20_000;
const WGS84_SEMI_MINOR_AXIS_M = 6356752.314;

/** Modern national frames differ from WGS84 by less than this, and count as equal to it. */
const MAX_EQUIVALENT_SHIFT_M = 3;

/** Keyed by one of the names under which proj4 registers the method. */
const METHOD_BY_PROJ4_NAME: Record<string, ProjectionMethod> = {
  tmerc: 'tmerc',
  etmerc: 'tmerc',
  utm: 'tmerc',
  lcc: 'lcc',
  sterea: 'sterea',
  somerc: 'somerc',
  laea: 'laea',
  aea: 'aea',
  cass: 'cass',
};

const DATUM_NAME_PATTERN = /(?:DATUM|ENSEMBLE)\s*\[\s*"(?:D_)?([^"]+?)(?: ensemble)?"/i;

const NTF_NAME_PATTERN = /(^|[^a-z])ntf|nouvelle.triangulation/i;

/** The EPSG datums that have the ellipsoid of WGS84 but lie up to hundreds of metres from it. */
const SHIFTED_GRS80_DATUM_PATTERN =
  /ggrs|greek|israel|isr93|ig05|vietnam.2000|kuwait.utility|^ngn$|^national geodetic network$|cyprus|st87/i;

function createInvalidDefinitionError(text: string, cause?: unknown): AppError {
  const message = `Cannot parse the CRS definition text=${text.slice(0, 80)}`;
  return new AppError('crs.errors.invalidDefinition', message, {}, cause);
}

function parseWithProj4(text: string): ParsedProjection {
  if (text.length > MAX_DEFINITION_LENGTH) {
    throw createInvalidDefinitionError(text);
  }
  try {
    return new proj4.Proj(text) as unknown as ParsedProjection;
  } catch (error) {
    throw createInvalidDefinitionError(text, error);
  }
}

/** Removes the rounding noise of the conversion to radians and back. */
function toRoundedDegrees(angleRad: number): number {
  return round(toDegrees(angleRad), 12);
}

function readEllipsoid({ a, b, ellps }: ParsedProjection): Ellipsoid {
  const inverseFlattening = round(a / (a - b), 9);
  const knownEllipsoid = [GRS80_ELLIPSOID, WGS84.ellipsoid, NTF.ellipsoid].find(
    (ellipsoid) =>
      ellipsoid.semiMajorAxisM === a &&
      Math.abs(ellipsoid.inverseFlattening - inverseFlattening) < 5e-7,
  );
  return knownEllipsoid ?? { name: ellps, semiMajorAxisM: a, inverseFlattening };
}

function readDatumShift(parsed: ParsedProjection, text: string, datumName: string): DatumShift {
  const parameters = (parsed.datum_params ?? []).map(Number);
  const hasShift = parameters.some((value) => value !== 0);
  // proj4 also supplies shifts for datums that it knows by name, but they are wrong by metres.
  const isShiftStated =
    /towgs84|abridgedtransformation/i.test(text) &&
    [3, 7].includes(parameters.length) &&
    parameters.every(Number.isFinite);
  if (hasShift && isShiftStated) {
    return { type: 'helmert', parameters };
  }
  const hasWgs84Ellipsoid =
    parsed.a === WGS84.ellipsoid.semiMajorAxisM &&
    Math.abs(parsed.b - WGS84_SEMI_MINOR_AXIS_M) < 0.05;
  if (
    hasWgs84Ellipsoid &&
    Math.hypot(...parameters.slice(0, 3)) < MAX_EQUIVALENT_SHIFT_M &&
    !parsed.nadgrids &&
    !SHIFTED_GRS80_DATUM_PATTERN.test(datumName)
  ) {
    return { type: 'none' };
  }
  throw new AppError('crs.errors.unknownDatum', `No shift to WGS84 for datumName=${datumName}`, {
    datumName,
  });
}

function readDatum(parsed: ParsedProjection, text: string): Datum {
  const statedName = DATUM_NAME_PATTERN.exec(text)?.[1] ?? parsed.datumCode;
  const ellipsoid = readEllipsoid(parsed);
  const primeMeridianDeg = toRoundedDegrees(parsed.from_greenwich ?? 0);
  const hasParisMeridian = Math.abs(primeMeridianDeg - NTF.primeMeridianDeg) < 1e-6;
  if (
    NTF_NAME_PATTERN.test(`${statedName} ${parsed.nadgrids}`) ||
    (hasParisMeridian && ellipsoid === NTF.ellipsoid)
  ) {
    return NTF;
  }
  if (/^(wgs|world geodetic system).?(19)?84$/i.test(statedName ?? '') && primeMeridianDeg === 0) {
    return WGS84;
  }
  const ogcName = statedName ?? `Unknown_based_on_${ellipsoid.name.replace(/ /g, '_')}_ellipsoid`;
  const name = (statedName ?? ellipsoid.name).replace(/_/g, ' ');
  return {
    name,
    ogcName,
    esriName: `D_${ogcName}`,
    esriGeographicName: `GCS_${ogcName}`,
    ellipsoid,
    primeMeridianDeg,
    shift: readDatumShift(parsed, text, name),
  };
}

function readMethod({ names, projName, alpha, axis }: ParsedProjection): ProjectionMethod {
  // WKT describes the Swiss projection as an oblique Mercator with an azimuth of 90°.
  if (/azimuth.center|variant b/i.test(projName) && toRoundedDegrees(alpha ?? 0) === 90) {
    return 'somerc';
  }
  const method = names.map((name) => METHOD_BY_PROJ4_NAME[name]).find(Boolean);
  const hasReversedAxis = /[ws]/.test(axis) || /orientated/i.test(projName);
  // proj4 takes ESRI's Stereographic_North_Pole for an oblique stereographic projection.
  const isPolar = /pole/i.test(projName);
  if (!method || hasReversedAxis || isPolar) {
    throw new AppError(
      'crs.errors.unsupportedProjection',
      `Unsupported projName=${projName} with axis=${axis}`,
      { projectionName: projName.replace(/_/g, ' ') },
    );
  }
  return method;
}

function readProjection(parsed: ParsedProjection, datum: Datum): Projection {
  const method = readMethod(parsed);
  // Some NTF definitions count their central meridian from Greenwich instead of Paris.
  const centralMeridianRad = (parsed.longc ?? parsed.long0) + (parsed.from_greenwich ?? 0);
  const parameters: Projection['parameters'] = {
    lat_0: toRoundedDegrees(parsed.lat0),
    lon_0: round(toDegrees(centralMeridianRad) - datum.primeMeridianDeg, 12),
    x_0: parsed.x0,
    y_0: parsed.y0,
  };
  if (parsed.k0 !== 1) parameters.k_0 = parsed.k0;
  if (method === 'lcc' || method === 'aea') {
    const firstParallelRad = parsed.lat1 ?? parsed.lat0;
    const secondParallelRad = parsed.lat2 ?? firstParallelRad;
    parameters.lat_1 = toRoundedDegrees(firstParallelRad);
    const isTangentAtOrigin = firstParallelRad === parsed.lat0 && secondParallelRad === parsed.lat0;
    if (method === 'aea' || !isTangentAtOrigin) {
      parameters.lat_2 = toRoundedDegrees(secondParallelRad);
    }
  }
  return { method, parameters };
}

function isWebMercator(parsed: ParsedProjection): boolean {
  const isSpherical = parsed.a === parsed.b || /auxiliary.sphere|pseudo/i.test(parsed.projName);
  const hasOffset = [parsed.long0, parsed.lat_ts, parsed.x0, parsed.y0].some(Boolean);
  return (
    parsed.names.includes('merc') &&
    parsed.a === WGS84.ellipsoid.semiMajorAxisM &&
    isSpherical &&
    !hasOffset
  );
}

/** Reads WKT or a PROJ string. Throws an `AppError` that names whatever the app cannot convert. */
export function parseCrsDefinition(text: string): ParsedCrsDefinition {
  const parsed = parseWithProj4(text);
  const title =
    /^\w+\s*\[\s*"([^"]+)"/.exec(text)?.[1]?.replace(/_/g, ' ') ??
    /\+title=([^+]+)/.exec(text)?.[1]?.trim() ??
    null;
  if (isWebMercator(parsed)) {
    const projection: Projection = { method: 'webmerc', parameters: {} };
    return { title, datum: WGS84, projection, metresPerUnit: 1 };
  }
  if (parsed.projName === 'identity') {
    throw new AppError('crs.errors.localSystem', `The CRS title=${title} has no datum`);
  }
  const datum = readDatum(parsed, text);
  if (parsed.projName !== 'longlat') {
    const projection = readProjection(parsed, datum);
    return { title, datum, projection, metresPerUnit: parsed.to_meter ?? 1 };
  }
  if (datum.primeMeridianDeg !== 0 || !/^(deg|decimal|m$)/i.test(parsed.units ?? 'degree')) {
    throw new AppError(
      'crs.errors.unsupportedAngles',
      `Unsupported units=${parsed.units} or primeMeridianDeg=${datum.primeMeridianDeg}`,
    );
  }
  return { title, datum, projection: null, metresPerUnit: 1 };
}
