import { useFeatureCountText } from '@/hooks/layers/useLayerSummary';

import type { LayerProps } from './types';

/** Renders a bare text, for a parent `AppText`. */
export function LayerFeatureCount({ layer }: LayerProps): string {
  return useFeatureCountText(layer);
}
