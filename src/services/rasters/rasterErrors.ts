import { AppError } from '@/domain/errors/AppError';

export function toDamagedFileError(fileName: string, cause: unknown): AppError {
  if (cause instanceof AppError) {
    return cause;
  }
  const message = `Cannot read fileName=${fileName}: ${String(cause)}`;
  return new AppError('rasters.errors.damaged', message, { fileName }, cause);
}
