import type { Bounds, Coordinate } from '@/domain/geometry/types';

export interface Ellipsoid {
  name: string;
  semiMajorAxisM: number;
  inverseFlattening: number;
}

/** How geographic coordinates in a datum convert to WGS84. */
export type DatumShift =
  | { type: 'none' }
  | { type: 'ntfGrid' }
  /** The values of PROJ's `+towgs84`: metres, arc seconds and parts per million. */
  | { type: 'helmert'; parameters: number[] };

export interface Datum {
  /** The name of the geographic CRS, such as `RGF93`. */
  name: string;
  ogcName: string;
  esriName: string;
  esriGeographicName: string;
  ellipsoid: Ellipsoid;
  primeMeridianDeg: number;
  shift: DatumShift;
}

/** Named as in PROJ. */
export type ProjectionMethod =
  'tmerc' | 'lcc' | 'sterea' | 'somerc' | 'laea' | 'aea' | 'cass' | 'webmerc';

/** Named as in PROJ. Angles are in degrees and lengths in metres. */
export type ProjectionParameter = 'lat_0' | 'lon_0' | 'lat_1' | 'lat_2' | 'k_0' | 'x_0' | 'y_0';

export interface Projection {
  method: ProjectionMethod;
  parameters: Partial<Record<ProjectionParameter, number>>;
}

export interface CrsDefinition {
  datum: Datum;
  /** `null` for longitude and latitude in degrees. */
  projection: Projection | null;
  /** The length of one coordinate unit. It differs from 1 only for an imported file. */
  metresPerUnit: number;
}

export interface Crs extends CrsDefinition {
  /** `EPSG:2154` for a bundled CRS, or a PROJ string with a `+title` for any other. */
  code: string;
  epsgCode: number | null;
  /** `Lambert 93` */
  shortName: string;
  /** `RGF93 / Lambert 93` */
  name: string;
  isGeographic: boolean;
  /** In degrees. West exceeds east across the antimeridian. `null` when it is unknown. */
  areaOfUse: Bounds | null;
}

/** Keeps Z. X and Y are not finite when the coordinate is outside the domain of the projection. */
export type CoordinateTransform = (coordinate: Coordinate) => Coordinate;

export interface CrsTransform {
  fromWgs84: CoordinateTransform;
  toWgs84: CoordinateTransform;
}

export interface GridExtent {
  westDeg: number;
  southDeg: number;
  longitudeStepDeg: number;
  latitudeStepDeg: number;
  columnCount: number;
  rowCount: number;
}

/** Values at regular nodes, indexed from west to east and then from south to north. */
export interface NodeGrid extends GridExtent {
  /** Returns `NaN` for a node without data. */
  getNodeValue(nodeIndex: number): number;
}

/** Undulations in metres. */
export interface GeoidGrid extends NodeGrid {
  id: string;
}
