import type { ReactElement } from 'react';

import { Badge } from '@/components/shared/Badge';
import { useGuidance } from '@/hooks/stakeOut/useGuidance';
import { useStakeFormatters } from '@/hooks/stakeOut/useStakeFormatters';

import { GoalCard } from './GoalCard';
import { GuidanceFigures } from './GuidanceFigures';
import { GuidanceWarnings } from './GuidanceWarnings';
import type { GoalProps } from './types';

export function PanelGuidance({ project, goal }: GoalProps): ReactElement {
  const { formatDistance } = useStakeFormatters(project);
  const guidance = useGuidance(goal.design, project);
  const isWithinTolerance = guidance?.zone === 'withinTolerance';

  return (
    <>
      <GoalCard project={project} goal={goal}>
        <Badge
          intent={isWithinTolerance ? 'success' : 'info'}
          icon={isWithinTolerance ? 'check-circle' : undefined}
          label={formatDistance(guidance?.distanceM ?? null)}
        />
      </GoalCard>
      <GuidanceFigures project={project} goal={goal} guidance={guidance} />
      <GuidanceWarnings project={project} guidance={guidance} />
    </>
  );
}
