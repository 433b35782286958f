// OGC GeoPackage, clause 2.1.3: a header with an optional envelope, then well-known binary (WKB).
import { listPaths } from '@/domain/geometry/coordinates';
import type { Coordinate, Geometry } from '@/domain/geometry/types';
import { createDataView } from '@/formats/shared/bytes';
import { listSingleGeometries } from '@/formats/shared/geometryParts';

const MAGIC_NUMBER = 0x4750;
const HEADER_BYTES = 8;
const LITTLE_ENDIAN = 1;
const ENVELOPE_BYTES = [0, 32, 48, 48, 64];
/** Added to a WKB type code once for Z, twice for M and three times for both. */
const DIMENSION_STEP = 1000;
/** The byte order, the type code and one count. */
const WKB_HEADER_BYTES = 9;
/** In the order of their codes, from 1. The types that follow are curves and surfaces. */
const WKB_TYPES = [
  'Point',
  'LineString',
  'Polygon',
  'MultiPoint',
  'MultiLineString',
  'MultiPolygon',
  'GeometryCollection',
];

export interface RawGeometry {
  type: string;
  coordinates: unknown;
}

export class UnsupportedGeometryError extends Error {}

/** Returns the geometry, or the members of a collection. Throws a `RangeError` for a bad blob. */
export function decodeGeometryBlob(blob: Uint8Array): RawGeometry[] {
  const view = createDataView(blob);
  if (view.getUint16(0) !== MAGIC_NUMBER) throw new RangeError('The blob has no GP magic number');
  let byteOffset = HEADER_BYTES + (ENVELOPE_BYTES[(view.getUint8(3) >> 1) & 7] ?? 0);
  let isLittleEndian = true;
  let dimensionCode = 0;

  function readUint32(): number {
    byteOffset += 4;
    return view.getUint32(byteOffset - 4, isLittleEndian);
  }
  function readDouble(): number {
    byteOffset += 8;
    return view.getFloat64(byteOffset - 8, isLittleEndian);
  }
  function readList<Item>(readItem: () => Item): Item[] {
    const items: Item[] = [];
    for (let remaining = readUint32(); remaining > 0; remaining -= 1) items.push(readItem());
    return items;
  }
  function readPosition(): number[] {
    const position = [readDouble(), readDouble()];
    if (dimensionCode % 2 === 1) position.push(readDouble());
    if (dimensionCode >= 2) readDouble();
    return position;
  }
  function readGeometry(): RawGeometry[] {
    isLittleEndian = view.getUint8(byteOffset++) === LITTLE_ENDIAN;
    const typeCode = readUint32();
    const type = WKB_TYPES[(typeCode % DIMENSION_STEP) - 1];
    dimensionCode = Math.floor(typeCode / DIMENSION_STEP);
    if (!type || dimensionCode > 3) throw new UnsupportedGeometryError(`WKB ${typeCode}`);
    if (type === 'Point') return [{ type, coordinates: readPosition() }];
    if (type === 'LineString') return [{ type, coordinates: readList(readPosition) }];
    if (type === 'Polygon') return [{ type, coordinates: readList(() => readList(readPosition)) }];
    const members = readList(readGeometry).flat();
    if (type === 'GeometryCollection') return members;
    return [{ type, coordinates: members.map((member) => member.coordinates) }];
  }
  return readGeometry();
}

/** `isMultipart` also promotes a single geometry. With `hasZ`, a missing Z is written as 0. */
export function encodeGeometryBlob(
  geometry: Geometry,
  srsId: number,
  isMultipart: boolean,
  hasZ: boolean,
): Uint8Array {
  const parts = listSingleGeometries(geometry);
  let maxByteCount = HEADER_BYTES + WKB_HEADER_BYTES * (1 + parts.length);
  for (const path of listPaths(geometry)) maxByteCount += 4 + 24 * path.length;
  const blob = new Uint8Array(maxByteCount);
  const view = createDataView(blob);
  view.setUint16(0, MAGIC_NUMBER);
  view.setUint8(3, LITTLE_ENDIAN);
  view.setInt32(4, srsId, true);
  let byteOffset = HEADER_BYTES;

  function writeUint32(value: number): void {
    view.setUint32(byteOffset, value, true);
    byteOffset += 4;
  }
  function writeType(type: string): void {
    view.setUint8(byteOffset++, LITTLE_ENDIAN);
    writeUint32(WKB_TYPES.indexOf(type) + 1 + (hasZ ? DIMENSION_STEP : 0));
  }
  function writeList<Item>(items: Item[], writeItem: (item: Item) => void): void {
    writeUint32(items.length);
    items.forEach(writeItem);
  }
  function writePosition(position: Coordinate): void {
    view.setFloat64(byteOffset, position[0], true);
    view.setFloat64(byteOffset + 8, position[1], true);
    if (hasZ) view.setFloat64(byteOffset + 16, position[2] ?? 0, true);
    byteOffset += hasZ ? 24 : 16;
  }

  if (isMultipart) {
    writeType(`Multi${parts[0]?.type}`);
    writeUint32(parts.length);
  }
  for (const part of parts) {
    writeType(part.type);
    if (part.type === 'Point') writePosition(part.coordinates);
    else if (part.type === 'LineString') writeList(part.coordinates, writePosition);
    else writeList(part.coordinates, (ring) => writeList(ring, writePosition));
  }
  return blob.slice(0, byteOffset);
}
