import sumBy from 'lodash/sumBy';

import { computeLengthM, computeTotalAreaM2 } from '@/domain/geometry/measures';
import type { Layer } from '@/domain/layers/types';
import type { ServiceContext } from '@/services/ServiceContext';
import { listFeaturePage } from '@/storage/features/featurePages';
import { hasMoreFeaturesThan } from '@/storage/map/layerSourceRepository';
import { getProject } from '@/storage/projects/projectRepository';

/** Measuring projects every vertex, which would delay the list for a larger layer. */
const MAX_MEASURED_FEATURE_COUNT = 500;

export interface LayerTotals {
  lengthM?: number;
  areaM2?: number | null;
}

/** Returns the total length of a line layer or the total area of a surface layer, in the project CRS. */
export function measureLayer({ database }: ServiceContext, layer: Layer): Promise<LayerTotals> {
  return database.read(async (session) => {
    const isMeasurable = layer.kind === 'capture' && layer.geometryType !== 'point';
    if (
      !isMeasurable ||
      (await hasMoreFeaturesThan(session, layer.id, MAX_MEASURED_FEATURE_COUNT))
    ) {
      return {};
    }
    const { crsCode } = await getProject(session, layer.projectId);
    const features = await listFeaturePage(session, layer.id, {
      afterId: 0,
      pageSize: MAX_MEASURED_FEATURE_COUNT,
    });
    return layer.geometryType === 'line'
      ? { lengthM: sumBy(features, ({ geometry }) => computeLengthM(geometry, crsCode)) }
      : { areaM2: computeTotalAreaM2(features, crsCode) };
  });
}
