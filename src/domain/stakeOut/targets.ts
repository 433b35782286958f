import minBy from 'lodash/minBy';

import type { FeatureWithVertices } from '@/domain/features/types';
import { getCrs } from '@/domain/geodesy/crs';
import { getCrsTransform } from '@/domain/geodesy/transform';
import { toRadians } from '@/domain/geometry/angles';
import { createCoordinate, mapVertices } from '@/domain/geometry/coordinates';
import type { Coordinate } from '@/domain/geometry/types';

import { createGuide, type Guidance, type GuidanceSettings, type StakeDesign } from './guidance';
import type { DesignPoint, StakeTarget, TargetDefinition, TargetStatus } from './types';

export function getTargetCoordinate({ x, y, z }: TargetDefinition, crsCode: string): Coordinate {
  return getCrsTransform(crsCode).toWgs84(createCoordinate(x, y, z));
}

export function createPointDesign({ coordinate, heightReference }: DesignPoint): StakeDesign {
  return { geometry: { type: 'Point', coordinates: coordinate }, heightReference };
}

/** Heights in several references cannot be interpolated, so such a line gets none. */
export function createLineDesign({ geometry, vertices }: FeatureWithVertices): StakeDesign {
  const references = new Set(
    vertices
      .filter(({ coordinate }) => coordinate.length === 3)
      .map((vertex) => vertex.heightReference),
  );
  return references.size > 1
    ? { geometry: mapVertices(geometry, (vertex) => [vertex[0], vertex[1]]), heightReference: null }
    : { geometry, heightReference: [...references][0] ?? null };
}

export function defineTarget(
  name: string,
  { coordinate, heightReference }: DesignPoint,
  crsCode: string,
): TargetDefinition {
  const [x, y, z = null] = getCrsTransform(crsCode).fromWgs84(coordinate);
  return { name, x, y, z, heightReference };
}

export function findNearestTarget(
  targets: StakeTarget[],
  wgs84Position: Coordinate,
  crsCode: string,
): StakeTarget | undefined {
  const [x, y] = getCrsTransform(crsCode).fromWgs84(wgs84Position);
  const scaleX = getCrs(crsCode).isGeographic ? Math.cos(toRadians(y)) : 1;
  return minBy(targets, (target) => Math.hypot((target.x - x) * scaleX, target.y - y));
}

export function countStakedTargets(targets: StakeTarget[]): number {
  return targets.filter((target) => target.staked).length;
}

/** Returns the guidance from the measured position to the design, or `null` before staking. */
export function computeResidual(target: StakeTarget, settings: GuidanceSettings): Guidance | null {
  const { measuredX, measuredY, measuredZ, measuredHeightReference, heightReference } = target;
  if (measuredX === null || measuredY === null) {
    return null;
  }
  const design = createPointDesign({
    coordinate: getTargetCoordinate(target, settings.crsCode),
    heightReference,
  });
  const coordinate = getCrsTransform(settings.crsCode).toWgs84(
    createCoordinate(measuredX, measuredY, measuredZ),
  );
  return createGuide(design, settings)({ coordinate, heightReference: measuredHeightReference });
}

/** A residual equal to the tolerance is within it. */
export function getTargetStatus(
  { residualM }: Pick<StakeTarget, 'residualM'>,
  toleranceM: number,
): TargetStatus {
  if (residualM === null) return 'remaining';
  return residualM <= toleranceM ? 'within' : 'outside';
}
