import { locateVertex, type Shape } from '@/domain/features/shape';
import type { Vertex } from '@/domain/features/types';
import { createUnmeasuredVertex } from '@/domain/features/vertices';
import { getWorkingPlane } from '@/domain/geodesy/workingPlane';
import { createCoordinate } from '@/domain/geometry/coordinates';

interface Segment {
  start: Vertex;
  end: Vertex;
  startIndex: number;
}

export interface Midpoint {
  /** The vertex at which the segment starts. */
  vertexIndex: number;
  vertex: Vertex;
}

function averagePair(first?: number | null, second?: number | null): number | null {
  return typeof first === 'number' && typeof second === 'number' ? (first + second) / 2 : null;
}

/** Z is interpolated only between two heights of the same reference. */
function createMidpointVertex(start: Vertex, end: Vertex, crsCode: string): Vertex {
  const plane = getWorkingPlane(crsCode, start.coordinate);
  const [startX, startY, startZ] = plane.fromWgs84(start.coordinate);
  const [endX, endY, endZ] = plane.fromWgs84(end.coordinate);
  const z = start.heightReference === end.heightReference ? averagePair(startZ, endZ) : null;
  const coordinate = plane.toWgs84(createCoordinate((startX + endX) / 2, (startY + endY) / 2, z));
  const vertex = createUnmeasuredVertex(coordinate, 'digitized');
  if (z === null) {
    return vertex;
  }
  const ellipsoidalHeightM = averagePair(start.ellipsoidalHeightM, end.ellipsoidalHeightM);
  return { ...vertex, heightReference: start.heightReference, ellipsoidalHeightM };
}

/** Returns the segments that meet at a vertex, the following one first. */
function listAdjacentSegments(shape: Shape, vertexIndex: number): Segment[] {
  if (shape.geometryType === 'point') {
    return [];
  }
  const { path, indexInPath } = locateVertex(shape, vertexIndex);
  const vertexCount = path.vertices.length;
  const wrapIndex = (index: number): number =>
    shape.geometryType === 'polygon' ? (index + vertexCount) % vertexCount : index;

  return [indexInPath, wrapIndex(indexInPath - 1)].flatMap((index) => {
    const start = path.vertices[index];
    const end = path.vertices[wrapIndex(index + 1)];
    return start && end ? { start, end, startIndex: vertexIndex - indexInPath + index } : [];
  });
}

export function listNeighbors(shape: Shape, vertexIndex: number): Vertex[] {
  return listAdjacentSegments(shape, vertexIndex).map(({ start, end, startIndex }) =>
    startIndex === vertexIndex ? end : start,
  );
}

export function listAdjacentMidpoints(
  shape: Shape,
  vertexIndex: number,
  crsCode: string,
): Midpoint[] {
  return listAdjacentSegments(shape, vertexIndex).map(({ start, end, startIndex }) => ({
    vertexIndex: startIndex,
    vertex: createMidpointVertex(start, end, crsCode),
  }));
}
