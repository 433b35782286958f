import type { UseQueryResult } from '@tanstack/react-query';

import type { FeatureQuery, SavedQuery } from '@/domain/query/types';
import { type ServiceMutation, useServiceMutation } from '@/hooks/useServiceMutation';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { listQueryLayers, type QueryLayer } from '@/services/query/listQueryLayers';
import { type FeatureMatches, findQueryMatches } from '@/storage/query/featureMatches';
import {
  deleteSavedQuery,
  listSavedQueries,
  upsertSavedQuery,
} from '@/storage/query/savedQueryRepository';

export function useQueryLayersQuery(projectId: string): UseQueryResult<QueryLayer[]> {
  return useServiceQuery({
    queryKey: ['queryLayers', projectId],
    topics: ['layers', 'templates', 'features'],
    loadData: (services) => listQueryLayers(services, projectId),
  });
}

export function useMatchesQuery(query: FeatureQuery): UseQueryResult<FeatureMatches> {
  return useServiceQuery({
    queryKey: ['queryMatches', query],
    topics: ['features'],
    loadData: ({ database }) => database.read((session) => findQueryMatches(session, query)),
    keepsPreviousData: true,
  });
}

export function useSavedQueries(projectId: string): SavedQuery[] {
  const query = useServiceQuery({
    queryKey: ['savedQueries', projectId],
    topics: ['queries'],
    loadData: ({ database }) => database.read((session) => listSavedQueries(session, projectId)),
  });
  return query.data ?? [];
}

export function useSaveQuery(): ServiceMutation<Omit<SavedQuery, 'id'>> {
  return useServiceMutation(({ database }, query) =>
    database.write((transaction) => upsertSavedQuery(transaction, query)),
  );
}

export function useDeleteQuery(): ServiceMutation<string> {
  return useServiceMutation(({ database }, queryId) =>
    database.write((transaction) => deleteSavedQuery(transaction, queryId)),
  );
}
