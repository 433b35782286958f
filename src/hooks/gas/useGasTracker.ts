import { useStore } from 'zustand';

import type { GasField } from '@/domain/gas/types';
import { useServices } from '@/hooks/useServices';
import { listNumericFields } from '@/protocols/gas/gasSentences';
import type { TrackerState } from '@/services/gas/gasService';

export function useGasTracker(deviceId: string): TrackerState {
  return useStore(useServices().gas.store, (trackers) => trackers[deviceId]) ?? {};
}

/** Returns the numbers in the last sentence of the tracker. */
export function useNumericFields(deviceId: string): { field: GasField; text: string }[] {
  return listNumericFields(useGasTracker(deviceId).lastSentence ?? '');
}
