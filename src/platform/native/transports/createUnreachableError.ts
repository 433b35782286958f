import { AppError } from '@/domain/errors/AppError';

export function createUnreachableError(address: string, cause: unknown): AppError {
  return new AppError(
    'devices.errors.unreachable',
    `Cannot connect to address=${address}`,
    {},
    cause,
  );
}
