import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { type ServiceMutation, useServiceMutation } from '@/hooks/useServiceMutation';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { deleteStoredFile, listStoredFiles, type StoredFile } from '@/services/import/storedFiles';

const QUERY_KEY = ['storedFiles'];

export function useStoredFilesQuery(): UseQueryResult<StoredFile[]> {
  return useServiceQuery({ queryKey: QUERY_KEY, topics: [], loadData: listStoredFiles });
}

export function useDeleteStoredFile(): ServiceMutation<StoredFile> {
  const queryClient = useQueryClient();
  return useServiceMutation(async (services, file: StoredFile) => {
    await deleteStoredFile(services, file);
    await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
  });
}
