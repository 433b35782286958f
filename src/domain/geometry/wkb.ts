// Well-known binary (WKB), with the ISO 13249-3 type codes for Z and M.
import { listPaths } from './coordinates';
import { isMultipart, listSingleGeometries } from './geometryParts';
import type { Coordinate, Geometry } from './types';

const LITTLE_ENDIAN = 1;
/** Added to a type code once for Z, twice for M and three times for both. */
const DIMENSION_STEP = 1000;
/** The byte order, the type code and one count. */
const HEADER_BYTES = 9;
const COUNT_BYTES = 4;
const XY_BYTES = 16;
const XYZ_BYTES = 24;

/** In the order of their codes, from 1. The types that follow are 3D surfaces. */
const WKB_TYPES = [
  'Point',
  'LineString',
  'Polygon',
  'MultiPoint',
  'MultiLineString',
  'MultiPolygon',
  'GeometryCollection',
  'CircularString',
  'CompoundCurve',
  'CurvePolygon',
  'MultiCurve',
  'MultiSurface',
] as const;

type ContainerType = Exclude<(typeof WKB_TYPES)[number], Geometry['type'] | 'CircularString'>;

export type WkbGeometry =
  | Geometry
  | { type: 'CircularString'; coordinates: Coordinate[] }
  | { type: ContainerType; geometries: WkbGeometry[] };

/** The position of the next read or write. */
export interface WkbCursor {
  view: DataView;
  byteOffset: number;
  isLittleEndian: boolean;
  hasZ: boolean;
  positionBytes: number;
}

export class UnsupportedGeometryError extends Error {}

export function createWkbCursor(bytes: Uint8Array): WkbCursor {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return { view, byteOffset: 0, isLittleEndian: true, hasZ: false, positionBytes: XY_BYTES };
}

function readUint32(cursor: WkbCursor): number {
  cursor.byteOffset += COUNT_BYTES;
  return cursor.view.getUint32(cursor.byteOffset - COUNT_BYTES, cursor.isLittleEndian);
}

function readList<Item>(cursor: WkbCursor, readItem: (cursor: WkbCursor) => Item): Item[] {
  const items: Item[] = [];
  for (let remaining = readUint32(cursor); remaining > 0; remaining -= 1) {
    items.push(readItem(cursor));
  }
  return items;
}

function readPosition(cursor: WkbCursor): Coordinate {
  const { view, byteOffset, isLittleEndian } = cursor;
  const x = view.getFloat64(byteOffset, isLittleEndian);
  const y = view.getFloat64(byteOffset + 8, isLittleEndian);
  const z = cursor.hasZ ? view.getFloat64(byteOffset + XY_BYTES, isLittleEndian) : NaN;
  cursor.byteOffset += cursor.positionBytes;
  return Number.isNaN(z) ? [x, y] : [x, y, z];
}

function readPath(cursor: WkbCursor): Coordinate[] {
  return readList(cursor, readPosition);
}

function readType(cursor: WkbCursor): WkbGeometry['type'] {
  cursor.isLittleEndian = cursor.view.getUint8(cursor.byteOffset++) === LITTLE_ENDIAN;
  const typeCode = readUint32(cursor);
  const type = WKB_TYPES[(typeCode % DIMENSION_STEP) - 1];
  const dimensionCode = Math.floor(typeCode / DIMENSION_STEP);
  if (!type || dimensionCode > 3) throw new UnsupportedGeometryError(`WKB typeCode=${typeCode}`);
  cursor.hasZ = dimensionCode % 2 === 1;
  cursor.positionBytes = (cursor.hasZ ? XYZ_BYTES : XY_BYTES) + (dimensionCode >= 2 ? 8 : 0);
  return type;
}

/** Drops M values and each Z that is NaN. Throws a `RangeError` when the bytes end early. */
export function readWkb(cursor: WkbCursor): WkbGeometry {
  const type = readType(cursor);
  if (type === 'Point') return { type, coordinates: readPosition(cursor) };
  if (type === 'LineString') return { type, coordinates: readPath(cursor) };
  if (type === 'CircularString') return { type, coordinates: readPath(cursor) };
  if (type === 'Polygon') return { type, coordinates: readList(cursor, readPath) };
  const geometries = readList(cursor, readWkb);
  if (type !== 'MultiPoint' && type !== 'MultiLineString' && type !== 'MultiPolygon') {
    return { type, geometries };
  }
  const coordinates = (geometries as Geometry[]).map((member) => member.coordinates);
  return { type, coordinates } as Geometry;
}

function writeUint32(cursor: WkbCursor, value: number): void {
  cursor.view.setUint32(cursor.byteOffset, value, true);
  cursor.byteOffset += COUNT_BYTES;
}

function writeType(cursor: WkbCursor, type: Geometry['type']): void {
  cursor.view.setUint8(cursor.byteOffset++, LITTLE_ENDIAN);
  writeUint32(cursor, WKB_TYPES.indexOf(type) + 1 + (cursor.hasZ ? DIMENSION_STEP : 0));
}

function writeList<Item>(
  cursor: WkbCursor,
  items: Item[],
  writeItem: (cursor: WkbCursor, item: Item) => void,
): void {
  writeUint32(cursor, items.length);
  for (const item of items) writeItem(cursor, item);
}

function writePosition(cursor: WkbCursor, position: Coordinate): void {
  const { view, byteOffset, hasZ } = cursor;
  view.setFloat64(byteOffset, position[0], true);
  view.setFloat64(byteOffset + 8, position[1], true);
  if (hasZ) view.setFloat64(byteOffset + XY_BYTES, position[2] ?? NaN, true);
  cursor.byteOffset += hasZ ? XYZ_BYTES : XY_BYTES;
}

function writePath(cursor: WkbCursor, path: Coordinate[]): void {
  writeList(cursor, path, writePosition);
}

function writeGeometry(cursor: WkbCursor, geometry: Geometry): void {
  writeType(cursor, geometry.type);
  if (geometry.type === 'Point') writePosition(cursor, geometry.coordinates);
  else if (geometry.type === 'LineString') writePath(cursor, geometry.coordinates);
  else if (geometry.type === 'Polygon') writeList(cursor, geometry.coordinates, writePath);
  else writeList(cursor, listSingleGeometries(geometry), writeGeometry);
}

function hasAnyZ(path: Coordinate[]): boolean {
  return path.some((coordinate) => coordinate.length === 3);
}

function computeMaxByteCount(geometry: Geometry): number {
  const memberCount = isMultipart(geometry.type) ? geometry.coordinates.length : 0;
  let byteCount = HEADER_BYTES * (1 + memberCount);
  for (const path of listPaths(geometry)) byteCount += COUNT_BYTES + XYZ_BYTES * path.length;
  return byteCount;
}

/**
 * Returns the WKB of each geometry, after `prefixBytes` zeros. The results share one buffer. In a
 * geometry where only some vertices have a Z, the others get NaN.
 */
export function encodeWkbList(geometries: Geometry[], prefixBytes = 0): Uint8Array[] {
  let maxByteCount = 0;
  for (const geometry of geometries) maxByteCount += prefixBytes + computeMaxByteCount(geometry);
  const bytes = new Uint8Array(maxByteCount);
  const cursor = createWkbCursor(bytes);
  return geometries.map((geometry) => {
    const startOffset = cursor.byteOffset;
    cursor.byteOffset += prefixBytes;
    cursor.hasZ = listPaths(geometry).some(hasAnyZ);
    writeGeometry(cursor, geometry);
    return bytes.subarray(startOffset, cursor.byteOffset);
  });
}
