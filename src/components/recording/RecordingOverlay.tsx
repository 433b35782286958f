import type { ReactElement } from 'react';

import { OffsetOverlay } from '@/components/offset/OffsetOverlay';
import { listOpenEndNeighbors } from '@/domain/recording/draft';
import { useRecordingState } from '@/hooks/recording/useRecording';

import { CrosshairPreview } from './CrosshairPreview';
import { PositionPreview } from './PositionPreview';
import { ShapeOverlay } from './ShapeOverlay';

export function RecordingOverlay(): ReactElement | null {
  const { session } = useRecordingState();
  if (!session) {
    return null;
  }
  const { draft, inputMode } = session.value;
  const neighbors = listOpenEndNeighbors(draft);
  return (
    <>
      {inputMode === 'gnss' && <PositionPreview neighbors={neighbors} />}
      {inputMode === 'digitize' && (
        <CrosshairPreview projectId={session.project.id} neighbors={neighbors} />
      )}
      <ShapeOverlay shape={draft.shape} />
      {inputMode === 'offset' && <OffsetOverlay />}
    </>
  );
}
