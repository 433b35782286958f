// ESRI Shapefile Technical Description, July 1998.

export const FILE_CODE = 9994;
export const FILE_HEADER_BYTES = 100;
export const FILE_HEADER_OFFSETS = { length: 24, version: 28, shapeType: 32, bounds: 36 };
/** The size of a record header in the `.shp` file, and of a whole record in the `.shx` file. */
export const RECORD_HEADER_BYTES = 8;
/** Offsets and lengths are counted in 16-bit words. */
export const WORD_BYTES = 2;

export const NULL_SHAPE = 0;
export const POINT = 1;
export const POLYLINE = 3;
export const POLYGON = 5;
export const MULTIPOINT = 8;
export const MULTIPATCH = 31;
/** Added to a shape type, it gives the type with Z. */
export const Z_TYPE_OFFSET = 10;

/** Added to a shape type, it gives the type with M and without Z. */
export const M_TYPE_OFFSET = 20;

// Byte offsets within the content of a record, which starts with its shape type.
export const BOUNDS_OFFSET = 4;
export const PART_COUNT_OFFSET = 36;
export const POINT_COUNT_OFFSET = 40;
export const PART_STARTS_OFFSET = 44;
/** A multipoint has no parts. */
export const MULTIPOINT_COUNT_OFFSET = 36;

/** Returns the offset of the X and Y values within the content of a record. */
export function getPointsOffset(baseType: number, partCount: number): number {
  if (baseType === POINT) return 4;
  return baseType === MULTIPOINT ? MULTIPOINT_COUNT_OFFSET + 4 : PART_STARTS_OFFSET + 4 * partCount;
}

/** Returns the size of the minimum and maximum that precede the Z or M values of a record. */
export function getRangeBytes(baseType: number): number {
  return baseType === POINT ? 0 : 16;
}
