import type { FeatureId } from '@/domain/features/types';
import { deleteUnusedFiles } from '@/services/cleanup/deleteUnusedFiles';
import type { ServiceContext } from '@/services/ServiceContext';
import { deleteFeatureRow } from '@/storage/features/featureMutations';
import { listMediaFilePaths } from '@/storage/media/mediaRepository';

/** Deletes a saved feature or a draft, and then its media files. */
export async function deleteFeature(context: ServiceContext, featureId: FeatureId): Promise<void> {
  const mediaFilePaths = await context.database.write(async (transaction) => {
    const paths = await listMediaFilePaths(transaction, featureId);
    await deleteFeatureRow(transaction, featureId);
    return paths;
  });
  await deleteUnusedFiles(context, mediaFilePaths);
}
