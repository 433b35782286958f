import type { ReactElement } from 'react';

import { CrosshairPreview } from '@/components/recording/CrosshairPreview';
import { PositionPreview } from '@/components/recording/PositionPreview';
import { ShapeOverlay } from '@/components/recording/ShapeOverlay';
import { listNeighbors } from '@/domain/editing/midpoint';
import { useIsAveraging } from '@/hooks/averaging/useAverage';
import { useEditingState } from '@/hooks/editing/useEditing';
import { useDraftToolState } from '@/hooks/recording/useDraftToolStore';

import { VertexHandles } from './VertexHandles';

export function EditingOverlay(): ReactElement | null {
  const { session } = useEditingState();
  const isRemeasuring = useIsAveraging();
  const isMoving = useDraftToolState((state) => state.isMovingVertex);
  if (!session) {
    return null;
  }
  const { shape, selectedIndex } = session.value;
  const neighbors = listNeighbors(shape, selectedIndex);
  return (
    <>
      <ShapeOverlay shape={shape} />
      {isMoving && <CrosshairPreview projectId={session.project.id} neighbors={neighbors} />}
      {isRemeasuring && <PositionPreview neighbors={neighbors} />}
      {!isMoving && !isRemeasuring && <VertexHandles session={session} neighbors={neighbors} />}
    </>
  );
}
