import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StakeSelection } from '@/domain/stakeOut/goals';
import type { DesignPoint } from '@/domain/stakeOut/types';

/** What the target list, the guidance screen and the map tools share. */
export interface StakeOutState {
  selection: StakeSelection | null;
  /** The position that the user tapped on the map, until it becomes a target. */
  pickedPoint: DesignPoint | null;
}

export type StakeOutStore = StoreApi<StakeOutState>;

export function createStakeOutStore(): StakeOutStore {
  return createStore<StakeOutState>(() => ({ selection: null, pickedPoint: null }));
}
