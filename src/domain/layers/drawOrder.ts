import sortBy from 'lodash/sortBy';

import { canHoldFeatures } from './canHoldFeatures';
import type { Layer, LayerKind } from './types';

const KIND_RANKS: Record<LayerKind, number> = { background: 0, imported: 1, capture: 2 };

/** Returns `layers` from the bottom one to the top one. */
export function sortByDrawOrder(layers: Layer[]): Layer[] {
  return sortBy(layers, [(layer) => KIND_RANKS[layer.kind], (layer) => layer.order]);
}

/** Returns the visible layers that hold features, the top one first. */
export function listVisibleFeatureLayers(layers: Layer[]): Layer[] {
  return sortByDrawOrder(
    layers.filter((layer) => layer.visible && canHoldFeatures(layer)),
  ).reverse();
}
