import { getGeometryType, isClosedPath, isSameLocation, listPaths } from './coordinates';
import type { Coordinate, Geometry } from './types';

interface Segment {
  start: Coordinate;
  end: Coordinate;
  minX: number;
  maxX: number;
  ring: Coordinate[];
  /** The following segment of the same ring. */
  next: Segment | null;
}

/** Skips segments of length zero, so that a repeated vertex is not an intersection. */
function listRingSegments(ring: Coordinate[]): Segment[] {
  const segments: Segment[] = [];
  let start: Coordinate | null = null;
  for (const end of ring) {
    if (start && !isSameLocation(start, end)) {
      const minX = Math.min(start[0], end[0]);
      segments.push({ start, end, minX, maxX: Math.max(start[0], end[0]), ring, next: null });
    }
    start = end;
  }
  const isClosed = isClosedPath(ring);
  segments.forEach((segment, index) => {
    segment.next = segments[isClosed ? (index + 1) % segments.length : index + 1] ?? null;
  });
  return segments;
}

/** Solves `first.start + firstRatio × first = second.start + secondRatio × second`. */
function intersectSegments(first: Segment, second: Segment): Coordinate | null {
  const firstX = first.end[0] - first.start[0];
  const firstY = first.end[1] - first.start[1];
  const secondX = second.end[0] - second.start[0];
  const secondY = second.end[1] - second.start[1];
  const determinant = firstX * secondY - firstY * secondX;
  if (determinant === 0) {
    return null;
  }
  const offsetX = second.start[0] - first.start[0];
  const offsetY = second.start[1] - first.start[1];
  const firstRatio = (offsetX * secondY - offsetY * secondX) / determinant;
  const secondRatio = (offsetX * firstY - offsetY * firstX) / determinant;
  const margin = Math.min(firstRatio, 1 - firstRatio, secondRatio, 1 - secondRatio);
  // Two rings may touch at a point (OGC Simple Features), but a ring may not touch itself.
  if (margin < 0 || (margin === 0 && first.ring !== second.ring)) {
    return null;
  }
  return [first.start[0] + firstRatio * firstX, first.start[1] + firstRatio * firstY];
}

/**
 * A sweep along X compares only the segments whose X ranges overlap, because the check runs after
 * each added vertex.
 */
function findIntersection(paths: Coordinate[][]): Coordinate | null {
  const segments = paths.flatMap(listRingSegments);
  segments.sort((first, second) => first.minX - second.minX);

  let activeSegments: Segment[] = [];
  for (const segment of segments) {
    activeSegments = activeSegments.filter((active) => active.maxX >= segment.minX);
    for (const active of activeSegments) {
      const isAdjacent = active.next === segment || segment.next === active;
      const intersection = isAdjacent ? null : intersectSegments(active, segment);
      if (intersection) {
        return intersection;
      }
    }
    activeSegments.push(segment);
  }
  return null;
}

/** Returns a point where the outline of a surface crosses itself, or `null`. */
export function findSelfIntersection(geometry: Geometry): Coordinate | null {
  return getGeometryType(geometry) === 'polygon' ? findIntersection(listPaths(geometry)) : null;
}

/** Returns a point where a line crosses itself, or `null`. */
export function findLineCrossing(geometry: Geometry): Coordinate | null {
  return getGeometryType(geometry) === 'line' ? findIntersection(listPaths(geometry)) : null;
}
