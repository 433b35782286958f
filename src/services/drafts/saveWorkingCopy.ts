import partition from 'lodash/partition';

import { createShape, type Shape } from '@/domain/features/shape';
import type { FeatureId } from '@/domain/features/types';
import type { ServiceContext } from '@/services/ServiceContext';
import { convertToMeasuredGeometry } from '@/storage/drafts/draftRepository';
import {
  deleteFeatureRow,
  insertFeature,
  updateFeatureGeometry,
} from '@/storage/features/featureMutations';
import { listFeaturesById, requireFeature } from '@/storage/features/featureQueries';

/**
 * Replaces the geometry of a saved feature with that of its working copy, and deletes the copy.
 * Each part that was split off becomes a feature with the same attributes.
 */
export function saveWorkingCopy(
  { database }: ServiceContext,
  sourceFeatureId: FeatureId,
  { featureId, shape }: { featureId: FeatureId; shape: Shape },
): Promise<void> {
  const [splitOffPaths, paths] = partition(shape.paths, (path) => path.role === 'splitOff');
  return database.write(async (transaction) => {
    const [source] = await listFeaturesById(transaction, [sourceFeatureId]);
    const { layerId, attributes, color, createdAt } = requireFeature(source, sourceFeatureId);
    const measuredGeometry = convertToMeasuredGeometry({ ...shape, paths });
    await updateFeatureGeometry(transaction, sourceFeatureId, measuredGeometry);
    for (const path of splitOffPaths) {
      await insertFeature(transaction, {
        layerId,
        attributes,
        color,
        createdAt,
        status: 'saved',
        ...convertToMeasuredGeometry(createShape('line', path.vertices)),
      });
    }
    await deleteFeatureRow(transaction, featureId);
  });
}
