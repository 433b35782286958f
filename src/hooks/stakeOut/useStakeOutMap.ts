import { useEffect } from 'react';

import { computePointBounds, listVertexCoordinates } from '@/domain/geometry/coordinates';
import { HIT_RADIUS_PT } from '@/domain/map/hitTest';
import type { Project } from '@/domain/projects/types';
import type { StakeGoal } from '@/domain/stakeOut/goals';
import { createGuide } from '@/domain/stakeOut/guidance';
import { findNearestMarker } from '@/domain/stakeOut/markers';
import { useMap, useMapPress, useMapState } from '@/hooks/map/useMap';
import { useServices } from '@/hooks/useServices';

import { useSelectGoal } from './useStakeGoal';
import { useStakeMarkers } from './useStakeMarkers';

/** Selects the marker under a press, and frames the position with each new goal. */
export function useStakeOutMap(project: Project, goal: StakeGoal | null): void {
  const { positioning } = useServices();
  const map = useMap();
  const size = useMapState((state) => state.size);
  const markers = useStakeMarkers(project);
  const selectGoal = useSelectGoal();

  useMapPress(({ coordinate, metresPerPoint }) => {
    const marker = findNearestMarker(markers, coordinate, HIT_RADIUS_PT * metresPerPoint);
    if (marker) {
      selectGoal(marker.selection);
    }
  });

  // `size` is a dependency, because the panel takes its space from the map after it mounts.
  useEffect(() => {
    if (goal && !map.store.getState().isFollowing) {
      const position = positioning.getFreshPosition();
      const guidance = position && createGuide(goal.design, project)(position);
      const coordinates = guidance
        ? [position.coordinate, guidance.destination]
        : listVertexCoordinates(goal.design.geometry);
      map.fitBounds(computePointBounds(coordinates));
    }
  }, [goal, map, positioning, project, size]);
}
