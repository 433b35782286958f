import { File } from 'expo-file-system';

import type { FileStore } from '@/platform/files';

/** Moves a file that a native module wrote in the cache directory into the `FileStore`. */
export async function moveCachedFile(
  files: FileStore,
  cacheUri: string,
  targetPath: string,
): Promise<void> {
  try {
    await files.copyFromUri(cacheUri, targetPath);
  } finally {
    const cachedFile = new File(cacheUri);
    if (cachedFile.exists) cachedFile.delete();
  }
}
