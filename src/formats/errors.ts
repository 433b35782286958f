import { AppError } from '@/domain/errors/AppError';

import { BYTES_PER_MEGABYTE, MAX_LAYER_FEATURE_COUNT, MAX_NESTING_DEPTH } from './limits';
import { getFileName } from './shared/fileNames';

/** `detail` tells a programmer what is wrong, such as `recordLength=0 at byteOffset=10`. */
export function createDamagedFileError(path: string, detail: string, cause?: unknown): AppError {
  const fileName = getFileName(path);
  return new AppError('formats.errors.damaged', `${fileName}: ${detail}`, { fileName }, cause);
}

export function createNestingError(path: string): AppError {
  const fileName = getFileName(path);
  const message = `${fileName}: nesting depth exceeds ${MAX_NESTING_DEPTH}`;
  return new AppError('formats.errors.tooDeep', message, { fileName, limit: MAX_NESTING_DEPTH });
}

export function assertFreeSpace(requiredBytes: number, freeBytes: number): void {
  if (requiredBytes > freeBytes) {
    const message = `requiredBytes=${requiredBytes} exceeds freeBytes=${freeBytes}`;
    throw new AppError('formats.errors.notEnoughSpace', message, {
      requiredMb: Math.ceil(requiredBytes / BYTES_PER_MEGABYTE),
      freeMb: Math.floor(freeBytes / BYTES_PER_MEGABYTE),
    });
  }
}

export function assertFeatureLimit(path: string, featureCount: number): void {
  if (featureCount > MAX_LAYER_FEATURE_COUNT) {
    const message = `featureCount=${featureCount} exceeds ${MAX_LAYER_FEATURE_COUNT}`;
    throw new AppError('formats.errors.tooManyFeatures', message, { fileName: getFileName(path) });
  }
}

export function assertFileSize(path: string, sizeBytes: number, maxSizeBytes: number): void {
  if (sizeBytes > maxSizeBytes) {
    throw new AppError('import.errors.tooLarge', `sizeBytes=${sizeBytes} exceeds ${maxSizeBytes}`, {
      fileName: getFileName(path),
      limitMb: maxSizeBytes / BYTES_PER_MEGABYTE,
    });
  }
}
