import { computeBounds, listPaths, mergeBounds } from '@/domain/geometry/coordinates';
import type { Bounds, Coordinate, Geometry } from '@/domain/geometry/types';
import { createDataView } from '@/formats/shared/bytes';
import { orientRings } from '@/formats/shared/rings';

import {
  BOUNDS_OFFSET,
  FILE_CODE,
  FILE_HEADER_BYTES,
  FILE_HEADER_OFFSETS,
  getPointsOffset,
  getRangeBytes,
  MULTIPOINT,
  MULTIPOINT_COUNT_OFFSET,
  PART_COUNT_OFFSET,
  PART_STARTS_OFFSET,
  POINT,
  POINT_COUNT_OFFSET,
  RECORD_HEADER_BYTES,
  WORD_BYTES,
  Z_TYPE_OFFSET,
} from './shpLayout';

const FILE_VERSION = 1000;

interface ShapeLayout {
  parts: Coordinate[][];
  bounds: Bounds;
  pointCount: number;
  /** The offsets count from the start of the record content. */
  pointsOffset: number;
  zOffset: number;
  contentBytes: number;
}

export interface ShapeEncoder {
  hasZ: boolean;
  /** Returns the next records of the `.shp` file. */
  encodeRecords(geometries: Geometry[]): Uint8Array;
  /** Returns the `.shp` header for the records encoded so far. */
  encodeHeader(): Uint8Array;
  /** Returns the whole `.shx` file, in chunks. */
  encodeIndex(): Uint8Array[];
}

function listParts(geometry: Geometry): Coordinate[][] {
  if (geometry.type === 'Polygon') return orientRings(geometry.coordinates, 'clockwise');
  if (geometry.type !== 'MultiPolygon') return listPaths(geometry);
  return geometry.coordinates.flatMap((rings) => orientRings(rings, 'clockwise'));
}

function computeLayout(geometry: Geometry, baseType: number, hasZ: boolean): ShapeLayout {
  const parts = listParts(geometry);
  let pointCount = 0;
  for (const part of parts) pointCount += part.length;
  const pointsOffset = getPointsOffset(baseType, parts.length);
  const pointsEndOffset = pointsOffset + 16 * pointCount;
  const zOffset = pointsEndOffset + getRangeBytes(baseType);
  const contentBytes = hasZ ? zOffset + 8 * pointCount : pointsEndOffset;
  return {
    parts,
    bounds: computeBounds(geometry),
    pointCount,
    pointsOffset,
    zOffset,
    contentBytes,
  };
}

function writeDoubles(view: DataView, byteOffset: number, values: number[]): void {
  values.forEach((value, index) => view.setFloat64(byteOffset + 8 * index, value, true));
}

function writeCounts(
  view: DataView,
  byteOffset: number,
  baseType: number,
  layout: ShapeLayout,
): void {
  if (baseType === MULTIPOINT) {
    view.setUint32(byteOffset + MULTIPOINT_COUNT_OFFSET, layout.pointCount, true);
    return;
  }
  view.setUint32(byteOffset + PART_COUNT_OFFSET, layout.parts.length, true);
  view.setUint32(byteOffset + POINT_COUNT_OFFSET, layout.pointCount, true);
  let firstPointIndex = 0;
  layout.parts.forEach((part, partIndex) => {
    view.setUint32(byteOffset + PART_STARTS_OFFSET + 4 * partIndex, firstPointIndex, true);
    firstPointIndex += part.length;
  });
}

/** Encodes geometries of one shape type. With `hasZ`, a missing Z is written as 0. */
export function createShapeEncoder(baseType: number, hasZ: boolean): ShapeEncoder {
  const shapeType = hasZ ? baseType + Z_TYPE_OFFSET : baseType;
  const indexChunks: Uint8Array[] = [];
  let fileBytes = FILE_HEADER_BYTES;
  let recordCount = 0;
  let fileBounds: Bounds | null = null;
  let fileMinZ = Infinity;
  let fileMaxZ = -Infinity;

  function writeContent(view: DataView, byteOffset: number, layout: ShapeLayout): void {
    let pointOffset = byteOffset + layout.pointsOffset;
    let zOffset = byteOffset + layout.zOffset;
    let minZ = Infinity;
    let maxZ = -Infinity;
    for (const part of layout.parts) {
      for (const coordinate of part) {
        const z = coordinate[2] ?? 0;
        view.setFloat64(pointOffset, coordinate[0], true);
        view.setFloat64(pointOffset + 8, coordinate[1], true);
        if (hasZ) view.setFloat64(zOffset, z, true);
        if (z < minZ) minZ = z;
        if (z > maxZ) maxZ = z;
        pointOffset += 16;
        zOffset += 8;
      }
    }
    view.setUint32(byteOffset, shapeType, true);
    if (baseType !== POINT) {
      writeDoubles(view, byteOffset + BOUNDS_OFFSET, layout.bounds);
      writeCounts(view, byteOffset, baseType, layout);
      if (hasZ) writeDoubles(view, byteOffset + layout.zOffset - 16, [minZ, maxZ]);
    }
    fileBounds = mergeBounds(fileBounds ?? layout.bounds, layout.bounds);
    if (minZ < fileMinZ) fileMinZ = minZ;
    if (maxZ > fileMaxZ) fileMaxZ = maxZ;
  }

  function encodeFileHeader(lengthBytes: number): Uint8Array {
    const header = new Uint8Array(FILE_HEADER_BYTES);
    const view = createDataView(header);
    view.setUint32(0, FILE_CODE);
    view.setUint32(FILE_HEADER_OFFSETS.length, lengthBytes / WORD_BYTES);
    view.setUint32(FILE_HEADER_OFFSETS.version, FILE_VERSION, true);
    view.setUint32(FILE_HEADER_OFFSETS.shapeType, shapeType, true);
    if (fileBounds)
      writeDoubles(view, FILE_HEADER_OFFSETS.bounds, [...fileBounds, fileMinZ, fileMaxZ]);
    return header;
  }

  function encodeRecords(geometries: Geometry[]): Uint8Array {
    const layouts = geometries.map((geometry) => computeLayout(geometry, baseType, hasZ));
    const index = new Uint8Array(layouts.length * RECORD_HEADER_BYTES);
    const records = new Uint8Array(
      layouts.reduce((byteCount, layout) => byteCount + layout.contentBytes, index.length),
    );
    const indexView = createDataView(index);
    const view = createDataView(records);
    let byteOffset = 0;
    layouts.forEach((layout, layoutIndex) => {
      const contentWords = layout.contentBytes / WORD_BYTES;
      recordCount += 1;
      indexView.setUint32(layoutIndex * RECORD_HEADER_BYTES, (fileBytes + byteOffset) / WORD_BYTES);
      indexView.setUint32(layoutIndex * RECORD_HEADER_BYTES + 4, contentWords);
      view.setUint32(byteOffset, recordCount);
      view.setUint32(byteOffset + 4, contentWords);
      writeContent(view, byteOffset + RECORD_HEADER_BYTES, layout);
      byteOffset += RECORD_HEADER_BYTES + layout.contentBytes;
    });
    indexChunks.push(index);
    fileBytes += records.length;
    return records;
  }

  return {
    hasZ,
    encodeRecords,
    encodeHeader: () => encodeFileHeader(fileBytes),
    encodeIndex: () => [
      encodeFileHeader(FILE_HEADER_BYTES + recordCount * RECORD_HEADER_BYTES),
      ...indexChunks,
    ],
  };
}
