import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import type { RecordingOptions } from '@/services/recording/recordingService';
import type { Recording } from '@/services/recording/recordingSession';
import type { SessionState } from '@/services/drafts/sessionController';

export function useRecordingState(): SessionState<Recording> {
  return useStore(useServices().recording.store);
}

export function useRecordingOptions(): [
  RecordingOptions,
  (changes: Partial<RecordingOptions>) => void,
] {
  const { optionStore } = useServices().recording;
  return [useStore(optionStore), optionStore.setState];
}
