import type { ErrorCode } from '@/i18n/errorCodes';

/** Values interpolated into the translated text of an error. */
export type ErrorValues = Record<string, string | number>;

/**
 * An error that the user can act on. `message` is for programmers. `code` is the translation key
 * of the text that the user reads.
 */
export class AppError extends Error {
  override readonly name = 'AppError';
  readonly code: ErrorCode;
  readonly values: ErrorValues;

  constructor(code: ErrorCode, message: string, values: ErrorValues = {}, cause?: unknown) {
    super(message, { cause });
    this.code = code;
    this.values = values;
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof AppError && error.code === code;
}
