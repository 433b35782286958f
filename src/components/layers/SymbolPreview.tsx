import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { DASH_PATTERNS, FILL_OPACITY, getSymbology } from '@/domain/symbology/symbology';
import { mapColors } from '@/theme/mapColors';
import { radii } from '@/theme/metrics';

import { PointSymbolShape } from './PointSymbolShape';
import type { LayerProps } from './types';

const LINE_PATH = 'M-100 14L-44-14L44 14L100-14';
const POLYGON_PATH = 'M-56-16L44-20L60 16L-40 20Z';

export function SymbolPreview({ layer }: LayerProps): ReactElement {
  const { lineWidthPt, lineDash } = getSymbology(layer);
  const isPolygon = layer.geometryType === 'polygon';
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={240} height={64} viewBox="-120 -32 240 64" opacity={layer.opacity}>
        {layer.geometryType !== 'point' && (
          <Path
            d={isPolygon ? POLYGON_PATH : LINE_PATH}
            fill={isPolygon ? layer.color : 'none'}
            fillOpacity={FILL_OPACITY}
            stroke={layer.color}
            strokeWidth={lineWidthPt}
            strokeLinecap="round"
            strokeLinejoin="round"
            strokeDasharray={
              lineDash === 'solid'
                ? undefined
                : DASH_PATTERNS[lineDash].map((length) => length * lineWidthPt)
            }
          />
        )}
        {(layer.geometryType ?? 'point') === 'point' && <PointSymbolShape layer={layer} />}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: mapColors.background,
  },
});
