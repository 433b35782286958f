import type { ReactElement } from 'react';

import type { MapPartProps } from '@/components/map/types';
import { CrosshairPreview } from '@/components/recording/CrosshairPreview';
import { ShapeOverlay } from '@/components/recording/ShapeOverlay';
import { listOpenEndNeighbors } from '@/domain/recording/draft';
import { useDraftToolState } from '@/hooks/recording/useDraftToolStore';

export function MeasureOverlay({ project }: MapPartProps): ReactElement {
  const draft = useDraftToolState((state) => state.measureDraft);
  return (
    <>
      <CrosshairPreview projectId={project.id} neighbors={listOpenEndNeighbors(draft)} />
      <ShapeOverlay shape={draft.shape} />
    </>
  );
}
