import { listShapeVertices } from '@/domain/features/shape';
import { createSearchArea, findNearestCoordinate } from '@/domain/geometry/searchArea';
import type { MapPress } from '@/domain/map/types';

import type { EditAction, GeometryEdit } from './geometryEdit';
import { listAdjacentMidpoints } from './midpoint';

const PRESS_RADIUS_PT = 24;

/** A press selects the nearest vertex, or inserts a midpoint beside the selected one. */
export function findPressAction(
  { shape, selectedIndex }: GeometryEdit,
  { coordinate, metresPerPoint }: MapPress,
  crsCode: string,
): EditAction | null {
  const vertices = listShapeVertices(shape);
  const midpoints = listAdjacentMidpoints(shape, selectedIndex, crsCode);
  const candidates = [...vertices, ...midpoints.map((midpoint) => midpoint.vertex)];
  const nearest = findNearestCoordinate(
    candidates.map((vertex) => vertex.coordinate),
    createSearchArea(coordinate, PRESS_RADIUS_PT * metresPerPoint),
  );
  if (!nearest) {
    return null;
  }
  const midpoint = midpoints[nearest.index - vertices.length];
  return midpoint
    ? { type: 'insertAfter', ...midpoint }
    : { type: 'select', vertexIndex: nearest.index };
}
