import type { ReactElement } from 'react';

import { MapOverlay } from '@/components/map/MapOverlay';
import {
  createMarker,
  createMarkerLayer,
  PREVIEW_LAYERS,
} from '@/components/recording/draftStyles';
import { MAP_FONT } from '@/domain/map/styleFilters';
import type { OverlayFeature, StyleLayer } from '@/domain/map/types';
import { traceLocus } from '@/domain/offset/offset';
import { useAreGlyphsInstalled } from '@/hooks/map/useMapQueries';
import { useOffset } from '@/hooks/offset/useOffset';
import { mapColors } from '@/theme/mapColors';

const OFFSET_LAYERS: StyleLayer[] = [
  ...PREVIEW_LAYERS,
  createMarkerLayer('midpoint'),
  createMarkerLayer('vertex'),
];

const STATION_NUMBER_LAYERS: StyleLayer[] = [
  {
    id: 'station-number',
    type: 'symbol',
    filter: ['has', 'label'],
    layout: {
      'text-field': ['get', 'label'],
      'text-font': [MAP_FONT],
      'text-offset': [-1.1, -1.1],
      'text-allow-overlap': true,
    },
    paint: {
      'text-color': mapColors.outline,
      'text-halo-color': mapColors.casing,
      'text-halo-width': 2,
    },
  },
];

/** The stations, their rays or circles, and the point that Accept would record. */
export function OffsetOverlay(): ReactElement {
  const { offset, result } = useOffset();
  const areGlyphsInstalled = useAreGlyphsInstalled();
  const targets = result?.solution ? [result.solution.vertex.coordinate] : [];
  const shotFeatures = offset.observations.flatMap((observation, index): OverlayFeature[] => [
    { geometry: { type: 'LineString', coordinates: traceLocus(observation) } },
    {
      geometry: { type: 'Point', coordinates: observation.station.coordinate },
      properties: { kind: 'vertex', label: String(index + 1) },
    },
  ]);
  return (
    <>
      <MapOverlay
        id="offset"
        slot="tool"
        layers={OFFSET_LAYERS}
        features={[
          ...shotFeatures,
          ...createMarker('snap', targets),
          ...createMarker('midpoint', targets),
        ]}
      />
      {areGlyphsInstalled && (
        <MapOverlay
          id="station-numbers"
          slot="tool"
          layers={STATION_NUMBER_LAYERS}
          features={shotFeatures}
        />
      )}
    </>
  );
}
