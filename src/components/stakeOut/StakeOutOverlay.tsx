import type { ReactElement } from 'react';

import type { MapPartProps } from '@/components/map/types';
import { useStakeGoal } from '@/hooks/stakeOut/useStakeGoal';

import { GuideOverlay } from './GuideOverlay';
import { MarkerOverlay } from './MarkerOverlay';

export function StakeOutOverlay({ project }: MapPartProps): ReactElement {
  const goal = useStakeGoal(project);
  return (
    <>
      {goal && <GuideOverlay project={project} goal={goal} />}
      <MarkerOverlay project={project} />
    </>
  );
}
