import { useTranslation } from 'react-i18next';

import { type StakeGoal, stepSelection } from '@/domain/stakeOut/goals';
import { countStakedTargets } from '@/domain/stakeOut/targets';

import { useSelectGoal } from './useStakeGoal';
import { useStakeTargetsQuery } from './useStakeTargets';

interface GoalStepper {
  /** Such as "Target 3 of 18 · 2 staked". */
  subtitle: string;
  stepGoal: (step: 1 | -1) => void;
}

export function useGoalStepper(projectId: string, goal: StakeGoal): GoalStepper {
  const { t } = useTranslation();
  const targets = useStakeTargetsQuery(projectId).data ?? [];
  const selectGoal = useSelectGoal();
  const { type } = goal.selection;
  const rank = t(`stakeOut.goal.${type}`, { number: goal.index + 1, total: goal.count });
  const progress = t('stakeOut.goal.stakedCount', { count: countStakedTargets(targets) });

  return {
    subtitle: type === 'target' ? `${rank} · ${progress}` : rank,
    stepGoal: (step) => selectGoal(stepSelection(goal, targets, step)),
  };
}
