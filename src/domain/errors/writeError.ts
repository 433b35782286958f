import isError from 'lodash/isError';

import { AppError } from './AppError';

// The wordings of SQLite, Android, iOS and Node.
const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space|out of space/i;

function isStorageFullError(error: unknown): boolean {
  return (
    isError(error) && (STORAGE_FULL_PATTERN.test(error.message) || isStorageFullError(error.cause))
  );
}

/** Converts the failure of a database or file write to an error that the user can act on. */
export function toWriteError(error: unknown): AppError {
  if (error instanceof AppError) {
    return error;
  }
  const code = isStorageFullError(error)
    ? 'common.errors.storageFull'
    : 'common.errors.writeFailed';
  return new AppError(code, `Write failed: ${String(error)}`, {}, error);
}
