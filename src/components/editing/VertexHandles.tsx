import { type ReactElement, useState } from 'react';

import { MapDragHandle } from '@/components/map/MapDragHandle';
import { MapOverlay } from '@/components/map/MapOverlay';
import { createMarker, createMarkerLayer } from '@/components/recording/draftStyles';
import { PreviewOverlay } from '@/components/recording/PreviewOverlay';
import { listAdjacentMidpoints } from '@/domain/editing/midpoint';
import { locateVertex } from '@/domain/features/shape';
import type { Vertex } from '@/domain/features/types';
import type { LngLat } from '@/domain/map/types';
import { useEditingActions } from '@/hooks/editing/useEditing';
import { usePlaceVertex } from '@/hooks/recording/useAiming';
import type { EditingSession } from '@/services/editing/editingService';

interface VertexHandlesProps {
  session: EditingSession;
  neighbors: Vertex[];
}

const MIDPOINT_LAYERS = [createMarkerLayer('midpoint')];

/** The drag handle of the selected vertex, and the midpoints beside it. */
export function VertexHandles({ session, neighbors }: VertexHandlesProps): ReactElement {
  const { applyAction } = useEditingActions();
  const [dragLngLat, setDragLngLat] = useState<LngLat | null>(null);
  const placeVertex = usePlaceVertex(session.project.id, (target) =>
    applyAction({ type: 'move', target }),
  );
  const { shape, selectedIndex } = session.value;
  const midpointCoordinates = listAdjacentMidpoints(
    shape,
    selectedIndex,
    session.project.crsCode,
  ).map(({ vertex }) => vertex.coordinate);

  /** A long press ends a drag that never moved. It must not cost the vertex its accuracy. */
  function handleDragEnd(lngLat: LngLat): void {
    if (dragLngLat) {
      placeVertex(lngLat);
    }
    setDragLngLat(null);
  }

  return (
    <>
      <PreviewOverlay id="drag-preview" liveEnd={dragLngLat} neighbors={neighbors} />
      <MapOverlay
        id="midpoints"
        slot="tool"
        layers={MIDPOINT_LAYERS}
        features={createMarker('midpoint', midpointCoordinates)}
      />
      <MapDragHandle
        coordinate={locateVertex(shape, selectedIndex).vertex.coordinate}
        onDrag={setDragLngLat}
        onDragEnd={handleDragEnd}
      />
    </>
  );
}
