import sortBy from 'lodash/sortBy';

import type { GeometryType } from '@/domain/geometry/types';
import type { Layer } from '@/domain/layers/types';

/**
 * Returns the first editable layer of `preferredLayerIds` that takes `geometryType`, or else any such
 * layer, a capture layer first.
 */
export function chooseLayer(
  layers: Layer[],
  geometryType: GeometryType,
  preferredLayerIds: (string | null)[],
): Layer | null {
  const candidates = layers.filter(
    (layer) => layer.editable && (layer.geometryType ?? geometryType) === geometryType,
  );
  const preferredLayers = preferredLayerIds.flatMap(
    (layerId) => candidates.find((layer) => layer.id === layerId) ?? [],
  );
  return preferredLayers[0] ?? sortBy(candidates, (layer) => layer.kind !== 'capture')[0] ?? null;
}
