import type { Coordinate } from '@/domain/geometry/types';

import type { CsvRow } from './csvTable';

const TOTAL_LABEL_PATTERN = /tota(l|ux)|somme|sum/i;

/** A spreadsheet sums its exact values and saves the rounded ones. */
const RELATIVE_TOLERANCE = 1e-4;

function isNear(value: number, sum: number): boolean {
  return Math.abs(value - sum) <= RELATIVE_TOLERANCE * Math.abs(sum);
}

/**
 * Returns a function that takes each point row in turn, and recognises the row in which a
 * spreadsheet sums the others. The label alone does not decide, because a point may be named Total.
 */
export function createTotalRowDetector(): (row: CsvRow, point: Coordinate) => boolean {
  let rowCount = 0;
  let sumX = 0;
  let sumY = 0;
  return (row, point) => {
    const isSum = rowCount > 1 && isNear(point[0], sumX) && isNear(point[1], sumY);
    rowCount += 1;
    sumX += point[0];
    sumY += point[1];
    return isSum && row.cells.some((cell) => TOTAL_LABEL_PATTERN.test(cell));
  };
}
