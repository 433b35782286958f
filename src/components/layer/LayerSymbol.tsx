import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { Icon, type IconName } from '@/components/shared/Icon';
import type { Layer, LayerSourceType } from '@/domain/layers/types';
import { getSymbology, POINT_SYMBOL_SHAPES } from '@/domain/symbology/symbology';
import { mapColors } from '@/theme/mapColors';

const SOURCE_ICONS: Record<LayerSourceType, IconName> = {
  osm: 'earth',
  geoportal: 'map-outline',
  cadastre: 'grid',
  wms: 'server-network',
  raster: 'image-outline',
  vector: 'file-cad',
};

const GEOMETRY_ICONS = { line: 'vector-polyline', polygon: 'vector-polygon' } as const;

interface LayerSymbolProps {
  layer: Layer;
}

export function LayerSymbol({ layer }: LayerSymbolProps): ReactElement {
  if (layer.geometryType === null) {
    return <Icon name={SOURCE_ICONS[layer.sourceType ?? 'vector']} />;
  }
  if (layer.geometryType !== 'point') {
    return <Icon name={GEOMETRY_ICONS[layer.geometryType]} color={layer.color} />;
  }
  const shape = POINT_SYMBOL_SHAPES[getSymbology(layer).pointSymbol];
  return (
    <Svg width={24} height={24} viewBox="-12 -12 24 24">
      <Circle
        r={shape.discRadiusPt + shape.rimWidthPt / 2}
        fill={mapColors.casing}
        stroke={shape.hasColoredRim ? layer.color : mapColors.outline}
        strokeWidth={shape.rimWidthPt}
      />
      <Circle r={shape.dotRadiusPt} fill={layer.color} />
    </Svg>
  );
}
