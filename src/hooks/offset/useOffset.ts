import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import type { KnownDevice } from '@/domain/devices/types';
import { computePointBounds } from '@/domain/geometry/coordinates';
import { type Offset, solveOffset, traceLocus } from '@/domain/offset/offset';
import type { OffsetResult } from '@/domain/offset/types';
import { useKnownDevices } from '@/hooks/devices/useDevices';
import { useMap } from '@/hooks/map/useMap';
import { useServices } from '@/hooks/useServices';

export function useOffset(): { offset: Offset; result: OffsetResult | null } {
  const offset = useStore(useServices().offset.store);
  return useMemo(() => ({ offset, result: solveOffset(offset) }), [offset]);
}

export function useConnectedRangefinder(): KnownDevice | undefined {
  return useKnownDevices().find(
    ({ kind, status }) => kind === 'rangefinder' && status.state === 'connected',
  );
}

/** Keeps the stations, the rays and the target in view. */
export function useFitOffset(): void {
  const { fitBounds } = useMap();
  const { offset, result } = useOffset();
  useEffect(() => {
    const coordinates = offset.observations.flatMap(traceLocus);
    if (result?.solution) {
      coordinates.push(result.solution.vertex.coordinate);
    }
    if (coordinates.length > 0) {
      fitBounds(computePointBounds(coordinates));
    }
  }, [fitBounds, offset, result]);
}
