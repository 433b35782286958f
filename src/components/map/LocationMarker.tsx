import type { ReactNode } from 'react';

import type { StyleLayer } from '@/domain/map/types';
import { useMapState } from '@/hooks/map/useMap';
import { colors } from '@/theme/colors';

import { MapOverlay } from './MapOverlay';

const MARKER_LAYERS: StyleLayer[] = [
  {
    id: 'ring',
    type: 'circle',
    paint: {
      'circle-radius': 24,
      'circle-color': colors.danger,
      'circle-opacity': 0.1,
      'circle-stroke-width': 2.5,
      'circle-stroke-color': colors.danger,
    },
  },
];

/** Circles the location of a `showLocation` request. */
export function LocationMarker(): ReactNode {
  const coordinates = useMapState((state) => state.markedCoordinate);
  return (
    coordinates && (
      <MapOverlay
        id="marked-location"
        slot="highlight"
        features={[{ geometry: { type: 'Point', coordinates } }]}
        layers={MARKER_LAYERS}
      />
    )
  );
}
