import type { Coordinate, Geometry } from '@/domain/geometry/types';
import type { NoticeLog } from '@/formats/notices';
import { normalizeGeometry } from '@/formats/shared/normalizeGeometry';
import { groupRings } from '@/formats/shared/rings';

import {
  getPointsOffset,
  getRangeBytes,
  M_TYPE_OFFSET,
  MULTIPATCH,
  MULTIPOINT,
  MULTIPOINT_COUNT_OFFSET,
  NULL_SHAPE,
  PART_COUNT_OFFSET,
  PART_STARTS_OFFSET,
  POINT,
  POINT_COUNT_OFFSET,
  POLYGON,
  POLYLINE,
  Z_TYPE_OFFSET,
} from './shpLayout';

const SHAPE_TYPES = new Set(
  [POINT, POLYLINE, POLYGON, MULTIPOINT].flatMap((type) => [
    type,
    type + Z_TYPE_OFFSET,
    type + M_TYPE_OFFSET,
  ]),
);
/** A smaller value means "no data". */
const MIN_DATA_VALUE = -1e38;

interface ShapeContent {
  baseType: number;
  parts: Coordinate[][];
  hasMeasures: boolean;
}

function splitIntoParts(view: DataView, points: Coordinate[], partCount: number): Coordinate[][] {
  const startIndexes: number[] = [];
  for (let partIndex = 0; partIndex < partCount; partIndex += 1) {
    startIndexes.push(view.getUint32(PART_STARTS_OFFSET + 4 * partIndex, true));
  }
  return startIndexes.map((startIndex, partIndex) =>
    points.slice(startIndex, startIndexes[partIndex + 1]),
  );
}

function readContent(view: DataView, shapeType: number): ShapeContent {
  const baseType = shapeType % Z_TYPE_OFFSET;
  const hasZ = shapeType - baseType === Z_TYPE_OFFSET;
  const hasParts = baseType === POLYLINE || baseType === POLYGON;
  const partCount = hasParts ? view.getUint32(PART_COUNT_OFFSET, true) : 0;
  const pointCount =
    baseType === POINT
      ? 1
      : view.getUint32(hasParts ? POINT_COUNT_OFFSET : MULTIPOINT_COUNT_OFFSET, true);
  const pointsOffset = getPointsOffset(baseType, partCount);
  const zOffset = pointsOffset + 16 * pointCount + getRangeBytes(baseType);
  const mOffset = hasZ ? zOffset + 8 * pointCount + getRangeBytes(baseType) : zOffset;

  const points: Coordinate[] = [];
  for (let index = 0; index < pointCount; index += 1) {
    const x = view.getFloat64(pointsOffset + 16 * index, true);
    const y = view.getFloat64(pointsOffset + 16 * index + 8, true);
    const z = hasZ ? view.getFloat64(zOffset + 8 * index, true) : NaN;
    points.push(z > MIN_DATA_VALUE ? [x, y, z] : [x, y]);
  }
  const parts = partCount > 1 ? splitIntoParts(view, points, partCount) : [points];
  const lastMOffset = mOffset + 8 * (pointCount - 1);
  const lastM = lastMOffset + 8 <= view.byteLength ? view.getFloat64(lastMOffset, true) : 0;
  return { baseType, parts, hasMeasures: lastM > MIN_DATA_VALUE && lastM !== 0 };
}

function createGeometry({ baseType, parts }: ShapeContent): Geometry | null {
  if (baseType === POINT) return normalizeGeometry('Point', parts[0]?.[0]);
  if (baseType === MULTIPOINT) return normalizeGeometry('MultiPoint', parts[0]);
  const members = baseType === POLYGON ? groupRings(parts) : parts;
  const type = baseType === POLYGON ? 'Polygon' : 'LineString';
  return members.length === 1
    ? normalizeGeometry(type, members[0])
    : normalizeGeometry(`Multi${type}`, members);
}

/**
 * Decodes the content of one record. Returns `null` for a shape that it skips, after adding the
 * cause to `warnings`. Throws a `RangeError` when the content is inconsistent.
 */
export function decodeShape(
  view: DataView,
  featureNumber: number,
  warnings: NoticeLog,
): Geometry | null {
  const shapeType = view.byteLength === 0 ? NULL_SHAPE : view.getUint32(0, true);
  if (shapeType === MULTIPATCH) {
    warnings.addNotice('unsupportedType', { text: 'MultiPatch' });
    return null;
  }
  if (shapeType === NULL_SHAPE) {
    warnings.addNotice('noGeometry', { featureNumber });
    return null;
  }
  if (!SHAPE_TYPES.has(shapeType)) {
    throw new RangeError(`Unknown shapeType=${shapeType}`);
  }
  const content = readContent(view, shapeType);
  const geometry = createGeometry(content);
  if (!geometry) warnings.addNotice('invalidGeometry', { featureNumber });
  else if (content.hasMeasures) warnings.addNotice('measuresDropped');
  return geometry;
}
