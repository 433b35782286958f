import { memo, type ReactElement } from 'react';

import { MapOverlay } from '@/components/map/MapOverlay';
import type { StyleLayer } from '@/domain/map/types';
import { buildTrackLine, type TrackVertex } from '@/domain/tracks/trackGeometry';
import { TRACK_COLOR } from '@/domain/tracks/types';

const LINE_LAYOUT = { 'line-cap': 'round', 'line-join': 'round' } as const;
const TRACK_LAYERS: StyleLayer[] = [
  {
    id: 'line',
    type: 'line',
    layout: LINE_LAYOUT,
    paint: { 'line-color': TRACK_COLOR, 'line-width': 3.5 },
  },
];

interface TrackLineProps {
  id: string;
  vertices: TrackVertex[];
}

/** Memoized, so that a new point renders the last chunk of a running track and no other. */
export const TrackLine = memo(function TrackLine({ id, vertices }: TrackLineProps): ReactElement {
  const geometry = buildTrackLine(vertices);
  return (
    <MapOverlay
      id={id}
      slot="tracks"
      features={geometry ? [{ geometry }] : []}
      layers={TRACK_LAYERS}
    />
  );
});
