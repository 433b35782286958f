import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Coordinate } from '@/domain/geometry/types';
import type { GroundPosition, PositionProblem } from '@/domain/position/types';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { useServices } from '@/hooks/useServices';
import { getCoarseCoordinate } from '@/services/positioning/getCoarseCoordinate';
import type { PositionState } from '@/services/positioning/positioningService';
import type { PositioningProject } from '@/services/positioning/projectPipeline';

/** Runs the position source for the open project. It never renders its caller again. */
export function useProjectPositioning({
  geoidId,
  precisionThresholdM,
  requiresRtkFixed,
}: PositioningProject): void {
  const { positioning } = useServices();
  useEffect(() => {
    void positioning.setProject({ geoidId, precisionThresholdM, requiresRtkFixed });
    return () => void positioning.setProject(null);
  }, [positioning, geoidId, precisionThresholdM, requiresRtkFixed]);
  useEffect(() => positioning.acquirePositions(), [positioning]);
}

/** Renders its caller up to five times a second, when the selection differs shallowly. */
export function usePositionState<Selection>(
  selector: (state: PositionState) => Selection,
): Selection {
  return useStore(useServices().positioning.store, useShallow(selector));
}

/** Returns `null` while the position is unavailable or stale. The filter may have rejected it. */
export function useFreshPosition(): GroundPosition | null {
  return usePositionState(({ problem, position }) => (problem === null ? position : null));
}

/** Returns true while a fresh position passes the precision filter. */
export function useIsPositionAccepted(): boolean {
  return usePositionState(
    ({ problem, position }) => problem === null && position?.validation.isAccepted === true,
  );
}

/** Returns why recording is unavailable, or `null`. */
export function usePositionProblem(): PositionProblem | null {
  return usePositionState((state) => state.problem);
}

export function useCoarseCoordinate(): Coordinate | null {
  const hasSample = usePositionState((state) => state.sample !== null);
  const query = useServiceQuery({
    queryKey: ['coarseCoordinate', hasSample],
    topics: [],
    loadData: getCoarseCoordinate,
    keepsPreviousData: true,
  });
  return query.data ?? null;
}
