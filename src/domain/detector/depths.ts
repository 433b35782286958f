import { convertToShape } from '@/domain/features/shape';
import type { DetectorReading, FeatureWithVertices } from '@/domain/features/types';
import { computeGridVector } from '@/domain/geometry/measures';

export const MAX_TYPED_DEPTH_M = 100;

/** A reading that waits for the user to place or discard it. */
export interface KeptReading {
  id: string;
  receivedAt: string;
  reading: DetectorReading;
}

export interface ProfilePoint {
  /** Along the line, without the gaps between its parts. */
  chainageM: number;
  groundZ: number | null;
  depthM: number | null;
}

/** Keeps the current, the frequency and the raw text of `reading`. 0 means not measured. */
export function applyTypedDepth(reading: DetectorReading | null, depthM: number): DetectorReading {
  return { currentMA: null, frequencyHz: null, raw: null, ...reading, depthM: depthM || null };
}

export function computeDepthProfile(
  { geometry, vertices }: Pick<FeatureWithVertices, 'geometry' | 'vertices'>,
  crsCode: string,
): ProfilePoint[] {
  let chainageM = 0;
  return convertToShape(geometry, vertices).paths.flatMap((path) =>
    path.vertices.map(({ coordinate, reading }, index) => {
      const previous = path.vertices[index - 1];
      if (previous) {
        chainageM += computeGridVector(previous.coordinate, coordinate, crsCode).distanceM;
      }
      return { chainageM, groundZ: coordinate[2] ?? null, depthM: reading?.depthM ?? null };
    }),
  );
}
