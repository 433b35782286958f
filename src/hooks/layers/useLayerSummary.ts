import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';

import type { Layer } from '@/domain/layers/types';
import { useFormatters } from '@/hooks/useFormatters';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { measureLayer } from '@/services/layers/measureLayer';

import { useLayerFeatureCountQuery } from './useLayerQueries';

/** Returns a text such as "24 points". It is empty while the count loads. */
export function useFeatureCountText({ id, geometryType }: Layer): string {
  const { t } = useTranslation();
  const count = useLayerFeatureCountQuery(id).data;
  if (count === undefined) {
    return '';
  }
  return t(geometryType ? `layers.count.${geometryType}` : 'common.featureCount', { count });
}

/** Returns a text such as "15 lines · 812.40 m" or "On this device · 80 %". */
export function useLayerSummary(layer: Layer): string {
  const { t } = useTranslation();
  const { formatArea, formatBytes, formatLength } = useFormatters();
  const countText = useFeatureCountText(layer);
  const { data: totals } = useServiceQuery({
    queryKey: ['layerTotals', layer.id, layer.kind],
    topics: ['features'],
    loadData: (services) => measureLayer(services, layer),
  });
  const backgroundText = t(layer.sourceType === 'raster' ? 'layers.onDevice' : 'layers.online');
  return compact([
    layer.kind === 'background' ? backgroundText : countText,
    totals?.lengthM && formatLength(totals.lengthM),
    totals?.areaM2 && formatArea(totals.areaM2),
    layer.rasterSummary && formatBytes(layer.rasterSummary.sizeBytes),
    layer.opacity < 1 && t('layers.percentage', { value: Math.round(layer.opacity * 100) }),
  ]).join(' · ');
}
