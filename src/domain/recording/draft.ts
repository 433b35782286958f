import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import {
  countShapeVertices,
  createShape,
  MIN_VERTEX_COUNTS,
  replacePathVertices,
  type Shape,
} from '@/domain/features/shape';
import type { DetectorReading, Vertex } from '@/domain/features/types';
import { isSameLocation } from '@/domain/geometry/coordinates';
import type { Coordinate, GeometryType } from '@/domain/geometry/types';

export type LineEnd = 'start' | 'end';

/** A geometry that grows one vertex at a time. */
export interface Draft {
  shape: Shape;
  /** New vertices go before the first vertex or after the last. The line keeps its direction. */
  openEnd: LineEnd;
  /** The vertex count of the saved line that the draft continues. Undo stops there. */
  initialVertexCount: number;
}

export type DraftAction =
  | { type: 'append'; vertex: Vertex }
  | { type: 'undo' }
  | { type: 'setLastReading'; reading: DetectorReading };

export function createDraft(geometryType: GeometryType): Draft {
  return { shape: createShape(geometryType), openEnd: 'end', initialVertexCount: 0 };
}

export function createContinuationDraft(shape: Shape, openEnd: LineEnd): Draft {
  return { shape, openEnd, initialVertexCount: countShapeVertices(shape) };
}

function getOpenPathIndex({ shape, openEnd }: Draft): number {
  return openEnd === 'start' ? 0 : shape.paths.length - 1;
}

/** Returns the vertices of the path that grows, with the open end last. */
export function listOpenPathVertices(draft: Draft): Vertex[] {
  const vertices = draft.shape.paths[getOpenPathIndex(draft)]?.vertices ?? [];
  return draft.openEnd === 'start' ? [...vertices].reverse() : vertices;
}

export function getLastVertex(draft: Draft): Vertex | null {
  const vertices = draft.shape.paths[getOpenPathIndex(draft)]?.vertices;
  return vertices?.at(draft.openEnd === 'start' ? 0 : -1) ?? null;
}

export function countAddedVertices(draft: Draft): number {
  return countShapeVertices(draft.shape) - draft.initialVertexCount;
}

/** Returns how many more vertices Finish needs. */
export function countMissingVertices({ shape, initialVertexCount }: Draft): number {
  const requiredCount = Math.max(MIN_VERTEX_COUNTS[shape.geometryType], initialVertexCount + 1);
  return Math.max(0, requiredCount - countShapeVertices(shape));
}

/** Returns the vertices that the next one will join: the last, and for a surface also the first. */
export function listOpenEndNeighbors(draft: Draft): Vertex[] {
  const { geometryType, paths } = draft.shape;
  const closingVertex = geometryType === 'polygon' ? paths[0]?.vertices[0] : null;
  return uniq(compact([getLastVertex(draft), closingVertex]));
}

/** Returns true when appending `coordinate` would make a segment of length zero. */
export function isRepeatedVertex(draft: Draft, coordinate: Coordinate): boolean {
  return listOpenEndNeighbors(draft).some((vertex) =>
    isSameLocation(vertex.coordinate, coordinate),
  );
}

function replaceOpenPath(draft: Draft, vertices: Vertex[]): Draft {
  const orderedVertices = draft.openEnd === 'start' ? [...vertices].reverse() : vertices;
  const shape = replacePathVertices(draft.shape, getOpenPathIndex(draft), orderedVertices);
  return { ...draft, shape };
}

export function reduceDraft(draft: Draft, action: DraftAction): Draft {
  const vertices = listOpenPathVertices(draft);
  switch (action.type) {
    case 'append': {
      const isCompletePoint = draft.shape.geometryType === 'point' && vertices.length > 0;
      return isCompletePoint ? draft : replaceOpenPath(draft, [...vertices, action.vertex]);
    }
    case 'setLastReading': {
      const lastVertex = vertices.at(-1);
      return lastVertex
        ? replaceOpenPath(draft, [
            ...vertices.slice(0, -1),
            { ...lastVertex, reading: action.reading },
          ])
        : draft;
    }
    case 'undo':
      return countAddedVertices(draft) > 0 ? replaceOpenPath(draft, vertices.slice(0, -1)) : draft;
  }
}
