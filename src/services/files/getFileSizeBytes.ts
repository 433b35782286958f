import type { FileStore } from '@/platform/files';

/** Returns 0 for a missing file. */
export async function getFileSizeBytes(files: FileStore, path: string): Promise<number> {
  return (await files.getEntry(path))?.sizeBytes ?? 0;
}
