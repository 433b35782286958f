import {
  keepPreviousData,
  QueryClient,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Services } from '@/services/Services';
import type { ChangeTopic, Database } from '@/storage/Database';

import { useServices } from './useServices';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: ChangeTopic[] };
  }
}

interface ServiceQueryOptions<Data> {
  queryKey: unknown[];
  /** The query loads again after each commit that changes one of these topics. */
  topics: ChangeTopic[];
  loadData: (services: Services) => Promise<Data>;
  isEnabled?: boolean;
  /** Shows the data of the previous `queryKey` while the new data loads. */
  keepsPreviousData?: boolean;
}

export function createQueryClient(database: Database): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Unused results are dropped at once, so that a form never opens with outdated values.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  database.subscribeToChanges((changedTopics) => {
    void queryClient.invalidateQueries({
      predicate: (query) => query.meta?.topics.some((topic) => changedTopics.has(topic)) ?? false,
    });
  });
  return queryClient;
}

export function useServiceQuery<Data>({
  queryKey,
  topics,
  loadData,
  isEnabled = true,
  keepsPreviousData = false,
}: ServiceQueryOptions<Data>): UseQueryResult<Data> {
  const services = useServices();
  return useQuery({
    queryKey,
    queryFn: () => loadData(services),
    meta: { topics },
    enabled: isEnabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
