import type { UseQueryResult } from '@tanstack/react-query';

import { type LongTask, useLongTask } from '@/hooks/useLongTask';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { createReport } from '@/services/report/createReport';
import { loadReportSources, type ReportSources } from '@/services/report/loadReportSources';
import type { ReportFile, ReportRequest } from '@/services/report/types';

export function useReportSourcesQuery(projectId: string): UseQueryResult<ReportSources> {
  return useServiceQuery({
    queryKey: ['reportSources', projectId],
    topics: ['projects'],
    loadData: (services) => loadReportSources(services, projectId),
  });
}

export function useCreateReport(): LongTask<ReportRequest, ReportFile> {
  return useLongTask(createReport, { showsErrorToast: false });
}
