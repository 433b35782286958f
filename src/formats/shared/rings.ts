import findLast from 'lodash/findLast';
import sortBy from 'lodash/sortBy';

import { computePointBounds } from '@/domain/geometry/coordinates';
import { computeSignedArea } from '@/domain/geometry/signedArea';
import type { Bounds, Coordinate } from '@/domain/geometry/types';

/** Gives the outer ring the winding that a format requires, and the holes the opposite one. */
export function orientRings(
  rings: Coordinate[][],
  outerWinding: 'clockwise' | 'counterClockwise',
): Coordinate[][] {
  return rings.map((ring, ringIndex) => {
    const mustBeClockwise = (ringIndex === 0) === (outerWinding === 'clockwise');
    const isClockwise = computeSignedArea(ring) < 0;
    return isClockwise === mustBeClockwise ? ring : ring.slice().reverse();
  });
}

/** The even-odd rule. */
function isInsideRing(x: number, y: number, ring: Coordinate[]): boolean {
  let isInside = false;
  let start: Coordinate | undefined;
  for (const end of ring) {
    if (start && start[1] > y !== end[1] > y) {
      const crossingX = start[0] + ((y - start[1]) / (end[1] - start[1])) * (end[0] - start[0]);
      if (x < crossingX) isInside = !isInside;
    }
    start = end;
  }
  return isInside;
}

interface RingNode {
  ring: Coordinate[];
  bounds: Bounds;
  /** The polygon that this ring starts, or `null` for a hole. */
  polygon: Coordinate[][] | null;
}

function containsRing(outer: RingNode, ring: Coordinate[], bounds: Bounds): boolean {
  const isWithinBounds =
    bounds[0] >= outer.bounds[0] &&
    bounds[1] >= outer.bounds[1] &&
    bounds[2] <= outer.bounds[2] &&
    bounds[3] <= outer.bounds[3];
  if (!isWithinBounds) return false;
  // Valid rings may touch at a vertex but not along an edge, so the middle of an edge decides.
  const [start, end] = ring;
  if (!start || !end) return false;
  return isInsideRing((start[0] + end[0]) / 2, (start[1] + end[1]) / 2, outer.ring);
}

/**
 * Groups closed rings into polygons: a ring directly inside an outer ring is one of its holes.
 * It ignores the winding, which many writers get wrong. The rings keep their order.
 */
export function groupRings(rings: Coordinate[][]): Coordinate[][][] {
  if (rings.length === 1) return [rings];
  const nodes: RingNode[] = [];
  for (const ring of sortBy(rings, (candidate) => -Math.abs(computeSignedArea(candidate)))) {
    const bounds = computePointBounds(ring);
    const parentPolygon = findLast(nodes, (node) => containsRing(node, ring, bounds))?.polygon;
    parentPolygon?.push(ring);
    nodes.push({ ring, bounds, polygon: parentPolygon ? null : [ring] });
  }
  const indexByRing = new Map(rings.map((ring, index) => [ring, index]));
  const getIndex = (ring: Coordinate[]): number | undefined => indexByRing.get(ring);
  return sortBy(nodes, (node) => getIndex(node.ring)).flatMap(({ ring, polygon }) =>
    polygon ? [[ring, ...sortBy(polygon.slice(1), getIndex)]] : [],
  );
}
