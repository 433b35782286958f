// ESRI Shapefile Technical Description, July 1998.

export const FILE_CODE = 9994;
export const FILE_HEADER_BYTES = 100;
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

/** Returns the offset of the X and Y values within the content of a record. */
export function getPointsOffset(baseType: number, partCount: number): number {
  if (baseType === POINT) return 4;
  return baseType === MULTIPOINT ? 40 : 44 + 4 * partCount;
}

/** Returns the size of the minimum and maximum that precede the Z or M values of a record. */
export function getRangeBytes(baseType: number): number {
  return baseType === POINT ? 0 : 16;
}
