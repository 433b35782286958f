import { deleteUnusedFiles } from '@/services/cleanup/deleteUnusedFiles';
import type { ServiceContext } from '@/services/ServiceContext';
import { listLayerMediaFilePaths } from '@/storage/media/mediaRepository';
import { LAYERS_DIRECTORY } from '@/storage/paths';

import { MEDIA_FILE_NAME_PATTERN, recoverPendingPhotos } from './formMedia';

async function deleteOrphanMediaFiles(context: ServiceContext, startTimeMs: number): Promise<void> {
  const { files } = context.platform;
  for (const directory of await files.listDirectory(LAYERS_DIRECTORY)) {
    // A newer file may belong to a photo whose row is about to be inserted.
    const oldPaths = (await files.listDirectory(directory.path))
      .filter((file) => MEDIA_FILE_NAME_PATTERN.test(file.name) && file.modifiedAtMs < startTimeMs)
      .map((file) => file.path);
    if (oldPaths.length > 0) {
      const usedPaths = new Set(
        await context.database.read((session) => listLayerMediaFilePaths(session, directory.name)),
      );
      await deleteUnusedFiles(
        context,
        oldPaths.filter((path) => !usedPaths.has(path)),
      );
    }
  }
}

/**
 * Recovers a pending photo, and deletes the media files that a kill left without a row. Start-up
 * does not wait for it, so it never rejects.
 */
export async function repairMediaFiles(context: ServiceContext): Promise<void> {
  const startTimeMs = Date.now();
  try {
    await recoverPendingPhotos(context);
    await deleteOrphanMediaFiles(context, startTimeMs);
  } catch (error) {
    console.warn('Cannot repair the media files', error);
  }
}
