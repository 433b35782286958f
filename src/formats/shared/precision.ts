/** Both scales keep a tenth of a millimetre. */
export const METRE_SCALE = 1e4;
export const DEGREE_SCALE = 1e9;

/** Lodash's `round` goes through strings, which is too slow for millions of coordinates. */
export function roundToScale(value: number, scale: number): number {
  return Math.round(value * scale) / scale;
}

/** From '' and '.0001' to '.9999'. */
const FOUR_DECIMALS = Array.from({ length: METRE_SCALE }, (_, units) =>
  formatFraction(units, METRE_SCALE),
);

function formatFraction(units: number, scale: number): string {
  // Adding `scale` keeps the leading zeros, after a 1 that is then removed.
  let digits = scale + units;
  while (digits % 10 === 0) digits /= 10;
  return units === 0 ? '' : '.' + String(digits).slice(1);
}

/**
 * Formats a finite X, Y or Z without trailing zeros: to 9 decimals if it is small enough to be in
 * degrees, and to 4 otherwise. Engines format integers several times faster than fractions.
 */
export function formatOrdinate(value: number): string {
  const magnitude = value < 0 ? -value : value;
  const scale = magnitude <= 360 ? DEGREE_SCALE : METRE_SCALE;
  const units = Math.round(magnitude * scale);
  const integerPart = Math.floor(units / scale);
  const fractionUnits = units - integerPart * scale;
  const tableIndex = (fractionUnits * METRE_SCALE) / scale;
  const fraction =
    tableIndex % 1 === 0 ? FOUR_DECIMALS[tableIndex] : formatFraction(fractionUnits, scale);
  return (value < 0 && units > 0 ? '-' : '') + integerPart + fraction;
}
