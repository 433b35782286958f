import { averagePositions } from '@/domain/averaging/averagePositions';
import type { Vertex } from '@/domain/features/types';
import { useAverage } from '@/hooks/averaging/useAverage';
import { useFreshPosition } from '@/hooks/position/usePosition';

/** Returns the vertex that would be recorded now: the running average, else the live position. */
export function useLiveVertex(crsCode: string): Vertex | null {
  const averagedPositions = useAverage()?.positions ?? [];
  const livePosition = useFreshPosition();
  if (averagedPositions.length > 0) {
    return averagePositions(averagedPositions, crsCode);
  }
  return livePosition && livePosition.sample.horizontalAccuracyM !== null
    ? averagePositions([livePosition], crsCode)
    : null;
}
