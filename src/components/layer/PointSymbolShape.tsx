import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { getSymbology, POINT_SYMBOL_SHAPES } from '@/domain/symbology/symbology';
import { mapColors } from '@/theme/mapColors';

import type { LayerProps } from './types';

/** Draws the layer's point symbol at the origin of the surrounding `Svg`. */
export function PointSymbolShape({ layer }: LayerProps): ReactElement {
  const shape = POINT_SYMBOL_SHAPES[getSymbology(layer).pointSymbol];
  return (
    <>
      <Circle
        r={shape.discRadiusPt + shape.rimWidthPt / 2}
        fill={mapColors.casing}
        stroke={shape.hasColoredRim ? layer.color : mapColors.outline}
        strokeWidth={shape.rimWidthPt}
      />
      <Circle r={shape.dotRadiusPt} fill={layer.color} />
    </>
  );
}
