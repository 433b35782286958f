import { AppError } from '@/domain/errors/AppError';
import { isInvertible, moveOriginToCorner } from '@/domain/rasters/affine';
import type { AffineTransform } from '@/domain/rasters/types';

/** Accepts decimal commas, and a comma at the end of a line. */
export function parseWorldFile(fileName: string, text: string): AffineTransform {
  const values = text
    .trim()
    .split(/,?\s+/, 6)
    .map((token) => Number(token.replace(/,$/, '').replace(',', '.')));
  const transform = moveOriginToCorner(values as AffineTransform);
  if (values.length < 6 || !isInvertible(transform)) {
    throw new AppError('rasters.errors.invalidWorldFile', `Invalid world file values=${values}`, {
      fileName,
    });
  }
  return transform;
}
