import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getCrs } from '@/domain/geodesy/crs';
import { mapVertices } from '@/domain/geometry/coordinates';
import { LAYER_COLORS } from '@/domain/layers/layerColors';
import { type ColoredGeometry, drawThumbnail } from '@/domain/projects/thumbnail';
import type { LayerPreview } from '@/services/import/types';
import { colors } from '@/theme/colors';
import { radii } from '@/theme/metrics';

interface ShapePreviewProps {
  layers: LayerPreview[];
  crsCode: string | null;
  swapsAxes: boolean;
}

const FRAME = { width: 320, height: 160 };

function listSampleGeometries(layers: LayerPreview[], swapsAxes: boolean): ColoredGeometry[] {
  return layers.flatMap((layer, layerIndex) =>
    layer.sampleFeatures.map(({ geometry, color }) => ({
      geometry: swapsAxes ? mapVertices(geometry, ([x, y]) => [y, x]) : geometry,
      color: color ?? LAYER_COLORS[layerIndex] ?? colors.layerDefault,
    })),
  );
}

export function ShapePreview({ layers, crsCode, swapsAxes }: ShapePreviewProps): ReactElement {
  const { t } = useTranslation();
  const isGeographic = crsCode !== null && getCrs(crsCode).isGeographic;
  const shapes = useMemo(
    () => drawThumbnail(listSampleGeometries(layers, swapsAxes), { ...FRAME, isGeographic }),
    [layers, swapsAxes, isGeographic],
  );
  return (
    <View accessible role="img" aria-label={t('import.preview.shapes')} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${FRAME.width} ${FRAME.height}`}>
        {shapes.map(({ color, geometryType, pathData }) => (
          <Path
            key={color + geometryType}
            d={pathData}
            fill={geometryType === 'polygon' ? color : 'none'}
            fillOpacity={0.22}
            fillRule="evenodd"
            stroke={color}
            strokeWidth={geometryType === 'point' ? 7 : 1.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: FRAME.height,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
});
