import sortBy from 'lodash/sortBy';

import type { Feature, FeatureId } from '@/domain/features/types';
import { getGeometryType, listPaths } from '@/domain/geometry/coordinates';
import { computeOriginDistance } from '@/domain/geometry/groundDistance';
import type { Bounds, Coordinate } from '@/domain/geometry/types';

/** Half the size of a touch target. */
export const HIT_RADIUS_PT = 22;

const MAX_HIT_COUNT = 20;

function crossesPositiveXAxis(start: Coordinate, end: Coordinate): boolean {
  const spansAxis = start[1] > 0 !== end[1] > 0;
  return spansAxis && start[0] - (start[1] * (end[0] - start[0])) / (end[1] - start[1]) > 0;
}

interface Hit {
  id: FeatureId;
  isPoint: boolean;
  /** In hit radii. */
  distance: number;
  isInside: boolean;
}

function measureHit(
  { id, geometry }: Pick<Feature, 'id' | 'geometry'>,
  [west, south, east, north]: Bounds,
): Hit {
  const geometryType = getGeometryType(geometry);
  const hit = { id, isPoint: geometryType === 'point', distance: Infinity, isInside: false };
  for (const path of listPaths(geometry)) {
    let previous: Coordinate | null = null;
    for (const coordinate of path) {
      // The press is the origin, and the hit radius is 1.
      const end: Coordinate = [
        (2 * coordinate[0] - west - east) / (east - west),
        (2 * coordinate[1] - south - north) / (north - south),
      ];
      const start = hit.isPoint ? end : (previous ?? end);
      hit.distance = Math.min(hit.distance, computeOriginDistance(start, end));
      if (geometryType === 'polygon' && crossesPositiveXAxis(start, end)) {
        hit.isInside = !hit.isInside;
      }
      previous = end;
    }
  }
  return hit;
}

/**
 * Returns the features that a press means, nearest first. `hitBounds` encloses the hit circle.
 * Points win over lines and outlines, which win over the inside of surfaces: the larger feature
 * can be pressed elsewhere.
 */
export function pickHitFeatureIds(
  candidates: Pick<Feature, 'id' | 'geometry'>[],
  hitBounds: Bounds,
): FeatureId[] {
  const hits = candidates.map((candidate) => measureHit(candidate, hitBounds));
  const nearHits = hits.filter((hit) => hit.distance <= 1);
  const tiers = [
    nearHits.filter((hit) => hit.isPoint),
    nearHits,
    hits.filter((hit) => hit.isInside),
  ];
  return sortBy(
    tiers.find((tier) => tier.length > 0),
    (hit) => hit.distance,
  )
    .slice(0, MAX_HIT_COUNT)
    .map((hit) => hit.id);
}
