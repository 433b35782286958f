import type { FeatureWithVertices, Vertex } from '@/domain/features/types';
import { createCoordinate, mapVertices } from '@/domain/geometry/coordinates';
import type { Geometry } from '@/domain/geometry/types';

/** A depth of 0 means that it was not measured. */
export function getDepthM(vertex: Vertex): number | null {
  return vertex.reading?.depthM || null;
}

export function hasDepth(feature: FeatureWithVertices): boolean {
  return feature.vertices.some((vertex) => getDepthM(vertex) !== null);
}

export function computeNetworkZ(vertex: Vertex): number | null {
  const groundZ = vertex.coordinate[2];
  const depthM = getDepthM(vertex);
  return groundZ === undefined || depthM === null ? null : groundZ - depthM;
}

/** A vertex without a depth gets no Z: its ground Z would place the network at the surface. */
export function toNetworkGeometry(feature: FeatureWithVertices): Geometry {
  const networkZs = feature.vertices.map(computeNetworkZ);
  return mapVertices(feature.geometry, ([x, y], vertexIndex) =>
    createCoordinate(x, y, networkZs[vertexIndex]),
  );
}
