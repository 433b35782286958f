import type { UseQueryResult } from '@tanstack/react-query';

import type { FieldDefinition } from '@/domain/forms/types';
import type { Layer } from '@/domain/layers/types';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { countSavedFeatures } from '@/storage/features/featureCounts';
import { readLayerFields } from '@/storage/templates/templateRepository';

export function useSymbologyFieldsQuery(layer: Layer): UseQueryResult<FieldDefinition[]> {
  return useServiceQuery({
    queryKey: ['symbologyFields', layer.id, layer.templateId],
    topics: ['templates'],
    loadData: ({ database }) => database.read((session) => readLayerFields(session, layer)),
  });
}

export function useLayerFeatureCountQuery(layerId: string): UseQueryResult<number> {
  return useServiceQuery({
    queryKey: ['layerFeatureCount', layerId],
    topics: ['features'],
    loadData: ({ database }) => database.read((session) => countSavedFeatures(session, layerId)),
  });
}
