/** `[x, y]` or `[x, y, z]`. In WGS84, x is the longitude. A missing Z is absent, never 0. */
export type Coordinate = [number, number] | [number, number, number];

/** `[west, south, east, north]`, or `[minX, minY, maxX, maxY]` in a projected CRS. */
export type Bounds = [number, number, number, number];

/** A GeoJSON geometry. A ring repeats its first coordinate as its last. */
export type Geometry =
  | { type: 'Point'; coordinates: Coordinate }
  | { type: 'MultiPoint'; coordinates: Coordinate[] }
  | { type: 'LineString'; coordinates: Coordinate[] }
  | { type: 'MultiLineString'; coordinates: Coordinate[][] }
  | { type: 'Polygon'; coordinates: Coordinate[][] }
  | { type: 'MultiPolygon'; coordinates: Coordinate[][][] };

export const GEOMETRY_TYPES = ['point', 'line', 'polygon'] as const;

/** The dimension of a geometry, whether it has one part or several. */
export type GeometryType = (typeof GEOMETRY_TYPES)[number];
