import clamp from 'lodash/clamp';

import { createCoordinate, isClosedPath } from '@/domain/geometry/coordinates';
import type { Coordinate } from '@/domain/geometry/types';

/** Two segments are equally near within this distance, outside the corner that they share. */
const TIE_DISTANCE_M = 1e-6;

export interface LineStation {
  /** The distance along the line from its first vertex. It is negative before the start. */
  chainageM: number;
  /** Positive on the right, looking towards increasing chainage. */
  offsetM: number;
  /** True on the extension of the first or last segment. */
  isBeyondEnd: boolean;
  /** The point of the line at `chainageM`. It has Z between two vertices that have one. */
  footPoint: Coordinate;
}

export interface LineSegment {
  start: Coordinate;
  end: Coordinate;
  startChainageM: number;
  lengthM: number;
  extendsBackward: boolean;
  extendsForward: boolean;
}

/** `paths` are in a plane in metres. The chainage runs on from one part or ring to the next. */
export function listLineSegments(paths: Coordinate[][]): LineSegment[] {
  let chainageM = 0;
  return paths.flatMap((path) => {
    const isOpen = !isClosedPath(path);
    const segments = path.flatMap((end, index) => {
      const start = path[index - 1] ?? end;
      const lengthM = Math.hypot(end[0] - start[0], end[1] - start[1]);
      const startChainageM = chainageM;
      chainageM += lengthM;
      return lengthM > 0 ? { start, end, lengthM, startChainageM } : [];
    });
    return segments.map((segment, index) => ({
      ...segment,
      extendsBackward: isOpen && index === 0,
      extendsForward: isOpen && index === segments.length - 1,
    }));
  });
}

interface SegmentProjection {
  segment: LineSegment;
  alongM: number;
  rightM: number;
  distanceM: number;
}

function projectOnSegment(segment: LineSegment, point: Coordinate): SegmentProjection {
  const directionX = (segment.end[0] - segment.start[0]) / segment.lengthM;
  const directionY = (segment.end[1] - segment.start[1]) / segment.lengthM;
  const deltaX = point[0] - segment.start[0];
  const deltaY = point[1] - segment.start[1];
  const alongM = deltaX * directionX + deltaY * directionY;
  const rightM = deltaX * directionY - deltaY * directionX;
  const distanceM = Math.hypot(alongM - clamp(alongM, 0, segment.lengthM), rightM);
  return { segment, alongM, rightM, distanceM };
}

/** Outside a sharp corner, only the segment with the larger perpendicular gives the true side. */
function isNearer(candidate: SegmentProjection, best: SegmentProjection): boolean {
  return Math.abs(candidate.distanceM - best.distanceM) < TIE_DISTANCE_M
    ? Math.abs(candidate.rightM) > Math.abs(best.rightM)
    : candidate.distanceM < best.distanceM;
}

function interpolatePoint({ start, end }: LineSegment, fraction: number): Coordinate {
  const interpolate = (from: number, to: number): number => from + (to - from) * fraction;
  const hasHeight = start.length === 3 && end.length === 3 && fraction >= 0 && fraction <= 1;
  return createCoordinate(
    interpolate(start[0], end[0]),
    interpolate(start[1], end[1]),
    hasHeight ? interpolate(start[2], end[2]) : null,
  );
}

/** Returns `null` without segments. */
export function locateOnLine(segments: LineSegment[], point: Coordinate): LineStation | null {
  let nearest: SegmentProjection | null = null;
  for (const segment of segments) {
    const projection = projectOnSegment(segment, point);
    if (!nearest || isNearer(projection, nearest)) {
      nearest = projection;
    }
  }
  if (!nearest) {
    return null;
  }
  const { segment, alongM, rightM, distanceM } = nearest;
  const isBeyondEnd =
    (segment.extendsBackward && alongM < 0) || (segment.extendsForward && alongM > segment.lengthM);
  const footM = isBeyondEnd ? alongM : clamp(alongM, 0, segment.lengthM);
  const side = rightM < 0 ? -1 : 1;
  return {
    chainageM: segment.startChainageM + footM,
    offsetM: isBeyondEnd ? rightM : side * distanceM,
    isBeyondEnd,
    footPoint: interpolatePoint(segment, footM / segment.lengthM),
  };
}
