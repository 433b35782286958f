import type { TFunction } from 'i18next';

import { AppError } from '@/domain/errors/AppError';
import { isStorageFullError } from '@/domain/errors/writeError';

/** Returns the text that tells the user what failed and what to do next. */
export function describeError(t: TFunction, error: unknown): string {
  if (error instanceof AppError) {
    return t(error.code, error.values);
  }
  return t(isStorageFullError(error) ? 'common.errors.storageFull' : 'common.errors.unexpected');
}
