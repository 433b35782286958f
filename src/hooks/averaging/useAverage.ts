import { useStore } from 'zustand';

import type { Average } from '@/domain/averaging/average';
import { useServices } from '@/hooks/useServices';

/** Renders its caller for each sample. */
export function useAverage(): Average | null {
  return useStore(useServices().averaging.store, (state) => state.average);
}

export function useIsAveraging(): boolean {
  return useStore(useServices().averaging.store, (state) => state.average !== null);
}
