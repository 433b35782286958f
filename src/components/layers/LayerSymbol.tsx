import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import { Icon, type IconName } from '@/components/shared/Icon';
import type { LayerSourceType } from '@/domain/layers/types';

import { PointSymbolShape } from './PointSymbolShape';
import type { LayerProps } from './types';

const SOURCE_ICONS: Record<LayerSourceType, IconName> = {
  osm: 'earth',
  geoportal: 'map-outline',
  cadastre: 'grid',
  wms: 'server-network',
  raster: 'image-outline',
  vector: 'file-cad',
};

const GEOMETRY_ICONS = { line: 'vector-polyline', polygon: 'vector-polygon' } as const;

export function LayerSymbol({ layer }: LayerProps): ReactElement {
  if (layer.geometryType === null) {
    return <Icon name={SOURCE_ICONS[layer.sourceType ?? 'vector']} />;
  }
  if (layer.geometryType !== 'point') {
    return <Icon name={GEOMETRY_ICONS[layer.geometryType]} color={layer.color} />;
  }
  return (
    <Svg width={24} height={24} viewBox="-12 -12 24 24">
      <PointSymbolShape layer={layer} />
    </Svg>
  );
}
