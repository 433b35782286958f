import type { ServiceContext } from '@/services/ServiceContext';
import { deleteUnpublishedLayerRows } from '@/storage/layers/layerRepository';
import { TEMPORARY_DIRECTORY } from '@/storage/paths';
import { deleteUnpublishedProjectRows } from '@/storage/projects/projectRepository';

import { deleteOrphanLayerDirectories, deleteUnusedFiles } from './deleteUnusedFiles';

/** Deletes what an import, export, copy or delete left behind when the process was killed. */
export async function deleteInterruptedWork(context: ServiceContext): Promise<void> {
  await deleteUnusedFiles(context, [TEMPORARY_DIRECTORY]);
  try {
    await context.database.write(async (transaction) => {
      await deleteUnpublishedProjectRows(transaction);
      await deleteUnpublishedLayerRows(transaction);
    });
  } catch (error) {
    // A full disk must not stop the app from opening. The rows stay hidden until the next start.
    console.warn('Cannot delete the unpublished rows', error);
  }
  await deleteOrphanLayerDirectories(context);
}
