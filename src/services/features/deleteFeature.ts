import type { FeatureId } from '@/domain/features/types';
import { deleteUnusedFiles } from '@/services/cleanup/deleteUnusedFiles';
import type { ServiceContext } from '@/services/ServiceContext';
import { findWorkingCopyId } from '@/storage/drafts/draftRepository';
import { deleteFeatureRow } from '@/storage/features/featureMutations';
import { listMediaFilePaths } from '@/storage/media/mediaRepository';

/** Deletes a draft, or a saved feature with its working copy, and then its media files. */
export async function deleteFeature(context: ServiceContext, featureId: FeatureId): Promise<void> {
  const mediaFilePaths = await context.database.write(async (transaction) => {
    const paths = await listMediaFilePaths(transaction, featureId);
    const workingCopyId = await findWorkingCopyId(transaction, featureId);
    if (workingCopyId !== null) {
      await deleteFeatureRow(transaction, workingCopyId);
    }
    await deleteFeatureRow(transaction, featureId);
    return paths;
  });
  await deleteUnusedFiles(context, mediaFilePaths);
}
