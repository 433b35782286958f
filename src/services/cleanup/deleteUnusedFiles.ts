import type { ServiceContext } from '@/services/ServiceContext';
import { listAllLayerIds } from '@/storage/layers/layerRepository';
import { LAYER_CACHES_DIRECTORY, LAYERS_DIRECTORY } from '@/storage/paths';

/**
 * Deletes files or directories that no row names. A failure is only logged: the user's action has
 * committed by then, and must not be reported as failed.
 */
export async function deleteUnusedFiles(
  { platform }: ServiceContext,
  paths: string[],
): Promise<void> {
  for (const path of paths) {
    try {
      await platform.files.deleteEntry(path);
    } catch (error) {
      console.warn(`Cannot delete path=${path}`, error);
    }
  }
}

export async function deleteOrphanLayerDirectories(context: ServiceContext): Promise<void> {
  // A layer's row is inserted before its files, so the directories must be listed before the rows.
  const directories = [
    ...(await context.platform.files.listDirectory(LAYERS_DIRECTORY)),
    ...(await context.platform.files.listDirectory(LAYER_CACHES_DIRECTORY)),
  ];
  const layerIds = new Set(await context.database.read(listAllLayerIds));
  const orphanPaths = directories
    .filter((directory) => !layerIds.has(directory.name))
    .map((directory) => directory.path);
  await deleteUnusedFiles(context, orphanPaths);
}
