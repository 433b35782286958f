import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { computeGridOrigin, createBlankGrid } from '@/domain/map/blankGrid';
import type { StyleLayer } from '@/domain/map/types';
import { useMapState } from '@/hooks/map/useMap';
import { mapColors } from '@/theme/mapColors';

import { MapOverlay } from './MapOverlay';

const GRID_LAYERS: StyleLayer[] = [
  { id: 'lines', type: 'line', paint: { 'line-color': mapColors.grid } },
];

export function BlankGrid(): ReactElement {
  const origin = useMapState(useShallow((state) => computeGridOrigin(state.camera)));
  return (
    <MapOverlay
      id="grid"
      slot="grid"
      features={[{ geometry: createBlankGrid(origin) }]}
      layers={GRID_LAYERS}
    />
  );
}
