import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import type { KnownDevice } from '@/domain/devices/types';
import { computePointBounds } from '@/domain/geometry/coordinates';
import { type Offset, solveOffset, traceLocus } from '@/domain/offset/offset';
import type { OffsetResult } from '@/domain/offset/types';
import { useKnownDevices } from '@/hooks/devices/useDevices';
import { useMap, useMapState } from '@/hooks/map/useMap';
import { type ServiceMutation, useServiceMutation } from '@/hooks/useServiceMutation';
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

export function useSetInstrumentHeight(deviceId: string): ServiceMutation<number> {
  return useServiceMutation(({ offset }, heightM) => offset.setInstrumentHeight(deviceId, heightM));
}

/** Keeps the stations, the rays and the target in view. */
export function useFitOffset(): void {
  const { fitBounds } = useMap();
  const size = useMapState((state) => state.size);
  const { offset, result } = useOffset();

  // `size` is a dependency, because each shot makes the panel take more space from the map.
  useEffect(() => {
    const coordinates = offset.observations.flatMap(traceLocus);
    if (result?.solution) {
      coordinates.push(result.solution.vertex.coordinate);
    }
    if (coordinates.length > 0) {
      fitBounds(computePointBounds(coordinates));
    }
  }, [fitBounds, offset, result, size]);
}
