import type { ReactNode } from 'react';

import type { Layer } from '@/domain/layers/types';
import { useRasterSourceData } from '@/hooks/map/useRasterSourceData';

import { MapSource } from './MapSource';

interface LocalRasterLayerProps {
  layer: Layer;
  slot: number;
}

export function LocalRasterLayer({ layer, slot }: LocalRasterLayerProps): ReactNode {
  const data = useRasterSourceData(layer);
  return (
    data && (
      <MapSource
        id={layer.id}
        slot={slot}
        data={data}
        layers={[{ id: 'tiles', type: 'raster', paint: { 'raster-opacity': layer.opacity } }]}
      />
    )
  );
}
