import { useMemo } from 'react';

import type { Project } from '@/domain/projects/types';
import { listTargetMarkers, listVertexMarkers, type StakeMarker } from '@/domain/stakeOut/markers';

import { useStakeOutState } from './useStakeGoal';
import { useStakeTargetsQuery } from './useStakeTargets';

/** Returns the vertices of the selected feature, or else the targets of the list. */
export function useStakeMarkers({ id, crsCode }: Project): StakeMarker[] {
  const featureSelection = useStakeOutState(({ selection }) =>
    selection?.type === 'target' ? null : selection,
  );
  const targets = useStakeTargetsQuery(id).data;
  return useMemo(
    () =>
      featureSelection
        ? listVertexMarkers(featureSelection.title, featureSelection.feature)
        : listTargetMarkers(targets ?? [], crsCode),
    [featureSelection, targets, crsCode],
  );
}
