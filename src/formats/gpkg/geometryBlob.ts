// OGC GeoPackage, clause 2.1.3: a header with an optional envelope, then well-known binary (WKB).
import type { Geometry } from '@/domain/geometry/types';
import { createWkbCursor, encodeWkbList, readWkb } from '@/domain/geometry/wkb';
import { createDataView } from '@/formats/shared/bytes';

import { linearizeGeometry } from './linearizeGeometry';

const MAGIC_NUMBER = 0x4750;
const HEADER_BYTES = 8;
const LITTLE_ENDIAN_FLAG = 1;
const ENVELOPE_BYTES = [0, 32, 48, 48, 64];

/**
 * Returns the geometry or the members of a collection, not yet normalized. Throws a `RangeError`
 * for a bad blob.
 */
export function decodeGeometryBlob(blob: Uint8Array): Geometry[] {
  const cursor = createWkbCursor(blob);
  const { view } = cursor;
  if (view.getUint16(0) !== MAGIC_NUMBER) throw new RangeError('The blob has no GP magic number');
  cursor.byteOffset = HEADER_BYTES + (ENVELOPE_BYTES[(view.getUint8(3) >> 1) & 7] ?? 0);
  return linearizeGeometry(readWkb(cursor));
}

export function encodeGeometryBlobs(geometries: Geometry[], srsId: number): Uint8Array[] {
  const header = new Uint8Array(HEADER_BYTES);
  const view = createDataView(header);
  view.setUint16(0, MAGIC_NUMBER);
  view.setUint8(3, LITTLE_ENDIAN_FLAG);
  view.setInt32(4, srsId, true);
  const blobs = encodeWkbList(geometries, HEADER_BYTES);
  for (const blob of blobs) blob.set(header);
  return blobs;
}
