import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Project } from '@/domain/projects/types';
import { resolveGoal, type StakeGoal, type StakeSelection } from '@/domain/stakeOut/goals';
import { useServices } from '@/hooks/useServices';
import type { StakeOutState } from '@/services/stakeOut/stakeOutStore';

import { useStakeTargetsQuery } from './useStakeTargets';

export function useStakeOutState<Value>(selectValue: (state: StakeOutState) => Value): Value {
  return useStore(useServices().stakeOut, selectValue);
}

export function useSelectGoal(): (selection: StakeSelection) => void {
  const { stakeOut } = useServices();
  return (selection) => stakeOut.setState({ selection });
}

/** Returns a function that selects a goal and opens the guidance screen. */
export function useStartGuidance(projectId: string): (selection: StakeSelection) => void {
  const navigation = useNavigation();
  const selectGoal = useSelectGoal();
  return (selection) => {
    selectGoal(selection);
    navigation.navigate('StakeOut', { projectId }, { pop: true });
  };
}

/** Returns `null` without a selection, and while the targets load. */
export function useStakeGoal({ id, crsCode }: Project): StakeGoal | null {
  const selection = useStakeOutState((state) => state.selection);
  const targets = useStakeTargetsQuery(id).data;
  return useMemo(
    () => (selection && targets ? resolveGoal(selection, targets, crsCode) : null),
    [selection, targets, crsCode],
  );
}
