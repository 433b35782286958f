import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';

import { OnlineBackground } from '@/components/backgrounds/OnlineBackground';
import { canHoldFeatures } from '@/domain/layers/canHoldFeatures';
import { sortByDrawOrder } from '@/domain/layers/drawOrder';

import { FeatureLayer } from './FeatureLayer';
import { LocalRasterLayer } from './LocalRasterLayer';
import type { MapPartProps } from './types';

export function ProjectLayers({ layers }: Pick<MapPartProps, 'layers'>): ReactNode {
  const entries = sortByDrawOrder(layers)
    .map((layer, slot) => ({ layer, slot }))
    .filter(({ layer }) => layer.visible);

  // Slots give the draw order. Moving an element as well would make the phone reload its source.
  return sortBy(entries, ({ layer }) => layer.id).map(({ layer, slot }) => {
    if (canHoldFeatures(layer)) {
      return <FeatureLayer key={layer.id} layer={layer} slot={slot} />;
    }
    if (layer.sourceType === 'raster') {
      return <LocalRasterLayer key={layer.id} layer={layer} slot={slot} />;
    }
    return <OnlineBackground key={layer.id} layer={layer} slot={slot} />;
  });
}
