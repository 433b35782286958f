import type { Layer } from '@/domain/layers/types';

export interface LayerProps {
  layer: Layer;
}
