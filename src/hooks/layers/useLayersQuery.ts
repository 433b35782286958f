import type { UseQueryResult } from '@tanstack/react-query';

import type { Layer } from '@/domain/layers/types';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { listLayers } from '@/storage/layers/layerRepository';

export function useLayersQuery(projectId: string): UseQueryResult<Layer[]> {
  return useServiceQuery({
    queryKey: ['layers', projectId],
    topics: ['layers'],
    loadData: ({ database }) => database.read((session) => listLayers(session, projectId)),
  });
}
