import isError from 'lodash/isError';

import { AppError } from './AppError';

// The wordings of SQLite, Android, iOS and Node.
const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space|out of space/i;

/** Only the innermost cause counts, because Drizzle's own message quotes the user's text. */
export function matchesRootCause(error: unknown, pattern: RegExp): boolean {
  if (!isError(error)) {
    return false;
  }
  return isError(error.cause)
    ? matchesRootCause(error.cause, pattern)
    : pattern.test(error.message);
}

export function isStorageFullError(error: unknown): boolean {
  return matchesRootCause(error, STORAGE_FULL_PATTERN);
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
