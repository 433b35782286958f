import type { ReactElement } from 'react';

import { MapOverlay } from '@/components/map/MapOverlay';
import type { Vertex } from '@/domain/features/types';
import type { Coordinate } from '@/domain/geometry/types';
import type { OverlayFeature } from '@/domain/map/types';

import { createMarker, PREVIEW_LAYERS } from './draftStyles';

interface PreviewOverlayProps {
  id: string;
  liveEnd: Coordinate | null;
  neighbors: Vertex[];
  isSnapped?: boolean;
}

/** The dashed segments that a vertex at `liveEnd` would make. They redraw without the shape. */
export function PreviewOverlay({
  id,
  liveEnd,
  neighbors,
  isSnapped = false,
}: PreviewOverlayProps): ReactElement {
  const listFeatures = (end: Coordinate): OverlayFeature[] => [
    ...neighbors.map(({ coordinate }): OverlayFeature => ({
      geometry: { type: 'LineString', coordinates: [coordinate, end] },
    })),
    ...createMarker('snap', isSnapped ? [end] : []),
  ];
  return (
    <MapOverlay
      id={id}
      slot="tool"
      layers={PREVIEW_LAYERS}
      features={liveEnd ? listFeatures(liveEnd) : []}
    />
  );
}
