import { type ServiceMutation, useServiceMutation } from '@/hooks/useServiceMutation';
import type { LocationAccess } from '@/platform/location';

export function useSelectSource(): ServiceMutation<string> {
  return useServiceMutation(({ positioning }, sourceId) => positioning.selectSource(sourceId));
}

export function useSetAntennaHeight(sourceId: string): ServiceMutation<number> {
  return useServiceMutation(({ positioning }, antennaHeightM) =>
    positioning.setAntennaHeight(sourceId, antennaHeightM),
  );
}

export function useRequestLocationAccess(): ServiceMutation<void, LocationAccess> {
  return useServiceMutation(({ positioning }) => positioning.requestLocationAccess());
}
