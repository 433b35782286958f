import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/shared/Icon';
import type { Feature } from '@/domain/features/types';
import { getGeometryType } from '@/domain/geometry/coordinates';
import type { GeometryType } from '@/domain/geometry/types';
import type { Layer } from '@/domain/layers/types';

interface FeatureSymbolProps {
  feature: Feature;
  layer: Layer;
}

const SYMBOL_ICONS: Record<GeometryType, IconName> = {
  point: 'circle-slice-8',
  line: 'vector-polyline',
  polygon: 'vector-polygon',
};

export function FeatureSymbol({ feature, layer }: FeatureSymbolProps): ReactElement {
  return <Icon name={SYMBOL_ICONS[getGeometryType(feature.geometry)]} color={layer.color} />;
}
