import { AppError } from '@/domain/errors/AppError';

export function createUnsupportedEncodingError(message: string): AppError {
  return new AppError('rasters.errors.unsupportedEncoding', message);
}
