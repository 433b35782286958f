import { runWithPasswordCleanup } from '@/services/backgrounds/wmsLogins';
import { deleteOrphanLayerDirectories } from '@/services/cleanup/deleteUnusedFiles';
import type { ServiceContext } from '@/services/ServiceContext';
import { deleteLayerRow } from '@/storage/layers/layerRepository';

/** Deletes a layer with its features, and then its files. */
export async function deleteLayer(context: ServiceContext, layerId: string): Promise<void> {
  await runWithPasswordCleanup(context, () =>
    context.database.write((transaction) => deleteLayerRow(transaction, layerId)),
  );
  await deleteOrphanLayerDirectories(context);
}
