import type { ReactElement } from 'react';
import { Circle, Polygon } from 'react-native-svg';

import {
  CIRCLE_SYMBOL_SHAPES,
  isPolygonSymbol,
  POLYGON_SYMBOL_VERTICES,
  SYMBOL_CASING_WIDTH_PT,
} from '@/domain/symbology/pointSymbols';
import { getSymbology } from '@/domain/symbology/symbology';
import { mapColors } from '@/theme/mapColors';

import type { LayerProps } from './types';

/** Draws the layer's point symbol at the origin of the surrounding `Svg`. */
export function PointSymbolShape({ layer }: LayerProps): ReactElement {
  const { pointSymbol } = getSymbology(layer);
  if (isPolygonSymbol(pointSymbol)) {
    const points = POLYGON_SYMBOL_VERTICES[pointSymbol].join(' ');
    return (
      <>
        <Polygon
          points={points}
          fill="none"
          stroke={mapColors.casing}
          strokeWidth={2 * SYMBOL_CASING_WIDTH_PT}
          strokeLinejoin="round"
        />
        <Polygon points={points} fill={layer.color} />
      </>
    );
  }
  const shape = CIRCLE_SYMBOL_SHAPES[pointSymbol];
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
