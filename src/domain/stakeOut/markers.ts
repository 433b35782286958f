import minBy from 'lodash/minBy';

import type { FeatureWithVertices } from '@/domain/features/types';
import { estimateDistanceM } from '@/domain/geometry/groundDistance';
import type { Coordinate } from '@/domain/geometry/types';

import type { StakeSelection } from './goals';
import { getTargetCoordinate } from './targets';
import type { StakeTarget } from './types';

/** A target or a vertex that the map shows, and that a press selects. */
export interface StakeMarker {
  /** WGS84. */
  coordinate: Coordinate;
  label: string;
  isStaked: boolean;
  selection: StakeSelection;
}

export function listTargetMarkers(targets: StakeTarget[], crsCode: string): StakeMarker[] {
  return targets.map((target) => ({
    coordinate: getTargetCoordinate(target, crsCode),
    label: target.name,
    isStaked: target.staked,
    selection: { type: 'target', targetId: target.id },
  }));
}

export function listVertexMarkers(title: string, feature: FeatureWithVertices): StakeMarker[] {
  return feature.vertices.map(({ coordinate }, vertexIndex) => ({
    coordinate,
    label: String(vertexIndex + 1),
    isStaked: false,
    selection: { type: 'vertex', title, feature, vertexIndex },
  }));
}

export function findNearestMarker(
  markers: StakeMarker[],
  wgs84Position: Coordinate,
  radiusM = Infinity,
): StakeMarker | null {
  const getDistanceM = ({ coordinate }: StakeMarker): number =>
    estimateDistanceM(wgs84Position, coordinate);
  const nearest = minBy(markers, getDistanceM);
  return nearest && getDistanceM(nearest) <= radiusM ? nearest : null;
}
