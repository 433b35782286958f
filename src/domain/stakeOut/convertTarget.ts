import { AppError } from '@/domain/errors/AppError';
import { ELLIPSOID_HEIGHT_REFERENCE } from '@/domain/features/types';
import { computeGroundHeight, computeUndulationM } from '@/domain/geodesy/heights';
import { getCrsTransform } from '@/domain/geodesy/transform';
import type { GeoidGrid } from '@/domain/geodesy/types';
import type { Coordinate } from '@/domain/geometry/types';

import type { StakeTarget } from './types';

/** Keeps the target and its measured position at the same location on the ground. */
export function convertTargetCrs(
  target: StakeTarget,
  oldCrsCode: string,
  newCrsCode: string,
): StakeTarget {
  function convertPoint(point: Coordinate): Coordinate {
    const converted = getCrsTransform(newCrsCode).fromWgs84(
      getCrsTransform(oldCrsCode).toWgs84(point),
    );
    if (!converted.every(Number.isFinite)) {
      const message = `targetId=${target.id} is outside the domain of newCrsCode=${newCrsCode}`;
      throw new AppError('geodesy.errors.targetNotConvertible', message, {
        targetName: target.name,
      });
    }
    return converted;
  }

  const [x, y] = convertPoint([target.x, target.y]);
  if (target.measuredX === null || target.measuredY === null) {
    return { ...target, x, y };
  }
  const [measuredX, measuredY] = convertPoint([target.measuredX, target.measuredY]);
  return { ...target, x, y, measuredX, measuredY };
}

/** Returns `null` for a typed or imported Z, and for a Z whose grid is not `geoid`. */
function recoverEllipsoidalHeightM(
  { z, heightReference }: StakeTarget,
  position: Coordinate,
  geoid: GeoidGrid | null,
): number | null {
  if (z === null || heightReference === ELLIPSOID_HEIGHT_REFERENCE) {
    return z;
  }
  const undulationM = geoid?.id === heightReference ? computeUndulationM(geoid, position) : null;
  return undulationM === null ? null : z + undulationM;
}

/** Recomputes the measured Z, and a target Z that was copied from a measured vertex. */
export function convertTargetGeoid(
  target: StakeTarget,
  crsCode: string,
  oldGeoid: GeoidGrid | null,
  newGeoid: GeoidGrid | null,
): StakeTarget {
  const { toWgs84 } = getCrsTransform(crsCode);
  const position = toWgs84([target.x, target.y]);
  const measuredPosition = toWgs84([target.measuredX ?? target.x, target.measuredY ?? target.y]);
  const ellipsoidalHeightM = recoverEllipsoidalHeightM(target, position, oldGeoid);
  const design = computeGroundHeight(position, ellipsoidalHeightM, 0, newGeoid);
  const measured = computeGroundHeight(
    measuredPosition,
    target.measuredEllipsoidalHeightM,
    0,
    newGeoid,
  );
  return {
    ...target,
    z: design.coordinate[2] ?? target.z,
    heightReference: design.heightReference ?? target.heightReference,
    measuredZ: measured.coordinate[2] ?? target.measuredZ,
    measuredHeightReference: measured.heightReference ?? target.measuredHeightReference,
  };
}
