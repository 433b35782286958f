import { listPaths } from '@/domain/geometry/coordinates';
import type { FileFeature } from '@/formats/types';

const MAX_BATCH_VERTEX_COUNT = 1000;
const MAX_BATCH_FEATURE_COUNT = 250;

/** Splits a batch so that the work on each part is bounded. A feature is never split. */
export function splitByVertexCount(features: FileFeature[]): FileFeature[][] {
  const batches: FileFeature[][] = [];
  let startIndex = 0;
  let vertexCount = 0;
  features.forEach((feature, index) => {
    for (const path of listPaths(feature.geometry)) vertexCount += path.length;
    const isFull =
      vertexCount >= MAX_BATCH_VERTEX_COUNT || index + 1 - startIndex >= MAX_BATCH_FEATURE_COUNT;
    if (isFull || index === features.length - 1) {
      batches.push(features.slice(startIndex, index + 1));
      startIndex = index + 1;
      vertexCount = 0;
    }
  });
  return batches;
}
