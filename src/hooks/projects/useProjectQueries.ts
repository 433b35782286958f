import type { UseQueryResult } from '@tanstack/react-query';

import type { ThumbnailShape } from '@/domain/geometry/thumbnail';
import type { Project, ProjectSummary } from '@/domain/projects/types';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { loadProjectThumbnail } from '@/services/projects/loadProjectThumbnail';
import { getProject, listProjectSummaries } from '@/storage/projects/projectRepository';

export function useProjectSummariesQuery({
  isEnabled,
}: {
  isEnabled: boolean;
}): UseQueryResult<ProjectSummary[]> {
  return useServiceQuery({
    queryKey: ['projectSummaries'],
    topics: ['projects', 'drafts'],
    loadData: ({ database }) => database.read(listProjectSummaries),
    isEnabled,
  });
}

export function useProjectQuery(projectId: string): UseQueryResult<Project> {
  return useServiceQuery({
    queryKey: ['project', projectId],
    topics: ['projects'],
    loadData: ({ database }) => database.read((session) => getProject(session, projectId)),
  });
}

/** It follows the summary, and so does not reload while the list of projects is hidden. */
export function useProjectThumbnailQuery(
  project: ProjectSummary,
): UseQueryResult<ThumbnailShape[]> {
  return useServiceQuery({
    queryKey: ['projectThumbnail', project.id, project.updatedAt, project.featureCount],
    topics: [],
    loadData: (services) => loadProjectThumbnail(services, project.id),
    keepsPreviousData: true,
  });
}
