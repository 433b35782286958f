import type { Project } from '@/domain/projects/types';
import { countStakedTargets } from '@/domain/stakeOut/targets';
import { type ExportCandidate, listExportCandidates } from '@/services/export/listExportCandidates';
import type { ServiceContext } from '@/services/ServiceContext';
import { getProject } from '@/storage/projects/projectRepository';
import { listStakeTargets } from '@/storage/stakeOut/stakeTargetRepository';

/** What a report of the project can hold. */
export interface ReportSources {
  project: Project;
  candidates: ExportCandidate[];
  stakedCount: number;
}

export async function loadReportSources(
  context: ServiceContext,
  projectId: string,
): Promise<ReportSources> {
  const candidates = await listExportCandidates(context, projectId);
  return context.database.read(async (session) => ({
    project: await getProject(session, projectId),
    candidates,
    stakedCount: countStakedTargets(await listStakeTargets(session, projectId)),
  }));
}
