import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { LayerPreview } from '@/services/import/types';
import { colors } from '@/theme/colors';
import { radii } from '@/theme/metrics';

import { drawLayerShapes, VIEW_HEIGHT, VIEW_WIDTH } from './drawLayerShapes';

interface ShapePreviewProps {
  layers: LayerPreview[];
  swapsAxes: boolean;
}

const FILL_OPACITIES = { point: 1, line: 0, polygon: 0.22 };

export function ShapePreview({ layers, swapsAxes }: ShapePreviewProps): ReactElement {
  const { t } = useTranslation();
  const shapes = useMemo(() => drawLayerShapes(layers, swapsAxes), [layers, swapsAxes]);
  return (
    <View accessible role="img" aria-label={t('import.preview.shapes')} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
        {shapes.map(({ color, geometryType, pathData }) => (
          <Path
            key={color + geometryType}
            d={pathData}
            fill={color}
            fillOpacity={FILL_OPACITIES[geometryType]}
            fillRule={geometryType === 'polygon' ? 'evenodd' : 'nonzero'}
            stroke={color}
            strokeWidth={1.4}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: VIEW_HEIGHT, borderRadius: radii.control, backgroundColor: colors.surfaceMuted },
});
