import type { Project } from '@/domain/projects/types';
import type { StakeGoal } from '@/domain/stakeOut/goals';

export interface GoalProps {
  project: Project;
  goal: StakeGoal;
}
