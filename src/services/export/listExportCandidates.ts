import isEqual from 'lodash/isEqual';
import orderBy from 'lodash/orderBy';

import { GAS_COLUMNS } from '@/domain/gas/gasReadings';
import type { Layer } from '@/domain/layers/types';
import type { ServiceContext } from '@/services/ServiceContext';
import { countSavedFeatures } from '@/storage/features/featureCounts';
import {
  type FeatureScope,
  hasDepthReadings,
  listMediaFeatureIds,
} from '@/storage/features/featureStatistics';
import { listLayers } from '@/storage/layers/layerRepository';

export interface ExportCandidate {
  layer: Layer;
  scope: FeatureScope;
  featureCount: number;
  mediaCount: number;
  hasDepths: boolean;
  /** False for reference data. Gas readings are survey data, although their layer is read-only. */
  isSurveyData: boolean;
}

/** Returns the layers that have saved features, capture layers first, or only `selection`. */
export function listExportCandidates(
  { database }: ServiceContext,
  projectId: string,
  selection?: FeatureScope,
): Promise<ExportCandidate[]> {
  return database.read(async (session) => {
    const layers = orderBy(
      await listLayers(session, projectId),
      ['kind', 'order'],
      ['asc', 'desc'],
    );
    const candidates: ExportCandidate[] = [];
    for (const layer of layers.filter(({ id }) => !selection || id === selection.layerId)) {
      const scope = selection ?? { layerId: layer.id };
      const featureCount =
        scope.featureIds?.length ?? (await countSavedFeatures(session, layer.id));
      if (featureCount === 0) continue;
      const mediaCount = (await listMediaFeatureIds(session, scope)).length;
      const hasDepths = await hasDepthReadings(session, scope);
      const isSurveyData = layer.kind === 'capture' || isEqual(layer.columns, GAS_COLUMNS);
      candidates.push({ layer, scope, featureCount, mediaCount, hasDepths, isSurveyData });
    }
    return candidates;
  });
}
