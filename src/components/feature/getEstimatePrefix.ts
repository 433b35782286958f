import type { Vertex } from '@/domain/features/types';

/** Returns the sign that marks an accuracy derived from HDOP, or an empty string. */
export function getEstimatePrefix(vertices: Vertex[]): string {
  return vertices.some((vertex) => vertex.measurement?.isAccuracyEstimated) ? '≈' : '';
}
