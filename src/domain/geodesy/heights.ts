import { ELLIPSOID_HEIGHT_REFERENCE, type Vertex } from '@/domain/features/types';
import type { Coordinate } from '@/domain/geometry/types';

import { interpolateGrid } from './nodeGrid';
import type { GeoidGrid } from './types';

export type GroundHeight = Pick<Vertex, 'coordinate' | 'heightReference' | 'ellipsoidalHeightM'>;

/** Returns `null` outside the grid and where it has no data. */
export function computeUndulationM(geoid: GeoidGrid, wgs84Position: Coordinate): number | null {
  const undulationM = interpolateGrid(geoid, wgs84Position[0], wgs84Position[1]);
  return Number.isNaN(undulationM) ? null : undulationM;
}

/**
 * Z = ellipsoidal height − antenna height − geoid undulation. Without a geoid, or outside its grid,
 * Z is ellipsoidal. The Z of `wgs84Position` is ignored.
 */
export function computeGroundHeight(
  wgs84Position: Coordinate,
  ellipsoidalHeightM: number | null,
  antennaHeightM: number,
  geoid: GeoidGrid | null,
): GroundHeight {
  const [longitudeDeg, latitudeDeg] = wgs84Position;
  if (ellipsoidalHeightM === null) {
    return {
      coordinate: [longitudeDeg, latitudeDeg],
      heightReference: null,
      ellipsoidalHeightM: null,
    };
  }
  const groundEllipsoidalHeightM = ellipsoidalHeightM - antennaHeightM;
  const undulationM = geoid && computeUndulationM(geoid, wgs84Position);
  return {
    coordinate: [longitudeDeg, latitudeDeg, groundEllipsoidalHeightM - (undulationM ?? 0)],
    heightReference: geoid && undulationM !== null ? geoid.id : ELLIPSOID_HEIGHT_REFERENCE,
    ellipsoidalHeightM: groundEllipsoidalHeightM,
  };
}

/** Returns `vertex` with its Z above `geoid`. An imported or typed Z is left as it is. */
export function recomputeVertexHeight(vertex: Vertex, geoid: GeoidGrid | null): Vertex {
  return vertex.ellipsoidalHeightM === null
    ? vertex
    : { ...vertex, ...computeGroundHeight(vertex.coordinate, vertex.ellipsoidalHeightM, 0, geoid) };
}
