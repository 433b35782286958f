import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanThumbnail } from '@/components/map/PlanThumbnail';
import { getCrs } from '@/domain/geodesy/crs';
import { mapVertices } from '@/domain/geometry/coordinates';
import { LAYER_COLORS } from '@/domain/layers/layerColors';
import type { ColoredGeometry } from '@/domain/geometry/thumbnail';
import type { LayerPreview } from '@/services/import/types';
import { colors } from '@/theme/colors';

interface ShapePreviewProps {
  layers: LayerPreview[];
  crsCode: string | null;
  swapsAxes: boolean;
}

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
  const items = useMemo(() => listSampleGeometries(layers, swapsAxes), [layers, swapsAxes]);

  return (
    <PlanThumbnail items={items} isGeographic={isGeographic} label={t('import.preview.shapes')} />
  );
}
