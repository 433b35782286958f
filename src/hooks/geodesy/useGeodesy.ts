import type { UseQueryResult } from '@tanstack/react-query';

import type { GeoidGrid } from '@/domain/geodesy/types';
import { type ServiceMutation, useServiceMutation } from '@/hooks/useServiceMutation';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { importGeoid, listImportedGeoidIds, pickPrjText } from '@/services/geodesy/geodesyFiles';
import { loadGeoid } from '@/services/geodesy/loadGeoid';
import { listCustomCrsCodes } from '@/storage/projects/projectCrsQueries';

export function useCustomCrsCodesQuery(): UseQueryResult<string[]> {
  return useServiceQuery({
    queryKey: ['customCrsCodes'],
    topics: ['projects'],
    loadData: ({ database }) => database.read(listCustomCrsCodes),
  });
}

export function usePickPrjText(): ServiceMutation<void, string | null> {
  return useServiceMutation(pickPrjText);
}

export function useImportedGeoidIdsQuery(): UseQueryResult<string[]> {
  return useServiceQuery({
    queryKey: ['importedGeoidIds'],
    topics: [],
    loadData: listImportedGeoidIds,
  });
}

export function useGeoidQuery(geoidId: string | null): UseQueryResult<GeoidGrid | null> {
  return useServiceQuery({
    queryKey: ['geoid', geoidId],
    topics: [],
    loadData: (services) => loadGeoid(services, geoidId),
  });
}

export function useImportGeoid(): ServiceMutation<void, string | null> {
  return useServiceMutation(importGeoid);
}
