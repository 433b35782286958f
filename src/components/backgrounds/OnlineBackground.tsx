import { type ReactElement, useMemo } from 'react';

import { MapSource } from '@/components/map/MapSource';
import type { Layer } from '@/domain/layers/types';
import type { MapSlot, StyleLayer } from '@/domain/map/types';
import { useBackgroundSource } from '@/hooks/backgrounds/useBackgroundStatus';

interface OnlineBackgroundProps {
  layer: Layer;
  slot: MapSlot;
}

export function OnlineBackground({ layer, slot }: OnlineBackgroundProps): ReactElement | null {
  const source = useBackgroundSource(layer);
  const styleLayers = useMemo<StyleLayer[]>(
    () => [{ id: 'raster', type: 'raster', paint: { 'raster-opacity': layer.opacity } }],
    [layer.opacity],
  );
  return source ? <MapSource {...source} slot={slot} layers={styleLayers} /> : null;
}
