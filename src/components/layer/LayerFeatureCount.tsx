import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Layer } from '@/domain/layers/types';
import { useLayerFeatureCountQuery } from '@/hooks/layers/useLayerQueries';

interface LayerFeatureCountProps {
  layer: Layer;
}

/** Renders a text such as "24 points", for a parent `AppText`. */
export function LayerFeatureCount({ layer }: LayerFeatureCountProps): ReactNode {
  const { t } = useTranslation();
  const count = useLayerFeatureCountQuery(layer.id).data;
  return count === undefined
    ? ''
    : t(layer.geometryType ? `layers.count.${layer.geometryType}` : 'common.featureCount', {
        count,
      });
}
