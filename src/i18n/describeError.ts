import type { TFunction } from 'i18next';

import { AppError } from '@/domain/errors/AppError';

/** Returns the text that tells the user what failed and what to do next. */
export function describeError(t: TFunction, error: unknown): string {
  return error instanceof AppError ? t(error.code, error.values) : t('common.errors.unexpected');
}
