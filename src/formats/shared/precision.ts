/** Both scales keep a tenth of a millimetre. */
export const METRE_SCALE = 1e4;
export const DEGREE_SCALE = 1e9;

/** Lodash's `round` goes through strings, which is too slow for millions of coordinates. */
export function roundToScale(value: number, scale: number): number {
  return Math.round(value * scale) / scale;
}
