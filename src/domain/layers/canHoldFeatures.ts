import type { Layer } from './types';

/** True for a capture or an imported layer, even an empty one. */
export function canHoldFeatures(layer: Pick<Layer, 'kind'>): boolean {
  return layer.kind !== 'background';
}
