import { AppError } from '@/domain/errors/AppError';
import { locateVertex } from '@/domain/features/shape';
import type { Vertex } from '@/domain/features/types';
import { createUnmeasuredVertex } from '@/domain/features/vertices';
import { getWorkingPlane } from '@/domain/geodesy/workingPlane';
import { isSameLocation } from '@/domain/geometry/coordinates';

import { type Draft, listOpenPathVertices } from './draft';

export const MAX_EXTENSION_M = 10_000;

function isValidExtension(distanceM: number): boolean {
  return distanceM > 0 && distanceM <= MAX_EXTENSION_M;
}

/**
 * Returns the vertex `distanceM` beyond the open end, on the grid bearing of the last segment. It has
 * no Z, because nothing was measured there.
 */
export function createExtendedVertex(draft: Draft, distanceM: number, crsCode: string): Vertex {
  if (!isValidExtension(distanceM)) {
    throw new RangeError(`distanceM=${distanceM} is outside (0, ${MAX_EXTENSION_M}]`);
  }
  const [endVertex, ...earlierVertices] = [...listOpenPathVertices(draft)].reverse();
  const startVertex =
    endVertex &&
    earlierVertices.find((vertex) => !isSameLocation(vertex.coordinate, endVertex.coordinate));
  if (!endVertex || !startVertex) {
    throw new AppError('recording.errors.extendNeedsSegment', 'The draft has no segment');
  }

  const plane = getWorkingPlane(crsCode, locateVertex(draft.shape, 0).vertex.coordinate);
  const [startX, startY] = plane.fromWgs84(startVertex.coordinate);
  const [endX, endY] = plane.fromWgs84(endVertex.coordinate);
  const lengthRatio = distanceM / Math.hypot(endX - startX, endY - startY);
  const coordinate = plane.toWgs84([
    endX + (endX - startX) * lengthRatio,
    endY + (endY - startY) * lengthRatio,
  ]);
  return createUnmeasuredVertex(coordinate, 'extended');
}
