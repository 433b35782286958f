/** Both scales keep a tenth of a millimetre. */
export const METRE_SCALE = 1e4;
export const DEGREE_SCALE = 1e9;

/** Lodash's `round` goes through strings, which is too slow for millions of coordinates. */
export function roundToScale(value: number, scale: number): number {
  return Math.round(value * scale) / scale;
}

/** Below this, a double has the 4 decimals of `METRE_SCALE` to spare. */
const MAX_FAST_VALUE = 1e9;

/** From '' and '.0001' to '.9999', filled on demand. */
const fractionTexts = new Array<string | undefined>(METRE_SCALE).fill(undefined);

/** Equals `String(value)`, and is about three times faster for metres rounded to `METRE_SCALE`. */
export function formatPlainNumber(value: number): string {
  const units = Math.round(value * METRE_SCALE);
  if (value < 0 || value > MAX_FAST_VALUE || units / METRE_SCALE !== value) return String(value);
  const integerPart = Math.floor(value);
  const index = units - integerPart * METRE_SCALE;
  return integerPart + (fractionTexts[index] ??= String(index / METRE_SCALE).slice(1));
}
