import { applyTypedDepth } from '@/domain/detector/depths';
import { AppError } from '@/domain/errors/AppError';
import type { FeatureId } from '@/domain/features/types';
import type { ServiceContext } from '@/services/ServiceContext';
import { findWorkingCopyId } from '@/storage/drafts/draftRepository';
import { updateFeatureGeometry } from '@/storage/features/featureMutations';
import { getFeature } from '@/storage/features/featureQueries';

export interface TypedDepth {
  featureId: FeatureId;
  vertexIndex: number;
  depthM: number;
}

export function setVertexDepth(
  { database }: ServiceContext,
  { featureId, vertexIndex, depthM }: TypedDepth,
): Promise<void> {
  return database.write(async (transaction) => {
    // Saving the working copy would overwrite the depth.
    if ((await findWorkingCopyId(transaction, featureId)) !== null) {
      throw new AppError(
        'detector.errors.editPending',
        `featureId=${featureId} has a working copy`,
      );
    }
    const { geometry, vertices: storedVertices } = await getFeature(transaction, featureId);
    const vertices = storedVertices.map((vertex, index) =>
      index === vertexIndex
        ? { ...vertex, reading: applyTypedDepth(vertex.reading, depthM) }
        : vertex,
    );
    await updateFeatureGeometry(transaction, featureId, { geometry, vertices }, storedVertices);
  });
}
