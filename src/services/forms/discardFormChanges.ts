import type { FeatureId } from '@/domain/features/types';
import { deleteUnusedFiles } from '@/services/cleanup/deleteUnusedFiles';
import type { ServiceContext } from '@/services/ServiceContext';
import { deleteFormDraft } from '@/storage/forms/formDraftRepository';
import { revertMediaChanges } from '@/storage/media/mediaRepository';

/** Drops the unsaved values, photos and sketches of a form. The feature itself is untouched. */
export async function discardFormChanges(
  context: ServiceContext,
  featureId: FeatureId,
): Promise<void> {
  const unusedPaths = await context.database.write(async (transaction) => {
    await deleteFormDraft(transaction, featureId);
    return revertMediaChanges(transaction, featureId);
  });
  await deleteUnusedFiles(context, unusedPaths);
}
