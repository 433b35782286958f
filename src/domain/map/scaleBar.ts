const MAX_WIDTH_PT = 100;

/** Returns the longest bar of 1, 2 or 5 times a power of ten that fits. `length` has the caller's unit. */
export function computeScaleBar(lengthPerPoint: number): { length: number; widthPt: number } {
  const maxLength = lengthPerPoint * MAX_WIDTH_PT;
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  const length = ([5, 2].find((factor) => factor * magnitude <= maxLength) ?? 1) * magnitude;
  return { length, widthPt: Math.round(length / lengthPerPoint) };
}
