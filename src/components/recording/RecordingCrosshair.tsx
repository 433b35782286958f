import type { ReactElement } from 'react';

import { MapCrosshair } from '@/components/map/MapCrosshair';
import { useRecordingState } from '@/hooks/recording/useRecording';

export function RecordingCrosshair(): ReactElement | null {
  const { session } = useRecordingState();
  return session?.value.inputMode === 'digitize' ? <MapCrosshair /> : null;
}
