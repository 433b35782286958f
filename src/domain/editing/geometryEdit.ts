import { AppError } from '@/domain/errors/AppError';
import {
  locateVertex,
  MIN_VERTEX_COUNTS,
  replacePathVertices,
  type Shape,
  type ShapePath,
} from '@/domain/features/shape';
import type { Vertex } from '@/domain/features/types';
import { createCoordinate } from '@/domain/geometry/coordinates';

interface EditSnapshot {
  shape: Shape;
  /** The vertex that the actions apply to. */
  selectedIndex: number;
}

export interface GeometryEdit extends EditSnapshot {
  undoStack: EditSnapshot[];
  redoStack: EditSnapshot[];
}

export type EditAction =
  | { type: 'select'; vertexIndex: number }
  | { type: 'move'; target: Vertex }
  | { type: 'insertAfter'; vertexIndex: number; vertex: Vertex }
  | { type: 'delete' | 'split' | 'undo' | 'redo' };

const MINIMUM_ERROR_CODES = {
  point: 'editing.errors.minimumPoint',
  line: 'editing.errors.minimumLine',
  polygon: 'editing.errors.minimumPolygon',
} as const;

export function createGeometryEdit(shape: Shape): GeometryEdit {
  return { shape, selectedIndex: 0, undoStack: [], redoStack: [] };
}

function spliceShape(
  shape: Shape,
  vertexIndex: number,
  replaceVertex: (vertex: Vertex) => Vertex[],
): Shape {
  const { vertex, path, pathIndex, indexInPath } = locateVertex(shape, vertexIndex);
  const vertices = path.vertices.slice();
  vertices.splice(indexInPath, 1, ...replaceVertex(vertex));
  return replacePathVertices(shape, pathIndex, vertices);
}

/**
 * The origin and the accuracy are those of `target`. The detector reading follows the vertex, and
 * so does its height when the move is in plan only.
 */
function moveVertex(vertex: Vertex, target: Vertex): Vertex {
  const reading = target.reading ?? vertex.reading;
  const [x, y, targetZ] = target.coordinate;
  if (targetZ !== undefined || target.measurement) {
    return { ...target, reading };
  }
  const coordinate = createCoordinate(x, y, vertex.coordinate[2]);
  return { ...vertex, coordinate, origin: target.origin, measurement: null, reading };
}

function deleteSelectedVertex({ shape, selectedIndex }: EditSnapshot): EditSnapshot {
  const { path, pathIndex, indexInPath } = locateVertex(shape, selectedIndex);
  const minVertexCount = MIN_VERTEX_COUNTS[shape.geometryType];
  if (path.vertices.length <= minVertexCount) {
    throw new AppError(
      MINIMUM_ERROR_CODES[shape.geometryType],
      `pathIndex=${pathIndex} is at minVertexCount=${minVertexCount}`,
    );
  }
  return {
    shape: spliceShape(shape, selectedIndex, () => []),
    selectedIndex: indexInPath === 0 ? selectedIndex : selectedIndex - 1,
  };
}

/** Both lines keep the selected vertex. */
function splitAtSelectedVertex({ shape, selectedIndex }: EditSnapshot): EditSnapshot {
  const { path, pathIndex, indexInPath } = locateVertex(shape, selectedIndex);
  const isInnerVertex = indexInPath > 0 && indexInPath < path.vertices.length - 1;
  if (shape.geometryType !== 'line' || !isInnerVertex) {
    throw new AppError(
      'editing.errors.splitAtEnd',
      `selectedIndex=${selectedIndex} is not an inner vertex of a line`,
    );
  }
  const head: ShapePath = { ...path, vertices: path.vertices.slice(0, indexInPath + 1) };
  const tail: ShapePath = { role: 'splitOff', vertices: path.vertices.slice(indexInPath) };
  const paths = shape.paths.slice();
  paths.splice(pathIndex, 1, head, tail);
  return { shape: { ...shape, paths }, selectedIndex };
}

export function reduceGeometryEdit(edit: GeometryEdit, action: EditAction): GeometryEdit {
  const { shape, selectedIndex, undoStack, redoStack } = edit;
  const current: EditSnapshot = { shape, selectedIndex };
  const recordChange = (next: EditSnapshot): GeometryEdit => ({
    ...next,
    undoStack: [...undoStack, current],
    redoStack: [],
  });

  switch (action.type) {
    case 'select':
      return { ...edit, selectedIndex: action.vertexIndex };
    case 'move':
      return recordChange({
        shape: spliceShape(shape, selectedIndex, (vertex) => [moveVertex(vertex, action.target)]),
        selectedIndex,
      });
    case 'insertAfter':
      return recordChange({
        shape: spliceShape(shape, action.vertexIndex, (vertex) => [vertex, action.vertex]),
        selectedIndex: action.vertexIndex + 1,
      });
    case 'delete':
      return recordChange(deleteSelectedVertex(current));
    case 'split':
      return recordChange(splitAtSelectedVertex(current));
    case 'undo': {
      const previous = undoStack.at(-1);
      return previous
        ? { ...previous, undoStack: undoStack.slice(0, -1), redoStack: [...redoStack, current] }
        : edit;
    }
    case 'redo': {
      const next = redoStack.at(-1);
      return next
        ? { ...next, undoStack: [...undoStack, current], redoStack: redoStack.slice(0, -1) }
        : edit;
    }
  }
}
