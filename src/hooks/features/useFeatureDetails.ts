import type { UseQueryResult } from '@tanstack/react-query';

import type { Feature, FeatureId } from '@/domain/features/types';
import type { Layer } from '@/domain/layers/types';
import { type ServiceMutation, useServiceMutation } from '@/hooks/useServiceMutation';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { deleteFeature } from '@/services/features/deleteFeature';
import {
  type FeatureDetails,
  findFeatureDetails,
  listFeatureDetails,
} from '@/services/features/featureDetails';
import { searchFeatures } from '@/services/features/searchFeatures';
import type { ChangeTopic } from '@/storage/Database';
import { getLayer } from '@/storage/layers/layerRepository';
import type { FeatureSearch } from '@/storage/query/featureMatches';

const DETAIL_TOPICS: ChangeTopic[] = ['features', 'layers', 'templates'];

export function useFeatureDetailsQuery(
  featureId: FeatureId | null,
): UseQueryResult<FeatureDetails | null> {
  return useServiceQuery({
    queryKey: ['featureDetails', featureId],
    topics: DETAIL_TOPICS,
    loadData: async (services) =>
      featureId === null ? null : findFeatureDetails(services, featureId),
    keepsPreviousData: true,
  });
}

/** The rows of one page share one query. A page is dropped once its rows have scrolled away. */
export function useFeaturePageQuery(
  featureIds: FeatureId[],
): UseQueryResult<FeatureDetails<Feature>[]> {
  return useServiceQuery({
    queryKey: ['featurePage', featureIds],
    topics: DETAIL_TOPICS,
    loadData: (services) => listFeatureDetails(services, featureIds),
    keepsPreviousData: true,
  });
}

export function useFeatureSearchQuery(
  search: FeatureSearch,
): UseQueryResult<{ layer: Layer; featureIds: FeatureId[] }> {
  return useServiceQuery({
    queryKey: ['featureSearch', search],
    topics: ['features', 'layers'],
    loadData: async (services) => ({
      layer: await services.database.read((session) => getLayer(session, search.layerId)),
      featureIds: await searchFeatures(services, search),
    }),
    keepsPreviousData: true,
  });
}

/** `onDeleted` runs although the deletion unmounts the Feature sheet's content. */
export function useDeleteFeature(onDeleted: () => void): ServiceMutation<FeatureId> {
  return useServiceMutation(async (services, featureId) => {
    await deleteFeature(services, featureId);
    onDeleted();
  });
}
